import type { OwnField, OwnValue } from '../../types/own-field.types';
import type { FieldRule, FieldTest } from '../../types/template.types';
import { addDays, isCalendarDate } from '../calendar';
import { COMPARE } from '../compare';
import type { ConditionScope, Outcome } from '../condition.types';
import { productsOf } from '../loads';
import type { TemplateProblemKind } from '../points/point-rules';
import { foldText, isBlank } from '../text';
import { findOwnField, ownValueOf } from './own-values';

/** Undefined where the value is unknown, or not of the type that the test is for. */
function meetsTest(test: FieldTest, value: OwnValue | undefined): boolean | undefined {
  if (test.type === 'yesNo') return typeof value === 'boolean' ? value === test.is : undefined;
  if (test.type === 'number')
    return typeof value === 'number' ? COMPARE[test.comparison](value, test.value) : undefined;
  if (typeof value !== 'string') return undefined;
  if (test.type === 'date')
    return isCalendarDate(value) ? COMPARE[test.comparison](value, test.day) : undefined;
  const matches =
    test.type === 'choice' ? test.values.includes(value) : foldText(value) === foldText(test.text.trim());
  return matches !== Boolean(test.not);
}

/** With several products, one that meets the test is enough. With no trailer, a rule about it is not met. */
export function judgeFieldRule({ subject, key, test }: FieldRule, { facts, unit }: ConditionScope): Outcome {
  const holder = subject === 'unit' ? (unit ?? 'vehicle') : subject;
  if (holder === 'product' && !facts.product) return ['product'];
  const records = holder === 'product' ? productsOf(facts) : [facts[holder] ?? []].flat();
  const met = records.map((record) => meetsTest(test, ownValueOf(record, key)));
  return met.includes(true) || (met.includes(undefined) && [`${holder}.fields.${key}`]);
}

/** Without `fields`, only what the rule shows by itself is checked. */
export function fieldRuleProblem(
  { subject, key, test }: FieldRule,
  fields: readonly OwnField[] | undefined,
): TemplateProblemKind | false {
  const field = findOwnField(fields, subject, key);
  if (fields && (field?.type !== test.type || field.archived)) return 'missingOwnField';
  switch (test.type) {
    case 'text':
      return isBlank(test.text) && 'emptyRule';
    case 'number':
      return test.unreadable !== undefined && 'unreadableRule';
    case 'date':
      return !isCalendarDate(test.day) && 'emptyRule';
    case 'yesNo':
      return false;
    case 'choice': {
      if (test.values.length === 0) return 'emptyRule';
      const isOffered = (value: string) => !field || field.choices.some((choice) => choice.value === value);
      return !test.values.every(isOffered) && 'deletedOption';
    }
  }
}

/** Values that between them take every side of a test. */
export function valuesAround(test: FieldTest): OwnValue[] {
  switch (test.type) {
    case 'text':
      return [test.text.trim(), ''];
    case 'number':
      return [-1, -1e-6, 0, 1e-6, 1].map((step) => test.value + step);
    case 'date':
      return isCalendarDate(test.day) ? [-1, 0, 1].map((days) => addDays(test.day, days)) : [];
    case 'yesNo':
      return [true, false];
    case 'choice':
      return [...test.values, ''];
  }
}
