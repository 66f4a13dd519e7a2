import { randomUUID } from 'node:crypto';
import { addDays, dayIn, RECORD_KINDS, routes } from '@loadgate/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { errorOf, sharedTestServer } from '../../testing';

const server = await sharedTestServer();
let org, api, carrierId;

beforeEach(async () => {
  org = await server.createOrg();
  api = org.manager.api;
  carrierId = (await api.carriers.create({ body: { name: 'Northway' } })).id;
});

const addVehicle = (plate, more = {}) =>
  api.vehicles.create({ body: { carrierId, plate, type: 'tractor', ...more } });
const addDriver = (fullName, more = {}) =>
  api.drivers.create({
    body: { carrierId, fullName, licenceNo: '001230', licenceExpiry: '2090-03-31', ...more },
  });
const addType = (name, more = {}) =>
  api.documentTypes.create({ body: { name: { en: name }, appliesTo: ['tractor'], ...more } });
const plates = async (query) => (await api.vehicles.list({ query })).items.map(({ plate }) => plate);

it('refuses a tanker with no compartment, new or retyped', async () => {
  const tractor = await addVehicle('T-1', { compartments: 0 });
  for (const attempt of [
    () => addVehicle('T-2', { type: 'tanker', compartments: 0 }),
    () => api.vehicles.update({ params: tractor, body: { type: 'tanker' } }),
  ])
    expect((await errorOf(attempt())).fields).toEqual({
      compartments: 'A tanker has at least 1 compartment',
    });
});

describe('plates', () => {
  it('refuses the same plate however it is typed, names its holder, and finds it by any part', async () => {
    const { id } = await addVehicle('AB-123-CD', { archived: true });
    const other = await addVehicle('XY-1');
    for (const attempt of [
      () => addVehicle('ab 123 cd'),
      () => api.vehicles.update({ params: other, body: { plate: 'AB١٢٣CD' } }),
    ]) {
      expect(await errorOf(attempt())).toMatchObject({
        status: 409,
        message: 'Plate already exists',
        fields: { plate: 'Plate already exists' },
        details: { id, plate: 'AB-123-CD', archived: true },
      });
    }
    expect(await plates({ search: 'ab123' })).toEqual(['AB-123-CD']);
    expect((await api.vehicles.update({ params: { id }, body: { plate: 'ab123cd' } })).plate).toBe('ab123cd');
  });

  it('makes one vehicle when managers add a plate at once', async () => {
    const outcomes = await Promise.allSettled(
      ['AB-123-CD', 'ab 123 cd', 'AB123CD', 'ab-123-cd'].map((plate) => addVehicle(plate)),
    );
    const { items } = await api.vehicles.list();
    expect(items).toHaveLength(1);
    expect(outcomes.flatMap(({ reason }) => reason?.details.id ?? [])).toEqual(Array(3).fill(items[0].id));
  });

  it('frees the plate of a deleted vehicle, but not its id', async () => {
    const { id } = await addVehicle('AB-1');
    await api.vehicles.remove({ params: { id } });
    expect((await errorOf(api.vehicles.get({ params: { id } }))).status).toBe(404);
    expect((await errorOf(addVehicle('AB-2', { id }))).status).toBe(409);
    await addVehicle('AB-1');
    expect(await plates()).toEqual(['AB-1']);
  });
});

