import { createTestTablet, fillDraft } from '@loadgate/offline/testing';
import { httpTransport } from '@loadgate/shared';
import { addSampleFleet } from '@loadgate/shared/testing';
import { expect, onTestFinished, test } from 'vitest';
import { sharedTestServer } from '../../testing';

test("a moved inspector's refusal waits for a manager of its branch, who is told and sends it", async () => {
  const server = await sharedTestServer();
  const org = await server.createOrg();
  const fleet = await addSampleFleet(org.manager.api, org.branchId);
  const tablet = createTestTablet(httpTransport({ baseUrl: server.url }));
  onTestFinished(tablet.kill);
  await tablet.open();
  await tablet.signIn(org.inspector);
  const id = await fillDraft(tablet.device, fleet, { nok: 'tyres' });

  const south = await org.admin.api.branches.create({ body: { name: 'South' } });
  await org.admin.api.users.update({ params: { id: org.inspector.id }, body: { branchIds: [south.id] } });
  await tablet.setOnline(true);
  expect(await tablet.device.outbox.submit(id)).toEqual({ blockers: [] });
  await tablet.settle();

  const { name } = await org.admin.api.branches.get({ params: { id: org.branchId } });
  expect(tablet.device.queue.store.getState().waiting).toMatchObject([
    { state: 'otherBranch', branchName: name, rejections: {} },
  ]);
  const stuckFor = async ({ api }) => (await api.stuckInspections.list()).items;
  expect(await stuckFor(org.manager)).toMatchObject([{ id, plate: 'AB-123-CD', result: 'fail' }]);
  expect(await stuckFor(await org.addUser('manager', { branchIds: [south.id] }))).toEqual([]);

  await tablet.signIn(org.manager);
  await tablet.device.queue.sendOnBehalf(id);
  await tablet.settle();
  expect(await org.manager.api.reports.get({ params: { id } })).toMatchObject({
    inspectorId: org.inspector.id,
    result: 'fail',
    missingMedia: [],
  });
  expect(await stuckFor(org.manager)).toEqual([]);
});
