import { and, arrayContains, eq, gte, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { inspections } from '../../models/inspections.table';
import { passes } from '../../models/passes.table';
import { isOneOf } from '../master-data/record-store';
import { announce } from '../support/live-notices';

/** Call it in the transaction that sets `voidedAt`. It also ends the passes that carried answers from that report. */
export async function endPassesOnVoid(
  tx: Db,
  { id, orgId, branchId }: Pick<typeof inspections.$inferSelect, 'id' | 'orgId' | 'branchId'>,
) {
  const now = new Date();
  const dependent = await tx
    .update(passes)
    .set({ sourceVoidedAt: now })
    .where(
      and(
        eq(passes.branchId, branchId),
        gte(passes.validUntil, now),
        arrayContains(passes.sourceIds, [id]),
        isNull(passes.sourceVoidedAt),
      ),
    )
    .returning({ id: passes.inspectionId });
  // A renewed `written_in` makes tablets fetch them again.
  await tx
    .update(inspections)
    .set({ writtenIn: sql`default` })
    .where(isOneOf(inspections.id, [id, ...dependent.map((pass) => pass.id)]));
  await announce(tx, [{ changed: 'passes', orgId }]);
}
