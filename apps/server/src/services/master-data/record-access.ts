import { recordName, type RecordKind, type RecordOf } from '@loadgate/shared';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { depots } from '../../models/master-data.table';
import { inBranchesOf, type Caller } from '../access/policy';
import { withChange } from '../support/change-number';
import { notFound, removed } from '../support/request-error';
import { selectRecords, tableOf } from './record-store';
import type { Change } from './record-writer';

/** Depots belong to a branch, and every other kind to the organisation. */
const ownRecords = (caller: Caller, kind: RecordKind) =>
  kind === 'depots' ? inBranchesOf(caller, depots) : eq(tableOf(kind).orgId, caller.orgId);

export const visibleRecords = (caller: Caller, kind: RecordKind): SQL | undefined =>
  and(ownRecords(caller, kind), isNull(tableOf(kind).deletedAt));

export async function findRecord<Kind extends RecordKind>(db: Db, caller: Caller, kind: Kind, id: string) {
  const [record] = await selectRecords(db, kind, and(visibleRecords(caller, kind), eq(tableOf(kind).id, id)));
  return record;
}

/** Names the record that it was merged into only if the caller may see that one. */
async function whyMissing(db: Db, caller: Caller, kind: RecordKind, id: string) {
  const table = tableOf(kind);
  const [tombstone] = await db
    .select({ mergedIntoId: table.mergedIntoId })
    .from(table)
    .where(and(ownRecords(caller, kind), eq(table.id, id)));
  if (!tombstone) return notFound();
  const survivor = tombstone.mergedIntoId && (await findRecord(db, caller, kind, tombstone.mergedIntoId));
  return removed(survivor ? { id: survivor.id, name: recordName(kind, survivor) } : undefined);
}

export async function readRecord<Kind extends RecordKind>(
  db: Db,
  caller: Caller,
  kind: Kind,
  id: string,
): Promise<RecordOf[Kind]> {
  const record = await findRecord(db, caller, kind, id);
  if (!record) throw await whyMissing(db, caller, kind, id);
  return record;
}

/** An organisation's changes take turns, so what one checks still holds when it writes. */
export function changeAs<Result>(db: Db, caller: Caller, write: (change: Change) => Promise<Result>) {
  const { id: authorId, orgId } = caller;
  return withChange(db, orgId, (tx, changeNumber) => write({ tx, orgId, changeNumber, authorId }));
}
