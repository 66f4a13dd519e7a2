import type { Locator } from '@playwright/test';
import {
  expect,
  expectAccessible,
  ONLINE_ONLY,
  screenshots,
  seedFleet,
  shown,
  signIn,
  submitInspection,
  test,
} from './support';
import { addPhoto, comment, enter, finishInspection, point, startInspection } from './support/inspection';
import { expectSaved, publish, selectPoint } from './support/templates';

test.use(ONLINE_ONLY);

/** Key by key, since `fill` takes only real dates. Chromium's field has the month first. */
async function typeDate(field: Locator, keys: string) {
  await field.blur();
  await field.pressSequentially(keys);
}
const TWO_DIGIT_YEAR = '050528';
const NO_YEAR = '0505';
const NO_SUCH_DAY = '06312028';

test('an overweight truck is not cleared by a comma, nor a date taken before it is whole', async ({
  page,
  org,
}) => {
  await seedFleet(org, [
    { id: 'expiry', label: { en: 'Approval' }, type: 'date', dateRule: { kind: 'notExpired' } },
    { id: 'mass', label: { en: 'Gross mass' }, type: 'number', max: 44_000, unit: 'kg', critical: true },
  ]);
  await signIn(page, org.inspector);
  await startInspection(page);
  const date = point(page, 'expiry').getByTestId('answer-input');
  await typeDate(date, TWO_DIGIT_YEAR);
  await enter(page, 'mass', '44,500');
  await expect(point(page, 'expiry').getByTestId('answer-input-error')).toContainText('four digits');
  await expect(shown(page, 'progress')).toHaveText('0 of 2');
  await screenshots(page, 'step-2-unreadable');
  await expectAccessible(page);

  await point(page, 'expiry').getByTestId('answer-na').click();
  await expect(date).toHaveValue('');
  await typeDate(date, '05052098');
  await expect(point(page, 'expiry')).toContainText('5 May 2098');
  await shown(page, 'reading-44500').click();
  await expect(point(page, 'mass').getByTestId('answer-feedback')).toHaveText(
    'NOK · 44,500 kg · At most 44,000 kg',
  );
  await screenshots(page, 'step-2-read');
  await comment(page, 'mass', 'Overweight');
  await addPhoto(page, 'mass');
  const id = await finishInspection(page);
  await expect(shown(page, 'notified')).toBeVisible();
  expect(await org.manager.api.reports.get({ params: { id } })).toMatchObject({
    result: 'fail',
    answers: [{ value: '2098-05-05' }, { value: 44_500 }],
  });
});

test('a record keeps its expired document while the new date is unreadable', async ({ page, org, fleet }) => {
  const { api } = org.admin;
  const params = fleet.vehicle;
  const type = await api.documentTypes.create({ body: { name: { en: 'Tank test' }, appliesTo: ['tanker'] } });
  const documents = [{ typeId: type.id, expiresOn: '2020-05-31' }];
  await api.vehicles.update({ params, body: { type: 'tanker', capacityLitres: 1.234, documents } });
  await signIn(page, org.manager, 'master-data');
  await shown(page, 'due-documents').click();
  await shown(page, 'due-item').click();
  await shown(page, 'edit-record').click();

  for (const keys of [TWO_DIGIT_YEAR, NO_SUCH_DAY]) {
    await typeDate(shown(page, 'document-expiry'), keys);
    await shown(page, 'save-record').click();
    await expect(shown(page, 'document-expiry-error')).toContainText('real date');
    await expect(shown(page, 'form-error')).toBeVisible();
  }
  await screenshots(page, 'record-unreadable');
  await typeDate(shown(page, 'document-expiry'), '05052098');
  await shown(page, 'field-compartments').fill('0');
  await shown(page, 'save-record').click();
  await expect(shown(page, 'field-compartments-error')).toHaveText('A tanker has at least 1 compartment');
  expect(await api.vehicles.get({ params })).toMatchObject({ documents });

  await shown(page, 'field-compartments').fill('४');
  await shown(page, 'save-record').click();
  await expect(shown(page, 'record-form')).toHaveCount(0);
  expect(await api.vehicles.get({ params })).toMatchObject({
    compartments: 4,
    capacityLitres: 1.234,
    documents: [{ expiresOn: '2098-05-05' }],
  });
});

