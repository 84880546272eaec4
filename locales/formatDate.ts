import memoize from 'lodash/memoize';

const TIME_FIELDS = { hour: '2-digit', minute: '2-digit' } as const;
const DATE_FIELDS = { day: 'numeric', month: 'short', year: 'numeric' } as const;

const DATE_FORMATS = {
  time: TIME_FIELDS,
  dayAndMonth: { day: 'numeric', month: 'short' },
  monthAndYear: { month: 'short', year: 'numeric' },
  date: DATE_FIELDS,
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayAndYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  dateAndTime: { ...DATE_FIELDS, ...TIME_FIELDS },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormat = keyof typeof DATE_FORMATS;

// Constructing a formatter costs far more than using one. Each is bound to one time zone.
const getFormatter = memoize(
  (format: DateFormat, language: string) => new Intl.DateTimeFormat(language, DATE_FORMATS[format]),
  (format, language) => `${format} ${language} ${new Date().getTimezoneOffset()}`,
);

/** Formats an ISO timestamp or epoch milliseconds in the device's time zone. */
export function formatDate(time: string | number, format: DateFormat, language: string): string {
  return getFormatter(format, language).format(new Date(time));
}
