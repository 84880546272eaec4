/** At 4 bytes per code point, the whole name stays under the 255 bytes that file systems allow. */
const MAX_SUBJECT_LENGTH = 50;
/** Path syntax, what Windows or a file URI reserves, control characters and direction overrides. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|%#\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069]/g;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns a name such as `Farm animals 2027-01-04 09.30.cubbysort`, in local time. */
export function createFileName(subject: string, date: Date, extension: string): string {
  const safeSubject = subject
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const shortSubject = Array.from(safeSubject).slice(0, MAX_SUBJECT_LENGTH).join('').trim();
  const day = [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padNumber).join('-');
  const time = [date.getHours(), date.getMinutes()].map(padNumber).join('.');
  return `${shortSubject} ${day} ${time}.${extension}`.trim();
}
