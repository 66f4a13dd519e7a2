import { readFile } from 'node:fs/promises';
import { pdfContents } from '../apps/server/src/testing/pdf-contents';
import { expect, expectAccessible, shown, signIn, test } from './support';
import {
  addPhoto,
  answer,
  comment,
  fillDetails,
  finishInspection,
  goToConclusion,
  goToPoints,
  point,
  reportDefect,
  signBoth,
  startInspection,
} from './support/inspection';

test.beforeEach(({ fleet }) => fleet);

test('acceptance 3: a critical NOK without a photo disables Submit, and the reason leads to its point', async ({
  page,
  org,
}) => {
  await signIn(page, org.inspector);
  await startInspection(page);
  await answer(page, 'tyres', 'nok');
  await expect(shown(page, 'running-result')).toContainText('Do not load');
  await comment(page, 'tyres', 'Cord showing');
  await answer(page, 'lights', 'ok');
  await expectAccessible(page);
  await goToConclusion(page);
  await signBoth(page);

  await expect(shown(page, 'submit-inspection')).toBeDisabled();
  await expect(shown(page, 'blockers')).toHaveText(/^\W*TyresA critical NOK needs a photo\W*$/);
  await expectAccessible(page);
  await shown(page, 'blocker-photoRequired').click();
  await addPhoto(page, 'tyres');
  await goToConclusion(page);
  await expect(shown(page, 'submit-inspection')).toBeEnabled();
});

test('acceptance 4: a refusal made in airplane mode is pending, then synced once, and its alert reaches the manager', async ({
  page,
  org,
  network,
  openAs,
}) => {
  await signIn(page, org.inspector);
  const manager = await openAs(org.manager, 'alerts');
  await network.cut();
  await startInspection(page);
  await reportDefect(page, 'tyres');
  await answer(page, 'lights', 'ok');
  await goToConclusion(page);
  await signBoth(page);
  await shown(page, 'submit-inspection').dblclick();

  await expect(shown(page, 'verdict')).toContainText('Do not load');
  await expect(shown(page, 'not-notified')).toContainText('Nobody has been notified yet');
  await shown(page, 'open-report').click();
  await page.reload();
  await expect(shown(page, 'report-unsent')).toBeVisible();
  await expect(shown(page, 'thumbnail').locator('img')).toHaveCount(1);
  await shown(page, 'header-back').click();
  await expect(shown(page, 'home-sync-status')).toContainText('1 pending');
  expect((await org.manager.api.reports.list()).items).toEqual([]);

  await network.restore();
  await expect(shown(page, 'inspection-state')).toContainText('Synced');
  await expect(shown(manager, 'alerts-item')).toContainText('AB-123-CD');
  expect((await org.manager.api.reports.list()).items).toMatchObject([{ result: 'fail' }]);
  expect((await org.manager.api.alerts.list()).items).toMatchObject([{ kind: 'refused' }]);
});

test('acceptance 6: a photo annotated offline shows with its arrow in the report, and the original is kept', async ({
  page,
  org,
  fleet,
  network,
  openAs,
}) => {
  await signIn(page, org.inspector);
  await network.cut();
  await startInspection(page);
  await answer(page, 'tyres', 'ok');
  await reportDefect(page, 'lights', 'Lens cracked', { arrow: true });
  const id = await finishInspection(page);
  await network.restore();
  await expect(shown(page, 'inspection-state')).toContainText('Synced');

  const manager = await openAs(org.manager, `reports/${id}`);
  await expect(shown(manager, 'verdict')).toContainText('Cleared with remarks');
  await expect(shown(manager, 'report-action')).toContainText('Lights');
  await expectAccessible(manager);
  const redPixels = (holder: string) =>
    shown(manager, holder)
      .locator('img')
      .evaluate(async (image: HTMLImageElement) => {
        await image.decode();
        const canvas = new OffscreenCanvas(image.naturalWidth, image.naturalHeight).getContext('2d')!;
        canvas.drawImage(image, 0, 0);
        const { data } = canvas.getImageData(0, 0, image.naturalWidth, image.naturalHeight);
        return data.filter((red, at) => at % 4 === 0 && red > 180 && data[at + 1]! < 90 && data[at + 2]! < 90)
          .length;
      })
      .catch(() => NaN);
  await expect.poll(() => redPixels('thumbnail')).toBeGreaterThan(200);
  await shown(manager, 'thumbnail').click();
  await shown(manager, 'image-viewer-original').click();
  await expect.poll(() => redPixels('image-viewer-image')).toBe(0);

  const carrier = await openAs(
    await org.addUser('carrier', { carrierId: fleet.carrier.id }),
    `reports/${id}`,
  );
  await expect(shown(carrier, 'finding')).toContainText('Lens cracked');
  await expect(shown(carrier, 'thumbnail').locator('img')).toHaveCount(1);
  await expect(shown(carrier, 'report-action')).toContainText('Lights');
  await expect(shown(carrier, 'add-preventive-action')).toHaveCount(0);
});

