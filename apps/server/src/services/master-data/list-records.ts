import {
  searchKey,
  TOWED_TYPES,
  type RecordKind,
  type RecordOf,
  type RecordQuery,
  fieldsInUse,
  type OwnField,
} from '@loadgate/shared';
import { and, eq, inArray, like, not, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../database/connection';
import { carriers, vehicles } from '../../models/master-data.table';
import type { Caller } from '../access/policy';
import { keyset } from '../support/paging';
import { sharesPlate } from './duplicate-vehicles';
import { visibleRecords } from './record-access';
import { namesCitedBy } from './record-links';
import { columnOf, isoInstant, recordJson, tableOf } from './record-store';
import { readOwnFields } from '../own-fields/read-own-fields';

/** Search keys hold only letters and digits, so nothing in a word can act as a wildcard. */
export const matchesSearch = (
  searchText: PgColumn | SQL,
  search = '',
  otherwise?: (word: string) => SQL | undefined,
) =>
  and(
    ...search
      .split(/\s+/)
      .map(searchKey)
      .filter(Boolean)
      .map((word) => or(like(searchText, `%${word}%`), otherwise?.(word))),
  );

/** A choice is found by its labels as they are now, in every language. */
const hasChoiceNamed = (kind: RecordKind, fields: OwnField[], word: string) =>
  or(
    ...fields.flatMap(({ key, choices }) => {
      const named = choices.filter(({ label }) =>
        Object.values(label).some((text) => searchKey(text).includes(word)),
      );
      const values = named.map(({ value }) => value);
      return values.length > 0 ? inArray(sql`${columnOf(kind, 'fields')} ->> ${key}::text`, values) : [];
    }),
  );

export const archivedIn = (kind: RecordKind): SQL =>
  kind === 'carriers' ? not(carriers.active) : sql`${columnOf(kind, 'archived')}`;

function filtersOf(orgId: string, kind: RecordKind, query: RecordQuery, ownFields: OwnField[]) {
  const is = (condition: SQL | undefined, wanted: boolean | undefined) =>
    condition && wanted !== undefined ? sql`(${condition}) = ${wanted}` : undefined;
  const reason = columnOf(kind, 'blockedReason');
  return and(
    matchesSearch(tableOf(kind).searchText, query.search, (word) => hasChoiceNamed(kind, ownFields, word)),
    is(archivedIn(kind), query.archived),
    is(reason && sql`${reason} is not null`, query.blocked),
    is(kind === 'vehicles' ? inArray(vehicles.type, TOWED_TYPES) : undefined, query.towed),
    is(kind === 'vehicles' ? sharesPlate(orgId) : undefined, query.duplicated),
    ...(['provisional', 'ownFleet', 'carrierId', 'branchId', 'type'] as const).map((field) => {
      const column = columnOf(kind, field);
      return column && query[field] !== undefined ? eq(column, query[field]) : undefined;
    }),
  );
}

/** What orders a list before the name does, as text. */
function leadingKey(kind: RecordKind, sort: RecordQuery['sort']): SQL | undefined {
  if (sort === 'name') return undefined;
  if (sort === 'updatedAt') return isoInstant(tableOf(kind).updatedAt);
  if (sort === 'carrier') return columnOf(kind, 'carrierId') && sql`${carriers.sortKey}`;
  const column = columnOf(kind, sort);
  return column && sql`${column}::text`;
}

export async function listRecords<Kind extends RecordKind>(
  db: Db,
  caller: Caller,
  kind: Kind,
  query: RecordQuery,
) {
  const table = tableOf(kind);
  const leading = leadingKey(kind, query.sort);
  const keys = [...(leading ? [leading] : []), table.sortKey];
  const paging = keyset(query, {
    by: [...keys.map((key): [typeof key, 'text'] => [key, 'text']), [table.id, 'uuid']],
    descending: query.descending,
  });
  const ownFields = query.search ? fieldsInUse(await readOwnFields(db, caller.orgId), kind) : [];
  const matches = and(visibleRecords(caller, kind), filtersOf(caller.orgId, kind, query, ownFields));
  const withCarrier = sql`join ${carriers} on ${carriers.id} = ${columnOf(kind, 'carrierId')}`;

  // The page is chosen first, so that only its rows are turned into JSON.
  const { rows } = await db.execute<{ record: RecordOf[Kind]; position: string[] }>(sql`
    select (select ${recordJson(kind)} from ${table} where ${table.id} = page.id) as record, page.position
    from (
      select ${table.id}, array[${sql.join(keys, sql`, `)}, ${table.id}::text] as position
      from ${table} ${leading && query.sort === 'carrier' ? withCarrier : sql``}
      where ${and(matches, paging.where)}
      order by ${sql.join(paging.orderBy, sql`, `)} limit ${paging.limit}
    ) page`);
  const page = paging.page(rows, ({ position }) => position);
  const items = page.items.map(({ record }) => record);
  const countAll = async () => (page.nextCursor ? db.$count(table, matches) : items.length);
  return {
    items,
    nextCursor: page.nextCursor,
    total: query.cursor ? undefined : await countAll(),
    names: await namesCitedBy(db, caller, items),
  };
}
