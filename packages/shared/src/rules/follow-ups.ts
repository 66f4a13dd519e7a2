import type { FollowUp, Submission } from '../types/inspection.types';

export type Visit = Pick<Submission, 'branchId' | 'vehicleId'>;

export const followUpKind = (own: Visit, refused: Visit): FollowUp['kind'] =>
  own.vehicleId === refused.vehicleId ? 'repeat' : 'replacement';

/**
 * The link as the two inspections bear it out: the same truck is a repeat, another a replacement, and a refusal at
 * another branch is not answered here. `refused` is missing while that inspection has not arrived.
 */
export function settledFollowUp(
  follows: FollowUp | null,
  own: Visit,
  refused: Visit | null | undefined,
): FollowUp | null {
  if (!follows || !refused) return follows;
  return own.branchId === refused.branchId ? { ...follows, kind: followUpKind(own, refused) } : null;
}
