import type { Page } from '@playwright/test';
import { pdfContents } from '../apps/server/src/testing/pdf-contents';
import { expect, expectAccessible, ONLINE_ONLY, screenshots, shown, signIn, test } from './support';
import {
  addPhoto,
  answer,
  closePass,
  finishInspection,
  goToConclusion,
  inspectionId,
  reportDefect,
  signAndSubmit,
  signBoth,
  startInspection,
} from './support/inspection';
import { openLink } from './support/link';
import {
  film,
  installCanvasCamera,
  launchWithCamera,
  pictureOfCode,
  scan,
  waitForKey,
} from './support/scanner';
import { publishTemplate, submitInspection } from './support/seed';

async function passAllPoints(page: Page) {
  await startInspection(page, { product: 'Diesel' });
  for (const key of ['tyres', 'lights']) await answer(page, key, 'ok');
}

async function type(page: Page, text: string) {
  await shown(page, 'pass-text').fill(text);
  await shown(page, 'pass-text').press('Enter');
}

/** What the printer would get. */
async function printSlip(page: Page, name: string) {
  await page.evaluate(() => void (window.print = () => undefined));
  await shown(page, 'print-slip').click();
  const folder = process.env.SCREENSHOT_DIR;
  const bytes = await page.pdf({ format: 'A4', path: folder && `${folder}/${name}.pdf` });
  return { ...(await pdfContents(new Uint8Array(bytes))), pages: bytes.toString().match(/\/Type \/Page\b/g) };
}

test('with two tablets offline, a refused truck gets a pass only after its repair, and loads once', async ({
  page: gate,
  org,
  server,
  fleet: _fleet,
  network,
  launchOptions,
  watch,
}, testInfo) => {
  const horn = { id: 'horn', label: { en: 'Horn' }, type: 'okNokNa' } as const;
  await publishTemplate(org, {
    name: 'Short',
    sections: [{ id: 'cab', title: { en: 'Cab' }, points: [horn] }],
  });
  await signIn(gate, org.inspector);
  await waitForKey(gate);
  const camera = testInfo.outputPath('camera.mjpeg');
  await film(gate, camera);
  await using browser = await launchWithCamera(launchOptions, camera);
  const bayLink = await openLink(server.url);
  browser.on('disconnected', bayLink.close);
  const bay = await (await browser.newContext({ baseURL: bayLink.url })).newPage();
  watch(bay.context());
  await signIn(bay, await org.addUser('inspector', { displayName: 'Bay Hand' }));
  await waitForKey(bay);

  await network.cut();
  await bay.waitForFunction(() => navigator.serviceWorker.controller, undefined, { timeout: 60_000 });
  bayLink.cut();
  await bay.context().setOffline(true);
  await bay.reload();

  await startInspection(gate, { product: 'Diesel', template: 'Walk-around' });
  await reportDefect(gate, 'tyres');
  await answer(gate, 'lights', 'ok');
  await finishInspection(gate);
  await shown(gate, 'refusal-done').click();

  await startInspection(gate, { product: 'Diesel', template: 'Short' });
  const card = await gate.getByTestId(/^point-@recheck/).getAttribute('data-testid');
  const recheck = card!.slice('point-'.length);
  await answer(gate, 'horn', 'ok');
  await goToConclusion(gate);
  await expect(shown(gate, 'verdict')).not.toContainText('Cleared');
  await shown(gate, 'blocker-unanswered').click();
  await answer(gate, recheck, 'nok');
  await expect(shown(gate, 'running-result')).toContainText('Do not load');
  await answer(gate, recheck, 'ok');
  await addPhoto(gate, recheck);
  await goToConclusion(gate);
  await shown(gate, 'order-number').fill('PO-7741');
  await signBoth(gate);
  const id = inspectionId(gate);
  await shown(gate, 'submit-inspection').click();
  await expect(shown(gate, 'pass')).toContainText(/Cleared to load.*AB-123-CD.*Diesel.*PO-7741/s);
  const number = /\d{4}-\d{4}/.exec((await shown(gate, 'pass-number').textContent())!)![0];
  await screenshots(gate, 'pass');
  await expectAccessible(gate);
  const slip = await printSlip(gate, 'pass-slip');
  expect(slip.text).toMatch(new RegExp(`Cleared to load.*AB-123-CD.*${number}.*PO-7741`, 's'));
  expect(slip.text).not.toContain('Done');
  expect(slip.pages).toHaveLength(1);

  // From here on, the gate's screen stays in front of the bay's camera.
  await film(gate, camera);
  await shown(bay, 'check-pass').click();
  await expect(shown(bay, 'verdict')).toContainText(/Cleared to load.*AB-123-CD/s);
  await expect(shown(bay, 'knowledge-age')).toBeVisible();
  await screenshots(bay, 'check-pass-good');
  await expectAccessible(bay);
  await shown(bay, 'mark-loaded').dblclick();
  await expect(shown(bay, 'verdict')).toContainText('Marked as loaded');
  await shown(bay, 'next-truck').click();
  await expect(shown(bay, 'verdict')).toContainText(/Do not load.*already used/s);
  await expect(shown(bay, 'mark-loaded')).toHaveCount(0);
  await screenshots(bay, 'check-pass-used');

  await network.restore();
  bayLink.restore();
  await bay.context().setOffline(false);
  await expect(shown(gate, 'verdict')).toContainText('already used');
  await expect(shown(gate, 'qr-code')).toHaveCount(0);
  await closePass(gate);
  await expect(shown(gate, 'inspection-state')).toHaveText([/Synced/, /Synced/]);
  await expect
    .poll(async () => (await org.manager.api.actions.list()).items)
    .toMatchObject([{ status: 'done' }]);
  await shown(bay, 'next-truck').click();
  await expect(shown(bay, 'verdict')).toContainText('already used');
  await expect(shown(bay, 'knowledge-age')).toHaveCount(0);
  const pdf = await org.manager.api.reports.pdf({ params: { id } });
  expect((await pdfContents(pdf.bytes)).text).toContain(number);
});

