import { resolve } from 'node:path';
import { replaceJobs } from '../jobs/boss';
import { withResources } from '../resources';
import { verifyBackup } from '../services/backup/backup-folder';
import { restoreBackup } from '../services/backup/restore';
import { writeBackup } from '../services/backup/write-backup';

const showProgress = (step: string) => console.error(step);

export function backupCommand(folder: string) {
  return withResources(process.env, async (resources) => {
    await writeBackup(resources, resolve(folder), showProgress);
    console.log(`Backed up to ${resolve(folder)}`);
  });
}

export async function restoreCommand(folder: string, { replace = false }: { replace?: boolean }) {
  showProgress('Checking the backup');
  const backup = await verifyBackup(resolve(folder));
  await withResources(process.env, async (resources) => {
    await replaceJobs(resources, await restoreBackup(resources, backup, replace, showProgress));
    console.log(`Restored the backup of ${backup.manifest.createdAt}`);
  });
}
