import { createHttpApi, createApi, memoryTokenStore } from '@loadgate/shared';
import { addSampleFleet, createMemoryServer, sampleImage, sha256Of } from '@loadgate/shared/testing';
import { describe, expect, test } from 'vitest';
import { errorOf, sharedTestServer } from '../testing';

async function realSite() {
  const server = await sharedTestServer();
  const org = await server.createOrg();
  const clientWith = (tokens) => createHttpApi({ baseUrl: server.url, tokens });
  return {
    clientWith,
    branchId: org.branchId,
    addBranch: () => org.admin.api.branches.create({ body: { name: 'Other' } }),
    async addUser(role, fields?) {
      const user = await org.addUser(role, fields);
      return { ...user, api: clientWith(memoryTokenStore(user)) };
    },
  };
}

async function memorySite() {
  const server = createMemoryServer();
  return {
    clientWith: (tokens) => createApi(server.transport, tokens),
    branchId: server.addBranch().id,
    addBranch: () => server.addBranch('Other'),
    addUser(role, fields?) {
      const user = server.addUser(role, fields);
      return { ...user, api: server.apiOf(user) };
    },
  };
}

const { bytes } = sampleImage();
const failureOf = (call) => errorOf(call).then(({ status, code }) => `${status} ${code}`);
const upload = (api, inspectionId, id, content = bytes) =>
  api.inspections.uploadPhoto({ fields: { id, inspectionId }, files: { original: new Blob([content]) } });

