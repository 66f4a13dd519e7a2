import Fraction from 'fraction.js';
import type { Failure } from './calculation.types';
import { exactText } from './exact';
import type { FormulaOperator } from './formula.types';

/** A part of a formula, worked out. It has a value or a failure. */
export interface Term {
  value?: Fraction;
  failure?: Failure;
  /**
   * The failure is only that something is not there: a hidden point, or the trailer. A sum leaves out what is `wholly`
   * absent. It never leaves out what is `partly` absent, such as litres times a hidden density: the litres would be lost.
   */
  absent?: 'wholly' | 'partly';
  /** Whether an inspector's answer went into it. */
  answered?: boolean;
  working: string;
  /** The last operator of the working, which decides on brackets. */
  operator?: FormulaOperator;
}

export const ZERO = new Fraction(0n);
/** Keeps the cost of one step small. A sum of a hundred unlike quotients still fits. */
const LARGEST_PART = 10n ** 400n;
const SIGNS: Record<FormulaOperator, string> = { '+': '+', '-': '−', '*': '×', '/': '÷' };

export const failed = (failure: Failure, absent?: Term['absent']): Term => ({
  failure,
  absent,
  working: '?',
});

export function valued(value: Fraction, answered?: boolean): Term {
  if (value.n > LARGEST_PART || value.d > LARGEST_PART) return failed({ reason: 'tooLarge' });
  return { value, answered, working: `{${exactText(value)}}` };
}

/** What is still to be answered comes first, so that no NOK shows before its inputs are in. */
export const firstFailure = (terms: readonly Term[]) =>
  (terms.find(({ failure }) => failure?.reason === 'waiting') ?? terms.find(({ failure }) => failure))
    ?.failure;

const isAdditive = (operator: FormulaOperator | undefined) => operator === '+' || operator === '-';

function workingOf(left: Term, operator: FormulaOperator, right: Term): string {
  const looser = (term: Term) => isAdditive(term.operator) && !isAdditive(operator);
  const bracketsRight =
    looser(right) ||
    (operator === '-' && isAdditive(right.operator)) ||
    (operator === '/' && right.operator !== undefined);
  const [first, second] = [
    looser(left) ? `(${left.working})` : left.working,
    bracketsRight ? `(${right.working})` : right.working,
  ];
  return `${first} ${SIGNS[operator]} ${second}`;
}

function arithmetic(left: Fraction, operator: FormulaOperator, right: Fraction): Term {
  if (operator === '/' && right.n === 0n) return failed({ reason: 'divisionByZero' });
  const method = ({ '+': 'add', '-': 'sub', '*': 'mul', '/': 'div' } as const)[operator];
  return valued(left[method](right));
}

/** For an operation with one side or both absent, and nothing else wrong. */
function absenceOf(left: Term, operator: FormulaOperator, right: Term): Term['absent'] {
  if (left.absent === 'partly' || right.absent === 'partly') return 'partly';
  if (left.absent && right.absent) return 'wholly';
  const other = left.absent ? right : left;
  if (operator === '*') return other.answered && other.value?.n !== 0n ? 'partly' : 'wholly';
  return operator === '/' && left.absent && !other.answered ? 'wholly' : 'partly';
}

export function combined(left: Term, operator: FormulaOperator, right: Term): Term {
  if (isAdditive(operator) && right.absent === 'wholly') return left;
  if (operator === '+' && left.absent === 'wholly') return right;

  const shown = {
    working: workingOf(left, operator, right),
    operator,
    answered: left.answered || right.answered,
  };
  if (left.value && right.value) return { ...arithmetic(left.value, operator, right.value), ...shown };
  const broken = firstFailure([left, right].filter(({ absent }) => !absent));
  if (broken) return { failure: broken, ...shown };
  return { failure: firstFailure([left, right]), absent: absenceOf(left, operator, right), ...shown };
}
