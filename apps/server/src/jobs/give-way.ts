import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

const SAMPLE_MS = 100;
/** Well under a full thread: a burst of uploads spends much of its time waiting for the disk. */
const BUSY = 0.25;
/** So that work still gets done on a server that is never quiet. */
const LONGEST_WAIT_MS = 5000;

/** Waits while this process is busy, for work that nobody is waiting for. */
export async function giveWayToRequests(stopping: AbortSignal): Promise<void> {
  for (let waited = 0; waited < LONGEST_WAIT_MS && !stopping.aborted; waited += SAMPLE_MS) {
    const before = performance.eventLoopUtilization();
    await sleep(SAMPLE_MS);
    if (performance.eventLoopUtilization(before).utilization < BUSY) return;
  }
}
