import type { Answer, AnswerValue } from '../types/inspection.types';
import type { ChoiceOption, DateRule, Point, Verdict } from '../types/template.types';
import { addMonths, endOfMonth, isCalendarDate, isPast } from './calendar';
import { fitsDecimals, latinDigits, numberReadings } from './numbers';
import { isBlank } from './text';

/** Names one answer of an inspection. Point ids cannot hold the bar. */
export const answerKey = (pointId: string, instance = '') => (instance ? `${pointId}|${instance}` : pointId);

export const emptyAnswer = (pointId: string, instance = ''): Answer => ({
  pointId,
  instance,
  value: null,
  comment: '',
  photoIds: [],
});

export type ValueProblem =
  | 'unanswered'
  | 'naNotAllowed'
  | 'invalidValue'
  | 'invalidNumber'
  | 'ambiguousNumber'
  | 'tooManyDecimals'
  | 'invalidDate'
  | 'futureDate';

/** A verdict with the value in its stored form, or why there is none. */
export type Judgement =
  | { verdict: Verdict; value: AnswerValue; problem?: undefined }
  | { verdict: null; value: null; problem: ValueProblem };

const refuse = (problem: ValueProblem): Judgement => ({ verdict: null, value: null, problem });
const accept = (value: AnswerValue, passes = true): Judgement => ({ verdict: passes ? 'ok' : 'nok', value });

/** A plain string is an option that reads the same in every language. */
export function optionsOf(point: Point): ChoiceOption[] {
  return (point.options ?? []).map((option) =>
    typeof option === 'string' ? { id: option, label: { und: option } } : option,
  );
}

function withinLimits({ min, max, outsideLimits }: Point, value: number): boolean {
  if (outsideLimits && min != null && max != null) return value <= min || value >= max;
  return (min == null || value >= min) && (max == null || value <= max);
}

function judgeNumber(point: Point, given: string | number): Judgement {
  const [value, other] = typeof given === 'number' ? [given] : numberReadings(given);
  if (value === undefined) return refuse('invalidNumber');
  if (other !== undefined) return refuse('ambiguousNumber');
  if (point.decimals != null && !fitsDecimals(value, point.decimals)) return refuse('tooManyDecimals');
  return accept(value, withinLimits(point, value));
}

function judgeChoice(point: Point, given: string | string[]): Judgement {
  const ids = new Set([given].flat());
  const chosen = optionsOf(point).filter(({ id }) => ids.has(id));
  const [first] = chosen;
  if (!first || chosen.length !== ids.size || (!point.multiple && ids.size > 1))
    return refuse('invalidValue');
  return accept(point.multiple ? chosen.map(({ id }) => id) : first.id, !chosen.some(({ nok }) => nok));
}

function lastValidDay(day: string, rule: DateRule, monthOnly: boolean): string {
  const last = addMonths(day, rule.kind === 'maxAgeMonths' ? rule.months : (rule.graceMonths ?? 0));
  return monthOnly ? endOfMonth(last) : last;
}

function judgeDate({ monthOnly = false, dateRule }: Point, given: string, today: string): Judgement {
  const day = monthOnly && given.length === 7 ? `${given}-01` : given;
  if (!isCalendarDate(day)) return refuse('invalidDate');
  const value = monthOnly ? day.slice(0, 7) : day;
  // A last test dated in the future is a slip of the finger, and would pass any age limit.
  if (dateRule?.kind === 'maxAgeMonths' && value > today) return refuse('futureDate');
  return accept(value, !dateRule || !isPast(lastValidDay(day, dateRule, monthOnly), today));
}

/** Whether the value means "not applicable". An option with that id comes first. */
export function isNotApplicable(point: Point, value: AnswerValue): boolean {
  return value === 'na' && !(point.type === 'choice' && optionsOf(point).some(({ id }) => id === 'na'));
}

export function judgeValue(point: Point, value: AnswerValue, today: string): Judgement {
  if (
    value === null ||
    (typeof value === 'string' && isBlank(value)) ||
    (Array.isArray(value) && value.length === 0)
  ) {
    return refuse('unanswered');
  }
  if (isNotApplicable(point, value))
    return point.naAllowed === false ? refuse('naNotAllowed') : { verdict: 'na', value };
  if (point.type === 'number')
    return Array.isArray(value) ? refuse('invalidNumber') : judgeNumber(point, value);
  if (typeof value === 'number') return refuse('invalidValue');
  if (point.type === 'choice') return judgeChoice(point, value);
  if (Array.isArray(value)) return refuse('invalidValue');

  switch (point.type) {
    case 'okNokNa':
      return value === 'ok' || value === 'nok' ? accept(value, value === 'ok') : refuse('invalidValue');
    case 'date':
      return judgeDate(point, latinDigits(value), today);
    case 'signature':
      return accept(value.toLowerCase());
    case 'text':
      return accept(value);
  }
}
