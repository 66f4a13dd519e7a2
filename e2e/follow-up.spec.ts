import { addDays, formatTime } from '@loadgate/shared';
import {
  addCarrier,
  choose,
  expect,
  expectAccessible,
  ONLINE_ONLY,
  screenshots,
  shown,
  signIn,
  submitInspection,
  test,
} from './support';

test.use(ONLINE_ONLY);

const today = () => new Date().toISOString().slice(0, 10);
const daysAgo = (days: number) => ({ submittedAt: `${addDays(today(), -days)}T10:00:00Z` });

test('acceptance 5: a critical NOK fails, shows "Do not load", and the carrier receives a refused alert', async ({
  page,
  org,
  fleet,
  link,
  openAs,
}) => {
  const contact = await org.addUser('carrier', { carrierId: fleet.carrier.id });
  const listening = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await signIn(page, contact, 'alerts');
  await listening;
  await expect(page.getByText('No alerts yet')).toBeVisible();

  const { result } = await submitInspection(org.inspector, fleet, { nok: ['tyres'] });
  expect(result).toBe('fail');
  await expect(shown(page, 'alerts-item')).toContainText(/AB-123-CD.*Vehicle refused/);
  await expect(shown(page, 'acknowledge')).toHaveCount(0);

  await test.step('an alert raised while the socket is down arrives when it is back', async () => {
    link.cut();
    await submitInspection(org.inspector, fleet, { nok: ['lights'] });
    link.restore();
    await expect(shown(page, 'alerts-item').first()).toContainText('Non-conformity');
  });

  await test.step('a manager acknowledges it', async () => {
    const manager = await openAs(org.manager);
    await expect(shown(manager, 'count-alerts-value')).toHaveText('2');
    await screenshots(manager, 'home-manager');
    await shown(manager, 'count-alerts').click();
    await expect(shown(manager, 'alerts-item')).toHaveCount(2);
    await screenshots(manager, 'alerts');
    await expectAccessible(manager);
    await shown(manager, 'acknowledge').last().click();
    await expect(shown(manager, 'alerts-item')).toHaveText([/Non-conformity/]);
    await shown(manager, 'alert-filter-all').click();
    await expect(shown(manager, 'alerts-item').last()).toContainText('Acknowledged by Max Nager');

    await shown(manager, 'nav-home').click();
    await expect(shown(manager, 'attention-alert')).toHaveText([/Non-conformity/]);
    await shown(manager, 'attention-alert').click();
    await shown(manager, 'acknowledge').click();
    await expect(shown(manager, 'report-alert')).toContainText('Acknowledged by Max Nager');
  });

  await shown(page, 'alerts-item').last().click();
  await expect(page).toHaveURL(/\/app\/reports\/[\da-f-]{36}$/);
  await expect(page.getByText('Do not load').filter({ visible: true }).first()).toBeVisible();
  await page.goBack();
  await expect(shown(page, 'alerts-screen')).toBeVisible();
  await expect(page).toHaveTitle('Alerts · Loadgate');
});

test('acceptance 9: a search by carrier and date range lists only the matching reports', async ({
  page,
  org,
  fleet,
}) => {
  const south = { ...fleet, ...(await addCarrier(org, 'South Tankers', 'EF-456-GH', 'Sam South')) };
  await submitInspection(org.inspector, fleet, daysAgo(11));
  await submitInspection(org.inspector, fleet, { ...daysAgo(10), nok: ['lights'] });
  await submitInspection(org.inspector, south, daysAgo(7));
  await submitInspection(org.inspector, fleet, { ...daysAgo(5), nok: ['tyres'] });
  await submitInspection(org.inspector, fleet, daysAgo(4));

  await signIn(page, org.manager, 'reports');
  const reports = shown(page, 'reports-item');
  await expect(reports).toHaveCount(5);
  await shown(page, 'open-filters').click();
  await choose(page, 'filter-carrier', 'North Haulage');
  await shown(page, 'filter-from').fill(addDays(today(), -10));
  await shown(page, 'filter-to').fill(addDays(today(), -20));
  await expect(shown(page, 'filter-to-error')).toHaveText('The end is before the start');
  await shown(page, 'filter-to').fill(addDays(today(), -5));
  await screenshots(page, 'report-filters');
  await expectAccessible(page);
  await shown(page, 'filters-apply').click();
  await expect(reports).toHaveText([/AB-123-CD.*Do not load/, /AB-123-CD.*Cleared with remarks/]);
  await page.reload();
  await expect(reports).toHaveCount(2);
  await screenshots(page, 'reports');
  await expectAccessible(page);

  await shown(page, 'active-filter').filter({ hasText: 'North Haulage' }).click();
  await expect(reports).toHaveCount(3);
  await shown(page, 'report-search').fill('ef 456');
  await expect(reports).toHaveText([/South Tankers/]);
});

