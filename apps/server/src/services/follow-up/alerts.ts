import type { Alert, Routes } from '@loadgate/shared';
import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { users } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { alerts } from '../../models/follow-up.table';
import { inspections } from '../../models/inspections.table';
import { type Caller, visibleTo } from '../access/policy';
import { matching } from '../support/filters';
import { keyset } from '../support/paging';
import { found } from '../support/request-error';
import type { QueryOf } from '../support/request-types';

const { plate, carrierName, depotName, findingCount } = inspections;

const selectAlerts = (db: Db) =>
  db
    .select({
      alert: alerts,
      plate,
      carrierName,
      depotName,
      findingCount,
      voidedAt: inspections.voidedAt,
      acknowledgedByName: users.displayName,
    })
    .from(alerts)
    .innerJoin(inspections, eq(inspections.id, alerts.inspectionId))
    .leftJoin(users, eq(users.id, alerts.acknowledgedBy));

function asAlert({
  alert: { mailOutcomes, ...alert },
  voidedAt,
  ...labels
}: Awaited<ReturnType<typeof selectAlerts>>[number]): Alert & { orgId: string } {
  return {
    ...alert,
    ...labels,
    voided: voidedAt ? true : undefined,
    createdAt: alert.createdAt.toISOString(),
    acknowledgedAt: alert.acknowledgedAt?.toISOString() ?? null,
  };
}

/** For sockets and jobs, which apply the policy to each recipient. Oldest first. */
export async function loadAlerts(db: Db, ids: string[]) {
  return (await selectAlerts(db).where(inArray(alerts.id, ids)).orderBy(alerts.createdAt)).map(asAlert);
}

export async function listAlerts(db: Db, caller: Caller, query: QueryOf<Routes['alerts']['list']>) {
  const scope = and(
    visibleTo(caller, alerts),
    matching(alerts.branchId, query.branchId),
    matching(alerts.inspectionId, query.inspectionId),
  );
  const state =
    query.open === undefined ? undefined : (query.open ? isNull : isNotNull)(alerts.acknowledgedAt);
  const paging = keyset(query, {
    by: [
      [alerts.createdAt, 'timestamptz'],
      [alerts.id, 'uuid'],
    ],
    descending: true,
  });
  const [rows, openCount] = await Promise.all([
    selectAlerts(db)
      .where(and(scope, state, paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit),
    db.$count(alerts, and(scope, isNull(alerts.acknowledgedAt))),
  ]);
  return { ...paging.page(rows.map(asAlert), ({ createdAt, id }) => [createdAt, id]), openCount };
}

/** The first acknowledgement stands. */
export async function acknowledgeAlert(db: Db, caller: Caller, id: string): Promise<Alert> {
  const target = and(eq(alerts.id, id), visibleTo(caller, alerts));
  await db
    .update(alerts)
    .set({ acknowledgedBy: caller.id, acknowledgedAt: sql`now()` })
    .where(and(target, isNull(alerts.acknowledgedAt)));
  const [row] = await selectAlerts(db).where(target);
  return asAlert(found(row));
}
