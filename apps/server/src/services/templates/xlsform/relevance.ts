import {
  allowsNotApplicable,
  type Comparison,
  type Condition,
  type ConditionRule,
  conditionSchema,
  optionsOf,
  type Point,
  rulesOf,
} from '@loadgate/shared';
import { aboutSubject, literalIn, type Logic, nameIn, numberIn, type Operator, readLogic } from './logic';
import type { Scope } from './scope';

/** Another way of asking whether a question was answered. */
const IS_ANSWERED = /(?:string-length|count-selected)\((\$\{[^{}]+\})\) ?(?:>|!=) ?0(?![\d.])/g;

type Reading = Scope & { widened: boolean };

const OPPOSITE = { '=': '!=', '!=': '=', '<': '>=', '<=': '>', '>': '<=', '>=': '<' } as const;
const COMPARISONS: Record<Operator, Comparison[]> = {
  '=': ['equals'],
  '!=': ['under', 'over'],
  '<': ['under'],
  '<=': ['atMost'],
  '>': ['over'],
  '>=': ['atLeast'],
};

/** "A or B" of one choice is a single rule, which can then stand beside others under "all". */
function mergeOptions(rules: ConditionRule[]): ConditionRule[] {
  const merged: ConditionRule[] = [];
  for (const rule of rules) {
    const last = merged.at(-1);
    if (
      rule.kind === 'option' &&
      last?.kind === 'option' &&
      last.pointId === rule.pointId &&
      !rule.not &&
      !last.not
    )
      merged[merged.length - 1] = {
        ...last,
        optionIds: [...new Set([...last.optionIds, ...rule.optionIds])],
      };
    else merged.push(rule);
  }
  return merged;
}

/** Undefined where one list of rules cannot say it, as for "A and (B or C)". */
export function joinConditions(match: Condition['match'], parts: Condition[]): Condition | undefined {
  const filled = parts.filter(({ rules }) => rules.length > 0);
  if (filled.length === 1) return filled[0];
  if (filled.some((part) => part.rules.length > 1 && part.match !== match)) return undefined;
  const rules = filled.flatMap((part) => part.rules);
  return conditionSchema.safeParse({ match, rules: match === 'any' ? mergeOptions(rules) : rules }).data;
}

/** The rules of which one is met when the test holds for an answered point. */
function answeredRules(
  point: Point,
  operator: Operator,
  value: string,
  selected: boolean,
): ConditionRule[] | undefined {
  const { id: pointId } = point;
  const { readBy } = rulesOf(point);
  const isEquality = operator === '=' || operator === '!=';
  if (value === '' && isEquality && !selected && readBy.includes('verdict'))
    return operator === '=' ? [] : [{ kind: 'verdict', pointId, verdicts: ['ok', 'nok'] }];
  const number = numberIn(value);
  if (readBy.includes('number') && number !== undefined)
    return COMPARISONS[operator].map((comparison) => ({
      kind: 'number',
      pointId,
      comparison,
      value: number,
    }));
  if (!isEquality) return undefined;
  if (point.type === 'okNokNa' && value === 'OK')
    return [{ kind: 'verdict', pointId, verdicts: [operator === '=' ? 'ok' : 'nok'] }];
  if (point.type !== 'choice' || (point.multiple && !selected && operator === '!=')) return undefined;
  return optionsOf(point).some(({ id }) => id === value)
    ? [{ kind: 'option', pointId, optionIds: [value], ...(operator === '!=' && { not: true }) }]
    : undefined;
}

function testCondition(logic: Logic, negated: boolean, scope: Reading): Condition | undefined {
  const [, chosenIn, choice] =
    /^selected\s*\(([^,]+),(.+)\)$/s.exec(logic.kind === 'other' ? logic.text : '') ?? [];
  const test =
    chosenIn && choice
      ? { subject: chosenIn.trim(), operator: '=' as const, other: choice.trim() }
      : aboutSubject(logic, (side) => nameIn(side) !== undefined);
  const source = scope.earlier.get(nameIn(test?.subject ?? '') ?? '');
  const value = test && literalIn(test.other);
  if (!source || !test || value === undefined) return undefined;
  if (source.repeatId && source.repeatId !== scope.repeatId) return undefined;

  const { point } = source;
  const rules = answeredRules(point, negated ? OPPOSITE[test.operator] : test.operator, value, !!chosenIn);
  // With several choices, "=" means that one and no other. The nearest rule shows the point more often, never less.
  if (point.type === 'choice' && point.multiple && !chosenIn && value !== '') scope.widened = true;
  // In a form, a skipped question is blank, and so differs from everything. Here it meets no rule.
  const holdsForBlank = (test.operator === (value === '' ? '=' : '!=')) !== negated;
  if (rules && holdsForBlank) {
    if (point.type === 'calculated' || source.guards.some((guard) => !scope.guards.includes(guard)))
      return undefined;
    if (allowsNotApplicable(point)) rules.push({ kind: 'verdict', pointId: point.id, verdicts: ['na'] });
  }
  return rules?.length ? { match: rules.length > 1 ? 'any' : 'all', rules } : undefined;
}

function conditionOf(logic: Logic, negated: boolean, scope: Reading): Condition | undefined {
  if (logic.kind === 'not') return conditionOf(logic.part, !negated, scope);
  if (!('parts' in logic)) return testCondition(logic, negated, scope);
  const parts = logic.parts.flatMap((part) => conditionOf(part, negated, scope) ?? []);
  if (parts.length < logic.parts.length) return undefined;
  return joinConditions((logic.kind === 'all') === negated ? 'any' : 'all', parts);
}

/** A `relevant` cell as a condition that says all of it, or else none: a part alone could hide a check. */
export function readRelevance(text: string, scope: Scope) {
  const reading = { ...scope, widened: false };
  const condition = conditionOf(readLogic(text.replace(IS_ANSWERED, "$1 != ''")), false, reading);
  return { condition, widened: reading.widened };
}
