import { randomUUID } from 'node:crypto';
import { routes } from '@loadgate/shared';
import { beforeAll, expect, test } from 'vitest';
import { errorOf, sharedTestServer, type TestOrganisation, type TestServer } from '../../testing';

let server: TestServer;
let org: TestOrganisation;
beforeAll(async () => {
  server = await sharedTestServer();
  org = await server.createOrg();
});

const sectionsWith = (settings = {}) => [
  {
    id: 'walk',
    title: { en: 'Walk-around' },
    points: [
      { id: 'tread', label: { en: 'Tread' }, type: 'number' as const, critical: true, min: 1.6, ...settings },
    ],
  },
];

async function draft(settings = {}) {
  const { id } = await org.manager.api.templates.create({
    body: { name: 'Gate', sections: sectionsWith(settings) },
  });
  return { id };
}

async function published() {
  const params = await draft();
  await org.manager.api.templates.publish({ params });
  return params;
}

test('editing a published template makes version 2, and version 1 stays as it was', async () => {
  const { templates, templateLibrary } = org.manager.api;
  const params = await published();
  const edited = await templates.update({ params, body: { sections: sectionsWith({ min: 3 }) } });
  expect(edited).toMatchObject({ id: params.id, version: 2, published: false, name: 'Gate' });
  expect(await templates.update({ params, body: { name: 'Gate 2' } })).toMatchObject({ version: 2 });
  expect(await org.inspector.api.templates.get({ params })).toMatchObject({ version: 1, name: 'Gate' });

  await templates.publish({ params });
  expect(await templates.publish({ params })).toMatchObject({ version: 2, published: true });
  const first = await templateLibrary.version({ params: { ...params, version: 1 } });
  expect(first.sections).toEqual(sectionsWith());
  expect((await templateLibrary.versions({ params })).items).toMatchObject([
    { version: 2, name: 'Gate 2', publishedBy: 'Test manager', pointCount: 1 },
    { version: 1, name: 'Gate' },
  ]);
});

test('publishing names each faulty point and changes nothing', async () => {
  const params = await draft({ max: 1 });
  const rejection = await errorOf(org.manager.api.templates.publish({ params }));
  expect(rejection.status).toBe(422);
  expect(rejection.fields).toEqual({ tread: 'Walk-around › Tread: The minimum is above the maximum.' });
  expect(await org.manager.api.templates.get({ params })).toMatchObject({ published: false, revision: 1 });
});

test('of two managers who save the same revision, one is refused; so is publishing or discarding unseen edits', async () => {
  const params = await published();
  const { templates, templateLibrary } = org.manager.api;
  const { revision } = await templates.get({ params });
  const replies = await Promise.all(
    [org.manager, org.admin].map((user) =>
      user.send(routes.templates.update, { params, body: { name: user.email, revision } }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const query = { revision };
  expect((await errorOf(templates.publish({ params, query }))).code).toBe('staleRevision');
  expect((await errorOf(templateLibrary.discardDraft({ params, query }))).code).toBe('staleRevision');
  expect(await templateLibrary.discardDraft({ params })).toMatchObject({
    version: 1,
    published: true,
    name: 'Gate',
  });
});

test('inspectors see no draft and change nothing; another organisation sees nothing', async () => {
  const params = await draft();
  const { inspector } = org;
  expect((await errorOf(inspector.api.templates.get({ params }))).status).toBe(404);
  expect(
    (await errorOf(inspector.api.templateLibrary.version({ params: { ...params, version: 1 } }))).status,
  ).toBe(404);
  expect((await errorOf(inspector.api.templates.publish({ params }))).status).toBe(403);
  for (const list of [inspector.api.templates.list, inspector.api.templateLibrary.summaries])
    expect((await list({})).items.map(({ id }) => id)).not.toContain(params.id);

  const { api } = (await server.createOrg()).manager;
  expect((await api.templateLibrary.summaries({})).items).toEqual([]);
  for (const call of [
    api.templates.get,
    api.templates.publish,
    api.templates.remove,
    api.templateLibrary.versions,
  ])
    expect((await errorOf(call({ params }))).status).toBe(404);
});

test("refuses another organisation's branch and an unknown sheet", async () => {
  const { branchId } = await server.createOrg();
  const body = { name: 'Gate', branchIds: [branchId], sections: sectionsWith({ sheetId: randomUUID() }) };
  const rejection = await errorOf(org.manager.api.templates.create({ body }));
  expect([rejection.status, Object.keys(rejection.fields)]).toEqual([422, ['tread', 'branchIds']]);
});

test('retiring makes no version, a copy starts as a draft, and an unused template can be deleted', async () => {
  const { templates, templateLibrary } = org.manager.api;
  const params = await published();
  const retired = await templates.update({ params, body: { archived: true } });
  expect(retired).toMatchObject({ version: 1, published: true, archived: true });

  const copy = await templateLibrary.duplicate({ params, body: { name: 'Copy' } });
  expect(copy).toMatchObject({ version: 1, published: false, archived: false, sections: sectionsWith() });
  const summary = (await templateLibrary.summaries({})).items.find(({ id }) => id === copy.id);
  expect(summary).toMatchObject({ pointCount: 1, criticalCount: 1, publishedVersion: null });
  expect(summary).not.toHaveProperty('sections');

  await templates.remove({ params });
  expect((await errorOf(templates.get({ params }))).status).toBe(404);
});