describe('changes', () => {
  it('keeps what a patch leaves out, and records who changed what', async () => {
    const vehicle = await addVehicle('AB-1', { axles: 3, capacityLitres: 32000.5 });
    const { id: nextId } = await api.carriers.create({ body: { name: 'Southway' } });
    const body = { carrierId: nextId, blockedReason: `"Brakes" \\ {failed}` };
    expect(await org.admin.api.vehicles.update({ params: vehicle, body })).toMatchObject({
      ...body,
      axles: 3,
      capacityLitres: 32000.5,
      revision: 2,
    });
    expect((await api.vehicles.update({ params: vehicle, body })).revision).toBe(2);

    const params = { kind: 'vehicles', id: vehicle.id };
    const newest = await api.records.changes({ params, query: { limit: 1 } });
    expect(newest.items).toMatchObject([{ event: 'changed', authorName: org.admin.caller.displayName }]);
    expect(newest.items[0].changes).toEqual({
      carrierId: { from: carrierId, to: nextId },
      blockedReason: { from: null, to: body.blockedReason },
    });
    expect(newest.names).toEqual({ [carrierId]: 'Northway', [nextId]: 'Southway' });
    const older = await api.records.changes({ params, query: { cursor: newest.nextCursor } });
    expect(older.items).toMatchObject([{ event: 'created', authorName: 'Test manager' }]);
  });

  it('refuses a stale revision, saying what changed and by whom', async () => {
    const vehicle = await addVehicle('AB-1', { axles: 2 });
    await api.vehicles.update({ params: vehicle, body: { axles: 3, revision: 1 } });
    await api.vehicles.update({ params: vehicle, body: { axles: 4, revision: 2 } });
    const rejection = await errorOf(
      org.admin.api.vehicles.update({ params: vehicle, body: { axles: 5, revision: 1 } }),
    );
    expect(rejection).toMatchObject({ status: 409, code: 'staleRevision' });
    expect(rejection.details).toMatchObject({
      changes: { axles: { from: 2, to: 4 } },
      changedBy: ['Test manager'],
      current: { axles: 4, revision: 3 },
    });
  });

  it('refuses what breaks a rule or belongs to another organisation, naming the field', async () => {
    const stranger = await server.createOrg();
    const { id: foreignId } = await stranger.manager.api.carriers.create({ body: { name: 'Theirs' } });
    const vehicle = await addVehicle('AB-1');
    const document = { typeId: (await addType('Insurance')).id, expiresOn: '2030-01-01' };
    const patch = (body) => () => api.vehicles.update({ params: vehicle, body });
    const depot = (body) => () =>
      api.depots.create({ body: { name: 'Quay', branchId: org.branchId, ...body } });
    const attempts = {
      carrierId: patch({ carrierId: foreignId }),
      usualDriverId: patch({ usualDriverId: carrierId }),
      usualTrailerId: patch({ usualTrailerId: vehicle.id }),
      'documents.0.typeId': patch({ documents: [{ ...document, typeId: randomUUID() }] }),
      'documents.1.typeId': patch({ documents: [document, document] }),
      'documents.0.scanPath': patch({
        documents: [{ ...document, scanPath: `library/${stranger.id}/scan.pdf` }],
      }),
      branchId: depot({ branchId: stranger.branchId }),
      lng: depot({ lat: 45 }),
      name: () => addType(' '),
    };
    for (const [field, attempt] of Object.entries(attempts))
      expect(Object.keys((await errorOf(attempt())).fields)).toEqual([field]);
    expect(await api.vehicles.get({ params: vehicle })).toEqual(vehicle);

    const hijack = await errorOf(api.carriers.create({ body: { id: foreignId, name: 'Mine' } }));
    expect(hijack.status).toBe(409);
    expect(
      (await errorOf(api.carriers.update({ params: { id: foreignId }, body: { name: 'Mine' } }))).status,
    ).toBe(404);
  });

  it('refuses to delete what is cited, and says by what', async () => {
    const type = await addType('Insurance');
    const driver = await addDriver('Ana');
    const vehicle = await addVehicle('AB-1', {
      usualDriverId: driver.id,
      documents: [{ typeId: type.id, expiresOn: '2030-01-01' }],
    });
    await org.addUser('carrier', { carrierId });
    expect(await errorOf(api.carriers.remove({ params: { id: carrierId } }))).toMatchObject({
      status: 409,
      message: 'It can’t be deleted: it is used by 1 vehicle, 1 driver, 1 user. Archive it instead.',
    });
    expect((await errorOf(api.drivers.remove({ params: driver }))).details).toEqual({
      uses: { vehicles: 1 },
    });
    expect((await errorOf(api.documentTypes.remove({ params: type }))).details).toEqual({
      uses: { vehicles: 1 },
    });
    await api.vehicles.remove({ params: vehicle });
    await api.drivers.remove({ params: driver });
    await api.documentTypes.remove({ params: type });
  });

  it('archives and restores several records, all or none', async () => {
    const ids = [(await addVehicle('A1')).id, (await addVehicle('A2', { archived: true })).id];
    const bulk = (kind, action, chosen) =>
      api.records.bulk({ params: { kind }, body: { action, ids: chosen } });
    expect((await errorOf(bulk('vehicles', 'archive', [...ids, randomUUID()]))).status).toBe(404);
    expect(await bulk('vehicles', 'archive', ids)).toEqual({ changed: 1 });
    expect(await plates({ archived: false })).toEqual([]);
    expect(await bulk('vehicles', 'restore', ids)).toEqual({ changed: 2 });
    await bulk('carriers', 'archive', [carrierId]);
    expect((await api.carriers.list({ query: { archived: true } })).items).toMatchObject([{ active: false }]);
  });
});

