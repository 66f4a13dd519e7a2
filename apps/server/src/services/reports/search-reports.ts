import { type Page, plateKey, type ReportSummary, type Routes } from '@loadgate/shared';
import { and, arrayOverlaps, desc, eq, getTableColumns, gte, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../database/connection';
import {
  hasOtherProduct,
  inspections,
  nokPoints,
  reportValues,
  searchTerms,
} from '../../models/inspections.table';
import { type Caller, visibleTo } from '../access/policy';
import { readFailedPoints, type WantedNoks } from '../checks/failed-points';
import { matching, nearPeriod, within } from '../support/filters';
import { keyset } from '../support/paging';
import type { QueryOf } from '../support/request-types';
import { hasFlag, withFlags } from './flags';
import { summaryOf } from './read-report';

const EXACT_FILTERS = [
  'branchId',
  'depotId',
  'carrierId',
  'driverId',
  'productId',
  'inspectorId',
  'templateId',
  'result',
] as const;
const FEW_PLATES = 100;
/** How many reports each of the two searches may read. Either takes about 10 ms. */
const SEARCH_BOUNDS = { recent: 10_000, rare: 5000 };

const PLATE_COLUMNS = [inspections.plateKey, inspections.trailerPlateKey];

function withPlatePart(typed = ''): SQL | undefined {
  const part = plateKey(typed);
  // Spaces and dashes are ignored, but no plate holds only other signs.
  if (part === '') return /^[\s\p{Pd}]*$/u.test(typed) ? undefined : sql`false`;
  return or(...PLATE_COLUMNS.map((column) => sql`strpos(${column}, ${part}) > 0`));
}

/** The same condition for the whole archive. No index finds part of a plate, so where few plates match it names them. */
async function withPlate(db: Db, caller: Caller, typed = ''): Promise<SQL | undefined> {
  const part = plateKey(typed);
  if (part === '') return withPlatePart(typed);
  const plates = await db
    .selectDistinct({ key: reportValues.value })
    .from(reportValues)
    .where(
      and(
        eq(reportValues.orgId, caller.orgId),
        eq(reportValues.kind, 'plate'),
        sql`strpos(${reportValues.value}, ${part}) > 0`,
      ),
    )
    .limit(FEW_PLATES + 1);
  const keys = plates.map(({ key }) => key);
  if (keys.length > FEW_PLATES) return withPlatePart(typed);
  return or(...PLATE_COLUMNS.map((column) => inArray(column, keys)));
}

type Request = QueryOf<Routes['reports']['list']>;
/** `noks` is what `pointId` stands for. `onProduct` replaces `productId` for a product that has been part of a mixed load. */
type Query = Request & { noks?: WantedNoks; onProduct?: SQL };

async function withMixedLoads(db: Db, request: Request): Promise<Query> {
  const { productId, ...others } = request;
  if (!productId) return request;
  const inMixedLoad = hasOtherProduct(productId);
  // Counted, since with a limit the planner would read the table in the hope of an early match.
  if ((await db.$count(inspections, inMixedLoad)) === 0) return request;
  return { ...others, onProduct: or(eq(inspections.productId, productId), inMixedLoad) };
}

const isWantedNok = ({ orgId }: Caller, { checkId, pointIds }: WantedNoks) =>
  and(
    eq(nokPoints.orgId, orgId),
    checkId ? eq(nokPoints.checkId, checkId) : inArray(nokPoints.pointId, pointIds),
    // By id alone: with the instant as well, the planner expects one match and so reads and sorts them all.
    eq(nokPoints.inspectionId, inspections.id),
  );

const withValues = (caller: Caller, query: Query) =>
  and(
    visibleTo(caller, inspections),
    ...EXACT_FILTERS.map((name) => matching(inspections[name], query[name])),
    hasFlag(caller, query.flag),
    query.onProduct,
    or(matching(inspections.vehicleId, query.vehicleId), matching(inspections.trailerId, query.vehicleId)),
  );

const termsOf = (query: Query) =>
  ([...EXACT_FILTERS, 'vehicleId'] as const).flatMap((name) => query[name] || []);

const newestFirst = (query: Query, effectiveAt: PgColumn, id: PgColumn) =>
  keyset(query, {
    by: [
      [effectiveAt, 'timestamptz'],
      [id, 'uuid'],
    ],
    descending: true,
  });

/** Reads from the newest report until the page is full. With a check, its own index drives the search. */
async function readInOrder(db: Db, caller: Caller, query: Query, onPlate: SQL | undefined) {
  const { noks } = query;
  const [ordered, id] = noks ? [nokPoints, nokPoints.inspectionId] : [inspections, inspections.id];
  const paging = newestFirst(query, ordered.effectiveAt, id);
  const period = and(within(ordered.day, query), nearPeriod(ordered.effectiveAt, query));
  const columns = getTableColumns(inspections);
  // Once each, though a report may fail one check at two points.
  const source = noks
    ? db
        .selectDistinctOn([ordered.effectiveAt, id], columns)
        .from(inspections)
        .innerJoin(nokPoints, isWantedNok(caller, noks))
        .$dynamic()
    : db.select(columns).from(inspections).$dynamic();
  return source
    .where(and(withValues(caller, query), onPlate, period, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
}

/** A condition that the index of search terms can answer. It may match too much, so `exactly` filters again. */
function hasTerms({ role, carrierId, branchIds }: Caller, query: Query) {
  const terms = termsOf(query);
  const owners = role === 'carrier' ? [carrierId] : branchIds;
  return and(
    terms.length > 0 ? sql`${searchTerms} @> ${sql.param(terms)}::text[]` : undefined,
    query.onProduct,
    query.noks && sql`${searchTerms} && ${sql.param(query.noks.pointIds)}::text[]`,
    role === 'admin' ? undefined : sql`${searchTerms} && ${sql.param(owners)}::text[]`,
  );
}

/**
 * The page, if it lies among the newest reports or few reports match at all. Reading in order would pass over much of
 * the archive for a rare combination, and the planner cannot tell which combinations are rare.
 */
async function readRecentOrRare(
  db: Db,
  caller: Caller,
  query: Query,
  onPlate: SQL | undefined,
  { recent, rare }: typeof SEARCH_BOUNDS,
) {
  const { effectiveAt, id, orgId, nokPointIds } = inspections;
  const { noks } = query;
  const paging = newestFirst(query, effectiveAt, id);
  const range = and(eq(orgId, caller.orgId), nearPeriod(effectiveAt, query), paging.where);
  const exactly = and(
    withValues(caller, query),
    noks && arrayOverlaps(nokPointIds, noks.pointIds),
    // One of the check's points may have been another check at the time. `offset 0` keeps this a lookup for each report.
    noks &&
      sql`exists (select from ${nokPoints} where ${and(isWantedNok(caller, noks), eq(nokPoints.effectiveAt, effectiveAt))} offset 0)`,
    within(inspections.day, query),
  );
  const read = (where: SQL | undefined) =>
    db
      .select()
      .from(inspections)
      .where(where)
      .orderBy(...paging.orderBy)
      .limit(paging.limit);

  const [edge] = await db
    .select({ effectiveAt })
    .from(inspections)
    .where(range)
    .orderBy(desc(effectiveAt))
    .offset(recent)
    .limit(1);
  const newest = await read(
    and(range, exactly, withPlatePart(query.plate), edge && gte(effectiveAt, edge.effectiveAt)),
  );
  if (!edge || newest.length === paging.limit) return newest;

  // `offset 0` hides the limit from the planner, which would otherwise count on reaching it early.
  const candidates = sql`select * from ${inspections} where ${and(range, hasTerms(caller, query), hasFlag(caller, query.flag), onPlate)} offset 0`;
  const { rows } = await db.execute<{ ids: string[] | null }>(sql`
    select (array_agg(id order by effective_at desc, id desc) filter (where ${exactly}))[1:${paging.limit}] as ids
    from (select * from (${candidates}) candidates limit ${rare + 1}) ${inspections}
    having count(*) <= ${rare}`);
  return rows[0] && read(inArray(id, rows[0].ids ?? []));
}

export async function searchReports(
  db: Db,
  caller: Caller,
  request: Request,
  bounds = SEARCH_BOUNDS,
): Promise<Page<ReportSummary>> {
  const noks = request.pointId
    ? (await readFailedPoints(db, caller.orgId)).wantedBy(request.pointId)
    : undefined;
  const query = { ...(await withMixedLoads(db, request)), noks };
  const onPlate = await withPlate(db, caller, query.plate);
  // A lone condition on one column has an index that holds just its reports, in order. Access counts as a condition.
  const isCombined =
    onPlate ||
    query.vehicleId ||
    query.onProduct ||
    termsOf(query).length + [noks, query.flag].filter(Boolean).length > (caller.role === 'admin' ? 1 : 0);
  const rows =
    (isCombined && (await readRecentOrRare(db, caller, query, onPlate, bounds))) ||
    (await readInOrder(db, caller, query, onPlate));
  const paging = newestFirst(query, inspections.effectiveAt, inspections.id);
  return paging.page(
    rows.map((row) => withFlags(caller, summaryOf(row))),
    (report) => [report.effectiveAt, report.id],
  );
}
