import type { DefectChanges, Routes } from '@loadgate/shared';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { defectSightings, isOpenSighting } from '../../models/defects.table';
import { drivers, vehicles } from '../../models/master-data.table';
import { requireBranch, type Caller } from '../access/policy';
import { openDefectBytes, openDefectsOf } from '../defects/open-defects';
import { isOneOf } from '../master-data/record-store';
import { rowsThatFit } from '../support/page-bytes';
import type { QueryOf } from '../support/request-types';
import { resumeRound, writtenSince } from './rounds';

const PAGE_SIZE = 1000;

/** Their defects have gone to the survivor, so a tablet must forget what it holds under their ids. */
const mergedInto = (db: Db, orgId: string, survivorIds: string[]) => {
  const duplicates = (table: typeof vehicles | typeof drivers) =>
    db
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.orgId, orgId), isOneOf(table.mergedIntoId, survivorIds)));
  return duplicates(vehicles).unionAll(duplicates(drivers));
};

export async function syncDefects(
  db: Db,
  caller: Caller,
  { branchId, since, limit = PAGE_SIZE }: QueryOf<Routes['sync']['defects']>,
): Promise<DefectChanges> {
  await requireBranch(db, caller, branchId);
  const { from, after, progress } = await resumeRound(db, caller.orgId, branchId, since);
  const { holderId, orgId, writtenIn } = defectSightings;
  const inBranch = eq(defectSightings.branchId, branchId);
  const wanted =
    from === undefined ? isOpenSighting : and(eq(orgId, caller.orgId), writtenSince(writtenIn, from));
  const holders = await db
    .selectDistinct({ id: holderId })
    .from(defectSightings)
    .where(and(inBranch, wanted, after ? gt(holderId, after) : undefined))
    .orderBy(holderId)
    .limit(limit);
  if (holders.length === 0) return { items: [], ...progress(undefined) };

  const allIds = holders.map(({ id }) => id);
  const { count, isCut } = await rowsThatFit(db, sql`${sql.param(allIds)}::uuid[]`, openDefectBytes);
  const ids = allIds.slice(0, count);
  const defects = await openDefectsOf(db, ids, inBranch);
  const duplicates = from === undefined ? [] : await mergedInto(db, caller.orgId, ids);
  const sentIds = new Set([...ids, ...duplicates.map(({ id }) => id)]);
  return {
    items: [...sentIds].map((id) => ({ id, defects: defects.get(id) ?? [] })),
    ...progress(isCut || holders.length === limit ? ids.at(-1) : undefined),
  };
}
