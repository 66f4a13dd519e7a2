import {
  fieldLabel,
  fieldsOf,
  inEveryLanguage,
  labelledChoices,
  LANGUAGES,
  localize,
  namesNothing,
  translatorFor,
  type AnyFields,
  type DocumentType,
  type ImportChoice,
  type MasterField,
  type RecordField,
  type Translate,
} from '@loadgate/shared';
import { readYesNo, vocabulary } from '../../spreadsheets/cell-words';
import type { Cell } from '../../spreadsheets/table';
import { type Directory, keyOfName } from './directory';
import { type ImportField, type Interview, quoted, type RowValues } from './import-field';
import { capacitiesRules, compartmentColumns, densityReader } from './load-columns';
import { createReaders, type ValueReader } from './readers';
import { splitPosition } from './values/numbers';
import { MASS, VOLUME } from './values/units';
import {
  cellSaysNothing,
  readEmails,
  readHazardClass,
  readOwnFleet,
  readUnNumber,
  readVehicleType,
} from './values/words';
import { ownColumns } from './own-columns';

type ColumnRules = Omit<ImportField, 'id' | 'label' | 'headings'>;

/** Puts what a reader reads into a row's values. */
function reading<Value extends string | number | boolean>(
  reader: ValueReader<Value>,
  place: (value: Value) => RowValues,
): ImportField['reader'] {
  return (column) => {
    const read = reader(column);
    return (cell) => {
      const value = read(cell);
      return typeof value === 'function' ? value : place(value);
    };
  };
}

/** Choices that people have more words for than their labels. */
const CHOICE_READERS: Partial<Record<RecordField, (cell: Cell) => string | undefined>> = {
  type: readVehicleType,
  hazardClass: readHazardClass,
};

const yesNoChoices = (t: Translate) => [
  { value: 'yes', label: t('imports.yes') },
  { value: 'no', label: t('imports.no') },
];

/** How a column is read and written, by the type of its field. */
function rulesByType(field: MasterField, directory: Directory, interview: Interview): ColumnRules {
  const { t } = interview;
  const { key } = field;
  const read = createReaders(interview, directory.languages[0]);
  const required = field.default === undefined;
  const plain = <Value extends string | number | boolean>(reader: ValueReader<Value>): ColumnRules => ({
    required,
    reader: reading(reader, (value) => ({ [key]: value })),
    write: ({ [key]: value }) => (typeof value === 'string' || typeof value === 'number' ? value : undefined),
  });
  const chosen = (choices: ImportChoice[], known: (cell: Cell) => string | undefined): ColumnRules => ({
    ...plain(read.word(key, choices, known)),
    choices,
    write: (record) => choices.find(({ value }) => value === record[key])?.label,
  });

  switch (field.type) {
    case 'number': {
      const { unit } = field;
      if (unit === 'lat' || unit === 'lng') return { ...plain(read.degrees(unit)), type: 'number' };
      const measure = [VOLUME, MASS].find(({ units }) => units[0] === unit);
      return { ...plain(measure ? read.quantity(key, measure) : read.number(key)), type: 'number' };
    }
    case 'date':
      return { ...plain(read.date), type: 'date' };
    case 'yesNo': {
      const choices = yesNoChoices(t);
      return {
        ...plain(read.word(key, choices, readYesNo)),
        write: (record) => choices[record[key] ? 0 : 1]?.label,
      };
    }
    case 'choice': {
      const everyLabel = LANGUAGES.flatMap((language) =>
        labelledChoices(field.choices, translatorFor(language)),
      );
      const known = vocabulary(everyLabel.map(({ value, label }) => [value, `${value},${label}`] as const));
      return chosen(labelledChoices(field.choices, t), CHOICE_READERS[key] ?? known);
    }
    case 'capacities':
      return capacitiesRules(interview, directory.languages[0]);
    case 'emails':
      return {
        reader: () => (cell) => ({ [key]: readEmails(String(cell)) }),
        write: (record) => [record[key] ?? []].flat().join(', '),
      };
    case 'branch': {
      const { branches } = directory;
      const choices = branches.map(({ id, name }) => ({ value: id, label: name }));
      const rules = chosen(choices, (cell) => {
        const found = branches.filter(
          ({ id, name }) => id === cell || keyOfName(name) === keyOfName(String(cell)),
        );
        return found.length === 1 ? found[0]?.id : undefined;
      });
      return branches.length === 1 ? { ...rules, required: false, choices: undefined } : rules;
    }
    default:
      // Whether "NONE" is a plate or a name depends on whether a record already has it.
      return { ...plain(read.text), readsPlaceholders: required };
  }
}

