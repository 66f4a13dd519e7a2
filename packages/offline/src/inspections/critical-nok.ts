import { evaluateInspection } from '@loadgate/shared';
import type { DraftFields } from './draft';
import { strandedDefects, typedNoks } from './stranded-defects';

/** Whether a draft is the only record of a critical defect, so that throwing its answers away would hide one. */
export function holdsCriticalNok(
  { template, facts, answers, defects }: DraftFields,
  evaluatedOn: string,
): boolean {
  if (!template) return false;
  // While Step 1 is being changed, nobody can tell which points apply.
  if (!facts) return typedNoks(template, answers, evaluatedOn).some(({ point }) => point.critical);
  const input = { template, facts, answers, defects, evaluatedOn };
  const noks = evaluateInspection(input).checks.filter(({ verdict }) => verdict === 'nok');
  return [...noks, ...strandedDefects(input)].some(({ point }) => point.critical);
}
