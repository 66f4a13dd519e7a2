import { type Formula, partsOf, readFormula, rulesOf, withPointIds, writeFormula } from '@loadgate/shared';
import type { Scope } from './scope';

const TOTALS = ['sum', 'count', 'min', 'max'];

/** `total` is the function that the part stands in, if that one goes over a repeat. */
function readsOnlyWhatItCan(formula: Formula, scope: Scope, total?: string): boolean {
  if (formula.kind === 'field') return false;
  if (formula.kind === 'point') {
    const source = scope.earlier.get(formula.pointId);
    if (!source || (total !== 'count' && !rulesOf(source.point).readBy.includes('number'))) return false;
    // A repeated answer is read alone inside its repeat, and as a total after it.
    return !source.repeatId || (source.repeatId === scope.repeatId) === (total === undefined);
  }
  const inner = formula.kind === 'call' && TOTALS.includes(formula.name) ? formula.name : total;
  return partsOf(formula).every((part) => readsOnlyWhatItCan(part, scope, inner));
}

/** The formula with the form's names turned into point ids, if it can be calculated here. */
export function readCalculation(text: string, scope: Scope): string | undefined {
  const { tree } = readFormula(text);
  if (!tree || !readsOnlyWhatItCan(tree, scope)) return undefined;
  const formula = withPointIds(writeFormula(tree), (name) => scope.earlier.get(name)?.point.id ?? name);
  return readFormula(formula).tree && formula;
}
