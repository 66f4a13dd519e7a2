import type { Report } from '@loadgate/shared';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { inspections, nokPoints } from '../../models/inspections.table';
import type { Caller } from '../access/policy';
import { redoDefects } from '../defects/redo-defects';
import { lockDefects } from '../defects/sightings';
import { endPassesOnVoid } from '../passes/end-passes';
import { found } from '../support/request-error';
import { findInspection, readReport } from './read-report';

/** Marks a report as made in error, so that it counts nowhere. What it says stays as it is. The first voiding stands. */
export async function voidReport(
  ctx: ServerContext,
  caller: Caller,
  id: string,
  reason: string,
): Promise<Report> {
  const report = found(await findInspection(ctx.db, caller, id));
  await ctx.db.transaction(async (tx) => {
    // Before any row, as intake and the closing of an action do, so that they cannot deadlock.
    await lockDefects(tx, [report.branchId]);
    const [voided] = await tx
      .update(inspections)
      .set({
        voidedAt: new Date(),
        voidedByName: caller.displayName,
        voidReason: reason,
        nokPointIds: [],
        // Tablets then fetch its vehicles' history again.
        writtenIn: sql`default`,
      })
      .where(and(eq(inspections.id, id), isNull(inspections.voidedAt)))
      .returning();
    if (!voided) return;

    const { orgId, branchId, carrierId, plate, day } = voided;
    // These rows only index its findings, for the top 10 and the filter. The day leads to them without a scan.
    await tx
      .delete(nokPoints)
      .where(and(eq(nokPoints.orgId, orgId), eq(nokPoints.day, day), eq(nokPoints.inspectionId, id)));
    await redoDefects(tx, id);
    await endPassesOnVoid(tx, voided);
    await ctx.publish(tx, [{ type: 'reportVoided', inspectionId: id, orgId, branchId, carrierId, plate }]);
  });
  return readReport(ctx.db, caller, id);
}
