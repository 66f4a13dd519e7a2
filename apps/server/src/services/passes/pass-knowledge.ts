import {
  CLOCK_TOLERANCE_MS,
  plateKey,
  plateKeysOf,
  type Loading,
  type PassKnowledge,
  type PassVisit,
} from '@loadgate/shared';
import { and, between, eq, gte, inArray, isNull, max, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { defectSightings, isOpenSighting } from '../../models/defects.table';
import { inspections } from '../../models/inspections.table';
import { drivers, vehicles } from '../../models/master-data.table';
import { blocks, loadings } from '../../models/passes.table';
import { restores } from '../../models/restores.table';
import { isOneOf } from '../master-data/record-store';
import { tabletKeys } from './pass-keys';
import { amongThose, selectVisits } from './pass-visits';

export interface Branch {
  orgId: string;
  branchId: string;
}

type Parties = Pick<PassVisit, 'plate' | 'trailerPlate' | 'unitIds' | 'driverId'>;

type Holder = Pick<PassKnowledge['blocks'][number], 'holderId' | 'plate'>;

/** A pass to be judged. Of one that is still on its tablet, only what its code says is known. */
type Subject = Parties & {
  inspectionId: string;
  issuedAt: string;
  validUntil: string;
};

export const subjectOf = (visit: PassVisit): Subject => ({
  ...visit,
  issuedAt: visit.pass?.issuedAt ?? visit.at,
  validUntil: visit.pass?.validUntil ?? visit.at,
});

export const inBranch = ({ orgId, branchId }: Branch) =>
  and(eq(inspections.orgId, orgId), eq(inspections.branchId, branchId));

export async function selectLoadings(db: Db, where: SQL | undefined) {
  const rows = await db.select().from(loadings).where(where);
  return rows.map((row) => ({ ...row, loadedAt: row.loadedAt.toISOString() }) satisfies Loading);
}

/** A block that was on a record since merged holds on the record that replaced it. */
export async function blocksSince(db: Db, orgId: string, from: Date): Promise<PassKnowledge['blocks']> {
  const survivor = (table: typeof vehicles | typeof drivers) =>
    sql`(select merged_into_id from ${table} merged where merged.id = blocks.holder_id)`;
  const rows = await db
    .select({
      holderId: sql<string>`coalesce(${survivor(vehicles)}, ${survivor(drivers)}, blocks.holder_id)`,
      plate: blocks.plate,
      at: blocks.at,
    })
    .from(blocks)
    .where(and(eq(blocks.orgId, orgId), gte(blocks.at, from)))
    .orderBy(blocks.at, blocks.holderId);
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}

export async function lastRestore(db: Db) {
  const [last] = await db.select({ at: max(restores.restoredAt) }).from(restores);
  return last?.at?.toISOString() ?? null;
}

/** The vehicles and drivers that these passes depend on, with those vehicles that bear one of their plates. */
async function holdersOf(db: Db, orgId: string, subjects: Parties[]) {
  const all = (pick: (subject: Parties) => string[]) => [...new Set(subjects.flatMap(pick))];
  const unit = { holderId: vehicles.id, plate: sql<string | null>`plate`, block: vehicles.blockedReason };
  // Each plate is looked up alone: given a list, a database with no statistics reads the whole fleet.
  const withPlates = sql`array(select unnest(array(
    select id from ${vehicles} where ${and(eq(vehicles.orgId, orgId), isNull(vehicles.deletedAt))} and plate_key = wanted))
    from unnest(${sql.param(all(plateKeysOf))}::text[]) wanted)`;
  const unitIds = sql.param(all(({ unitIds }) => unitIds));
  const driverIds = all(({ driverId }) => (driverId ? [driverId] : []));
  return db
    .select(unit)
    .from(vehicles)
    .where(sql`${vehicles.id} = any(${unitIds}::uuid[] || ${withPlates})`)
    .unionAll(
      db
        .select({ holderId: drivers.id, plate: sql<string | null>`null`, block: drivers.blockedReason })
        .from(drivers)
        .where(isOneOf(drivers.id, driverIds)),
    );
}

export async function isPlateBlocked(db: Db, orgId: string, plate: string) {
  const holders = await holdersOf(db, orgId, [{ plate, trailerPlate: null, unitIds: [], driverId: null }]);
  return holders.some(({ block }) => block);
}

/** All that bears on these passes apart from inspections and loadings. */
export async function circumstancesOf(db: Db, branch: Branch, subjects: Subject[], from: Date) {
  const holders = await holdersOf(db, branch.orgId, subjects);
  const names = new Set([...holders.map(({ holderId }) => holderId), ...subjects.flatMap(plateKeysOf)]);
  const earlier = (await blocksSince(db, branch.orgId, from)).filter(
    ({ holderId, plate }) => names.has(holderId) || (plate && names.has(plateKey(plate))),
  );
  const at = new Date().toISOString();
  const inForce = holders
    .filter(({ block }) => block)
    .map(({ holderId, plate }) => ({ holderId, plate, at, inForce: true }));
  return {
    blocks: [...earlier, ...inForce],
    defects: await criticalDefectsOf(db, branch, holders),
    keys: await tabletKeys(db, branch.orgId),
    restoredAt: await lastRestore(db),
  };
}

async function criticalDefectsOf(db: Db, { branchId }: Branch, holders: Holder[]) {
  const plates = new Map(holders.map(({ holderId, plate }) => [holderId, plate]));
  const isOpenHere = and(eq(defectSightings.branchId, branchId), eq(defectSightings.critical, true));
  const { holderId, inspectionId, seenAt, reopenedAt, checkId, position } = defectSightings;
  // A defect may have been noted at every visit, and goes by the last one.
  const rows = await db
    .select({
      holderId,
      inspectionId: sql<string>`(array_agg(${inspectionId} order by ${seenAt} desc, ${inspectionId} desc))[1]`,
      foundAt: sql<Date>`min(${seenAt})`.mapWith(seenAt),
      reopenedAt: max(reopenedAt),
    })
    .from(defectSightings)
    .where(and(amongThose(isOneOf(holderId, [...plates.keys()]), isOpenHere), isOpenSighting))
    .groupBy(holderId, checkId, position);
  return rows.map((row) => ({
    ...row,
    plate: plates.get(row.holderId) ?? null,
    foundAt: row.foundAt.toISOString(),
    reopenedAt: row.reopenedAt?.toISOString(),
  }));
}

/** What the shared rule needs to judge one pass. Only its own hours are read, so the size of the archive does not matter. */
export async function knowledgeAbout(db: Db, branch: Branch, subject: Subject): Promise<PassKnowledge> {
  const { inspectionId, unitIds, driverId } = subject;
  const from = new Date(subject.issuedAt);
  const to = new Date(Date.parse(subject.validUntil) + CLOCK_TOLERANCE_MS);
  const plateKeys = plateKeysOf(subject);
  const during = (same: SQL) => and(same, between(inspections.effectiveAt, from, to));
  const related = or(
    eq(inspections.id, inspectionId),
    during(inArray(inspections.plateKey, plateKeys)),
    during(inArray(inspections.trailerPlateKey, plateKeys)),
    during(inArray(inspections.vehicleId, unitIds)),
    during(inArray(inspections.trailerId, unitIds)),
    driverId ? during(eq(inspections.driverId, driverId)) : undefined,
  );
  const isOfBranch = eq(loadings.branchId, branch.branchId);
  const marked = await selectLoadings(
    db,
    or(
      amongThose(eq(loadings.inspectionId, inspectionId), isOfBranch),
      and(isOfBranch, between(loadings.loadedAt, from, to)),
    ),
  );
  return {
    visits: await selectVisits(db, amongThose(sql`${related}`, inBranch(branch))),
    loadings: marked.filter(
      (loading) =>
        loading.inspectionId === inspectionId || plateKeysOf(loading).some((key) => plateKeys.includes(key)),
    ),
    ...(await circumstancesOf(db, branch, [subject], from)),
  };
}
