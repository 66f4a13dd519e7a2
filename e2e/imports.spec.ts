import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { choose, expect, expectAccessible, ONLINE_ONLY, screenshots, shown, signIn, test } from './support';

test.use(ONLINE_ONLY);

const FLEET = `Parc au 6 janvier;;;;;

Immatriculation;Transporteur;Capacité;Épreuve citerne;Genre;Couleur
ab 123 cd;;32000,5;03/04/2027;;rouge
EF-456-GH;Nord Fret;28 000;05/06/2027;Camion;bleu
IJ-789-KL;;;;Citerne;vert
;Nord Fret;1000;;Porteur;gris
MN-012-OP;Nord Fret;#REF!;31/02/2027;Porteur;noir
`;

async function pick(page: Page, button: string, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await shown(page, button).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

async function download(page: Page, button: string) {
  const saved = page.waitForEvent('download');
  await shown(page, button).click();
  return readFile(await (await saved).path());
}

async function expectCounts(page: Page, counts: Record<string, number>) {
  for (const [outcome, count] of Object.entries(counts)) {
    await expect(shown(page, `import-count-${outcome}`)).toHaveText(new RegExp(`^${count}\\D`));
  }
}

test('a manager imports a messy fleet list, then its export changes nothing', async ({ page, org }) => {
  const { api } = org.manager;
  const carrier = await api.carriers.create({ body: { name: 'Acme Haulage' } });
  const known = await api.vehicles.create({
    body: { plate: 'AB-123-CD', type: 'tanker', carrierId: carrier.id, capacityLitres: 30000 },
  });
  await api.documentTypes.create({
    body: { name: { en: 'Tank test', fr: 'Épreuve citerne' }, appliesTo: ['tanker', 'rigid'] },
  });

  await signIn(page, org.manager, 'import/vehicles');
  expect((await download(page, 'import-template-csv')).toString()).toContain('Tank test expiry');
  await screenshots(page, 'import-file');
  await pick(page, 'import-choose-file', 'old.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await expect(shown(page, 'import-error')).toContainText('old .xls workbook');

  await pick(page, 'import-other-file', 'parc.csv', Buffer.from(FLEET, 'latin1'));
  await expect(shown(page, 'import-preview')).toBeDisabled();
  await choose(page, 'import-answer-encoding', 'windows-1252');
  await expect(shown(page, 'import-column-plate')).toContainText('Immatriculation');
  await expect(shown(page, 'import-ignored')).toContainText('Couleur');
  await expect(shown(page, 'import-preview')).toBeDisabled();
  await shown(page, 'import-answer-dateOrder-dmy').click();
  await screenshots(page, 'import-questions');
  await shown(page, 'import-answer-word:type:CAMION-rigid').click();
  await shown(page, 'import-default-carrierId').click();
  await page.getByTestId('option-search').fill('Sud Route');
  await page.getByText('Use the typed name as a new carrier').click();
  await expect(shown(page, 'import-default-carrierId')).toContainText('Sud Route');
  await choose(page, 'import-default-carrierId', 'Acme Haulage');
  await expect(shown(page, 'import-preview')).toBeEnabled();
  await screenshots(page, 'import-columns');
  await expectAccessible(page);

  await shown(page, 'import-preview').click();
  await expectCounts(page, { created: 2, updated: 1, unchanged: 0, rejected: 2 });
  await expect(shown(page, 'import-new-carriers')).toContainText('Nord Fret');
  await expect(shown(page, 'import-updated')).toContainText('30,000 → 32,000.5');
  await expect(shown(page, 'import-problems')).toContainText('Plate: Required');
  await screenshots(page, 'import-preview');
  await expectAccessible(page);
  expect((await api.vehicles.list()).items).toEqual([known]);

  await api.vehicles.update({ params: { id: known.id }, body: { capacityLitres: 31000 } });
  await shown(page, 'import-confirm').click();
  await expect(shown(page, 'import-error')).toContainText('changed since the preview');
  await expect(shown(page, 'import-updated')).toContainText('31,000 → 32,000.5');
  await shown(page, 'import-confirm').click();
  await expect(shown(page, 'import-done')).toBeVisible();
  await screenshots(page, 'import-done');
  expect((await download(page, 'import-download-rejected')).toString()).toContain(
    '7,Plate: Required,,Nord Fret',
  );
  expect((await api.vehicles.list()).items).toMatchObject([
    { plate: 'AB-123-CD', capacityLitres: 32000.5, documents: [{ expiresOn: '2027-04-03' }] },
    { plate: 'EF-456-GH', type: 'rigid', capacityLitres: 28000 },
    { plate: 'IJ-789-KL', carrierId: carrier.id },
  ]);

  await shown(page, 'import-finish').click();
  await expect(page.getByText('EF-456-GH').filter({ visible: true })).toBeVisible();
  await page.getByRole('button', { name: 'More actions' }).filter({ visible: true }).first().click();
  const exported = await download(page, 'export-xlsx');
  await shown(page, 'import').click();
  await pick(page, 'import-choose-file', 'Vehicles.xlsx', exported);
  await shown(page, 'import-preview').click();
  await expectCounts(page, { created: 0, updated: 0, unchanged: 3, rejected: 0 });
  await expect(shown(page, 'import-confirm')).toBeDisabled();
});
