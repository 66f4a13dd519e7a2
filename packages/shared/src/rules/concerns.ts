import type { Instance } from '../types/answer.types';

/** Whether an earlier answer speaks for this pass: the same item, compartment, axle or unit where both have one. */
export function concerns(
  earlier: Instance | undefined,
  current: Instance | undefined,
  sameSection: boolean,
): boolean {
  if (!earlier || !current) return true;
  if (sameSection || (earlier.kind === current.kind && current.kind !== 'manual'))
    return earlier.key === current.key;
  return !earlier.unit || !current.unit || earlier.unit === current.unit;
}
