import { createHash } from 'node:crypto';
import { LIMITS, type PhotoUpload } from '@loadgate/shared';
import { imageMeta } from 'image-meta';
import { perServer, type ServerContext } from '../../context';
import { inspectionFilePath } from '../access/media-paths';
import { type Caller, worksIn } from '../access/policy';
import { createBatcher } from '../support/batcher';
import { notFound, RequestError } from '../support/request-error';
import { type FileKey, isIgnored, markReceived, readListings, type ReceivedPaths } from './listed-files';

const EXTENSIONS = ['jpg', 'png', 'webp'];

const batchers = perServer((ctx: ServerContext) => ({
  readListing: createBatcher({
    run: (keys: FileKey[]) => readListings(ctx.db, keys),
    maxItems: 200,
    maxRunning: 2,
  }),
  mark: createBatcher({
    run: (requests: ReceivedPaths[][]) => markReceived(ctx, requests.flat()).then(() => requests),
    maxItems: 64,
    maxRunning: 1,
  }),
}));

function requireHash(field: string, bytes: Buffer | undefined, listed: string | null) {
  const actual = bytes ? createHash('sha256').update(bytes).digest('hex') : null;
  if (actual === listed) return;
  if (!bytes)
    throw new RequestError(422, 'photoMismatch', { fields: { [field]: (t) => t('field.required') } });
  throw new RequestError(422, listed ? 'photoMismatch' : 'photoNotListed', { field });
}

/** Reads only the image's header, so a file that would unpack to gigabytes costs nothing. */
function headerOf(bytes: Buffer) {
  try {
    return imageMeta(bytes);
  } catch {
    return undefined;
  }
}

function extensionOf(field: string, bytes: Buffer): string {
  const image = headerOf(bytes);
  const extension = EXTENSIONS.find((known) => known === image?.type);
  if (!image?.height || !extension) throw new RequestError(415, 'photoFormat', { field });
  if (image.width * image.height > LIMITS.imagePixels) {
    throw new RequestError(413, 'photoPixels', { field, values: { megapixels: LIMITS.imagePixels / 1e6 } });
  }
  return extension;
}

type Upload = PhotoUpload<{ bytes: Buffer } | undefined>;

/** Refuses a file unless the caller may send it and it is the one listed. */
async function check(
  ctx: ServerContext,
  caller: Caller,
  inspectionId: string,
  { id, original, annotated }: Upload,
) {
  const listed = await batchers(ctx).readListing({ inspectionId, id });
  const { orgId, branchId } = listed;
  if (!orgId || !branchId || !worksIn(caller, { orgId, branchId })) throw notFound('inspectionId');
  if (!listed.sha256 && (await isIgnored(ctx.db, { inspectionId, id }))) return [];
  if (!listed.sha256) throw new RequestError(422, 'photoNotListed', { field: 'id' });
  requireHash('original', original?.bytes, listed.sha256);
  requireHash('annotated', annotated?.bytes, listed.annotatedSha256);
  if (!original) return [];

  const placed = (field: string, name: string, bytes: Buffer) => ({
    path: inspectionFilePath(inspectionId, `${name}.${extensionOf(field, bytes)}`),
    bytes,
  });
  return {
    id,
    original: placed('original', id, original.bytes),
    annotated: annotated && placed('annotated', `${id}-annotated`, annotated.bytes),
  };
}

/** Stores photos and signatures that an inspection lists, all or none. Bytes and records are durable before this resolves. */
export async function receivePhotos(
  ctx: ServerContext,
  caller: Caller,
  inspectionId: string,
  uploads: Upload[],
) {
  const checked = (
    await Promise.all(uploads.map((upload) => check(ctx, caller, inspectionId, upload)))
  ).flat();
  if (checked.length === 0) return;
  const files = checked.flatMap(({ original, annotated }) => (annotated ? [original, annotated] : original));
  // Also those that arrived before: the stored copy may have been lost or damaged unnoticed.
  await Promise.all(files.map(({ path, bytes }) => ctx.media.put(path, bytes)));
  await batchers(ctx).mark(
    checked.map(({ id, original, annotated }) => ({
      inspectionId,
      id,
      originalPath: original.path,
      annotatedPath: annotated?.path,
    })),
  );
}
