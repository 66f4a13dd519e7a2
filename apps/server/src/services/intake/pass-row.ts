import { isWorse, parsePassCode, passNumberOf, passPeriod, productNamesOf } from '@loadgate/shared';
import type { passes } from '../../models/passes.table';
import type { Judged } from './judge';

/** The pass of an inspection that clears its truck. */
export function passRowOf({
  submission,
  judgement,
  template,
  receivedAt,
}: Judged): typeof passes.$inferInsert | undefined {
  if (judgement.result === 'fail') return undefined;
  const { id, branchId, submittedAt, orderNumber, passCode } = submission;
  const period = passPeriod({ submittedAt, receivedAt: receivedAt.toISOString() }, template.validMinutes);
  return {
    inspectionId: id,
    branchId,
    number: passNumberOf(id),
    issuedAt: new Date(period.issuedAt),
    validUntil: new Date(period.validUntil),
    productName: productNamesOf(judgement.facts),
    orderNumber: orderNumber || undefined,
    code: passCode,
    keyId: passCode && parsePassCode(passCode)?.keyId,
    overruled: passCode !== undefined && isWorse(judgement.result, judgement.deviceResult),
    sourceIds: [...new Set(judgement.answers.flatMap(({ carriedFrom }) => carriedFrom?.inspectionId ?? []))],
  };
}
