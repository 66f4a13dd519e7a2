import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, expectAccessible, screenshots, shown, test } from './support';
import { submitInspection } from './support/seed';

test('a report shows the files that the server has lost as missing, opens its PDF, and is whole once they are back', async ({
  server,
  org,
  fleet,
  openAs,
}) => {
  const { id } = await submitInspection(org.inspector, fleet, { nok: ['tyres'] });
  const { reports } = org.manager.api;
  await reports.pdf({ params: { id } });
  const { photos, signatures, pdfPath } = await reports.get({ params: { id } });
  const paths = [photos[0]!.originalPath, signatures[0]!.originalPath, pdfPath].map((path) =>
    join(server.dataDir, 'media', path!),
  );
  const contents = await Promise.all(paths.map((path) => readFile(path)));
  await writeFile(paths[0]!, 'damaged');
  for (const path of paths.slice(1)) await rm(path);

  const page = await openAs(org.manager, `reports/${id}`);
  const notes = shown(page, 'report-note');
  await expect(notes).toContainText('Files missing or damaged on the server: 2');
  await expect(shown(page, 'absent-file').first()).toContainText('File missing on the server');
  await expect(shown(page, 'absent-file').last()).toContainText('File missing on the server');
  await expect(shown(page, 'report-signature')).toHaveCount(1);
  await expect(shown(page, 'report-outstanding')).toHaveCount(0);

  const pdf = page.waitForResponse(/\/pdf$/);
  await shown(page, 'open-pdf').click();
  expect((await pdf).status()).toBe(200);
  await page.goto(`/app/reports/${id}`);
  await expect(notes.last()).toContainText('The first PDF was lost. It was made again');
  await screenshots(page, 'lost-files');
  await expectAccessible(page);

  await Promise.all(paths.map((path, index) => writeFile(path, contents[index]!)));
  await page.reload();
  await expect(shown(page, 'report-signature')).toHaveCount(2);
  await expect(notes.or(shown(page, 'absent-file'))).toHaveCount(0);
});
