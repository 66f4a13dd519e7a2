import { and, eq, sql } from 'drizzle-orm';
import type { Resources } from '../../../context';
import type { Db } from '../../../database/connection';
import { reportStates } from '../../../models/inspections.table';
import { faultOf } from '../../media/verify-file';
import { found } from '../../support/request-error';

type ReportState = typeof reportStates.$inferSelect;

export async function readReportState(db: Db, inspectionId: string): Promise<ReportState> {
  const [state] = await db.select().from(reportStates).where(eq(reportStates.inspectionId, inspectionId));
  return found(state);
}

/** A condition: no other server has stored a PDF for this report since the state was read. */
export const isUnchanged = ({ inspectionId, pdfPath, remadePdfPath }: ReportState) =>
  and(
    eq(reportStates.inspectionId, inspectionId),
    sql`pdf_path is not distinct from ${pdfPath} and remade_pdf_path is not distinct from ${remadePdfPath}`,
  );

async function forgetRemadePdf({ db, media }: Resources, state: ReportState) {
  await db
    .update(reportStates)
    .set({ pdfRemadeAt: null, remadePdfPath: null, remadePdfSha256: null })
    .where(isUnchanged(state));
  if (state.remadePdfPath) await media.remove(state.remadePdfPath);
}

/** The path of the first PDF if it is intact, else of the one made in its place. A first PDF that comes back wins. */
export async function findIntactPdf(resources: Resources, state: ReportState): Promise<string | undefined> {
  const ifIntact = async (path: string | null, sha256: string | null) =>
    path && !(await faultOf(resources.media, { path, sha256 })) ? path : undefined;
  const first = await ifIntact(state.pdfPath, state.pdfSha256);
  if (first && state.pdfRemadeAt) await forgetRemadePdf(resources, state);
  return first ?? ifIntact(state.remadePdfPath, state.remadePdfSha256);
}
