import { randomUUID } from 'node:crypto';
import { factsFrom, findingDetail, findingTitle, readerFor } from '@loadgate/shared';
import { eq } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { vehicles } from '../../models/master-data.table';
import { errorOf, setUpGate, sharedTestServer, type TestServer } from '../../testing';
import { mailText } from '../follow-up/notices/notice-texts';
import { reportContent } from '../reports/pdf/report-content';

let server: TestServer;
beforeAll(async () => void (server = await sharedTestServer()));

async function setUp() {
  const org = await server.createOrg();
  const gate = await setUpGate(org);
  const { api } = org.admin;
  const factsOf = (changes = {}) =>
    factsFrom({ ...gate, trailer: null, product: null, documentTypes: [], ...changes });
  /** Sends what a tablet would that showed a pass, and reads the report. */
  async function queue(options = {}) {
    const evaluatedOn = new Date().toISOString().slice(0, 10);
    const params = await gate.submit({ facts: factsOf(), evaluatedOn, result: 'pass', ...options });
    return api.reports.get({ params });
  }
  async function publish(body) {
    const params = await api.templates.create({
      body: { name: randomUUID(), sections: gate.template.sections, ...body },
    });
    return { templateId: (await api.templates.publish({ params })).id };
  }
  const addVehicle = (body) =>
    api.vehicles.create({ body: { carrierId: gate.carrier.id, type: 'rigid', ...body } });
  return { org, gate, api, factsOf, queue, publish, addVehicle };
}

const found = ({ findings }) => findings.map(({ pointId, instance }) => `${pointId} ${instance}`.trim());

const VALVES = {
  id: 'tank',
  title: { en: 'Tank' },
  repeat: { kind: 'compartment' },
  points: [{ id: 'valve', label: { en: 'Valve' }, type: 'okNokNa', critical: true }],
};
const valves = (...values) =>
  values.map((value, index) => ({ pointId: 'valve', instance: `vehicle.${index + 1}`, value }));

test('a compartment that a stale tablet did not ask about refuses the truck, and every reader is told why', async () => {
  const { gate, api, factsOf, queue, publish } = await setUp();
  await api.vehicles.update({ params: gate.vehicle, body: { type: 'tanker', compartments: 2 } });
  const facts = factsOf({ vehicle: { ...gate.vehicle, type: 'tanker', compartments: 1 } });
  const report = await queue({ ...(await publish({ sections: [VALVES] })), facts, answers: valves('ok') });
  expect(report).toMatchObject({ result: 'fail', deviceResult: 'pass' });

  const reader = readerFor('en');
  const why = 'Compartments · Vehicle: “2” on record, “1” on the tablet.';
  const [{ finding }] = (await api.actions.list()).items;
  for (const told of [report.findings[0], finding]) {
    expect(findingTitle(told, reader)).toBe('Valve (Compartment 2)');
    expect(findingDetail(told, reader)).toContain(why);
  }
  expect(mailText('refused', report, reader, undefined).text).toContain(why);
  expect(reportContent(report).findings[0].lines[0]).toContain(why);
  // Nobody saw a faulty valve.
  expect((await api.sync.history({})).items).toMatchObject([{ openDefects: [] }]);
  expect((await api.reports.list({ query: { pointId: 'valve' } })).items).toEqual([]);
});

test('a tanker with 0 compartments is accepted from a tablet as a refusal, and refused from a bare call', async () => {
  const { gate, api, factsOf, queue, publish } = await setUp();
  const template = await publish({ sections: [VALVES] });
  const facts = factsOf();
  Object.assign(facts.vehicle, { plate: 'NEW-1', type: 'tanker', compartments: 0, provisional: true });
  const report = await queue({ ...template, facts, vehicleId: randomUUID(), answers: [] });
  expect([report.result, ...found(report)]).toEqual(['fail', '@count:compartments vehicle']);
  expect((await api.vehicles.get({ params: { id: report.vehicleId } })).compartments).toBeNull();

  const bare = gate.submit({ ...template, vehicleId: report.vehicleId, answers: valves('ok', 'ok') });
  expect(await errorOf(bare)).toMatchObject({
    status: 422,
    fields: { 'facts.vehicle.compartments': expect.any(String) },
  });
});

test('a template that is not offered for the branch or the recorded type refuses the truck', async () => {
  const { org, gate, api, factsOf, queue, publish } = await setUp();
  const south = await api.branches.create({ body: { name: 'South' } });
  expect(found(await queue(await publish({ branchIds: [south.id] })))).toEqual(['@template']);
  const asTanker = factsOf({ vehicle: { ...gate.vehicle, type: 'tanker' } });
  expect(found(await queue({ ...(await publish({ vehicleTypes: ['tanker'] })), facts: asTanker }))).toEqual([
    '@template',
  ]);

  const offered = await publish({ branchIds: [org.branchId], vehicleTypes: ['rigid'] });
  const params = { id: offered.templateId };
  await api.templates.update({ params, body: { branchIds: [south.id] } });
  await api.templates.publish({ params });
  expect((await queue(offered)).result).toBe('pass');
});

test('a renamed carrier and a corrected plate refuse nobody, but the plate of another vehicle does', async () => {
  const { gate, api, queue, addVehicle } = await setUp();
  await api.carriers.update({ params: gate.carrier, body: { name: 'New Name' } });
  await api.vehicles.update({ params: gate.vehicle, body: { plate: 'AB-132-CD' } });
  expect(await queue()).toMatchObject({ result: 'pass', plate: 'AB-123-CD', carrierId: gate.carrier.id });

  const other = await addVehicle({ plate: 'AB 123 CD' });
  expect(found(await queue())).toEqual(['@plate vehicle']);
  await api.vehicles.update({ params: other, body: { blockedReason: 'Stolen' } });
  expect(found(await queue())).toEqual(['@block vehicle', '@plate vehicle']);
});

