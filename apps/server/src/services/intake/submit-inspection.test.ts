import { randomUUID } from 'node:crypto';
import { factsFrom, routes } from '@loadgate/shared';
import { beforeAll, expect, test } from 'vitest';
import {
  errorOf,
  setUpGate,
  sharedTestServer,
  type TestGate,
  type TestOrganisation,
  type TestServer,
  uploadFiles,
} from '../../testing';
import { submitInspection } from './submit-inspection';

let server: TestServer;
beforeAll(async () => void (server = await sharedTestServer()));

async function setUp() {
  const org = await server.createOrg();
  return {
    org,
    gate: await setUpGate(org),
    send: (body, user = org.inspector) => user.api.inspections.submit({ body }),
  };
}

const factsOf = (gate: TestGate, changes = {}) =>
  factsFrom({ ...gate, trailer: null, product: null, documentTypes: [], ...changes });

async function counts({ admin: { api } }: TestOrganisation) {
  const lists = await Promise.all([api.reports.list(), api.alerts.list(), api.actions.list()]);
  return lists.map(({ items }) => items.length);
}

test('a number sent as text that reads two ways is refused by its point', async () => {
  const { org, gate } = await setUp();
  const { templates } = org.manager.api;
  const points = [{ id: 'mass', label: { en: 'Mass' }, type: 'number', max: 44_000, critical: true }];
  const params = await templates.create({ body: { name: 'Weighing', sections: [{ id: 'all', points }] } });
  const { id: templateId } = await templates.publish({ params });
  const weigh = (value) => gate.submit({ templateId, answers: [{ pointId: 'mass', value }] });

  for (const value of ['44,500', '44.500'])
    expect(await errorOf(weigh(value))).toMatchObject({
      status: 422,
      fields: { mass: 'This number could be a decimal or thousands' },
    });
  for (const value of ['1,6', '0,500', 1.234]) expect((await weigh(value)).result).toBe('pass');
});

test('the result decides the alert, and each NOK opens an action', async () => {
  const { org, gate } = await setUp();
  expect((await gate.submit()).result).toBe('pass');
  expect(await counts(org)).toEqual([1, 0, 0]);
  const remarks = await gate.submit({ nok: ['lights'] });
  const failed = await gate.submit({ nok: ['tyres', 'horn'] });
  expect([remarks.result, failed.result]).toEqual(['passWithRemarks', 'fail']);
  expect(failed.missingMedia).toEqual(failed.files.map(({ id }) => id));

  expect((await org.manager.api.alerts.list()).items).toMatchObject([
    {
      inspectionId: failed.id,
      kind: 'refused',
      findingCount: 2,
      plate: 'AB-123-CD',
      recipients: ['dispatch@carrier.example'],
    },
    { inspectionId: remarks.id, kind: 'nonConformity', findingCount: 1 },
  ]);
  const { items } = await org.manager.api.actions.list({ query: { inspectionId: failed.id } });
  expect(items.map(({ pointId, kind, status }) => `${pointId} ${kind} ${status}`).sort()).toEqual([
    'horn corrective open',
    'tyres corrective open',
  ]);
});

