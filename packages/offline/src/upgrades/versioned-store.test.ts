import { expect, test } from 'vitest';
import { detailsOf, openTestSite, submitInspection } from '../testing';
import { createDisk, storesOn } from '../testing/memory-storage';
import { singleTab } from '../tasks';
import { UPGRADE_STEPS } from './steps';
import { createVersionedStore, VERSION_KEY } from './versioned-store';

const NEWER = JSON.stringify({ done: UPGRADE_STEPS.length, begun: UPGRADE_STEPS.length + 1 });

/** An offline tablet with a draft and a queued inspection, stored as 0.1.0 did, with search texts that find nothing. */
async function oldTablet() {
  const site = await openTestSite();
  const { tablet, user, fleet } = site;
  await tablet.setOnline(false);
  await submitInspection(tablet.device, fleet);
  tablet.device.drafts.create(detailsOf(fleet));
  await tablet.settle();
  tablet.kill();

  const { records } = tablet.disk;
  records.delete(VERSION_KEY);
  const { timezones: _timezones, ...account } = JSON.parse(records.get(`account/${user.id}`));
  records.set(`account/${user.id}`, JSON.stringify(account));
  for (const [key, text] of [...records].filter(([key]) => key.includes('/master-'))) {
    records.delete(key);
    const old = key.endsWith('/head')
      ? text
      : JSON.stringify(JSON.parse(text).map((row) => row.with(3, '\n?\n')));
    records.set(key.replace(/^cache\/[^/]+/, `cache/${user.id}`), old);
  }
  const holdsOwnCopy = () => [...records.keys()].some((key) => key.startsWith(`cache/${user.id}/master-`));
  return { ...site, holdsOwnCopy };
}

function expectWork({ session, queue, drafts }) {
  const { timezones, activeBranch } = session.store.getState();
  expect(timezones).toEqual({ [activeBranch.id]: activeBranch.timezone });
  expect(queue.store.getState()).toMatchObject({ pending: 1, unreadable: 0 });
  expect(drafts.stored.all()).toHaveLength(1);
}

function expectWhole(device) {
  expectWork(device);
  expect(device.master.store.getState().vehicles.search('ab 123')).toMatchObject([{ plate: 'AB-123-CD' }]);
}

test('an old store opens whole with no network, in two tabs at once, and is upgraded only once', async () => {
  const { tablet, holdsOwnCopy } = await oldTablet();
  const tabs = await Promise.all([tablet.open(), tablet.open()]);
  await tablet.runTimers(15_000);
  tabs.forEach(expectWhole);
  expect(holdsOwnCopy()).toBe(false);

  const written = [];
  tablet.disk.onAccess = ({ kind, key }) => void (kind === 'write' && written.push(key));
  expectWhole(await tablet.restart());
  expect(written).toEqual([]);
});

test('fields that the older app dropped from synced records arrive with the first sync after its update', async () => {
  const { tablet, fleet } = await oldTablet();
  const { records } = tablet.disk;
  for (const [key, text] of records)
    if (key.includes('/master-')) records.set(key, text.replaceAll('"type":', '"dropped":'));
  const { master } = await tablet.restart();
  const vehicle = () => master.store.getState().vehicles.get(fleet.vehicle.id);
  expect(vehicle()).toMatchObject({ plate: 'AB-123-CD' });
  expect(vehicle().type).toBeUndefined();

  await tablet.setOnline(true);
  await tablet.runTimers(15_000);
  expect(vehicle().type).toBe(fleet.vehicle.type);
});

test('an upgrade killed at any write goes on at the next start', async () => {
  let killed = true;
  let writes = 0;
  for (; killed; writes++) {
    const { tablet } = await oldTablet();
    let left = writes;
    tablet.disk.onAccess = ({ kind }) => kind === 'write' && left-- === 0 && tablet.kill();
    await tablet.open();
    killed = !tablet.isRunning;
    tablet.disk.onAccess = undefined;
    expectWhole(await tablet.restart());
  }
  expect(writes).toBeGreaterThan(5);
});

test('on a full disk the work opens, nothing is removed, and the upgrade ends once there is room', async () => {
  const { tablet, holdsOwnCopy } = await oldTablet();
  tablet.disk.full = true;
  expectWork(await tablet.restart());
  await tablet.runTimers(15_000);
  expect(holdsOwnCopy()).toBe(true);

  tablet.disk.full = false;
  await tablet.runTimers(3_600_000);
  expectWhole(tablet.device);
  expect(holdsOwnCopy()).toBe(false);
});

test('a damaged record is left as it is, and stops no upgrade', async () => {
  const { tablet } = await oldTablet();
  tablet.disk.records.set('account/damaged', '{"id');
  expectWhole(await tablet.restart());
  expect(tablet.disk.records.get('account/damaged')).toBe('{"id');
});

test("an app leaves a newer version's store untouched, and says why it does not start", async () => {
  const { tablet, server } = await oldTablet();
  tablet.disk.records.set(VERSION_KEY, NEWER);
  const before = structuredClone({ ...tablet.disk });
  const calls = server.calls.length;
  await tablet.restart();
  await tablet.setOnline(true);
  await tablet.runTimers(3_600_000);
  expect(tablet.device.session.store.getState()).toMatchObject({ status: 'restoring', storeIsNewer: true });
  expect(tablet.disk).toEqual(before);
  expect(server.calls).toHaveLength(calls);
});

test('an open tab stops writing once a newer one has begun to upgrade the store', async () => {
  const { tablet } = await oldTablet();
  const { session, records } = await tablet.restart();
  const disk = storesOn(tablet.disk, () => undefined);
  const tabs = { ...singleTab(), announce: tablet.announce };
  await createVersionedStore(disk.records, tabs, [...UPGRADE_STEPS, { rewrites: [] }]).upgrade();
  await tablet.settle();
  expect(session.store.getState()).toMatchObject({ status: 'restoring', storeIsNewer: true });
  await expect(records.set('draft/late', '{}')).rejects.toThrow();
});

test('steps run in order, from where the store stands', async () => {
  const { records } = storesOn(createDisk(), () => undefined);
  const adding = (name) => ({ rewrites: [{ keys: /^note\//, rewrite: (names) => [...names, name] }] });
  await createVersionedStore(records, singleTab(), [adding('first')]).upgrade();
  await records.set('note/a', '[]');
  await createVersionedStore(records, singleTab(), ['first', 'second', 'third'].map(adding)).upgrade();
  expect(await records.get('note/a')).toBe('["second","third"]');
});
