import type { HeldDocument } from '../types/master-data.types';
import type { AnyFields, MasterField, MasterRecord, RecordKind } from '../types/record.types';
import { capacitiesDisagree, fieldsOf } from './records';

/** A date on which two records disagree. `key` is a document type's id, or a date field's key. */
export interface DateDispute {
  key: string;
  earlier: string;
  later: string;
}

const datesOf = (kind: RecordKind, record: AnyFields) =>
  new Map<string, string>([
    ...fieldsOf(kind)
      .filter(({ type, key }) => type === 'date' && record[key])
      .map(({ key }) => [key, String(record[key])] as const),
    ...(record.documents ?? []).map(({ typeId, expiresOn }) => [typeId, expiresOn] as const),
  ]);

export function dateDisputes(kind: RecordKind, survivor: AnyFields, duplicate: AnyFields): DateDispute[] {
  const others = datesOf(kind, duplicate);
  return [...datesOf(kind, survivor)].flatMap(([key, date]) => {
    const other = others.get(key) ?? date;
    if (other === date) return [];
    return date < other ? { key, earlier: date, later: other } : { key, earlier: other, later: date };
  });
}

function mergeDocuments(both: HeldDocument[], dates: Map<string, string>): HeldDocument[] {
  const kept = new Map<string, HeldDocument>();
  for (const document of both) {
    if (document.expiresOn !== (dates.get(document.typeId) ?? document.expiresOn)) continue;
    const first = kept.get(document.typeId) ?? document;
    kept.set(document.typeId, {
      ...first,
      reference: first.reference || document.reference,
      scanPath: first.scanPath ?? document.scanPath,
    });
  }
  return [...kept.values()];
}

export const isUnset = (value: unknown) => value === null || value === '';

/**
 * What the surviving record holds after a merge: its own values, with its blanks filled from the duplicate. A block on
 * either stays, and of two dates the earlier stays unless its key is among `laterDates`.
 */
export function mergeRecords<Stored extends MasterRecord>(
  kind: RecordKind,
  survivor: Stored,
  duplicate: Stored,
  laterDates: readonly string[],
): Stored {
  const dates = new Map(
    dateDisputes(kind, survivor, duplicate).map(({ key, earlier, later }) => [
      key,
      laterDates.includes(key) ? later : earlier,
    ]),
  );

  function merge(field: MasterField, ours: AnyFields, theirs: AnyFields) {
    const [our, their] = [ours[field.key], theirs[field.key]];
    const kept = isUnset(our) ? their : our;
    if (field.type === 'documents')
      return mergeDocuments([...(ours.documents ?? []), ...(theirs.documents ?? [])], dates);
    if (field.type === 'ownValues') return { ...theirs.fields, ...ours.fields };
    if (field.type === 'emails') return [...new Set([our, their].flat())];
    if (field.type === 'date') return dates.get(field.key) ?? kept;
    // A record cannot cite itself.
    if (field.type === 'link' && field.to === kind)
      return kept === survivor.id || kept === duplicate.id ? null : kept;
    if (field.merge === 'defaultWins') return our === field.default ? our : their;
    if (field.merge === 'joinLines' && typeof our === 'string' && typeof their === 'string')
      return our.includes(their) ? our : `${our}\n${their}`;
    return kept;
  }
  const merged = fieldsOf(kind).map((field) => [field.key, merge(field, survivor, duplicate)] as const);
  const record = { ...survivor, ...Object.fromEntries(merged) };
  if (!capacitiesDisagree(record)) return record;
  // The count and the capacities describe one tank, so they cannot come from two records that differ.
  const { compartments, compartmentLitres }: AnyFields = survivor;
  return { ...record, compartments, compartmentLitres };
}
