import {
  choose,
  expect,
  expectAccessible,
  ONLINE_ONLY,
  screenshots,
  shown,
  signIn,
  submitSignIn,
  test,
} from './support';

test.use({ ...ONLINE_ONLY, viewport: { width: 1440, height: 900 } });

test('an admin is guided through an empty organisation, adds a branch and a user, and cannot remove the last admin', async ({
  page,
  org,
}) => {
  await signIn(page, org.admin);
  await expect(shown(page, 'setup-guide')).toContainText('0 of 5 steps done');
  await screenshots(page, 'home-empty');
  await expectAccessible(page);

  await shown(page, 'setup-depots').click();
  await shown(page, 'field-name').fill('North gate');
  await shown(page, 'save-record').click();
  await expect(shown(page, 'setup-guide')).toContainText('1 of 5 steps done');

  await page.goto('/app/master-data/vehicles');
  await shown(page, 'header-menu').click();
  await expect(page.getByRole('menu')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('menu')).toHaveCount(0);

  await shown(page, 'nav-branches').click();
  await shown(page, 'add-branch').click();
  await shown(page, 'field-name').fill('Casablanca');
  await shown(page, 'field-timezone').click();
  await shown(page, 'option-search').fill('casab');
  await shown(page, 'option-Africa/Casablanca').click();
  await shown(page, 'save-branch').click();
  await expect(shown(page, 'branches-item').filter({ hasText: 'Africa/Casablanca' })).toBeVisible();
  await screenshots(page, 'branches');
  await shown(page, 'add-branch').click();
  await shown(page, 'field-name').fill('Mistake');
  await shown(page, 'save-branch').click();
  await shown(page, 'branches-item').filter({ hasText: 'Mistake' }).click();
  await shown(page, 'delete-branch').click();
  await shown(page, 'confirm-accept').click();
  await expect(shown(page, 'branches-item')).toHaveCount(2);

  await shown(page, 'nav-users').click();
  await shown(page, 'add-user').click();
  const newcomer = { email: `nadia-${org.branchId}@test.example`, password: 'first password' };
  await shown(page, 'field-display-name').fill('Nadia Newcomer');
  await shown(page, 'field-email').fill(org.manager.email);
  await shown(page, 'field-password').fill(newcomer.password);
  await shown(page, 'save-user').click();
  await expect(shown(page, 'field-branch-ids-error')).toHaveText('Choose at least one branch');
  await choose(page, 'field-branch-ids', 'Casablanca');
  await shown(page, 'option-done').click();
  await shown(page, 'save-user').click();
  await expect(shown(page, 'field-email-error')).toBeVisible();
  await screenshots(page, 'user-form');
  await expectAccessible(page);

  await shown(page, 'sheet-close').click();
  await shown(page, 'confirm-cancel').click();
  await shown(page, 'field-email').fill(newcomer.email);
  await shown(page, 'save-user').click();
  await expect(shown(page, 'users-item').filter({ hasText: 'Nadia Newcomer' })).toContainText('Casablanca');

  await shown(page, 'users-item').filter({ hasText: org.admin.email }).click();
  await shown(page, 'field-active').click();
  await shown(page, 'save-user').click();
  await expect(shown(page, 'form-error')).toContainText(/admin/i);
  await shown(page, 'sheet-close').click();
  await shown(page, 'confirm-accept').click();

  await shown(page, 'users-item').filter({ hasText: org.manager.email }).click();
  await shown(page, 'field-active').click();
  await shown(page, 'save-user').click();
  await expect(shown(page, 'users-item').filter({ hasText: org.manager.email })).toContainText('Disabled');
  await shown(page, 'users-item').filter({ hasText: 'Nadia Newcomer' }).click();
  await shown(page, 'field-password').fill('a reset password');
  await shown(page, 'save-user').click();
  await expect(shown(page, 'save-user')).toHaveCount(0);
  await screenshots(page, 'users');

  await shown(page, 'nav-settings').click();
  await shown(page, 'sign-out').click();
  await submitSignIn(page, { ...newcomer, password: 'a reset password' });
  await expect(shown(page, 'home-branch')).toContainText('Casablanca');
});
