import type { Locator, Page } from '@playwright/test';
import { inspectImage, colouredImage, samplePdf } from '../apps/server/src/testing/sample-files';
import {
  choose,
  expect,
  expectAccessible,
  screenshots,
  shown,
  signIn,
  submitInspection,
  test,
} from './support';
import { answer, comment, finishInspection, point, startInspection } from './support/inspection';
import { expectSaved, publish } from './support/templates';

const image = async (colour: string) => ({
  name: 'tyre.png',
  mimeType: 'image/png',
  buffer: await colouredImage(colour).png().toBuffer(),
});

async function chooseFile(
  page: Page,
  button: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const chooser = page.waitForEvent('filechooser');
  await shown(page, button).click();
  await (await chooser).setFiles(file);
}

/** A page that unloads drops a write still under way, which only a test is quick enough to bring about. */
const expectKept = (page: Page, text: string) =>
  expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .toContain(text);

async function expectColour(within: Locator, colour: string) {
  const bytes = await within
    .locator('img')
    .evaluate(async ({ src }: HTMLImageElement) => [
      ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
    ]);
  expect((await inspectImage(new Uint8Array(bytes))).colourAt(0.5, 0.5)).toBe(colour);
}

test('a sheet with images and a PDF is read offline in Step 2, and a report keeps the image that it had', async ({
  page,
  org,
  fleet,
  network,
  openAs,
}) => {
  const desk = await openAs(org.manager, 'sheets');
  const panel = page.getByTestId('sheet-panel');
  const syncThenGoOffline = async () => {
    await expect(shown(page, 'sheets-ready')).toContainText('1 of 1 sheet ready offline');
    await network.cut();
    await page.goto('/app/');
  };

  await test.step('the manager writes the sheet; a wrong file costs nothing', async () => {
    await shown(desk, 'sheet-create').click();
    await shown(desk, 'sheet-languages-fr').click();
    await shown(desk, 'field-title-en').fill('Tyre condition');
    await shown(desk, 'field-title-fr').fill('État des pneus');
    await shown(desk, 'field-body-en').fill(
      '## Look closely\n- **Both** sidewalls\n- <img src="/outside.png"> stays text',
    );
    await shown(desk, 'sheet-add-criterion').click();
    await shown(desk, 'field-criterion-0-en').fill('Cords are showing');

    await chooseFile(desk, 'sheet-add-file', {
      name: 'notes.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from('Just notes'),
    });
    await expect(shown(desk, 'sheet-upload-error')).toContainText('not a JPEG, PNG or WebP image, or a PDF');

    const files = desk.getByTestId('sheet-file');
    await chooseFile(desk, 'sheet-add-gallery', await image('green'));
    await files.nth(0).getByTestId('sheet-file-ok').click();
    await chooseFile(desk, 'sheet-add-file', await image('red'));
    await files.nth(1).getByTestId('sheet-file-nok').click();
    await files.nth(1).getByTestId('field-caption-en').fill('Worn to the cords');
    await chooseFile(desk, 'sheet-add-file', {
      name: 'Tyre rules.pdf',
      mimeType: 'application/pdf',
      buffer: samplePdf(['One millimetre', 'No cords']),
    });
    await expect(files).toHaveCount(3);
    await expect(shown(desk, 'sheet-translation-gaps')).toContainText(
      'Français: Explanation, Refusal criteria, Captions',
    );
    await expectAccessible(desk);
    await shown(desk, 'sheet-save').click();
    await expect(shown(desk, 'sheet-list-item')).toContainText('Tyre condition');
  });

  await test.step('and attaches it to a point', async () => {
    await desk.goto(`/app/templates/${fleet.template.id}?pointId=tyres`);
    await choose(desk, 'field-sheet', 'Tyre condition');
    await expectSaved(desk);
    await publish(desk);
    await desk.goto('/app/sheets');
  });

  const reportId = await test.step('the inspector reads all of it offline, after a reload', async () => {
    await signIn(page, org.inspector, 'sync');
    await syncThenGoOffline();
    await startInspection(page);
    await answer(page, 'lights', 'nok');
    await comment(page, 'lights', 'Left lamp out');

    await point(page, 'tyres').getByTestId('sheet-button').click();
    await panel.hover({ position: { x: 300, y: 20 } });
    await page.mouse.down();
    await page.mouse.move(512, 700, { steps: 10 });
    await page.mouse.up();
    await expect(panel, 'a drag closes the sheet').toHaveCount(0);

    await point(page, 'tyres').getByTestId('sheet-button').click();
    await expect(panel.getByRole('heading', { name: 'Look closely' })).toBeVisible();
    await screenshots(page, 'sheet');
    for (const text of ['<img src="/outside.png"> stays text', 'Cords are showing', 'Worn to the cords'])
      await expect(panel).toContainText(text);
    await expectColour(panel.getByTestId('sheet-figure-ok'), 'green');
    await expectAccessible(page);

    await panel.getByTestId('sheet-figure-nok').click();
    await expectColour(page.getByTestId('image-viewer'), 'red');
    await expectAccessible(page);
    await page.getByTestId('image-viewer-close').click();
    await panel.getByRole('button', { name: 'Tyre rules' }).click();
    await expect(page.getByTestId('pdf-page-2')).toHaveText('No cords');
    await page.getByTestId('pdf-viewer-close').click();

    await panel.getByTestId('sheet-language-fr').click();
    await expect(panel.getByTestId('sheet-title')).toHaveText('État des pneus');
    await panel.getByTestId('sheet-answer-ok').click();
    await expect(point(page, 'tyres').getByTestId('answer-ok')).toBeChecked();
    await expect(point(page, 'lights').getByTestId('nok-comment')).toHaveValue('Left lamp out');
    return finishInspection(page);
  });

  await test.step('the manager replaces an image with another of the same name', async () => {
    await shown(desk, 'sheet-edit').click();
    await desk.getByTestId('sheet-file-menu').nth(1).click();
    const uploaded = desk.waitForResponse('**/media');
    await chooseFile(desk, 'sheet-file-replace', await image('blue'));
    await uploaded;
    await shown(desk, 'sheet-save').click();
    await expect(shown(desk, 'sheet-list-item')).toContainText('Used by 1 point');
  });

  await test.step('a new inspection shows the new image offline, and the old report the old one', async () => {
    await network.restore();
    await expect(shown(page, 'inspection-state')).toHaveText(/Synced/);
    await page.goto('/app/sheets');
    await expect(shown(page, 'sheet-list-item')).toContainText('Changed');
    await page.goto('/app/sync');
    await syncThenGoOffline();
    await startInspection(page);
    await point(page, 'tyres').getByTestId('sheet-button').click();
    await expect(panel.getByTestId('sheet-changed')).toBeVisible();
    await expectColour(panel.getByTestId('sheet-figure-nok'), 'blue');

    await desk.goto(`/app/reports/${reportId}`);
    await shown(desk, 'open-sheet').click();
    await expect(desk.getByTestId('sheet-as-inspected')).toBeVisible();
    await expectColour(desk.getByTestId('sheet-figure-nok'), 'red');
  });
});