/** The few fields that people write in ways of their own. Links are read as names, and matched later. */
function specialRules(
  key: RecordField,
  usual: ColumnRules,
  directory: Directory,
  interview: Interview,
): Partial<ColumnRules> {
  const { t } = interview;
  const { carriers, drivers, vehicles } = directory;
  const read = createReaders(interview, directory.languages[0]);
  switch (key) {
    case 'carrierId':
      return {
        choices: [...carriers.values()]
          .filter(({ active }) => active)
          .map(({ id, name }) => ({ value: id, label: name }))
          .sort((a, b) => a.label.localeCompare(b.label)),
        reader: reading(read.text, (carrierName) => (namesNothing(carrierName) ? {} : { carrierName })),
        write: ({ carrierId }) => carriers.get(carrierId ?? '')?.name,
      };
    case 'usualTrailerId':
      return {
        reader: reading(read.text, (trailerPlate) => ({ trailerPlate })),
        write: ({ usualTrailerId }) => vehicles.get(usualTrailerId ?? '')?.plate,
      };
    case 'usualDriverId':
      return {
        reader: reading(read.text, (driverName) => ({ driverName })),
        write: ({ usualDriverId }) => drivers.get(usualDriverId ?? '')?.fullName,
      };
    case 'blockedReason':
      return {
        reader: reading(read.text, (reason) =>
          readYesNo(reason) === false ? {} : { blockedReason: reason },
        ),
      };
    case 'ownFleet': {
      const choices = yesNoChoices(t);
      return {
        choices,
        reader: reading(read.word(key, choices, readOwnFleet), (ownFleet) => ({ ownFleet })),
      };
    }
    case 'densityKgPerLitre':
      return { reader: densityReader(interview, directory.languages[0]) };
    case 'unNumber':
      return { reader: reading(read.text, (written) => ({ unNumber: readUnNumber(written) })) };
    case 'hazardClass':
      return {
        readsPlaceholders: true,
        reader: (column) => {
          const readClass = usual.reader(column);
          return (cell) => (cellSaysNothing(cell) && !readHazardClass(cell) ? {} : readClass(cell));
        },
        write: ({ hazardClass }) => (hazardClass === 'none' ? t('hazardClass.none') : hazardClass),
      };
    default:
      return {};
  }
}

const named = (id: string, label: (t: Translate) => string, others: string, t: Translate) => ({
  id,
  label: label(t),
  headings: [id, ...Object.values(inEveryLanguage(label)), ...others.split(',')],
});

/** Columns that files have and records do not, each after the field that it completes. */
function extraColumns(key: RecordField, directory: Directory, interview: Interview): ImportField[] {
  const { t } = interview;
  const read = createReaders(interview, directory.languages[0]);
  if (key === 'compartmentLitres') return compartmentColumns(interview, directory.languages[0]);
  const firstName: ImportField = {
    ...named('firstName', (each) => each('imports.field.firstName'), 'given name, forename', t),
    readsPlaceholders: true,
    reader: reading(read.text, (name) => (namesNothing(name) ? {} : { firstName: name })),
  };
  const headings = 'coordinates, GPS, GPS position, lat lon, lat long, lat lng, coordonnées, coordonnées GPS';
  const position: ImportField = {
    ...named('position', (each) => each('imports.field.position'), headings, t),
    reader: (column) => (cell) => {
      const parts = splitPosition(String(cell));
      if (!parts) return () => t('imports.problem.notAPosition', { value: quoted(cell) });
      const lat = read.degrees('lat')(column)(parts[0]);
      const lng = read.degrees('lng')(column)(parts[1]);
      return typeof lat === 'function' ? lat : typeof lng === 'function' ? lng : { lat, lng };
    },
  };
  return key === 'fullName' ? [firstName] : key === 'lng' ? [position] : [];
}

function documentField({ id, name }: DocumentType, directory: Directory, interview: Interview): ImportField {
  const names = Object.values(name).filter(Boolean);
  const label = (t: Translate, document: string) => t('imports.field.document', { document });
  const field = `document:${id}` as const;
  return {
    id: field,
    label: label(interview.t, localize(name, directory.languages)),
    headings: [
      field,
      ...names.flatMap((each) => Object.values(inEveryLanguage((t) => label(t, each)))),
      ...names,
    ],
    type: 'date',
    reader: reading(createReaders(interview, directory.languages[0]).date, (day) => ({ [field]: day })),
    write: ({ documents }: AnyFields) => documents?.find(({ typeId }) => typeId === id)?.expiresOn,
  };
}

/** The columns of one kind, in the order of an export: built-in fields, the organisation's, then its types of document. */
export function importFields(directory: Directory, interview: Interview): ImportField[] {
  const builtIn = fieldsOf(directory.kind)
    .filter(({ type, notInFiles }) => type !== 'documents' && !notInFiles)
    .flatMap((field) => {
      const usual = rulesByType(field, directory, interview);
      const column = {
        ...named(field.key, (t) => fieldLabel(field, t), field.headings ?? '', interview.t),
        ...usual,
        ...specialRules(field.key, usual, directory, interview),
      };
      return [column, ...extraColumns(field.key, directory, interview)];
    });
  const documents = directory.documentTypes.map((type) => documentField(type, directory, interview));
  return [
    ...builtIn,
    ...ownColumns(directory, interview),
    ...documents.sort((a, b) => a.label.localeCompare(b.label)),
  ];
}
