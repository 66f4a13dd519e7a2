import { createTestTablet, submitInspection } from '@loadgate/offline/testing';
import { httpTransport } from '@loadgate/shared';
import { addSampleFleet } from '@loadgate/shared/testing';
import { expect, onTestFinished, test } from 'vitest';
import { sharedTestServer } from '../../testing';
import { setUpDefectGate } from '../../testing/defect-gate';

async function openTablet(server, org) {
  const tablet = createTestTablet(httpTransport({ baseUrl: server.url }));
  onTestFinished(tablet.kill);
  await tablet.open();
  await tablet.signIn(org.inspector);
  return tablet;
}

async function setStatus({ api }, status: string) {
  const [action] = (await api.actions.list()).items;
  await api.actions.update({ params: action, body: { status } });
}

const ENDINGS = {
  'a manager closes its action': ({ org }) => setStatus(org.manager, 'verified'),
  'its report is voided': ({ gate, refusal }) => gate.voidReport(refusal.id),
};

test.each(Object.keys(ENDINGS))(
  'a pass that a critical defect held back stays ended when %s, until the truck is inspected again',
  async (ending) => {
    const server = await sharedTestServer();
    const org = await server.createOrg();
    const gate = await setUpDefectGate(org);
    const { api } = org.inspector;
    const ask = () => api.passes.clearance({ query: { plate: gate.vehicle.plate } });
    const cleared = await gate.submit(gate.hornOnly);
    const refusal = await gate.at(0, { nok: ['tyres'] });
    const tablet = await openTablet(server, org);

    await ENDINGS[ending]({ org, gate, refusal });
    expect(await gate.openDefects()).toEqual([]);
    expect(await ask()).toMatchObject({ cleared: false, reason: 'refused', detail: 'defect' });
    await expect(api.passes.markLoaded({ params: cleared })).rejects.toMatchObject({ status: 409 });
    await tablet.setOnline(true);
    await tablet.setOnline(false);
    expect((await tablet.device.passes.check({ inspectionId: cleared.id })).reason).toBe('defect');

    await gate.submit(gate.hornOnly);
    expect((await ask()).cleared).toBe(true);
  },
);

test('a pass that found the defect repaired outlives its verifying, and the voiding of the refusal', async () => {
  const org = await (await sharedTestServer()).createOrg();
  const gate = await setUpDefectGate(org);
  const refusal = await gate.at(0, { nok: ['tyres'] });
  await gate.submit();
  await setStatus(org.manager, 'verified');
  await gate.voidReport(refusal.id);
  expect((await org.manager.api.passes.clearance({ query: { plate: gate.vehicle.plate } })).cleared).toBe(
    true,
  );
});

test("with no network, a code's word on a repair does not outweigh a manager's reopening of the defect", async () => {
  const server = await sharedTestServer();
  const org = await server.createOrg();
  const fleet = await addSampleFleet(org.manager.api, org.branchId);
  const tablet = await openTablet(server, org);
  await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  await tablet.settle();
  const inspectionId = await submitInspection(tablet.device, fleet);
  await tablet.settle();
  const { code } = await tablet.device.passes.of(inspectionId);
  expect((await tablet.device.passes.check({ code })).reason).toBeNull();

  await setStatus(org.manager, 'open');
  await tablet.setOnline(true);
  await tablet.setOnline(false);
  expect(await tablet.device.passes.check({ code })).toMatchObject({ reason: 'defect', online: false });
});
