import type { Page } from '@playwright/test';
import { expect, expectAccessible, screenshots, shown, signIn, submitSignIn, test } from './support';
import { answer, comment, finishInspection, point, startInspection } from './support/inspection';

async function typePin(page: Page, pin: string) {
  for (const digit of pin) await shown(page, `pin-${digit}`).click();
}

async function setPin(page: Page, pin: string) {
  await page.goto('/app/pin');
  await typePin(page, pin);
  await expect(page.getByText('Enter it again')).toBeVisible();
  await typePin(page, pin);
  await expect(page.getByText('PIN set')).toBeVisible();
}

async function switchTo(page: Page, { email }: { email: string }, pin: string) {
  await page.goto('/app/switch-user');
  await shown(page, `user-${email}`).click();
  await typePin(page, pin);
}

async function signInInstead(page: Page, account: { email: string; password: string }) {
  await page.goto('/app/switch-user');
  await shown(page, 'use-password').click();
  await submitSignIn(page, account);
  await expect(shown(page, 'home-screen')).toBeVisible();
}

async function inspect(page: Page) {
  // Chromium draws a tab in the background only once a second.
  await page.bringToFront();
  await startInspection(page);
  for (const key of ['tyres', 'lights']) await answer(page, key, 'ok');
  return finishInspection(page);
}

test('people swap by PIN with no network, work keeps its author, and a disabled account strands nothing', async ({
  page,
  org,
  fleet,
  network,
}) => {
  const { inspector, manager, admin } = org;
  const colleague = await org.addUser('inspector', { displayName: 'Col League' });
  await signIn(page, inspector);
  await setPin(page, '1234');
  await signInInstead(page, colleague);
  await setPin(page, '5678');
  await page.goto('/app/sync');
  await expect(shown(page, 'master-age')).toContainText('just now');
  await network.cut();

  await page.goto('/app/');
  const colleaguesWork = await inspect(page);
  await switchTo(page, inspector, '0000');
  await expect(shown(page, 'pin-problem')).toHaveText('Wrong PIN. Tries left: 4.');
  await screenshots(page, 'pin');
  await expectAccessible(page);
  await typePin(page, '1234');
  await expect(shown(page, 'home-screen')).toContainText('Ines');
  await expect(page.getByText(fleet.vehicle.plate)).toHaveCount(0);
  const strandedWork = await inspect(page);

  await shown(page, 'sync-details').click();
  await expect(shown(page, 'others-work')).toContainText('Col League');
  await shown(page, 'upload-files').click();
  await expect(shown(page, 'upload-file')).toHaveCount(2);
  await screenshots(page, 'sync-offline');
  await expectAccessible(page);

  await admin.api.users.update({ params: { id: inspector.id }, body: { active: false } });
  await network.restore();
  await expect(page.getByTestId('sign-in-screen')).toContainText('disabled');
  const reportOf = (id: string) => manager.api.reports.get({ params: { id } }).catch(() => null);
  await expect
    .poll(() => reportOf(colleaguesWork))
    .toMatchObject({ inspectorId: colleague.id, missingMedia: [] });

  await page.getByRole('button', { name: 'Use a PIN' }).click();
  await expect(shown(page, `user-${colleague.email}`)).toBeVisible();
  await expect(shown(page, `user-${inspector.email}`)).toHaveCount(0);
  await screenshots(page, 'switch-user');
  await shown(page, 'use-password').click();
  await submitSignIn(page, manager);
  await expect(page.getByTestId('sign-in-screen')).toHaveCount(0);
  await page.goto('/app/sync');
  await expect(shown(page, 'send-on-behalf')).toBeVisible();
  await screenshots(page, 'sync-stranded');
  await shown(page, 'send-on-behalf').click();
  await shown(page, 'confirm-accept').click();
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await reportOf(strandedWork)).toMatchObject({
    inspectorId: inspector.id,
    sentByName: 'Max Nager',
    missingMedia: [],
  });
});

test('a draft survives a closed tab, two tabs share one queue, and sync needs no word from the browser', async ({
  page,
  context,
  org,
  fleet,
  link,
  network,
}) => {
  await signIn(page, org.inspector);
  await startInspection(page, { plate: fleet.vehicle.plate });
  await network.cut();
  await answer(page, 'tyres', 'ok');
  await answer(page, 'lights', 'nok');
  await comment(page, 'lights', 'Left indicator is cra');

  const second = await context.newPage();
  await second.goto(page.url());
  await expect(point(second, 'lights').getByTestId('nok-comment')).toHaveValue('Left indicator is cra');
  const first = await finishInspection(second);
  await page.close();

  const third = await context.newPage();
  await third.goto('/app/');
  const ids = [first, await inspect(second), await inspect(third)];
  for (const tab of [second, third])
    await expect(shown(tab, 'sync-banner')).toHaveText(/Offline · 3 inspections/);

  // The browser is online again before the server can be reached, and says nothing when it can.
  await context.setOffline(false);
  await second.reload();
  await expect(shown(second, 'sync-banner')).toHaveText(/Server cannot be reached · 3 inspections/);
  link.restore();
  for (const tab of [second, third])
    await expect(shown(tab, 'sync-banner')).toHaveCount(0, { timeout: 30_000 });
  const { items } = await org.manager.api.reports.list();
  expect(items.map(({ id }) => id).sort()).toEqual(ids.sort());
  expect((await org.manager.api.alerts.list()).items).toMatchObject([{ inspectionId: first }]);
});
