import {
  type AnyPoint,
  FAULT_SUBJECTS,
  patched,
  POINT_TYPES,
  REPEAT_CHOICES,
  repeatFor,
  rulesOf,
  type Section,
  withTranslation,
} from '@loadgate/shared';
import { readNumber, rounded } from '../../master-data/imports/values/numbers';
import { readYesNo } from '../../spreadsheets/cell-words';
import { type Field, lookupOf, settingColumn, typesWith } from './columns';
import { readComments, readOptions } from './read-lists';
import { CellError, type RowCell } from './row-cells';

// prettier-ignore
const typeNamed = lookupOf(POINT_TYPES, (type, t) => [t(`templates.type.${type}`)], {
  'pass/fail': 'okNokNa', 'yes/no': 'okNokNa', 'oui/non': 'okNokNa', numeric: 'number', numérique: 'number', list: 'choice', liste: 'choice',
});
const repeatNamed = lookupOf(REPEAT_CHOICES, (kind, t) => [t(`templates.repeat.${kind}`)]);
// prettier-ignore
const aboutNamed = lookupOf(['unsaid', ...FAULT_SUBJECTS], (about, t) => [t(`templates.about.${about}`)], {
  truck: 'vehicle', tractor: 'vehicle', camion: 'vehicle', tracteur: 'vehicle', remorque: 'trailer', chauffeur: 'driver', chargement: 'load',
});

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

function settingPatch(point: AnyPoint, cell: RowCell): Partial<AnyPoint> {
  const column = settingColumn(cell.field, point.type);
  if (column?.kind === 'flag') return column.set(point, flagIn(cell) || undefined);
  if (column?.kind === 'number') return column.set(point, numberIn(cell));
  return column?.kind === 'text' ? column.set(point, cell.text || undefined) : {};
}

function pointPatch(point: AnyPoint, cell: RowCell): Partial<AnyPoint> {
  const { field, language, text } = cell;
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
    case 'photoRequired':
      return { photoRequired: (flagIn(cell) ?? point.photoRequired) || undefined };
    case 'goodForDay':
      return { goodForDay: flagIn(cell) || undefined };
    case 'about': {
      const about = text === '' ? 'unsaid' : aboutNamed(text);
      if (!about) throw new CellError(cell, 'unknownAbout');
      return { about: about === 'unsaid' ? undefined : about };
    }
    case 'sheetId':
      return { sheetId: text || point.sheetId };
    case 'legalReference':
      return { legalReference: text || undefined };
    default:
      return settingPatch(point, cell);
  }
}

/** The point as its row has it. A new point without a type gets the one that its settings belong to. */
export function readPoint(old: AnyPoint, isNew: boolean, cells: RowCell[]): AnyPoint {
  const changed = cells.filter((cell) => cell.changed);
  const cellsOf = (field: Field) => cells.filter((cell) => cell.field === field);
  const touches = (...fields: Field[]) => changed.some(({ field }) => fields.includes(field));

  let point = changed.reduce((read, cell) => patched(read, pointPatch(read, cell)), old);
  if (touches('nokComments')) point = { ...point, nokComments: readComments(point, cellsOf('nokComments')) };
  if (touches('options', 'failingOptions'))
    point = { ...point, options: readOptions(point, cellsOf('options'), cellsOf('failingOptions')[0]) };

  const filled = cells.filter(({ field, text }) => {
    const column = settingColumn(field);
    return column && text !== '' && (column.kind !== 'flag' || readYesNo(text));
  });
  const settings = filled.filter((cell) => cell.changed);
  const implied = settings[0] && typesWith(settings[0].field)[0];
  if (isNew && implied && !cellsOf('type')[0]?.text) point = { ...point, type: implied };

  // A limit on an OK/NOK point would be ignored, and nobody would know.
  const rules = rulesOf(point);
  const misplaced = settings.find(({ field }) => !(field in rules.columns));
  if (misplaced) throw new CellError(misplaced, 'otherType');
  const [faulty, reason] = rules.columnProblem?.(filled.map(({ field }) => field)) ?? [];
  const cell = filled.find(({ field }) => field === faulty);
  if (cell && reason) throw new CellError(cell, reason);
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
    return patched(section, { repeat: repeatFor(kind, section.repeat) });
  }, old);
}
