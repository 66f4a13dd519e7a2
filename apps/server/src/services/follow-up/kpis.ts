import { type InspectionResult, type Kpis, type Routes, UNFINISHED_STATUSES } from '@loadgate/shared';
import { and, count, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../database/connection';
import { actions } from '../../models/follow-up.table';
import { inspections, nokPoints } from '../../models/inspections.table';
import { carriers } from '../../models/master-data.table';
import { type Caller, inBranchesOf, requireBranch } from '../access/policy';
import { topChecks } from '../checks/top-checks';
import { matching, within } from '../support/filters';
import type { QueryOf } from '../support/request-types';
import { overdueIn } from './overdue';

type Tally = { result: InspectionResult; count: number };

const total = (rows: { count: number }[]) => rows.reduce((sum, row) => sum + row.count, 0);

function ratesOf(tallies: Tally[]) {
  const submitted = total(tallies);
  const share = (counts: (tally: Tally) => boolean) =>
    submitted === 0 ? null : (100 * total(tallies.filter(counts))) / submitted;
  return {
    submitted,
    passRate: share(({ result }) => result !== 'fail'),
    conditionScore: share(({ result }) => result === 'pass'),
  };
}

async function rankCarriers(
  db: Db,
  orgId: string,
  tallies: (Tally & { carrierId: string })[],
): Promise<Kpis['carriers']> {
  const byCarrier = new Map<string, Tally[]>();
  for (const tally of tallies)
    byCarrier.set(tally.carrierId, [...(byCarrier.get(tally.carrierId) ?? []), tally]);
  const names = await db
    .select({ carrierId: carriers.id, name: carriers.name })
    .from(carriers)
    .where(and(eq(carriers.orgId, orgId), inArray(carriers.id, [...byCarrier.keys()])));
  return names
    .map((carrier) => ({ ...carrier, ...ratesOf(byCarrier.get(carrier.carrierId) ?? []) }))
    .sort(
      (a, b) =>
        Number(b.conditionScore) - Number(a.conditionScore) ||
        Number(b.passRate) - Number(a.passRate) ||
        b.submitted - a.submitted ||
        a.name.localeCompare(b.name),
    );
}

/** Rates and the top 10 are the period's. Actions are counted as they stand today, whenever they were raised. */
export async function computeKpis(
  db: Db,
  caller: Caller,
  query: QueryOf<Routes['kpis']['get']>,
): Promise<Kpis> {
  const { from, to, branchId } = query;
  if (branchId) await requireBranch(db, caller, branchId);
  const scopeOf = (table: { orgId: PgColumn; branchId: PgColumn }) =>
    and(inBranchesOf(caller, table), matching(table.branchId, branchId));
  const { carrierId, result, day } = inspections;
  const { kind, status } = actions;
  // `inspections_kpis` holds every column that these queries read.
  const counted = and(scopeOf(inspections), isNull(inspections.voidedAt));
  const countedActions = and(scopeOf(actions), isNull(actions.withdrawnAt));
  const inPeriod = within(day, query);
  const daysBack = sql`least(${to}::date - ${from}::date + 1, ${from}::date - date '0001-01-01')`;
  const inPreviousPeriod =
    from && to ? sql`${day} < ${from}::date and ${day} >= ${from}::date - ${daysBack}` : sql`false`;
  const overdue = await overdueIn(db, caller.orgId);

  const [current, previous, top, actionCounts, overdueActions] = await Promise.all([
    db
      .select({ carrierId, result, count: count() })
      .from(inspections)
      .where(and(counted, inPeriod))
      .groupBy(carrierId, result),
    db
      .select({ result, count: count() })
      .from(inspections)
      .where(and(counted, inPreviousPeriod))
      .groupBy(result),
    topChecks(db, caller, scopeOf(nokPoints), query),
    db
      .select({ kind, status, count: count() })
      .from(actions)
      .where(countedActions)
      .groupBy(status, kind)
      .orderBy(status, kind),
    db.$count(actions, and(countedActions, overdue)),
  ]);
  return {
    ...ratesOf(current),
    previous: ratesOf(previous),
    carriers: await rankCarriers(db, caller.orgId, current),
    topNonConformities: top,
    openActions: total(
      actionCounts.filter((row) => UNFINISHED_STATUSES.some((unfinished) => unfinished === row.status)),
    ),
    overdueActions,
    actionCounts,
  };
}
