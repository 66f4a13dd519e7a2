import type { OwnFieldFact } from '../../types/own-field.types';
import type { Point, Section } from '../../types/template.types';
import { findOwnField, kindOfHolder } from '../own-fields/own-values';
import type { TemplateProblemKind } from '../points/point-rules';
import { rulesOf } from '../points/registry';
import { fieldsOf } from '../records';
import { FORMULA_FIELDS } from './formula-fields';
import type { FieldReference } from './formula.types';
import { hasOneValue, homesOf, placedReferences, repeatingOf } from './passes';
import { formulasOf } from './point-formulas';
import { readFormula } from './read-formula';

export interface FormulaSetup {
  sections: readonly Section[];
  points: ReadonlyMap<string, Point>;
  /** The ids of the points that come before the one being checked. */
  earlier: ReadonlySet<string>;
  /** Without them, any key that is not built in is taken on trust. */
  ownFields?: readonly (OwnFieldFact & { archived?: boolean })[];
}

function fieldProblem(
  { subject, key }: FieldReference,
  { ownFields }: FormulaSetup,
): TemplateProblemKind | false {
  if (FORMULA_FIELDS[subject].some((each) => each === key)) return false;
  if (subject === 'compartment') return 'formulaUnknownField';
  if (fieldsOf(kindOfHolder(subject)).some((field) => field.key === key)) return 'formulaWrongType';
  if (!ownFields) return false;
  const field = findOwnField(ownFields, subject, key);
  if (!field || field.archived) return 'formulaUnknownField';
  return field.type !== 'number' && 'formulaWrongType';
}

/** A formula reads only earlier points, which also rules out every cycle. */
export function formulaProblems(text: string, section: Section, setup: FormulaSetup): TemplateProblemKind[] {
  const { tree, fault } = readFormula(text);
  if (!tree) return [fault];
  const homes = homesOf(setup.sections);
  const problems = placedReferences(tree, section, homes).map(({ reference, here, spread, counted }) => {
    const source = repeatingOf(reference, homes);
    const repeats = !hasOneValue(source, here) && 'formulaRepeats';
    if (reference.kind === 'field') return fieldProblem(reference, setup) || repeats;
    const point = setup.points.get(reference.pointId);
    if (!point) return 'formulaMissingPoint';
    if (!setup.earlier.has(point.id)) return 'formulaLaterPoint';
    if (!counted && !rulesOf(point).readBy.includes('number')) return 'formulaWrongType';
    // The later passes are not judged yet.
    return spread && source?.id === section.id ? 'formulaOwnRepeat' : repeats;
  });
  return [...new Set(problems.filter((problem) => problem !== false))];
}

export const pointFormulaProblems = (point: Point, section: Section, setup: FormulaSetup) =>
  formulasOf(point).flatMap(([, text]) => formulaProblems(text, section, setup));
