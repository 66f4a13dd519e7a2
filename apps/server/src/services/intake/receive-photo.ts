import { createHash } from 'node:crypto';
import { LIMITS } from '@loadgate/shared';
import { imageMeta } from 'image-meta';
import { perServer, type ServerContext } from '../../context';
import { inspectionFilePath } from '../access/media-paths';
import { type Caller, worksIn } from '../access/policy';
import { createBatcher } from '../batcher';
import { notFound, Refusal } from '../refusal';
import { type FileKey, markReceived, readListings, type ReceivedPaths } from './listed-files';

const EXTENSIONS = ['jpg', 'png', 'webp'];

const batchers = perServer((ctx: ServerContext) => ({
  readListing: createBatcher({
    run: (keys: FileKey[]) => readListings(ctx.db, keys),
    maxItems: 200,
    maxRunning: 2,
  }),
  mark: createBatcher({
    run: (files: ReceivedPaths[]) => markReceived(ctx, files),
    maxItems: 200,
    maxRunning: 1,
  }),
}));

function requireHash(field: string, bytes: Buffer | undefined, listed: string | null) {
  const actual = bytes ? createHash('sha256').update(bytes).digest('hex') : null;
  if (actual === listed) return;
  if (!bytes) throw new Refusal(422, 'photoMismatch', { fields: { [field]: (t) => t('field.required') } });
  throw new Refusal(422, listed ? 'photoMismatch' : 'photoNotListed', { field });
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
  if (!image?.height || !extension) throw new Refusal(415, 'photoFormat', { field });
  if (image.width * image.height > LIMITS.imagePixels) {
    throw new Refusal(413, 'photoPixels', { field, values: { megapixels: LIMITS.imagePixels / 1e6 } });
  }
  return extension;
}

/** Stores a photo or signature that an inspection lists. Bytes and record are both durable before this resolves. */
export async function receivePhoto(
  ctx: ServerContext,
  caller: Caller,
  key: FileKey,
  { original, annotated }: { original: Buffer; annotated?: Buffer },
) {
  const { readListing, mark } = batchers(ctx);
  const { orgId, branchId, sha256, annotatedSha256, received } = await readListing(key);
  if (!orgId || !branchId || !worksIn(caller, { orgId, branchId })) throw notFound('inspectionId');
  if (!sha256) throw new Refusal(422, 'photoNotListed', { field: 'id' });
  requireHash('original', original, sha256);
  requireHash('annotated', annotated, annotatedSha256);
  if (received) return;

  const originalPath = inspectionFilePath(key.inspectionId, `${key.id}.${extensionOf('original', original)}`);
  const annotatedPath =
    annotated &&
    inspectionFilePath(key.inspectionId, `${key.id}-annotated.${extensionOf('annotated', annotated)}`);
  await Promise.all([
    ctx.media.put(originalPath, original),
    annotated && annotatedPath && ctx.media.put(annotatedPath, annotated),
  ]);
  await mark({ ...key, originalPath, annotatedPath });
}
