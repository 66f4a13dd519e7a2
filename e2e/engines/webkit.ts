import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { WebDriver } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http/index.js';
import { freePort } from '../../scripts/support/postgres';
import { programFrom, WINDOW, type Engine } from './engine';

/** The browser that comes with the driver, in the library folder of this machine's architecture. */
const miniBrowser = () =>
  readdirSync('/usr/lib')
    .map((architecture) => `/usr/lib/${architecture}/webkit2gtk-4.1/MiniBrowser`)
    .find(existsSync);

/** WebKitGTK has no headless mode. */
async function startDisplay() {
  const screen = spawn(
    programFrom('xvfb'),
    ['-displayfd', '1', '-screen', '0', '1280x1024x24', '-nolisten', 'tcp'],
    {
      stdio: ['ignore', 'pipe', 'ignore'],
    },
  );
  const [number] = await once(screen.stdout, 'data');
  return { screen, DISPLAY: `:${String(number).trim()}` };
}

/** Safari's engine. A WebDriver session is a private window, and Debian's build has no `navigator.storage`. */
export async function openWebKit(proxyPort: number): Promise<Engine> {
  const program = programFrom('webkit2gtk-driver');
  const { screen, DISPLAY } = await startDisplay();
  const HOME = await mkdtemp(join(tmpdir(), 'loadgate-webkit-'));
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const server = spawn(program, [`--port=${port}`, '--host=127.0.0.1'], {
    stdio: 'ignore',
    // In a group of its own, so that the browser's processes can be ended with it.
    detached: true,
    env: {
      PATH: process.env.PATH,
      HOME,
      DISPLAY,
      LANG: 'C.UTF-8',
      // Keeps it from the desktop's services, such as location, which would go online for it.
      DBUS_SESSION_BUS_ADDRESS: 'disabled:',
      DBUS_SYSTEM_BUS_ADDRESS: 'disabled:',
    },
  });
  async function close() {
    process.kill(-server.pid!, 'SIGKILL');
    screen.kill();
    await rm(HOME, { recursive: true, force: true, maxRetries: 5 });
  }

  let driver: WebDriver;
  try {
    await expect(() => fetch(`${url}/status`)).toPass({ timeout: 30_000 });
    driver = WebDriver.createSession(new Executor(new HttpClient(url)), {
      proxy: {
        proxyType: 'manual',
        httpProxy: `127.0.0.1:${proxyPort}`,
        sslProxy: `127.0.0.1:${proxyPort}`,
        noProxy: ['127.0.0.1'],
      },
      'webkitgtk:browserOptions': {
        binary: miniBrowser(),
        args: ['--automation', '--enable-media-stream=true', '--enable-mock-capture-devices=true'],
      },
    });
    await driver.manage().window().setRect(WINDOW);
  } catch (error) {
    await close();
    throw error;
  }

  return {
    goto: (address) => driver.get(address),
    evaluate: (script, argument = '') => driver.executeScript(script, argument),
    press([first, ...rest]) {
      const actions = driver
        .actions({ async: true })
        .move({ ...first, duration: 0 })
        .press();
      for (const point of rest) actions.move({ ...point, duration: 20 });
      return actions.release().perform();
    },
    type: (text) => driver.switchTo().activeElement().sendKeys(text),
    screenshot: async () => Buffer.from(await driver.takeScreenshot(), 'base64'),
    close,
  };
}
