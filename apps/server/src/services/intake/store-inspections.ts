import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context';
import type { Db } from '../../database/connection';
import { actions, alerts } from '../../models/follow-up.table';
import {
  inspectionContents,
  inspectionFiles,
  inspections,
  nokPoints,
  reportStates,
} from '../../models/inspections.table';
import { passes } from '../../models/passes.table';
import { insertFromJson } from '../../database/json-rows';
import { prepared } from '../../database/prepared';
import { receiveDefects } from '../defects/receive-defects';
import type { ServerEvent } from '../events/events';
import { endPassesOfVoidedSources } from '../passes/end-passes';
import { rememberReportValues, unsavedReportValues, writeReportValues } from '../reports/report-values';
import { notifyingOf } from '../support/live-notices';
import type { InspectionRows } from './inspection-rows';

const dependent = (table: PgTable, placeholder: string) =>
  sql`${insertFromJson(table, placeholder)} where sent."inspectionId" in (select id from added)`;

// An id that is already there adds nothing at all. Ids go in sorted, so that two servers given the same
// inspections wait for each other instead of deadlocking. So do the branches, whose locks `awaits_recheck` takes.
const insertAll = prepared<{ id: string; awaitsRecheck: boolean }, Record<string, string>>(
  'store_inspections',
  sql`with added as (${insertFromJson(inspections, 'inspections')} order by sent.id on conflict (id) do nothing returning *),
    contents as (${dependent(inspectionContents, 'contents')}),
    states as (${dependent(reportStates, 'states')}),
    files as (${dependent(inspectionFiles, 'files')}),
    noks as (${dependent(nokPoints, 'nokPoints')}),
    opened as (${dependent(actions, 'actions')}),
    issued as (${dependent(passes, 'passes')}),
    raised as (${dependent(alerts, 'alerts')})
  select id, ${notifyingOf('passes')},
    awaits_recheck(branch_id, array[vehicle_id, trailer_id, driver_id], effective_at) as "awaitsRecheck"
  from (select * from added order by branch_id) stored`,
);

function eventsOf({ inspection, alert, files }: InspectionRows): ServerEvent[] {
  const { id: inspectionId, orgId, branchId, result } = inspection;
  const events: ServerEvent[] = [{ type: 'inspectionReceived', inspectionId, orgId, branchId, result }];
  if (alert) events.push({ type: 'alertRaised', alertId: alert.id, orgId });
  if (files.length === 0) events.push({ type: 'reportCompleted', inspectionId });
  return events;
}

async function insertNew(tx: Db, batch: InspectionRows[]): Promise<InspectionRows[]> {
  // Of copies in one batch, only one is written.
  const distinct = [...new Map(batch.map((rows) => [rows.inspection.id, rows])).values()];
  const json = (pick: (rows: InspectionRows) => object) => JSON.stringify(distinct.flatMap(pick));
  const inserted = await insertAll(tx, {
    inspections: json((rows) => rows.inspection),
    contents: `[${distinct.map((rows) => rows.contentJson).join(',')}]`,
    states: json((rows) => rows.state),
    files: json((rows) => rows.files),
    nokPoints: json((rows) => rows.nokPoints),
    actions: json((rows) => rows.actions),
    passes: json((rows) => rows.pass ?? []),
    alerts: json((rows) => rows.alert ?? []),
  });
  const ids = new Set(inserted.map(({ id }) => id));
  const added = distinct.filter(({ inspection }) => ids.has(inspection.id));
  if (added.length === 0) return added;

  const sightings = added.flatMap((rows) => rows.sightings);
  if (sightings.length > 0 || inserted.some(({ awaitsRecheck }) => awaitsRecheck))
    await receiveDefects(
      tx,
      added.map(({ visit }) => visit),
      sightings,
    );
  await endPassesOfVoidedSources(
    tx,
    added.flatMap(({ pass }) => (pass?.sourceIds.length ? pass.inspectionId : [])),
  );
  return added;
}

/**
 * Stores inspections with their alerts, actions and events in one transaction, in which `prepare` runs first.
 * Says of each whether it was stored; one was not if its id was taken.
 */
export async function storeInspections(
  ctx: ServerContext,
  prepare: (tx: Db) => InspectionRows[] | Promise<InspectionRows[]>,
): Promise<boolean[]> {
  const { batch, added, values } = await ctx.db.transaction(async (tx) => {
    const batch = await prepare(tx);
    const added = await insertNew(tx, batch);
    const values = unsavedReportValues(
      ctx,
      added.flatMap((rows) => rows.values),
    );
    await writeReportValues(tx, values);
    await ctx.publish(tx, added.flatMap(eventsOf));
    return { batch, added, values };
  });
  rememberReportValues(ctx, values);
  return batch.map((rows) => added.includes(rows));
}
