import { ensureChromium, ensureWebKitAndFirefox } from './support/browser';
import { buildServer, buildWebApp } from './support/builds';
import { announce, run } from './support/commands';

export async function main(): Promise<void> {
  ensureChromium();
  ensureWebKitAndFirefox();
  await buildServer();
  await buildWebApp();

  announce('Rules, queue and server');
  run('vitest', ['run']);
  announce('The app under the iOS and Android presets');
  run('npm', ['run', '-s', 'test', '--', '--maxWorkers=2'], 'apps/mobile');
  announce('The app in Chromium, WebKit and Firefox, against the real server');
  run('playwright', ['test']);
}
