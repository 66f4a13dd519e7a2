import { and, eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { inspections, reportValues } from '../../models/inspections.table';
import { setUpGate, sharedTestServer } from '../../testing';
import { searchReports } from './search-reports';
import { upgradeFlags } from './upgrade-flags';

const POINT_IDS = Array.from({ length: 12 }, (_, index) => `point${index}`);

async function flaggedReports() {
  const server = await sharedTestServer();
  const org = await server.createOrg();
  const gate = await setUpGate(org);
  const { api } = org.admin;
  await api.depots.update({ params: gate.depot, body: { lat: 48.8, lng: 2.3 } });
  const points = POINT_IDS.map((id) => ({ id, label: { en: id }, type: 'okNokNa' as const }));
  await api.templates.update({
    params: gate.template,
    body: { sections: [{ id: 'all', title: { en: 'All' }, points }] },
  });
  await api.templates.publish({ params: gate.template });
  const hasty = await org.addUser('inspector', { displayName: 'Hasty Harry' });
  const submit = async (seconds: number, lat: number | null, sender = org.inspector) => {
    const answers = POINT_IDS.map((pointId) => ({ pointId, value: 'ok' }));
    const startedAt = new Date(Date.now() - seconds * 1000).toISOString();
    return (await gate.submit({ templateVersion: 2, answers, startedAt, lat, lng: lat && 2.3 }, sender)).id;
  };
  const ids = {
    plain: await submit(600, null),
    far: await submit(600, 49),
    fast: await submit(3, 48.8, hasty),
  };
  return { db: server.ctx.db, org, gate, hasty, ids };
}

const idsOf = ({ items }) => items.map(({ id }) => id);

test('staff see flags, and filter by them and by inspector', async () => {
  const { db, org, hasty, ids } = await flaggedReports();
  const { reports } = org.manager.api;
  const { items } = await reports.list();
  expect(Object.fromEntries(items.map(({ id, flags }) => [id, flags]))).toEqual({
    [ids.plain]: [],
    [ids.far]: ['far'],
    [ids.fast]: ['fast'],
  });
  expect((await reports.get({ params: { id: ids.far } })).flags).toEqual(['far']);
  for (const { api } of [org.admin, org.manager])
    expect(idsOf(await api.reports.list({ query: { flag: 'far' } }))).toEqual([ids.far]);
  expect(idsOf(await reports.list({ query: { flag: 'far', inspectorId: hasty.id } }))).toEqual([]);
  const query = { flag: 'far', inspectorId: org.inspector.id, limit: 50 } as const;
  expect(idsOf(await searchReports(db, org.manager.caller, query, { recent: 0, rare: 10 }))).toEqual([
    ids.far,
  ]);
  expect(await reports.choices({ query: { filter: 'inspectorId', search: 'harry' } })).toEqual({
    items: [{ id: hasty.id, name: 'Hasty Harry' }],
  });
});

test('a carrier neither sees flags nor can filter by them', async () => {
  const { org, gate, ids } = await flaggedReports();
  const { reports } = (await org.addUser('carrier', { carrierId: gate.carrier.id })).api;
  expect((await reports.list()).items.map(({ flags }) => flags)).toEqual([undefined, undefined, undefined]);
  expect((await reports.get({ params: { id: ids.far } })).flags).toBeUndefined();
  await expect(reports.list({ query: { flag: 'far' } })).rejects.toMatchObject({ status: 403 });
});

test('reports that an earlier release stored get the same flags and inspectors', async () => {
  const { db, org } = await flaggedReports();
  const { reports } = org.manager.api;
  const read = () => Promise.all([reports.list(), reports.choices({ query: { filter: 'inspectorId' } })]);
  const expected = await read();
  await db.update(inspections).set({ far: null, fast: null }).where(eq(inspections.orgId, org.id));
  await db
    .delete(reportValues)
    .where(and(eq(reportValues.orgId, org.id), eq(reportValues.kind, 'inspectorId')));

  await db.transaction((tx) => upgradeFlags(tx, () => {}));
  expect(await read()).toEqual(expected);
});
