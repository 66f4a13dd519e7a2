import { expect, type Locator, type Page } from '@playwright/test';

/** Drags through points given as fractions of the element's width and height. */
export async function drag(surface: Locator, ...points: [number, number][]) {
  const { mouse } = surface.page();
  await surface.hover();
  const box = (await surface.boundingBox())!;
  for (const [index, [x, y]] of points.entries()) {
    await mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: index === 0 ? 1 : 4 });
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}

/** Once the camera is open. */
export async function takePhoto(page: Page) {
  await page.getByTestId('camera-shutter').click();
  await expect(page.getByTestId('camera')).toHaveCount(0);
}

/** Once the annotator is open: draws an arrow that points to the top left, and saves. */
export async function drawArrow(page: Page) {
  await drag(page.getByTestId('annotator-canvas'), [0.4, 0.4], [0.1, 0.1]);
  await page.getByTestId('annotator-save').click();
  await expect(page.getByTestId('annotator')).toHaveCount(0);
}

/** Once the signature pad is open. */
export async function sign(page: Page) {
  await drag(page.getByTestId('signature-pad'), [0.2, 0.7], [0.35, 0.3], [0.5, 0.7], [0.8, 0.4]);
  await page.getByTestId('signature-save').click();
  await expect(page.getByTestId('signature')).toHaveCount(0);
}
