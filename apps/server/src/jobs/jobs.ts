import type { JobQueue, Resources } from '../context';

export function startJobs(_resources: Resources): Promise<JobQueue> {
  const nothing = () => Promise.resolve();
  return Promise.resolve({
    inspectionsAccepted: nothing,
    reportsCompleted: nothing,
    stop: nothing,
  });
}