test('a due date, a filter and a period are not dropped when they are unreadable', async ({
  page,
  org,
  fleet,
}) => {
  await submitInspection(org.inspector, fleet, { nok: ['tyres'] });
  await signIn(page, org.manager, 'actions');
  await shown(page, 'actions-item').click();
  await typeDate(shown(page, 'field-due-date'), NO_YEAR);
  await shown(page, 'save-action').click();
  await expect(shown(page, 'field-due-date-error')).toContainText('real date');
  await expect(shown(page, 'form-error')).toBeVisible();
  await shown(page, 'field-due-date-clear').click();
  await shown(page, 'save-action').click();
  await expect(shown(page, 'action-screen')).toHaveCount(0);

  await page.goto('/app/reports');
  await shown(page, 'open-filters').click();
  await typeDate(shown(page, 'filter-from'), NO_SUCH_DAY);
  await shown(page, 'filters-apply').click();
  await expect(shown(page, 'filter-from-error')).toContainText('real date');
  await screenshots(page, 'filter-unreadable');
  await typeDate(shown(page, 'filter-from'), '05052098');
  await shown(page, 'filters-apply').click();
  await expect(shown(page, 'report-filters')).toHaveCount(0);
  await expect(shown(page, 'reports-item')).toHaveCount(0);

  await page.goto('/app/kpis');
  await shown(page, 'period-custom').click();
  await expect(shown(page, 'kpis-screen')).toContainText('Pass rate');
  await typeDate(shown(page, 'period-from'), TWO_DIGIT_YEAR);
  await shown(page, 'period-from').blur();
  await expect(shown(page, 'period-from-error')).toContainText('real date');
  await expect(shown(page, 'kpis-screen')).not.toContainText('Pass rate');
});

test('publishing names each point with an unreadable number, also after a reload', async ({ page, org }) => {
  const heavy = {
    kind: 'attribute',
    subject: 'vehicle',
    attribute: 'permittedMassKg',
    comparison: 'over',
    value: 3500,
  } as const;
  const { template } = await seedFleet(org, [
    { id: 'mass', label: { en: 'Axle load' }, type: 'number', min: 1.234 },
    { id: 'chocks', label: { en: 'Chocks' }, type: 'okNokNa', condition: { match: 'all', rules: [heavy] } },
    { id: 'test', label: { en: 'Hose test' }, type: 'date', dateRule: { kind: 'maxAgeMonths', months: 12 } },
  ]);
  const { api } = org.manager;
  const params = { id: template.id };
  await page.setViewportSize({ width: 1440, height: 900 });
  await signIn(page, org.manager, `templates/${template.id}`);
  await selectPoint(page, 'Axle load');
  await shown(page, 'point-max-field').pressSequentially('7,500');
  await screenshots(page, 'editor-unreadable');
  await selectPoint(page, 'Chocks');
  await shown(page, 'rule-value').fill('12,000');
  await selectPoint(page, 'Hose test');
  await shown(page, 'max-age-months').fill('');
  await expect(shown(page, 'max-age-months-error')).toHaveText('Required');
  await expectSaved(page);

  await page.reload();
  await shown(page, 'publish').click();
  await expect(shown(page, 'publish-fault')).toHaveText([/Axle load/, /Chocks/, /Hose test/]);
  await expect(shown(page, 'confirm-publish')).toBeDisabled();
  await screenshots(page, 'publish-stopped');
  await expect(api.templates.publish({ params })).rejects.toMatchObject({ status: 422 });

  await shown(page, 'publish-fault').first().click();
  await shown(page, 'reading-7500').click();
  await selectPoint(page, 'Chocks');
  await shown(page, 'reading-12000').click();
  await selectPoint(page, 'Hose test');
  await shown(page, 'max-age-months').fill('6');

  await shown(page, 'sample-truck').click();
  await shown(page, 'sample-vehicle-permittedmasskg').fill('7,500');
  await shown(page, 'sample-done').click();
  await shown(page, 'reading-7500').click();
  await expect(point(page, 'chocks')).toBeVisible();
  await shown(page, 'sample-done').click();
  await expect(point(page, 'chocks')).toHaveCount(0);

  await publish(page);
  const { version, sections } = await api.templates.get({ params });
  expect(version).toBe(2);
  expect(sections[0].points).toMatchObject([
    { min: 1.234, max: 7500 },
    { condition: { rules: [{ value: 12_000 }] } },
    { dateRule: { months: 6 } },
  ]);
  expect(JSON.stringify(sections)).not.toContain('unreadable');
});
