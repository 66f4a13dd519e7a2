import { randomUUID } from 'node:crypto';
import { parsePassCode, passNumberOf, signatureProblem } from '@loadgate/shared';
import { afterAll, describe, expect, it } from 'vitest';
import { setUpGate, startTestServer } from '../../testing';
import { recordRestore } from '../backup/record-restore';
import { branchStandings } from './standings';

const server = await startTestServer();
afterAll(server.close);

const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();
const at = (minutes: number) => ({ startedAt: minutesAgo(minutes), submittedAt: minutesAgo(minutes) });

async function openGate() {
  const org = await server.createOrg();
  const gate = await setUpGate(org);
  const { api } = org.admin;
  const carrierId = gate.carrier.id;
  const ask = (query = {}, user = org.inspector) =>
    user.api.passes.clearance({ query: { plate: 'ab 123 cd', ...query } });
  return {
    ...gate,
    org,
    api,
    ask,
    reason: async (query = {}) => (await ask(query)).reason,
    addVehicle: (plate: string, type: 'rigid' | 'trailer' = 'rigid') =>
      api.vehicles.create({ body: { carrierId, plate, type } }),
    addDriver: () =>
      api.drivers.create({
        body: { carrierId, fullName: 'Other Driver', licenceNo: 'X99', licenceExpiry: '2099-01-01' },
      }),
    markedOffline: (inspectionId: string, minutes: number) => ({
      id: randomUUID(),
      inspectionId,
      branchId: org.branchId,
      depotId: gate.depot.id,
      plate: gate.vehicle.plate,
      trailerPlate: null,
      loadedAt: minutesAgo(minutes),
    }),
    standings: () => branchStandings(server.ctx.db, { orgId: org.id, branchId: org.branchId }),
  };
}

describe('a clearance', () => {
  it('is good for four hours, for its own trailer, product and depot, under a code that the server signs', async () => {
    const { org, api, submit, ask, reason, addVehicle, depot } = await openGate();
    expect(await ask()).toMatchObject({ cleared: false, reason: 'none', inspectionId: null });
    const trailer = await addVehicle('TR-1', 'trailer');
    const product = await api.products.create({ body: { name: 'Diesel' } });
    const { id, body } = await submit({ trailerId: trailer.id, productId: product.id, orderNumber: 'A-17' });

    expect(await ask({ trailerPlate: 'tr1', productId: product.id, depotId: depot.id })).toMatchObject({
      cleared: true,
      reason: null,
      inspectionId: id,
      passNumber: passNumberOf(id),
      validUntil: new Date(Date.parse(body.submittedAt) + 240 * 60_000).toISOString(),
    });
    for (const other of [{ trailerPlate: 'TR-2' }, { productId: randomUUID() }, { depotId: randomUUID() }])
      expect(await reason(other)).toBe('mismatch');

    const { pass } = await api.reports.get({ params: { id } });
    expect(pass).toMatchObject({ productName: 'Diesel', orderNumber: 'A-17', trailerPlate: 'TR-1' });
    const { endings } = await api.passes.sync({ query: { branchId: org.branchId } });
    expect(signatureProblem(parsePassCode(pass.code), endings.keys)).toBeNull();
  });

  it("lasts the template's time, which a clock that is ahead does not stretch", async () => {
    const { api, template, submit, ask, reason } = await openGate();
    await api.templates.update({ params: template, body: { validMinutes: 30 } });
    await api.templates.publish({ params: template });
    await submit({ templateVersion: 2, ...at(31) });
    expect(await reason()).toBe('expired');
    await submit({ templateVersion: 2, ...at(-9) });
    const { cleared, validUntil } = await ask();
    expect(cleared).toBe(true);
    expect(Date.parse(validUntil)).toBeLessThanOrEqual(Date.now() + 30 * 60_000);
  });

  it("is shown to the truck's own carrier, and to no other carrier, branch or organisation", async () => {
    const { org, api, carrier, submit, ask } = await openGate();
    await submit();
    const rival = await api.carriers.create({ body: { name: 'Rival' } });
    const elsewhere = await api.branches.create({ body: { name: 'Elsewhere' } });
    expect((await ask({}, await org.addUser('carrier', { carrierId: carrier.id }))).cleared).toBe(true);
    for (const stranger of [
      await org.addUser('carrier', { carrierId: rival.id }),
      await org.addUser('manager', { branchIds: [elsewhere.id] }),
      (await server.createOrg()).admin,
    ])
      expect(await ask({}, stranger)).toMatchObject({ reason: 'none', inspectionId: null });
  });

  it.each(['trailer', 'driver'])(
    'ends with a later refusal of its %s, though that arrived first',
    async (shared) => {
      const { submit, reason, addVehicle, addDriver } = await openGate();
      const trailerId = (await addVehicle('TR-1', 'trailer')).id;
      const same = shared === 'trailer' ? { trailerId, driverId: (await addDriver()).id } : {};
      await submit({ vehicleId: (await addVehicle('ZZ-9')).id, nok: ['tyres'], ...same, ...at(5) });
      await submit({ trailerId, ...at(10) });
      expect(await reason()).toBe('refused');
    },
  );

  it('ends when it is voided, and does not return when the refusal that ended it is voided', async () => {
    const { api, submit, reason, addVehicle } = await openGate();
    const voidReport = ({ id }) => api.reports.void({ params: { id }, body: { reason: 'Wrong truck' } });
    await voidReport(await submit(at(20)));
    expect(await reason()).toBe('voided');
    await submit(at(10));
    expect(await reason()).toBeNull();
    await voidReport(await submit({ vehicleId: (await addVehicle('ZZ-9')).id, nok: ['tyres'], ...at(5) }));
    expect(await reason()).toBe('refused');
  });

  it('is not good once an earlier critical defect that it did not answer becomes known', async () => {
    const { submit, ask } = await openGate();
    const answers = [
      { pointId: 'tyres', value: 'na' },
      ...['lights', 'horn'].map((pointId) => ({ pointId, value: 'ok' })),
    ];
    await submit({ answers, ...at(5) });
    await submit({ nok: ['tyres'], ...at(10) });
    expect(await ask()).toMatchObject({ cleared: false, reason: 'refused', detail: 'defect' });
  });

  it.each(['vehicles', 'drivers'] as const)('stays ended when a block on its %s is lifted', async (kind) => {
    const { api, vehicle, driver, submit, reason } = await openGate();
    const params = { id: (kind === 'vehicles' ? vehicle : driver).id };
    await submit(at(1));
    await api[kind].update({ params, body: { blockedReason: 'Under inquiry' } });
    expect(await reason()).toBe('blocked');
    await api[kind].update({ params, body: { blockedReason: null } });
    expect(await reason()).toBe('blocked');
    await submit(at(-1));
    expect(await reason()).toBeNull();
  });

  it('is expired, not blocked, once a block that came after its time is lifted', async () => {
    const { api, vehicle, submit, reason } = await openGate();
    await submit(at(300));
    await api.vehicles.update({ params: vehicle, body: { blockedReason: 'Under inquiry' } });
    expect(await reason()).toBe('blocked');
    await api.vehicles.update({ params: vehicle, body: { blockedReason: null } });
    expect(await reason()).toBe('expired');
  });
});

