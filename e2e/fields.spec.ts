import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import {
  choose,
  expect,
  expectAccessible,
  publishTemplate,
  screenshots,
  seedFleet,
  shown,
  signIn,
  test,
  type Org,
} from './support';
import {
  afterNextFrame,
  answer,
  comment,
  enter,
  fillDetails,
  finishInspection,
  goToPoints,
  point,
} from './support/inspection';
import { takePhoto } from './support/media';
import { installCanvasCamera, pictureOfCode, showToCamera } from './support/scanner';

const PICTURE = new File(
  [readFileSync(`${import.meta.dirname}/../apps/mobile/public/icon.png`)],
  'earth.png',
);

const SEAL = 'KL-004711';
// The same in Code 39: the widths of bars and spaces in turn, for each character between a start and a stop sign.
const SEAL_WIDTHS =
  '131131311 311111133 113111133 131111313 111331311 111331311 111331113 111311313 311311113 311311113 131131311';

function sealAsBarcode() {
  const dashes = [...SEAL_WIDTHS.replaceAll(' ', '1')].join(' ');
  const bars = `<path d="M12 100h175" stroke="black" stroke-width="100" stroke-dasharray="${dashes}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="460" height="460" viewBox="0 0 200 200" style="background: white">${bars}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

async function seedTanker(org: Org) {
  const { api } = org.manager;
  const { vehicle, template } = await seedFleet(org);
  await api.templates.remove({ params: { id: template.id } });
  await api.products.create({ body: { name: 'Petrol', unNumber: '1203', hazardClass: '3' } });
  const type = await api.documentTypes.create({ body: { name: { en: 'Tank test' }, appliesTo: ['tanker'] } });
  await api.vehicles.update({
    params: { id: vehicle.id },
    body: { type: 'tanker', compartments: 2, documents: [{ typeId: type.id, expiresOn: '2090-05-31' }] },
  });
  const { path } = await api.library.upload({ files: { file: PICTURE } });
  const sheet = await api.sheets.create({ body: { title: { en: 'Earthing' }, mediaPaths: [path] } });
  await publishTemplate(org, {
    name: 'Tanker',
    sections: [
      {
        id: 'truck',
        title: { en: 'Truck' },
        points: [
          { id: 'earth', type: 'instruction', label: { en: 'Earth the truck first' }, sheetId: sheet.id },
          {
            id: 'test',
            type: 'date',
            label: { en: 'Tank test valid until' },
            dateRule: { kind: 'notExpired' },
            documentTypeId: type.id,
          },
          { id: 'km', type: 'number', label: { en: 'Odometer' }, unit: 'km', odometer: true },
          { id: 'horn', type: 'okNokNa', label: { en: 'Horn' }, goodForDay: true },
          { id: 'plates', type: 'okNokNa', label: { en: 'Orange plates' }, photoRequired: true },
          { id: 'rear', type: 'photo', label: { en: 'Rear of the truck' } },
        ],
      },
      {
        id: 'tank',
        title: { en: 'Compartments' },
        repeat: { kind: 'compartment' },
        points: [{ id: 'seal', type: 'scan', label: { en: 'Seal' }, pattern: 'AA-999999' }],
      },
    ],
  });
}

async function startMixedLoad(page: Page) {
  await shown(page, 'new-inspection').click();
  await fillDetails(page, { plate: 'AB-123-CD', driver: 'Dan Driver', product: 'Diesel' });
  await shown(page, 'products-by-compartment').click();
  await choose(page, 'field-product-vehicle.2', 'Petrol');
  await screenshots(page, 'mixed-load');
  await goToPoints(page);
}

test('offline, a tanker is scanned, photographed and held against its record, and its next visit knows it', async ({
  page,
  org,
  openAs,
  network,
}) => {
  test.slow();
  await seedTanker(org);
  await installCanvasCamera(page);
  await signIn(page, org.inspector);
  await startMixedLoad(page);
  await expect(point(page, 'earth').locator('img')).toBeAttached();
  await network.cut();
  await screenshots(page, 'instruction');
  await expectAccessible(page);
  await answer(page, 'test', 'on-record');
  await enter(page, 'km', '120500');
  await answer(page, 'horn', 'ok');
  await answer(page, 'plates', 'ok');
  await screenshots(page, 'photo-required');
  for (const [key, button] of [
    ['plates', 'add-photo'],
    ['rear', 'take-photo'],
  ] as const) {
    await point(page, key).getByTestId(button).click();
    await takePhoto(page);
    await afterNextFrame(page);
  }
  await screenshots(page, 'photos');

  for (const [key, picture] of [
    ['seal|vehicle.1', pictureOfCode(SEAL)],
    ['seal|vehicle.2', sealAsBarcode()],
  ] as const) {
    await showToCamera(page, picture);
    await point(page, key).getByTestId('answer-scan').click();
    await expect(point(page, key).getByTestId('answer-input')).toHaveValue(SEAL);
  }
  await screenshots(page, 'seal-twice');
  await expectAccessible(page);
  await comment(page, 'seal|vehicle.2', 'Same number as the first');
  const id = await finishInspection(page);

  await startMixedLoad(page);
  await enter(page, 'km', '12050');
  await expect(point(page, 'km').getByTestId('last-reading')).toContainText('120,500');
  await expect(point(page, 'km').getByTestId('confirm-reading')).toBeVisible();
  await expect(point(page, 'horn')).toContainText('OK');
  await expect(point(page, 'horn').getByTestId('answer-nok')).toHaveCount(0);
  await point(page, 'horn').scrollIntoViewIfNeeded();
  await screenshots(page, 'next-visit');

  await network.restore();
  const { api } = org.manager;
  await expect.poll(() => api.reports.get({ params: { id } }).catch(() => undefined)).toBeDefined();
  const desk = await openAs(org.manager, `reports/${id}`);
  await expect(desk.getByText('Petrol').first()).toBeVisible();
  await expect(desk.getByText(SEAL).first()).toBeVisible();
  await expectAccessible(desk);
});
