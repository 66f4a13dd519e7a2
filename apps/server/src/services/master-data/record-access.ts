import type { RecordKind, RecordOf } from '@loadgate/shared';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { depots } from '../../models/master-data.table';
import { inBranchesOf, type Caller } from '../access/policy';
import { withChange } from '../sync/change-number';
import { found } from '../support/request-error';
import { liveIn, selectRecords, tableOf } from './record-store';
import type { Change } from './record-writer';

/** Depots belong to a branch, and every other kind to the organisation. */
export const visibleRecords = (caller: Caller, kind: RecordKind): SQL | undefined =>
  and(liveIn(kind, caller.orgId), kind === 'depots' ? inBranchesOf(caller, depots) : undefined);

export async function readRecord<Kind extends RecordKind>(
  db: Db,
  caller: Caller,
  kind: Kind,
  id: string,
): Promise<RecordOf[Kind]> {
  const [record] = await selectRecords(db, kind, and(visibleRecords(caller, kind), eq(tableOf(kind).id, id)));
  return found(record);
}

/** An organisation's changes take turns, so what one checks still holds when it writes. */
export function changeAs<Result>(db: Db, caller: Caller, write: (change: Change) => Promise<Result>) {
  const { id: authorId, orgId } = caller;
  return withChange(db, orgId, (tx, changeNumber) => write({ tx, orgId, changeNumber, authorId }));
}
