import { randomUUID } from 'node:crypto';
import type { Report } from '@loadgate/shared';
import { and, eq, isNull } from 'drizzle-orm';
import { createTypesetter } from '../../adapters/typesetter';
import { perServer, type Resources } from '../../context';
import { reportStates } from '../../models/inspections.table';
import { inspectionFilePath } from '../access/media-paths';
import type { Caller } from '../access/policy';
import { found } from '../refusal';
import { loadReport, readReport } from '../reports/read-report';
import { renderReport } from './render-report';

const pdfState = perServer(() => ({
  typesetter: createTypesetter(),
  underWay: new Map<string, Promise<string>>(),
}));

export const closePdfs = (resources: Resources) => pdfState(resources).typesetter.close();

async function renderOnce(resources: Resources, inspectionId: string, known?: Report): Promise<string> {
  const { db, media } = resources;
  const report = known ?? found(await loadReport(db, inspectionId));
  if (report.pdfPath) return report.pdfPath;

  // Under a name of its own: another server may be rendering it too, and only the first is ever served.
  const pdfPath = inspectionFilePath(inspectionId, `report-${randomUUID().slice(0, 8)}.pdf`);
  await media.put(pdfPath, await renderReport(report, media, pdfState(resources).typesetter));
  const claimed = await db
    .update(reportStates)
    .set({ pdfPath })
    .where(and(eq(reportStates.inspectionId, inspectionId), isNull(reportStates.pdfPath)))
    .returning();
  if (claimed.length > 0) return pdfPath;
  await media.remove(pdfPath);
  return renderOnce(resources, inspectionId);
}

/** The path of a complete report's PDF, which is rendered once and never changed. */
export function ensurePdf(resources: Resources, inspectionId: string, known?: Report): Promise<string> {
  const { underWay } = pdfState(resources);
  const rendering =
    underWay.get(inspectionId) ??
    renderOnce(resources, inspectionId, known).finally(() => underWay.delete(inspectionId));
  underWay.set(inspectionId, rendering);
  return rendering;
}

/** The PDF, rendered now if its job has not run yet, or the files that it still waits for. */
export async function openPdf(resources: Resources, caller: Caller, inspectionId: string) {
  const report = await readReport(resources.db, caller, inspectionId);
  const { pdfPath, missingMedia, closedByName, plate, evaluatedOn } = report;
  if (missingMedia.length > 0 && closedByName === null) return { missingMedia };
  const file = found(
    await resources.media.open(pdfPath ?? (await ensurePdf(resources, inspectionId, report))),
  );
  return { ...file, fileName: `${plate} ${evaluatedOn}.pdf` };
}
