import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { StartupError } from '../startup-error';

/** Takes an operating-system lock, which also ends when the process is killed. Returns its release. */
export function lockFolder(folder: string): () => void {
  const fd = openSync(join(folder, 'database.lock'), 'a+');
  if (tryLock(fd)) return () => closeSync(fd);
  closeSync(fd);
  throw new StartupError(
    `Another Loadgate process is using ${folder}. Stop it first, or set DATABASE_URL to share one database.`,
  );
}