test('acceptance 11: three fails on "Tyres" put it first in the top 10', async ({ page, org, fleet }) => {
  for (const nok of [['tyres', 'lights'], ['tyres'], ['lights'], ['tyres'], []])
    await submitInspection(org.inspector, fleet, { nok });
  for (const days of [40, 41])
    await submitInspection(org.inspector, fleet, { ...daysAgo(days), nok: ['lights'] });

  await signIn(page, org.manager);
  await shown(page, 'link-kpis').click();
  await expect(shown(page, 'top-ten-bar')).toHaveText(['Tyres3', 'Lights2']);
  await expect(shown(page, 'pass-rate')).toContainText(/^40%.*Before: 100%/);
  await expect(shown(page, 'condition-score')).toContainText(/^20%.*Before: 0%/);
  await expect(shown(page, 'carrier-ranking-bar')).toContainText('5 inspections');
  await screenshots(page, 'kpis');
  await expectAccessible(page);

  await shown(page, 'period-quarter').click();
  await expect(shown(page, 'top-ten-bar')).toHaveText(['Lights4', 'Tyres3']);
  await expect(shown(page, 'pass-rate')).toContainText('Before: —');
  await shown(page, 'top-ten-bar').last().click();
  await expect(shown(page, 'reports-item')).toHaveCount(3);
});

test("acceptance 12: a carrier user sees only their own carrier's reports", async ({ page, org, fleet }) => {
  const south = { ...fleet, ...(await addCarrier(org, 'South Tankers', 'EF-456-GH', 'Sam South')) };
  await submitInspection(org.inspector, fleet, { nok: ['lights'] });
  const foreign = await submitInspection(org.inspector, south, { nok: ['tyres'] });

  await signIn(page, await org.addUser('carrier', { carrierId: fleet.carrier.id }));
  await expect(shown(page, 'todays-inspection')).toHaveText([/AB-123-CD/]);
  await expect(shown(page, 'new-inspection')).toHaveCount(0);
  await screenshots(page, 'home-carrier');
  await shown(page, 'nav-reports').click();
  await expect(shown(page, 'reports-item')).toHaveText([/AB-123-CD/]);
  await shown(page, 'open-filters').click();
  await shown(page, 'filter-driver').click();
  await expect(page.getByTestId('option-sheet').getByRole('radio')).toHaveText(['Dan Driver']);

  await page.goto('/app/actions');
  await expect(shown(page, 'actions-item')).toHaveText([/Lights/]);
  await shown(page, 'actions-item').click();
  await expect(shown(page, 'open-report')).toBeVisible();
  await expect(shown(page, 'save-action')).toHaveCount(0);

  await page.goto(`/app/reports/${foreign.id}`);
  await expect(shown(page, 'error-state')).toBeVisible();
  await expect(page.getByText('EF-456-GH')).toHaveCount(0);
});

test('a manager assigns a corrective action, sees it overdue, closes it, and adds a preventive one', async ({
  page,
  org,
  fleet,
}) => {
  const { id } = await submitInspection(org.inspector, fleet, { nok: ['tyres'] });
  await signIn(page, org.manager, 'actions');
  await shown(page, 'actions-item').filter({ hasText: 'Tyres' }).click();
  await choose(page, 'field-owner-id', 'Ines Spector');
  await shown(page, 'field-due-date').fill(addDays(today(), -2));
  await shown(page, 'field-status-inProgress').press('Space');
  await shown(page, 'field-note').fill('Replace both front tyres');
  await screenshots(page, 'action');
  await expectAccessible(page);
  await shown(page, 'header-back').click();
  await shown(page, 'confirm-cancel').click();
  await shown(page, 'save-action').click();

  await expect(shown(page, 'actions-item')).toContainText('In progress');
  await shown(page, 'action-filter-overdue').click();
  await expect(shown(page, 'actions-item')).toContainText(/Ines Spector.*In progress.*Overdue/);
  await screenshots(page, 'actions');
  await shown(page, 'actions-item').click();
  await expect(shown(page, 'field-note')).toHaveValue('Replace both front tyres');
  await shown(page, 'field-status-done').click();
  await shown(page, 'save-action').click();
  await expect(page.getByText('No actions here')).toBeVisible();

  await page.goto(`/app/action?inspectionId=${id}`);
  await shown(page, 'field-note').fill('Brief the drivers on tyre checks');
  await shown(page, 'save-action').click();
  await shown(page, 'nav-actions').click();
  await expect(shown(page, 'actions-item')).toHaveText([/Brief the drivers.*Preventive/]);
});

test("a carrier's day is their own, and an inspection's time is its branch's", async ({
  page,
  org,
  fleet,
  openAs,
}) => {
  // A zone that is on another date than UTC, and not about to reach midnight.
  const submittedAt = new Date().toISOString();
  const timezone = submittedAt.slice(11) < '10:30' ? 'Pacific/Pago_Pago' : 'Pacific/Kiritimati';
  await org.admin.api.branches.update({ params: { id: org.branchId }, body: { timezone } });
  await submitInspection(org.inspector, fleet, { submittedAt });
  const contact = await org.addUser('carrier', { carrierId: fleet.carrier.id });
  const time = formatTime(submittedAt, 'en', timezone);

  const nearby = await openAs(contact, '', { timezoneId: timezone });
  await expect(shown(nearby, 'todays-inspection')).toContainText(time);
  await signIn(page, contact, 'reports');
  await expect(shown(page, 'reports-item')).toContainText(time);
});
