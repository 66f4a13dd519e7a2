import { expect, type Page } from '@playwright/test';
import { drawArrow, sign, takePhoto } from './media';
import { choose, shown } from './pages';

interface Details {
  plate?: string;
  trailer?: string;
  driver?: string;
  product?: string;
  template?: string;
  depot?: string;
}

export async function searchAndChoose(page: Page, field: string, text: string) {
  await shown(page, field).click();
  await page.getByTestId('option-search').fill(text);
  await page.getByTestId('option-sheet').getByRole('radio').filter({ hasText: text }).first().click();
}

/** On Step 1: makes the given choices and leaves the rest as prefilled. */
export async function fillDetails(page: Page, { plate, trailer, driver, product, template, depot }: Details) {
  if (plate) await searchAndChoose(page, 'field-vehicle', plate);
  if (trailer) await searchAndChoose(page, 'field-trailer', trailer);
  if (driver) await searchAndChoose(page, 'field-driver', driver);
  if (product) await choose(page, 'field-product', product);
  if (template) await choose(page, 'field-template', template);
  if (depot) await choose(page, 'field-depot', depot);
}

export async function goToPoints(page: Page) {
  await shown(page, 'to-points').click();
  await expect(shown(page, 'control-points')).toBeVisible();
}

/** From Home to Step 2. The defaults are the truck and driver of `seedFleet`. */
export async function startInspection(page: Page, details: Details = {}) {
  await shown(page, 'new-inspection').click();
  await fillDetails(page, { plate: 'AB-123-CD', driver: 'Dan Driver', ...details });
  await goToPoints(page);
}

/** A card of Step 2, by answer key: `tyres`, or `seal|vehicle.2` in a repeat. Only cards near the view exist. */
export const point = (page: Page, key: string) => shown(page, `point-${key}`);

/** The list leads on to the next point a frame after an answer, and takes no tap while it moves. */
export const afterNextFrame = (page: Page) =>
  page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))));

/** `choice` is `ok`, `nok`, `na`, or `option-<id>`. */
export async function answer(page: Page, key: string, choice: string) {
  const button = point(page, key).getByTestId(`answer-${choice}`);
  await button.click();
  await expect(button).toBeChecked();
  await afterNextFrame(page);
}

/** A number, a text, or a date as `YYYY-MM-DD`. */
export const enter = (page: Page, key: string, text: string) =>
  point(page, key).getByTestId('answer-input').fill(text);

export const comment = (page: Page, key: string, text: string) =>
  point(page, key).getByTestId('nok-comment').fill(text);

export async function addPhoto(page: Page, key: string, { arrow = false } = {}) {
  await point(page, key).getByTestId('add-photo').click();
  await takePhoto(page);
  if (arrow) await drawArrow(page);
  else await page.getByTestId('annotator-close').click();
}

/** NOK, with all that a critical point needs. */
export async function reportDefect(
  page: Page,
  key: string,
  text = 'Cord showing',
  options = { arrow: false },
) {
  await answer(page, key, 'nok');
  await comment(page, key, text);
  await addPhoto(page, key, options);
}

export async function goToConclusion(page: Page) {
  await shown(page, 'to-conclusion').click();
  await expect(shown(page, 'step-conclusion')).toBeVisible();
}

export async function signBoth(page: Page) {
  for (const signer of ['sign-inspector', 'sign-driver']) {
    await shown(page, signer).click();
    await sign(page);
  }
}

/** The id of the draft that is open at Step 2 or 3, which its report will have too. */
export const inspectionId = (page: Page) => /inspection\/([\w-]{36})/.exec(page.url())![1]!;

/** From Step 2: signs and submits, and gives the id. It ends on the `refusal` screen or on the `pass`. */
export async function signAndSubmit(page: Page) {
  await goToConclusion(page);
  await signBoth(page);
  const id = inspectionId(page);
  await shown(page, 'submit-inspection').click();
  await expect(shown(page, 'refusal').or(shown(page, 'pass'))).toBeVisible();
  return id;
}

export async function closePass(page: Page) {
  await shown(page, 'pass-done').click();
  await expect(shown(page, 'home-screen')).toBeVisible();
}

/** The same, but a clearance goes on to Home. */
export async function finishInspection(page: Page) {
  const id = await signAndSubmit(page);
  if (await shown(page, 'pass').isVisible()) await closePass(page);
  return id;
}