test('eight copies at once, and one more after a lost reply, make one inspection and one alert', async () => {
  const { org, gate, send } = await setUp();
  const { body } = gate.fill({ nok: ['tyres'], facts: factsOf(gate) });
  const receipts = await Promise.all(Array.from({ length: 8 }, () => send(body)));
  const reversed = JSON.parse(JSON.stringify(body), (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value,
  );
  receipts.push(await send(reversed));
  expect(receipts).toEqual(
    Array(9).fill({ id: body.id, result: 'fail', missingMedia: body.media.map(({ id }) => id) }),
  );
  expect(await counts(org)).toEqual([1, 1, 1]);
});

test('other content under the same id gets 409, also in a race and from another author', async () => {
  const { org, gate, send } = await setUp();
  const { body } = gate.fill({ nok: ['horn'] });
  const replies = await Promise.all(
    ['a', 'b', 'c', 'd'].map((comment) =>
      org.inspector.send(routes.inspections.submit, { body: { ...body, comment } }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  const comment = 'abcd'[replies.findIndex(({ ok }) => ok)];
  expect((await org.manager.api.reports.get({ params: body })).comment).toBe(comment);
  expect((await errorOf(send({ ...body, comment }, org.manager))).code).toBe('inspectionConflict');
  expect(await counts(org)).toEqual([1, 1, 1]);
});

test('what could not have passed Submit is refused by point, in the sender’s language, and stores nothing', async () => {
  const { org, gate, send } = await setUp();
  const answers = [
    { pointId: 'tyres', value: 'nok', comment: 'Cut' },
    { pointId: 'lights', value: 'nok' },
    { pointId: 'brakes', value: 'ok' },
  ];
  const rejection = await errorOf(
    send(gate.fill({ answers, driverSig: null }).body, await org.addUser('inspector', { language: 'fr' })),
  );
  expect(rejection).toMatchObject({ status: 422, message: 'L’inspection est incomplète.' });
  expect(Object.keys(rejection.fields).sort()).toEqual(['brakes', 'driverSig', 'horn', 'lights', 'tyres']);
  expect(await errorOf(send(gate.fill({ templateVersion: 2 }).body))).toMatchObject({
    status: 422,
    code: 'unpublishedTemplate',
  });
  expect((await errorOf(send({ ...gate.fill().body, lat: 91, submittedAt: 'today' }))).fields).toEqual({
    lat: 'At most 90',
    submittedAt: 'Not valid',
  });
  expect(await counts(org)).toEqual([0, 0, 0]);
});

test('a failure while queueing jobs stores nothing, and spares the inspections written with it', async () => {
  const { org, gate } = await setUp();
  const bodies = [1, 2, 3].map(() => routes.inspections.submit.body.parse(gate.fill({ nok: ['horn'] }).body));
  const publish = async (_tx, events) => {
    if (events.some(({ inspectionId }) => inspectionId === bodies[1].id)) throw new Error('No job');
  };
  // A database handle of its own gives this context its own batches.
  const ctx = {
    ...server.ctx,
    db: Object.create(server.ctx.db),
    publish,
  };
  const outcomes = await Promise.allSettled(
    bodies.map((body) => submitInspection(ctx, org.inspector.caller, body)),
  );
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  // Both found the same defect, which has one action.
  expect(await counts(org)).toEqual([2, 2, 1]);
});

test('records archived, deleted, moved or republished while the tablet was offline are still accepted', async () => {
  const { org, gate, send } = await setUp();
  const { api } = org.admin;
  const { body } = gate.fill({ facts: factsOf(gate) });
  const other = await api.branches.create({ body: { name: 'South' } });
  await api.vehicles.update({ params: gate.vehicle, body: { plate: 'ZZ-999-ZZ', archived: true } });
  await api.drivers.remove({ params: gate.driver });
  await api.depots.update({ params: gate.depot, body: { branchId: other.id } });
  const point = { id: 'new', label: { en: 'New' }, type: 'text' } as const;
  await api.templates.update({
    params: gate.template,
    body: { sections: [{ id: 's', title: { en: 'S' }, points: [point] }] },
  });
  await api.templates.publish({ params: gate.template });

  expect((await send(body)).result).toBe('pass');
  const report = await api.reports.get({ params: body });
  expect(report).toMatchObject({
    plate: 'AB-123-CD',
    driverName: gate.driver.fullName,
    branchId: org.branchId,
    template: { version: 1, sections: gate.template.sections },
  });
});

test('a tablet whose clock says 1980 cannot hide an expired licence, and both times are kept', async () => {
  const { org, gate } = await setUp();
  await org.manager.api.drivers.update({ params: gate.driver, body: { licenceExpiry: '2020-01-01' } });
  const submittedAt = '1980-01-01T00:00:00.000Z';
  const { id, result } = await gate.submit({ submittedAt, result: 'pass' });
  expect(result).toBe('passWithRemarks');
  const report = await org.manager.api.reports.get({ params: { id } });
  expect(report).toMatchObject({
    submittedAt,
    deviceResult: 'pass',
    findings: [{ pointId: '@licence', foundOnReceipt: true }],
  });
  expect(
    (await org.manager.api.reports.list({ query: { from: report.receivedAt.slice(0, 10) } })).items,
  ).toHaveLength(1);
});

test('two tablets that add the same plate end with one vehicle and both inspections', async () => {
  const { org, gate, send } = await setUp();
  const unlisted = (plate: string) =>
    gate.fill({
      vehicleId: randomUUID(),
      driverId: randomUUID(),
      facts: factsOf(gate, {
        vehicle: { ...gate.vehicle, plate, provisional: true },
        driver: { ...gate.driver, fullName: 'New Driver', provisional: true },
      }),
    }).body;
  const plates = async () => (await org.manager.api.vehicles.list()).items.map(({ plate }) => plate);

  expect((await errorOf(send({ ...unlisted('NO-1'), answers: [] }))).status).toBe(422);
  expect(await plates()).toEqual(['AB-123-CD']);
  const first = unlisted('NEW-1');
  await Promise.all([send(first), send(first), send(unlisted('new 1'))]);
  expect(await plates()).toHaveLength(2);
  const { items } = await org.manager.api.reports.list();
  expect(items).toHaveLength(2);
  expect(items[0]).toMatchObject({ vehicleId: items[1].vehicleId, driverId: items[1].driverId });

  // Typing a blocked truck's plate again does not get round the block.
  await org.manager.api.vehicles.update({ params: gate.vehicle, body: { blockedReason: 'Brakes' } });
  expect((await send(unlisted('ab123cd'))).result).toBe('fail');
});

test('a manager sends a disabled author’s work, and the report says so', async () => {
  const { org, gate, send } = await setUp();
  const early = await gate.submit();
  const late = gate.fill({ nok: ['tyres'], onBehalfOf: org.inspector.id });
  expect((await errorOf(send(late.body, await org.addUser('inspector')))).status).toBe(403);
  await org.admin.api.users.update({ params: org.inspector, body: { active: false } });

  expect((await send({ ...early.body, onBehalfOf: org.inspector.id }, org.manager)).id).toBe(early.id);
  await send(late.body, org.manager);
  await uploadFiles(org.manager, late);
  const read = (id: string) => org.manager.api.reports.get({ params: { id } });
  expect(await read(late.body.id)).toMatchObject({
    inspectorId: org.inspector.id,
    inspectorName: 'Test inspector',
    sentByName: 'Test manager',
    missingMedia: [],
  });
  expect((await read(early.id)).sentByName).toBeNull();
});

test('text is kept as typed, and a character that cannot be stored does not strand the inspection', async () => {
  const { org, gate } = await setUp();
  const { id } = await gate.submit({ comment: `إطار AB-123-CD 🚚 '); <b> \\u0000 \0 \ud83d.` });
  expect((await org.manager.api.reports.get({ params: { id } })).comment).toBe(
    `إطار AB-123-CD 🚚 '); <b> \\u0000 \ufffd \ufffd.`,
  );
});

test('a refusal links to the inspection that follows it, for those who may see that one', async () => {
  const { org, gate } = await setUp();
  const other = await setUpGate(org, { plate: 'EF-456-GH' });
  const refused = await gate.submit({ nok: ['tyres'] });
  const next = await other.submit({ follows: { kind: 'replacement', inspectionId: refused.id } });
  expect((await org.manager.api.reports.get({ params: refused })).followedBy).toEqual([
    { id: next.id, kind: 'replacement', plate: 'EF-456-GH', result: 'pass' },
  ]);
  const contact = await org.addUser('carrier', { carrierId: gate.carrier.id });
  expect((await contact.api.reports.get({ params: refused })).followedBy).toEqual([]);
});

test('an inspection holds 200 photos and no more', async () => {
  const { gate, send } = await setUp();
  const withPhotos = (length: number) => {
    const { body } = gate.fill();
    const photos = Array.from({ length }, () => ({
      id: randomUUID(),
      kind: 'photo',
      sha256: 'a'.repeat(64),
    }));
    body.answers[0].photoIds = photos.map(({ id }) => id);
    return { ...body, media: [...body.media, ...photos] };
  };
  expect((await send(withPhotos(200))).missingMedia).toHaveLength(202);
  expect((await errorOf(send(withPhotos(201)))).fields).toEqual({
    media: 'An inspection holds at most 200 photos',
  });
});