describe('marking as loaded', () => {
  it('uses the pass once, however often the same marking is sent', async () => {
    const { api, submit, reason, standings } = await openGate();
    const params = { id: (await submit()).id };
    const markings = [randomUUID(), randomUUID()];
    const mark = (markingId?: string) => api.passes.markLoaded({ params, body: { markingId } });
    const outcomes = await Promise.allSettled(markings.map((id) => mark(id)));
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    await mark(markings[outcomes.findIndex(({ status }) => status === 'fulfilled')]);
    await expect(mark()).rejects.toMatchObject({ status: 409, details: { reason: 'loaded' } });
    expect(await reason()).toBe('loaded');
    expect((await standings()).loadings).toMatchObject([{ problem: null }]);
  });

  it('gives one loading for two clearances of a truck', async () => {
    const { api, submit, reason, markedOffline } = await openGate();
    const older = await submit(at(20));
    await submit(at(10));
    await expect(api.passes.markLoaded({ params: older })).rejects.toMatchObject({ status: 409 });
    await api.passes.noteLoading({ body: markedOffline(older.id, 5) });
    expect(await reason()).toBe('loaded');
  });

  it('keeps markings that come before their inspection, and names the second', async () => {
    const { api, submit, reason, markedOffline, standings } = await openGate();
    const id = randomUUID();
    const [first, second] = [markedOffline(id, 8), markedOffline(id, 5)];
    for (const body of [second, first, first]) await api.passes.noteLoading({ body });
    await submit({ id, ...at(10) });
    expect(await reason()).toBe('loaded');
    const problems = (await standings()).loadings.map((loading) => [loading.id, loading.problem]);
    expect(Object.fromEntries(problems)).toEqual({ [first.id]: null, [second.id]: 'loaded' });
  });

  it('shows a loading after a refusal, though the refusal arrived last', async () => {
    const { api, submit, markedOffline, standings } = await openGate();
    await api.passes.noteLoading({ body: markedOffline((await submit(at(20))).id, 5) });
    await submit({ nok: ['tyres'], ...at(10) });
    expect((await standings()).loadings).toMatchObject([{ problem: 'refused' }]);
  });
});

describe('the feed of passes', () => {
  it('comes in pages, and then brings only what is new', async () => {
    const { org, api, submit } = await openGate();
    const ids = [(await submit(at(2))).id, (await submit(at(1))).id];
    await submit(at(5 * 24 * 60));
    const fetch = (since?: string) => api.passes.sync({ query: { branchId: org.branchId, since, limit: 1 } });
    const pages = [await fetch()];
    while (pages.at(-1).hasMore) pages.push(await fetch(pages.at(-1).cursor));
    expect(pages.flatMap(({ visits }) => visits.map((visit) => visit.inspectionId))).toEqual(ids.toSorted());

    await api.passes.markLoaded({ params: { id: ids[1] } });
    const next = await fetch(pages.at(-1).cursor);
    expect(next).toMatchObject({ loadings: [{ inspectionId: ids[1] }], reset: false });
    expect(next.endings).toBeUndefined();
  });
});

// Last, since a restore is the whole server's.
it('ends every earlier pass at a restore, also one that arrives afterwards, by any clock', async () => {
  const { submit, ask } = await openGate();
  await recordRestore(server.ctx.db);
  await submit(at(1));
  expect(await ask()).toMatchObject({ cleared: false, reason: 'voided', detail: 'restored' });

  // As a tablet whose clock is a day ahead sends it again.
  await submit({ ...at(-24 * 60), origin: { recordsAsOf: minutesAgo(30), earlierResult: 'pass' } });
  expect(await ask()).toMatchObject({ cleared: false, detail: 'restored' });
});
