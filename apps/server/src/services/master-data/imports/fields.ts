import {
  type AnyFields,
  type DocumentType,
  HAZARD_CLASSES,
  inEveryLanguage,
  localize,
  namesNothing,
  type MasterKind,
  recordName,
  type Translate,
  VEHICLE_TYPES,
} from '@loadgate/shared';
import { readYesNo } from '../../spreadsheets/cell-words';
import type { Cell } from '../../spreadsheets/table';
import { type Directory, keyOfName } from './directory';
import { type CellReader, type ImportField, type Interview, quoted, type RowValues } from './import-field';
import { KNOWN_HEADINGS, NAME_HEADINGS } from './known-headings';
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

type FieldId = keyof typeof KNOWN_HEADINGS | 'name';
type FieldRules = Omit<ImportField, 'id' | 'label' | 'headings'>;

// prettier-ignore
const FIELDS_OF: Record<MasterKind, FieldId[]> = {
  vehicles: [
    'plate', 'type', 'carrierId', 'fleetNumber', 'capacityLitres', 'permittedMassKg', 'axles', 'compartments',
    'usualTrailerId', 'usualDriverId', 'blockedReason', 'archived',
  ],
  carriers: ['name', 'ownFleet', 'alertEmails', 'phone', 'active'],
  drivers: ['fullName', 'firstName', 'carrierId', 'licenceNo', 'licenceExpiry', 'blockedReason', 'archived'],
  depots: ['name', 'branchId', 'lat', 'lng', 'position', 'archived'],
  products: ['name', 'unNumber', 'hazardClass', 'archived'],
};

const labelOf = (t: Translate, id: FieldId) =>
  id === 'firstName' || id === 'position' ? t(`imports.field.${id}`) : t(`records.field.${id}`);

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

