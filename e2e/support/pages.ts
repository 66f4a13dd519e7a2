import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** The element with this test id on the screen in view. Screens lower in the stack stay in the page, hidden. */
export const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

export async function submitSignIn(page: Page, { email, password }: { email: string; password: string }) {
  await shown(page, 'field-email').fill(email);
  await shown(page, 'field-password').fill(password);
  await shown(page, 'sign-in').click();
}

/** Opens `/app/<path>` and signs in. */
export async function signIn(page: Page, account: { email: string; password: string }, path = '') {
  await page.goto(`/app/${path}`);
  await submitSignIn(page, account);
  await expect(page.getByTestId('sign-in-screen')).toHaveCount(0);
}

/** Picks from a select by the start of the option's text. */
export async function choose(page: Page, selectTestId: string, option: string) {
  await shown(page, selectTestId).click();
  const sheet = page.getByTestId('option-sheet');
  await sheet.getByRole('radio').or(sheet.getByRole('checkbox')).filter({ hasText: option }).first().click();
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(
    violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
    ),
  ).toEqual([]);
}

const SIZES = {
  phone: { width: 360, height: 740 },
  tablet: { width: 1024, height: 768 },
  desktop: { width: 1440, height: 900 },
};

/** Saves the page at each size under SCREENSHOT_DIR, and does nothing without that setting. */
export async function screenshots(page: Page, name: string) {
  const folder = process.env.SCREENSHOT_DIR;
  if (!folder) return;
  const original = page.viewportSize()!;
  for (const [label, size] of Object.entries(SIZES)) {
    await page.setViewportSize(size);
    await page.evaluate(() => new Promise((done) => setTimeout(() => requestAnimationFrame(done), 250)));
    await page.screenshot({ path: `${folder}/${name}-${label}.png` });
  }
  await page.setViewportSize(original);
}
