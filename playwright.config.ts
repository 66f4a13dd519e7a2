import { register } from 'node:module';
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

register('./e2e/support/json-imports.js', import.meta.url);

// Chromium would load its address bar's pop-ups and a spare process for each test, a quarter of the run.
const UNUSED_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess'];
// Only the last --disable-features counts, so ours repeats Playwright's.
const PLAYWRIGHT_DISABLES = [
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'HttpsFirstBalancedModeAutoEnable',
  'LensOverlay',
  'MediaRouter',
  'PaintHolding',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'TcpPortRandomizationWin',
  'OptimizationHints',
  'NetworkTimeServiceQuerying',
  'AimEnabled',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'e2e',
  // WebKit's driver exists only for Linux. Elsewhere `npm test` says that these did not run.
  testIgnore: process.platform === 'linux' ? [] : 'engines.spec.ts',
  globalSetup: `${import.meta.dirname}/e2e/support/global-setup.ts`,
  outputDir: `${import.meta.dirname}/test-results`,
  fullyParallel: true,
  forbidOnly: true,
  // Each worker runs a server and a browser.
  workers: Math.min(4, Math.max(1, availableParallelism() >> 1)),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    // Playwright's default, the headless shell, has no camera.
    channel: 'chromium',
    viewport: { width: 1024, height: 768 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: 49.4765, longitude: 0.1842 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || undefined,
      args: [
        '--use-fake-device-for-media-stream',
        `--disable-features=${[...PLAYWRIGHT_DISABLES, ...UNUSED_FEATURES].join()}`,
      ],
    },
  },
});
