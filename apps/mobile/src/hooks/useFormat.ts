import { useTranslation } from 'react-i18next';

// Day before month in English, and the digits that plates and gauges use in Arabic.
const locales: Record<string, string> = { en: 'en-GB', ar: 'ar-u-nu-latn' };

function createFormat(language: string) {
  const locale = locales[language] ?? language;
  const formatters = new Map<string, Intl.DateTimeFormat>();
  const write = (date: Date, options: Intl.DateTimeFormatOptions) => {
    const key = JSON.stringify(options);
    const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
    formatters.set(key, formatter);
    return formatter.format(date);
  };
  const calendar = (day: string, options: Intl.DateTimeFormatOptions) =>
    write(new Date(`${day.length === 7 ? `${day}-01` : day}T00:00:00Z`), { ...options, timeZone: 'UTC' });
  const date = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const clock = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 6 });
  const percents = new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 1 });
  return {
    /** A calendar day or month, the same in every time zone. */
    day: (day: string) => calendar(day, day.length === 7 ? { month: 'long', year: 'numeric' } : date),
    monthName: (month: string) => calendar(month, { month: 'long' }),
    dateTime: (instant: string | number, timeZone?: string) =>
      write(new Date(instant), { ...date, ...clock, timeZone }),
    time: (instant: string | number, timeZone?: string) => write(new Date(instant), { ...clock, timeZone }),
    number: (value: number) => numbers.format(value),
    /** From 0 to 100. */
    percent: (value: number) => percents.format(value / 100),
  };
}

const formats = new Map<string, ReturnType<typeof createFormat>>();

export function useFormat() {
  const { language } = useTranslation().i18n;
  const format = formats.get(language) ?? createFormat(language);
  formats.set(language, format);
  return format;
}
