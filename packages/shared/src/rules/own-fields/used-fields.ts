import { ownFieldFactSchema, type OwnFieldFact } from '../../types/own-field.types';
import type { AnyPoint, Section } from '../../types/template.types';
import { FORMULA_SETTINGS } from '../formulas/formula.types';
import { readFormula, referencesIn } from '../formulas/read-formula';
import { findOwnField, kindOfHolder } from './own-values';

function formulaFields(point: AnyPoint): string[] {
  return FORMULA_SETTINGS.flatMap((setting) => {
    const text: unknown = Reflect.get(point, setting);
    const tree = typeof text === 'string' ? readFormula(text).tree : undefined;
    return (tree ? referencesIn(tree) : []).flatMap((reference) =>
      reference.kind === 'field' && reference.subject !== 'compartment'
        ? `${kindOfHolder(reference.subject)}.${reference.key}`
        : [],
    );
  });
}

const fieldRulesOf = (sections: readonly Section[]) =>
  sections
    .flatMap((section) => [section, ...section.points])
    .flatMap(({ condition }) => condition?.rules ?? [])
    .filter((rule) => rule.kind === 'field');

export const choicesUsedBy = (sections: readonly Section[], field: OwnFieldFact): string[] =>
  fieldRulesOf(sections).flatMap(({ subject, key, test }) =>
    test.type === 'choice' && findOwnField([field], subject, key) ? test.values : [],
  );

// Step 1 asks at every keystroke.
const namedBy = new WeakMap<readonly Section[], Set<string>>();

function namedFields(sections: readonly Section[]): Set<string> {
  const named =
    namedBy.get(sections) ??
    new Set([
      ...fieldRulesOf(sections).map(({ subject, key }) => `${kindOfHolder(subject)}.${key}`),
      ...sections.flatMap(({ points }) => points).flatMap(formulaFields),
    ]);
  namedBy.set(sections, named);
  return named;
}

/** The fields that a template's conditions and formulas read. A carrier sees reports, so facts hold no others. */
export function fieldsUsedBy(sections: readonly Section[], fields: readonly OwnFieldFact[]): OwnFieldFact[] {
  if (fields.length === 0) return [];
  const named = namedFields(sections);
  return fields
    .filter(({ kind, key }) => named.has(`${kind}.${key}`))
    .map((field) => ownFieldFactSchema.parse(field))
    .sort((a, b) => (`${a.kind}.${a.key}` < `${b.kind}.${b.key}` ? -1 : 1));
}
