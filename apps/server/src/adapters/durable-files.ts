import { open, readdir } from 'node:fs/promises';
import { join } from 'node:path';

async function syncPath(path: string, flags: string) {
  const handle = await open(path, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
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
