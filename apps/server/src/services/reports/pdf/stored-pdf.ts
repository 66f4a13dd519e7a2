import { createHash, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { awaitedMedia } from '@loadgate/shared';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { StoredFile } from '../../../adapters/media-store';
import { typesetterOf } from '../../../adapters/typesetter';
import { perServer, type Resources } from '../../../context';
import { inspections, reportStates } from '../../../models/inspections.table';
import { inspectionFilePath } from '../../access/media-paths';
import type { Caller } from '../../access/policy';
import { verifyInspectionFiles } from '../../media/inspection-files';
import { openVerified } from '../../media/verify-file';
import { found } from '../../support/request-error';
import { loadReport, readReport } from '../read-report';
import { findIntactPdf, isUnchanged, readReportState } from './intact-pdf';
import { renderReport } from './render-report';
import { unlessSetAside } from './set-aside';
import { behindVoidCover } from './void-cover';

const underWayOn = perServer(() => new Map<string, Promise<string | undefined>>());

const render = (resources: Resources, inspectionId: string, remadeAt: Date | null) =>
  unlessSetAside(resources, inspectionId, async () => {
    const report = found(await loadReport(resources.db, inspectionId));
    const marked = { ...report, pdfRemadeAt: remadeAt?.toISOString() };
    return renderReport(marked, resources.media, typesetterOf(resources));
  });

async function storeOnce(resources: Resources, inspectionId: string): Promise<string | undefined> {
  const { db, media } = resources;
  const state = await readReportState(db, inspectionId);
  const intact = await findIntactPdf(resources, state);
  if (intact) return intact;
  if (state.missingFiles > 0 && state.closedByName === null) return undefined;
  if ((await verifyInspectionFiles(resources, inspectionId)).lostPaths.length > 0) return undefined;

  const pdfRemadeAt = state.pdfPath ? new Date() : null;
  const bytes = await render(resources, inspectionId, pdfRemadeAt);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  // Under a name of its own: another server may be rendering it too, and only the first is ever served.
  const path = inspectionFilePath(inspectionId, `report-${randomUUID().slice(0, 8)}.pdf`);
  await media.put(path, bytes);
  const claimed = await db
    .update(reportStates)
    .set(
      pdfRemadeAt
        ? { pdfRemadeAt, remadePdfPath: path, remadePdfSha256: sha256 }
        : { pdfPath: path, pdfSha256: sha256 },
    )
    .where(isUnchanged(state))
    .returning();
  if (claimed.length > 0) return path;
  await media.remove(path);
  return storeOnce(resources, inspectionId);
}

/**
 * The path of a report's stored PDF, which is rendered once, and again only if it is lost. None is stored while a
 * photo or signature is awaited or lost, so that a passing fault leaves no gap in it for good.
 */
export function ensurePdf(resources: Resources, inspectionId: string): Promise<string | undefined> {
  const underWay = underWayOn(resources);
  const storing =
    underWay.get(inspectionId) ??
    storeOnce(resources, inspectionId).finally(() => underWay.delete(inspectionId));
  underWay.set(inspectionId, storing);
  return storing;
}

/** Shows the lost files as missing, and is made afresh for each request. */
async function renderWithGaps(resources: Resources, inspectionId: string): Promise<StoredFile> {
  const { db } = resources;
  await db
    .update(reportStates)
    .set({ pdfRemadeAt: new Date() })
    .where(
      and(
        eq(reportStates.inspectionId, inspectionId),
        isNotNull(reportStates.pdfPath),
        isNull(reportStates.pdfRemadeAt),
      ),
    );
  const bytes = await render(resources, inspectionId, (await readReportState(db, inspectionId)).pdfRemadeAt);
  return { size: bytes.length, stream: Readable.from([bytes], { objectMode: false }) };
}

/** For a report that awaits no file. Every route that serves a report's PDF opens it here. */
export async function openCurrentPdf(resources: Resources, inspectionId: string): Promise<StoredFile> {
  const { db, media } = resources;
  const path = await ensurePdf(resources, inspectionId);
  const open = () => (path ? openVerified(media, path) : renderWithGaps(resources, inspectionId));
  const voided = await db.$count(
    inspections,
    and(eq(inspections.id, inspectionId), isNotNull(inspections.voidedAt)),
  );
  return voided > 0 ? behindVoidCover(resources, found(await loadReport(db, inspectionId)), open) : open();
}

/** The PDF, rendered now if its job has not run yet, or the files that it still waits for. */
export async function openPdf(resources: Resources, caller: Caller, inspectionId: string) {
  const report = await readReport(resources.db, caller, inspectionId);
  const { missingMedia, plate, evaluatedOn } = report;
  if (awaitedMedia(report).length > 0) return { missingMedia };
  return { ...(await openCurrentPdf(resources, inspectionId)), fileName: `${plate} ${evaluatedOn}.pdf` };
}
