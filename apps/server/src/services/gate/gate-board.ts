import { dayIn, passNumberOf, type Finding, type GateBoard, type GateLoading } from '@loadgate/shared';
import { and, desc, eq, gt, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { sortBy, uniqBy } from 'es-toolkit';
import type { Db } from '../../database/connection';
import { isOpenSighting } from '../../models/defects.table';
import { inspections } from '../../models/inspections.table';
import { loadings } from '../../models/passes.table';
import { type Caller, inBranchesOf, requireBranch } from '../access/policy';
import { selectLoadings } from '../passes/pass-knowledge';
import { branchStandings } from '../passes/standings';
import { announce } from '../support/live-notices';
import { found } from '../support/request-error';

const MOST_REFUSALS = 200;

const hasOpenDefect = sql`exists(select from defect_sightings
  where inspection_id = inspections.id and critical and ${isOpenSighting})`;

/** The same vehicle was cleared later, or another was in its place. */
const isAnswered = sql`(exists(select from inspections later
    where later.vehicle_id = inspections.vehicle_id and later.effective_at > inspections.effective_at
      and later.branch_id = inspections.branch_id and later.result <> 'fail' and later.voided_at is null)
  or exists(select from inspections later
    where later.follows_id = inspections.id and later.result <> 'fail' and later.voided_at is null))`;

const findings = sql<
  Finding[]
>`(select content->'findings' from inspection_contents where inspection_id = inspections.id)`;

/**
 * A refusal stays while a critical defect that it saw is open, for up to a week; its action then goes on without it.
 * With no such defect, it stays for a day, or until the truck or its replacement is cleared.
 */
async function unresolvedRefusals(db: Db, caller: Caller, branchId: string): Promise<GateBoard['refused']> {
  const { id, depotId, vehicleId, trailerId, plate, trailerPlate, carrierName, effectiveAt } = inspections;
  const rows = await db
    .select({ id, depotId, vehicleId, trailerId, plate, trailerPlate, carrierName, effectiveAt, findings })
    .from(inspections)
    .where(
      and(
        inBranchesOf(caller, inspections),
        eq(inspections.branchId, branchId),
        eq(inspections.result, 'fail'),
        isNull(inspections.voidedAt),
        gt(effectiveAt, sql`now() - interval '7 days'`),
        or(hasOpenDefect, and(gt(effectiveAt, sql`now() - interval '1 day'`), sql`not ${isAnswered}`)),
      ),
    )
    .orderBy(desc(effectiveAt))
    .limit(MOST_REFUSALS);
  return uniqBy(rows, (row) => `${row.vehicleId} ${row.trailerId}`).map((row) => ({
    ...row,
    inspectionId: row.id,
    refusedAt: row.effectiveAt.toISOString(),
    findings: row.findings.filter(({ critical }) => critical),
  }));
}

const newestFirst = (list: GateLoading[]) => sortBy(list, ['loadedAt']).reverse();

/** `recent` are judged with all that has arrived since. Older ones, and other branches', go by what was stored. */
async function unacknowledgedLoadings(db: Db, caller: Caller, recent: GateLoading[]) {
  const problems = new Map(recent.flatMap(({ id, problem }) => (problem ? [[id, problem]] : [])));
  const stored = await selectLoadings(
    db,
    and(
      inBranchesOf(caller, loadings),
      isNull(loadings.acknowledgedAt),
      or(isNotNull(loadings.problem), inArray(loadings.id, [...problems.keys()])),
    ),
  );
  return newestFirst(stored.map((row) => ({ ...row, problem: row.problem ?? problems.get(row.id) ?? null })));
}

export async function readGateBoard(db: Db, caller: Caller, branchId: string): Promise<GateBoard> {
  const { timezone } = await requireBranch(db, caller, branchId);
  const [standings, refused] = await Promise.all([
    branchStandings(db, { orgId: caller.orgId, branchId }),
    unresolvedRefusals(db, caller, branchId),
  ]);
  const cleared = standings.visits.flatMap(({ pass, reason, ...visit }) =>
    pass && reason === null ? { ...visit, ...pass, passNumber: passNumberOf(visit.inspectionId) } : [],
  );
  const today = dayIn(timezone, Date.now());
  const voided = new Set(
    standings.visits.flatMap(({ inspectionId, voidedAt }) => (voidedAt ? inspectionId : [])),
  );
  // A voided report counts nowhere, but a truck that loaded when it should not have must still be seen.
  const loaded = standings.loadings.filter(
    ({ inspectionId, loadedAt, problem }) =>
      dayIn(timezone, loadedAt) === today && (problem !== null || !voided.has(inspectionId)),
  );
  return {
    cleared: sortBy(cleared, ['validUntil']),
    refused,
    loaded: newestFirst(loaded),
    unacknowledged: await unacknowledgedLoadings(db, caller, standings.loadings),
  };
}

export const acknowledgeLoading = (db: Db, caller: Caller, id: string) =>
  db.transaction(async (tx) => {
    const [row] = await tx
      .update(loadings)
      .set({ acknowledgedAt: sql`coalesce(${loadings.acknowledgedAt}, now())` })
      .where(and(eq(loadings.id, id), inBranchesOf(caller, loadings)))
      .returning({ id: loadings.id });
    const loading = found(row);
    await announce(tx, [{ changed: 'passes', orgId: caller.orgId }]);
    return loading;
  });
