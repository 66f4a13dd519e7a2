import type { StuckInspectionFields } from '@loadgate/shared';
import { and, desc, eq, getTableColumns, gt, notExists, sql } from 'drizzle-orm';
import { branches, users } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { stuckInspections } from '../../models/follow-up.table';
import { inspections } from '../../models/inspections.table';
import { type Caller, inBranchesOf } from '../access/policy';
import { unknownReference } from '../support/request-error';

const MOST_LISTED = 200;

/** The caller need not work in that branch: having left it is the usual reason. */
export async function noteStuckInspection(db: Db, { orgId }: Caller, fields: StuckInspectionFields) {
  for (const [table, field] of [
    [branches, 'branchId'],
    [users, 'inspectorId'],
  ] as const) {
    if ((await db.$count(table, and(eq(table.orgId, orgId), eq(table.id, fields[field])))) === 0)
      throw unknownReference(field);
  }
  await db
    .insert(stuckInspections)
    .values({ ...fields, orgId, submittedAt: new Date(fields.submittedAt) })
    .onConflictDoUpdate({
      target: [stuckInspections.orgId, stuckInspections.id],
      set: { notedAt: sql`now()` },
    });
  return { done: true } as const;
}

/** Refused trucks first. One leaves the list when it arrives, or when its tablet has not reported it for 30 days. */
export async function listStuckInspections(db: Db, caller: Caller) {
  const items = await db
    .select({ ...getTableColumns(stuckInspections), inspectorName: users.displayName })
    .from(stuckInspections)
    .innerJoin(users, eq(users.id, stuckInspections.inspectorId))
    .where(
      and(
        inBranchesOf(caller, stuckInspections),
        gt(stuckInspections.notedAt, sql`now() - interval '30 days'`),
        notExists(
          db.select({ id: inspections.id }).from(inspections).where(eq(inspections.id, stuckInspections.id)),
        ),
      ),
    )
    .orderBy(desc(eq(stuckInspections.result, 'fail')), desc(stuckInspections.submittedAt))
    .limit(MOST_LISTED);
  return { items: items.map((item) => ({ ...item, submittedAt: item.submittedAt.toISOString() })) };
}
