import {
  changePoint,
  diffTemplates,
  findPoint,
  type Language,
  optionsOf,
  POINT_TYPES,
  readerFor,
  type Section,
  sectionsSchema,
  TABLE_FORMATS,
  templatePoints,
} from '@loadgate/shared';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { errorOf, sharedTestServer } from '../../../testing';
import { siteSections } from '../starters/site';
import { tankerSections } from '../starters/tanker';
import { truckSections } from '../starters/truck';
import { exportTemplateTable } from './export-table';
import { previewTemplateTable } from './import-table';

const starters = sectionsSchema.parse([...tankerSections, ...truckSections, ...siteSections]);
const contentWith = (sections: Section[]) => ({ name: 'Gate', vehicleTypes: [], branchIds: [], sections });
const exported = async (sections: Section[], format: 'csv' | 'xlsx', language: Language = 'en') =>
  (await exportTemplateTable(contentWith(sections), format, readerFor(language))).bytes;
const lay = (file: string | Buffer, sections: Section[] = [], removeUnlisted = false) =>
  previewTemplateTable(
    sections,
    Buffer.from(file),
    { removeUnlisted, defaultLanguage: 'en' },
    readerFor('en'),
  );
const outlineOf = (sections: Section[] | null) =>
  sections?.map(({ title, points }) => [title.en, ...points.map(({ label }) => label.en)]);

test.each([
  ['xlsx', 'en'],
  ['csv', 'fr'],
  ['csv', 'ar'],
] as const)(
  'the starters come back unchanged from %s in %s, conditions included',
  async (format, language) => {
    const preview = await lay(await exported(starters, format, language), starters, true);
    expect(preview).toMatchObject({ problems: [], ignoredColumns: [] });
    expect(diffTemplates(contentWith(starters), contentWith(preview.sections!))).toEqual([]);
  },
);

/** Options get new ids in another template, so both they and the rules that cite them go by position. */
function withNumberedOptions(sections: Section[]) {
  const numberOf = (pointId: string, optionId: string) =>
    String(optionsOf(findPoint(sections, pointId)!).findIndex(({ id }) => id === optionId));
  const renumbered = (condition) =>
    condition && {
      ...condition,
      rules: condition.rules.map((rule) =>
        rule.optionIds
          ? { ...rule, optionIds: rule.optionIds.map((id) => numberOf(rule.pointId, id)) }
          : rule,
      ),
    };
  return sections.map((section) => ({
    ...section,
    condition: renumbered(section.condition),
    points: section.points.map((point) => ({
      ...point,
      condition: renumbered(point.condition),
      options: optionsOf(point).map((option, index) => ({ ...option, id: String(index) })),
    })),
  }));
}

test.each([
  ['xlsx', 'en'],
  ['csv', 'ar'],
] as const)(
  'into an empty template, %s in %s brings everything: conditions and sheets too',
  async (format, language) => {
    const whole = changePoint(starters, 'reversing', { sheetId: '5b1f0c1e-7a54-4c0e-9a57-0d7c3f6f2a11' });
    expect(JSON.stringify(whole)).toContain('"kind":"option"');
    const { sections, problems, ignoredColumns } = await lay(await exported(whole, format, language));
    expect([problems, ignoredColumns]).toEqual([[], []]);
    expect(
      diffTemplates(contentWith(withNumberedOptions(whole)), contentWith(withNumberedOptions(sections!))),
    ).toEqual([]);
  },
);

test('a condition that is only worded is reported as not read', async () => {
  const { ignoredColumns } = await lay(
    'Label,Condition (read only)\nCoupling,Shown when there is a trailer.',
  );
  expect(ignoredColumns).toEqual(['Condition (read only)']);
});

