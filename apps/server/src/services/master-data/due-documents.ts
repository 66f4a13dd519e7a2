import {
  addDays,
  dayIn,
  inEveryLanguage,
  LICENCE_WARNING_DAYS,
  RECORD_KINDS,
  type DueDocument,
  type DueQuery,
  type DueState,
  type RecordKind,
  type RecordOverview,
} from '@loadgate/shared';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import { branches } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { carriers, documentTypes, drivers, vehicles } from '../../models/master-data.table';
import { branchesOf, requireBranch, type Caller } from '../access/policy';
import { keyset } from '../support/paging';
import { countSharedPlates } from './duplicate-vehicles';
import { archivedIn, matchesSearch } from './list-records';
import { visibleRecords } from './record-access';
import { liveIn, tableOf } from './record-store';

const HOLDERS = [
  {
    kind: 'vehicles',
    table: vehicles,
    name: vehicles.plate,
    role: vehicles.type,
    carrierId: vehicles.carrierId,
  },
  {
    kind: 'drivers',
    table: drivers,
    name: drivers.fullName,
    role: sql`'driver'`,
    carrierId: drivers.carrierId,
  },
  { kind: 'carriers', table: carriers, name: carriers.name, role: sql`'carrier'`, carrierId: carriers.id },
] as const;
type Holder = (typeof HOLDERS)[number];

async function todayFor(db: Db, caller: Caller, branchId: string | undefined) {
  const [branch] = branchId
    ? [await requireBranch(db, caller, branchId)]
    : await db.select().from(branches).where(branchesOf(caller)).orderBy(branches.name).limit(1);
  return dayIn(branch?.timezone ?? 'UTC', new Date());
}

/**
 * Every document that a record in use must hold and that is not plainly valid: `documentState`, in SQL, so that
 * a fleet is never loaded to list it. Calendar dates compare as text.
 */
function dueDocuments(orgId: string, today: string): SQL {
  const inUse = (kind: RecordKind) => and(liveIn(kind, orgId), not(archivedIn(kind)));
  const holderColumns = ({ kind, table, name, carrierId }: Holder) => sql`
    ${kind}::text as kind, ${table.id} as holder_id, ${name} as holder_name, ${table.sortKey} as sort_key,
    ${table.searchText} as search_text, ${carrierId} as carrier_id`;
  const held = HOLDERS.map(
    (holder) => sql`
      select ${holderColumns(holder)}, rule.id as type_id, rule.warn_until, rule.only_where_asked,
        (select max(held ->> 'expiresOn') from jsonb_array_elements(${holder.table.documents}) held
         where held ->> 'typeId' = rule.id) as expires_on
      from ${holder.table} join rule on ${holder.role} = any(rule.applies_to)
      where ${inUse(holder.kind)}`,
  );
  const licences = sql`
    select ${holderColumns(HOLDERS[1])}, '', ${addDays(today, LICENCE_WARNING_DAYS)}::text, false, ${drivers.licenceExpiry}::text
    from ${drivers} where ${inUse('drivers')}`;
  // `offset 0` has each date looked up once, rather than at each mention.
  return sql`(
    with rule as materialized (
      select id::text, applies_to, only_where_asked, (${today}::text::date + warning_days)::text as warn_until
      from ${documentTypes} where ${inUse('documentTypes')})
    select *, case when expires_on is null then 'missing' when expires_on < ${today}::text then 'expired' else 'expiring' end as state
    from (${sql.join([...held, licences], sql` union all `)} offset 0) required
    where (expires_on is null and not only_where_asked) or expires_on <= warn_until
  ) due`;
}

type DueRow = Pick<
  DueDocument,
  'kind' | 'holderId' | 'holderName' | 'carrierName' | 'typeId' | 'expiresOn' | 'refuses' | 'onlyWhereAsked'
> & {
  name: DueDocument['name'] | null;
  sortKey: string;
};

/** Soonest first. */
export async function listDueDocuments(db: Db, caller: Caller, query: DueQuery) {
  const today = await todayFor(db, caller, query.branchId);
  const paging = keyset(query, {
    by: [
      [sql`coalesce(due.expires_on, '')`, 'text'],
      [sql`due.sort_key`, 'text'],
      [sql`due.holder_id`, 'uuid'],
      [sql`due.type_id`, 'text'],
    ],
  });
  const order = sql.join(paging.orderBy, sql`, `);
  const wanted = and(
    sql`state = ${query.state}`,
    matchesSearch(sql`search_text`, query.search),
    query.carrierId ? sql`carrier_id = ${query.carrierId}` : undefined,
    paging.where,
  );
  const severity = query.state === 'missing' ? documentTypes.whenMissing : documentTypes.whenExpired;
  const { rows } = await db.execute<DueRow>(sql`
    select due.kind, holder_id as "holderId", holder_name as "holderName", due.sort_key as "sortKey",
      expires_on as "expiresOn", ${carriers.name} as "carrierName", ${documentTypes.id} as "typeId", ${documentTypes.name},
      coalesce(${severity} = 'refusal', false) as refuses, due.only_where_asked as "onlyWhereAsked"
    from (select * from ${dueDocuments(caller.orgId, today)} where ${wanted} order by ${order} limit ${paging.limit}) due
    join ${carriers} on ${carriers.id} = due.carrier_id
    left join ${documentTypes} on ${documentTypes.id} = nullif(due.type_id, '')::uuid
    order by ${order}`);
  const licence = inEveryLanguage((t) => t('records.document.licence'));
  return paging.page(
    rows.map((row) => ({ ...row, name: row.name ?? licence })),
    (row) => [row.expiresOn ?? '', row.sortKey, row.holderId, row.typeId ?? ''],
  );
}

export async function readOverview(
  db: Db,
  caller: Caller,
  branchId: string | undefined,
): Promise<RecordOverview> {
  const today = await todayFor(db, caller, branchId);
  const count = (kind: RecordKind, only?: SQL) =>
    db.$count(tableOf(kind), and(visibleRecords(caller, kind), not(archivedIn(kind)), only));
  const overview: RecordOverview = {
    counts: { vehicles: 0, carriers: 0, drivers: 0, depots: 0, products: 0, documentTypes: 0 },
    provisional: {
      vehicles: await count('vehicles', eq(vehicles.provisional, true)),
      drivers: await count('drivers', eq(drivers.provisional, true)),
    },
    duplicatePlates: await countSharedPlates(db, caller.orgId),
    documents: { expired: 0, expiring: 0, missing: 0 },
  };
  for (const kind of RECORD_KINDS) overview.counts[kind] = await count(kind);
  const { rows } = await db.execute<{ state: DueState; count: number }>(
    sql`select state, count(*)::int from ${dueDocuments(caller.orgId, today)} group by state`,
  );
  for (const row of rows) overview.documents[row.state] = row.count;
  return overview;
}
