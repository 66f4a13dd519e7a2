import type { HeldDocument } from '../types/master-data.types';
import type { AnyFields, MasterRecord } from '../types/record.types';

export const LICENCE_DATE = 'licenceExpiry';

/** A date on which two records disagree. `key` is a document type's id, or `LICENCE_DATE`. */
export interface DateDispute {
  key: string;
  earlier: string;
  later: string;
}

const datesOf = ({ documents = [], licenceExpiry }: AnyFields) =>
  new Map([
    ...(licenceExpiry ? [[LICENCE_DATE, licenceExpiry] as const] : []),
    ...documents.map(({ typeId, expiresOn }) => [typeId, expiresOn] as const),
  ]);

export function dateDisputes(survivor: AnyFields, duplicate: AnyFields): DateDispute[] {
  const others = datesOf(duplicate);
  return [...datesOf(survivor)].flatMap(([key, date]) => {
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
  survivor: Stored,
  duplicate: Stored,
  laterDates: readonly string[],
): Stored {
  const ours: AnyFields = survivor;
  const theirs: AnyFields = duplicate;
  const dates = new Map(
    dateDisputes(ours, theirs).map(({ key, earlier, later }) => [
      key,
      laterDates.includes(key) ? later : earlier,
    ]),
  );
  const known = Object.entries(survivor).filter(([, value]) => !isUnset(value));
  const merged: Stored = { ...duplicate, ...Object.fromEntries(known) };
  const fields: AnyFields = merged;

  if (ours.documents)
    fields.documents = mergeDocuments([...ours.documents, ...(theirs.documents ?? [])], dates);
  if (ours.licenceExpiry) fields.licenceExpiry = dates.get(LICENCE_DATE) ?? ours.licenceExpiry;
  if (ours.alertEmails)
    fields.alertEmails = [...new Set([...ours.alertEmails, ...(theirs.alertEmails ?? [])])];
  if (ours.blockedReason && theirs.blockedReason && !ours.blockedReason.includes(theirs.blockedReason))
    fields.blockedReason = `${ours.blockedReason}\n${theirs.blockedReason}`;
  if (ours.provisional) fields.provisional = theirs.provisional;
  if (ours.archived) fields.archived = theirs.archived;
  if (ours.active === false) fields.active = theirs.active;
  if ([survivor.id, duplicate.id].includes(fields.usualTrailerId ?? '')) fields.usualTrailerId = null;
  return merged;
}
