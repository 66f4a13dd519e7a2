import { randomUUID } from 'node:crypto';
import { factsFrom } from '@loadgate/shared';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { inspections } from '../../models/inspections.table';
import { errorOf, setUpGate, sharedTestServer } from '../../testing';
import { refileLateReports } from './move-reports';

const server = await sharedTestServer();
let org, api, gate;

beforeEach(async () => {
  org = await server.createOrg();
  api = org.manager.api;
  gate = await setUpGate(org);
});

const merge = (kind, { id }, into, more = {}) =>
  api.records.merge({ params: { kind, id }, body: { intoId: into.id, ...more } });
const addVehicle = (plate, more = {}) =>
  api.vehicles.create({ body: { carrierId: gate.carrier.id, plate, type: 'rigid', ...more } });
const reportsOf = async (query, { api: asker } = org.manager) => (await asker.reports.list({ query })).items;

describe('merging', () => {
  it('files past reports under the survivor, saying what they said, and so too a tablet’s late one', async () => {
    const [first, second] = [await addVehicle('TYPO-1'), await addVehicle('TYPO-2', { axles: 3 })];
    const tractor = await addVehicle('TR-1', { usualTrailerId: first.id });
    const past = await gate.submit({ vehicleId: first.id });
    expect((await errorOf(api.vehicles.remove({ params: first }))).details.uses).toEqual({
      inspections: 1,
      vehicles: 1,
    });
    await merge('vehicles', first, second);
    await merge('vehicles', second, gate.vehicle);
    const late = await gate.submit({ vehicleId: first.id });

    expect((await reportsOf({ vehicleId: gate.vehicle.id })).map(({ id }) => id)).toEqual([late.id, past.id]);
    expect(await api.reports.get({ params: past })).toMatchObject({
      plate: 'TYPO-1',
      facts: { vehicle: { plate: 'TYPO-1' } },
    });
    expect(await api.vehicles.get({ params: tractor })).toMatchObject({ usualTrailerId: gate.vehicle.id });
    expect(await api.vehicles.get({ params: gate.vehicle })).toMatchObject({ plate: 'AB-123-CD', axles: 3 });
    const { items } = await api.records.changes({ params: { kind: 'vehicles', id: gate.vehicle.id } });
    expect(items[0]).toMatchObject({ mergedName: 'TYPO-2', changes: { axles: { from: null, to: 3 } } });
  });

  it('refiles a report that was being stored at the moment of the merge', async () => {
    const duplicate = await addVehicle('TYPO-1');
    await merge('vehicles', duplicate, gate.vehicle);
    const { id } = await gate.submit();
    await server.ctx.db.update(inspections).set({ vehicleId: duplicate.id }).where(eq(inspections.id, id));
    await refileLateReports(server.ctx.db);
    expect(await reportsOf({ vehicleId: gate.vehicle.id })).toMatchObject([{ id }]);
  });

  it('keeps a block, and the earlier of two dates unless the later is chosen', async () => {
    const types = [];
    for (const en of ['Tank test', 'Insurance', 'Approval'])
      types.push((await api.documentTypes.create({ body: { name: { en }, appliesTo: ['rigid'] } })).id);
    const holding = (...years) =>
      years.map((year, index) => ({ typeId: types[index], expiresOn: `${year}-01-01` }));
    const survivor = await addVehicle('A-1', { documents: holding(2090, 2020) });
    const duplicate = await addVehicle('A-2', {
      documents: holding(2021, 2091, 2022),
      blockedReason: 'Brakes',
    });
    await merge('vehicles', duplicate, survivor, { laterDates: [types[1]] });
    const merged = await api.vehicles.get({ params: survivor });
    expect(merged.blockedReason).toBe('Brakes');
    expect(merged.documents).toMatchObject(holding(2021, 2091, 2022));
  });

  it('moves a carrier’s fleet, users, reports, alerts and actions', async () => {
    const contact = await org.addUser('carrier', { carrierId: gate.carrier.id });
    await gate.submit({ nok: ['lights'] });
    const survivor = await api.carriers.create({
      body: { name: 'Northway', alertEmails: ['ops@northway.example'] },
    });
    await merge('carriers', gate.carrier, survivor);

    expect(await reportsOf({}, contact)).toMatchObject([
      { carrierId: survivor.id, carrierName: gate.carrier.name },
    ]);
    expect((await contact.api.alerts.list()).items).toHaveLength(1);
    expect((await contact.api.actions.list()).items).toHaveLength(1);
    expect((await api.reports.choices({ query: { filter: 'carrierId' } })).items).toEqual([
      { id: survivor.id, name: 'Northway' },
    ]);
    expect((await api.carriers.get({ params: survivor })).alertEmails).toEqual([
      'ops@northway.example',
      'dispatch@carrier.example',
    ]);
    expect((await api.records.links({ params: { kind: 'carriers', id: survivor.id } })).uses).toEqual({
      inspections: 1,
      vehicles: 1,
      drivers: 1,
      users: 1,
    });
  });

  it('refuses itself, another branch’s depot, another organisation’s record and a stale comparison', async () => {
    const south = await org.admin.api.branches.create({ body: { name: 'South' } });
    const far = await org.admin.api.depots.create({ body: { name: 'Far', branchId: south.id } });
    const foreign = await setUpGate(await server.createOrg());
    const other = await addVehicle('A-1');
    await api.vehicles.update({ params: other, body: { blockedReason: 'Brakes' } });
    const attempts = {
      mergeIntoItself: () => merge('vehicles', other, other),
      notFound: () => merge('vehicles', other, foreign.vehicle),
      staleRevision: () => merge('vehicles', gate.vehicle, other, { intoRevision: 1 }),
      mergeAcrossBranches: () =>
        org.admin.api.records.merge({
          params: { kind: 'depots', id: far.id },
          body: { intoId: gate.depot.id },
        }),
    };
    for (const [code, attempt] of Object.entries(attempts))
      expect((await errorOf(attempt())).code).toBe(code);
  });
});

