import { NetworkError, routes } from '@loadgate/shared';
import { expect, test } from 'vitest';
import { createDevice } from '../device';
import { submitInspection } from '../testing/sample-inspection';
import { openTestSite } from '../testing/test-site';

const heard = (device) => device.queue.store.getState().lateVerdicts;

/** A pass waits on a tablet with no network, while a manager blocks its truck. */
async function clearBlockedTruck(build = createDevice) {
  const site = await openTestSite({ build });
  const { tablet, fleet, api } = site;
  await tablet.setOnline(false);
  const id = await submitInspection(tablet.device, fleet);
  await api.vehicles.update({ params: fleet.vehicle, body: { ...fleet.vehicle, blockedReason: 'Recall' } });
  return { ...site, id };
}

test('a worse result comes with its reasons, in every tab and after a restart, until it is dismissed', async () => {
  const { tablet, id } = await clearBlockedTruck();
  const otherTab = await tablet.open();
  await tablet.setOnline(true);
  const refusal = { id, result: 'fail', findings: [{ kind: 'block', comment: 'Recall' }] };
  for (const tab of [tablet.device, otherTab])
    expect(heard(tab)).toMatchObject([{ ...refusal, lateVerdict: { shown: 'pass' } }]);

  tablet.online = false;
  await tablet.restart();
  await tablet.device.clearCache();
  expect(heard(tablet.device)).toMatchObject([refusal]);
  expect(await tablet.device.outbox.report(id)).toMatchObject({ ...refusal, deviceResult: 'pass' });

  await tablet.device.queue.dismissLateVerdict(id);
  expect(heard(await tablet.restart())).toEqual([]);
});

test("the branch's staff hear of a refusal until one has read it, its author in any case, and nobody else", async () => {
  const { tablet, server, user, fleet, id } = await clearBlockedTruck();
  await tablet.setOnline(true);
  const heardBy = async (someone) => {
    await tablet.signIn(someone);
    return heard(tablet.device).map((inspection) => inspection.id);
  };
  expect(await heardBy(server.addUser('carrier', { carrierId: fleet.carrier.id }))).toEqual([]);
  expect(await heardBy(server.addUser('inspector', { branchIds: [] }))).toEqual([]);
  expect(await heardBy(server.addUser('inspector'))).toEqual([id]);
  await tablet.device.queue.dismissLateVerdict(id);
  expect(await heardBy(server.addUser('inspector'))).toEqual([]);
  expect(await heardBy(user)).toEqual([id]);
});

test('a report that cannot be fetched holds up neither the refusal nor the files, and the reasons follow', async () => {
  let dropsReports = true;
  const { tablet } = await clearBlockedTruck((platform) =>
    createDevice({
      ...platform,
      connect:
        (...address) =>
        (route, ...request) =>
          dropsReports && route === routes.reports.get
            ? Promise.reject(new NetworkError('Dropped'))
            : platform.connect(...address)(route, ...request),
    }),
  );
  await tablet.setOnline(true);
  expect(heard(tablet.device)).toMatchObject([{ result: 'fail', state: 'synced', findings: [] }]);

  dropsReports = false;
  await tablet.runTimers(60_000);
  expect(heard(tablet.device)).toMatchObject([{ findings: [{ kind: 'block' }] }]);
});

test('a refusal made at the gate is no news, nor is a worse result that an older release received', async () => {
  const { tablet, fleet, id } = await clearBlockedTruck();
  await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  await tablet.setOnline(true);
  await tablet.device.outbox.entries.change(id, ({ lateVerdict, ...older }) => ({ ...older, findings: [] }));
  expect(heard(await tablet.restart())).toEqual([]);
  expect((await tablet.device.outbox.report(id)).findings).toMatchObject([{ kind: 'block' }]);
});