test('a sheet is written from a point, survives a reload, takes a report’s photo, and joins a colleague’s save', async ({
  page,
  org,
  fleet,
}) => {
  const { api } = org.manager;
  const stored = async () => (await api.sheets.list()).items[0]!;
  page.on('dialog', (dialog) => dialog.accept());

  await test.step('created from the picker, across a reload', async () => {
    await signIn(page, org.manager, `templates/${fleet.template.id}?pointId=tyres`);
    await shown(page, 'field-sheet').click();
    await page.getByTestId('option-create').click();
    await shown(page, 'field-regulation').fill('R54');
    await chooseFile(page, 'sheet-add-file', await image('green'));
    await shown(page, 'field-caption-en').fill('Good tread');
    await expectKept(page, 'Good tread');
    await page.goto('/app/sheets');
    await shown(page, 'sheet-resume').click();
    await expect(shown(page, 'field-title-en')).toHaveValue('Tyres');
    await expect(shown(page, 'field-caption-en')).toHaveValue('Good tread');

    await page.goto(`/app/templates/${fleet.template.id}?pointId=tyres`);
    await shown(page, 'field-sheet').click();
    await page.getByTestId('option-create').click();
    await expect(shown(page, 'sheet-restored')).toBeVisible();
    await shown(page, 'sheet-save').click();
    await expect(shown(page, 'field-sheet')).toContainText('Tyres');
    await expectSaved(page);
  });

  await test.step('a report’s photo is copied in, and moved first', async () => {
    const { id } = await submitInspection(org.inspector, fleet, { nok: ['lights'] });
    await page.goto(`/app/reports/${id}`);
    await page.getByTestId('copy-to-sheet').click();
    await page.getByTestId('option-sheet').getByRole('radio').click();
    await page.getByTestId('confirm-accept').click();
    await shown(page, 'sheet-file-up').nth(1).click();
    await shown(page, 'field-title-en').fill('Tread depth');
    await expectKept(page, 'Tread depth');
    await page.reload();
    await expect(shown(page, 'field-caption-en').nth(1)).toHaveValue('Good tread');
    await expect(shown(page, 'sheet-upload-error')).toHaveCount(0);
  });

  await test.step('only what both changed is asked about', async () => {
    const { id, mediaPaths } = await stored();
    await api.sheets.update({
      params: { id },
      body: { title: { en: 'Wear', fr: 'Usure' }, tags: ['tyres'] },
    });
    await shown(page, 'sheet-save').click();
    await expect(page.getByTestId('clash')).toContainText(/Title.*Tread depth.*Wear/);
    await page.getByTestId('keep-mine').click();
    await page.getByTestId('settle-clashes').click();
    await expect(shown(page, 'sheet-list-item')).toContainText('Tread depth');
    expect(await stored()).toMatchObject({
      title: { en: 'Tread depth', fr: 'Usure' },
      regulation: 'R54',
      tags: ['tyres'],
      mediaPaths: [expect.any(String), ...mediaPaths],
    });
  });

  await test.step('discarded changes are gone', async () => {
    await shown(page, 'sheet-edit').click();
    await shown(page, 'field-regulation').fill('Wrong');
    await shown(page, 'header-back').click();
    await page.getByTestId('confirm-accept').click();
    await shown(page, 'sheet-edit').click();
    await expect(shown(page, 'field-regulation')).toHaveValue('R54');
  });
});
