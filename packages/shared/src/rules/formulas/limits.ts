import type Fraction from 'fraction.js';
import { accept, type Judgement, type JudgeScope } from '../points/point-rules';
import { calculate } from './calculate';
import type { Calculation, Worked } from './calculation.types';
import { exactOf, readExact } from './exact';

export interface Limits {
  min?: number | null;
  max?: number | null;
  minFormula?: string;
  maxFormula?: string;
  outsideLimits?: boolean;
}

export const hasLimit = (point: Limits, side: 'min' | 'max') =>
  point[side] != null || !!point[`${side}Formula`];

export const calculatedLimits = ({ minFormula, maxFormula }: Limits, scope: JudgeScope): Calculation => ({
  ...(minFormula && { min: calculate(minFormula, scope) }),
  ...(maxFormula && { max: calculate(maxFormula, scope) }),
});

export const resultOfWorked = (worked: Worked | undefined) =>
  worked?.exact ? readExact(worked.exact) : undefined;

/** The limits as far as they are known. Of a fixed and a calculated one on the same side, the stricter holds. */
export function knownLimits(point: Limits, calculation: Calculation) {
  const limit = (side: 'min' | 'max') => {
    const [given, calculated] = [point[side], resultOfWorked(calculation[side])];
    const fixed = given == null ? undefined : exactOf(given);
    if (!fixed || !calculated) return fixed ?? calculated;
    const higherIsStricter = (side === 'min') !== Boolean(point.outsideLimits);
    return fixed.gt(calculated) === higherIsStricter ? fixed : calculated;
  };
  return { min: limit('min'), max: limit('max') };
}

export const failuresOf = ({ value, min, max }: Calculation) =>
  [value, min, max].flatMap((worked) => worked?.failure ?? []);

/** What could not be worked out is NOK. What waits for an earlier answer has no verdict yet. */
export function judgeCalculation(
  point: Limits,
  calculation: Calculation,
  exact: Fraction | undefined,
  value: number | null,
): Judgement {
  const failures = failuresOf(calculation);
  const { min, max } = knownLimits(point, calculation);
  const within =
    exact &&
    (point.outsideLimits && min && max
      ? exact.lte(min) || exact.gte(max)
      : (!min || exact.gte(min)) && (!max || exact.lte(max)));
  // A limit that is already passed needs no waiting for the other.
  const isSettled = within === false && !point.outsideLimits;
  if (!isSettled && failures.some(({ reason }) => reason === 'waiting'))
    return { verdict: null, value, problem: 'unanswered', calculation };
  return { ...accept(value, within === true && failures.length === 0), calculation };
}
