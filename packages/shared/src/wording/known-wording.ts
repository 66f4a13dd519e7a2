import { inEveryLanguage } from '../i18n/translator';
import type { Check } from '../rules/check.types';
import { confirmableDate } from '../rules/points/date';
import { quantityText } from '../rules/points/number';
import type { LastReading } from '../types/facts.types';
import type { AnyPoint } from '../types/template.types';
import { formatDay } from './formats';
import type { Reader } from './reader';

type Words = Pick<Reader, 't' | 'language'>;

const readingText = (value: number, point: AnyPoint, language: string) =>
  quantityText(value, point, language);

const dayOf = ({ at }: LastReading, language: string) => formatDay(at.slice(0, 10), language);

/** What the records say about a point, before it is answered. Empty for most points. */
export function recordText({ point, onRecord, lastReading }: Check, { t, language }: Words): string {
  if (lastReading)
    return t('known.lastReading', {
      reading: readingText(lastReading.value, point, language),
      date: dayOf(lastReading, language),
    });
  if (!onRecord) return '';
  return onRecord.expiresOn
    ? t('known.expiryOnRecord', { date: formatDay(onRecord.expiresOn, language) })
    : t('known.noneOnRecord');
}

/** An answer's text, with what the records say beside it. */
export function besideRecord(given: string, check: Check, words: Words): string {
  const { point, answer, onRecord } = check;
  const offered = point.type === 'date' && confirmableDate(point, onRecord);
  if (!offered || !onRecord?.expiresOn) return [given, recordText(check, words)].filter(Boolean).join(' · ');
  const record = formatDay(onRecord.expiresOn, words.language);
  return offered === answer.value
    ? words.t('known.confirm', { date: record })
    : words.t('known.bothDates', { paper: given, record });
}

/** Why the server fails a date that passed at the gate. */
export const datesText = (check: Check) =>
  inEveryLanguage((t, language) =>
    besideRecord(formatDay(String(check.answer.value), language), check, { t, language }),
  );

export const lowerReadingWording = ({ point, answer }: Check, last: LastReading) => ({
  label: inEveryLanguage((t) => t('finding.odometer.label')),
  explanation: inEveryLanguage((t, language) =>
    t('finding.odometer.why', {
      reading: readingText(Number(answer.value), point, language),
      last: readingText(last.value, point, language),
      date: dayOf(last, language),
    }),
  ),
});
