import memoize from 'lodash/memoize';

const DATE_FORMATS = {
  time: { timeStyle: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  monthAndYear: { month: 'short', year: 'numeric' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayAndYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  dateAndTime: { dateStyle: 'medium', timeStyle: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormat = keyof typeof DATE_FORMATS;

// Constructing a formatter costs far more than using one.
const getFormatter = memoize(
  (format: DateFormat, language: string) => new Intl.DateTimeFormat(language, DATE_FORMATS[format]),
  (format, language) => `${format} ${language}`,
);

/** Formats an ISO timestamp or epoch milliseconds in the device's time zone. */
export function formatDate(time: string | number, format: DateFormat, language: string): string {
  return getFormatter(format, language).format(new Date(time));
}
