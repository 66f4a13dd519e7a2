import { dayIn } from '../rules/calendar';
import type { Check } from '../rules/check.types';
import type { Finding, RecheckedDefect } from '../types/inspection.types';
import { formatDay } from './formats';
import type { Reader } from './reader';

/** The day on which a defect was first found. */
export const foundOnText = ({ foundAt }: { foundAt: string }, { language }: Reader, timeZone?: string) =>
  formatDay(dayIn(timeZone, foundAt), language);

/** "Stays with: Vehicle, Trailer". */
export const defectHoldersText = ({ holders }: Pick<RecheckedDefect, 'holders'>, { t }: Reader) =>
  t('recheck.staysWith', { holders: holders.map((one) => t(`holder.${one}`)).join(t('answer.separator')) });

/** What a report says under a recheck's label. Empty for any other point. */
export const recheckText = ({ recheck }: Check, reader: Reader, timeZone: string) =>
  recheck
    ? `${reader.t('recheck.firstFound', { date: foundOnText(recheck, reader, timeZone) })} · ${defectHoldersText(recheck, reader)}`
    : '';

/** "OK", or for a recheck "Repaired". */
export function verdictText({ verdict, recheck }: Check, { t }: Reader): string {
  if (!verdict) return '';
  return recheck ? t(verdict === 'ok' ? 'recheck.repaired' : 'recheck.stillThere') : t(`verdict.${verdict}`);
}

/** Says that a defect from before was found again. One that was not rechecked has the server's `explanation` instead. */
export function earlierDefectText(finding: Finding, reader: Reader, timeZone?: string): string {
  const { earlierDefect, repaired } = finding;
  if (!earlierDefect) return '';
  const date = foundOnText(earlierDefect, reader, timeZone);
  return reader.t(repaired ? 'recheck.firstFound' : 'recheck.stillThereSince', { date });
}
