import type { OwnField } from '../../types/own-field.types';
import type { Section } from '../../types/template.types';
import { fieldsInUse, kindOfHolder } from '../own-fields/own-values';
import { rulesOf } from '../points/registry';
import { sectionOfPoint } from '../templates/editing';
import { pointsById, templatePoints } from '../templates/outline';
import { FORMULA_FIELDS } from './formula-fields';
import { formulaProblems } from './formula-problems';
import type { Formula, FormulaFunction, FormulaSubject } from './formula.types';
import { homesOf, placedReferences } from './passes';
import { type FormulaPiece, openBrackets, writePieces } from './pieces';
import { readFormula } from './read-formula';

const over = (name: FormulaFunction, values: Formula[]) =>
  values.map((value): Formula => ({ kind: 'call', name, args: [value] }));

function fieldsOf(subject: FormulaSubject, ownFields: readonly OwnField[]): Formula[] {
  const own = subject === 'compartment' ? [] : fieldsInUse(ownFields, kindOfHolder(subject));
  const ownKeys = own.filter(({ type }) => type === 'number').map(({ key }) => key);
  return [...ownKeys, ...FORMULA_FIELDS[subject]].map((key) => ({ kind: 'field', subject, key }));
}

function setupFor(pointId: string, sections: readonly Section[], ownFields: readonly OwnField[]) {
  const points = pointsById(sections);
  const ids = [...points.keys()];
  return { sections, points, earlier: new Set(ids.slice(0, ids.indexOf(pointId))), ownFields };
}

/** What publishing would say of one formula of this point. */
export function formulaProblemsOf(
  text: string,
  pointId: string,
  sections: readonly Section[],
  ownFields: readonly OwnField[],
) {
  const section = sectionOfPoint(sections, pointId);
  return section ? formulaProblems(text, section, setupFor(pointId, sections, ownFields)) : [];
}

/** Whether a formula reads "the" product in a template whose compartments may each hold another. */
export function suitsOneProductOnly(text: string, pointId: string, sections: readonly Section[]): boolean {
  const { tree } = readFormula(text);
  const section = sectionOfPoint(sections, pointId);
  if (!tree || !section || !sections.some(({ repeat }) => repeat?.kind === 'compartment')) return false;
  return placedReferences(tree, section, homesOf(sections)).some(
    ({ reference, here }) =>
      reference.kind === 'field' && reference.subject === 'product' && here.repeat?.kind !== 'compartment',
  );
}

/** The values that may follow `before` in a formula of this point, the likeliest first. Publishing accepts each. */
export function offeredValues(
  before: readonly FormulaPiece[],
  pointId: string,
  sections: readonly Section[],
  ownFields: readonly OwnField[],
): Formula[] {
  const section = sectionOfPoint(sections, pointId);
  if (!section) return [];
  const setup = setupFor(pointId, sections, ownFields);
  const homes = homesOf(sections);
  const answers = templatePoints(sections)
    .filter((point) => setup.earlier.has(point.id) && rulesOf(point).readBy.includes('number'))
    .reverse()
    .map(({ id }) => ({
      value: { kind: 'point', pointId: id } as const,
      repeats: !!homes.get(id)?.section.repeat,
    }));
  const repeated = answers.flatMap(({ value, repeats }) => (repeats ? value : []));
  const fields = (subject: FormulaSubject) => fieldsOf(subject, ownFields);
  const isAboutUnit = section.repeat !== undefined && section.repeat.kind !== 'manual';
  const candidates = [
    ...answers.flatMap(({ value, repeats }) => [value, ...over('sum', repeats ? [value] : [])]),
    ...fields('compartment'),
    ...fields('product'),
    ...(isAboutUnit ? fields('unit') : []),
    ...fields('vehicle'),
    ...over('sum', fields('unit')),
    ...(['trailer', 'driver', 'carrier'] as const).flatMap(fields),
    ...over('sum', fields('compartment')),
    ...repeated.flatMap((value) => (['max', 'min', 'count'] as const).flatMap((name) => over(name, [value]))),
  ];

  const closing = ')'.repeat(openBrackets(before));
  const problemsWith = (value: Formula) =>
    formulaProblems(writePieces([...before, { kind: 'value', value }]) + closing, section, setup);
  // What is already wrong further up must not empty the menu.
  const known = problemsWith({ kind: 'number', digits: '1' });
  return candidates.filter((value) => problemsWith(value).every((problem) => known.includes(problem)));
}
