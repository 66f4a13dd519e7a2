import {
  type AnyFields,
  fieldNamesOf,
  type HeldDocument,
  type MasterKind,
  type RecordField,
  ownValueOf,
  type OwnValues,
  type OwnValue,
} from '@loadgate/shared';
import { cleanText } from '../../spreadsheets/table';
import { keyOfCode, keyOfName } from './directory';
import { oneLine, type RowValues } from './import-field';
import { rounded } from './values/numbers';
import { readUnNumber } from './values/words';

const OWN_PREFIX = 'fields.';
const DOCUMENT_PREFIX = 'document:';

/** The same for "DUPONT Jean" and "Jean Dupont". */
export const wordsOfName = (name: string) =>
  keyOfName(name.replace(/[.,]/g, ' '))
    .split(/[\s,.-]+/)
    .filter(Boolean)
    .sort();
export const keyOfPerson = (name: string) => wordsOfName(name).join(' ');

const TEXT_KEYS: Partial<Record<RecordField, (text: string) => string>> = {
  plate: keyOfCode,
  licenceNo: keyOfCode,
  name: keyOfName,
  fullName: keyOfPerson,
  unNumber: readUnNumber,
};

/** Another spelling of the stored value is no change, and the stored spelling stays. */
function isSame(field: RecordField, stored: unknown, read: unknown): boolean {
  if (stored === read || stored === undefined) return stored === read;
  if (typeof stored === 'number' && typeof read === 'number') return rounded(stored) === rounded(read);
  if (field === 'compartmentLitres') return String(stored) === String(read);
  if (Array.isArray(stored) && Array.isArray(read))
    return [...new Set(stored)].sort().join() === read.toSorted().join();
  if (typeof stored !== 'string' || typeof read !== 'string') return false;
  const keyOf = TEXT_KEYS[field] ?? oneLine;
  return keyOf(cleanText(stored)) === keyOf(read);
}

/** Sets the row's dates, and keeps each document's reference and scan. Undefined when none changes. */
function mergeDocuments(held: HeldDocument[], values: RowValues): HeldDocument[] | undefined {
  let documents: HeldDocument[] | undefined;
  for (const [field, expiresOn] of Object.entries(values)) {
    if (!field.startsWith(DOCUMENT_PREFIX) || typeof expiresOn !== 'string') continue;
    const typeId = field.slice(DOCUMENT_PREFIX.length);
    const index = held.findIndex((document) => document.typeId === typeId);
    if (held[index]?.expiresOn === expiresOn) continue;
    documents ??= [...held];
    const { reference = '', scanPath = null } = held[index] ?? {};
    documents[index < 0 ? documents.length : index] = { typeId, expiresOn, reference, scanPath };
  }
  return documents;
}

/** The record's own values with the row's. Undefined when none changes. */
function mergeOwnValues(record: AnyFields, values: RowValues): OwnValues | undefined {
  let merged: OwnValues | undefined;
  for (const id of Object.keys(values)) {
    if (!id.startsWith(OWN_PREFIX)) continue;
    const key = id.slice(OWN_PREFIX.length);
    // Its column has checked it against the field.
    const value = values[`${OWN_PREFIX}${key}`] as OwnValue | undefined;
    if (value !== undefined && !isSame('fields', ownValueOf(record, key), value))
      (merged ??= { ...record.fields })[key] = value;
  }
  return merged;
}

/** The fields in which a row differs from a record. What the row leaves blank is not among them. */
export function differences(kind: MasterKind, record: AnyFields, values: RowValues): AnyFields {
  const changed: AnyFields = {};
  for (const field of fieldNamesOf(kind)) {
    const value = field === 'documents' ? mergeDocuments(record.documents ?? [], values) : values[field];
    if (value !== undefined && (field === 'documents' || !isSame(field, record[field], value)))
      Reflect.set(changed, field, value);
  }
  const fields = mergeOwnValues(record, values);
  if (fields) changed.fields = fields;
  return changed;
}

export const isEmpty = (fields: AnyFields) => Object.keys(fields).length === 0;
