import { type DateOrder, foldText, LANGUAGES, latinDigits } from '@loadgate/shared';
import type { Cell } from '../../../spreadsheets/table';

/** The day that a cell means under each order. It is unambiguous when they agree, or only one is a real day. */
export type DateReadings = Record<DateOrder, string | null>;

const DAY_MS = 86_400_000;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
// 1954 to 2119. Outside these, a number is more likely a year or a code than a count of days.
const SERIALS = { min: 20_000, max: 80_000 };
const LONGEST_DATE = 60;
const TIME_OF_DAY =
  /(?:t|,? +(?:at |a )?)\d{1,2}[:h]\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]m)? ?(?:z|utc|gmt)?(?:[+-]\d\d:?\d\d)?$/;

// The Levant has its own Arabic names for the months.
const MONTHS = [...LANGUAGES, 'ar-SY'].flatMap((language) => {
  const format = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, index) => ({
    name: foldText(format.format(Date.UTC(2000, index))),
    month: index + 1,
  }));
});

/** Any start of a name that only one month has: `jui` could be juin or juillet. */
function monthNamed(word: string): number | undefined {
  const months = new Set(MONTHS.filter(({ name }) => name.startsWith(word)).map(({ month }) => month));
  return word.length >= 2 && months.size === 1 ? [...months][0] : undefined;
}

function dayOf(yearText = '', month: string | number = '', day = ''): string | null {
  // Two digits that may be this century or the last are read as the one that has expired.
  const century = yearText.length > 2 ? 0 : Number(yearText) < 70 ? 2000 : 1900;
  const year = century + Number(yearText);
  const date = new Date(Date.UTC(year, Number(month) - 1, Number(day)));
  const isReal = date.getUTCMonth() + 1 === Number(month) && date.getUTCDate() === Number(day);
  return isReal && year >= 1900 ? date.toISOString().slice(0, 10) : null;
}

// Each may follow a weekday.
const NAMED_MONTH_FORMS = [
  /^(?:\p{L}+\.?,? )?(?<name>\p{L}+)[ ./-]+(?<day>\d\d?)(?:st|nd|rd|th)?[ ,/-]+(?<year>\d{4}|\d\d)$/u,
  /^(?:\p{L}+\.?,? )?(?<day>\d\d?)(?:st|nd|rd|th|er)?[ ./-]*(?:of )?(?<name>\p{L}+(?: \p{L}+)?)[ .,/-]*(?<year>\d{4}|\d\d)$/u,
  /^(?<year>\d{4})[ ./-]+(?<name>\p{L}+)[ ./-]+(?<day>\d\d?)$/u,
];

function readNamedMonth(text: string): string | null {
  const { year, name, day } = NAMED_MONTH_FORMS.map((form) => form.exec(text)).find(Boolean)?.groups ?? {};
  return name ? dayOf(year, monthNamed(name), day) : null;
}

function readUnambiguous(text: string): string | null {
  const yearFirst =
    /^(\d{4})[ ./-](\d\d?)[ ./-](\d\d?)$/.exec(text) ?? /^(20[2-9]\d)(\d\d)(\d\d)$/.exec(text);
  if (yearFirst) return dayOf(yearFirst[1], yearFirst[2], yearFirst[3]);
  const serial = Number(/^(\d{5})(?:[.,]\d+)?$/.exec(text)?.[1]);
  if (serial >= SERIALS.min && serial <= SERIALS.max)
    return new Date(SPREADSHEET_EPOCH + serial * DAY_MS).toISOString().slice(0, 10);
  return readNamedMonth(text);
}

export function readDate(cell: Cell): DateReadings {
  const written = String(cell);
  if (written.length > LONGEST_DATE) return { dmy: null, mdy: null };
  const text = latinDigits(foldText(written))
    .replace(/[‐-―−]/g, '-')
    .replace(TIME_OF_DAY, '');
  // 27-03-31 is left out: its year could be at either end.
  const yearLast =
    /^(\d\d?)[ ./-]+(\d\d?)[ ./-]+(\d{4})$/.exec(text) ?? /^(\d\d?)[./](\d\d?)[./](\d\d)$/.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return { dmy: dayOf(year, second, first), mdy: dayOf(year, first, second) };
  }
  const day = readUnambiguous(text);
  return { dmy: day, mdy: day };
}
