import { addDays, dayIn } from '@loadgate/shared';
import { expect, test } from 'vitest';
import { openLive, errorOf, setUpGate, sharedTestServer } from '../../testing';

async function setUp(timezone = 'UTC') {
  const server = await sharedTestServer();
  const org = await server.createOrg({ timezone });
  return { server, org, gate: await setUpGate(org), today: dayIn(timezone, new Date()) };
}

test('the first acknowledgement of an alert stands, and lowers the open count', async () => {
  const { org, gate } = await setUp();
  await gate.submit({ nok: ['horn'] });
  await gate.submit({ nok: ['tyres'] });
  const {
    items: [latest, earlier],
    openCount,
  } = await org.inspector.api.alerts.list();
  expect(openCount).toBe(2);
  const { inspectionId } = earlier;
  expect((await org.manager.api.alerts.list({ query: { inspectionId } })).items).toEqual([earlier]);
  const acknowledged = await org.manager.api.alerts.acknowledge({ params: latest });
  expect(acknowledged).toMatchObject({ acknowledgedBy: org.manager.id, acknowledgedByName: 'Test manager' });
  expect(await org.admin.api.alerts.acknowledge({ params: latest })).toEqual(acknowledged);
  expect(await org.manager.api.alerts.list({ query: { open: true } })).toEqual({
    items: [earlier],
    openCount: 1,
    nextCursor: null,
  });
});

test('acceptance 5: /live tells the branch’s managers and that carrier’s users, and nobody else', async () => {
  const { server, org, gate } = await setUp();
  const south = await org.admin.api.branches.create({ body: { name: 'South' } });
  const southGate = await setUpGate(org, { branchId: south.id, plate: 'SO-1' });
  const strangers = await setUp();
  const listen = async (user) => openLive(server.url, (await user).accessToken);
  const here = await Promise.all(
    [org.admin, org.manager, org.addUser('carrier', { carrierId: gate.carrier.id })].map(listen),
  );
  const there = await Promise.all(
    [
      org.addUser('manager', { branchIds: [south.id] }),
      org.addUser('carrier', { carrierId: southGate.carrier.id }),
    ].map(listen),
  );
  const [stranger, inspector] = await Promise.all([strangers.org.admin, org.inspector].map(listen));

  // Each socket's first message shows that it got none of the earlier alerts.
  const turns = [
    [await gate.submit({ nok: ['tyres'] }), here],
    [await southGate.submit({ nok: ['tyres'] }, org.admin), there],
    [await strangers.gate.submit({ nok: ['tyres'] }), [stranger]],
  ] as const;
  for (const [{ id }, sockets] of turns) {
    for (const socket of sockets)
      expect(await socket.next()).toMatchObject({
        type: 'alert',
        alert: { inspectionId: id, kind: 'refused' },
      });
  }
  await server.api.auth.logout({ body: { refreshToken: org.inspector.refreshToken } });
  expect(await inspector.next()).toBe(4401);
  for (const socket of [...here, ...there, stranger]) socket.close();
});

test('a socket needs a valid token, and follows a change of access at once', async () => {
  const { server, org, gate } = await setUp();
  expect((await openLive(server.url, 'not a token')).greeting).toBe(4401);
  const socket = await openLive(server.url, org.manager.accessToken);
  expect(socket.greeting).toEqual({ type: 'ready' });

  await org.admin.api.users.update({ params: org.manager, body: { branchIds: [] } });
  await gate.submit({ nok: ['tyres'] });
  await org.admin.api.users.update({ params: org.manager, body: { active: false } });
  expect(await socket.next()).toBe(4403);
  expect((await openLive(server.url, org.manager.accessToken)).greeting).toBe(4403);
});

test('an action is overdue from the day after its due date in its own branch, until it is done', async () => {
  const { org, gate, today } = await setUp('Pacific/Kiritimati');
  const { api } = org.admin;
  // Always at least a day behind the first branch.
  const west = await api.branches.create({ body: { name: 'West', timezone: 'Etc/GMT+12' } });
  await (await setUpGate(org, { branchId: west.id, plate: 'WE-1' })).submit({ nok: ['horn'] }, org.admin);
  await gate.submit({ nok: ['horn'] });
  const find = async (branchId: string) => (await api.actions.list({ query: { branchId } })).items[0];
  const [ahead, behind] = [await find(org.branchId), await find(west.id)];
  const update = (action, body) => api.actions.update({ params: action, body });

  expect((await update(ahead, { dueDate: addDays(today, 1) })).overdue).toBe(false);
  expect((await update(behind, { dueDate: dayIn(west.timezone, Date.now() + 600_000) })).overdue).toBe(false);
  expect(
    await update(ahead, { dueDate: addDays(today, -1), ownerId: org.inspector.id, status: 'inProgress' }),
  ).toMatchObject({ overdue: true, ownerName: 'Test inspector' });
  expect((await api.actions.list({ query: { overdue: true } })).items).toMatchObject([{ id: ahead.id }]);
  expect((await api.actions.list({ query: { overdue: false } })).items).toMatchObject([{ id: behind.id }]);
  const unfinished = async () => (await api.actions.list({ query: { unfinished: true } })).items;
  expect(await unfinished()).toMatchObject([{ status: 'inProgress' }, { status: 'open' }]);
  expect((await update(ahead, { status: 'done' })).overdue).toBe(false);
  expect(await unfinished()).toMatchObject([{ id: behind.id }]);

  expect((await errorOf(update(behind, { ownerId: org.inspector.id }))).code).toBe('ownerCannotSee');
  expect((await errorOf(update(ahead, { note: 'Late edit', revision: ahead.revision }))).code).toBe(
    'staleRevision',
  );
});

