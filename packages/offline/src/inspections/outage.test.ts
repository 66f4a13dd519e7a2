import { expect, test } from 'vitest';
import { openTestSite, submitInspection } from '../testing';

async function submitWith(link: { online?: boolean; serverDown?: boolean }) {
  const { tablet, fleet } = await openTestSite();
  Object.assign(tablet, link);
  const id = await submitInspection(tablet.device, fleet);
  return { tablet, id, upload: () => tablet.device.queue.store.getState().mine[0] };
}

test('with the network up and the server down, five attempts end in "Sync failed", and it still resumes unaided', async () => {
  const { tablet, id, upload } = await submitWith({ serverDown: true });
  await tablet.runTimers(20_000);
  expect(tablet.device.network.getState()).toMatchObject({ online: false, serverUnreachable: true });
  expect(upload()).toMatchObject({ state: 'waiting', cause: 'unreachable' });
  await tablet.runTimers(5000);
  expect(upload()).toMatchObject({ state: 'failed', cause: 'unreachable' });

  await tablet.device.queue.retry(id);
  expect(upload().state).toBe('waiting');
  await tablet.runTimers(30_000);
  expect(upload().state).toBe('failed');

  tablet.serverDown = false;
  await tablet.runTimers(5000);
  expect(upload().state).toBe('synced');
});

test('time with no network uses no attempt', async () => {
  const { tablet, upload } = await submitWith({ online: false });
  await tablet.runTimers(120_000);
  expect(tablet.device.network.getState()).toMatchObject({ online: false, serverUnreachable: false });
  expect(upload()).toMatchObject({ state: 'waiting', cause: null });
});
