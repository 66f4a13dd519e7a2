import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { pdfContents } from '../apps/server/src/testing/pdf-contents';
import { choose, expect, expectAccessible, screenshots, shown, signIn, test } from './support';
import {
  addPhoto,
  closePass,
  comment,
  enter,
  point,
  signAndSubmit,
  startInspection,
} from './support/inspection';
import { addPoint, addSection, createTemplate, expectSaved, publish } from './support/templates';

test.use({ viewport: { width: 1440, height: 900 } });

// 20,000 L × 0.84 + 9,200 is exactly 26,000 kg.
const FLEET = `Plate,Carrier,Type,Compartments,Permitted mass,Tare
AB-123-CD,North Haulage,Tanker,2,26000,9200
EF-456-GH,North Haulage,Tanker,2,26000,9200
`;
const IN_WORDS = '(Sum of “Litres” times product’s density) plus vehicle’s “Tare”';
const OVERLOAD = '(12,000 + 8,001) × 0.84 + 9,200 = 26,000.84 kg';

const pick = (page: Page, value: string) =>
  page.getByTestId('option-sheet').getByText(value, { exact: true }).click();

async function addTareAndImportFleet(desk: Page) {
  await shown(desk, 'add-own-field').click();
  await shown(desk, 'field-label-en').fill('Tare');
  await shown(desk, 'field-type-number').click();
  await shown(desk, 'field-unit').fill('kg');
  await shown(desk, 'save-own-field').click();
  await expect(shown(desk, 'own-field-tareKg')).toBeVisible();

  await desk.goto('/app/import/vehicles');
  const chooser = desk.waitForEvent('filechooser');
  await shown(desk, 'import-choose-file').click();
  await (await chooser).setFiles({ name: 'fleet.csv', mimeType: 'text/csv', buffer: Buffer.from(FLEET) });
  await shown(desk, 'import-preview').click();
  await expect(shown(desk, 'import-count-created')).toHaveText(/^2\D/);
  await shown(desk, 'import-confirm').click();
  await expect(shown(desk, 'import-done')).toBeVisible();
}

async function buildPayloadCheck(desk: Page) {
  await desk.goto('/app/templates');
  const id = await createTemplate(desk, 'Payload');
  await addSection(desk, 'Compartments');
  await shown(desk, 'section-repeat-compartment').click();
  await addPoint(desk, 'Litres', 'number');
  await shown(desk, 'point-critical-field').click();
  await shown(desk, 'point-unit-field').fill('L');
  await addSection(desk, 'Load');
  await addPoint(desk, 'Loaded mass', 'calculated');
  await shown(desk, 'point-unit-field').fill('kg');
  await choose(desk, 'point-about-field', 'This load only');

  await shown(desk, 'formula-choose').click();
  await screenshots(desk, 'formula-menu');
  await pick(desk, 'Sum of “Litres”');
  await shown(desk, 'formula-*').click();
  await pick(desk, 'Product’s density');
  await shown(desk, 'formula-+').click();
  await desk.keyboard.press('Escape');
  await shown(desk, 'publish').click();
  await expect(desk.getByTestId('confirm-publish')).toBeDisabled();
  await desk.getByTestId('publish-fault').filter({ hasText: 'unfinished' }).click();
  await shown(desk, 'formula-choose').click();
  await pick(desk, 'Vehicle’s “Tare”');
  await expect(shown(desk, 'formula-words')).toHaveText(IN_WORDS);
  await screenshots(desk, 'formula');
  await shown(desk, 'max-kind-calculated').click();
  await pick(desk, 'Vehicle’s permitted mass');
  await expectAccessible(desk);

  await shown(desk, 'sample-truck').click();
  await desk.getByLabel(/^Tare/).fill('9000');
  await shown(desk, 'sample-done').click();
  const preview = shown(desk, 'preview');
  for (const index of [0, 1]) await preview.getByTestId('answer-input').nth(index).fill('5000');
  await expect(preview.getByTestId('calculated-value')).toHaveText('17,400 kg');
  await screenshots(desk, 'formula-limit');
  await expectSaved(desk);
  await publish(desk);
  return id;
}