test.describe(() => {
  test.use(ONLINE_ONLY);

  test('a foreign code is red, a pass opens again from Home and its report, and a later refusal turns it red', async ({
    page,
    org,
    fleet,
  }) => {
    await installCanvasCamera(page);
    await signIn(page, org.inspector);
    await shown(page, 'check-pass').click();
    await screenshots(page, 'check-pass');
    await expectAccessible(page);
    await scan(page, pictureOfCode('https://example.test/menu'));
    await expect(shown(page, 'verdict')).toContainText(/Do not load.*damaged, or not a pass/s);
    await shown(page, 'next-truck').click();
    await shown(page, 'header-back').click();

    await passAllPoints(page);
    await signAndSubmit(page);
    await closePass(page);
    await shown(page, 'todays-pass').click();
    await shown(page, 'open-report').click();
    await shown(page, 'open-pass').click();
    await expect(shown(page, 'qr-code')).toBeVisible();

    await submitInspection(org.manager, fleet, { nok: ['tyres'] });
    await expect(shown(page, 'verdict')).toContainText('Do not load');
    await expect(shown(page, 'print-slip')).toHaveCount(0);
  });

  test('with no camera, a pass is found by its plate, and a refusal prints on one page', async ({
    page,
    context,
    org,
    fleet,
  }) => {
    await submitInspection(org.manager, fleet);
    await context.clearPermissions();
    await context.grantPermissions(['geolocation']);
    await signIn(page, org.inspector, 'check-pass');
    await expect(shown(page, 'scanner-denied')).toContainText('Type instead');
    await type(page, 'ab 123 cd');
    await expect(shown(page, 'verdict')).toContainText('Cleared to load');
    await shown(page, 'next-truck').click();
    await type(page, 'ZZ-999-ZZ');
    await expect(shown(page, 'verdict')).toContainText(/Do not load.*No pass was found/s);

    await context.grantPermissions(['camera']);
    await page.goto('/app/');
    await startInspection(page);
    await reportDefect(page, 'tyres', '<b>Cord</b> showing');
    await answer(page, 'lights', 'ok');
    await finishInspection(page);
    const slip = await printSlip(page, 'refusal-slip');
    expect(slip.text).toMatch(/Do not load.*AB-123-CD.*Tyres.*<b>Cord<\/b> showing/s);
    expect(slip.pages).toHaveLength(1);
  });
});
