import type { Db } from '../../database/connection';
import { upgradeChecks } from '../checks/upgrade-checks';
import { upgradeDefects } from '../defects/upgrade-defects';
import { updateStoredKeys } from '../master-data/stored-keys';
import { upgradeFlags } from '../reports/upgrade-flags';

/** Converts what an earlier release stored, where SQL alone cannot. Defects come last, since they need their checks. */
export async function upgradeStoredData(tx: Db, progress: (step: string) => void) {
  await updateStoredKeys(tx, progress);
  await upgradeChecks(tx, progress);
  await upgradeFlags(tx, progress);
  await upgradeDefects(tx, progress);
}
