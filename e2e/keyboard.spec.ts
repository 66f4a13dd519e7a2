import { expect, expectAccessible, shown, signIn, submitInspection, submitSignIn, test } from './support';
import { afterNextFrame } from './support/inspection';

test('a desktop works by keyboard, and the back button closes a sheet before it leaves a screen', async ({
  page,
  org,
}) => {
  const press = (key: string) => page.keyboard.press(key);
  await page.setViewportSize({ width: 1440, height: 900 });
  await signIn(page, org.admin);

  await shown(page, 'nav-reports').press('Enter');
  await expect(page.getByRole('heading', { name: 'Reports', exact: true })).toBeFocused();
  await shown(page, 'nav-settings').press('Enter');
  await shown(page, 'language-en').press('ArrowRight');
  await expect(shown(page, 'language-fr')).toBeFocused();
  await expect(shown(page, 'language-fr')).not.toBeChecked();
  await shown(page, 'open-sync').press('Enter');
  await shown(page, 'header-back').press('Enter');
  await expect(shown(page, 'open-sync')).toBeFocused();
  await page.goBack();
  await expect(shown(page, 'reports-screen')).toBeVisible();

  await shown(page, 'nav-branches').press('Enter');
  await shown(page, 'add-branch').press('Enter');
  await shown(page, 'field-name').fill('North');
  await shown(page, 'field-timezone').press('Enter');
  await expect(shown(page, 'option-search')).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.type('Paris');
  const paris = page.getByRole('radio');
  await expect(paris).toHaveCount(1);
  await press('ArrowDown');
  await expect(paris).toBeFocused();
  await press('Space');
  await expect(shown(page, 'field-timezone')).toContainText('Paris');
  await expect(shown(page, 'field-timezone')).toBeFocused();

  await page.evaluate(() => history.back());
  await shown(page, 'confirm-cancel').press('Enter');
  await expect(shown(page, 'field-name')).toHaveValue('North');
  await expect(page).toHaveURL(/branches$/);
  await press('Escape');
  await shown(page, 'confirm-accept').press('Enter');
  await expect(shown(page, 'add-branch')).toBeFocused();

  await press('Enter');
  await shown(page, 'field-name').fill('South');
  await press('Enter');
  await expect(shown(page, 'branches')).toContainText('South');
  await expect(shown(page, 'add-branch')).toBeFocused();

  await shown(page, 'nav-master-data').press('Enter');
  await expect(shown(page, 'kind-vehicles')).toBeVisible();
  await page.goBack();
  await expect(shown(page, 'branches')).toBeVisible();
  await shown(page, 'nav-master-data').press('Enter');
  await shown(page, 'kind-vehicles').press('Enter');
  await shown(page, 'header-menu').press('Enter');
  await expect(page.getByRole('menuitem').first()).toBeFocused();
  await afterNextFrame(page);
  await press('ArrowUp');
  await expect(page.getByRole('menuitem').last()).toBeFocused();
  // Renders the screen again behind the open menu.
  await page.emulateMedia({ colorScheme: 'dark' });
  await afterNextFrame(page);
  await press('Escape');
  await expect(shown(page, 'header-menu')).toBeFocused();
});

test('a link to a report leads there through sign-in and a reload, and tells a stranger nothing', async ({
  page,
  org,
  fleet,
  openAs,
}) => {
  const { id } = await submitInspection(org.inspector, fleet);
  await page.goto(`/app/reports/${id}`);
  await submitSignIn(page, org.manager);
  await expect(shown(page, 'verdict')).toContainText('AB-123-CD');
  await page.reload();
  await expect(shown(page, 'verdict')).toContainText('AB-123-CD');
  await shown(page, 'header-back').click();
  await expect(shown(page, 'home-screen')).toBeVisible();

  const rival = await org.manager.api.carriers.create({ body: { name: 'South Haulage' } });
  const stranger = await openAs(await org.addUser('carrier', { carrierId: rival.id }), `reports/${id}`);
  await expect(shown(stranger, 'error-state')).toBeVisible();
  await expect(stranger.getByText('AB-123-CD')).toHaveCount(0);
});

test('after a reload, the address stays with a screen that the back button does not leave', async ({
  page,
  org,
  fleet,
}) => {
  const back = () => page.evaluate(() => history.back());
  async function closeWithBack(opener: string, layer: string) {
    const address = page.url();
    await page.reload();
    await shown(page, opener).click();
    await expect(shown(page, layer)).toBeVisible();
    await back();
    await expect(shown(page, layer)).toHaveCount(0);
    await expect(page).toHaveURL(address);
  }
  await submitInspection(org.inspector, fleet);
  await signIn(page, org.manager);
  await shown(page, 'nav-reports').click();
  await closeWithBack('open-filters', 'report-filters');
  await shown(page, 'reports-item').click();
  await expect(page).toHaveURL(/reports\/.+/);
  await closeWithBack('open-pdf', 'pdf-viewer');
  await back();
  await expect(shown(page, 'reports-screen')).toBeVisible();
  await expect(page).toHaveURL(/reports$/);

  await shown(page, 'nav-home').click();
  await shown(page, 'link-master-data').click();
  await shown(page, 'kind-carriers').click();
  await shown(page, 'add-record').click();
  await expect(page).toHaveURL(/edit-record/);
  await page.reload();
  await shown(page, 'field-name').fill('South Haulage');
  await back();
  await shown(page, 'confirm-cancel').click();
  await expect(page).toHaveURL(/edit-record/);
  await expect(shown(page, 'field-name')).toHaveValue('South Haulage');
  await back();
  await shown(page, 'confirm-accept').click();
  await expect(shown(page, 'records')).toContainText('North Haulage');
  await expect(page).toHaveURL(/master-data\/carriers$/);
});
