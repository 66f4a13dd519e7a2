import { expect, ONLINE_ONLY, shown, signIn, test } from './support';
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
