import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Resources } from '../context';
import { ignoreSetAside } from '../services/reports/pdf/set-aside';
import { ensurePdf } from '../services/reports/pdf/stored-pdf';
import { giveWayToRequests } from './give-way';

const PATIENCE_MS = 5000;
/** Each holds its report in memory. */
const AT_ONCE = 6;

/**
 * Makes a report's PDF. A long one goes on by itself while its job fails and comes back later to look,
 * so that the jobs behind it are not held up.
 */
export function createPdfJob(resources: Resources, stopping: AbortSignal) {
  const inTurn = pLimit(AT_ONCE);
  const begun = new Map<string, Promise<unknown>>();

  const make = (inspectionId: string) =>
    ensurePdf(resources, inspectionId)
      .catch(ignoreSetAside)
      .finally(() => begun.delete(inspectionId));

  return async ({ inspectionId }: { inspectionId: string }) => {
    await giveWayToRequests(stopping);
    const making = begun.get(inspectionId) ?? inTurn(make, inspectionId);
    begun.set(inspectionId, making);
    if ((await Promise.race([making, sleep(PATIENCE_MS, 'late', { ref: false })])) === 'late')
      throw new Error('The PDF is still being made');
  };
}
