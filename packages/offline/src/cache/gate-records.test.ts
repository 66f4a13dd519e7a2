import { routes } from '@loadgate/shared';
import { apiError } from '@loadgate/shared/testing';
import { expect, test } from 'vitest';
import { fillDraft } from '../testing/sample-inspection';
import { openTestSite } from '../testing/test-site';
import { driverMatches, plateMatches } from './gate-matches';
import { VERSION_KEY } from '../upgrades/versioned-store';
import { gateDrivers, gateVehicles } from './gate-records';
import { localVisits } from './local-visits';
import { latestHistory } from './vehicle-history';

async function submitUnlisted(device, fleet, { plate = 'NEW-77', nok = 'tyres' } = {}) {
  const vehicle = { ...fleet.vehicle, id: crypto.randomUUID(), plate, provisional: true };
  const driver = {
    ...fleet.driver,
    id: crypto.randomUUID(),
    fullName: 'Zoe New',
    licenceNo: 'N1',
    provisional: true,
  };
  const id = await fillDraft(device, { ...fleet, vehicle, driver }, { nok });
  expect(await device.outbox.submit(id)).toEqual({ blockers: [] });
  return { id, vehicle, driver };
}

function atGate({ device: { master, queue } }) {
  const [data, { inBranches }] = [master.store.getState(), queue.store.getState()];
  return {
    vehicles: gateVehicles(data, inBranches),
    drivers: gateDrivers(data, inBranches),
    historyOf: (vehicle) =>
      latestHistory(vehicle.id, master.history.getState().get(vehicle.id), localVisits(vehicle, inBranches)),
  };
}

test('what an earlier release queued is found by search after the upgrade', async () => {
  const { tablet, fleet } = await openTestSite();
  await tablet.setOnline(false);
  const { id, vehicle, driver } = await submitUnlisted(tablet.device, fleet);
  await tablet.settle();
  const { subject: _subject, ...earlier } = JSON.parse(tablet.disk.records.get(`outbox/${id}`));
  tablet.disk.records.set(`outbox/${id}`, JSON.stringify(earlier));
  tablet.disk.records.delete(VERSION_KEY);
  await tablet.restart();

  expect(atGate(tablet).vehicles.search('new77')).toMatchObject([
    { id: vehicle.id, carrierId: fleet.carrier.id },
  ]);
  expect(atGate(tablet).drivers.search('new zoe')).toMatchObject([
    { id: driver.id, typed: { licenceNo: 'N1' } },
  ]);
});

test('colleagues of the branch find an unsent truck; another branch and a carrier do not', async () => {
  const { server, tablet, fleet, user } = await openTestSite();
  const others = [
    server.addUser('inspector', { branchIds: [fleet.branchId] }),
    server.addUser('inspector', { branchIds: [server.addBranch().id] }),
    server.addUser('carrier', { carrierId: fleet.carrier.id }),
  ];
  server.fail(apiError(503, 'overloaded'), { route: routes.inspections.submit });
  const seen = [];
  for (const other of others) {
    await tablet.signIn(user);
    const { vehicle } = await submitUnlisted(tablet.device, fleet, { plate: `NEW-${seen.length}` });
    await tablet.signIn(other);
    seen.push([atGate(tablet).vehicles.get(vehicle.id)?.plate, atGate(tablet).historyOf(vehicle)?.result]);
  }
  expect(tablet.device.queue.store.getState().pending).toBe(3);
  expect(seen).toEqual([
    ['NEW-0', 'fail'],
    [undefined, undefined],
    [undefined, undefined],
  ]);
});

test('a received truck is offered until master data has caught up, and not after a manager has removed it', async () => {
  const { tablet, fleet } = await openTestSite();
  const { id, vehicle } = await submitUnlisted(tablet.device, fleet);
  await tablet.settle();
  expect(tablet.device.outbox.entries.get(id).receivedAt).not.toBeNull();
  expect(atGate(tablet).vehicles.get(vehicle.id)).toBeDefined();

  // The memory server keeps no record of an unlisted truck, as if it had been deleted.
  tablet.clockOffset = 120_000;
  await tablet.device.master.refresh();
  expect(atGate(tablet).vehicles.get(vehicle.id)).toBeUndefined();
});

test('a plate typed twice is one truck, with one history', async () => {
  const { tablet, fleet, api } = await openTestSite();
  await tablet.setOnline(false);
  await submitUnlisted(tablet.device, fleet);
  const again = await submitUnlisted(tablet.device, fleet, { plate: 'new 77', nok: '' });
  const history = { inspectionId: again.id, result: 'pass' };
  expect(atGate(tablet).vehicles.search('77')).toMatchObject([{ id: again.vehicle.id }]);
  expect(atGate(tablet).drivers.search('zoe')).toHaveLength(1);
  expect(atGate(tablet).historyOf(again.vehicle)).toMatchObject(history);

  const listed = await api.vehicles.create({
    body: { carrierId: fleet.carrier.id, plate: 'NEW77', type: 'rigid' },
  });
  await tablet.setOnline(true);
  expect(atGate(tablet).vehicles.search('77')).toMatchObject([{ id: listed.id }]);
  expect(atGate(tablet).historyOf(listed)).toMatchObject(history);
});

test('among many neighbouring plates, the blocked one comes first and the nearest next', async () => {
  const { tablet, fleet, api } = await openTestSite();
  const add = (plate, blockedReason = null) =>
    api.vehicles.create({ body: { carrierId: fleet.carrier.id, plate, type: 'rigid', blockedReason } });
  for (const plate of ['TK-101', 'TK-102', 'TK-103', 'TK-104', 'TK-1O7', 'TK-170']) await add(plate);
  await add('TK-109', 'Brakes');
  await tablet.device.master.refresh();

  const { near } = plateMatches(atGate(tablet).vehicles, 'TK 107');
  expect(near.map(({ plate }) => plate)).toEqual(['TK-109', 'TK-1O7', 'TK-170', 'TK-101', 'TK-102']);
});

test('a blocked driver is named for their licence or name, even mistyped, and a placeholder matches nobody', async () => {
  const { tablet, fleet, api } = await openTestSite();
  const person = { carrierId: fleet.carrier.id, licenceExpiry: '2099-01-01', blockedReason: 'Smoking' };
  await api.drivers.create({ body: { ...person, fullName: 'Jean Dupont', licenceNo: 'FR-55012' } });
  await api.drivers.create({ body: { ...person, fullName: 'Ann Other', licenceNo: 'N/A' } });
  await tablet.device.master.refresh();
  const namesFor = (fullName, licenceNo) =>
    driverMatches(atGate(tablet).drivers, { fullName, licenceNo, licenceExpiry: '2099-01-01' }).map(
      (driver) => driver.fullName,
    );

  expect(namesFor('John Bridge', 'fr 55012')).toEqual(['Jean Dupont']);
  expect(namesFor('John Bridge', 'FR-55O21')).toEqual(['Jean Dupont']);
  expect(namesFor('DUPONT Jean', 'N/A')).toEqual(['Jean Dupont']);
  expect(namesFor('Jean Dupond', '-')).toEqual(['Jean Dupont']);
  expect(namesFor('John Bridge', 'n/a')).toEqual([]);
});
