import type { Report } from '../types/report.types';
import { formatInstant } from './formats';
import type { Reader } from './reader';

/** Why a report is void, who said so, and what follows, as the screen, the PDF and the mail say it. */
export function voidLines({ voided, result, timezone }: Report, { t, language }: Reader): string[] {
  if (!voided) return [];
  return [
    t('voiding.because', { reason: voided.reason }),
    t('voiding.by', { name: voided.byName, time: formatInstant(voided.at, language, timezone) }),
    t('voiding.meaning', { result: t(`result.${result}`) }),
  ];
}
