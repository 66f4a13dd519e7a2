import { expect, expectAccessible, screenshots, shown, signIn, submitSignIn, test } from './support';

test('sign-in tells wrong credentials from a disabled account, then leads through the branch picker to the linked page', async ({
  page,
  org,
}) => {
  const south = await org.admin.api.branches.create({ body: { name: 'South' } });
  const roaming = await org.addUser('inspector', { branchIds: [org.branchId, south.id] });
  await org.admin.api.users.update({ params: { id: org.inspector.id }, body: { active: false } });

  await page.goto('/app/alerts');
  await shown(page, 'sign-in').click();
  await expect(shown(page, 'field-email-error')).toHaveText('Required');
  await submitSignIn(page, { ...roaming, password: 'not the password' });
  await expect(shown(page, 'form-error')).toContainText(/password/i);
  await screenshots(page, 'sign-in');
  await expectAccessible(page);
  await submitSignIn(page, org.inspector);
  await expect(shown(page, 'form-error')).toContainText(/disabled/i);

  await submitSignIn(page, roaming);
  await expect(shown(page, 'branch-item')).toHaveCount(2);
  await screenshots(page, 'branch-picker');
  await shown(page, 'branch-item').filter({ hasText: 'South' }).click();
  await expect(shown(page, 'alerts-screen')).toBeVisible();

  await shown(page, 'nav-home').click();
  await expect(shown(page, 'nav-actions')).toHaveCount(0);
  await expect(shown(page, 'setup-wait')).toBeVisible();
  await page.reload();
  await shown(page, 'home-branch').filter({ hasText: 'South' }).click();
  await shown(page, 'branch-item').filter({ hasNotText: 'South' }).click();
  await expect(shown(page, 'home-branch')).toContainText(org.admin.branches[0]!.name);

  await page.goto('/app/users');
  await expect(shown(page, 'home-screen')).toBeVisible();
});

test('the app opens with no network, changes language and direction, and takes a new password', async ({
  page,
  org,
  fleet: _fleet,
  network,
}) => {
  await signIn(page, org.inspector);
  await expect(shown(page, 'home-sync-status')).toContainText('Online');
  await network.cut();
  await page.reload();
  await expect(shown(page, 'home-sync-status')).toContainText('Offline');
  await expect(shown(page, 'new-inspection')).toBeVisible();
  await screenshots(page, 'home-offline');
  await shown(page, 'nav-reports').click();
  await expect(shown(page, 'offline-state')).toBeVisible();
  await network.restore();
  await expect(page.getByText('No reports yet')).toBeVisible();

  await shown(page, 'nav-settings').click();
  await screenshots(page, 'settings');
  await shown(page, 'language-ar').click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  const leftOf = async (testId: string) => (await shown(page, testId).boundingBox())!.x;
  expect(await leftOf('nav-home')).toBeGreaterThan(await leftOf('nav-settings'));
  await expectAccessible(page);
  await shown(page, 'language-en').click();

  await shown(page, 'clear-cache').click();
  await shown(page, 'confirm-accept').click();
  await expect(page.getByText('Cache cleared')).toBeVisible();

  await shown(page, 'change-password').click();
  await shown(page, 'field-current-password').fill(org.inspector.password);
  await shown(page, 'field-new-password').fill('short');
  await shown(page, 'save-password').click();
  await expect(shown(page, 'field-new-password-error')).toHaveText('At least 8 characters');
  await shown(page, 'field-new-password').fill('a longer password');
  await shown(page, 'save-password').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await shown(page, 'sign-out').click();
  await submitSignIn(page, { ...org.inspector, password: 'a longer password' });
  await expect(shown(page, 'home-screen')).toBeVisible();
});
