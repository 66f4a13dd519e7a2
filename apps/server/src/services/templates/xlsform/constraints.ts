import type { AnyPoint } from '@loadgate/shared';
import { readCalculation } from './calculations';
import type { FormRow } from './form-sheets';
import { aboutSubject, type Logic, nameIn, numberIn, readLogic } from './logic';
import type { Scope } from './scope';

type Limits = Pick<AnyPoint, 'min' | 'max' | 'minFormula' | 'maxFormula' | 'outsideLimits' | 'dateRule'>;

/** One test as limits. Ours include their own value, so a strict one is `loosened` unless the number is whole. */
function limitsOf(
  logic: Logic,
  point: AnyPoint,
  isSelf: (side: string) => boolean,
  scope: Scope,
): { limits: Limits; loosened: boolean } | undefined {
  if (logic.kind === 'any') {
    const sides = logic.parts.map((part) => limitsOf(part, point, isSelf, scope));
    if (sides.length !== 2 || sides.some((side) => Object.keys(side?.limits ?? {}).length !== 1))
      return undefined;
    const { min: from, max: upTo } = { ...sides[0]?.limits, ...sides[1]?.limits };
    if (from == null || upTo == null || upTo >= from) return undefined;
    return {
      limits: { min: upTo, max: from, outsideLimits: true },
      loosened: sides.some((side) => side?.loosened),
    };
  }
  const test = aboutSubject(logic, isSelf);
  if (!test || test.operator === '!=') return undefined;
  const { operator, other } = test;
  const strict = !operator.includes('=');
  const [lower, upper] = [!operator.startsWith('<'), !operator.startsWith('>')];
  if (point.type === 'date')
    return other === 'today()' && !upper
      ? { limits: { dateRule: { kind: 'notExpired' } }, loosened: strict }
      : undefined;
  if (point.type !== 'number' && point.type !== 'calculated') return undefined;

  const number = numberIn(other);
  if (number === undefined) {
    const formula = readCalculation(other, scope);
    if (!formula) return undefined;
    return {
      limits: { ...(lower && { minFormula: formula }), ...(upper && { maxFormula: formula }) },
      loosened: strict,
    };
  }
  const whole = strict && point.type === 'number' && point.decimals === 0;
  const [min, max] = whole ? [Math.floor(number) + 1, Math.ceil(number) - 1] : [number, number];
  return { limits: { ...(lower && { min }), ...(upper && { max }) }, loosened: strict && !whole };
}

const testsOf = (logic: Logic): Logic[] => (logic.kind === 'all' ? logic.parts.flatMap(testsOf) : [logic]);

function canJoin(limits: Limits, more: Limits) {
  const { min, max, outsideLimits } = { ...limits, ...more };
  if (Object.keys(limits).length > 0 && outsideLimits) return false;
  return !Object.keys(more).some((name) => name in limits) && (min ?? -Infinity) <= (max ?? Infinity);
}

/** The limits that a row's constraint sets. Each test of it that cannot be kept is noted. */
export function readConstraint(row: FormRow, point: AnyPoint, scope: Scope): Limits {
  const limits: Limits = {};
  if (row.cell('constraint') === '') return limits;
  const isSelf = (side: string) => side === '.' || nameIn(side) === row.cell('name');
  for (const test of testsOf(readLogic(row.cell('constraint')))) {
    const read = limitsOf(test, point, isSelf, scope);
    if (read && canJoin(limits, read.limits)) {
      Object.assign(limits, read.limits);
      if (read.loosened) row.note('limitPasses', 'constraint', test.text);
    } else row.note('constraintLeftOut', 'constraint', test.text);
  }
  if (Object.keys(limits).length > 0) row.note('constraintIsLimit', 'constraint');
  return limits;
}