test('a manager adds and removes a preventive action, but a NOK’s own action stays', async () => {
  const { org, gate } = await setUp();
  const { api } = org.manager;
  const { id: inspectionId } = await gate.submit({ nok: ['lights'] });
  const [raised] = (await api.actions.list()).items;
  const added = await api.actions.create({
    body: { inspectionId, pointId: 'lights', note: 'Carry spare bulbs' },
  });
  expect(added).toMatchObject({
    kind: 'preventive',
    status: 'open',
    plate: 'AB-123-CD',
    finding: { comment: 'Faulty lights' },
  });
  expect(
    (await errorOf(api.actions.create({ body: { inspectionId, pointId: 'wings' } }))).fields,
  ).toHaveProperty('pointId');
  await api.actions.remove({ params: added });
  expect((await errorOf(api.actions.remove({ params: raised }))).status).toBe(409);
  expect((await api.actions.list()).items).toEqual([raised]);
});

test('acceptance 11: KPIs give the rates, the ranking, the top 10 across versions and the previous period', async () => {
  const { org, gate, today } = await setUp();
  const { api } = org.manager;
  const better = await setUpGate(org, { plate: 'OK-1' });
  const on = (daysAgo: number) => `${addDays(today, -daysAgo)}T12:00:00Z`;
  await api.templates.update({ params: gate.template, body: { name: 'Second version' } });
  await api.templates.publish({ params: gate.template });

  await gate.submit({ submittedAt: on(7), nok: ['tyres'] });
  await gate.submit({ submittedAt: on(3), nok: ['tyres', 'horn'], templateVersion: 2 });
  await gate.submit({ submittedAt: on(1), nok: ['tyres'] });
  await gate.submit({ submittedAt: on(1), nok: ['horn'] });
  await better.submit({ submittedAt: on(2) });
  await better.submit({ submittedAt: on(8), nok: ['lights'] });
  await better.submit({ submittedAt: on(14) });
  await better.submit({ submittedAt: on(15) });
  // Later OKs have closed all but the two NOKs of the last day.
  const [first, second] = (await api.actions.list({ query: { unfinished: true } })).items;
  await api.actions.update({ params: first, body: { status: 'verified' } });
  await api.actions.update({ params: second, body: { dueDate: addDays(today, -1) } });

  expect(await api.kpis.get({ query: { from: addDays(today, -7), to: addDays(today, -1) } })).toEqual({
    submitted: 5,
    passRate: 40,
    conditionScore: 20,
    previous: { submitted: 2, passRate: 100, conditionScore: 50 },
    carriers: [
      {
        carrierId: better.carrier.id,
        name: better.carrier.name,
        submitted: 1,
        passRate: 100,
        conditionScore: 100,
      },
      { carrierId: gate.carrier.id, name: gate.carrier.name, submitted: 4, passRate: 25, conditionScore: 0 },
    ],
    topNonConformities: [
      {
        pointId: 'tyres',
        checkId: gate.template.checkIds.tyres,
        label: { en: 'Tyres', fr: 'Pneus' },
        count: 3,
      },
      { pointId: 'horn', checkId: gate.template.checkIds.horn, label: { en: 'Horn' }, count: 2 },
    ],
    openActions: 1,
    overdueActions: 1,
    actionCounts: [
      { kind: 'corrective', status: 'done', count: 3 },
      { kind: 'corrective', status: 'open', count: 1 },
      { kind: 'corrective', status: 'verified', count: 1 },
    ],
  });
  expect(await api.kpis.get({ query: { from: '0001-01-01', to: '2000-01-01' } })).toMatchObject({
    submitted: 0,
    passRate: null,
    conditionScore: null,
    carriers: [],
  });
  expect((await api.kpis.get({ query: { from: '0001-01-01', to: '9999-12-31' } })).submitted).toBe(8);
});
