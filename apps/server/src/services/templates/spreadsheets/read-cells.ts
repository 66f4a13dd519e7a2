import {
  patched,
  type Point,
  POINT_TYPES,
  type PointType,
  REPEAT_KINDS,
  type Section,
  unreadableWith,
  withTranslation,
} from '@loadgate/shared';
import { readNumber, rounded } from '../../master-data/imports/values/numbers';
import { readYesNo } from '../../spreadsheets/cell-words';
import { type Field, lookupOf } from './columns';
import { readComments, readOptions } from './read-lists';
import { CellError, type RowCell } from './row-cells';

// prettier-ignore
const typeNamed = lookupOf(POINT_TYPES, (type, t) => [t(`templates.type.${type}`)], {
  'pass/fail': 'okNokNa', 'yes/no': 'okNokNa', 'oui/non': 'okNokNa', numeric: 'number', numérique: 'number', list: 'choice', liste: 'choice',
});
const repeatNamed = lookupOf(['none', ...REPEAT_KINDS], (kind, t) => [t(`templates.repeat.${kind}`)]);

// prettier-ignore
const OWNING_TYPE: Partial<Record<Field, PointType>> = {
  unit: 'number', decimals: 'number', min: 'number', max: 'number', outsideLimits: 'number',
  options: 'choice', failingOptions: 'choice', multiple: 'choice',
  monthOnly: 'date', notExpired: 'date', graceMonths: 'date', maxAgeMonths: 'date',
  multiline: 'text', signerNameRequired: 'signature',
};

const FLAGS: readonly Field[] = [
  'outsideLimits',
  'multiple',
  'monthOnly',
  'notExpired',
  'multiline',
  'signerNameRequired',
];

function flagIn(cell: RowCell): boolean | undefined {
  if (cell.text === '') return undefined;
  const flag = readYesNo(cell.value);
  if (typeof flag !== 'boolean') throw new CellError(cell, 'notYesNo');
  return flag;
}

function numberIn(cell: RowCell): number | undefined {
  if (cell.text === '') return undefined;
  const { point, comma } = readNumber(cell.value);
  if (point !== null && comma !== null && point !== comma) throw new CellError(cell, 'ambiguousNumber');
  const number = point ?? comma;
  if (number === null) throw new CellError(cell, 'notNumber');
  return rounded(number);
}

function pointPatch(point: Point, cell: RowCell): Partial<Point> {
  const { field, language, text } = cell;
  const without = (kind: string) => (point.dateRule?.kind === kind ? undefined : point.dateRule);
  switch (field) {
    case 'label':
    case 'hint':
      return { [field]: withTranslation(point[field], language, text) };
    case 'type': {
      const type = text === '' ? point.type : typeNamed(text);
      if (!type) throw new CellError(cell, 'unknownType');
      return { type };
    }
    // A blank never makes a check more lenient.
    case 'critical':
      return { critical: flagIn(cell) ?? point.critical };
    case 'naAllowed':
      return { naAllowed: flagIn(cell) ?? point.naAllowed };
    case 'sheetId':
      return { sheetId: text || point.sheetId };
    case 'outsideLimits':
    case 'multiple':
    case 'monthOnly':
    case 'multiline':
    case 'signerNameRequired':
      return { [field]: flagIn(cell) || undefined };
    case 'legalReference':
    case 'unit':
      return { [field]: text || undefined };
    case 'decimals':
    case 'min':
    case 'max':
      return { [field]: numberIn(cell), unreadable: unreadableWith(point, field, undefined) };
    case 'notExpired':
      return {
        dateRule: flagIn(cell) ? (without('maxAgeMonths') ?? { kind: 'notExpired' }) : without('notExpired'),
      };
    case 'graceMonths': {
      const graceMonths = numberIn(cell);
      if (graceMonths !== undefined) return { dateRule: { kind: 'notExpired', graceMonths } };
      return point.dateRule?.kind === 'notExpired' ? { dateRule: { kind: 'notExpired' } } : {};
    }
    case 'maxAgeMonths': {
      const months = numberIn(cell);
      return { dateRule: months === undefined ? without('maxAgeMonths') : { kind: 'maxAgeMonths', months } };
    }
    default:
      return {};
  }
}

/** The point as its row has it. A new point without a type gets the one that its settings belong to. */
export function readPoint(old: Point, isNew: boolean, cells: RowCell[]): Point {
  const changed = cells.filter((cell) => cell.changed);
  const cellsOf = (field: Field) => cells.filter((cell) => cell.field === field);
  const touches = (...fields: Field[]) => changed.some(({ field }) => fields.includes(field));

  let point = changed.reduce((read, cell) => patched(read, pointPatch(read, cell)), old);
  if (touches('nokComments')) point = { ...point, nokComments: readComments(point, cellsOf('nokComments')) };
  if (touches('options', 'failingOptions'))
    point = { ...point, options: readOptions(point, cellsOf('options'), cellsOf('failingOptions')[0]) };

  const isSet = ({ field, text }: RowCell) => text !== '' && !(FLAGS.includes(field) && !readYesNo(text));
  const settings = changed.filter((cell) => OWNING_TYPE[cell.field] && isSet(cell));
  const implied = settings[0] && OWNING_TYPE[settings[0].field];
  if (isNew && implied && !cellsOf('type')[0]?.text) point = { ...point, type: implied };

  // A limit on an OK/NOK point would be ignored, and nobody would know.
  const misplaced = settings.find(({ field }) => OWNING_TYPE[field] !== point.type);
  if (misplaced) throw new CellError(misplaced, 'otherType');
  const age = cellsOf('maxAgeMonths').find(isSet);
  if (age && [...cellsOf('notExpired'), ...cellsOf('graceMonths')].some(isSet))
    throw new CellError(age, 'twoDateRules');
  return point;
}

/** A section's columns are often filled on its first row only, so a blank cell leaves them as they are. */
export function readSection(old: Section, cells: RowCell[]): Section {
  return cells.reduce((section, cell) => {
    const { field, language, text, changed } = cell;
    if (!changed || text === '') return section;
    if (field === 'title') return { ...section, title: withTranslation(section.title, language, text) };
    if (field === 'itemLabel') {
      const itemLabel = withTranslation(section.repeat?.itemLabel, language, text);
      return { ...section, repeat: { kind: 'manual', ...section.repeat, itemLabel } };
    }
    if (field !== 'repeat') return section;
    const kind = readYesNo(text) === false ? 'none' : repeatNamed(text);
    if (!kind) throw new CellError(cell, 'unknownRepeat');
    return patched(section, { repeat: kind === 'none' ? undefined : { ...section.repeat, kind } });
  }, old);
}
