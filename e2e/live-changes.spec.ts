import { TEMPLATE_FORMAT_HEADER } from '@loadgate/shared';
import { expect, ONLINE_ONLY, screenshots, shown, signIn, test } from './support';
import { fillDetails } from './support/inspection';

test.use(ONLINE_ONLY);

test('a block, its lifting while the socket was down, and being disabled all reach an inspector unasked', async ({
  page,
  org,
  fleet,
}) => {
  const block = (blockedReason: string | null) =>
    org.manager.api.vehicles.update({ params: { id: fleet.vehicle.id }, body: { blockedReason } });
  let dropSocket = async () => {};
  await page.routeWebSocket(/\/live/, (socket) => {
    const server = socket.connectToServer();
    dropSocket = () => server.close({ code: 4000 });
  });
  // The app's own sync comes once a minute, long after these waits have run out.
  await signIn(page, org.inspector);
  await shown(page, 'new-inspection').click();
  await fillDetails(page, { plate: 'AB-123-CD' });
  const reason = page.getByText('Leaking valve').filter({ visible: true });

  await block('Leaking valve');
  await expect(reason).toBeVisible();
  await dropSocket();
  await block(null);
  await expect(reason).toHaveCount(0);

  await org.admin.api.users.update({ params: { id: org.inspector.id }, body: { active: false } });
  await expect(shown(page, 'sign-in-screen')).toContainText('disabled');
});

test('an app too old for a template says so, goes on syncing, and gets the template once updated', async ({
  page,
  org,
  fleet,
}) => {
  await page.route('**/sync/master*', (route) =>
    route.continue({ headers: { ...route.request().headers(), [TEMPLATE_FORMAT_HEADER]: '0' } }),
  );
  await signIn(page, org.inspector);
  const notice = shown(page, 'update-notice');
  await expect(notice).toContainText('Update the app');
  await expect(notice).toContainText(fleet.template.name);
  await screenshots(page, 'update-home');

  await shown(page, 'new-inspection').click();
  await fillDetails(page, { plate: 'AB-123-CD' });
  await expect(notice).toContainText(fleet.template.name);
  await expect(shown(page, 'field-template')).not.toContainText(fleet.template.name);
  await screenshots(page, 'update-details');

  await page.unrouteAll();
  await org.manager.api.vehicles.update({ params: { id: fleet.vehicle.id }, body: { fleetNumber: '7' } });
  await expect(shown(page, 'field-template')).toContainText(fleet.template.name);
  await expect(notice).toHaveCount(0);
});

test('a sync that keeps failing is not shown as online', async ({ page, org, fleet: _fleet }) => {
  await page.route('**/sync/master*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: '', requestId: '' } }),
  );
  await signIn(page, org.inspector);
  const status = shown(page, 'home-sync-status');
  await expect(status).toContainText('Not syncing');
  await screenshots(page, 'failing-home');
  await status.click();
  await expect(shown(page, 'sync-failing')).toBeVisible();
  await screenshots(page, 'failing-status');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Sync now' }).click();
  await expect(shown(page, 'sync-failing')).toHaveCount(0);
});
