import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { and, eq } from 'drizzle-orm';
import type { MediaStore } from '../../adapters/media-store';
import { typesetterOf } from '../../adapters/typesetter';
import type { ServerContext } from '../../context';
import { inspections } from '../../models/inspections.table';
import { libraryFilePath, ownerOfPath } from '../access/media-paths';
import { visibleTo, type Caller } from '../access/policy';
import { openInspectionFile } from '../media/inspection-files';
import { notFound } from '../support/request-error';
import { prepareUpload } from './prepare-upload';

/** Under a path that names its content. */
export async function storeLibraryFile(
  media: MediaStore,
  orgId: string,
  { bytes, extension }: { bytes: Uint8Array; extension: string },
): Promise<{ path: string }> {
  const path = libraryFilePath(orgId, `${createHash('sha256').update(bytes).digest('hex')}.${extension}`);
  await media.put(path, bytes);
  return { path };
}

export const uploadToLibrary = async (ctx: ServerContext, orgId: string, upload: Buffer) =>
  storeLibraryFile(ctx.media, orgId, await prepareUpload(typesetterOf(ctx), upload));

/** A copy, so that the report's own photo stays as private as the report. */
export async function copyInspectionPhoto(ctx: ServerContext, caller: Caller, path: string) {
  const { db } = ctx;
  const { inspectionId } = ownerOfPath(path);
  const visible =
    inspectionId &&
    (await db.$count(inspections, and(eq(inspections.id, inspectionId), visibleTo(caller, inspections))));
  if (!visible || path.endsWith('.pdf')) throw notFound('path');
  const { stream } = await openInspectionFile(ctx, inspectionId, path);
  return uploadToLibrary(ctx, caller.orgId, await buffer(stream));
}

export async function isLibraryFile(media: MediaStore, orgId: string, path: string): Promise<boolean> {
  const file = ownerOfPath(path).orgId === orgId ? await media.open(path) : undefined;
  file?.stream.destroy();
  return file !== undefined;
}
