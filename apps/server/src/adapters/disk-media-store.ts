import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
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

function locate(root: string, path: string) {
  if (!isMediaPath(path)) throw new Error('Not a media path');
  return join(root, path);
}

/** Reads the media under a folder, and passes over what cannot be ours, such as a disk's `lost+found`. */
export function readFolder(root: string): Pick<MediaStore, 'open' | 'list'> {
  async function* filesUnder(folder: string): AsyncGenerator<string> {
    for await (const entry of await opendir(folder)) {
      if (!isMediaPath(entry.name)) continue;
      const path = join(folder, entry.name);
      if (entry.isDirectory()) yield* filesUnder(path);
      else yield relative(root, path).replaceAll(sep, '/');
    }
  }

  return {
    async open(path) {
      try {
        const handle = await open(locate(root, path));
        const file = await handle.stat();
        if (file.isFile())
          return { size: file.size, stream: handle.createReadStream({ highWaterMark: READ_BYTES }) };
        await handle.close();
      } catch (error) {
        if (!isAbsent(error)) throw error;
      }
      return undefined;
    },

    list: () => filesUnder(root),
  };
}

/** Answered like a failing disk: 503, and the tablet keeps its file and tries again. */
const unmounted = (root: string) =>
  Object.assign(
    new Error(`${root} is empty. Mount it or, if it is lost for good, run loadgate check and then restart.`),
    {
      code: 'EIO',
    },
  );

export async function openDiskMediaStore(dataDir: string): Promise<MediaStore> {
  const root = join(dataDir, 'media');
  // Inside the store, which may be a disk of its own: a file cannot be renamed from one disk to another.
  const incoming = join(root, '.incoming');
  await mkdir(root, { recursive: true, mode: 0o700 });
  await syncFolder(dataDir);
  let holdsFiles = existsSync(incoming);
  if (holdsFiles) await sweep(incoming);

  /** An empty folder that should hold files is a mount point without its disk, which would hide what is written now. */
  async function ensureIncoming() {
    if (existsSync(incoming)) return;
    if (holdsFiles && !(await readdir(root)).some(isMediaPath)) throw unmounted(root);
    await mkdir(incoming, { recursive: true, mode: 0o700 });
    holdsFiles = true;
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

  async function moveIn(unfinished: string, target: string) {
    await ensureFolder(dirname(target));
    await rename(unfinished, target);
    await syncFolder(dirname(target));
  }

  return {
    ...readFolder(root),
    expectFiles: () => void (holdsFiles = true),

    async put(path, bytes) {
      const target = locate(root, path);
      const unfinished = join(incoming, randomUUID());
      try {
        await ensureIncoming();
        await writeNewFile(unfinished, bytes);
        await moveIn(unfinished, target).catch((error: unknown) => {
          if (!isAbsent(error)) throw error;
          // A folder that was made earlier has been deleted.
          folders.clear();
          return moveIn(unfinished, target);
        });
      } catch (error) {
        await rm(unfinished, { force: true });
        throw isAbsent(error) ? unmounted(root) : error;
      }
    },

    remove: (path) => rm(locate(root, path), { force: true }),
  };
}
