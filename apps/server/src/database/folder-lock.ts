import { closeSync, existsSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock, waitForLock } from 'fs-native-extensions';
import { StartupError } from '../startup-error';

// These are operating-system locks, which also end when their process is killed.

const checkpointLock = (folder: string) => join(folder, 'checkpoint.lock');

export class FolderInUse extends StartupError {}

function tryLockFile(path: string) {
  const fd = openSync(path, 'a+');
  if (tryLock(fd)) return () => closeSync(fd);
  closeSync(fd);
  return undefined;
}

/** Admits one process to the embedded database. Returns the lock's release. */
export function lockFolder(folder: string): () => void {
  const release = tryLockFile(join(folder, 'database.lock'));
  if (!release)
    throw new FolderInUse(
      `Another Loadgate process is using ${folder}. Stop it first, or set DATABASE_URL to share one database.`,
    );
  // Made here, so that it belongs to the server's user and not to whoever takes a backup.
  closeSync(openSync(checkpointLock(folder), 'a'));
  return release;
}

/** Skips the work while the database is being copied. */
export async function unlessBeingCopied(folder: string, work: () => Promise<void>) {
  const release = tryLockFile(checkpointLock(folder));
  if (release) await work().finally(release);
}

/** For whoever copies the database. Returns the lock's release. */
export async function holdOffCheckpoints(folder: string): Promise<() => void> {
  // A server of release 0.2.0 or earlier knows no such lock.
  if (!existsSync(checkpointLock(folder))) return () => undefined;
  const fd = openSync(checkpointLock(folder), 'r');
  await waitForLock(fd, { shared: true });
  return () => closeSync(fd);
}
