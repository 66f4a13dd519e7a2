import { expect, type Page } from '@playwright/test';
import { shown } from './pages';

/** From the template list to the editor of an empty template. */
export async function createTemplate(page: Page, name: string) {
  await shown(page, 'blank-template').click();
  await shown(page, 'field-name').fill(name);
  await shown(page, 'create-template').click();
  await expect(shown(page, 'template-editor')).toBeVisible();
  return /templates\/([\w-]{36})/.exec(page.url())![1]!;
}

export async function addSection(page: Page, title: string) {
  await shown(page, 'add-section').click();
  await shown(page, 'section-title-field').fill(title);
}

/** A critical point at the end of the last section. */
export async function addPoint(page: Page, label: string, type: string) {
  await page.getByTestId('add-point').last().click();
  await shown(page, 'point-label-field').fill(label);
  await shown(page, `point-type-${type}`).click();
  await shown(page, 'point-critical-field').click();
}

export const selectPoint = (page: Page, label: string) =>
  page.getByTestId('outline-point').filter({ hasText: label }).click();

export async function fromMenu(page: Page, item: string, menu = 'header-menu') {
  await shown(page, menu).click();
  await page.getByTestId(item).click();
}

export const expectSaved = (page: Page) => expect(shown(page, 'template-editor')).toContainText('· Saved');

export async function publish(page: Page) {
  await shown(page, 'publish').click();
  await page.getByTestId('confirm-publish').click();
  await expect(page.getByTestId('publish-sheet')).toHaveCount(0);
}
