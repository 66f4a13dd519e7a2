import { readerFor } from '@loadgate/shared';
import { expect, test } from 'vitest';
import { exportTemplateTable } from './export-table';
import { previewTemplateTable } from './import-table';

const reader = readerFor('en');
const read = (file: string | Uint8Array) =>
  previewTemplateTable([], Buffer.from(file), { removeUnlisted: false, defaultLanguage: 'en' }, reader);
const table = (source: string) =>
  `Section title,Label,Type,Number of items from\nCab,How many,Number,\nExtinguishers,Seal,,${source}\n`;

test('a repeat names its number by label, and survives an export', async () => {
  const sections = (await read(table('how many'))).sections ?? [];
  const repeat = { kind: 'manual', countFrom: sections[0]?.points[0]?.id };
  expect(sections[1]?.repeat).toEqual(repeat);

  const { bytes } = await exportTemplateTable(
    { name: 'Gate', vehicleTypes: [], branchIds: [], sections },
    'csv',
    reader,
  );
  expect((await read(bytes)).sections?.[1]?.repeat).toEqual(repeat);
});

test('a number that no row above gives is refused', async () => {
  expect(await read(table('Drums'))).toMatchObject({ sections: null, problems: [{ row: 3 }] });
});
