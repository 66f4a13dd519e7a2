import { dirname, resolve } from 'node:path';
import { replaceJobs } from '../jobs/boss';
import { withResources, withResourcesOrCopy } from '../resources';
import { hasOrganisation } from '../services/accounts/organisations';
import { faultyFilesOf, verifyBackup } from '../services/backup/backup-folder';
import { recordRestore } from '../services/backup/record-restore';
import { restoreBackup } from '../services/backup/restore';
import { writeBackup } from '../services/backup/write-backup';
import { describeFault, type CheckedFile } from '../services/media/cited-files';
import { StartupError } from '../startup-error';

interface Options {
  allowMissing: number;
  replace?: boolean;
}

const showProgress = (step: string) => console.error(step);

function showFaults(faulty: CheckedFile[]) {
  for (const file of faulty) console.log(describeFault(file));
  if (faulty.length > 0) console.log(`Cited files that the backup lacks: ${faulty.length}`);
}

export async function backupCommand(name: string, { allowMissing }: Options) {
  const folder = resolve(name);
  await withResourcesOrCopy(process.env, dirname(folder), showProgress, (resources) =>
    writeBackup(resources, folder, showProgress),
  );
  const faulty = await faultyFilesOf(folder, showProgress);
  showFaults(faulty);
  // The folder stays: one lost photo must not leave the operator with no backup at all.
  if (faulty.length > allowMissing)
    throw new StartupError(
      `The backup is incomplete. Is the media store mounted, and are DATA_DIR and S3_BUCKET right? All else is in ${folder}.\n` +
        `If these files are gone for good, add --allow-missing ${faulty.length} to back up or restore without them.`,
    );
  console.log(`Backed up to ${folder}`);
}

export async function restoreCommand(folder: string, { replace = false, allowMissing }: Options) {
  showProgress('Checking the backup');
  const backup = await verifyBackup(resolve(folder), showProgress);
  showFaults(backup.faulty);
  if (backup.faulty.length > allowMissing)
    throw new StartupError(
      `The backup is incomplete. Nothing was restored. To restore it without these files, add --allow-missing ${backup.faulty.length}`,
    );
  await withResources(process.env, async (resources) => {
    await replaceJobs(resources, await restoreBackup(resources, backup, replace, showProgress));
    console.log(`Restored the backup of ${backup.manifest.createdAt}`);
  });
}

export const recordRestoreCommand = () =>
  withResources(process.env, async ({ db }) => {
    if (!(await hasOrganisation(db)))
      throw new StartupError(
        'The database is empty, so nothing was recorded. Check DATA_DIR and DATABASE_URL.',
      );
    await db.transaction(recordRestore);
    console.log(
      'The restore is recorded. Tablets fetch their master data afresh, and send what was refused.',
    );
  });
