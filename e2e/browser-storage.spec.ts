import { devices, type Page } from '@playwright/test';
import { expect, expectAccessible, ONLINE_ONLY, screenshots, shown, signIn, test } from './support';
import {
  answer,
  goToConclusion,
  inspectionId,
  reportDefect,
  signBoth,
  startInspection,
} from './support/inspection';

const MAC_SAFARI = devices['Desktop Safari'].userAgent;

test.use(ONLINE_ONLY);
test.beforeEach(({ fleet }) => fleet);

/** Home is drawn, and the browser's answers about its storage are in. */
async function expectNoNotice(page: Page) {
  await expect(shown(page, 'new-inspection')).toBeVisible();
  await page.evaluate(async () => {
    await navigator.storage.persisted();
    await navigator.storage.persist();
    await new Promise(requestAnimationFrame);
  });
  await expect(shown(page, 'install-notice')).toHaveCount(0);
}

test('a photo and signatures stored as Blobs, as 0.1.0 and 0.2.0 did, are shown and sent', async ({
  page,
  org,
}) => {
  await signIn(page, org.inspector);
  await startInspection(page);
  await reportDefect(page, 'lights');
  await answer(page, 'tyres', 'ok');
  await goToConclusion(page);
  await signBoth(page);
  const id = inspectionId(page);

  const rewritten = await page.evaluate(async () => {
    const done = (request, event = 'success') =>
      new Promise((resolve) => request.addEventListener(event, () => resolve(request.result)));
    const transaction = (await done(indexedDB.open('loadgate-files'))).transaction('values', 'readwrite');
    const values = transaction.objectStore('values');
    const paths = (await done(values.getAllKeys())).filter((key) => !key.endsWith('/bytes'));
    for (const path of paths) {
      const { type } = await done(values.get(path));
      values.put(new Blob([await done(values.get(`${path}/bytes`))], { type }), path);
      values.delete(`${path}/bytes`);
    }
    await done(transaction, 'complete');
    return paths.length;
  });
  expect(rewritten).toBeGreaterThanOrEqual(3);
  await page.reload();

  await expect(shown(page, 'sign-driver').locator('img')).toHaveJSProperty('complete', true);
  await shown(page, 'submit-inspection').click();
  await shown(page, 'pass-done').click();
  await expect(shown(page, 'inspection-state')).toContainText('Synced');
  expect(await org.manager.api.reports.get({ params: { id } })).toMatchObject({
    photos: [{}],
    signatures: [{}, {}],
    missingMedia: [],
    lostMedia: [],
  });
});

test.describe('on an iPad', () => {
  test.use({ userAgent: MAC_SAFARI });

  test('Home leads to the Home Screen, and asks for waiting work to be sent first', async ({ page, org }) => {
    await page.addInitScript(() => Object.defineProperty(navigator, 'maxTouchPoints', { value: 5 }));
    await signIn(page, org.inspector);
    await expect(shown(page, 'install-notice')).toContainText('Install Loadgate before you inspect');
    await expectAccessible(page);
    await screenshots(page, 'install-notice');
    await shown(page, 'install-how').click();
    await expect(shown(page, 'install-sheet')).toContainText('Add to Home Screen');
    await expect(shown(page, 'install-send-first')).toHaveCount(0);
    await page.keyboard.press('Escape');

    await startInspection(page);
    await answer(page, 'tyres', 'ok');
    await page.goto('/app/');
    await expect(shown(page, 'install-notice')).toContainText('Unsent work could be erased');
    await shown(page, 'install-how').click();
    await expect(shown(page, 'install-send-first')).toBeVisible();
    await expectAccessible(page);
    await screenshots(page, 'install-steps');
  });
});

test.describe('in Firefox', () => {
  test.use({ userAgent: devices['Desktop Firefox'].userAgent });

  test('the notice stays while its question is unanswered, and goes once storage is allowed', async ({
    page,
    org,
  }) => {
    await page.addInitScript(() => {
      let asked = 0;
      navigator.storage.persist = () => (++asked > 1 ? Promise.resolve(true) : new Promise(() => {}));
    });
    await signIn(page, org.inspector);
    await shown(page, 'install-how').click();
    await screenshots(page, 'install-firefox');
    await shown(page, 'install-ask').click();
    await expect(page.getByTestId('install-sheet')).toHaveCount(0);
    await expectNoNotice(page);
  });
});

test('the installed app shows no notice, even where the browser promises nothing', async ({ page, org }) => {
  await page.addInitScript(() => {
    const ask = matchMedia;
    window.matchMedia = (query) => ask(query === '(display-mode: standalone)' ? 'all' : query);
  });
  await signIn(page, org.inspector);
  await expectNoNotice(page);
});

test('a manager is warned only once there is work to lose', async ({ page, org }) => {
  await signIn(page, org.manager);
  await expectNoNotice(page);
  await startInspection(page);
  await answer(page, 'tyres', 'ok');
  await page.goto('/app/');
  await expect(shown(page, 'install-notice')).toContainText('Unsent work could be erased');
});
