import type { Texts } from '../i18n/languages';
import { inEveryLanguage } from '../i18n/translator';
import type { Answer } from '../types/answer.types';
import type { LocalizedText } from '../types/common.types';
import type { Report } from '../types/report.types';
import { formatInstant } from './formats';
import type { Reader } from './reader';

/** Why a carried answer does not count, named by its text. */
export type Lapse = keyof Texts['carried']['lapsed'];

/** When and by whom a carried answer was given. Empty for any other. */
export function carriedText(
  { carriedFrom }: Answer,
  timezone: string | undefined,
  { t, language }: Reader,
): string {
  if (!carriedFrom) return '';
  const time = formatInstant(carriedFrom.answeredAt, language, timezone);
  return t('carried.from', { time, inspector: carriedFrom.inspectorName });
}

export function carriedNotes({ answers, voidedSourceIds }: Report, { t }: Pick<Reader, 't'>): string[] {
  const total = answers.filter(({ carriedFrom }) => carriedFrom).length;
  if (total === 0) return [];
  return [voidedSourceIds?.length ? t('carried.sourceVoided') : t('carried.note', { total })];
}

// Many answers share one reason, and wording is slow.
const lapseTexts: Partial<Record<Lapse, LocalizedText>> = {};
export const lapsedAnswerText = (lapse: Lapse) =>
  (lapseTexts[lapse] ??= inEveryLanguage((t) => t(`carried.lapsed.${lapse}`)));

export const lapsedAnswersWording = (total: number, lapse: Lapse) => ({
  label: inEveryLanguage((t) => t('carried.lapsedMany', { total })),
  explanation: lapsedAnswerText(lapse),
});
