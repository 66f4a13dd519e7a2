import { findPoint, optionsOf, readerFor, type Section, sectionsSchema } from '@loadgate/shared';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { exportTemplateTable } from './export-table';
import { previewTemplateTable } from './import-table';

const WORDS = [
  { en: 'Approved', fr: 'Agréé' },
  { en: 'Not approved for this product', fr: 'Non agréé pour ce produit' },
  { en: 'Certificate missing', fr: 'Certificat absent' },
  { en: 'Exempt', fr: 'Dispensé' },
];
const options = WORDS.map((label, at) => ({ id: `o${at}`, label, nok: at === 1 || at === 2 || undefined }));
const condition = { match: 'all', rules: [{ kind: 'option', pointId: 'approval', optionIds: ['o3'] }] };
const template = sectionsSchema.parse([
  {
    id: 's',
    title: { en: 'Tank' },
    repeat: { kind: 'unit' },
    points: [
      { id: 'approval', type: 'choice', label: { en: 'Approval' }, options, nokComments: WORDS },
      { id: 'why', type: 'text', label: { en: 'Why' }, critical: true, condition },
    ],
  },
]);

const reader = readerFor('en');
const content = { name: 'Gate', vehicleTypes: [], branchIds: [], sections: template };
const exported = Papa.parse<Record<string, string>>(
  Buffer.from((await exportTemplateTable(content, 'csv', reader)).bytes).toString(),
  { header: true, skipEmptyLines: true },
).data;

/** Imports the export with these cells replaced in its rows. An undefined cell takes its column away. */
function layEdited(...edits: Record<string, string | undefined>[]) {
  const rows = exported.map((row, at) => ({ ...row, ...edits[at] }));
  const columns = Object.entries(rows[0]!).flatMap(([name, cell]) => (cell === undefined ? [] : name));
  const file = Buffer.from(Papa.unparse(rows, { columns }));
  return previewTemplateTable(template, file, { removeUnlisted: false, defaultLanguage: 'en' }, reader);
}
const approvalIn = (sections: Section[] | null) => findPoint(sections!, 'approval')!;
const REORDERED = 'Not approved for this product | Approved | Certificate missing | Exempt';

test.each(['Options', 'NOK comments'])(
  '%s reordered in one language of several are refused',
  async (list) => {
    expect(await layEdited({ [`${list} (en)`]: REORDERED })).toMatchObject({
      sections: null,
      problems: [{ row: 2, field: `${list} (en)`, message: expect.stringContaining(`${list} (fr)`) }],
    });
  },
);

test('options reordered in the only language of a file take their translations and marks along', async () => {
  const { sections } = await layEdited({ 'Options (en)': REORDERED, 'Options (fr)': undefined });
  expect(optionsOf(approvalIn(sections))).toEqual([1, 0, 2, 3].map((at) => options[at]));
});

test('a reworded option stays the same option, and the preview says so', async () => {
  const { sections, notices } = await layEdited({
    'Options (en)': 'Fine | Forbidden | Certificate missing | Exempt',
  });
  expect(optionsOf(approvalIn(sections))[1]).toMatchObject({
    id: 'o1',
    nok: true,
    label: { en: 'Forbidden' },
  });
  expect(notices?.[1]?.message).toContain('“Forbidden”');
});

test('options that were reworded and swapped are refused when their marks give them away', async () => {
  const { problems } = await layEdited({
    'Options (en)': 'Forbidden | Fine | Certificate missing | Exempt',
    'NOK options': 'Forbidden | Certificate missing',
  });
  expect(problems).toMatchObject([{ row: 2, field: 'Options (en)' }]);
});

test('a wholly new list replaces the old one when it says what fails', async () => {
  const { sections } = await layEdited({
    'Options (en)': 'Dry | Wet',
    'Options (fr)': '',
    'NOK options': 'Wet',
  });
  expect(optionsOf(approvalIn(sections)).map(({ label, nok }) => [label, nok])).toEqual([
    [{ en: 'Dry' }, undefined],
    [{ en: 'Wet' }, true],
  ]);
});

test('however options are moved, added, removed or reworded, each keeps its meaning or the row is refused', async () => {
  const meanings = [...WORDS, { en: 'Unknown', fr: 'Inconnu' }];
  const list = fc.record({
    order: fc.oneof(fc.constant([0, 1, 2, 3]), fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 3 })),
    reworded: fc.subarray([0, 1, 2, 3], { maxLength: 2 }),
  });
  let accepted = 0;
  await fc.assert(
    fc.asyncProperty(
      list,
      list,
      fc.constantFrom('own', 'same', 'absent'),
      fc.boolean(),
      async (en, drawn, french, marks) => {
        const fr = french === 'same' ? { ...drawn, order: en.order } : drawn;
        const cell = ({ order, reworded }: typeof en, language: 'en' | 'fr') =>
          order.map((at) => meanings[at]![language] + (reworded.includes(at) ? ' (2)' : '')).join(' | ');
        const { sections, notices } = await layEdited({
          'Options (en)': cell(en, 'en'),
          'Options (fr)': french === 'absent' ? undefined : cell(fr, 'fr'),
          ...(!marks && { 'NOK options': undefined }),
        });
        if (!sections) return;
        accepted++;
        for (const { id, label, nok } of optionsOf(approvalIn(sections))) {
          const old = options.find((option) => option.id === id);
          for (const language of ['en', 'fr'] as const) {
            const wording = label[language]?.replace(' (2)', '');
            // A new option in a removed one's place cannot be told from a rewording, so it is shown as a guess.
            if (old && wording === meanings[4]![language]) expect(JSON.stringify(notices)).toContain(wording);
            else if (old) expect([wording, nok]).toEqual([old.label[language], old.nok]);
            else expect([undefined, meanings[4]![language]]).toContain(wording);
          }
        }
        expect(findPoint(sections, 'why')?.condition).toEqual(condition);
      },
    ),
    { seed: 17, numRuns: 150 },
  );
  expect(accepted).toBeGreaterThan(25);
});

test('a cleared cell that changes nothing is reported, once for a section', async () => {
  const { sections, notices } = await layEdited(
    { Repeat: '', Critical: '' },
    { Repeat: '', Critical: '', 'Point rules': '', 'Section (en)': '' },
  );
  expect(sections).toEqual(template);
  expect(notices?.map(({ row, field }) => [row, field])).toEqual([
    [2, 'Repeat'],
    [3, 'Critical'],
    [3, 'Point rules'],
  ]);
  expect((await layEdited()).notices).toEqual([]);
});
