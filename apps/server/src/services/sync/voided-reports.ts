import type { HistoryPage } from '@loadgate/shared';
import { and, gt, gte, isNotNull, sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { inspections } from '../../models/inspections.table';
import { inBranchesOf, type Caller } from '../access/policy';
import { voidingOf } from '../reports/read-report';

/** The reports voided since a transaction or, for a first sync, those that a tablet may still hold a copy of. */
export async function voidedSince(
  db: Db,
  caller: Caller,
  from: number | undefined,
): Promise<HistoryPage['voided']> {
  const { voidedAt, writtenIn } = inspections;
  const since = from === undefined ? gt(voidedAt, sql`now() - interval '90 days'`) : gte(writtenIn, from);
  const rows = await db
    .select()
    .from(inspections)
    .where(and(inBranchesOf(caller, inspections), isNotNull(voidedAt), since));
  return rows.flatMap(({ id, vehicleId, trailerId, ...row }) => {
    const voided = voidingOf(row);
    return voided ? { id, vehicleId, trailerId, voided } : [];
  });
}
