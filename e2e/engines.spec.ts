import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { openDeadEnd } from './engines/engine';
import { openFirefox } from './engines/firefox';
import { userOf, type User } from './engines/user';
import { openWebKit } from './engines/webkit';
import { createOrg, seedFleet } from './support';
import { startServerProcess, type Server } from './support/server';

const ENGINES = { WebKit: openWebKit, Firefox: openFirefox };

const test = base.extend<{
  engine: keyof typeof ENGINES;
  user: User;
  /** It starts again at the same address, with the same data. */
  server: Server & { start(): Promise<void> };
}>({
  engine: ['WebKit', { option: true }],
  user: async ({ engine }, use, info) => {
    const deadEnd = await openDeadEnd();
    const browser = await ENGINES[engine](deadEnd.port);
    const user = userOf(browser);
    await use(user);
    try {
      if (info.status !== 'passed') await user.screenshot(info.outputPath('failure.png'));
      expect(await user.faults()).toBe('');
    } finally {
      await browser.close();
      deadEnd.close();
    }
  },
  server: async ({}, use) => {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'loadgate-engines-'));
    let running = await startServerProcess({ DATA_DIR });
    const PORT = new URL(running.url).port;
    await use({
      ...running,
      stop: () => running.stop(),
      start: async () => void (running = await startServerProcess({ DATA_DIR, PORT })),
    });
    await running.stop();
    await rm(DATA_DIR, { recursive: true, force: true });
  },
});

test.setTimeout(300_000);

async function choose(user: User, field: string, text: string) {
  await user.tap(field);
  await user.type('option-search', text);
  await user.tap('option-sheet [role=radio]');
  await user.sees(field, text);
}

async function sign(user: User, signer: string) {
  await user.tap(signer);
  await user.drag('signature-pad', [0.2, 0.7], [0.35, 0.3], [0.5, 0.7], [0.8, 0.4]);
  await user.tap('signature-save');
  await user.seesNo('signature');
}

for (const engine of ['WebKit', 'Firefox'] as const) {
  test.describe(engine, () => {
    test.use({ engine });

    test('a truck refused while the server is stopped arrives with its photo and signatures once it is started', async ({
      server,
      user,
    }) => {
      const picture = (name: string) =>
        process.env.SCREENSHOT_DIR && user.screenshot(`${process.env.SCREENSHOT_DIR}/${engine}-${name}.png`);
      const org = await createOrg(server);
      await seedFleet(org);

      await user.open(`${server.url}/app/`);
      await user.type('field-email', org.inspector.email);
      await user.type('field-password', org.inspector.password);
      await user.tap('sign-in');
      await user.sees('install-notice', 'may erase');
      await picture('home');
      await user.tap('new-inspection');
      await choose(user, 'field-vehicle', 'AB-123-CD');
      // The app takes control of the page once all of it is stored for offline use.
      await user.waitsFor(() => !!navigator.serviceWorker.controller);
      await server.stop();

      await choose(user, 'field-driver', 'Dan Driver');
      await picture('details');
      await user.tap('to-points');
      await user.tap('point-tyres answer-nok');
      await user.type('point-tyres nok-comment', 'Cord showing');
      await user.tap('point-tyres add-photo');
      await user.tap('camera-shutter');
      await user.drag('annotator-canvas', [0.5, 0.5], [0.4, 0.4], [0.3, 0.3], [0.2, 0.2]);
      await picture('annotator');
      await user.tap('annotator-save');
      await user.seesNo('annotator');
      await user.tap('point-lights answer-ok');
      await user.sees('point-lights [data-testid=answer-ok][aria-checked=true]');
      await picture('points');
      await user.tap('to-conclusion');
      await sign(user, 'sign-inspector');
      await sign(user, 'sign-driver');
      await picture('conclusion');
      await user.tap('submit-inspection');
      await user.sees('refusal', 'Cord showing');
      await picture('refusal');

      await user.open(`${server.url}/app/`);
      await user.sees('count-pending', '1');
      await user.sees('install-notice', 'Unsent work could be erased');
      await picture('waiting');

      await user.tap('count-pending');
      await user.sees('oldest-upload');
      await user.tap('header-back');

      await server.start();
      await user.sees('inspection-state', 'Synced');
      const { items } = await org.manager.api.reports.list();
      expect(items).toMatchObject([{ result: 'fail' }]);
      expect(await org.manager.api.reports.get({ params: { id: items[0].id } })).toMatchObject({
        photos: [{ originalPath: expect.any(String), annotatedPath: expect.any(String) }],
        signatures: [{}, {}],
        missingMedia: [],
        lostMedia: [],
      });

      await user.tap('todays-inspection');
      await user.sees('finding', 'Cord showing');
      await user.seesImages(3);
      await picture('report');
      await user.tap('open-pdf');
      await user.sees('pdf-page-1', 'Cord showing');
      await picture('pdf');
    });
  });
}
