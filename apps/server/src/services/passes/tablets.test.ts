import { httpTransport, NetworkError, routes, type Transport } from '@loadgate/shared';
import { createTestTablet, submitInspection } from '@loadgate/offline/testing';
import { expect, it, onTestFinished } from 'vitest';
import { setUpGate, sharedTestServer } from '../../testing';
import { branchStandings } from './standings';

const server = await sharedTestServer();
const direct = httpTransport({ baseUrl: server.url, language: () => 'en' });

/** Two tablets of one branch, which have synced with the real server and then lost their network. */
async function twoTablets(transport: Transport = direct) {
  const org = await server.createOrg();
  const fleet = await setUpGate(org);
  const [gate, bay] = [createTestTablet(transport), createTestTablet(transport)];
  for (const tablet of [gate, bay]) {
    onTestFinished(tablet.kill);
    await tablet.open();
    await tablet.signIn(org.inspector);
  }
  await gate.setOnline(true);
  const setOnline = async (online: boolean, ...tablets: (typeof gate)[]) => {
    for (const tablet of tablets) await tablet.setOnline(online);
  };
  await setOnline(false, gate, bay);
  const clear = async () => gate.device.passes.of(await submitInspection(gate.device, fleet));
  const reasonAt = async (tablet: typeof gate, query) => (await tablet.device.passes.check(query)).reason;
  async function load(tablet: typeof gate, code: string) {
    const { passes } = tablet.device;
    return passes.markLoaded(await passes.check({ code }));
  }
  const loadings = async () =>
    (await branchStandings(server.ctx.db, { orgId: org.id, branchId: org.branchId })).loadings;
  return { org, api: org.admin.api, fleet, gate, bay, setOnline, clear, reasonAt, load, loadings };
}

it('one offline tablet checks and uses the pass of another, once, and the server learns of it', async () => {
  const { api, gate, bay, setOnline, clear, reasonAt, loadings } = await twoTablets();
  const { code, number, inspectionId } = await clear();
  const check = await bay.device.passes.check({ code });
  expect(check).toMatchObject({ reason: null, online: false, pass: { plate: 'AB-123-CD', number } });
  expect(check.knownAsOf).not.toBeNull();

  const taps = await Promise.all([1, 2].map(() => bay.device.passes.markLoaded(check)));
  expect(taps.map(({ marked }) => marked)).toEqual([true, true]);
  await bay.restart();
  expect(await bay.device.passes.markLoaded(check)).toMatchObject({
    marked: false,
    check: { reason: 'loaded' },
  });

  await setOnline(true, bay, gate);
  await setOnline(false, gate);
  for (const text of [number, 'ab123cd']) expect(await reasonAt(gate, { text })).toBe('loaded');
  expect(await loadings()).toMatchObject([{ inspectionId, problem: null }]);
  expect((await api.reports.get({ params: { id: inspectionId } })).pass.code).toBe(code);
});

it('a pass loaded on two offline tablets is recorded as loaded twice', async () => {
  const { gate, bay, setOnline, clear, load, loadings } = await twoTablets();
  const { code } = await clear();
  for (const tablet of [gate, bay]) expect((await load(tablet, code)).marked).toBe(true);
  await setOnline(true, bay, gate);
  expect((await loadings()).filter(({ problem }) => problem === 'loaded')).toHaveLength(1);
});

it('a marking whose reply is lost counts once', async () => {
  const { gate, bay, setOnline, clear, load, loadings } = await twoTablets(async (route, ...rest) => {
    const reply = await direct(route, ...rest);
    if (route === routes.passes.markLoaded) throw new NetworkError('The reply was lost');
    return reply;
  });
  const { code } = await clear();
  await setOnline(true, gate, bay);
  expect((await load(bay, code)).marked).toBe(true);
  await bay.settle();
  expect(bay.device.passes.store.getState().waiting).toBe(0);
  expect(await loadings()).toMatchObject([{ problem: null }]);
});

it('a marking that cannot be stored is refused, and leaves the pass good', async () => {
  const { bay, clear, load, reasonAt } = await twoTablets();
  const { code } = await clear();
  bay.disk.full = true;
  await expect(load(bay, code)).rejects.toMatchObject({ name: 'SaveError' });
  expect(await reasonAt(bay, { code })).toBeNull();
});

it("a tablet's own unsent refusal ends another's pass", async () => {
  const { fleet, bay, clear, reasonAt } = await twoTablets();
  const { code } = await clear();
  bay.clockOffset = 1000;
  await submitInspection(bay.device, fleet, { nok: 'tyres' });
  expect(await reasonAt(bay, { code })).toBe('refused');
});

it.each([
  { gateKnew: false, reason: 'defect' },
  { gateKnew: true, reason: null },
])(
  'a defect that the bay knows of gives $reason if the gate rechecked it: $gateKnew',
  async ({ gateKnew, reason }) => {
    const { fleet, gate, bay, setOnline, clear, reasonAt } = await twoTablets();
    const earlier = new Date(Date.now() - 60_000).toISOString();
    await fleet.submit({ nok: ['tyres'], startedAt: earlier, submittedAt: earlier });
    const informed = gateKnew ? [gate, bay] : [bay];
    await setOnline(true, ...informed);
    await setOnline(false, ...informed);
    expect(await reasonAt(bay, { code: (await clear()).code })).toBe(reason);
  },
);

it('turning the clock back gives an expired pass no more time', async () => {
  const { bay, clear, reasonAt } = await twoTablets();
  const { code } = await clear();
  bay.clockOffset = 241 * 60_000;
  expect(await reasonAt(bay, { code })).toBe('expired');
  bay.clockOffset = 0;
  expect(await reasonAt(bay, { code })).toBe('expired');
});

it("another organisation's code and any other text are never good", async () => {
  const [ours, theirs] = [await twoTablets(), await twoTablets()];
  expect(await ours.reasonAt(ours.bay, { code: (await theirs.clear()).code })).toBe('unknownKey');
  expect(await ours.reasonAt(ours.bay, { code: 'AB-123-CD' })).toBe('unreadable');
  expect(await ours.reasonAt(ours.bay, { text: ' ' })).toBe('none');
});

it('an ended key ends its passes, and only a password gives the tablet another', async () => {
  const { org, api, gate, bay, setOnline, clear, reasonAt } = await twoTablets();
  const { code } = await clear();
  const id = gate.device.passes.tabletId();
  await api.tabletKeys.end({ params: { id } });
  await setOnline(true, gate, bay);
  await setOnline(false, bay);
  expect(await reasonAt(bay, { code })).toBe('keyEnded');

  const unsigned = await clear();
  expect(unsigned.code).toBeNull();
  await gate.settle();
  await setOnline(true, bay);
  const { pass } = await api.reports.get({ params: { id: unsigned.inspectionId } });
  expect(await reasonAt(bay, { code: pass.code })).toBeNull();

  await gate.signIn(org.inspector);
  expect(gate.device.passes.tabletId()).not.toBe(id);
  expect(await reasonAt(bay, { code: (await clear()).code })).toBeNull();
});

it("a server's verdict that is worse than the tablet's ends the pass", async () => {
  const { api, fleet, gate, setOnline, clear, reasonAt } = await twoTablets();
  await api.drivers.update({ params: fleet.driver, body: { licenceExpiry: '2020-01-01' } });
  const { code } = await clear();
  await setOnline(true, gate);
  expect(await reasonAt(gate, { code })).toBe('overruled');
});
