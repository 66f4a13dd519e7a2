import type { ReportSummary } from '@loadgate/shared';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import { TypesetterDied } from '../../../adapters/typesetter-process';
import type { Resources, ServerContext } from '../../../context';
import type { Db } from '../../../database/connection';
import { inspections } from '../../../models/inspections.table';
import { setAsidePdfs } from '../../../models/set-aside-pdfs.table';
import { type Caller, visibleTo } from '../../access/policy';
import { found, RequestError } from '../../support/request-error';
import { findInspection, readReport, summaryOf } from '../read-report';

const MOST_LISTED = 20;

class PdfSetAside extends RequestError {
  constructor() {
    super(409, 'pdfSetAside');
  }
}

/** For `catch`, in background work: managers see the report listed as set aside. */
export function ignoreSetAside(error: unknown) {
  if (!(error instanceof PdfSetAside)) throw error;
}

/** Renders, unless the report is set aside. Sets it aside if it keeps stopping the typesetter. */
export async function unlessSetAside<Pdf>(
  { db, log }: Resources,
  inspectionId: string,
  render: () => Promise<Pdf>,
): Promise<Pdf> {
  if (await db.$count(setAsidePdfs, eq(setAsidePdfs.inspectionId, inspectionId))) throw new PdfSetAside();
  try {
    return await render();
  } catch (err) {
    if (!(err instanceof TypesetterDied)) throw err;
    log.warn({ err, inspectionId }, 'the PDF of a report is set aside');
    await db.insert(setAsidePdfs).values({ inspectionId }).onConflictDoNothing();
    throw new PdfSetAside();
  }
}

export async function listSetAside(db: Db, caller: Caller): Promise<{ items: ReportSummary[] }> {
  const rows = await db
    .select(getTableColumns(inspections))
    .from(setAsidePdfs)
    .innerJoin(inspections, eq(inspections.id, setAsidePdfs.inspectionId))
    .where(visibleTo(caller, inspections))
    .orderBy(desc(setAsidePdfs.setAsideAt))
    .limit(MOST_LISTED);
  return { items: rows.map(summaryOf) };
}

/** Does nothing to a report that is not set aside. */
export async function retryPdf({ db, publish }: ServerContext, caller: Caller, id: string) {
  found(await findInspection(db, caller, id));
  await db.transaction(async (tx) => {
    const released = await tx.delete(setAsidePdfs).where(eq(setAsidePdfs.inspectionId, id)).returning();
    if (released.length > 0) await publish(tx, [{ type: 'pdfRetried', inspectionId: id }]);
  });
  return readReport(db, caller, id);
}
