import type { Point } from '../types/template.types';
import type { Check } from './check.types';
import { codeKey } from './code-patterns';
import { hasFormulas } from './formulas/point-formulas';
import { rulesOf } from './points/registry';

/** Whether a point's verdict rests on other answers too: by a formula, or because a seal may be used only once. */
export const followsOthers = (point: Point) => hasFormulas(point) || rulesOf(point).codeOf !== undefined;

/** The seals and labels of one inspection, in the checklist's order. */
export function createUsedCodes() {
  const uses = new Map<string, Pick<Check, 'point' | 'instance'>>();
  const firstUseOf = (code: string) => uses.get(codeKey(code));

  /** Notes a check's code. Returns the check, with `sameCodeAs` if it fails and its code came earlier. */
  function noteCode(check: Check): Check {
    const { point, instance, verdict, answer } = check;
    const isGiven = (verdict === 'ok' || verdict === 'nok') && answer.value !== null;
    const code = isGiven ? rulesOf(point).codeOf?.(point, answer) : undefined;
    if (code === undefined) return check;
    const first = firstUseOf(code);
    if (!first) uses.set(codeKey(code), { point, instance });
    const mayRepeat = 'codeMayRepeat' in point && point.codeMayRepeat;
    return first && verdict === 'nok' && !mayRepeat ? { ...check, sameCodeAs: first } : check;
  }

  return { firstUseOf, noteCode };
}
