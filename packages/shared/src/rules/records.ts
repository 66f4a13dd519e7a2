import { dequal } from 'dequal';
import type { VehicleType } from '../types/master-data.types';
import { MASTER_FIELDS } from '../types/master-fields';
import {
  RECORD_KINDS,
  type FieldsOf,
  type MasterField,
  type AnyFields,
  type FieldChanges,
  type RecordField,
  type RecordKind,
} from '../types/record.types';
import { lettersAndDigits, plateKey } from './plates';
import { foldText, localize } from './text';
import { searchedValues } from './own-fields/own-values';

export const TOWED_TYPES: readonly VehicleType[] = ['trailer', 'tanker'];
export const LICENCE_WARNING_DAYS = 30;

export const fieldsOf = (kind: RecordKind): readonly MasterField[] => MASTER_FIELDS[kind];

export const fieldNamesOf = (kind: RecordKind) => fieldsOf(kind).map(({ key }) => key);

export const hasField = (kind: RecordKind, field: RecordField) => fieldNamesOf(kind).includes(field);

/** The field that a kind's records are called by. */
export const nameFieldOf = (kind: RecordKind): MasterField => MASTER_FIELDS[kind][0];

type DefaultedKey<Kind extends RecordKind> = Extract<
  (typeof MASTER_FIELDS)[Kind][number],
  { default: unknown }
>['key'];

/** What a new record holds in the fields that nobody has set. */
export function defaultsOf<Kind extends RecordKind>(kind: Kind) {
  const defaults = fieldsOf(kind).flatMap((field) =>
    field.default === undefined ? [] : [[field.key, Array.isArray(field.default) ? [] : field.default]],
  );
  return Object.fromEntries(defaults) as Pick<FieldsOf<Kind>, DefaultedKey<Kind> & keyof FieldsOf<Kind>>;
}

/** The fields by which one record cites another, each once. */
export const RECORD_LINKS = RECORD_KINDS.flatMap((kind) => [...MASTER_FIELDS[kind]])
  .flatMap((field) => (field.type === 'link' ? { field: field.key, kind: field.to } : []))
  .filter(({ field }, index, links) => links.findIndex((link) => link.field === field) === index);

/** The plate or name that a record goes by. */
export function recordName(kind: RecordKind, record: AnyFields, languages: readonly string[] = []): string {
  const name = record[MASTER_FIELDS[kind][0].key];
  return typeof name === 'string' ? name : localize(name, languages);
}

/** What a search looks through. A code is one word, whatever its spaces and dashes. */
export function searchedTexts(kind: RecordKind, record: AnyFields) {
  const texts = { names: [] as string[], codes: [] as string[], own: searchedValues(record) };
  for (const field of fieldsOf(kind)) {
    const value = field.searched && record[field.key];
    if (!value) continue;
    const isCode = field.type === 'text' && field.format && field.format !== 'person';
    const parts: unknown[] = typeof value === 'object' ? Object.values(value) : [value];
    texts[isCode ? 'codes' : 'names'].push(...parts.map(String));
  }
  return texts;
}

export const isArchived = (kind: RecordKind, record: AnyFields) =>
  kind === 'carriers' ? record.active === false : record.archived === true;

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
  key: 'halfPosition' | 'documentTwice' | 'nameInOneLanguage' | 'tankerCompartments' | 'capacitiesCount';
}

/** With no compartment, none of a tank's checks would be asked. */
export const isTankerWithoutCompartments = ({ type, compartments }: AnyFields) =>
  type === 'tanker' && compartments === 0;

export const capacitiesDisagree = ({ compartments, compartmentLitres }: AnyFields) =>
  !!compartmentLitres && (compartments ?? compartmentLitres.length) !== compartmentLitres.length;

/** What a record's schema cannot say field by field. Forms, the server and imports all ask. */
export function recordProblems(fields: AnyFields, before: AnyFields = {}): RecordProblem[] {
  const { lat, lng, name, documents = [] } = fields;
  const problems: RecordProblem[] = [];
  // A tanker that is already stored so can still be blocked or archived.
  if (isTankerWithoutCompartments(fields) && !isTankerWithoutCompartments(before))
    problems.push({ path: ['compartments'], key: 'tankerCompartments' });
  if (capacitiesDisagree(fields)) problems.push({ path: ['compartmentLitres'], key: 'capacitiesCount' });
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
