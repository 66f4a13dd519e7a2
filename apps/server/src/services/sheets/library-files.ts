import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@loadgate/shared';
import { and, eq } from 'drizzle-orm';
import sharp from 'sharp';
import type { MediaStore } from '../../adapters/media-store';
import type { ServerContext } from '../../context';
import { inspections } from '../../models/inspections.table';
import { libraryFilePath, ownerOfPath } from '../access/media-paths';
import { visibleTo, type Caller } from '../access/policy';
import { openInspectionFile } from '../media/inspection-files';
import { notFound, Refusal } from '../refusal';

const LONG_SIDE_PX = 1920;
const PDF_TAIL_BYTES = 4096;

// Only these reach sharp, which would also draw an SVG. The head of the file is read as Latin-1.
const IMAGE_SIGNATURE = /^(\xFF\xD8\xFF|\x89PNG|RIFF.{4}WEBP)/s;

/** Stores an image or a PDF, whatever its name says, under a path that names its content. */
export async function storeLibraryFile(
  media: MediaStore,
  orgId: string,
  upload: Buffer,
): Promise<{ path: string }> {
  const { bytes, extension } = await prepare(upload);
  const path = libraryFilePath(orgId, `${createHash('sha256').update(bytes).digest('hex')}.${extension}`);
  await media.put(path, bytes);
  return { path };
}

/** A copy, so that the report's own photo stays as private as the report. */
export async function copyInspectionPhoto(ctx: ServerContext, caller: Caller, path: string) {
  const { db, media } = ctx;
  const { inspectionId } = ownerOfPath(path);
  const visible =
    inspectionId &&
    (await db.$count(inspections, and(eq(inspections.id, inspectionId), visibleTo(caller, inspections))));
  if (!visible || path.endsWith('.pdf')) throw notFound('path');
  const { stream } = await openInspectionFile(ctx, inspectionId, path);
  return storeLibraryFile(media, caller.orgId, await buffer(stream));
}

export async function isLibraryFile(media: MediaStore, orgId: string, path: string): Promise<boolean> {
  const file = ownerOfPath(path).orgId === orgId ? await media.open(path) : undefined;
  file?.stream.destroy();
  return file !== undefined;
}

async function prepare(upload: Buffer) {
  if (upload.length === 0) throw new Refusal(422, 'sheetFileEmpty', { field: 'file' });
  const head = upload.toString('latin1', 0, 1024);
  if (IMAGE_SIGNATURE.test(head)) return { bytes: await prepareImage(upload), extension: 'jpg' };
  if (!head.includes('%PDF-')) throw new Refusal(415, 'sheetFileType', { field: 'file' });
  await checkPdf(upload);
  return { bytes: upload, extension: 'pdf' };
}

/** Upright, on white, sized for a tablet. sharp writes no metadata, so the location goes too. */
async function prepareImage(upload: Buffer): Promise<Buffer> {
  const damaged = () => Promise.reject(new Refusal(422, 'sheetImageDamaged', { field: 'file' }));
  // Cameras write files that raise harmless warnings; errors and truncation are what count as damage.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const { width, height } = await image.metadata().catch(damaged);
  if (width * height > LIMITS.imagePixels) {
    throw new Refusal(413, 'photoPixels', {
      field: 'file',
      values: { megapixels: LIMITS.imagePixels / 1e6 },
    });
  }
  return image
    .resize(LONG_SIDE_PX, LONG_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82, chromaSubsampling: '4:4:4' })
    .toBuffer()
    .catch(damaged);
}

/** Opens the file with pdf.js, which the browser app reads it with too. */
async function checkPdf(upload: Buffer): Promise<void> {
  const damaged = new Refusal(422, 'sheetPdfDamaged', { field: 'file' });
  // A cut-off download often still opens, with its last pages blank.
  if (!upload.includes('%%EOF', Math.max(0, upload.length - PDF_TAIL_BYTES))) throw damaged;
  const { getResolvedPDFJS } = await import('unpdf');
  const loading = (await getResolvedPDFJS()).getDocument({ data: new Uint8Array(upload), verbosity: 0 });
  try {
    const pdf = await loading.promise;
    await Promise.all([pdf.getPage(1), pdf.getPage(pdf.numPages)]);
  } catch (error) {
    const locked = error instanceof Error && error.name === 'PasswordException';
    throw locked ? new Refusal(422, 'sheetPdfLocked', { field: 'file' }) : damaged;
  } finally {
    await loading.destroy();
  }
}
