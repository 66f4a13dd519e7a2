import { languageSettings } from '../i18n/languages';
import { dateFormat, UNREADABLE_DATE } from '../rules/calendar';
import { latinDigits } from '../rules/numbers';

/** On iOS, Hermes ignores the numbering system that a locale asks for. */
const inLatin = (text: string) => latinDigits(text).replace('٫', '.').replaceAll('٬', ',');

// Building a formatter costs far more than using one.
const numberFormats = new Map<string, Intl.NumberFormat>();

const formatDate = (date: Date, language: string, options: Intl.DateTimeFormatOptions) =>
  inLatin(dateFormat(languageSettings(language).locale, options).format(date));

const DAY = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

/** A calendar date or a month (`YYYY-MM`), the same in every time zone. */
export function formatDay(day: string, language: string): string {
  if (day === UNREADABLE_DATE) return day;
  const isMonth = day.length === 7;
  const options = isMonth ? ({ month: 'long', year: 'numeric' } as const) : DAY;
  return formatDate(new Date(`${day}${isMonth ? '-01' : ''}T00:00:00Z`), language, {
    ...options,
    timeZone: 'UTC',
  });
}

export function formatInstant(instant: string | number, language: string, timeZone?: string): string {
  return formatDate(new Date(instant), language, { ...DAY, ...TIME, timeZone });
}

export function formatTime(instant: string | number, language: string, timeZone?: string): string {
  return formatDate(new Date(instant), language, { ...TIME, timeZone });
}

export function formatNumber(value: number, language: string, maxDecimals = 10): string {
  const key = `${language} ${maxDecimals}`;
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat(languageSettings(language).locale, { maximumFractionDigits: maxDecimals });
  numberFormats.set(key, format);
  return inLatin(format.format(value));
}
