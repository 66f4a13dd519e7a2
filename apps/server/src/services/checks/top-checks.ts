import type { Kpis, LocalizedText, ReportFilters } from '@loadgate/shared';
import { and, desc, eq, isNotNull, notInArray, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { inspectionContents, inspections, nokPoints } from '../../models/inspections.table';
import type { Caller } from '../access/policy';
import { labelsOf } from '../reports/report-values';
import { nearPeriod, within } from '../support/filters';
import { readFailedPoints } from './failed-points';

type Period = Pick<ReportFilters, 'from' | 'to'>;

/** As the period's last report worded it, so that no later wording renames the past. */
async function lastWording(
  db: Db,
  checkId: string,
  counted: SQL | undefined,
): Promise<LocalizedText | undefined> {
  const last = db
    .select({ inspectionId: nokPoints.inspectionId, pointId: nokPoints.pointId })
    .from(nokPoints)
    .where(and(counted, eq(nokPoints.checkId, checkId)))
    .orderBy(desc(nokPoints.effectiveAt), nokPoints.pointId)
    .limit(1)
    .as('last');
  const [report] = await db
    .select({ pointId: last.pointId, content: inspectionContents.content })
    .from(last)
    .innerJoin(inspectionContents, eq(inspectionContents.inspectionId, last.inspectionId));
  return report?.content.findings?.find(({ pointId }) => pointId === report.pointId)?.label;
}

/** The ten checks with the most NOKs in a period, among the rows of `nokPoints` that `scope` allows. */
export async function topChecks(
  db: Db,
  caller: Caller,
  scope: SQL | undefined,
  period: Period,
): Promise<Kpis['topNonConformities']> {
  const voided = db
    .select({ id: inspections.id })
    .from(inspections)
    .where(and(eq(inspections.orgId, caller.orgId), isNotNull(inspections.voidedAt)));
  const counted = and(scope, within(nokPoints.day, period), notInArray(nokPoints.inspectionId, voided));
  const noks = sql`sum(${nokPoints.count})`.mapWith(Number);
  const top = await db
    .select({ checkId: sql<string>`${nokPoints.checkId}`, count: noks })
    .from(nokPoints)
    .where(counted)
    .groupBy(nokPoints.checkId)
    .orderBy(desc(noks), sql`min(${nokPoints.pointId})`, nokPoints.checkId)
    .limit(10);

  const checkIds = top.map(({ checkId }) => checkId);
  const inPeriod = and(counted, nearPeriod(nokPoints.effectiveAt, period));
  const [{ pointIdOf }, newest] = await Promise.all([
    readFailedPoints(db, caller.orgId),
    labelsOf(db, caller, 'pointId', checkIds),
  ]);
  const named = [];
  for (const { checkId, count } of top) {
    // A finding from records is worded by the app, and always alike.
    const worded = checkId.startsWith('@') ? undefined : await lastWording(db, checkId, inPeriod);
    named.push({ checkId, pointId: pointIdOf(checkId), label: worded ?? newest.get(checkId) ?? {}, count });
  }
  return named;
}
