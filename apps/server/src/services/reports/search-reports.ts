import { type Page, plateKey, type ReportFilters, type ReportSummary, type Routes } from '@loadgate/shared';
import { and, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../models/connection';
import { inspections, nokPoints, reportValues } from '../../models/inspections.table';
import { type Caller, visibleTo } from '../access/policy';
import { matching, within } from '../filters';
import { keyset } from '../paging';
import type { QueryOf } from '../request-types';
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

/**
 * No index finds part of a plate. If few plates match, their reports are looked up one plate at a time;
 * if many do, reading from the newest report fills a page soon enough.
 */
async function withPlate(db: Db, caller: Caller, typed: string): Promise<SQL | undefined> {
  const part = plateKey(typed);
  // Spaces and dashes are ignored, but no plate holds only other signs.
  if (part === '') return /^[\s\p{Pd}]*$/u.test(typed) ? undefined : sql`false`;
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
  const columns = [inspections.plateKey, inspections.trailerPlateKey];
  return or(
    ...columns.map((column) =>
      keys.length > FEW_PLATES ? sql`strpos(${column}, ${part}) > 0` : inArray(column, keys),
    ),
  );
}

/** Days are the branch's own. The wider bounds on the instant let the index that gives the order skip to the period. */
function inPeriod({ day, effectiveAt }: typeof inspections | typeof nokPoints, { from, to }: ReportFilters) {
  return and(
    within(day, { from, to }),
    from ? sql`${effectiveAt} >= ${`${from} 00:00+14`}::timestamptz` : undefined,
    to ? sql`${effectiveAt} <= ${`${to} 24:00-12`}::timestamptz` : undefined,
  );
}

export async function searchReports(
  db: Db,
  caller: Caller,
  query: QueryOf<Routes['reports']['list']>,
): Promise<Page<ReportSummary>> {
  const { pointId, vehicleId, plate } = query;
  // With a point, its own index drives the search.
  const [ordered, id] = pointId ? [nokPoints, nokPoints.inspectionId] : [inspections, inspections.id];
  const paging = keyset(query, {
    by: [
      [ordered.effectiveAt, 'timestamptz'],
      [id, 'uuid'],
    ],
    descending: true,
  });
  const conditions = and(
    visibleTo(caller, inspections),
    ...EXACT_FILTERS.map((name) => matching(inspections[name], query[name])),
    or(matching(inspections.vehicleId, vehicleId), matching(inspections.trailerId, vehicleId)),
    plate ? await withPlate(db, caller, plate) : undefined,
    inPeriod(ordered, query),
    paging.where,
  );

  const all = db.select({ inspection: inspections }).from(inspections).$dynamic();
  const source = pointId
    ? all.innerJoin(
        nokPoints,
        and(
          eq(nokPoints.orgId, caller.orgId),
          eq(nokPoints.pointId, pointId),
          // By id alone: with the instant as well, the planner expects one match and so reads and sorts them all.
          eq(nokPoints.inspectionId, inspections.id),
        ),
      )
    : all;
  const rows = await source
    .where(conditions)
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(
    rows.map(({ inspection }) => summaryOf(inspection)),
    (report) => [report.effectiveAt, report.id],
  );
}
