import { createHash } from 'node:crypto';
import {
  answerKey,
  idSchema,
  isDefectOf,
  type Finding,
  type HistoryPage,
  type Routes,
  type VehicleHistory,
} from '@loadgate/shared';
import { and, desc, gt, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Db } from '../../database/connection';
import { actions } from '../../models/follow-up.table';
import { inspections } from '../../models/inspections.table';
import { vehicles } from '../../models/master-data.table';
import { inBranchesOf, type Caller } from '../access/policy';
import { findingBytes } from '../follow-up/actions';
import { isOneOf, isoInstant, liveIn } from '../master-data/record-store';
import { rowsThatFit } from '../support/page-bytes';
import type { QueryOf } from '../support/request-types';
import { readCursor, readSyncState, writeCursor } from './cursor';

const PAGE_SIZE = 1000;
const MOST_DEFECTS = 50;

/**
 * Intake takes no lock and no number for this. Its rows carry their transaction's id, and a round ends at `to`, the
 * oldest transaction still running when it began. The next round starts there, so a late commit is never missed.
 */
const positionSchema = z.object({
  scope: z.string(),
  from: z.int().optional(),
  round: z.object({ to: z.int(), after: idSchema }).optional(),
});

async function oldestRunningTransaction(db: Db): Promise<number> {
  const { rows } = await db.execute<{ id: string }>(
    sql`select pg_snapshot_xmin(pg_current_snapshot())::text as id`,
  );
  return Number(rows[0]?.id);
}

/** The vehicles and trailers of the inspections written since a transaction. A change of an action counts as one. */
function touchedSince(caller: Caller, from: number): SQL {
  // Rows restored from another database may carry ids that this one has yet to reach.
  const newest = sql`(select pg_snapshot_xmax(pg_current_snapshot())::text::bigint)`;
  return sql`${vehicles.id} = any(array(
    select distinct unnest(array[${inspections.vehicleId}, ${inspections.trailerId}]) from ${inspections}
    where ${inBranchesOf(caller, inspections)} and ${inspections.writtenIn} between ${from} and ${newest}))`;
}

async function lastResults(db: Db, caller: Caller, wanted: SQL | undefined, limit: number) {
  function lastAs(column: PgColumn) {
    // `is true` rules out the branch's indexes. A planner with no statistics would read one whole for each vehicle.
    const visits = sql`from ${inspections} where ${column} = ${vehicles.id} and (${inBranchesOf(caller, inspections)}) is true`;
    // The time comes from the index alone, so visits to other branches are passed over without reading them.
    return sql`(
      select ${inspections.id}, ${inspections.effectiveAt}, ${inspections.receivedAt}, ${inspections.result} ${visits}
      and ${inspections.effectiveAt} = (select max(${inspections.effectiveAt}) ${visits})
      order by ${inspections.receivedAt} desc limit 1)`;
  }
  const { rows } = await db.execute<Omit<VehicleHistory, 'openDefects'>>(sql`
    select ${vehicles.id}, ${inspections.id} as "inspectionId", ${inspections.result},
      ${isoInstant(inspections.effectiveAt)} as "submittedAt"
    from ${vehicles}, lateral (
      ${lastAs(inspections.vehicleId)} union all ${lastAs(inspections.trailerId)}
      order by effective_at desc, received_at desc limit 1
    ) ${inspections}
    where ${and(liveIn('vehicles', caller.orgId), wanted)}
    order by ${vehicles.id} limit ${limit}`);
  return rows;
}

/** An action, and its finding without the texts, which are read only for those that are sent. */
interface Defect {
  id: string;
  finding: Finding;
}