function fieldRules(directory: Directory, interview: Interview): Record<FieldId, FieldRules> {
  const { t } = interview;
  const read = createReaders(interview, directory.languages[0]);
  const { branches, carriers, drivers, vehicles } = directory;

  const text = (id: 'plate' | 'name' | 'fullName' | 'licenceNo' | 'fleetNumber' | 'phone'): FieldRules => ({
    reader: reading(read.text, (value) => ({ [id]: value })),
    write: (record) => (id === 'name' ? recordName(record) : record[id]),
  });
  // Whether "NONE" is a plate depends on whether a record already has it.
  const identifying = { required: true, readsPlaceholders: true };
  const number = (
    id: 'capacityLitres' | 'permittedMassKg' | 'axles' | 'compartments' | 'lat' | 'lng',
    reader = read.number(id),
  ): FieldRules => ({
    type: 'number',
    reader: reading(reader, (value) => ({ [id]: value })),
    write: (record) => record[id],
  });
  const yesNo = [
    { value: 'yes', label: t('imports.yes') },
    { value: 'no', label: t('imports.no') },
  ];
  const flag = (id: 'archived' | 'active' | 'ownFleet', known = readYesNo): FieldRules => ({
    reader: reading(read.word(id, yesNo, known), (value) => ({ [id]: value })),
    write: (record) => yesNo[record[id] ? 0 : 1]?.label,
  });

  const types = VEHICLE_TYPES.map((value) => ({ value, label: t(`vehicleType.${value}`) }));
  const classes = HAZARD_CLASSES.map((value) => ({
    value,
    label: value === 'none' ? t('hazardClass.none') : t('hazardClass.numbered', { number: value }),
  }));
  const branchChoices = branches.map(({ id, name }) => ({ value: id, label: name }));
  function branchNamed(cell: Cell) {
    const named = branches.filter(
      ({ id, name }) => id === cell || keyOfName(name) === keyOfName(String(cell)),
    );
    return named.length === 1 ? named[0]?.id : undefined;
  }
  const readPosition: ImportField['reader'] =
    (column): CellReader =>
    (cell) => {
      const parts = splitPosition(String(cell));
      if (!parts) return () => t('imports.problem.notAPosition', { value: quoted(cell) });
      const lat = read.degrees('lat')(column)(parts[0]);
      const lng = read.degrees('lng')(column)(parts[1]);
      return typeof lat === 'function' ? lat : typeof lng === 'function' ? lng : { lat, lng };
    };

  return {
    plate: { ...text('plate'), ...identifying },
    name: { ...text('name'), ...identifying },
    fullName: { ...text('fullName'), ...identifying },
    licenceNo: { ...text('licenceNo'), ...identifying },
    fleetNumber: text('fleetNumber'),
    phone: text('phone'),
    firstName: {
      readsPlaceholders: true,
      reader: reading(read.text, (firstName) => (namesNothing(firstName) ? {} : { firstName })),
    },
    type: {
      required: true,
      choices: types,
      reader: reading(read.word('type', types, readVehicleType), (type) => ({ type })),
      write: ({ type }) => types.find(({ value }) => value === type)?.label,
    },
    carrierId: {
      required: true,
      choices: [...carriers.values()]
        .filter(({ active }) => active)
        .map(({ id, name }) => ({ value: id, label: name }))
        .sort((a, b) => a.label.localeCompare(b.label)),
      readsPlaceholders: true,
      reader: reading(read.text, (carrierName) => (namesNothing(carrierName) ? {} : { carrierName })),
      write: ({ carrierId }) => carriers.get(carrierId ?? '')?.name,
    },
    capacityLitres: number('capacityLitres', read.quantity('capacityLitres', VOLUME)),
    permittedMassKg: number('permittedMassKg', read.quantity('permittedMassKg', MASS)),
    axles: number('axles'),
    compartments: number('compartments'),
    usualTrailerId: {
      reader: reading(read.text, (trailerPlate) => ({ trailerPlate })),
      write: ({ usualTrailerId }) => vehicles.get(usualTrailerId ?? '')?.plate,
    },
    usualDriverId: {
      reader: reading(read.text, (driverName) => ({ driverName })),
      write: ({ usualDriverId }) => drivers.get(usualDriverId ?? '')?.fullName,
    },
    blockedReason: {
      reader: reading(read.text, (reason) => (readYesNo(reason) === false ? {} : { blockedReason: reason })),
      write: ({ blockedReason }) => blockedReason,
    },
    archived: flag('archived'),
    active: flag('active'),
    ownFleet: { ...flag('ownFleet', readOwnFleet), choices: yesNo },
    alertEmails: {
      reader: () => (cell) => ({ alertEmails: readEmails(String(cell)) }),
      write: ({ alertEmails }) => alertEmails?.join(', '),
    },
    licenceExpiry: {
      required: true,
      type: 'date',
      reader: reading(read.date, (licenceExpiry) => ({ licenceExpiry })),
      write: ({ licenceExpiry }) => licenceExpiry,
    },
    branchId: {
      required: branches.length !== 1,
      choices: branches.length === 1 ? undefined : branchChoices,
      reader: reading(read.word('branchId', branchChoices, branchNamed), (branchId) => ({ branchId })),
      write: ({ branchId }) => branches.find(({ id }) => id === branchId)?.name,
    },
    lat: number('lat', read.degrees('lat')),
    lng: number('lng', read.degrees('lng')),
    position: { reader: readPosition },
    unNumber: {
      reader: reading(read.text, (written) => ({ unNumber: readUnNumber(written) })),
      write: ({ unNumber }) => unNumber,
    },
    hazardClass: {
      choices: classes,
      readsPlaceholders: true,
      reader: (column) => {
        const readClass = reading(read.word('hazardClass', classes, readHazardClass), (hazardClass) => ({
          hazardClass,
        }))(column);
        return (cell) => (cellSaysNothing(cell) && !readHazardClass(cell) ? {} : readClass(cell));
      },
      write: ({ hazardClass }) => (hazardClass === 'none' ? t('hazardClass.none') : hazardClass),
    },
  };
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

/** The columns of one kind, in the order of an export: its own, then one for each type of document. */
export function importFields(directory: Directory, interview: Interview): ImportField[] {
  const { kind } = directory;
  const rules = fieldRules(directory, interview);
  const nameHeadings = kind === 'vehicles' || kind === 'drivers' ? '' : NAME_HEADINGS[kind];
  const own = FIELDS_OF[kind].map((id) => ({
    ...rules[id],
    id,
    label: labelOf(interview.t, id),
    headings: [
      id,
      ...Object.values(inEveryLanguage((t) => labelOf(t, id))),
      ...(id === 'name' ? nameHeadings : KNOWN_HEADINGS[id]).split(','),
    ],
  }));
  const documents = directory.documentTypes.map((type) => documentField(type, directory, interview));
  return [...own, ...documents.sort((a, b) => a.label.localeCompare(b.label))];
}
