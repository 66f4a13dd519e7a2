import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { replaceJobs } from '../jobs/boss';
import { organisations } from '../models/accounts.table';
import { restores } from '../models/restores.table';
import { withResources } from '../resources';
import { verifyBackup } from '../services/backup/backup-folder';
import { restoreBackup } from '../services/backup/restore';
import { writeBackup } from '../services/backup/write-backup';
import { createTestDatabase } from './test-database';
import { startTestServer } from './test-server';

const quiet = () => undefined;

export type RestorableServer = Awaited<ReturnType<typeof startRestorableServer>>;

/** A server of its own, which can be stopped, put back to its last backup and started at the same address. */
export async function startRestorableServer() {
  const database = await createTestDatabase();
  let running = await startTestServer(database.env);
  const { url } = running;
  let [folder, backups] = ['', 0];

  return {
    url,
    createOrg: () => running.createOrg(),
    get ctx() {
      return running.ctx;
    },

    async backUp() {
      folder = join(database.env.DATA_DIR, `backup-${++backups}`);
      await writeBackup(running.ctx, folder, quiet);
    },

    /** `unrecorded` leaves no trace of the restore, as when a disk's snapshot or a dump is put back. */
    async restore({ unrecorded = false } = {}) {
      await running.close();
      await withResources({ ...database.env, LOG_LEVEL: 'warn' }, async (resources) => {
        const { db } = resources;
        const before = await db.select().from(organisations);
        await replaceJobs(resources, await restoreBackup(resources, await verifyBackup(folder), true, quiet));
        if (!unrecorded) return;
        await db.delete(restores);
        for (const { id, syncEpoch } of before)
          await db.update(organisations).set({ syncEpoch }).where(eq(organisations.id, id));
      });
      running = await startTestServer({ ...database.env, PORT: new URL(url).port });
    },

    close: () => running.close().then(database.drop),
  };
}
