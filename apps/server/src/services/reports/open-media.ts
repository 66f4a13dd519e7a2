import { extname } from 'node:path';
import { isMediaPath } from '../../adapters/media-store';
import type { Resources } from '../../context';
import { ownerOfPath } from '../access/media-paths';
import type { Caller } from '../access/policy';
import { openInspectionFile } from '../media/inspection-files';
import { openLibraryFile } from '../media/verify-file';
import { readReportState } from './pdf/intact-pdf';
import { openCurrentPdf } from './pdf/stored-pdf';
import { notFound } from '../support/request-error';
import { findInspection } from './read-report';

const MIME_TYPES: Partial<Record<string, string>> = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.webp': 'image/webp',
  '.pdf': 'application/pdf',
};

async function mayRead({ db }: Resources, caller: Caller, path: string): Promise<boolean> {
  const { inspectionId, orgId } = ownerOfPath(path);
  if (inspectionId) return (await findInspection(db, caller, inspectionId)) !== undefined;
  return orgId === caller.orgId && caller.role !== 'carrier';
}

async function openIntact(ctx: Resources, path: string) {
  const { inspectionId } = ownerOfPath(path);
  if (!inspectionId) return openLibraryFile(ctx.media, path);
  if (extname(path) !== '.pdf') return openInspectionFile(ctx, inspectionId, path);
  const { pdfPath, remadePdfPath } = await readReportState(ctx.db, inspectionId);
  if (path !== pdfPath && path !== remadePdfPath) throw notFound();
  return openCurrentPdf(ctx, inspectionId);
}

export async function openMedia(ctx: Resources, caller: Caller, path: string) {
  const mimeType = MIME_TYPES[extname(path)];
  if (!mimeType || !isMediaPath(path) || !(await mayRead(ctx, caller, path))) throw notFound();
  const { stream, size } = await openIntact(ctx, path);
  return { content: stream, size, mimeType };
}