async function openDefects(
  db: Db,
  caller: Caller,
  vehicleIds: string[],
): Promise<Map<string, Map<string, Defect>>> {
  const defects = new Map(vehicleIds.map((id) => [id, new Map<string, Defect>()]));
  if (vehicleIds.length === 0) return defects;
  const { vehicleId, trailerId, effectiveAt } = inspections;
  // `offset 0` keeps this a look-up by inspection. As a plain join, a planner with no statistics compares every
  // action with every inspection.
  const raised = db
    .select({ id: actions.id, pointId: actions.pointId, finding: actions.finding, status: actions.status })
    .from(actions)
    .where(sql`${actions.inspectionId} = ${inspections.id} offset 0`)
    .as('raised');
  // A defect may have been noted at every visit for years, so only its newest mention leaves the database.
  const defect = [vehicleId, trailerId, raised.pointId, sql`${raised.finding} ->> 'instance'`];
  const newest = db
    .selectDistinctOn(defect, { id: raised.id, vehicleId, trailerId, effectiveAt })
    .from(inspections)
    .crossJoinLateral(raised)
    .where(
      and(
        inBranchesOf(caller, inspections),
        or(isOneOf(vehicleId, vehicleIds), isOneOf(trailerId, vehicleIds)),
        gt(inspections.findingCount, 0),
        inArray(raised.status, ['open', 'inProgress']),
      ),
    )
    .orderBy(...defect, desc(effectiveAt), raised.id)
    .as('newest');
  const rows = await db
    .select({
      id: newest.id,
      finding: sql<Finding | null>`(
        select (finding::jsonb #- '{repeat,itemLabel}') || '{"label": {}, "comment": "", "explanation": {}}'
        from actions mention where mention.id = newest.id)`,
      vehicle: newest.vehicleId,
      trailer: newest.trailerId,
    })
    .from(newest)
    .orderBy(desc(newest.effectiveAt), newest.id);
  for (const { id, finding, ...units } of rows) {
    if (!finding) continue;
    const about = (['vehicle', 'trailer'] as const).filter((unit) => isDefectOf(unit, finding));
    const key = answerKey(finding.pointId, finding.instance);
    for (const known of about.map((unit) => defects.get(units[unit] ?? '')))
      if (known && !known.has(key)) known.set(key, { id, finding });
  }
  return defects;
}

const worstFirst = (defects: Iterable<Defect> = []) =>
  [...defects]
    .sort((one, other) => Number(other.finding.critical) - Number(one.finding.critical))
    .slice(0, MOST_DEFECTS)
    .map(({ id }) => id);

/** The first vehicles, each with all its defects, up to the one that fills the page with text. */
async function withDefects(db: Db, caller: Caller, rows: Omit<VehicleHistory, 'openDefects'>[]) {
  const defects = await openDefects(
    db,
    caller,
    rows.map(({ id }) => id),
  );
  const all = rows.map((row) => ({ row, ids: worstFirst(defects.get(row.id)?.values()) }));
  const allIds = all.flatMap(({ ids }) => ids);
  if (allIds.length === 0) return rows.map((row) => ({ ...row, openDefects: [] }));

  const { count, isCut } = await rowsThatFit(db, sql`${sql.param(allIds)}::uuid[]`, findingBytes);
  let counted = 0;
  const sent = isCut ? all.slice(0, all.findIndex(({ ids }) => (counted += ids.length) >= count) + 1) : all;
  const sentIds = sent.flatMap(({ ids }) => ids);
  const whole = await db
    .select({ id: actions.id, finding: actions.finding })
    .from(actions)
    .where(isOneOf(actions.id, sentIds));
  const findings = new Map(whole.map(({ id, finding }) => [id, finding]));
  return sent.map(({ row, ids }) => ({ ...row, openDefects: ids.flatMap((id) => findings.get(id) ?? []) }));
}

export async function syncHistory(
  db: Db,
  caller: Caller,
  { since, limit = PAGE_SIZE }: QueryOf<Routes['sync']['history']>,
): Promise<HistoryPage> {
  const { epoch } = await readSyncState(db, caller.orgId);
  const branches = caller.role === 'admin' ? 'all' : caller.branchIds.toSorted().join();
  const scope = createHash('sha256').update(`${epoch} ${branches}`).digest('base64url').slice(0, 22);
  const oldest = await oldestRunningTransaction(db);
  const sent = readCursor(positionSchema, since);
  const resumes = sent?.scope === scope && (sent.round?.to ?? sent.from ?? 0) <= oldest;
  const { from, round }: Partial<z.infer<typeof positionSchema>> = resumes ? sent : {};

  const wanted = and(
    from === undefined ? undefined : touchedSince(caller, from),
    round && gt(vehicles.id, round.after),
  );
  const rows = await lastResults(db, caller, wanted, limit);
  const items = await withDefects(db, caller, rows);
  const to = round?.to ?? oldest;
  const last = rows.length === limit || items.length < rows.length ? items.at(-1) : undefined;
  return {
    items,
    cursor: writeCursor(last ? { scope, from, round: { to, after: last.id } } : { scope, from: to }),
    hasMore: last !== undefined,
    reset: !!since && !resumes,
  };
}
