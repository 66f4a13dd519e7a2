import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { StartupError } from '../startup-error';
import { faultCode } from './database-faults';
import { holdOffCheckpoints } from './folder-lock';

// The files of a running PostgreSQL can be copied one by one, as `pg_basebackup` does. Whoever opens the copy replays
// the log from the last checkpoint, which mends every page that changed meanwhile. So the log is copied last, and no
// checkpoint may end during the copy: it would move that starting point, and drop the log before it.

const LOG_FOLDER = 'pg_wal';
/** Names the last checkpoint. */
const CONTROL_FILE = 'global/pg_control';
const ATTEMPTS = 5;

/** The engine may drop a table's file at any time, and its log says so. */
function ignoreVanished(error: unknown) {
  if (faultCode(error) !== 'ENOENT') throw error;
}

async function copyTree(from: string, to: string) {
  await mkdir(to, { recursive: true });
  const entries = await readdir(from, { withFileTypes: true });
  for (const entry of entries.filter(({ name }) => name !== LOG_FOLDER)) {
    const copy = entry.isDirectory() ? copyTree : copyFile;
    await copy(join(from, entry.name), join(to, entry.name)).catch(ignoreVanished);
  }
}

async function copyCluster(from: string, to: string): Promise<boolean> {
  const before = await readFile(join(from, CONTROL_FILE));
  await rm(to, { recursive: true, force: true });
  await copyTree(from, to);
  await copyTree(join(from, LOG_FOLDER), join(to, LOG_FOLDER));
  return before.equals(await readFile(join(from, CONTROL_FILE)));
}

/** Copies the embedded database from under a running server, which is not asked and does not wait. */
export async function copyEmbedded(dataDir: string, copyDir: string) {
  const cluster = join(dataDir, 'database');
  if (!existsSync(cluster)) throw new StartupError('The server is still creating its database. Try again.');
  const release = await holdOffCheckpoints(dataDir);
  try {
    // The engine still makes a checkpoint of its own when it stops, or after very many writes.
    for (let attempt = 0; attempt < ATTEMPTS; attempt++)
      if (await copyCluster(cluster, join(copyDir, 'database'))) return;
  } finally {
    release();
  }
  throw new StartupError('The database changes too fast to be copied. Try again at a quieter time.');
}
