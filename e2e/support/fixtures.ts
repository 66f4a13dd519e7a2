import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { openLink, type Link } from './link';
import { createOrg, type Account, type Org } from './organisation';
import { signIn } from './pages';
import { seedFleet, type Fleet } from './seed';
import { startServerProcess, type Server } from './server';

interface Fixtures {
  /** A fresh organisation, with no master data. */
  org: Org;
  /** Master data and a published template in `org`. */
  fleet: Fleet;
  link: Link;
  /** Airplane mode for `page`. `link` alone cuts the wire while the browser still believes that it is online. */
  network: { cut(): Promise<void>; restore(): Promise<void> };
  /** Another person's browser, signed in, on a network that stays up. */
  openAs: (account: Account, path?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** Fails the test on an uncaught error or a breach of the content security policy. */
  watch: (context: BrowserContext) => void;
}

/** For browsers that never go offline, and so need not spend seconds storing the app. */
export const ONLINE_ONLY = { serviceWorkers: 'block' } as const;

export const test = base.extend<Fixtures, { server: Server }>({
  server: [
    async ({}, use) => {
      const server = await startServerProcess();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  org: async ({ server }, use) => use(await createOrg(server)),
  fleet: async ({ org }, use) => use(await seedFleet(org)),
  link: async ({ server }, use) => {
    const link = await openLink(server.url);
    await use(link);
    link.close();
  },
  baseURL: ({ link }, use) => use(link.url),
  watch: async ({}, use) => {
    const faults: string[] = [];
    await use((context) => {
      context.on('weberror', (fault) => faults.push(fault.error().stack ?? fault.error().message));
      context.on('console', (message) => {
        if (
          message.type() === 'error' &&
          !/^(Failed to load resource|WebSocket connection)/.test(message.text())
        )
          faults.push(message.text());
      });
    });
    expect(faults).toEqual([]);
  },
  context: async ({ context, watch }, use) => {
    watch(context);
    await use(context);
  },
  network: ({ page, context, link }, use) =>
    use({
      async cut() {
        // The app takes control of the page once all of it is stored for offline use.
        await page.waitForFunction(() => navigator.serviceWorker.controller, undefined, { timeout: 60_000 });
        link.cut();
        await context.setOffline(true);
      },
      async restore() {
        link.restore();
        await context.setOffline(false);
      },
    }),
  openAs: async ({ browser, server, watch }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (account, path, options) => {
      const context = await browser.newContext({ baseURL: server.url, ...ONLINE_ONLY, ...options });
      contexts.push(context);
      watch(context);
      const page = await context.newPage();
      await signIn(page, account, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
