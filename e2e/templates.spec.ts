import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, screenshots, seedFleet, shown, signIn, test } from './support';
import {
  addPhoto,
  answer,
  comment,
  enter,
  finishInspection,
  goToConclusion,
  point,
  signBoth,
  startInspection,
} from './support/inspection';
import {
  addPoint,
  addSection,
  createTemplate,
  expectSaved,
  fromMenu,
  publish,
  selectPoint,
} from './support/templates';

test.use({ viewport: { width: 1440, height: 900 } });

async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('choose-file').click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test('a template built in the editor judges two different trucks offline, as the server does', async ({
  page,
  org,
  openAs,
  network,
}) => {
  test.slow();
  const { api } = org.manager;
  const editor = await openAs(org.manager, 'templates');
  await expect(shown(editor, 'starter-tanker')).toBeVisible();
  await screenshots(editor, 'list-empty');
  const id = await createTemplate(editor, 'Tank gate');

  await addSection(editor, 'Papers');
  await addPoint(editor, 'Tank test valid until', 'date');
  await shown(editor, 'date-rule-notExpired').click();
  await shown(editor, 'add-condition').click();
  await editor.getByTestId('option-vehicleType').click();
  await shown(editor, 'publish').click();
  await expect(editor.getByTestId('confirm-publish')).toBeDisabled();
  await screenshots(editor, 'publish-faults');
  await editor.getByTestId('publish-fault').filter({ hasText: 'Papers › Tank test valid until' }).click();
  await shown(editor, 'rule-types-tanker').click();
  await expect(shown(editor, 'condition-sentence')).toHaveText(
    'Shown when the whole truck is of type Tanker.',
  );

  await addSection(editor, 'Tank');
  await shown(editor, 'section-repeat-compartment').click();
  await addPoint(editor, 'Contents', 'choice');
  await editor.getByTestId('option-label').first().fill('Empty');
  await editor.getByTestId('option-label').last().fill('Residue found');
  await editor.getByTestId('option-nok').last().click();
  await shown(editor, 'preview').getByText('Residue found').first().click();
  await expect(shown(editor, 'running-result')).toContainText('Do not load');
  await screenshots(editor, 'choice');
  await expectAccessible(editor);
  await publish(editor);

  const { sections } = await api.templates.get({ params: { id } });
  const [tankTest, contents] = sections.map(({ points }) => points[0]!);
  const [empty, residue] = contents!.options!.map(
    (option) => `option-${typeof option === 'string' ? option : option.id}`,
  );
  const { carrier, vehicle, template } = await seedFleet(org);
  await api.templates.remove({ params: { id: template.id } });
  await api.vehicles.update({ params: { id: vehicle.id }, body: { compartments: 1 } });
  await api.vehicles.create({
    body: { carrierId: carrier.id, plate: 'TK-900-XY', type: 'tanker', compartments: 2 },
  });

  await signIn(page, org.inspector);
  await startInspection(page);
  await network.cut();
  await expect(point(page, tankTest!.id)).toHaveCount(0);
  await answer(page, `${contents!.id}|vehicle.1`, empty!);
  const cleared = await finishInspection(page);
  await expect(shown(page, 'todays-inspection')).toContainText('Cleared to load');

  await startInspection(page, { plate: 'TK-900-XY' });
  await enter(page, tankTest!.id, '2020-01-31');
  await comment(page, tankTest!.id, 'Out of test');
  await addPhoto(page, tankTest!.id);
  await answer(page, `${contents!.id}|vehicle.1`, empty!);
  await answer(page, `${contents!.id}|vehicle.2`, residue!);
  await comment(page, `${contents!.id}|vehicle.2`, 'Petrol left');
  await addPhoto(page, `${contents!.id}|vehicle.2`);
  const refused = await finishInspection(page);
  await expect(shown(page, 'refusal')).toContainText('Contents (Compartment 2)');

  await network.restore();
  await expect.poll(async () => (await api.reports.list()).items.length).toBe(2);
  expect(await api.reports.get({ params: { id: cleared } })).toMatchObject({ result: 'pass', findings: [] });
  expect(await api.reports.get({ params: { id: refused } })).toMatchObject({
    result: 'fail',
    findings: [{ pointId: tankTest!.id }, { pointId: contents!.id, instance: 'vehicle.2' }],
  });
});

