import type { Report } from '@loadgate/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { reportStates } from '../../models/inspections.table';
import type { Caller } from '../access/policy';
import { found } from '../support/request-error';
import { findInspection, readReport } from './read-report';

/** Gives up waiting for files, so that the PDF can be made. One that does arrive later is still kept. */
export async function closeReport(
  { db, publish }: ServerContext,
  caller: Caller,
  id: string,
): Promise<Report> {
  found(await findInspection(db, caller, id));
  await db.transaction(async (tx) => {
    const closed = await tx
      .update(reportStates)
      .set({ closedByName: caller.displayName })
      .where(and(eq(reportStates.inspectionId, id), sql`missing_files > 0 and closed_by_name is null`))
      .returning();
    if (closed.length > 0) await publish(tx, [{ type: 'reportCompleted', inspectionId: id }]);
  });
  return readReport(db, caller, id);
}
