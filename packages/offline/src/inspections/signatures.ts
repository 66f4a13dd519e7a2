import { answerKey, evaluateInspection, loadKeyOf, type Evaluation, type Stop } from '@loadgate/shared';
import type { DraftFields } from './draft';

export const SIGNERS = ['inspectorSig', 'driverSig'] as const;
export type Signer = (typeof SIGNERS)[number];

type Stated = DraftFields & { stopped?: Stop };

/**
 * What a signature agrees to: who and what was inspected, on which checklist, with which findings and verdict, and
 * which critical points were left unchecked.
 */
export function statementOf(draft: Stated, evaluation: Evaluation | null): string {
  const { vehicleId, trailerId, carrierId, driverId, depotId, template } = draft;
  return JSON.stringify([
    [vehicleId, trailerId, carrierId, driverId, loadKeyOf(draft), depotId],
    [template?.id, template?.version],
    evaluation?.result,
    evaluation?.findings
      .map(({ pointId, instance, repaired }) => answerKey(pointId, instance) + (repaired ? '|repaired' : ''))
      .sort(),
    evaluation?.checks
      .filter(({ point, verdict }) => point.critical && verdict === 'na')
      .map(({ key }) => key),
    ...(draft.stopped ? [draft.stopped.reason] : []),
  ]);
}

/** `statementOf`, for a caller that has not evaluated the draft. */
export function statementOn(draft: Stated, evaluatedOn: string): string {
  const { template, facts } = draft;
  return statementOf(
    draft,
    template && facts && evaluateInspection({ ...draft, template, facts, evaluatedOn }),
  );
}

/** A signature counts only for the statement that it was given under. It counts again if the change is undone. */
export function validSignatures(draft: DraftFields, statement: string): Record<Signer, string | null> {
  const valid = (signer: Signer) => (draft.signedFor[signer] === statement ? draft[signer] : null);
  return { inspectorSig: valid('inspectorSig'), driverSig: valid('driverSig') };
}

/** Ties each signature that has no statement yet to the draft as it stands. */
export function withSignaturesTied<Draft extends DraftFields>(draft: Draft, evaluatedOn: string): Draft {
  const loose = SIGNERS.filter((signer) => draft[signer] && !draft.signedFor[signer]);
  if (loose.length === 0) return draft;
  const statement = statementOn(draft, evaluatedOn);
  const tied = Object.fromEntries(loose.map((signer) => [signer, statement]));
  return { ...draft, signedFor: { ...draft.signedFor, ...tied } };
}