describe('lists', () => {
  it('filters, and searches by words whatever their case or accents', async () => {
    await addVehicle('AB-1', { fleetNumber: 'F/77', type: 'tanker' });
    await addVehicle('AB-2', { blockedReason: 'Brakes' });
    await addDriver('Zoë Müller');
    await addDriver('Ana Mull', { licenceNo: 'X-9' });
    const names = async (search) =>
      (await api.drivers.list({ query: { search } })).items.map(({ fullName }) => fullName);
    expect(await names('muller ZOE')).toEqual(['Zoë Müller']);
    expect(await names('x9')).toEqual(['Ana Mull']);
    expect(await plates({ search: 'f77' })).toEqual(['AB-1']);
    expect(await plates({ search: 'a%2' })).toEqual([]);
    expect(await plates({ towed: true })).toEqual(['AB-1']);
    expect(await plates({ blocked: true, carrierId })).toEqual(['AB-2']);
    expect(await api.vehicles.list({ query: { limit: 1 } })).toMatchObject({
      total: 2,
      names: { [carrierId]: 'Northway' },
    });
  });

  it('pages through every order without a gap or a repeat', async () => {
    const { id: firstId } = await api.carriers.create({ body: { name: 'Éclair' } });
    for (const plate of ['C', 'A', 'E']) await addVehicle(plate);
    for (const plate of ['D', 'B']) await addVehicle(plate, { carrierId: firstId, type: 'trailer' });
    const walk = async (query, cursor) => {
      const page = await api.vehicles.list({ query: { ...query, cursor, limit: 2 } });
      const here = page.items.map(({ plate }) => plate).join('');
      return page.nextCursor ? here + (await walk(query, page.nextCursor)) : here;
    };
    expect(await walk({})).toBe('ABCDE');
    expect(await walk({ sort: 'carrier' })).toBe('BDACE');
    expect(await walk({ sort: 'type', descending: true })).toBe('DBECA');
    expect(await walk({ sort: 'updatedAt' })).toBe('CAEDB');
    for (const kind of RECORD_KINDS) {
      for (const sort of ['carrier', 'type', 'licenceExpiry'])
        expect((await org.manager.send(routes[kind].list, { query: { sort, blocked: false } })).status).toBe(
          200,
        );
    }
  });

  it('keeps depots to the branches of the user', async () => {
    const branch = await org.admin.api.branches.create({ body: { name: 'South' } });
    const depot = await org.admin.api.depots.create({ body: { name: 'Quay', branchId: branch.id } });
    expect((await api.depots.list()).items).toEqual([]);
    expect((await errorOf(api.records.changes({ params: { kind: 'depots', id: depot.id } }))).status).toBe(
      404,
    );
    expect((await org.admin.api.depots.list()).names).toEqual({ [branch.id]: 'South' });
  });

  it('lists expired, expiring and missing documents; a document holds through its last day', async () => {
    const today = dayIn('UTC', new Date());
    const { id: typeId } = await addType('Tank test', { warningDays: 10 });
    await addType('Retired', { archived: true });
    const holding = (days) => ({ documents: [{ typeId, expiresOn: addDays(today, days) }] });
    for (const days of [-1, 0, 10, 11]) await addVehicle(`D${days + 1}`, holding(days));
    await addVehicle('NONE');
    await addVehicle('GONE', { archived: true });
    await addVehicle('EXEMPT', { type: 'rigid', ...holding(-5) });
    await addDriver('Ana', { licenceExpiry: addDays(today, -9) });

    const due = async (query) => (await api.records.dueDocuments({ query })).items;
    expect(await due({ state: 'expired' })).toMatchObject([
      { holderName: 'Ana', typeId: null, name: { en: 'Driving licence' }, refuses: false },
      { holderName: 'D0', carrierName: 'Northway', name: { en: 'Tank test' }, refuses: true },
    ]);
    expect(await due({ state: 'missing' })).toMatchObject([
      { holderName: 'NONE', expiresOn: null, refuses: false },
    ]);
    const first = await api.records.dueDocuments({ query: { state: 'expiring', limit: 1 } });
    expect([...first.items, ...(await due({ state: 'expiring', cursor: first.nextCursor }))]).toMatchObject([
      { holderName: 'D1' },
      { holderName: 'D11' },
    ]);
    expect(await due({ state: 'expired', search: 'an', carrierId })).toHaveLength(1);
    expect(await api.records.overview()).toMatchObject({
      counts: { vehicles: 6, documentTypes: 1 },
      documents: { expired: 2, expiring: 2, missing: 1 },
    });
  });
});

describe('editing a record that is gone', () => {
  const rename = (user, params) => errorOf(user.api.depots.update({ params, body: { name: 'New' } }));
  const addDepot = (name) => api.depots.create({ body: { name, branchId: org.branchId } });

  it('says that it was deleted, only to those who could see it', async () => {
    const depot = await addDepot('Quay');
    await api.depots.remove({ params: depot });
    expect(await rename(org.manager, depot)).toMatchObject({ status: 404, details: { deleted: true } });

    const south = await org.admin.api.branches.create({ body: { name: 'South' } });
    await org.admin.api.users.update({ params: org.manager, body: { branchIds: [south.id] } });
    for (const outsider of [org.manager, (await server.createOrg()).admin])
      expect((await rename(outsider, depot)).details).toEqual({});
  });

  it('names the record that it was merged into, while the caller may see that one', async () => {
    const [duplicate, kept] = [await addDepot('Quay 1'), await addDepot('Quay')];
    await api.records.merge({ params: { kind: 'depots', id: duplicate.id }, body: { intoId: kept.id } });
    const error = await rename(org.manager, duplicate);
    expect(error.details).toEqual({ mergedInto: { id: kept.id, name: 'Quay' } });
    expect(error.message).toContain('Quay');

    const south = await org.admin.api.branches.create({ body: { name: 'South' } });
    await org.admin.api.depots.update({ params: kept, body: { branchId: south.id } });
    expect((await rename(org.manager, duplicate)).details).toEqual({ deleted: true });
  });
});