test('a payload check built from menus clears a truck at its limit, and refuses one litre more', async ({
  page,
  org,
  openAs,
  network,
}) => {
  test.slow();
  const { api } = org.manager;
  const carrier = await api.carriers.create({ body: { name: 'North Haulage' } });
  for (const fullName of ['Dan Driver', 'Sam South'])
    await api.drivers.create({
      body: { carrierId: carrier.id, fullName, licenceNo: fullName, licenceExpiry: '2099-12-31' },
    });
  await api.depots.create({
    body: { branchId: org.branchId, name: 'Harbour depot', lat: 49.4762, lng: 0.1839 },
  });
  await api.products.create({ body: { name: 'Diesel', hazardClass: '3', densityKgPerLitre: 0.84 } });

  const desk = await openAs(org.manager, 'own-fields');
  await addTareAndImportFleet(desk);
  const id = await buildPayloadCheck(desk);
  const { sections } = await api.templates.get({ params: { id } });
  const [litres = '', mass = ''] = sections.flatMap(({ points }) => points.map((each) => each.id));

  async function load(plate: string, driver: string, second: string) {
    await startInspection(page, { plate, driver, product: 'Diesel' });
    await enter(page, `${litres}|vehicle.1`, '12000');
    await enter(page, `${litres}|vehicle.2`, second);
  }
  await signIn(page, org.inspector);
  await expect(shown(page, 'new-inspection')).toBeEnabled();
  await network.cut();

  await load('AB-123-CD', 'Dan Driver', '8000');
  await expect(point(page, mass).getByTestId('calculated-value')).toHaveText('26,000 kg');
  const clearedId = await signAndSubmit(page);
  await closePass(page);

  await load('EF-456-GH', 'Sam South', '8001');
  await expect(point(page, mass)).toContainText(OVERLOAD);
  await expect(shown(page, 'running-result')).toContainText('Do not load');
  await screenshots(page, 'overload');
  await comment(page, mass, 'One litre too many');
  await addPhoto(page, mass);
  const refusedId = await signAndSubmit(page);
  await expect(shown(page, 'refusal')).toContainText('Do not load');

  await network.restore();
  const resultOf = (reportId: string) => () =>
    api.reports.get({ params: { id: reportId } }).then(
      ({ result }) => result,
      () => undefined,
    );
  await expect.poll(resultOf(clearedId)).toBe('pass');
  await expect.poll(resultOf(refusedId)).toBe('fail');

  await desk.goto(`/app/reports/${refusedId}`);
  await expect(shown(desk, `report-answer-${mass}`)).toContainText(OVERLOAD);
  await screenshots(desk, 'payload-report');
  await shown(desk, 'open-pdf').click();
  await expect(shown(desk, 'pdf-viewer').locator('canvas').first()).toBeVisible();
  const download = desk.waitForEvent('download');
  await shown(desk, 'pdf-share').click();
  const { text } = await pdfContents(await readFile(await (await download).path()));
  expect(text).toContain('Do not load');
  expect(text.replace(/\s/g, '')).toContain(OVERLOAD.replace(/\s/g, ''));
});

test('a section repeats by an earlier number, and the counter says that more may follow', async ({
  org,
  openAs,
}) => {
  const desk = await openAs(org.manager, 'templates');
  await createTemplate(desk, 'Drums');
  await addSection(desk, 'Load');
  await addPoint(desk, 'Number of drums', 'number');
  await addSection(desk, 'Drums');
  await addPoint(desk, 'Lid closed', 'okNokNa');
  await desk.getByTestId('outline-section').filter({ hasText: 'Drums' }).click();
  await shown(desk, 'section-repeat-counted').click();
  await choose(desk, 'section-count-field', 'Number of drums');

  const preview = shown(desk, 'preview');
  await expect(preview.getByTestId('more-may-follow')).toBeVisible();
  await screenshots(desk, 'counted');
  await preview.getByTestId('answer-input').fill('3');
  await expect(preview.getByTestId('progress')).toHaveText('1 of 4');
  await expect(preview.getByTestId('more-may-follow')).toHaveCount(0);
  await preview.getByTestId('answer-input').fill('0');
  await expect(preview.getByTestId('skipped-sections')).toContainText('Drums');
});
