import { isWorse, parsePassCode, passNumberOf, passPeriod, productNamesOf } from '@loadgate/shared';
import type { passes } from '../../models/passes.table';
import type { Judged } from './judge';
import { predatesRestore } from './recovery';

/**
 * The latest that its pass can start. One that a restore may have made the server forget must not start anew when it
 * is sent again, as it would by a clock that is ahead.
 */
function latestStart({ submission, judgement, records, receivedAt }: Judged): string {
  const clockIsWrong = judgement.effectiveAt.getTime() !== Date.parse(submission.submittedAt);
  const mayBeForgotten = clockIsWrong || submission.origin?.earlierResult !== undefined;
  const restoredAt = mayBeForgotten && predatesRestore(submission, records) ? records.restoredAt : null;
  return new Date(restoredAt ?? receivedAt).toISOString();
}

/** The pass of an inspection that clears its truck. */
export function passRowOf(judged: Judged): typeof passes.$inferInsert | undefined {
  const { submission, judgement, template } = judged;
  if (judgement.result === 'fail') return undefined;
  const { id, branchId, submittedAt, orderNumber, passCode } = submission;
  const period = passPeriod({ submittedAt, receivedAt: latestStart(judged) }, template.validMinutes);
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
