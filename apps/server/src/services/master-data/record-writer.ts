import {
  changedFields,
  fieldNamesOf,
  plateKey,
  recordName,
  searchedTexts,
  searchKey,
  sortKey,
  type AnyFields,
  type FieldsOf,
  type RecordChange,
  type RecordKind,
  type RecordOf,
  withOwnValues,
} from '@loadgate/shared';
import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Db } from '../../database/connection';
import { depots, recordChanges } from '../../models/master-data.table';
import { noteBlocks } from './note-blocks';
import { columnOf, tableOf } from './record-store';

/** A transaction that has taken its change number, and whose work it is. */
export interface Change {
  tx: Db;
  orgId: string;
  changeNumber: number;
  authorId: string;
}

export interface RecordWrite<Kind extends RecordKind> {
  id: string;
  fields: FieldsOf<Kind>;
  /** The record as read in this transaction. Without it, the record is new. */
  before?: RecordOf[Kind];
  /** Leaves a tombstone, which may point to the record that replaces it. */
  removal?: { mergedIntoId: string | null };
  /** For the history of a record that absorbs a duplicate. */
  mergedName?: string;
}

/** A request with its `fields` as they would be stored: it changes only the keys that it names. */
export const withStoredValues = <Sent extends AnyFields>(sent: Sent, before: AnyFields = {}): Sent =>
  sent.fields ? { ...sent, fields: withOwnValues(before.fields, sent.fields) } : sent;

/** The write that applies a patch to a stored record. */
export function rewrite<Kind extends RecordKind>(
  before: RecordOf[Kind],
  patch: AnyFields,
): RecordWrite<Kind> {
  // A stored record holds its own kind's fields, which the compiler cannot see for a kind that is still open.
  const fields = { ...before, ...withStoredValues(patch, before) } as AnyFields as FieldsOf<Kind>;
  return { id: before.id, before, fields };
}

const ROWS_PER_STATEMENT = 2000;

export function searchColumns(kind: RecordKind, fields: AnyFields) {
  const name = recordName(kind, fields);
  const { names, codes, own } = searchedTexts(kind, fields);
  return {
    plateKey: kind === 'vehicles' ? plateKey(name) : undefined,
    sortKey: sortKey(name),
    searchText: [...names, ...codes, ...own].map(searchKey).join(' '),
  };
}

/** Each statement takes its rows as one JSON parameter, and writes them and their history together. */
function statements(change: Change, kind: RecordKind, source: RecordChange['source']) {
  const table = tableOf(kind);
  const keys = ['sortKey', 'searchText', ...(kind === 'vehicles' ? ['plateKey'] : [])];
  const sent = [
    ...fieldNamesOf(kind).map((name) => ({ name, type: columnOf(kind, name)?.getSQLType() })),
    ...keys.map((name) => ({ name, type: 'text' })),
    { name: 'revision', type: 'integer' },
    { name: 'mergedIntoId', type: 'uuid' },
  ];
  const definitions = sql.raw(sent.map(({ name, type }) => `"${name}" ${type}`).join(', '));
  const columns = sql.raw(
    `${sent.map(({ name }) => toSnakeCase(name)).join(', ')}, change_number, updated_at, deleted_at`,
  );
  const values = sql`${sql.raw(sent.map(({ name }) => `sent."${name}"`).join(', '))},
    ${change.changeNumber}::bigint, statement_timestamp(), case sent.event when 'deleted' then statement_timestamp() end`;
  const branchLeft = sql`, former_branch_ids = array_remove(
    array_remove(${depots.formerBranchIds}, ${depots.branchId}) || ${depots.branchId}, sent."branchId")`;

  const logged = (write: SQL) => (rows: object[]) => sql`
    with sent as (
      select * from json_to_recordset(${JSON.stringify(rows)}::text::json)
        as sent(id uuid, event text, changes jsonb, "mergedName" text, ${definitions})
    ), written as (${write})
    insert into ${recordChanges} (record_id, kind, revision, event, source, author_id, at, changes, merged_name)
    select id, ${kind}::text, revision, event, ${source}::text, ${change.authorId}::uuid, statement_timestamp(),
      changes, "mergedName"
    from sent`;
  return {
    insert: logged(
      sql`insert into ${table} (id, org_id, ${columns}) select sent.id, ${change.orgId}::uuid, ${values} from sent`,
    ),
    update: logged(sql`
      update ${table} set (${columns}) = (${values}) ${kind === 'depots' ? branchLeft : sql``}
      from sent where ${table.id} = sent.id and ${table.orgId} = ${change.orgId}`),
  };
}

function toRow<Kind extends RecordKind>(kind: Kind, write: RecordWrite<Kind>) {
  const { id, fields, before, removal, mergedName } = write;
  const changes = before ? changedFields(kind, before, fields) : {};
  if (before && !removal && !mergedName && Object.keys(changes).length === 0) return [];
  const event = removal ? 'deleted' : before ? 'changed' : 'created';
  const revision = (before?.revision ?? 0) + 1;
  // Object.assign, because a spread followed by more fields costs V8 a new hidden class for every row.
  // The new revision comes last, since `fields` may be a whole stored record.
  const stamp = { id, revision, event, changes, mergedName, mergedIntoId: removal?.mergedIntoId };
  return [Object.assign({ fields: {} }, fields, searchColumns(kind, fields), stamp)];
}

/**
 * The one way into the master tables: it keeps revisions, search keys and history in step, and skips what would not
 * change. The caller has checked the fields. Returns how many records it wrote.
 */
export async function writeRecords<Kind extends RecordKind>(
  change: Change,
  kind: Kind,
  writes: readonly RecordWrite<Kind>[],
  source: RecordChange['source'],
): Promise<number> {
  const { insert, update } = statements(change, kind, source);
  let written = 0;
  for (const [statement, share] of [
    [update, writes.filter(({ before }) => before)],
    [insert, writes.filter(({ before }) => !before)],
  ] as const) {
    for (let start = 0; start < share.length; start += ROWS_PER_STATEMENT) {
      const rows = share.slice(start, start + ROWS_PER_STATEMENT).flatMap((write) => toRow(kind, write));
      if (rows.length > 0) await change.tx.execute(statement(rows));
      written += rows.length;
    }
  }
  await noteBlocks(change.tx, change.orgId, writes);
  return written;
}
