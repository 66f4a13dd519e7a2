import { tmpdir } from 'node:os';
import { typesetterOf } from '../adapters/typesetter';
import { withResourcesOrCopy } from '../resources';
import { hasOrganisation } from '../services/accounts/organisations';
import { checkMedia, updateReports } from '../services/backup/check-media';
import { describeFault } from '../services/media/cited-files';
import { requestUpdates } from '../services/backup/update-requests';
import { StartupError } from '../startup-error';

const showProgress = (step: string) => console.error(step);

export function checkCommand() {
  return withResourcesOrCopy(process.env, tmpdir(), showProgress, async (resources, isCopy) => {
    if (!(await hasOrganisation(resources.db)))
      throw new StartupError('There is nothing to check. Check DATA_DIR and DATABASE_URL.');
    const { checked, faulty, reportIds } = await checkMedia(
      resources,
      (file) => console.log(describeFault(file)),
      showProgress,
    );
    if (!isCopy)
      await updateReports(resources, reportIds, showProgress).finally(() => typesetterOf(resources).close());
    else if (reportIds.length > 0) await requestUpdates(resources.config.DATA_DIR, reportIds);

    console.log(`Files checked: ${checked}. Missing or damaged: ${faulty}.`);
    if (faulty > 0)
      throw new StartupError(
        'Tablets that still hold these photos and signatures will send them again, and PDFs are made again.\n' +
          "Copy any others from a backup's media folder, then check again.",
      );
  });
}