test('acceptance 3 and 10, with a blank translation, on a template pasted and translated in the editor', async ({
  page,
  org,
  openAs,
}) => {
  const editor = await openAs(org.manager, 'templates');
  const id = await createTemplate(editor, 'Pasted');
  await shown(editor, 'outline-paste').click();
  await editor.getByTestId('pasted-lines').fill('Walk-around:\n1. Tyres!\n2. Horn');
  await editor.getByTestId('add-pasted').click();

  await shown(editor, 'editor-tab-translations').click();
  await expect(shown(editor, 'translate-fr')).toContainText('3 missing');
  await editor.getByTestId('translation-fr').nth(1).fill('Pneus');
  await editor.getByTestId('translation-fr').nth(2).fill('   ');
  await expect(shown(editor, 'translate-fr')).toContainText('2 missing');
  await screenshots(editor, 'translations');
  await shown(editor, 'gaps-only').click();
  await expect(editor.getByTestId('translation-row').filter({ visible: true })).toHaveCount(2);
  await publish(editor);

  const { template } = await seedFleet(org);
  await org.manager.api.templates.remove({ params: { id: template.id } });
  const [tyres, horn] = (await org.manager.api.templates.get({ params: { id } })).sections[0]!.points;
  await signIn(page, org.inspector, 'settings');
  await shown(page, 'language-fr').click();
  await shown(page, 'nav-home').click();
  await startInspection(page);
  await expect(point(page, tyres!.id)).toContainText('Pneus');
  await expect(point(page, horn!.id)).toContainText('Horn');

  await answer(page, tyres!.id, 'nok');
  await comment(page, tyres!.id, 'Toile apparente');
  await answer(page, horn!.id, 'ok');
  await goToConclusion(page);
  await signBoth(page);
  await expect(shown(page, 'submit-inspection')).toBeDisabled();
  await expect(shown(page, 'step-conclusion')).toContainText(/NOK critique.*photo/);
});

test('edits survive a lost network and a reload, and a clash with a colleague is put to the user', async ({
  page,
  org,
  fleet,
  network,
}) => {
  const params = { id: fleet.template.id };
  await signIn(page, org.manager, `templates/${params.id}`);
  await selectPoint(page, 'Tyres');
  await network.cut();
  await shown(page, 'point-label-field').fill('Tyres, all axles');
  await shown(page, 'point-hint-field').fill('Look between the twins');
  await expect(shown(page, 'save-notice')).toContainText('kept on this device');

  const [section] = fleet.template.sections;
  const [tyres, lights] = section!.points;
  const points = [
    { ...tyres!, label: { ...tyres!.label, en: 'Tyre walls' } },
    { ...lights!, critical: true },
  ];
  await org.admin.api.templates.update({ params, body: { sections: [{ ...section!, points }] } });
  await page.reload();
  await expect(shown(page, 'outline')).toContainText('Tyres, all axles');
  await network.restore();

  await expect(page.getByTestId('clash')).toContainText(/Tyres, all axles.*Tyre walls/);
  await screenshots(page, 'clash');
  await page.getByTestId('keep-mine').click();
  await page.getByTestId('settle-clashes').click();
  await expectSaved(page);
  expect((await org.manager.api.templates.get({ params })).sections[0]!.points).toMatchObject([
    { label: { en: 'Tyres, all axles' }, hint: { en: 'Look between the twins' } },
    { critical: true },
  ]);

  await shown(page, 'publish').click();
  await expect(page.getByTestId('change-changed').last()).toContainText('Critical: No → Yes');
  await screenshots(page, 'publish');
  await page.getByTestId('confirm-publish').click();
  await fromMenu(page, 'show-versions');
  await page.getByTestId('version-1').click();
  await expect(page.getByTestId('version-contents')).not.toContainText('all axles');
});

test('a starter goes out and comes back unchanged, a faulty table names its rows, and undo takes back an import', async ({
  page,
  org,
}) => {
  await signIn(page, org.manager, 'templates');
  await shown(page, 'starter-tanker').dblclick();
  await selectPoint(page, 'Driver’s ADR certificate');
  expect((await org.manager.api.templates.list()).items).toHaveLength(1);
  await screenshots(page, 'starter');

  for (const format of ['xlsx', 'json']) {
    const download = page.waitForEvent('download');
    await fromMenu(page, `export-${format}`);
    const file = await readFile(await (await download).path());
    await fromMenu(page, 'import-template');
    await chooseFile(page, `starter.${format}`, file);
    await expect(page.getByTestId('no-changes')).toBeVisible();
    await page.getByTestId('sheet-close').click();
  }

  await fromMenu(page, 'import-template');
  await chooseFile(page, 'extra.csv', 'Section;Label;Minimum;Maximum\nCrew and papers;Hours driven;9;2');
  await expect(page.getByTestId('import-problems')).toContainText(/above the maximum.*Row 2/);
  await chooseFile(page, 'extra.csv', 'Section;Label;Minimum;Maximum\nCrew and papers;Hours driven;0;4,5');
  await expect(page.getByTestId('change-added')).toContainText('Hours driven');
  await screenshots(page, 'import');
  await page.getByTestId('apply-import').click();
  await selectPoint(page, 'Hours driven');
  await expect(shown(page, 'point-max-field')).toHaveValue('4.5');
  await screenshots(page, 'number');
  await page.keyboard.press('Control+z');
  await expect(shown(page, 'outline')).not.toContainText('Hours driven');
  await shown(page, 'redo').click();
  await expect(shown(page, 'point-max-field')).toHaveValue('4.5');
});
