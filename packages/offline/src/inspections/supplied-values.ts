import {
  ownFactsOf,
  ownValueSchema,
  parseDecimal,
  withOwnFacts,
  type FactGap,
  type Facts,
  type OwnFieldFact,
} from '@loadgate/shared';
import type { DraftFields } from './draft';

type Supplied = DraftFields['supplied'];

/** The organisation's own fields that Step 1 asks for. */
export const ownQuestions = (facts: Facts, gaps: readonly FactGap[]) =>
  ownFactsOf(facts).filter(({ gap, value }) => value === undefined && gaps.includes(gap));

function readValue(field: OwnFieldFact, typed: string) {
  const yesNo = typed === 'yes' || (typed === 'no' ? false : undefined);
  const value = field.type === 'number' ? parseDecimal(typed) : field.type === 'yesNo' ? yesNo : typed;
  return ownValueSchema(field).safeParse(value).data;
}

/** A blank is allowed: the value stays unknown, which hides no point. */
export const isUnreadableValue = (field: OwnFieldFact, typed = '') =>
  typed.trim() !== '' && readValue(field, typed) === undefined;

export const hasUnreadableValue = (facts: Facts | undefined, gaps: readonly FactGap[], supplied: Supplied) =>
  !!facts && ownQuestions(facts, gaps).some(({ field, gap }) => isUnreadableValue(field, supplied[gap]));

export const withSuppliedValues = (facts: Facts, gaps: readonly FactGap[], supplied: Supplied) =>
  withOwnFacts(
    facts,
    ownQuestions(facts, gaps)
      .map((question) => ({ ...question, value: readValue(question.field, supplied[question.gap] ?? '') }))
      .filter(({ value }) => value !== undefined),
  );
