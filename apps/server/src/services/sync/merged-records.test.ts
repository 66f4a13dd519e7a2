import { createTestTablet, fillDraft } from '@loadgate/offline/testing';
import { httpTransport } from '@loadgate/shared';
import { addSampleFleet } from '@loadgate/shared/testing';
import { expect, onTestFinished, test } from 'vitest';
import { sharedTestServer } from '../../testing';

test("a draft's truck that is merged into a blocked one takes its plate and block", async () => {
  const server = await sharedTestServer();
  const org = await server.createOrg();
  const { api } = org.manager;
  const fleet = await addSampleFleet(api, org.branchId);
  const tablet = createTestTablet(httpTransport({ baseUrl: server.url }));
  onTestFinished(tablet.kill);
  await tablet.open();
  await tablet.signIn(org.inspector);
  const id = await fillDraft(tablet.device, fleet);

  const add = (plate, more = {}) =>
    api.vehicles.create({ body: { carrierId: fleet.carrier.id, plate, type: 'tanker', ...more } });
  const merge = (gone, kept) =>
    api.records.merge({ params: { kind: 'vehicles', id: gone.id }, body: { intoId: kept.id } });
  const [between, kept] = [await add('AB-132-CD'), await add('AB-321-CD', { blockedReason: 'Recalled' })];
  await merge(fleet.vehicle, between);
  await merge(between, kept);
  await tablet.device.master.refresh();

  expect(tablet.device.drafts.get(id)).toMatchObject({
    vehicleId: kept.id,
    plate: 'AB-321-CD',
    facts: { vehicle: { blockedReason: 'Recalled' } },
  });
  expect((await tablet.device.outbox.submit(id)).blockers).toEqual([
    { reason: 'inspectorSig' },
    { reason: 'driverSig' },
  ]);
});
