import { randomUUID } from 'node:crypto';
import { routes } from '@loadgate/shared';
import { inArray } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { devices } from '../models/accounts.table';
import { openLive, errorOf, send, setUpGate, sharedTestServer } from '../testing';

// What an operator's script sends, written from the contract alone.
let server, org, gate, api;
beforeAll(async () => {
  server = await sharedTestServer();
  org = await server.createOrg();
  gate = await setUpGate(org);
  api = org.manager.api;
});

test('a template may have untitled sections, and null for what is left out', async () => {
  const options = ['Dry', { id: 'wet', label: { en: 'Wet', fr: null }, nok: null }];
  const point = {
    id: 'load',
    label: { en: 'Load' },
    type: 'choice',
    options,
    critical: null,
    dateRule: null,
  };
  const sections = [
    { id: 'a', points: [point] },
    { id: 'b', title: { en: ' ' }, points: [{ ...point, id: 'note', type: 'text', options: null }] },
  ];
  const { id } = await api.templates.create({ body: { name: 'Plain', sections, branchIds: null } });
  await api.templates.update({ params: { id }, body: { sections } });
  const published = await api.templates.publish({ params: { id } });
  expect(published.sections[0].points).toEqual([
    { ...point, critical: false, dateRule: undefined, options: ['Dry', { id: 'wet', label: { en: 'Wet' } }] },
  ]);
});

test('null neither passes for a required value nor goes unnoticed in a patch', async () => {
  const create = api.carriers.create({ body: { name: null, phone: null, alertEmails: [null] } });
  expect(Object.keys((await errorOf(create)).fields).sort()).toEqual(['alertEmails.0', 'name']);
  const patch = api.carriers.update({ params: gate.carrier, body: { alertEmails: null } });
  expect((await errorOf(patch)).fields).toHaveProperty('alertEmails');
});

test('an inspection with nulls is the same as one without, and an invisible comment is none', async () => {
  const { body } = await gate.submit({ nok: ['tyres'] });
  const submit = (changes) => org.inspector.api.inspections.submit({ body: { ...body, ...changes } });
  const answers = body.answers.map((answer) => ({ comment: null, photoIds: null, ...answer }));
  expect((await submit({ answers, comment: null, facts: null, evaluatedOn: null })).result).toBe('fail');

  const unexplained = gate.fill({ nok: ['horn'] }).body;
  unexplained.answers[2].comment = '\u200f \u200b';
  expect(Object.keys((await errorOf(submit(unexplained))).fields)).toEqual(['horn']);
});

test('a large limit, an open period and a plate of signs are answered', async () => {
  const own = await server.createOrg();
  await (await setUpGate(own)).submit();
  const { kpis, reports } = own.manager.api;
  const found = async (query) => (await reports.list({ query })).items.length;
  expect([await found({ limit: 5000 }), await found({ plate: ' -' }), await found({ plate: '%' })]).toEqual([
    1, 1, 0,
  ]);
  expect(await kpis.get({ query: { from: '', to: '' } })).toMatchObject({
    submitted: 1,
    previous: { submitted: 0 },
  });
  expect((await kpis.get({ query: { to: '2020-01-01' } })).submitted).toBe(0);
});

test('/live takes the usual header, and an empty form acknowledges an alert', async () => {
  expect((await openLive(server.url, 'wrong', { inHeader: true })).greeting).toBe(4401);
  const live = await openLive(server.url, org.manager.accessToken, { inHeader: true });
  await gate.submit({ nok: ['tyres'] });
  const { alert } = await live.next();
  live.close();
  const acknowledge = (body) =>
    send(server.url, org.manager.accessToken, routes.alerts.acknowledge, {
      params: alert,
      body,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
    });
  expect((await acknowledge('a=1')).status).toBe(415);
  expect(await (await acknowledge('')).json()).toMatchObject({
    kind: 'refused',
    acknowledgedBy: org.manager.id,
  });
});

test('a push token tells its own platform', async () => {
  const tokens = [org.manager.id.replaceAll('-', '').repeat(2), `${org.admin.id}:APA91b`];
  await api.devices.register({ body: { token: tokens[0] } });
  await org.admin.api.devices.register({ body: { token: tokens[1] } });
  const rows = await server.ctx.db.select().from(devices).where(inArray(devices.token, tokens));
  expect(tokens.map((token) => rows.find((row) => row.token === token).platform)).toEqual(['ios', 'android']);
});

test('an action keeps the id that it is given, so sending it again makes no second one', async () => {
  const inspectionId = (await gate.submit()).id;
  const body = { id: randomUUID(), inspectionId };
  const first = await api.actions.create({ body });
  expect(first.id).toBe(body.id);
  expect(await api.actions.create({ body })).toEqual(first);
  const changed = await errorOf(api.actions.create({ body: { ...body, kind: 'corrective' } }));
  expect(changed).toMatchObject({ status: 409, code: 'alreadyExists' });
  expect((await api.actions.list({ query: { inspectionId } })).items).toMatchObject([
    { id: body.id, kind: first.kind },
  ]);
});
