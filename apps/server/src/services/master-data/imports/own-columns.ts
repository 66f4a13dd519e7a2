import {
  fieldErrorMap,
  foldText,
  ownFieldHeading,
  ownValueOf,
  ownValueSchema,
  localize,
  type OwnField,
  type OwnValue,
} from '@loadgate/shared';
import { readYesNo } from '../../spreadsheets/cell-words';
import { cleanText, type Cell } from '../../spreadsheets/table';
import type { Directory } from './directory';
import { unitOfHeading } from './headings';
import { type ImportField, type Interview, oneLine, quoted } from './import-field';
import { createReaders, type ValueReader } from './readers';
import { LENGTH, MASS, VOLUME } from './values/units';
import { cellSaysNothing } from './values/words';

type Readers = ReturnType<typeof createReaders>;
type Rules = Pick<ImportField, 'type' | 'choices'> & {
  read: ValueReader<OwnValue>;
  write?: (value: OwnValue) => Cell | undefined;
};

const spelling = (text: Cell) => foldText(oneLine(cleanText(String(text))));

/** Converts a volume, mass or length. Any other unit than the field's is refused, in a cell or in the heading. */
function numberReader(
  field: OwnField,
  id: string,
  headings: string[],
  read: Readers,
  { t }: Interview,
): ValueReader<number> {
  const measure = [VOLUME, MASS, LENGTH].find(({ unitNamed }) => unitNamed(field.unit));
  const unit = measure?.unitNamed(field.unit);
  return (column) => {
    const bracketed = /[([](.+)[)\]]$/.exec(column.heading)?.[1];
    const isOwn =
      bracketed !== undefined && headings.some((heading) => spelling(heading) === spelling(column.heading));
    const namesAnother =
      !isOwn && bracketed !== undefined && field.unit !== '' && spelling(bracketed) !== spelling(field.unit);
    const converts = measure && unit && unit !== 'unclear';
    if (namesAnother && !(converts && unitOfHeading(bracketed, measure)))
      return () => () => t('imports.problem.unknownUnit', { value: quoted(column.heading) });
    if (converts) return read.quantity(id, measure, unit)(column);
    const readAmount = read.number(id)(column);
    return (cell) =>
      readAmount(
        field.unit && typeof cell === 'string' && cell.endsWith(field.unit)
          ? cell.slice(0, -field.unit.length).trim()
          : cell,
      );
  };
}

function choiceRules(
  { choices: offered }: OwnField,
  id: string,
  read: Readers,
  { languages }: Directory,
): Rules {
  const labels = new Map(offered.map(({ value, label }) => [value, localize(label, languages)]));
  // Later entries win: a label counts before a stored value that is spelled alike.
  const values = new Map([
    ...offered.map(({ value }) => [spelling(value), value] as const),
    ...offered.flatMap(({ value, label }) =>
      Object.values(label).map((text) => [spelling(text), value] as const),
    ),
  ]);
  const choices = [...labels.values()].map((label) => ({ value: label, label }));
  return {
    choices,
    read: read.word(id, choices, (cell) => values.get(spelling(cell))),
    write: (value) => labels.get(String(value)),
  };
}

function ownColumn(field: OwnField, directory: Directory, interview: Interview): ImportField {
  const { t } = interview;
  const id = `fields.${field.key}` as const;
  const label = ownFieldHeading(field, directory);
  const names = Object.values(field.label).filter(Boolean);
  const withUnits = names.map((name) => ownFieldHeading({ ...field, label: { und: name } }, directory));
  const headings = [label, field.key, id, ...withUnits, ...names];
  const read = createReaders(interview, directory.languages[0]);

  function rulesByType(): Rules {
    switch (field.type) {
      case 'text':
        return { read: read.text };
      case 'number':
        return { type: 'number', read: numberReader(field, id, headings, read, interview) };
      case 'date':
        return { type: 'date', read: read.date };
      case 'choice':
        return choiceRules(field, id, read, directory);
      case 'yesNo': {
        const choices = (['yes', 'no'] as const).map((value) => ({ value, label: t(`imports.${value}`) }));
        return {
          choices,
          read: read.word(id, choices, readYesNo),
          write: (value) => t(value ? 'imports.yes' : 'imports.no'),
        };
      }
    }
  }
  const rules = rulesByType();
  const schema = ownValueSchema(field);
  const choiceNames = new Set(field.choices.flatMap((choice) => Object.values(choice.label).map(spelling)));

  return {
    id,
    label,
    headings,
    type: rules.type,
    choices: rules.choices,
    // "None" may be one of the choices.
    readsPlaceholders: true,
    reader(column) {
      const readCell = rules.read(column);
      return (cell) => {
        if (cellSaysNothing(cell) && !choiceNames.has(spelling(cell))) return {};
        const value = readCell(cell);
        if (typeof value === 'function') return value;
        if (schema.safeParse(value).success) return { [id]: value };
        return () => schema.safeParse(value, { error: fieldErrorMap(t) }).error?.issues[0]?.message ?? '';
      };
    },
    write(record) {
      const value = ownValueOf(record, field.key);
      if (value === undefined) return undefined;
      return rules.write?.(value) ?? (typeof value === 'number' ? value : String(value));
    },
  };
}

/** A column for each of the organisation's own fields. */
export const ownColumns = (directory: Directory, interview: Interview) =>
  directory.ownFields.map((field) => ownColumn(field, directory, interview));
