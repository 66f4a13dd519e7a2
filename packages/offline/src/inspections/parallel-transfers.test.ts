import { NetworkError, REQUEST_TIMEOUT_MS, routes } from '@loadgate/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS } from '../accounts/clock';
import { createTestTablet, openTestSite, submitInspection } from '../testing';
import { runTransfers } from './parallel-transfers';

const LATENCY_MS = 150;

/** Sends files of these sizes over a link that those under way share evenly, on a clock of its own. */
async function sendOverLink(sizes: number[], bytesPerMs: number, fails = (_index: number) => false) {
  const underWay = new Set<{ left: number; end: () => void }>();
  const log = [];
  let now = 0;
  let ended = false;
  const next = () => {
    const index = log.length;
    const send = () =>
      new Promise<boolean>((resolve) => {
        const [start, entry] = [now, { company: underWay.size, took: 0 }];
        log.push(entry);
        const end = () => {
          entry.took = now - start;
          resolve(!fails(index));
        };
        underWay.add({ left: sizes[index] + LATENCY_MS * Math.min(bytesPerMs, 100), end });
      });
    return index < sizes.length ? { size: sizes[index], alone: false, send } : undefined;
  };
  void runTransfers({ mostAtOnce: 4, now: () => now, next }).then(() => (ended = true));
  for (;;) {
    await new Promise(setImmediate);
    if (ended) return log;
    const step = Math.min(...[...underWay].map(({ left }) => left));
    now += (step * underWay.size) / bytesPerMs;
    for (const transfer of underWay)
      if ((transfer.left -= step) <= 0 && underWay.delete(transfer)) transfer.end();
  }
}

test('on any steady link, sharing it never brings a file near the timeout', async () => {
  const sizes = fc.array(fc.oneof(fc.integer({ min: 100, max: 9000 }), fc.integer({ min: 1e5, max: 2e6 })));
  await fc.assert(
    fc.asyncProperty(sizes, fc.constantFrom(5, 50, 300, 10_000), async (sizes, bytesPerMs) => {
      const log = await sendOverLink(sizes, bytesPerMs);
      expect(log).toHaveLength(sizes.length);
      for (const [index, { took }] of log.entries())
        if (log[index].company > 0 || log[index + 1]?.company > 0)
          expect(took).toBeLessThan(REQUEST_TIMEOUT_MS / 4);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a fast link carries four files at once, and one again after a failure', async () => {
  const companyOf = (log) => log.map(({ company }) => company);
  const sizes = Array(6).fill(400_000);
  expect(companyOf(await sendOverLink(sizes, 10_000))).toEqual([0, 0, 1, 2, 3, 0]);
  expect(companyOf(await sendOverLink(sizes, 10_000, (index) => index < 2))).toEqual([0, 0, 0, 0, 1, 2]);
});

/** The most records that were on their way at once, when a backlog of five went up. */
async function mostRecordsAtOnce({ clockOffset = 0, firstTriesFail = false, holdUntil = 0 }) {
  const { server, fleet, user } = await openTestSite();
  const tried = new Set();
  let [underWay, most] = [0, 0];
  const tablet = createTestTablet(async (route, request, token) => {
    if (route !== routes.inspections.submit || !tablet.online) return server.transport(route, request, token);
    if (firstTriesFail && tried.size < tried.add(request.body.id).size) throw new NetworkError();
    most = Math.max(most, ++underWay);
    // The first goes alone. The others wait for company, however slow the machine is to prepare it.
    const isFirst = server.state.inspections.size === 0;
    do await new Promise(setImmediate);
    while (!isFirst && most < holdUntil);
    return server.transport(route, request, token).finally(() => underWay--);
  });
  await tablet.open();
  await tablet.signIn(user);
  await tablet.setOnline(false);
  tablet.clockOffset = clockOffset;
  for (let count = 0; count < 5; count++) await submitInspection(tablet.device, fleet);
  await tablet.setOnline(true);
  await tablet.runTimers(2000);
  expect([server.state.inspections.size, tablet.device.queue.store.getState().pending]).toEqual([5, 0]);
  return most;
}

test("a backlog's records overlap, unless they have failed or will be dated by their arrival", async () => {
  expect(await mostRecordsAtOnce({ holdUntil: 4 })).toBe(4);
  expect(await mostRecordsAtOnce({ firstTriesFail: true })).toBe(1);
  expect(await mostRecordsAtOnce({ clockOffset: DAY_MS })).toBe(1);
});
