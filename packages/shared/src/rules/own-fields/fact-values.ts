import type { Facts } from '../../types/facts.types';
import {
  FACT_HOLDERS,
  type FactHolder,
  type OwnFieldFact,
  type OwnFieldGap,
  type OwnValue,
} from '../../types/own-field.types';
import { kindOfHolder, ownValueOf } from './own-values';

/** One field of one of an inspection's records. */
export interface OwnFact {
  holder: FactHolder;
  field: OwnFieldFact;
  gap: OwnFieldGap;
  value: OwnValue | undefined;
}

/** Each field that the facts carry, for each record that they have. */
export const ownFactsOf = (facts: Facts): OwnFact[] =>
  FACT_HOLDERS.filter((holder) => facts[holder]).flatMap((holder) =>
    (facts.ownFields ?? [])
      .filter(({ kind }) => kind === kindOfHolder(holder))
      .map((field) => ({
        holder,
        field,
        gap: `${holder}.fields.${field.key}` as const,
        value: ownValueOf(facts[holder], field.key),
      })),
  );

/** The facts with these values in place of their own. */
export function withOwnFacts(facts: Facts, changes: readonly OwnFact[]): Facts {
  return changes.reduce((changed, { holder, field, value }) => {
    const record = changed[holder];
    const fields = { ...record?.fields, [field.key]: value ?? null };
    return record ? { ...changed, [holder]: { ...record, fields } } : changed;
  }, facts);
}

/** `facts` with the values that `current` has for the same fields, and those of `shown` wherever it has none. */
export function withRecordedValues(facts: Facts, shown: Facts, current: Facts): Facts {
  const values = ownFactsOf(facts).map((fact) => ({
    ...fact,
    value: ownValueOf(current[fact.holder], fact.field.key) ?? ownValueOf(shown[fact.holder], fact.field.key),
  }));
  return withOwnFacts(facts, values);
}
