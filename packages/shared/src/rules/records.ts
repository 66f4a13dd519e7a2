import { dequal } from 'dequal';
import type { VehicleType } from '../types/master-data.types';
import {
  RECORD_FIELDS,
  type AnyFields,
  type FieldChanges,
  type RecordField,
  type RecordKind,
} from '../types/record.types';
import { lettersAndDigits, plateKey } from './plates';
import { foldText, localize } from './text';

export const TOWED_TYPES: readonly VehicleType[] = ['trailer', 'tanker'];
export const LICENCE_WARNING_DAYS = 30;

/** The fields by which one record cites another. */
export const RECORD_LINKS = [
  { field: 'carrierId', kind: 'carriers' },
  { field: 'usualTrailerId', kind: 'vehicles' },
  { field: 'usualDriverId', kind: 'drivers' },
] as const;

// Object.keys forgets that the keys are the schema's.
export const fieldNamesOf = (kind: RecordKind) => Object.keys(RECORD_FIELDS[kind].shape) as RecordField[];

export const hasField = (kind: RecordKind, field: RecordField) => field in RECORD_FIELDS[kind].shape;

/** The plate or name that a record goes by. */
export function recordName({ plate, fullName, name }: AnyFields, languages: readonly string[] = []): string {
  return plate ?? fullName ?? (typeof name === 'string' ? name : localize(name, languages));
}

export const isArchived = (record: AnyFields) => record.archived ?? record.active === false;

/** A carrier says the same thing the other way round. */
export const archivedPatch = (kind: RecordKind, archived: boolean): AnyFields =>
  kind === 'carriers' ? { active: !archived } : { archived };

/** Letters and digits alone, so that `ab123` finds `AB-123-CD` and `muller` finds `Müller`. */
export const searchKey = (text: string) => plateKey(foldText(text));

/** Orders a list. Unlike a search key, it keeps each letter in its own alphabet. */
export const sortKey = (text: string) => lettersAndDigits(foldText(text));

/** A field that `after` leaves out counts as unchanged. */
export function changedFields(kind: RecordKind, before: AnyFields, after: AnyFields): FieldChanges {
  return Object.fromEntries(
    fieldNamesOf(kind)
      .filter((field) => after[field] !== undefined && !dequal(before[field], after[field]))
      .map((field) => [field, { from: before[field], to: after[field] }]),
  );
}

/** `key` names a text under `field.custom`. */
export interface RecordProblem {
  path: (string | number)[];
  key: 'halfPosition' | 'documentTwice' | 'nameInOneLanguage' | 'tankerCompartments';
}

/** With no compartment, none of a tank's checks would be asked. */
export const isTankerWithoutCompartments = ({ type, compartments }: AnyFields) =>
  type === 'tanker' && compartments === 0;

/** What a record's schema cannot say field by field. Forms, the server and imports all ask. */
export function recordProblems(fields: AnyFields, before: AnyFields = {}): RecordProblem[] {
  const { lat, lng, name, documents = [] } = fields;
  const problems: RecordProblem[] = [];
  // A tanker that is already stored so can still be blocked or archived.
  if (isTankerWithoutCompartments(fields) && !isTankerWithoutCompartments(before))
    problems.push({ path: ['compartments'], key: 'tankerCompartments' });
  if ((lat === null) !== (lng === null))
    problems.push({ path: [lat === null ? 'lat' : 'lng'], key: 'halfPosition' });
  if (typeof name === 'object' && !localize(name, []))
    problems.push({ path: ['name'], key: 'nameInOneLanguage' });
  documents.forEach(({ typeId }, index) => {
    if (documents.findIndex((other) => other.typeId === typeId) < index)
      problems.push({ path: ['documents', index, 'typeId'], key: 'documentTwice' });
  });
  return problems;
}

/** One side of a set of changes, as fields. */
export const sideOf = (changes: FieldChanges, side: 'from' | 'to'): AnyFields =>
  Object.fromEntries(Object.entries(changes).map(([field, values]) => [field, values[side]]));