test('acceptance 7: the PDF opens with all answers, the photo, both signatures and the location', async ({
  page,
  org,
}) => {
  await signIn(page, org.inspector);
  await startInspection(page, { product: 'Diesel' });
  await reportDefect(page, 'tyres', 'Cord showing on axle 2');
  await answer(page, 'lights', 'na');
  await finishInspection(page);
  await shown(page, 'refusal-done').click();
  await expect(shown(page, 'inspection-state')).toContainText('Synced');
  await shown(page, 'todays-inspection').click();
  await expect(shown(page, 'report-position')).toContainText('49.47650, 0.18420');

  await shown(page, 'open-pdf').click();
  await expect(shown(page, 'pdf-viewer').locator('canvas').first()).toBeVisible();
  const download = page.waitForEvent('download');
  await shown(page, 'pdf-share').click();
  const { text, images } = await pdfContents(await readFile(await (await download).path()));
  for (const words of [
    'Do not load',
    'AB-123-CD',
    'Dan Driver',
    'Diesel',
    'Cord showing on axle 2',
    '49.47650, 0.18420',
  ])
    expect(text).toContain(words);
  expect(text).toMatch(/Tyres.*NOK.*Lights.*NA/s);
  expect(images).toHaveLength(3);
});

test.describe('with every permission denied', () => {
  test.use({ permissions: [] });

  test('acceptance 8: the inspection submits, and its report says "Location unavailable"', async ({
    page,
    org,
  }) => {
    await signIn(page, org.inspector);
    await startInspection(page);
    await answer(page, 'tyres', 'ok');
    await answer(page, 'lights', 'ok');
    const id = await finishInspection(page);
    await expect(shown(page, 'inspection-state')).toContainText('Synced');
    await shown(page, 'todays-inspection').click();
    await expect(shown(page, 'report-position')).toContainText('Location unavailable');
    expect(await org.manager.api.reports.get({ params: { id } })).toMatchObject({
      result: 'pass',
      lat: null,
      lng: null,
    });
  });

  test('camera denied: a message says how to allow it, and a critical NOK cannot be submitted', async ({
    page,
    org,
  }) => {
    await signIn(page, org.inspector);
    await startInspection(page);
    await answer(page, 'tyres', 'nok');
    await point(page, 'tyres').getByTestId('take-photo').click();
    await expect(shown(page, 'camera-denied')).toBeVisible();
    await shown(page, 'camera-close').click();
    await goToConclusion(page);
    await expect(shown(page, 'blocker-photoRequired')).toBeVisible();
    await expect(shown(page, 'submit-inspection')).toBeDisabled();
  });
});

test('an imported truck with an expired blocking document is refused offline with every point OK, and its replacement passes', async ({
  page,
  org,
  fleet,
  network,
}) => {
  const { api } = org.manager;
  await api.documentTypes.create({
    body: { name: { en: 'Tank test' }, appliesTo: ['tanker'], whenExpired: 'refusal' },
  });
  await api.carriers.update({ params: { id: fleet.carrier.id }, body: { phone: '+33 1 99 00 12 34' } });
  const fleetList =
    'Plate;Type;Carrier;Tank test\nTK-100-AA;tanker;North Haulage;31/03/2020\nTK-200-BB;tanker;North Haulage;31/03/2099\n';
  await api.imports.run({
    params: { kind: 'vehicles' },
    fields: { options: '{"commit":true}' },
    files: { file: new File([fleetList], 'fleet.csv') },
  });
  await signIn(page, org.inspector);
  await network.cut();

  await shown(page, 'new-inspection').click();
  await fillDetails(page, { plate: 'TK-100', driver: 'Dan Driver', product: 'Diesel' });
  await expect(shown(page, 'standing-vehicle')).toContainText('Expired: 31 Mar 2020');
  await expect(shown(page, 'verdict')).toContainText('Do not load');
  await expectAccessible(page);
  await goToPoints(page);
  await answer(page, 'tyres', 'ok');
  await answer(page, 'lights', 'ok');
  const refusedId = await finishInspection(page);
  await expect(shown(page, 'finding')).toContainText('Tank test (Vehicle)Last valid on 31 Mar 2020');
  await expect(shown(page, 'carrier-phone')).toContainText('+33 1 99 00 12 34');
  await expectAccessible(page);

  await shown(page, 'inspect-replacement').click();
  await fillDetails(page, { plate: 'TK-200' });
  await expect(shown(page, 'field-product')).toContainText('Diesel');
  await goToPoints(page);
  await answer(page, 'tyres', 'ok');
  await answer(page, 'lights', 'ok');
  const replacementId = await finishInspection(page);

  await network.restore();
  await expect(shown(page, 'inspection-state')).toContainText(['Synced', 'Synced']);
  expect(await api.reports.get({ params: { id: refusedId } })).toMatchObject({
    result: 'fail',
    deviceResult: 'fail',
    followedBy: [{ id: replacementId, kind: 'replacement', plate: 'TK-200-BB', result: 'pass' }],
  });
});
