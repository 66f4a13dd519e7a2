import { createTestTablet, fillDraft, submitInspection } from '@loadgate/offline/testing';
import { httpTransport, routes, tabletCode } from '@loadgate/shared';
import { addSampleFleet, apiError } from '@loadgate/shared/testing';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { tablets } from '../../models/tablets.table';
import { registerTablet, startTestServer } from '../../testing';
import { startMailMock } from '../../testing/notice-mocks';
import { noteSilentTablets } from './silent-tablets';

const HOUR_MS = 3_600_000;
let server, mail;

beforeAll(async () => {
  mail = await startMailMock();
  server = await startTestServer(mail.settings);
});

afterAll(async () => {
  await server.close();
  mail.close();
});

const listed = async ({ api }, others = false) => (await api.tablets.list({ query: { others } })).items;
const lastHeard = (id: string, hours: number) =>
  server.ctx.db
    .update(tablets)
    .set({ lastContactAt: new Date(Date.now() - hours * HOUR_MS) })
    .where(eq(tablets.id, id));

async function openSite() {
  const org = await server.createOrg();
  const fleet = await addSampleFleet(org.manager.api, org.branchId);
  const link = { refusesWork: false };
  const http = httpTransport({ baseUrl: server.url });
  const tablet = createTestTablet((route, ...rest) =>
    link.refusesWork && route === routes.inspections.submit
      ? Promise.reject(apiError(503, 'unavailable'))
      : http(route, ...rest),
  );
  onTestFinished(tablet.kill);
  await tablet.open();
  await tablet.signIn(org.inspector);
  await tablet.settle();
  return { org, fleet, tablet, link, id: tablet.device.passes.tabletId() };
}

test("a device is listed once it inspects, with its waiting work, for its branch's managers", async () => {
  const { org, fleet, tablet, link, id } = await openSite();
  await tablet.device.checkIn();
  expect(await listed(org.manager)).toEqual([]);
  expect(await listed(org.manager, true)).toMatchObject([{ id, state: 'unused' }]);

  link.refusesWork = true;
  await submitInspection(tablet.device, fleet);
  await tablet.device.checkIn();
  expect(await listed(org.manager)).toMatchObject([
    { id, state: 'inUse', userName: 'Test inspector', waiting: 1, waitingSince: expect.any(String) },
  ]);
  expect(await listed(await org.addUser('manager', { branchIds: [] }))).toEqual([]);

  link.refusesWork = false;
  await tablet.device.queue.retryAll();
  await tablet.runTimers(61_000);
  await tablet.device.checkIn();
  expect(await listed(org.manager)).toMatchObject([{ waiting: 0, waitingSince: null }]);

  const stranger = (await server.createOrg()).inspector;
  await stranger.api.me.get({ query: { tabletId: id, waiting: 9 } });
  expect(await listed(org.manager)).toMatchObject([{ waiting: 0 }]);
});

test('a truck is open elsewhere only while its draft is in use on another tablet that is online', async () => {
  const { org, fleet, tablet, id } = await openSite();
  const openOn = async (tabletId?: string) =>
    (
      await org.manager.api.gate.openElsewhere({
        query: { branchId: org.branchId, plate: 'ab 123 cd', tabletId },
      })
    ).items;
  const draftId = await fillDraft(tablet.device, fleet);
  await tablet.runTimers(1000);
  expect(await openOn()).toEqual([{ id, userName: 'Test inspector' }]);
  expect(await openOn(id)).toEqual([]);

  await lastHeard(id, 0.1);
  expect(await openOn()).toEqual([]);

  await tablet.device.outbox.submit(draftId);
  await tablet.runTimers(1000);
  expect(await openOn()).toEqual([]);

  await fillDraft(tablet.device, fleet);
  tablet.clockOffset += HOUR_MS;
  await tablet.device.checkIn();
  expect(await openOn()).toEqual([]);
});

test('managers are told once of a silent tablet, and never of a retired, ended or unused one', async () => {
  const org = await server.createOrg();
  await org.addUser('manager', { branchIds: [] });
  const usedAt = new Date(Date.now() - 30 * HOUR_MS).toISOString();
  const contact = (tabletId: string, status = {}) =>
    org.inspector.api.me.get({ query: { tabletId, ...status } });
  const add = async (status: object) => {
    const { id } = await registerTablet(org.inspector, org.branchId);
    await contact(id, status);
    await lastHeard(id, 25);
    return id;
  };
  const [silent, retired, lost] = [
    await add({ usedAt, waiting: 2 }),
    await add({ usedAt }),
    await add({ usedAt }),
  ];
  await add({});
  await org.manager.api.tablets.retire({ params: { id: retired } });
  await org.admin.api.tabletKeys.end({ params: { id: lost } });
  expect(await listed(org.manager)).toMatchObject([{ id: silent, state: 'silent' }]);

  const publish = vi.fn(server.ctx.publish);
  const look = () => noteSilentTablets({ ...server.ctx, publish });
  const told = () => publish.mock.calls.flatMap(([, events]) => events.map(({ tabletId }) => tabletId));
  await look();
  await look();
  expect(told()).toEqual([silent]);
  const mails = () => mail.received.filter(({ source }) => source.includes(`Tablet ${tabletCode(silent)}`));
  await vi.waitFor(() => expect(mails()).toHaveLength(2), { timeout: 30_000, interval: 100 });
  expect(
    mails()
      .flatMap(({ to }) => to)
      .sort(),
  ).toEqual([org.admin.email, org.manager.email]);

  await contact(silent);
  await lastHeard(silent, 25);
  await look();
  expect(told()).toEqual([silent, silent]);

  await contact(retired, { usedAt });
  expect(await listed(org.manager)).toHaveLength(1);
  await contact(retired, { usedAt: new Date(Date.now() + 1000).toISOString() });
  expect(await listed(org.manager)).toMatchObject([{ id: silent }, { id: retired, state: 'inUse' }]);
});
