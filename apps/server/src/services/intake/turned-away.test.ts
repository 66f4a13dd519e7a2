import { randomUUID } from 'node:crypto';
import { factsFrom, NO_DRIVER, NO_TEMPLATE, readerFor } from '@loadgate/shared';
import { beforeAll, expect, test } from 'vitest';
import { errorOf, setUpGate, sharedTestServer, uploadFiles, type TestServer } from '../../testing';
import { pdfContents } from '../../testing/pdf-contents';
import { mailText, pushText } from '../follow-up/notices/notice-texts';

let server: TestServer;
beforeAll(async () => void (server = await sharedTestServer()));

async function setUp() {
  const org = await server.createOrg();
  return { org, gate: await setUpGate(org), api: org.admin.api };
}

const LEFT = { stopped: { reason: 'driverRefused', note: 'Drove off' }, driverSig: null } as const;

test('a truck that is turned away is refused, everyone is told why, and the rest is listed as not checked', async () => {
  const { org, gate, api } = await setUp();
  const sent = await gate.submit({ ...LEFT, answers: [{ pointId: 'horn', value: 'ok' }] });
  expect(sent.result).toBe('fail');
  const report = await api.reports.get({ params: sent });
  expect(report).toMatchObject({ ...LEFT, findings: [{ pointId: '@turnedAway' }] });
  expect((await api.alerts.list()).items).toMatchObject([{ kind: 'refused', stopped: LEFT.stopped }]);
  const [reader, why] = [readerFor('en'), 'Turned away: The driver refuses or has left · Drove off'];
  expect(pushText('refused', report, reader).body).toContain(why);
  expect(mailText('refused', report, reader, undefined).text).toContain(why);

  await uploadFiles(org.inspector, sent);
  const { text } = await pdfContents((await api.reports.pdf({ params: sent })).bytes);
  expect(text).toMatch(/Do not load.*Drove off.*Tyres.*Not checked.*Lights Not checked.*Horn OK.*Not signed/);

  // Nobody saw a fault, so there is nothing to correct or count, and the next inspection starts clean.
  expect((await api.actions.list()).items).toEqual([]);
  expect((await api.kpis.get({})).topNonConformities).toEqual([]);
  expect((await gate.submit()).result).toBe('pass');
});

test('a critical defect given as the reason needs its comment and photo', async () => {
  const { gate } = await setUp();
  const stopped = { reason: 'defect' } as const;
  const bare = await errorOf(gate.submit({ stopped, answers: [{ pointId: 'tyres', value: 'nok' }] }));
  expect(bare).toMatchObject({ status: 422, fields: { tyres: expect.stringMatching(/comment.*photo/) } });
  expect(await errorOf(gate.submit({ stopped, answers: [] }))).toMatchObject({ status: 422 });
  expect((await gate.submit({ stopped, nok: ['tyres'], driverSig: null })).result).toBe('fail');
});

test('an unknown number of compartments and a template for another type add nothing', async () => {
  const { gate, api } = await setUp();
  const points = [{ id: 'valve', label: { en: 'Valve' }, type: 'okNokNa', critical: true }];
  const sections = [{ id: 'tank', title: { en: 'Tank' }, repeat: { kind: 'compartment' }, points }];
  const params = await api.templates.create({ body: { name: 'Tank', vehicleTypes: ['tanker'], sections } });
  const templateId = (await api.templates.publish({ params })).id;
  const sent = await gate.submit({ ...LEFT, templateId, answers: [] });
  expect((await api.reports.get({ params: sent })).findings).toHaveLength(1);
});

test('an unlisted truck with no driver and no template can be turned away, but not cleared', async () => {
  const { org, gate, api } = await setUp();
  const vehicle = { ...gate.vehicle, plate: 'NEW-1', provisional: true };
  const facts = factsFrom({
    ...gate,
    vehicle,
    driver: NO_DRIVER,
    trailer: null,
    product: null,
    documentTypes: [],
  });
  const unknown = {
    vehicleId: randomUUID(),
    driverId: NO_DRIVER.id,
    templateId: NO_TEMPLATE.id,
    facts,
    answers: [],
  };
  expect(await errorOf(gate.submit(unknown))).toMatchObject({ status: 422 });

  const sent = await gate.submit({ ...unknown, ...LEFT });
  await uploadFiles(org.inspector, sent);
  const { text } = await pdfContents((await api.reports.pdf({ params: sent })).bytes);
  expect(text).toMatch(/NEW-1.*Driver Not named/);
  expect(text).not.toContain('9999');
  expect((await api.drivers.list()).items).toHaveLength(1);
  expect((await api.reports.list()).items).toHaveLength(1);
});

test('a request that turns a truck away may leave out `answers`, and no other may', async () => {
  const gate = await setUpGate(await (await sharedTestServer()).createOrg());
  expect((await gate.submit({ ...LEFT, answers: undefined })).result).toBe('fail');
  expect(await errorOf(gate.submit({ answers: undefined }))).toMatchObject({ status: 422 });
});