test('a block on a record with the same plate holds, for a vehicle and a trailer, within the organisation', async () => {
  const { gate, factsOf, queue, addVehicle } = await setUp();
  const stranger = await setUp();
  await stranger.api.vehicles.update({ params: stranger.gate.vehicle, body: { blockedReason: 'Theirs' } });
  expect((await queue()).result).toBe('pass');

  const trailer = await addVehicle({ plate: 'TR-1', type: 'trailer' });
  const again = await addVehicle({ plate: 'TR-2', type: 'trailer', blockedReason: 'Cracked' });
  // As stored before the two spellings counted as one plate.
  await server.ctx.db
    .update(vehicles)
    .set({ plate: 'tr 1', plateKey: 'TR1' })
    .where(eq(vehicles.id, again.id));
  const report = await queue({ trailerId: trailer.id, facts: factsOf({ trailer }) });
  expect(found(report)).toEqual(['@block trailer']);
  expect(findingDetail(report.findings[0], readerFor('en'))).toMatch(/tr 1.*Cracked/);
  expect((await gate.submit({ trailerId: trailer.id })).result).toBe('fail');
});

test.each([
  ['Sam Blocked', 'L-1', 'S. Blocked', 'l 1', 'fail'],
  ['Sam Blocked', 'L-1', 'sam blocked', 'N/A', 'fail'],
  ['Sam Blocked', 'L-1', 'BLOCKED, Sam', 'N/A', 'fail'],
  ['Sam Blocked', 'none', 'Sam Blocked', 'none', 'fail'],
  ['Sam Blocked', 'L-1', 'Sam Blocked', 'L-2', 'pass'],
  ['Sam Blocked', 'N/A', 'Alex Other', 'N/A', 'pass'],
])(
  'with %s (%s) blocked, a typed %s (%s) is another record, and a %s',
  async (name, licence, fullName, licenceNo, result) => {
    const { gate, api, factsOf, queue } = await setUp();
    const body = { fullName: name, licenceNo: licence, blockedReason: 'Banned' };
    await api.drivers.update({ params: gate.driver, body });
    const driverId = randomUUID();
    const facts = factsOf({ driver: { ...gate.driver, fullName, licenceNo, provisional: true } });
    expect(await queue({ driverId, facts })).toMatchObject({ driverId, result });
  },
);

test('a block on a duplicate of a listed driver holds, and one on another holder of the number does not', async () => {
  const { gate, api, queue } = await setUp();
  const body = { ...gate.driver, id: randomUUID(), fullName: 'Alex Other', blockedReason: 'Banned' };
  const params = await api.drivers.create({ body });
  expect(found(await queue())).toEqual([]);
  await api.drivers.update({ params, body: { fullName: gate.driver.fullName } });
  expect(found(await queue())).toEqual(['@block driver']);
});

test('a driver typed in with the family name first is the known one, whose licence has expired', async () => {
  const { gate, api, factsOf, queue } = await setUp();
  await api.drivers.update({
    params: gate.driver,
    body: { fullName: 'Eva Roy', licenceExpiry: '2020-01-01' },
  });
  const facts = factsOf({ driver: { ...gate.driver, fullName: 'ROY Eva', provisional: true } });
  const report = await queue({ driverId: randomUUID(), facts });
  expect([report.driverId, ...found(report)]).toEqual([gate.driver.id, '@licence driver']);
});

test.each(['in order', 'before the refusal'])(
  'follow-ups that arrive %s are linked by their trucks',
  async (order) => {
    const { org, gate, api } = await setUp();
    const south = await api.branches.create({ body: { name: 'South' } });
    const [other, elsewhere] = [
      await setUpGate(org, { plate: 'EF-456-GH' }),
      await setUpGate(org, { plate: 'IJ-789-KL', branchId: south.id }),
    ];
    const inspectionId = randomUUID();
    const refuse = () => gate.submit({ id: inspectionId, nok: ['tyres'] });
    if (order === 'in order') await refuse();
    const sent = [
      await gate.submit({ follows: { kind: 'replacement', inspectionId } }),
      await other.submit({ follows: { kind: 'repeat', inspectionId } }),
      await elsewhere.submit({ follows: { kind: 'replacement', inspectionId } }, org.admin),
    ];
    if (order !== 'in order') await refuse();

    const reports = await Promise.all(sent.map((params) => api.reports.get({ params })));
    expect(reports.map(({ result, follows }) => [result, follows?.kind])).toEqual([
      ['pass', 'repeat'],
      ['pass', 'replacement'],
      ['pass', undefined],
    ]);
    expect((await api.reports.get({ params: { id: inspectionId } })).followedBy).toMatchObject([
      { id: sent[0].id, kind: 'repeat' },
      { id: sent[1].id, kind: 'replacement' },
    ]);
  },
);

test('the refused tractor with another trailer is a replacement', async () => {
  const { gate, api, addVehicle } = await setUp();
  const [first, second] = await Promise.all(
    ['TR-1', 'TR-2'].map((plate) => addVehicle({ plate, type: 'trailer' })),
  );
  const refused = await gate.submit({ trailerId: first.id, nok: ['tyres'] });
  const params = await gate.submit({
    trailerId: second.id,
    follows: { kind: 'repeat', inspectionId: refused.id },
  });
  expect((await api.reports.get({ params })).follows.kind).toBe('replacement');
});
