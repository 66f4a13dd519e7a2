import { readerFor, type Section } from '@loadgate/shared';
import { writeXlsx } from 'hucre/xlsx';
import { expect, test } from 'vitest';
import { previewTemplateTable } from './import-table';

const lay = (file: string | Uint8Array, sections: Section[] = [], everyRow = false) =>
  previewTemplateTable(
    sections,
    Buffer.from(file),
    { removeUnlisted: false, defaultLanguage: 'en', everyRow },
    readerFor('en'),
  );
const outlineOf = ({ sections }: { sections: Section[] | null }) =>
  sections?.map(({ title, points }) => [title.en, ...points.map(({ label }) => label.en)]);

const PRINTED = `Item,OK,Not OK
CAB
Horn
ABS
BRAKES
Hoses
Signature on the permit
Mileage: ______

Remarks:
Driver's signature`;

test('heading rows become sections, remarks and signatures are no points, and each guess is listed', async () => {
  const preview = await lay(PRINTED);
  expect(outlineOf(preview)).toEqual([
    ['CAB', 'Horn', 'ABS'],
    ['BRAKES', 'Hoses', 'Signature on the permit', 'Mileage'],
  ]);
  expect(preview.sections?.[1]?.points[2]?.type).toBe('text');
  expect(preview.notices?.map(({ row }) => row)).toEqual([2, 5, 8, 10, 11]);
  expect((await lay(PRINTED, preview.sections!)).sections).toEqual(preview.sections);
});

test('the manager can have every row read as a point', async () => {
  const preview = await lay(PRINTED, [], true);
  expect(preview).toMatchObject({ looksPrinted: true, notices: [] });
  expect(preview.sections?.[0]?.points).toHaveLength(9);
});

test.each(['Horn\nABS\nMirrors', 'HORN\nABS\nMIRRORS'])(
  'capitals alone make no heading in %j',
  async (list) => {
    expect(outlineOf(await lay(`Label\n${list}`))).toEqual([[undefined, ...list.split('\n')]]);
  },
);

test('a row in capitals that stays a point is listed, in case it is a heading', async () => {
  expect((await lay('Label\nHorn\nWHEELS\nNuts')).notices).toMatchObject([{ row: 3 }]);
});

test('bold type marks the headings of a script that has no capitals', async () => {
  const rows = [['Label'], ['المقصورة'], ['البوق'], ['المرايا']];
  const cells = new Map([['1,0', { value: 'المقصورة', style: { font: { bold: true } } }]]);
  const file = await writeXlsx({ sheets: [{ name: 'List', rows, cells }] });
  expect(outlineOf(await lay(file))).toEqual([['المقصورة', 'البوق', 'المرايا']]);
});
