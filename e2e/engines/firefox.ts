import { launch } from 'puppeteer-core';
import { programFrom, WINDOW, type Engine } from './engine';

/** The system's own Firefox, over WebDriver BiDi, since Debian has no geckodriver for Selenium, and Playwright needs a build of its own. */
export async function openFirefox(proxyPort: number): Promise<Engine> {
  const browser = await launch({
    browser: 'firefox',
    executablePath: programFrom('firefox-esr'),
    defaultViewport: WINDOW,
    timeout: 90_000,
    extraPrefsFirefox: {
      'media.navigator.streams.fake': true,
      'media.navigator.permission.disabled': true,
      'geo.enabled': false,
      'network.dns.disabled': true,
      'network.proxy.type': 1,
      'network.proxy.http': '127.0.0.1',
      'network.proxy.http_port': proxyPort,
      'network.proxy.ssl': '127.0.0.1',
      'network.proxy.ssl_port': proxyPort,
      'network.proxy.allow_bypass': false,
      'network.proxy.failover_direct': false,
    },
  });
  const page = await browser.newPage();
  return {
    goto: (url) => page.goto(url),
    evaluate: (script, argument = '') => page.evaluate(script, argument),
    async press([first, ...rest]) {
      await page.mouse.move(first.x, first.y);
      await page.mouse.down();
      for (const { x, y } of rest) await page.mouse.move(x, y);
      await page.mouse.up();
    },
    type: (text) => page.keyboard.type(text),
    screenshot: () => page.screenshot(),
    close: () => browser.close(),
  };
}
