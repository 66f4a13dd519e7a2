import { closeSync, fsync, open, openSync, writeFile } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

// Handing a call to another thread costs more than most calls do, so only those that wait for the disk go there.
const flush = promisify(fsync);
const create = promisify(open);
const write = promisify(writeFile);

async function syncPath(path: string, flags: string) {
  const descriptor = openSync(path, flags);
  try {
    await flush(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** The path must be unused. Opened for synchronous writing, the file is on the disk when the write returns. */
export async function writeNewFile(path: string, bytes: Uint8Array) {
  const descriptor = await create(path, 'as');
  try {
    await write(descriptor, bytes);
  } finally {
    closeSync(descriptor);
  }
}

/** Makes a folder's entries, such as a rename, survive a power cut. Windows does so by itself. */
export async function syncFolder(folder: string) {
  if (process.platform !== 'win32') await syncPath(folder, 'r');
}

export async function syncTree(folder: string): Promise<void> {
  const entries = await readdir(folder, { withFileTypes: true });
  await Promise.all(
    entries.filter((entry) => entry.isFile()).map(({ name }) => syncPath(join(folder, name), 'r+')),
  );
  for (const { name } of entries.filter((entry) => entry.isDirectory())) await syncTree(join(folder, name));
  await syncFolder(folder);
}
