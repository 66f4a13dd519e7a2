import { randomUUID } from 'node:crypto';
import { mkdir, open, opendir, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import { syncFolder, writeNewFile } from './durable-files';
import { isMediaPath, type MediaStore } from './media-store';

const ABANDONED_AFTER_MS = 60 * 60 * 1000;
const READ_BYTES = 256 * 1024;

const isAbsent = (error: unknown) =>
  error instanceof Error && 'code' in error && (error.code === 'ENOENT' || error.code === 'ENOTDIR');

/** Removes what a crash left half-written. Recent files may belong to another process on the same folder. */
async function sweep(folder: string) {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const file = await stat(path).catch(() => undefined);
    if (file && Date.now() - file.mtimeMs > ABANDONED_AFTER_MS) await rm(path, { force: true });
  }
}

export async function openDiskMediaStore(dataDir: string): Promise<MediaStore> {
  const root = join(dataDir, 'media');
  const incoming = join(dataDir, 'incoming');
  await mkdir(root, { recursive: true, mode: 0o700 });
  await mkdir(incoming, { recursive: true, mode: 0o700 });
  await syncFolder(dataDir);
  await sweep(incoming);

  function locate(path: string) {
    if (!isMediaPath(path)) throw new Error('Not a media path');
    return join(root, path);
  }

  // A folder is durable once its parent is synced. Writers share that work, and none runs ahead of it.
  const folders = new Map<string, Promise<void>>();
  function ensureFolder(folder: string): Promise<void> {
    if (folder === root) return Promise.resolve();
    let ready = folders.get(folder);
    if (!ready) {
      if (folders.size > 10_000) folders.clear();
      ready = ensureFolder(dirname(folder))
        .then(() => mkdir(folder, { recursive: true }))
        .then(() => syncFolder(dirname(folder)));
      ready.catch(() => folders.delete(folder));
      folders.set(folder, ready);
    }
    return ready;
  }

  return {
    async put(path, bytes) {
      const target = locate(path);
      const unfinished = join(incoming, randomUUID());
      try {
        await ensureFolder(dirname(target));
        await writeNewFile(unfinished, bytes);
        await rename(unfinished, target);
        await syncFolder(dirname(target));
      } catch (error) {
        await rm(unfinished, { force: true });
        throw error;
      }
    },

    async open(path) {
      try {
        const handle = await open(locate(path));
        const file = await handle.stat();
        if (file.isFile())
          return { size: file.size, stream: handle.createReadStream({ highWaterMark: READ_BYTES }) };
        await handle.close();
      } catch (error) {
        if (!isAbsent(error)) throw error;
      }
      return undefined;
    },

    remove: (path) => rm(locate(path), { force: true }),

    list: () => filesUnder(root),
  };

  async function* filesUnder(folder: string): AsyncGenerator<string> {
    for await (const entry of await opendir(folder)) {
      const path = join(folder, entry.name);
      if (entry.isDirectory()) yield* filesUnder(path);
      else yield relative(root, path).replaceAll(sep, '/');
    }
  }
}
