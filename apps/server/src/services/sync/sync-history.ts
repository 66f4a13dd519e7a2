import type { HistoryPage, Routes, VehicleHistory } from '@loadgate/shared';
import { and, gt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { uniqBy } from 'es-toolkit';
import type { Db } from '../../database/connection';
import { defectSightings } from '../../models/defects.table';
import { inspections } from '../../models/inspections.table';
import { vehicles } from '../../models/master-data.table';
import { inBranchesOf, type Caller } from '../access/policy';
import { openDefectBytes, openDefectsOf } from '../defects/open-defects';
import { isoInstant, liveIn } from '../master-data/record-store';
import { lastReadingsOf } from '../reports/last-readings';
import { rowsThatFit } from '../support/page-bytes';
import type { QueryOf } from '../support/request-types';
import { resumeRound, writtenSince } from './rounds';
import { voidedSince } from './voided-reports';

const PAGE_SIZE = 1000;
const MOST_DEFECTS = 50;

/** The vehicles and trailers whose inspections or defects were written since a transaction. */
const touchedSince = (caller: Caller, from: number): SQL => sql`${vehicles.id} = any(array(
  select unnest(array[${inspections.vehicleId}, ${inspections.trailerId}]) from ${inspections}
  where ${inBranchesOf(caller, inspections)} and ${writtenSince(inspections.writtenIn, from)}
  union
  select ${defectSightings.holderId} from ${defectSightings}
  where ${inBranchesOf(caller, defectSightings)} and ${writtenSince(defectSightings.writtenIn, from)}))`;

async function lastResults(db: Db, caller: Caller, wanted: SQL | undefined, limit: number) {
  function lastAs(column: PgColumn, name: string) {
    // `is true` rules out the branch's indexes. A planner with no statistics would read one whole for each vehicle.
    const visits = sql`from ${inspections} where ${column} = ${vehicles.id} and (${inBranchesOf(caller, inspections)}) is true`;
    // The time comes from the index alone, so visits to other branches are passed over without reading them. Only a
    // visit that would be the last is read, to see that it is not void.
    const stands = sql`exists(
      select from ${inspections} visit
      where visit.${sql.identifier(name)} = ${vehicles.id} and visit.effective_at = ${inspections.effectiveAt}
        and (visit.branch_id = ${inspections.branchId}) is true and visit.voided_at is null offset 0)`;
    return sql`(
      select ${inspections.id}, ${inspections.effectiveAt}, ${inspections.receivedAt}, ${inspections.result} ${visits}
      and ${inspections.effectiveAt} = (
        select effective_at from (select effective_at, branch_id ${visits} order by effective_at desc offset 0) ${inspections}
        where ${stands} limit 1)
      and ${inspections.voidedAt} is null
      order by ${inspections.receivedAt} desc limit 1)`;
  }
  const { rows } = await db.execute<Omit<VehicleHistory, 'openDefects'>>(sql`
    select ${vehicles.id}, ${inspections.id} as "inspectionId", ${inspections.result},
      ${isoInstant(inspections.effectiveAt)} as "submittedAt",
      ${lastReadingsOf(sql`${vehicles.id}`, inBranchesOf(caller, inspections))} as readings
    from ${vehicles}, lateral (
      ${lastAs(inspections.vehicleId, 'vehicle_id')} union all ${lastAs(inspections.trailerId, 'trailer_id')}
      order by effective_at desc, received_at desc limit 1
    ) ${inspections}
    where ${and(liveIn('vehicles', caller.orgId), wanted)}
    order by ${vehicles.id} limit ${limit}`);
  return rows.map((row) => ({ ...row, readings: row.readings ?? undefined }));
}

/** The first vehicles, each with its worst defects, as far as they fit in a page. */
async function withDefects(db: Db, caller: Caller, rows: Omit<VehicleHistory, 'openDefects'>[]) {
  if (rows.length === 0) return [];
  const allIds = rows.map(({ id }) => id);
  const { count } = await rowsThatFit(db, sql`${sql.param(allIds)}::uuid[]`, openDefectBytes);
  const defects = await openDefectsOf(db, allIds.slice(0, count), inBranchesOf(caller, defectSightings));
  return rows.slice(0, count).map((row) => ({
    ...row,
    // Several of the caller's branches may have found the same thing.
    openDefects: uniqBy(defects.get(row.id) ?? [], ({ checkId, position }) => `${position}|${checkId}`)
      .slice(0, MOST_DEFECTS)
      .map(({ finding }) => finding),
  }));
}

export async function syncHistory(
  db: Db,
  caller: Caller,
  { since, limit = PAGE_SIZE }: QueryOf<Routes['sync']['history']>,
): Promise<HistoryPage> {
  const branches = caller.role === 'admin' ? 'all' : caller.branchIds.toSorted().join();
  const { from, after, progress } = await resumeRound(db, caller.orgId, branches, since);
  const wanted = and(
    from === undefined ? undefined : touchedSince(caller, from),
    after ? gt(vehicles.id, after) : undefined,
  );
  // Before the results, and once a round, so that a vehicle's new last result always follows its voiding.
  const voided = after ? [] : await voidedSince(db, caller, from);
  const rows = await lastResults(db, caller, wanted, limit);
  const items = await withDefects(db, caller, rows);
  const last = rows.length === limit || items.length < rows.length ? items.at(-1) : undefined;
  return { items, voided: voided?.length ? voided : undefined, ...progress(last?.id) };
}
