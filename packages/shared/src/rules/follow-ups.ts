import type { FollowUp, Submission } from '../types/inspection.types';

export type Visit = Pick<Submission, 'branchId' | 'vehicleId' | 'trailerId'>;

/** A repeat while neither vehicle nor trailer has been swapped for another. */
export function followUpKind(own: Visit, refused: Visit): FollowUp['kind'] {
  const wasRefused = (id: string | null) => [null, refused.vehicleId, refused.trailerId].includes(id);
  return wasRefused(own.vehicleId) && wasRefused(own.trailerId) ? 'repeat' : 'replacement';
}

/**
 * The link as the two inspections bear it out. A refusal at another branch is not answered here.
 * `refused` is missing while that inspection has not arrived.
 */
export function settledFollowUp(
  follows: FollowUp | null,
  own: Visit,
  refused: Visit | null | undefined,
): FollowUp | null {
  if (!follows || !refused) return follows;
  return own.branchId === refused.branchId ? { ...follows, kind: followUpKind(own, refused) } : null;
}
