import { sideOf, type FieldChanges, type MasterRecord, type RecordKind, type Routes } from '@loadgate/shared';
import { and, eq, gt } from 'drizzle-orm';
import { users } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { recordChanges } from '../../models/master-data.table';
import type { Caller } from '../access/policy';
import { keyset } from '../support/paging';
import { RequestError } from '../support/request-error';
import type { QueryOf } from '../support/request-types';
import { readRecord } from './record-access';
import { namesCitedBy } from './record-links';

const { revision, event, source, at, changes, mergedName } = recordChanges;

const selectChanges = (db: Db) =>
  db
    .select({ revision, event, source, at, changes, mergedName, authorName: users.displayName })
    .from(recordChanges)
    .innerJoin(users, eq(users.id, recordChanges.authorId));

const changesOf = (kind: RecordKind, id: string) =>
  and(eq(recordChanges.recordId, id), eq(recordChanges.kind, kind));

export async function listChanges(
  db: Db,
  caller: Caller,
  { kind, id }: { kind: RecordKind; id: string },
  query: QueryOf<Routes['records']['changes']>,
) {
  await readRecord(db, caller, kind, id);
  const paging = keyset(query, { by: [[revision, 'float8']], descending: true });
  const rows = await selectChanges(db)
    .where(and(changesOf(kind, id), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const cited = rows.flatMap((row) => [sideOf(row.changes, 'from'), sideOf(row.changes, 'to')]);
  const items = rows.map((row) => ({ ...row, at: row.at.toISOString() }));
  return { ...paging.page(items, (row) => [row.revision]), names: await namesCitedBy(db, caller, cited) };
}

/** Refuses a change made from an older copy, and says what has changed since, and by whom. */
export async function requireCurrent(
  tx: Db,
  kind: RecordKind,
  current: MasterRecord,
  sent: number | undefined,
) {
  if (sent === undefined || sent === current.revision) return;
  const missed = await selectChanges(tx)
    .where(and(changesOf(kind, current.id), gt(revision, Math.min(Math.max(sent, 0), current.revision))))
    .orderBy(revision);
  const since: FieldChanges = {};
  for (const [field, values] of missed.flatMap((row) => Object.entries(row.changes)))
    since[field] = { from: (since[field] ?? values).from, to: values.to };
  const changedBy = [...new Set(missed.map(({ authorName }) => authorName))];
  throw new RequestError(409, 'staleRevision', {
    details: { revision: current.revision, current, changes: since, changedBy },
  });
}
