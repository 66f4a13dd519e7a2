import { eq, sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { inspections } from '../../models/inspections.table';
import { setUpGate, sharedTestServer, startTestServer } from '../../testing';
import { upgradeChecks } from './upgrade-checks';

const LIGHTS = { en: 'Lights', fr: 'Feux' };
const sectionsOf = (labels, settings = {}) =>
  Object.entries(labels).map(([id, label]) => ({
    id,
    title: { en: id },
    points: [{ id, label, type: 'okNokNa', ...settings }],
  }));

async function setUp(server) {
  const org = await server.createOrg();
  const gate = await setUpGate(org);
  const { api } = org.admin;

  async function publish(labels, { id = '', settings = {} } = {}) {
    const sections = sectionsOf(labels, settings);
    const params = id
      ? await api.templates.update({ params: { id }, body: { sections } })
      : await api.templates.create({ body: { name: 'Another', sections } });
    return api.templates.publish({ params });
  }
  const fail = (template, submittedAt = new Date().toISOString()) =>
    gate.submit({
      templateId: template.id,
      templateVersion: template.version,
      startedAt: submittedAt,
      submittedAt,
      answers: template.sections.map(({ id }) => ({ pointId: id, value: 'nok', comment: 'Broken' })),
    });
  const top = async (query = {}) => (await api.kpis.get({ query })).topNonConformities;
  const bars = async (query?) => (await top(query)).map(({ label, count }) => `${label.en} ${count}`);
  /** The same, alone and beside another filter, which take different ways through the archive. */
  async function found(pointId) {
    const [alone, combined] = await Promise.all(
      [{ pointId }, { pointId, depotId: gate.depot.id }].map(async (query) =>
        (await api.reports.list({ query })).items.map(({ id }) => id).sort(),
      ),
    );
    expect(combined).toEqual(alone);
    return alone;
  }
  const choices = async () => (await api.reports.choices({ query: { filter: 'pointId' } })).items;
  return { org, gate, api, publish, fail, top, bars, found, choices };
}

const idsOf = (...reports) => reports.map(({ id }) => id).sort();
const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();

test('points worded alike make one bar and one choice, and any of their ids finds all their reports', async () => {
  const { gate, publish, fail, top, found, choices } = await setUp(await sharedTestServer());
  const reports = [
    await gate.submit({ nok: ['lights'] }),
    await fail(await publish({ lamps: { en: 'LIGHTS.' } })),
    await fail(await publish({ tractor: { fr: 'feux' }, trailer: LIGHTS })),
  ];
  const [bar, ...others] = await top();
  expect([bar, others]).toMatchObject([{ pointId: 'lights', count: 4 }, []]);
  expect(await choices()).toMatchObject([{ id: bar.checkId }]);
  for (const id of [bar.checkId, 'lights', 'lamps']) expect(await found(id)).toEqual(idsOf(...reports));
});

test('a copy that is reworded into something else renames no past fault', async () => {
  const { api, publish, fail, top, bars, found } = await setUp(await sharedTestServer());
  const original = await publish({ point: LIGHTS });
  const old = [await fail(original), await fail(original)];
  const params = await api.templateLibrary.duplicate({ params: original, body: { name: 'Copy' } });
  await api.templates.update({
    params,
    body: { sections: sectionsOf({ point: { ...LIGHTS, en: 'Wheel chocks' } }) },
  });
  expect((await api.templateLibrary.checkLinks({ params })).items).toEqual([
    { pointId: 'point', checkId: original.checkIds.point, label: LIGHTS, same: false, doubtful: true },
  ]);
  const recent = await fail(await api.templates.publish({ params }));

  expect(await bars()).toEqual(['Lights 2', 'Wheel chocks 1']);
  const [lights, chocks] = await top();
  expect(await found(lights.pointId)).toEqual(idsOf(...old));
  expect(await found(chocks.pointId)).toEqual(idsOf(recent));
  expect(await found('point')).toEqual(idsOf(...old, recent));
});

test('a manager says that other words are the same check, and an earlier period keeps its name', async () => {
  const { api, gate, publish, fail, bars } = await setUp(await sharedTestServer());
  await gate.submit({ nok: ['lights'], startedAt: daysAgo(40), submittedAt: daysAgo(40) });
  const { items } = await api.templateLibrary.checks({ query: { search: 'ligh' } });
  expect(items).toMatchObject([{ label: LIGHTS }]);

  const template = await publish({ lamps: { en: 'Lamps' } }, { settings: { sameAs: items[0] } });
  expect(template.sections[0].points[0]).not.toHaveProperty('sameAs');
  await fail(template);
  expect(await bars()).toEqual(['Lamps 2']);
  expect(await bars({ to: daysAgo(20).slice(0, 10) })).toEqual(['Lights 1']);
});

test('voided reports leave the top 10, and what was stored before checks had ids is counted by check', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { db } = server.ctx;
  const { api, gate, publish, fail, bars, found, choices } = await setUp(server);
  const first = await publish({ point: { en: 'lights' }, twin: LIGHTS });
  const lights = [await gate.submit({ nok: ['lights'] }), await fail(first)];
  const chocks = await fail(await publish({ point: { en: 'Wheel chocks' } }, first));
  const voided = await gate.submit({ nok: ['horn'] });
  await db.update(inspections).set({ voidedAt: new Date() }).where(eq(inspections.id, voided.id));

  const checksOf = (findings) => findings.map(({ pointId, checkId }) => `${pointId} ${checkId}`).sort();
  const stored = async () => ({
    bars: await bars(),
    choices: (await choices()).map(({ id }) => id).sort(),
    found: [await found('lights'), await found('point')],
    report: checksOf((await api.reports.get({ params: lights[1] })).findings),
    actions: checksOf((await api.actions.list({ query: {} })).items.map(({ finding }) => finding)),
    template: (await api.templateLibrary.version({ params: first })).checkIds,
  });
  const expected = await stored();
  expect(expected).toMatchObject({
    bars: [expect.stringMatching(/^lights 3$/i), 'Wheel chocks 1'],
    found: [idsOf(...lights), idsOf(lights[1], chocks)],
  });

  for (const statement of [
    'update template_versions set check_ids = null',
    'delete from checked_points',
    'update nok_points set check_id = null',
    `update actions set finding = (finding::jsonb - 'checkId')::json`,
    `update inspection_contents set content = regexp_replace(content::text, '"checkId":"[^"]*",', '', 'g')::json`,
    `delete from report_values where kind in ('pointId', 'failedPoint')`,
  ])
    await db.execute(sql.raw(statement));
  await db.transaction((tx) => upgradeChecks(tx, () => undefined));
  expect(await stored()).toEqual(expected);
});
