import { dayIn, UNFINISHED_STATUSES } from '@loadgate/shared';
import { and, eq, inArray, lt, or, type SQL, sql } from 'drizzle-orm';
import { branches } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { actions } from '../../models/follow-up.table';

export const isUnfinished = inArray(actions.status, [...UNFINISHED_STATUSES]);

/** `isOverdue` as a condition on actions, each judged by today's date in its own branch. */
export async function overdueIn(db: Db, orgId: string): Promise<SQL<boolean>> {
  const zones = await db
    .select({ timezone: branches.timezone, ids: sql<string[]>`array_agg(${branches.id})` })
    .from(branches)
    .where(eq(branches.orgId, orgId))
    .groupBy(branches.timezone);
  const now = new Date();
  const pastDue = zones.map(({ timezone, ids }) =>
    and(
      lt(actions.dueDate, dayIn(timezone, now)),
      zones.length > 1 ? inArray(actions.branchId, ids) : undefined,
    ),
  );
  return sql`(${isUnfinished} and ${actions.dueDate} is not null and ${or(...pastDue) ?? sql`false`})`;
}
