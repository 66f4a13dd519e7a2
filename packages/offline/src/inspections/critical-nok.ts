import { evaluateInspection, plateKey } from '@loadgate/shared';
import type { Draft, DraftFields } from './draft';
import { strandedDefects, typedNoks, type StrandedDefect } from './stranded-defects';

/** The critical points that a draft has failed, whether or not they still apply. */
export function criticalNoks(
  { template, facts, answers, defects }: DraftFields,
  evaluatedOn: string,
): StrandedDefect[] {
  if (!template) return [];
  // While Step 1 is being changed, nobody can tell which points apply.
  if (!facts) return typedNoks(template, answers, evaluatedOn).filter(({ point }) => point.critical);
  const input = { template, facts, answers, defects, evaluatedOn };
  const noks = evaluateInspection(input).checks.filter(({ verdict }) => verdict === 'nok');
  return [...noks, ...strandedDefects(input)].filter(({ point }) => point.critical);
}

/** Whether a draft is the only record of a critical defect, so that throwing its answers away would hide one. */
export const holdsCriticalNok = (draft: DraftFields, evaluatedOn: string) =>
  criticalNoks(draft, evaluatedOn).length > 0;

// By plate as well as by id, since a truck can be typed in twice.
const unitsOf = ({ vehicleId, trailerId, plate, facts }: Draft) =>
  [vehicleId, trailerId, plateKey(plate), plateKey(facts?.trailer?.plate ?? '')].filter(Boolean);

/** Whether two drafts of one branch have a truck or a trailer in common. */
export const shareAUnit = (one: Draft, other: Draft) =>
  one.branchId === other.branchId && unitsOf(one).some((unit) => unitsOf(other).includes(unit));
