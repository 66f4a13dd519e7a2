import { buffer } from 'node:stream/consumers';
import { readImageHeader } from '../../../adapters/image-header';
import type { MediaStore } from '../../../adapters/media-store';
import { SMALL_TASK_BYTES, type Typesetter } from '../../../adapters/typesetter';
import { PICTURES_AT_ONCE } from '../../../adapters/typesetter-process';

/** A larger file is read only when its turn comes. The app's own photos are at most half of this. */
const READ_AHEAD_BYTES = 4 * 2 ** 20;

async function open(media: MediaStore, path: string) {
  const file = await media.open(path);
  // The PDF is stored for good, so it waits for the file rather than go without.
  if (!file) throw new Error(`The media store has lost ${path}`);
  return file;
}

async function readIfSmall(media: MediaStore, path: string) {
  const { size, stream } = await open(media, path);
  if (size <= READ_AHEAD_BYTES) return buffer(stream);
  stream.destroy();
  return undefined;
}

/** Small JPEGs by path, for each picture that can be decoded. As many are shrunk together as fit in a small task. */
export async function shrinkPictures(
  wanted: [path: string, pixels: number][],
  media: MediaStore,
  typesetter: Typesetter,
) {
  const shrunk = new Map<string, Uint8Array>();
  let batch: { path: string; bytes: Uint8Array; pixels: number }[] = [];
  let batchBytes = 0;

  async function shrinkBatch() {
    if (batch.length === 0) return;
    const results = await typesetter.run({ name: 'shrink', args: [batch] }, batchBytes);
    batch.forEach(({ path }, index) => results[index] && shrunk.set(path, results[index]));
    [batch, batchBytes] = [[], 0];
  }

  async function withHeader(bytes: Uint8Array) {
    return { bytes, header: await readImageHeader(bytes) };
  }

  for (let start = 0; start < wanted.length; start += PICTURES_AT_ONCE) {
    const next = wanted.slice(start, start + PICTURES_AT_ONCE);
    const ahead = await Promise.all(
      next.map(([path]) => readIfSmall(media, path).then((bytes) => bytes && withHeader(bytes))),
    );
    for (const [index, [path, pixels]] of next.entries()) {
      const { bytes, header } =
        ahead[index] ?? (await withHeader(await buffer((await open(media, path)).stream)));
      if (!header || header.isTooLong) continue;
      if (batchBytes + header.bytesToShrink > SMALL_TASK_BYTES) await shrinkBatch();
      batch.push({ path, bytes, pixels });
      batchBytes += header.bytesToShrink;
    }
    await shrinkBatch();
  }
  return shrunk;
}
