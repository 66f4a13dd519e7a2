import { randomUUID } from 'node:crypto';
import { factsFrom } from '@loadgate/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { errorOf, setUpGate, sharedTestServer } from '../../testing';
import { storeOldPlate } from '../../testing/old-keys';
import { updateStoredKeys } from './stored-keys';

const [LATIN, CYRILLIC, GREEK] = ['KA 7305 BX', 'КА 7305 ВХ', 'ΚΑ 7305 ΒΧ'];
const server = await sharedTestServer();
let org, api, gate;

beforeEach(async () => {
  org = await server.createOrg();
  api = org.manager.api;
  gate = await setUpGate(org);
});

const add = (plate) => api.vehicles.create({ body: { carrierId: gate.carrier.id, plate, type: 'rigid' } });
const edit = ({ id }, body) => api.vehicles.update({ params: { id }, body });
const plates = async (query) => (await api.vehicles.list({ query })).items.map(({ plate }) => plate);
const unlisted = (plate) => ({
  vehicleId: randomUUID(),
  facts: factsFrom({
    ...gate,
    vehicle: { ...gate.vehicle, plate, provisional: true },
    trailer: null,
    product: null,
    documentTypes: [],
  }),
});
const importVehicles = (content) =>
  api.imports.run({
    params: { kind: 'vehicles' },
    fields: {
      options: JSON.stringify({ commit: true, defaults: { carrierId: gate.carrier.id, type: 'rigid' } }),
    },
    files: { file: new Blob([content]) },
  });

describe('a plate in look-alike letters makes no second vehicle', () => {
  it('by form', async () => {
    const { id } = await add(CYRILLIC);
    expect(await errorOf(add(LATIN))).toMatchObject({ code: 'plateExists', details: { id } });
    expect(await errorOf(edit(gate.vehicle, { plate: GREEK }))).toMatchObject({ code: 'plateExists' });
  });

  it('by import', async () => {
    const { counts } = await importVehicles(`Plate\n${CYRILLIC}\n${LATIN}\n`);
    expect(counts).toMatchObject({ created: 1, rejected: 1 });
    expect((await importVehicles(`Plate,Axles\n${GREEK},3\n`)).counts).toMatchObject({
      created: 0,
      updated: 1,
    });
    expect(await plates({ search: '7305' })).toEqual([CYRILLIC]);
  });

  it('at the gate', async () => {
    const { id } = await add(CYRILLIC);
    const report = await gate.submit(unlisted(LATIN));
    expect(await api.reports.get({ params: report })).toMatchObject({ vehicleId: id });
    expect(await plates({ search: '7305' })).toEqual([CYRILLIC]);
  });

  it('when managers, an import and the gate add it at once', async () => {
    await Promise.allSettled([
      ...[LATIN, CYRILLIC, GREEK].map(add),
      importVehicles(`Plate\n${CYRILLIC}\n`),
      gate.submit(unlisted(GREEK)),
    ]);
    expect(await plates({ search: '7305' })).toHaveLength(1);
  });
});

describe('vehicles that an upgrade finds to share a plate', () => {
  let latin, cyrillic;
  beforeEach(async () => {
    [latin, cyrillic] = [await add(LATIN), await add('SOON CYRILLIC')];
    await storeOldPlate(server.ctx.db, cyrillic.id, CYRILLIC);
    await server.ctx.db.transaction((tx) => updateStoredKeys(tx, () => undefined));
  });

  it('are offered as duplicates to their own organisation until they are merged', async () => {
    await edit(cyrillic, { blockedReason: 'Brakes', archived: true });
    expect(await plates({ duplicated: true })).toEqual([LATIN, CYRILLIC]);
    expect((await api.records.overview()).duplicatePlates).toBe(1);
    expect((await (await server.createOrg()).manager.api.records.overview()).duplicatePlates).toBe(0);

    await api.records.merge({ params: { kind: 'vehicles', id: cyrillic.id }, body: { intoId: latin.id } });
    expect(await api.vehicles.get({ params: latin })).toMatchObject({ blockedReason: 'Brakes' });
    expect(await plates({ duplicated: true })).toEqual([]);
    expect((await api.records.overview()).duplicatePlates).toBe(0);
  });

  it('can both be edited and blocked, and are parted by correcting a plate', async () => {
    expect(await edit(latin, { plate: LATIN, blockedReason: 'Tyres' })).toMatchObject({
      blockedReason: 'Tyres',
    });
    expect(await edit(cyrillic, { plate: CYRILLIC, axles: 3 })).toMatchObject({ axles: 3 });
    expect(await errorOf(add(GREEK))).toMatchObject({ code: 'plateExists' });
    await edit(latin, { plate: 'KA 7306 BX' });
    expect(await plates({ duplicated: true })).toEqual([]);
    expect(await errorOf(edit(latin, { plate: LATIN }))).toMatchObject({ code: 'plateExists' });
  });

  it.each([
    ['Axles', '3'],
    ['Carrier', 'Another carrier'],
    ['Usual trailer', 'AB-123-CD'],
    ['Usual driver', 'Driver of AB-123-CD'],
  ])('are not chosen between by an import row that sets %s', async (heading, value) => {
    const outcome = await importVehicles(`Plate,${heading}\n${LATIN},${value}\n`);
    expect(outcome).toMatchObject({
      counts: { created: 0, updated: 0, rejected: 1 },
      problems: [{ row: 2, field: 'plate', message: expect.stringContaining('Several records') }],
      newCarriers: { count: 0 },
    });
  });

  it('are not chosen between as a usual trailer', async () => {
    const { warnings } = await importVehicles(`Plate,Usual trailer\nAB-123-CD,${LATIN}\n`);
    expect(warnings).toMatchObject([{ row: 2, field: 'usualTrailerId' }]);
    expect(await api.vehicles.get({ params: gate.vehicle })).toMatchObject({ usualTrailerId: null });
  });

  it('are unchanged by importing their own values', async () => {
    const other = await api.carriers.create({ body: { name: 'Other' } });
    await edit(cyrillic, { carrierId: other.id });
    const rows = [`${CYRILLIC},Other`, `${LATIN},${gate.carrier.name}`];
    for (const ordered of [rows, rows.toReversed()]) {
      const { counts } = await importVehicles(['Plate,Carrier', ...ordered].join('\n'));
      expect(counts).toMatchObject({ unchanged: 2, rejected: 0 });
    }
  });
});

it('imports carriers whose names differ in a vowel sign as two', async () => {
  const { newCarriers } = await importVehicles('Plate,Carrier\nMH 1,रीना लॉजिस्टिक्स\nMH 2,रानू लॉजिस्टिक्स\n');
  expect(newCarriers.count).toBe(2);
  expect((await api.carriers.list({ query: { search: 'रीना' } })).items).toMatchObject([
    { name: 'रीना लॉजिस्टिक्स' },
  ]);
});
