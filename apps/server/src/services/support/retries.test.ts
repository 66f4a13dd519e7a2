import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { errorOf, setUpGate, sharedTestServer } from '../../testing';

const server = await sharedTestServer();

const RESOURCES = {
  actions: async (org) => ({
    body: { inspectionId: (await (await setUpGate(org)).submit()).id, note: 'Carry bulbs' },
    edit: (note) => ({ note }),
  }),
  users: (org) => ({
    body: { email: `new-${org.admin.email}`, displayName: 'Zoé', role: 'admin', password: 'long enough' },
    edit: (displayName) => ({ displayName, password: 'even longer one' }),
  }),
  branches: () => ({ body: { name: 'South' }, edit: (name) => ({ name }) }),
  carriers: () => ({ body: { name: 'Northway' }, edit: (name) => ({ name }) }),
};

describe.each(Object.keys(RESOURCES))('%s', (resource) => {
  test('a save that is sent twice happens once, and other content is still a conflict', async () => {
    const org = await server.createOrg();
    const api = org.admin.api[resource];
    const { body, edit } = await RESOURCES[resource](org);
    const params = { id: randomUUID() };
    const create = (more = {}) => api.create({ body: { ...body, ...params, ...more } });
    const update = (text) => api.update({ params, body: { ...edit(text), revision: 1 } });
    const countBefore = (await api.list()).items.length;

    const [first, second] = await Promise.all([create(), create()]);
    expect(second).toEqual(first);
    expect((await api.list()).items).toHaveLength(countBefore + 1);
    expect((await errorOf(create(edit('Other')))).code).toBe('alreadyExists');

    const saved = await update('Changed');
    expect(saved.revision).toBe(2);
    expect(await update('Changed')).toEqual(saved);
    expect((await errorOf(update('Other'))).code).toBe('staleRevision');
  });
});

test('repeating another organisation’s request does not return its record', async () => {
  const [home, stranger] = [await server.createOrg(), await server.createOrg()];
  for (const resource of ['branches', 'carriers']) {
    const body = { id: randomUUID(), name: 'South' };
    await home.admin.api[resource].create({ body });
    expect((await errorOf(stranger.admin.api[resource].create({ body }))).code).toBe('alreadyExists');
  }
});
