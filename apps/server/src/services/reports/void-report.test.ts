import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { errorOf, setUpGate, startTestServer, uploadFiles, type TestServer } from '../../testing';
import { pdfContents } from '../../testing/pdf-contents';
import { openLive } from '../../testing/test-socket';
import { openVerified } from '../media/verify-file';

let server: TestServer;
// Not the shared one, whose typesetter may still be busy with the reports of other test files.
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const body = { reason: 'It was the truck behind' };

async function refusal() {
  const org = await server.createOrg();
  const gate = await setUpGate(org);
  const sent = await gate.submit({ nok: ['tyres'] });
  return { org, gate, sent, api: org.manager.api, params: { id: sent.id } };
}

test('voiding needs a manager and a reason, and twice is once', async () => {
  const { org, api, params } = await refusal();
  expect(await errorOf(org.inspector.api.reports.void({ params, body }))).toMatchObject({ status: 403 });
  expect(await errorOf(api.reports.void({ params, body: { reason: ' ' } }))).toMatchObject({ status: 400 });
  const before = await api.reports.get({ params });
  expect(before.voided).toBeUndefined();

  const [one, other] = await Promise.all([1, 2].map(() => api.reports.void({ params, body })));
  expect(one).toMatchObject({
    voided: body,
    result: 'fail',
    answers: before.answers,
    findings: before.findings,
  });
  expect(other.voided).toEqual(one.voided);
  expect((await org.admin.api.reports.void({ params, body: { reason: 'Again' } })).voided).toEqual(
    one.voided,
  );
});

test('a voided report is marked in lists and on its alert, and counts in no figure', async () => {
  const { gate, api, params } = await refusal();
  const kept = await gate.submit({ nok: ['lights'] });
  await api.reports.void({ params, body });

  expect((await api.reports.list()).items.map(({ voided }) => voided?.reason)).toEqual([
    undefined,
    body.reason,
  ]);
  expect((await api.alerts.list()).items.map(({ voided }) => voided)).toEqual([undefined, true]);
  expect((await api.reports.list({ query: { pointId: 'tyres' } })).items).toEqual([]);
  expect(await api.kpis.get()).toMatchObject({
    submitted: 1,
    passRate: 100,
    carriers: [{ submitted: 1 }],
    topNonConformities: [{ pointId: 'lights' }],
    openActions: 1,
  });
  expect((await api.reports.get({ params: kept })).voided).toBeUndefined();
});

test("a vehicle's history falls back to the inspection before, and then to none", async () => {
  const { org, gate, api, params } = await refusal();
  const second = await gate.submit();
  const history = (since?: string) => org.inspector.api.sync.history({ query: { since } });
  const { cursor } = await history();

  await api.reports.void({ params: second, body });
  await vi.waitFor(async () =>
    expect(await history(cursor)).toMatchObject({
      items: [{ inspectionId: params.id, result: 'fail' }],
      voided: [{ id: second.id, vehicleId: gate.vehicle.id, voided: body }],
    }),
  );
  await api.reports.void({ params, body });
  expect(await history()).toMatchObject({ items: [], voided: [{}, {}] });
});

test('voiding reopens the defect that a report closed, ends its pass, and withdraws the defect that one raised', async () => {
  const { org, gate, api, params } = await refusal();
  const repaired = await gate.submit();
  const clearance = () => api.passes.clearance({ query: { plate: gate.vehicle.plate } });
  const openDefects = async () =>
    (await api.sync.defects({ query: { branchId: org.branchId } })).items.flatMap(({ defects }) => defects);
  expect(await clearance()).toMatchObject({ cleared: true });
  expect(await openDefects()).toEqual([]);

  await api.reports.void({ params: repaired, body });
  expect(await clearance()).toMatchObject({ cleared: false, reason: 'voided' });
  expect(await openDefects()).toMatchObject([{ inspectionId: params.id }]);
  await api.reports.void({ params, body });
  expect(await openDefects()).toEqual([]);
  expect(await clearance()).toMatchObject({ cleared: false });
});

test("the carrier and the branch's staff hear of it at once, and nobody else does", async () => {
  const { org, gate, api } = await refusal();
  const other = await setUpGate(org, { plate: 'OTHER' });
  const [passed, othersPassed] = [await gate.submit(), await other.submit()];
  const listen = async (user) => openLive(server.url, (await user).accessToken, { changes: true });
  const sockets = await Promise.all(
    [
      org.manager,
      ...[gate, other].map(({ carrier }) => org.addUser('carrier', { carrierId: carrier.id })),
    ].map(listen),
  );
  for (const params of [passed, othersPassed]) await api.reports.void({ params, body });

  const heard = [];
  for (const socket of sockets) {
    let event = await socket.next();
    while (typeof event !== 'number' && event.type !== 'voided') event = await socket.next();
    heard.push(event);
    socket.close();
  }
  expect(heard).toMatchObject([passed, passed, othersPassed].map(({ id }) => ({ inspectionId: id })));
});

// It starts the typesetter, which alone may take a minute on a busy machine, and then gives it six tasks.
test(
  'its stored PDF is unchanged, and both routes serve it behind a page that says it is void',
  { timeout: 180_000 },
  async () => {
    const { org, api, sent, params } = await refusal();
    await uploadFiles(org.inspector, sent);
    const original = Buffer.from((await api.reports.pdf({ params })).bytes);
    const { pdfPath } = await api.reports.void({ params, body: { reason: '#strong[Wrong] <truck>' } });
    expect((await buffer((await openVerified(server.ctx.media, pdfPath)).stream)).equals(original)).toBe(
      true,
    );

    const filed = await pdfContents(original);
    for (const served of [
      await api.reports.pdf({ params }),
      await api.media.get({ params: { '*': pdfPath } }),
    ]) {
      const { text, images } = await pdfContents(served.bytes);
      expect(text.endsWith(filed.text)).toBe(true);
      expect(text.slice(0, -filed.text.length)).toMatch(
        /This report is void.*Reason: #strong\[Wrong\] <truck>/,
      );
      expect(images).toHaveLength(filed.images.length);
    }
  },
);

test('actions added by hand are withdrawn with their report, which then takes no more', async () => {
  const { api, params } = await refusal();
  const add = () => api.actions.create({ body: { inspectionId: params.id, kind: 'preventive' } });
  await add();
  await api.reports.void({ params, body });
  expect(await errorOf(add())).toMatchObject({ status: 409, code: 'reportVoided' });
  expect((await api.actions.list()).items).toEqual([]);
  expect(await api.kpis.get()).toMatchObject({ openActions: 0, actionCounts: [] });
});
