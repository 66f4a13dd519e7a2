import type { Check } from '../rules/evaluate';
import { beforeRepairOf } from '../rules/repairs';
import type { Finding } from '../types/inspection.types';
import { answerText } from './inspection-wording';
import type { Reader } from './reader';

/** A point as it stood before its repair on the spot. */
export const checkBeforeRepair = (check: Check): Check => ({
  ...check,
  verdict: 'nok',
  answer: beforeRepairOf(check.answer),
  calculation: undefined,
});

/** "Before: 1.2 mm · After: 4 mm". */
export function repairText(check: Check, reader: Reader): string {
  const { t } = reader;
  return t('repair.values', {
    before: answerText(checkBeforeRepair(check), reader) || t('verdict.nok'),
    after: answerText(check, reader) || t('verdict.ok'),
  });
}

export function severityText({ critical, repaired }: Finding, { t }: Reader): string {
  if (repaired) return t('repair.title');
  return t(critical ? 'finding.critical' : 'finding.remark');
}
