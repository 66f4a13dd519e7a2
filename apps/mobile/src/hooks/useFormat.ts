import { formatDay, formatInstant, formatNumber, formatTime } from '@loadgate/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** The shared formats, in the user's language. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(
    () => ({
      day: (day: string) => formatDay(day, language),
      dateTime: (instant: string | number, timeZone?: string) => formatInstant(instant, language, timeZone),
      time: (instant: string | number, timeZone?: string) => formatTime(instant, language, timeZone),
      number: (value: number) => formatNumber(value, language),
      /** From 0 to 100. */
      percent: (value: number) => t('ui.percent', { value: formatNumber(value, language, 1) }),
    }),
    [language, t],
  );
}
