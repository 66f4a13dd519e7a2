import type { Check } from '../rules/check.types';
import { fitOf } from '../rules/code-patterns';
import { beforeRepairOf } from '../rules/repairs';
import { checkTitle, type Reader } from './inspection-wording';

/** Why a seal or label is NOK. Empty for any other answer. */
export function codeFaultTexts({ point, verdict, answer, sameCodeAs }: Check, reader: Reader): string[] {
  if (point.type !== 'scan' || verdict !== 'nok') return [];
  const code = String(answer.value ?? beforeRepairOf(answer).value);
  const isMismatch = !!point.pattern && fitOf(code, point.pattern) !== 'fits';
  return [
    isMismatch && reader.t('scan.mismatch'),
    sameCodeAs && reader.t('scan.usedTwice', { point: checkTitle(sameCodeAs, reader) }),
  ].filter((text) => typeof text === 'string');
}
