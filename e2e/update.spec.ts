import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, shown, signIn } from './support';
import { answer, finishInspection, point, startInspection } from './support/inspection';
import { startServerProcess } from './support/server';

// A server of its own, on a copy of the app that the test can replace.
const test = base.extend<object, { appFolder: string }>({
  appFolder: [
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'loadgate-app-'));
      const filter = (path: string) => !/service-worker\.js\.|\.map$/.test(path);
      await cp(join(import.meta.dirname, '../apps/mobile/dist/web'), folder, { recursive: true, filter });
      await use(folder);
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ appFolder }, use) => {
      const server = await startServerProcess({ WEB_APP_DIR: appFolder });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

/** As a build would: a changed page, and a service worker that lists it under a new revision. */
async function release(folder: string, name: string) {
  const edit = async (file: string, pattern: RegExp, text: string) =>
    writeFile(join(folder, file), (await readFile(join(folder, file), 'utf8')).replace(pattern, text));
  await edit('index.html', /<body[^>]*>/, `<body data-release="${name}">`);
  await edit('service-worker.js', /(?<=url:"index\.html",revision:")\w+/, name);
}

test('a new release reaches an open browser once it rests on Home alone, and unsent work is kept', async ({
  page,
  context,
  org,
  fleet: _fleet,
  appFolder,
  network,
}) => {
  const isWaiting = () => page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting);
  async function leaveUntouched() {
    for (let checks = 0; checks < 2; checks++) await page.clock.fastForward('05:00');
  }
  await page.clock.install();
  await signIn(page, org.inspector);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.route('**/inspections', (route) => route.abort());
  await startInspection(page);
  for (const key of ['tyres', 'lights']) await answer(page, key, 'ok');
  const id = await finishInspection(page);
  await startInspection(page);
  await answer(page, 'tyres', 'ok');

  await release(appFolder, 'second');
  await leaveUntouched();
  await expect.poll(isWaiting).toBe(true);
  await network.cut();
  await leaveUntouched();
  const other = await context.newPage();
  await other.goto('/app/');
  await expect(shown(other, 'draft')).toBeVisible();
  await page.bringToFront();
  await answer(page, 'lights', 'ok');
  expect(await isWaiting()).toBe(true);
  await other.close();

  await page.goBack();
  await page.goBack();
  await expect(shown(page, 'home-screen')).toBeVisible();
  await leaveUntouched();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'second');
  await expect(shown(page, 'count-pending')).toContainText('1');
  await shown(page, 'draft').click();
  await expect(point(page, 'lights').getByTestId('answer-ok')).toBeChecked();

  await context.unrouteAll();
  await network.restore();
  const received = async () => (await org.manager.api.reports.list({ query: {} })).items;
  await expect.poll(received).toMatchObject([{ id }]);

  await release(appFolder, 'third');
  await page.reload();
  await expect.poll(isWaiting).toBe(true);
  await page.reload({ waitUntil: 'commit' });
  await expect(page.locator('body')).toHaveAttribute('data-release', 'third');
});
