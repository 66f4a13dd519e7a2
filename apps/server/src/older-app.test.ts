import { createTestTablet } from '@loadgate/offline/testing';
import { httpTransport, routes, TEMPLATE_FORMAT_HEADER, UnreadableReply } from '@loadgate/shared';
import { eq, sql } from 'drizzle-orm';
import { createServer } from 'node:http';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { vehicles } from './models/master-data.table';
import { templateVersions } from './models/templates.table';
import { errorOf, setUpGate, sharedTestServer } from './testing';

/** A gate, and a tablet that reaches it through a relay, which can name another format and change the replies. */
async function setUp() {
  const server = await sharedTestServer();
  const org = await server.createOrg();
  const gate = await setUpGate(org);
  const link = { format: undefined, change: (_path, _reply) => {} };
  const relay = createServer(async (request, response) => {
    const headers = { ...request.headers, ...(link.format && { [TEMPLATE_FORMAT_HEADER]: link.format }) };
    const body = request.method === 'GET' ? undefined : Buffer.concat(await request.toArray());
    const answer = await fetch(server.url + request.url, { method: request.method, headers, body });
    const reply = await answer.json();
    link.change(request.url.split('?')[0], reply);
    response.writeHead(answer.status, {
      [TEMPLATE_FORMAT_HEADER]: answer.headers.get(TEMPLATE_FORMAT_HEADER) ?? '',
    });
    response.end(JSON.stringify(reply));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close().closeAllConnections());

  const tablet = createTestTablet(httpTransport({ baseUrl: `http://127.0.0.1:${relay.address().port}` }));
  onTestFinished(tablet.kill);
  await tablet.open();
  await tablet.signIn(org.inspector);
  async function synced() {
    await tablet.device.sync();
    await tablet.settle();
    return tablet.device.master.store.getState();
  }
  const block = () =>
    org.admin.api.vehicles.update({ params: gate.vehicle, body: { blockedReason: 'Leak' } });

  /** As a newer server would: version 2, with a limit that this build does not know. */
  async function publishNewer() {
    await org.admin.api.templates.update({ params: gate.template, body: { name: 'Newer' } });
    await org.admin.api.templates.publish({ params: gate.template });
    await server.ctx.db
      .update(templateVersions)
      .set({ sections: sql`jsonb_set(sections, '{0,points,0,minOnSteeredAxles}', '1.6')` })
      .where(sql`template_id = ${gate.template.id} and version = 2`);
  }
  return { server, org, gate, link, tablet, synced, block, publishNewer };
}

test('a template that the app cannot judge leaves with its old version, is named, and holds up no block', async () => {
  const { org, gate, tablet, synced, block, publishNewer } = await setUp();
  expect((await synced()).templates.all).toHaveLength(1);
  await publishNewer();
  await block();
  const withheld = {
    templates: { all: [] },
    vehicles: { all: [{ blockedReason: 'Leak' }] },
    unreadable: [{ entity: 'templates', id: gate.template.id, name: { und: 'Newer' } }],
  };
  expect(await synced()).toMatchObject(withheld);
  await tablet.setOnline(false);
  expect((await tablet.restart()).master.store.getState()).toMatchObject(withheld);

  const unnamed = await org.inspector.send(routes.sync.master, { query: { branchId: org.branchId } });
  expect(await unnamed.json()).toMatchObject({
    templates: [],
    removed: [{ entity: 'templates', id: gate.template.id }],
  });
});

test('a withheld template arrives once the app is updated, though nothing has changed since', async () => {
  const { link, synced } = await setUp();
  link.format = '0';
  await synced();
  expect(await synced()).toMatchObject({ templates: { all: [] }, unreadable: [{ entity: 'templates' }] });
  link.format = undefined;
  expect(await synced()).toMatchObject({ templates: { all: [{ version: 1 }] }, unreadable: [] });
});

test('an older app can neither open nor change such a template, so it strips nothing', async () => {
  const { server, org, gate, publishNewer } = await setUp();
  await publishNewer();
  const { templates, templateLibrary } = org.manager.api;
  const params = { id: gate.template.id };
  for (const call of [
    () => templates.get({ params }),
    () => templates.update({ params, body: { sections: gate.template.sections } }),
    () => templates.publish({ params }),
    () => templateLibrary.version({ params: { ...params, version: 2 } }),
    () => templateLibrary.duplicate({ params, body: { name: 'Copy' } }),
  ])
    expect(await errorOf(call())).toMatchObject({ status: 409, code: 'appOutdated' });
  expect((await templates.list()).items).toEqual([]);
  expect((await templateLibrary.summaries()).items).toMatchObject([{ name: 'Newer', version: 2 }]);
  expect(await server.ctx.db.$count(templateVersions, eq(templateVersions.templateId, params.id))).toBe(2);
});

const sectionsOf = (...points) => [
  {
    id: 'all',
    points: points.map((point, index) => ({ id: `p${index}`, label: { en: 'Point' }, ...point })),
  },
];

test('text left on a point whose type was changed is not published, so the oldest app gets the template', async () => {
  const { org, gate } = await setUp();
  const params = { id: gate.template.id };
  const dateRule = { kind: 'maxAgeMonths', months: 12 };
  const sections = sectionsOf(
    { type: 'okNokNa', unreadable: { max: '7,500' } },
    { type: 'text', dateRule: { ...dateRule, unreadable: 'six' } },
    { type: 'number', min: 1.6, unreadable: {} },
    { type: 'date', dateRule },
  );
  await org.manager.api.templates.update({ params, body: { sections } });
  await org.manager.api.templates.publish({ params });

  const unnamed = await org.inspector.send(routes.sync.master, { query: { branchId: org.branchId } });
  expect((await unnamed.json()).templates).toMatchObject([
    { version: 2, sections: [{ points: [{}, {}, { min: 1.6 }, { dateRule }] }] },
  ]);
});

test('a script that names no format works with a newer template, which the oldest editor cannot strip', async () => {
  const { org } = await setUp();
  const send = (route, request) => org.manager.send(routes.templates[route], request);
  const sections = sectionsOf({ type: 'okNokNa', unreadable: { max: '7,500' } });
  const { id, revision } = await (await send('create', { body: { name: 'Newer', sections } })).json();
  const params = { id };

  const stripped = await send('update', {
    params,
    body: { sections: sectionsOf({ type: 'okNokNa' }), revision },
  });
  expect(await stripped.json()).toMatchObject({ code: 'appOutdated' });
  expect(await (await send('get', { params })).json()).toMatchObject({ sections });
  expect((await (await send('list', {})).json()).items.map((each) => each.id)).toContain(id);
  expect((await send('update', { params, body: { sections, revision } })).status).toBe(200);
  expect((await send('publish', { params })).status).toBe(200);
});

test('an app is not shown a report that it would judge wrongly, while a program still reads it', async () => {
  const { org, gate } = await setUp();
  const params = { id: (await gate.submit()).id };
  const older = org.manager.api.reports.get({ params, headers: { [TEMPLATE_FORMAT_HEADER]: '0' } });
  expect((await errorOf(older)).code).toBe('appOutdated');
  expect((await org.manager.send(routes.reports.get, { params })).status).toBe(200);
});

test('records that the app cannot read clear no truck and hold up no block, and arrive whole once it can', async () => {
  const { org, gate, link, synced, block } = await setUp();
  const { api } = org.admin;
  const other = await api.vehicles.create({
    body: { carrierId: gate.carrier.id, plate: 'NEW-1', type: 'tanker' },
  });
  const type = await api.documentTypes.create({
    body: { name: { en: 'Insurance' }, appliesTo: ['rigid'], whenExpired: 'remark' },
  });
  await api.carriers.update({
    params: gate.carrier,
    body: { documents: [{ typeId: type.id, expiresOn: '2099-01-01' }] },
  });
  await api.products.create({ body: { name: 'Diesel', hazardClass: '3' } });
  await block();
  link.change = (path, page) => {
    if (path !== '/sync/master') return;
    for (const vehicle of page.vehicles) if (vehicle.id === other.id) vehicle.type = 'airship';
    for (const held of page.documentTypes)
      Object.assign(held, { appliesTo: ['rigid', 'airship'], whenExpired: 'fine' });
    for (const { documents } of page.carriers) documents[0].expiresOn = '2099-W01';
    for (const product of page.products) product.hazardClass = '10';
    page.removed.push({ entity: 'berths', id: other.id });
  };

  const master = await synced();
  expect(master.vehicles.all).toMatchObject([
    { plate: 'AB-123-CD', blockedReason: 'Leak' },
    { plate: 'NEW-1', blockedReason: expect.stringContaining('Update the app') },
  ]);
  expect(master.documentTypes.all).toMatchObject([
    { appliesTo: ['rigid'], whenExpired: 'refusal', archived: false },
  ]);
  expect(master.carriers.all[0].documents).toMatchObject([{ typeId: type.id, expiresOn: '1970-01-01' }]);
  expect(master.products.all).toMatchObject([{ name: 'Diesel', hazardClass: null }]);
  expect(master.unreadable).toHaveLength(4);

  link.change = () => {};
  await api.vehicles.update({ params: other, body: { fleetNumber: '7' } });
  const later = await synced();
  expect([later.vehicles.get(other.id).blockedReason, later.unreadable.length]).toEqual([null, 3]);
});

test('what an earlier app could not read is fetched again by one that can', async () => {
  const { gate, link, tablet, synced, block } = await setUp();
  await block();
  link.change = (path, page) =>
    path === '/sync/master' && page.vehicles.forEach((each) => (each.type = 'airship'));
  expect((await synced()).unreadable).toHaveLength(1);
  link.change = () => {};
  // To this build, a type that it knows is what "airship" will be to the next.
  for (const [key, text] of tablet.disk.records)
    tablet.disk.records.set(key, text.replace('airship', 'tanker'));
  await tablet.restart();
  expect(await synced()).toMatchObject({ vehicles: { all: [{ id: gate.vehicle.id }] }, unreadable: [] });
});

test('a stored record that the server itself cannot read is sent as blocked', async () => {
  const { server, org, gate } = await setUp();
  await server.ctx.db.update(vehicles).set({ axles: 0 }).where(eq(vehicles.id, gate.vehicle.id));
  const page = await org.inspector.api.sync.master({ query: { branchId: org.branchId } });
  expect(page).toMatchObject({
    vehicles: [{ axles: null, blockedReason: expect.any(String) }],
    drivers: [{ id: gate.driver.id }],
  });
});

test('history with an unknown result or defect shows as a refusal, with its words', async () => {
  const { gate, link, tablet, synced } = await setUp();
  await gate.submit({ nok: ['horn'] });
  link.change = (path, page) => {
    for (const item of path === '/sync/history' ? page.items : []) {
      item.result = 'quarantined';
      item.openDefects[0].kind = 'sensor';
    }
  };
  await synced();
  expect(tablet.device.master.history.getState().get(gate.vehicle.id)).toMatchObject({
    result: 'fail',
    openDefects: [{ pointId: 'horn', comment: 'Faulty horn' }],
  });
});

test('a reply in an unknown shape is not taken for being offline, and blocks go on arriving', async () => {
  const { link, tablet, synced, block } = await setUp();
  link.change = (path, reply) => path === '/me' && (reply.user.language = 'tlh');
  await block();
  expect((await synced()).vehicles.all).toMatchObject([{ blockedReason: 'Leak' }]);
  expect(tablet.device.network.getState().online).toBe(true);
  await expect(tablet.device.api().me.get()).rejects.toBeInstanceOf(UnreadableReply);
});
