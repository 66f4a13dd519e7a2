import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const DAY = 'YYYY-MM-DD';
const LAST_DAY = '9999-12-31';

// Calendar dates sort as text only while the year has four digits.
const asDay = (date: dayjs.Dayjs) => (date.year() > 9999 ? LAST_DAY : date.format(DAY));

/** What a date field gives its form while its date is half typed or does not exist. No date schema accepts it. */
export const UNREADABLE_DATE = '?';

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && dayjs.utc(text).format(DAY) === text;
}

export const addDays = (day: string, days: number) => asDay(dayjs.utc(day).add(days, 'day'));
export const addMonths = (day: string, months: number) => asDay(dayjs.utc(day).add(months, 'month'));
export const endOfMonth = (day: string) => asDay(dayjs.utc(day).endOf('month'));
export const daysBetween = (from: string, to: string) => dayjs.utc(to).diff(dayjs.utc(from), 'day');

/** A licence, document or due date holds through its last day. */
export const isPast = (lastDay: string, today: string) => lastDay < today;

// Building a formatter costs far more than using one, and lists format a date a row.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** An old tablet throws on a zone newer than its system, such as Europe/Kyiv. It stands at the branch, so its own zone serves. */
export function dateFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = locale + JSON.stringify(options);
  let format = dateFormats.get(key);
  if (!format) {
    const timeZone = options.timeZone && isTimeZone(options.timeZone) ? options.timeZone : undefined;
    dateFormats.set(key, (format = new Intl.DateTimeFormat(locale, { ...options, timeZone })));
  }
  return format;
}

/** The calendar date of an instant in a time zone or, with none, in the device's. */
export function dayIn(timeZone: string | undefined, instant: Date | string | number): string {
  const format = dateFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  const [month, day, year = ''] = format.format(new Date(instant)).split('/');
  return `${year.padStart(4, '0')}-${month}-${day}`;
}

export function isTimeZone(name: string): boolean {
  try {
    // Offsets such as +01:00 ignore summer time, and PostgreSQL reads their sign the other way round.
    return /^[A-Za-z]/.test(new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

/** How far a device's clock may be from the server's before it counts as wrong. */
export const CLOCK_TOLERANCE_MS = 10 * 60_000;
const LONGEST_DELAY_MS = 2 * 365 * 24 * 3_600_000;

/** When an inspection counts as made: the device's time, unless that is in the future or years before receipt. */
export function effectiveTime(submittedAt: Date, receivedAt: Date): Date {
  const delay = receivedAt.getTime() - submittedAt.getTime();
  return delay < -CLOCK_TOLERANCE_MS || delay > LONGEST_DELAY_MS ? receivedAt : submittedAt;
}
