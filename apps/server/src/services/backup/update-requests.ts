import { randomUUID } from 'node:crypto';
import { chmod, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { idSchema } from '@loadgate/shared';
import type { Resources } from '../../context';
import { updateReport } from './check-media';

// Only the server may write to the embedded database while it runs. So `loadgate check` leaves the ids of the reports
// to update in a file in the data folder. The server reads their media for itself, and trusts nothing else in it.

const SUFFIX = '.reports-to-update';
const LOOK_EVERY_MS = 2000;

export async function requestUpdates(dataDir: string, inspectionIds: string[]) {
  const unfinished = join(dataDir, randomUUID());
  await writeFile(unfinished, inspectionIds.join('\n'));
  // The command may run as root, and the server as the folder's owner.
  await chmod(unfinished, 0o644);
  await rename(unfinished, unfinished + SUFFIX);
}

async function serveRequests(resources: Resources, stopping: AbortSignal) {
  const { config } = resources;
  for (const name of (await readdir(config.DATA_DIR)).filter((entry) => entry.endsWith(SUFFIX))) {
    const path = join(config.DATA_DIR, name);
    for (const id of (await readFile(path, 'utf8')).split('\n')) {
      // The file stays for the next start.
      if (stopping.aborted) return;
      if (idSchema.safeParse(id).success) await updateReport(resources, id);
    }
    await rm(path);
  }
}

/** Returns how to stop. */
export function watchForUpdateRequests(resources: Resources): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  async function watch() {
    while (resources.database.embedded && !signal.aborted) {
      await serveRequests(resources, signal).catch((err: unknown) =>
        resources.log.warn({ err }, 'cannot read the results of a check'),
      );
      await sleep(LOOK_EVERY_MS, undefined, { signal }).catch(() => undefined);
    }
  }
  const watching = watch();
  return () => {
    stopping.abort();
    return watching;
  };
}
