import { expect, ONLINE_ONLY, screenshots, shown, signIn, test } from './support';
import {
  answer,
  closePass,
  finishInspection,
  goToConclusion,
  signBoth,
  startInspection,
} from './support/inspection';

test.use(ONLINE_ONLY);

test('with the network up and the server down, the upload fails in plain words and resumes unaided', async ({
  page,
  org,
  fleet,
  link,
}) => {
  await signIn(page, org.inspector);
  await startInspection(page, { plate: fleet.vehicle.plate });
  await answer(page, 'tyres', 'ok');
  await answer(page, 'lights', 'ok');
  link.cut();
  await finishInspection(page);
  await expect(shown(page, 'home-sync-status')).toContainText('Server cannot be reached');
  await shown(page, 'home-sync-status').click();
  await expect(shown(page, 'upload-state')).toHaveText(/Sync failed/, { timeout: 90_000 });
  await expect(shown(page, 'upload-problem')).toContainText('the server does not answer');
  await expect(shown(page, 'upload-retry')).toBeVisible();
  await screenshots(page, 'server-down');

  link.restore();
  await expect(shown(page, 'upload-card')).toHaveCount(0);
  expect((await org.manager.api.reports.list()).items).toHaveLength(1);
});

test('an inspector who is moved is warned before Submit, and the former branch hears of her stuck work', async ({
  page,
  org,
  fleet,
  openAs,
}) => {
  await signIn(page, org.inspector);
  await startInspection(page);
  const { branches, users } = org.admin.api;
  const south = await branches.create({ body: { name: 'South' } });
  await users.update({ params: { id: org.inspector.id }, body: { branchIds: [south.id] } });
  await expect(shown(page, 'former-branch')).toContainText(
    `You no longer work in ${org.admin.branches[0]!.name}`,
  );
  await screenshots(page, 'former-branch');

  await answer(page, 'tyres', 'ok');
  await answer(page, 'lights', 'ok');
  await goToConclusion(page);
  await signBoth(page);
  await shown(page, 'submit-inspection').click();
  // She can no longer learn what would end a pass of that branch.
  await expect(shown(page, 'no-pass')).toBeVisible();
  await closePass(page);
  await shown(page, 'home-sync-status').click();
  await expect(shown(page, 'upload-problem')).toContainText('A manager of that branch');
  await screenshots(page, 'former-branch-queue');

  await expect.poll(async () => (await org.manager.api.stuckInspections.list()).items).toHaveLength(1);
  const desk = await openAs(org.manager);
  await expect(shown(desk, 'stuck-inspections')).toContainText(fleet.vehicle.plate);
  await screenshots(desk, 'stuck-on-a-tablet');
});