test('any wording survives a round trip', async () => {
  const wording = fc.string({ unit: fc.constantFrom(...'ab é|\\-;,"\n\t=1\'ش'), maxLength: 8 });
  const text = fc.record({ en: wording, fr: wording, 'pt-BR': wording }, { requiredKeys: [] });
  const point = fc.record({
    label: text,
    hint: text,
    type: fc.constantFrom(...POINT_TYPES),
    critical: fc.boolean(),
    min: fc.constantFrom(0, 1.234, -1500, 0.1 + 0.2, 1e21, null),
    nokComments: fc.array(text, { maxLength: 2 }),
    options: fc.array(fc.record({ label: text, nok: fc.boolean() }), { maxLength: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(
      text,
      fc.array(point, { maxLength: 4 }),
      fc.constantFrom(...TABLE_FORMATS),
      async (title, drawn, format) => {
        const points = drawn.map((each, at) => ({
          ...each,
          id: `p${at}`,
          options: each.options.map((option, id) => ({ ...option, id: `o${id}` })),
        }));
        const sections = [{ id: 's', title, points }];
        const preview = await lay(await exported(sections, format), sections, true);
        expect(preview.problems).toEqual([]);
        expect(diffTemplates(contentWith(sections), contentWith(preview.sections!))).toEqual([]);
      },
    ),
    { seed: 5, numRuns: 80 },
  );
});

const TYPED = `Catégorie;Point de contrôle;Label French;CRITICAL;Min;Max;Unit;Options;NOK options;Notes
Tyres;Tread;Sculpture;x;1,6;;mm;;;ask Sam
;Walls;;oui;;;;;;
Tank;Contents;;;;;;Empty | Residue;residue;
;Walls;;;;;;;;
`;

test('reads a checklist as people type it, and a second import changes nothing', async () => {
  const { sections, ignoredColumns } = await lay(TYPED);
  expect(outlineOf(sections)).toEqual([
    ['Tyres', 'Tread', 'Walls'],
    ['Tank', 'Contents', 'Walls'],
  ]);
  expect(templatePoints(sections!)).toMatchObject([
    { type: 'number', min: 1.6, unit: 'mm', critical: true, label: { fr: 'Sculpture' } },
    { type: 'okNokNa', critical: true },
    { type: 'choice', options: [{ label: { en: 'Empty' } }, { label: { en: 'Residue' }, nok: true }] },
    { critical: false },
  ]);
  expect(ignoredColumns).toEqual(['Notes']);
  expect((await lay(TYPED, sections!)).sections).toEqual(sections);
});

test('reads past rules, repeated headings, a stray full stop and full-width brackets', async () => {
  const { sections } = await lay(
    'Section,Label,Label（fr）\nCab.,Horn,Klaxon\n-----\nSection,Label,Label（fr）\nCab,Belt,',
  );
  expect(outlineOf(sections)).toEqual([['Cab', 'Horn', 'Belt']]);
  expect(templatePoints(sections!)[0]?.label.fr).toBe('Klaxon');
});

test("a translator's partial file changes only its texts; options keep their ids and verdicts when reordered", async () => {
  const file =
    'Point id,Label (de),Options (en),Options (de)\nreversing,Rückfahrwarnung,"None that works | A spotter | Alarm, louder than the site | Strobe, at night only",Keine | Einweiser | - | -';
  const { sections } = await lay(file, starters);
  const point = findPoint(sections!, 'reversing')!;
  expect(optionsOf(point).map(({ id, nok, label }) => [id, nok, label.de, label.fr])).toEqual([
    ['none', true, 'Keine', 'Aucun qui fonctionne'],
    ['spotter', undefined, 'Einweiser', 'Un guide'],
    ['alarm', undefined, undefined, expect.any(String)],
    ['strobe', undefined, undefined, expect.any(String)],
  ]);
  expect(sections).toEqual(
    changePoint(starters, 'reversing', { label: point.label, options: point.options }),
  );
});

test('rows that are left out stay, unless they are to be removed', async () => {
  const { sections } = await lay(TYPED);
  const file = 'Section,Label\nTank,Walls\nTank,Valves';
  expect(outlineOf((await lay(file, sections!)).sections)).toEqual([
    ['Tyres', 'Tread', 'Walls'],
    ['Tank', 'Contents', 'Walls', 'Valves'],
  ]);
  expect(outlineOf((await lay(file, sections!, true)).sections)).toEqual([['Tank', 'Walls', 'Valves']]);
});

test.each([
  ['Label,Min\nA,"1,500"', 'Min', 'decimal or a thousand'],
  ['Label,Min,Max\nA,5,1', 'Min', 'above the maximum'],
  ['Label,Type,Max\nA,OK/NOK,4', 'Max', 'no effect'],
  ['Label,Type\nA,Video', 'Type', 'not a type'],
  ['Label,Critical\nA,maybe', 'Critical', 'neither yes nor no'],
  ['Label,Critical\n,yes', 'Label', 'needs a label'],
  ['Label,Options\nA,Wet; Dry', 'Options', 'Separate options'],
  ['Label,Options,NOK options\nA,Wet | Dry,Damp', 'NOK options', 'not one of'],
  ['Label,Options (en),Options (fr)\nA,Wet | Dry,Sec', 'Options (fr)', 'different number'],
  ['Label,Point rules\nA,if trailer', 'Point rules', 'not a condition'],
  [
    'Label;Point rules\nA;{"match":"all","rules":[{"kind":"option","pointId":"b","optionIds":["Wet"]}]}',
    'Point rules',
    '“Wet”',
  ],
  ['Label,Sheet id\nA,Tyres', 'Sheet id', 'Not valid'],
  ['Label,Decimals\nA,9', 'Decimals', 'At most 6'],
  ['Label,Point id\nA,@licence', 'Point id', 'Not valid'],
])('refuses %j, naming its row and column', async (file, field, message) => {
  expect(await lay(file)).toMatchObject({
    sections: null,
    problems: [{ row: 2, field, message: expect.stringContaining(message) }],
  });
});

test('refuses a copied id, a section that rows name differently, and a file with no labels or too many', async () => {
  const { problems } = await lay(
    'Section id,Section,Point id,Label\ns,Cab,a,Horn\ns,Cab,a,Belt\ns,Tank,b,Valve',
  );
  expect(problems).toMatchObject([
    { row: 3, field: 'Point id' },
    { row: 4, field: 'Section' },
  ]);
  expect((await lay('Plate,Carrier\nAB-1,North')).problems[0]?.message).toContain(
    'No column is headed “Label”',
  );
  expect((await lay(`Label\n${'Horn\n'.repeat(2001)}`)).problems[0]?.message).toContain('at most 2000');
});

test('the routes export and preview for managers, and write nothing', async () => {
  const { manager, inspector } = await (await sharedTestServer()).createOrg();
  const { id } = await manager.api.templates.create({
    body: { name: 'Gate', sections: starters.slice(0, 1) },
  });
  const params = { id };
  const { bytes } = await manager.api.templateLibrary.exportTable({ params, query: { format: 'csv' } });
  const file = new Blob([Buffer.from(bytes).toString().replace('Photo ID', 'Passport')]);
  const { sections } = await manager.api.templateLibrary.previewTable({ params, files: { file } });
  expect(findPoint(sections!, 'crew-id')?.label.en).toBe('Passport for each crew member');
  expect(await manager.api.templates.get({ params })).toMatchObject({ revision: 1 });
  expect((await errorOf(inspector.api.templateLibrary.exportTable({ params }))).status).toBe(403);
});

test('a table in a code page waits for its encoding to be chosen', async () => {
  const file = iconv.encode('Label\nOvěřit brzdy', 'windows-1250');
  const { sections, spellings } = await lay(file);
  expect(sections).toBeNull();
  const encoding = spellings!.find(({ label }) => label.startsWith('Ověřit'))!.value;
  const read = await previewTemplateTable(
    [],
    file,
    { removeUnlisted: false, defaultLanguage: 'en', encoding },
    readerFor('en'),
  );
  expect(templatePoints(read.sections!)[0]?.label.en).toBe('Ověřit brzdy');
});