describe('records added at the gate', () => {
  const unlisted = (plate, driver = {}) => ({
    vehicleId: randomUUID(),
    driverId: randomUUID(),
    facts: factsFrom({
      ...gate,
      vehicle: { ...gate.vehicle, plate, provisional: true },
      driver: { ...gate.driver, fullName: 'Zoë New', licenceNo: 'N-1', provisional: true, ...driver },
      trailer: null,
      product: null,
      documentTypes: [],
    }),
  });

  it('makes one vehicle and one driver of what two tablets add, with both inspections', async () => {
    await Promise.all([
      gate.submit(unlisted('NEW-77')),
      gate.submit(unlisted('new 77', { fullName: 'zoe new', licenceNo: 'n1' })),
    ]);
    const { items } = await api.vehicles.list({ query: { provisional: true } });
    expect(items).toHaveLength(1);
    expect(await reportsOf({ vehicleId: items[0].id })).toHaveLength(2);
    expect((await api.records.overview()).provisional).toEqual({ vehicles: 1, drivers: 1 });

    await gate.submit(unlisted('NEW-77', { licenceNo: 'A namesake’s' }));
    await api.records.bulk({ params: { kind: 'vehicles' }, body: { action: 'approve', ids: [items[0].id] } });
    expect((await api.records.overview()).provisional).toEqual({ vehicles: 0, drivers: 2 });
  });

  it('can be blocked even if its carrier was deleted while the tablet was offline', async () => {
    const gone = await api.carriers.create({ body: { name: 'Gone' } });
    await api.carriers.remove({ params: gone });
    const { body } = await gate.submit({ ...unlisted('NEW-1'), carrierId: gone.id });
    const blocked = await api.vehicles.update({
      params: { id: body.vehicleId },
      body: { blockedReason: 'Brakes' },
    });
    expect(blocked).toMatchObject({ blockedReason: 'Brakes', provisional: true });
  });

  it.each([
    ['on the tablet', () => ({ vehicleId: gate.vehicle.id, driverId: gate.driver.id })],
    ['unknown to the tablet', () => ({})],
  ])('offers an archived truck and driver for approval, %s, and keeps the block', async (_, ids) => {
    await api.vehicles.update({ params: gate.vehicle, body: { archived: true, blockedReason: 'Brakes' } });
    await api.drivers.update({ params: gate.driver, body: { archived: true } });
    // A tablet that listed them before they were archived brings nothing back.
    await gate.submit();
    expect((await api.records.overview()).provisional).toEqual({ vehicles: 0, drivers: 0 });

    const { result } = await gate.submit({
      ...unlisted('ab123cd', { ...gate.driver, provisional: true }),
      ...ids(),
    });
    expect(result).toBe('fail');
    expect((await api.records.overview()).provisional).toEqual({ vehicles: 1, drivers: 1 });
    expect(await api.vehicles.get({ params: gate.vehicle })).toMatchObject({
      provisional: true,
      archived: false,
      blockedReason: 'Brakes',
    });
  });

  it('does not let a blocked truck pass as an unlisted one', async () => {
    await api.vehicles.update({ params: gate.vehicle, body: { blockedReason: 'Brakes' } });
    const { id, result } = await gate.submit(unlisted('ab123cd'));
    expect(result).toBe('fail');
    expect(await api.reports.get({ params: { id } })).toMatchObject({ vehicleId: gate.vehicle.id });
  });
});
