import { randomUUID } from 'node:crypto';
import {
  ApiError,
  routes,
  syncEntitySchema,
  TEMPLATE_FORMAT,
  TEMPLATE_FORMAT_HEADER,
} from '@loadgate/shared';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { organisations } from '../../models/accounts.table';
import { errorOf, sharedTestServer } from '../../testing';

const server = await sharedTestServer();

/** A tablet's cache, as simple as one can be. */
function tablet({ api }, branchId) {
  const held = new Map();
  let since;
  async function pullPage(limit) {
    const page = await api.sync.master({ query: { branchId, since, limit } });
    if (page.reset) held.clear();
    for (const entity of syncEntitySchema.options)
      for (const record of page[entity]) held.set(record.id, record);
    for (const { id } of page.removed) held.delete(id);
    since = page.cursor;
    return page;
  }
  const pullAll = async (limit) => ((await pullPage(limit)).hasMore ? pullAll(limit) : held);
  return { pullPage, pullAll, cursor: () => since };
}

async function setUp() {
  const org = await server.createOrg();
  const { api } = org.admin;
  const south = await api.branches.create({ body: { name: 'South' } });
  const carrier = await api.carriers.create({ body: { name: 'Northway' } });
  return { org, api, southId: south.id, carrierId: carrier.id };
}

it('ends equal to the server after any interleaving of edits and pages', async () => {
  const slot = fc.nat(3);
  const step = fc.oneof(
    { weight: 3, arbitrary: fc.record({ act: fc.constant('page'), limit: fc.integer({ min: 1, max: 3 }) }) },
    {
      weight: 5,
      arbitrary: fc.record({
        act: fc.constantFrom('edit', 'edit', 'delete', 'add', 'merge', 'archiveAll'),
        kind: fc.constantFrom('vehicles', 'depots'),
        at: slot,
        other: slot,
      }),
    },
  );
  const property = fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 24 }), async (steps) => {
    const { org, api, southId, carrierId } = await setUp();
    const branchOf = (other) => (other % 2 ? southId : org.branchId);
    const fieldsOf = (kind, other) =>
      kind === 'depots'
        ? { name: 'Quay', branchId: branchOf(other) }
        : { carrierId, type: 'rigid', plate: randomUUID().slice(0, 8) };
    const ids = { vehicles: [], depots: [] };
    const acts = {
      add: async ({ kind, at, other }) =>
        (ids[kind][at] = (await api[kind].create({ body: fieldsOf(kind, other) })).id),
      edit: ({ kind, at, other }) =>
        api[kind].update({ params: { id: ids[kind][at] }, body: fieldsOf(kind, other) }),
      delete: ({ kind, at }) => api[kind].remove({ params: { id: ids[kind][at] } }),
      merge: ({ kind, at, other }) =>
        api.records.merge({ params: { kind, id: ids[kind][at] }, body: { intoId: ids[kind][other] } }),
      archiveAll: async ({ kind, other }) => {
        const { items } = await api[kind].list();
        await api.records.bulk({
          params: { kind },
          body: { action: other % 2 ? 'archive' : 'restore', ids: items.map(({ id }) => id) },
        });
      },
      page: ({ limit }) => device.pullPage(limit),
    };
    const device = tablet(org.inspector, org.branchId);
    for (const kind of ['vehicles', 'depots'])
      for (const at of [0, 1, 2, 3]) await acts.add({ kind, at, other: at });

    // Two at a time, so that on PostgreSQL pages also overlap commits.
    for (let at = 0; at < steps.length; at += 2) {
      await Promise.all(
        steps.slice(at, at + 2).map((next, index) => {
          if (index === 1 && next.act === 'page' && steps[at].act === 'page') return undefined;
          return acts[next.act](next).catch((error) => {
            if (!(error instanceof ApiError) || error.status >= 500) throw error;
          });
        }),
      );
    }

    const lists = await Promise.all(
      ['carriers', 'vehicles', 'depots'].map((kind) => org.inspector.api[kind].list()),
    );
    const stored = new Map(lists.flatMap(({ items }) => items).map((record) => [record.id, record]));
    expect(await device.pullAll(5)).toEqual(stored);
  });
  await fc.assert(property, { seed: 5, numRuns: 15 });
}, 60_000);

it('answers in under 1 KB when nothing has changed', async () => {
  const { org } = await setUp();
  const device = tablet(org.inspector, org.branchId);
  await device.pullAll();
  const reply = await org.inspector.send(routes.sync.master, {
    query: { branchId: org.branchId, since: device.cursor() },
    headers: { [TEMPLATE_FORMAT_HEADER]: String(TEMPLATE_FORMAT) },
  });
  const text = await reply.text();
  expect(JSON.parse(text)).toMatchObject({ carriers: [], hasMore: false, reset: false });
  expect(text.length).toBeLessThan(1024);
});

it('sends the newest published version of a template, sheets, and their removal, compressed', async () => {
  const { org, api } = await setUp();
  const device = tablet(org.inspector, org.branchId);
  const sections = [
    {
      id: 'outside',
      title: { en: 'Outside' },
      points: [{ id: 'tyres', label: { en: 'Tyres' }, type: 'okNokNa' }],
    },
  ];
  const params = await api.templates.create({ body: { name: 'First', sections } });
  const sheet = await api.sheets.create({
    body: { title: { en: 'Tread' }, body: { en: 'Measure it. '.repeat(200) } },
  });
  expect(await device.pullPage()).toMatchObject({ templates: [], sheets: [sheet], removed: [] });

  const published = await api.templates.publish({ params });
  expect((await device.pullPage()).templates).toEqual([published]);
  await api.templates.update({ params, body: { name: 'Draft' } });
  expect((await device.pullAll()).get(params.id)).toMatchObject({
    name: 'First',
    version: 1,
    published: true,
  });

  const whole = await org.inspector.send(routes.sync.master, { query: { branchId: org.branchId } });
  expect(whole.headers.get('content-encoding')).toBe('gzip');
  await api.sheets.remove({ params: sheet });
  expect((await device.pullPage()).removed).toEqual([{ entity: 'sheets', id: sheet.id }]);
});

it('removes a depot that leaves the branch, and says nothing of other branches', async () => {
  const { org, api, southId } = await setUp();
  const depot = await api.depots.create({ body: { name: 'Quay', branchId: org.branchId } });
  const device = tablet(org.inspector, org.branchId);
  await device.pullAll();
  await api.depots.create({ body: { name: 'Elsewhere', branchId: southId } });
  await api.depots.update({ params: depot, body: { branchId: southId } });
  expect(await device.pullPage()).toMatchObject({
    depots: [],
    removed: [{ entity: 'depots', id: depot.id }],
  });
  expect((await errorOf(tablet(org.inspector, southId).pullPage())).status).toBe(404);
});

it('starts over from a cursor that is damaged, another branch’s or from before a restore', async () => {
  const { org, api, southId, carrierId } = await setUp();
  const pull = (since, branchId = org.branchId) => api.sync.master({ query: { branchId, since } });
  const { cursor, reset } = await pull();
  const startedOver = { reset: true, carriers: [{ id: carrierId }] };
  expect(reset).toBe(false);
  expect(await pull('2027-01-06')).toMatchObject(startedOver);
  expect(await pull(cursor, southId)).toMatchObject(startedOver);
  await server.ctx.db
    .update(organisations)
    .set({ syncEpoch: randomUUID() })
    .where(eq(organisations.id, org.id));
  expect(await pull(cursor)).toMatchObject(startedOver);
});