describe.each([
  ['the server', realSite],
  ['the in-memory API', memorySite],
])('the contract of %s', (_, openSite) => {
  async function gate() {
    const site = await openSite();
    const [manager, inspector] = [await site.addUser('manager'), await site.addUser('inspector')];
    const fleet = await addSampleFleet(manager.api, site.branchId);
    const [id, photo, inspectorSig, driverSig] = Array.from({ length: 4 }, () => crypto.randomUUID());
    const sha256 = await sha256Of(bytes);
    const now = new Date().toISOString();
    const body = {
      id,
      inspectorSig,
      driverSig,
      branchId: site.branchId,
      depotId: fleet.depot.id,
      vehicleId: fleet.vehicle.id,
      carrierId: fleet.carrier.id,
      driverId: fleet.driver.id,
      templateId: fleet.template.id,
      templateVersion: 1,
      startedAt: now,
      submittedAt: now,
      answers: [
        { pointId: 'tyres', value: 'nok', comment: 'Cord showing', photoIds: [photo] },
        { pointId: 'lights', value: 'ok' },
      ],
      media: [photo, inspectorSig, driverSig].map((file) => ({
        id: file,
        sha256,
        kind: file === photo ? 'photo' : 'signature',
      })),
    };
    return { ...site, manager, inspector, fleet, body, photo };
  }

  test('signs in, renews, signs out of one device only, and tells a disabled account from a wrong password', async () => {
    const site = await openSite();
    const { id, email, password, api: otherDevice } = await site.addUser('inspector');
    const tokens = memoryTokenStore();
    const api = site.clientWith(tokens);
    expect(await failureOf(api.auth.login({ body: { email, password: 'wrong' } }))).toBe(
      '401 invalidCredentials',
    );
    const { refreshToken } = await api.auth.login({ body: { email, password } });
    await api.auth.refresh({ body: { refreshToken } });
    // That reply was lost, and the access token has run out.
    await tokens.write({ accessToken: 'expired', refreshToken });
    expect((await api.me.get()).user.id).toBe(id);

    await api.auth.logout({ body: await tokens.read() });
    expect(await failureOf(api.me.get())).toBe('401 notSignedIn');
    expect(await tokens.read()).toBeNull();
    await otherDevice.me.get();
    await (await site.addUser('admin')).api.users.update({ params: { id }, body: { active: false } });
    expect(await failureOf(otherDevice.me.get())).toBe('403 accountDisabled');
    expect(await failureOf(api.auth.login({ body: { email, password } }))).toBe('403 accountDisabled');
  });

  test("syncs a branch's master data in pages, then only what changed", async () => {
    const { inspector, manager, fleet, branchId, addBranch } = await gate();
    const sync = (query = {}) => inspector.api.sync.master({ query: { branchId, ...query } });
    expect((await sync({ limit: 2 })).hasMore).toBe(true);
    const { cursor, ...all } = await sync();
    expect(all).toMatchObject({
      hasMore: false,
      vehicles: [{ plate: 'AB-123-CD' }],
      depots: [{ branchId }],
      templates: [{ version: 1 }],
    });
    expect(
      await failureOf(
        manager.api.vehicles.create({ body: { ...fleet.vehicle, id: undefined, plate: 'ab 123 cd' } }),
      ),
    ).toBe('409 plateExists');

    await manager.api.vehicles.remove({ params: { id: fleet.vehicle.id } });
    await manager.api.templates.update({ params: { id: fleet.template.id }, body: { name: 'Unpublished' } });
    expect(await sync({ since: cursor })).toMatchObject({
      vehicles: [],
      drivers: [],
      templates: [],
      removed: [{ entity: 'vehicles', id: fleet.vehicle.id }],
    });
    expect(await failureOf(sync({ branchId: (await addBranch()).id }))).toBe('404 notFound');
    expect(await failureOf(inspector.api.carriers.create({ body: { name: 'No' } }))).toBe('403 forbidden');
  });

  test('applies a retried creation or change of a record once', async () => {
    const { carriers } = (await gate()).manager.api;
    const params = { id: crypto.randomUUID() };
    const create = (name) => carriers.create({ body: { ...params, name } });
    expect(await create('Twice')).toEqual(await create('Twice'));
    expect(await failureOf(create('Other'))).toBe('409 alreadyExists');
    const rename = () => carriers.update({ params, body: { name: 'Once', revision: 1 } });
    expect(await rename()).toEqual(await rename());
  });

  test('rejects a stale revision, a record in use, an unknown carrier and an empty template', async () => {
    const { manager, inspector, fleet, body, addUser } = await gate();
    const { carriers, depots, vehicles, templates } = manager.api;
    const [admin, id] = [await addUser('admin'), crypto.randomUUID()];
    for (const [group, record, field] of [
      [carriers, fleet.carrier, 'name'],
      [templates, fleet.template, 'name'],
      [admin.api.users, (await inspector.api.me.get()).user, 'displayName'],
    ]) {
      const rename = (name) =>
        group.update({ params: { id: record.id }, body: { [field]: name, revision: record.revision } });
      await rename('First');
      expect(await failureOf(rename('Second'))).toBe('409 staleRevision');
    }

    await inspector.api.inspections.submit({ body });
    expect(await failureOf(carriers.remove({ params: { id: fleet.carrier.id } }))).toBe('409 recordInUse');
    expect(await failureOf(depots.remove({ params: { id: fleet.depot.id } }))).toBe('409 recordInUse');
    expect(await failureOf(vehicles.remove({ params: { id: fleet.carrier.id } }))).toBe('404 notFound');
    expect(await failureOf(vehicles.create({ body: { plate: 'X1', type: 'rigid', carrierId: id } }))).toBe(
      '422 unknownReference',
    );
    await templates.create({ body: { id, name: 'Empty' } });
    expect(await failureOf(templates.publish({ params: { id } }))).toBe('422 templateInvalid');
  });

  test('voids a report once, for a manager with a reason', async () => {
    const { inspector, manager, body } = await gate();
    const voiding = (user, reason) => user.api.reports.void({ params: { id: body.id }, body: { reason } });
    expect(await failureOf(voiding(manager, 'Wrong truck'))).toBe('404 notFound');
    await inspector.api.inspections.submit({ body });
    expect(await failureOf(voiding(inspector, 'Wrong truck'))).toBe('403 forbidden');
    expect(await failureOf(voiding(manager, ' '))).toMatch(/^400/);
    for (const reason of ['Wrong truck', 'Again'])
      expect((await voiding(manager, reason)).voided.reason).toBe('Wrong truck');
  });

  test('the same inspection eight times at once gives eight receipts, one report and one alert', async () => {
    const { inspector, manager, body } = await gate();
    const receipts = await Promise.all(
      Array.from({ length: 8 }, () => inspector.api.inspections.submit({ body })),
    );
    for (const receipt of receipts)
      expect(receipt).toMatchObject({ id: body.id, result: 'fail', missingMedia: { length: 3 } });
    expect((await manager.api.reports.list()).items).toHaveLength(1);
    expect((await manager.api.alerts.list()).items).toMatchObject([
      { kind: 'refused', inspectionId: body.id },
    ]);
    expect((await inspector.api.sync.history()).items).toMatchObject([
      { id: body.vehicleId, result: 'fail', openDefects: [{ pointId: 'tyres' }] },
    ]);
    expect(await failureOf(inspector.api.inspections.submit({ body: { ...body, comment: 'Other' } }))).toBe(
      '409 inspectionConflict',
    );
  });

  test('refuses an incomplete inspection and a file that is not the one listed; says what is outstanding', async () => {
    const {
      inspector: { api },
      body,
      photo,
    } = await gate();
    expect(
      await failureOf(api.inspections.submit({ body: { ...body, answers: body.answers.slice(1) } })),
    ).toBe('422 inspectionIncomplete');
    expect(await failureOf(upload(api, body.id, photo))).toBe('404 notFound');
    await api.inspections.submit({ body });
    expect(await failureOf(upload(api, body.id, photo, sampleImage('other').bytes))).toBe(
      '422 photoMismatch',
    );
    for (const id of [photo, photo, body.driverSig]) expect(await upload(api, body.id, id)).toEqual({ id });

    const report = await api.reports.get({ params: { id: body.id } });
    expect([report.missingMedia, (await api.inspections.submit({ body })).missingMedia]).toEqual([
      [body.inspectorSig],
      [body.inspectorSig],
    ]);
    expect((await api.media.get({ params: { '*': report.photos[0].originalPath } })).bytes).toEqual(bytes);
  });

  test("lets a manager, and no one else, send on an author's behalf", async () => {
    const { inspector, manager, body, photo, addUser } = await gate();
    const onBehalf = { body: { ...body, onBehalfOf: inspector.id } };
    expect(await failureOf((await addUser('inspector')).api.inspections.submit(onBehalf))).toBe(
      '403 forbidden',
    );
    await manager.api.inspections.submit(onBehalf);
    await upload(manager.api, body.id, photo);
    expect((await inspector.api.inspections.submit({ body })).missingMedia).toHaveLength(2);
    expect(await manager.api.reports.get({ params: { id: body.id } })).toMatchObject({
      inspectorId: inspector.id,
      sentByName: expect.any(String),
    });
  });

  test('filters reports and alerts by branch and by carrier', async () => {
    const { inspector, manager, fleet, body, addUser, addBranch } = await gate();
    await inspector.api.inspections.submit({ body });
    const rival = await manager.api.carriers.create({ body: { name: 'Rival' } });
    const viewers = [
      [1, await addUser('carrier', { carrierId: fleet.carrier.id })],
      [0, await addUser('carrier', { carrierId: rival.id })],
      [0, await addUser('manager', { branchIds: [(await addBranch()).id] })],
    ];
    for (const [visible, { api }] of viewers) {
      expect([(await api.reports.list()).items.length, (await api.alerts.list()).items.length]).toEqual([
        visible,
        visible,
      ]);
      if (!visible)
        expect(await failureOf(api.reports.get({ params: { id: body.id } }))).toBe('404 notFound');
    }
  });
});
