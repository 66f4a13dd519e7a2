import type { HistoryPage } from '@loadgate/shared';
import { and, gt, gte, isNotNull, sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { inspections } from '../../models/inspections.table';
import { inBranchesOf, type Caller } from '../access/policy';

/** The reports voided since a transaction or, for a first sync, those that a tablet may still hold a copy of. */
export async function voidedSince(db: Db, caller: Caller, from: number | undefined): Promise<HistoryPage['voided']> {
  const { id, vehicleId, trailerId, voidedAt, writtenIn } = inspections;
  const since = from === undefined ? gt(voidedAt, sql`now() - interval '90 days'`) : gte(writtenIn, from);
  return db
    .select({ id, vehicleId, trailerId })
    .from(inspections)
    .where(and(inBranchesOf(caller, inspections), isNotNull(voidedAt), since));
}
