import {
  changePoint,
  checkTemplate,
  findPoint,
  judgeCondition,
  meetsAnswerRule,
  optionsOf,
  readerFor,
  type Section,
  sectionsSchema,
  templatePoints,
} from '@loadgate/shared';
import fc from 'fast-check';
import { writeXlsx } from 'hucre/xlsx';
import { expect, test } from 'vitest';
import { sharedTestServer } from '../../../testing';
import { previewTemplateTable } from '../spreadsheets/import-table';

type Rows = Record<string, string | number>[];

const STATES = [
  { list_name: 'state', name: 'good', label: 'Good' },
  { list_name: 'state', name: 'worn', label: 'Worn' },
  { list_name: 'state', name: 3, label: 'Broken' },
];

async function workbook(sheets: Record<string, Rows>) {
  const written = Object.entries(sheets).map(([name, records]) => {
    const headings = [...new Set(records.flatMap(Object.keys))];
    return {
      name,
      rows: [headings, ...records.map((record) => headings.map((each) => record[each] ?? null))],
    };
  });
  return Buffer.from(await writeXlsx({ sheets: written }));
}

/** Whatever comes in must be a template that can be published. */
async function bring(survey: Rows, more: Record<string, Rows> = {}, over: Section[] = []) {
  const file = await workbook({ survey, choices: STATES, ...more });
  const preview = await previewTemplateTable(
    over,
    file,
    { removeUnlisted: false, defaultLanguage: 'en' },
    readerFor('en'),
  );
  const sections = sectionsSchema.parse(preview.sections ?? []);
  if (preview.sections) expect(checkTemplate(sections).filter(({ blocking }) => blocking)).toEqual([]);
  const noted = (field: string) =>
    preview.notices!.filter((each) => each.field === field).map(({ message }) => message);
  return { ...preview, sections, noted, point: (id: string) => findPoint(sections, id)! };
}
const ask = (type: string, name: string, more: Rows[number] = {}) => ({ type, name, label: name, ...more });

test('a form comes in through the table route, and no choice is guessed to fail', async () => {
  const { manager } = await (await sharedTestServer()).createOrg();
  const params = { id: (await manager.api.templates.create({ body: { name: 'Gate' } })).id };
  const survey = [
    ask('begin group', 'Cab'),
    ask('select_one state', 'Wipers', { required: 'yes', hint: 'Run **both** speeds' }),
    ask('integer', 'Hours'),
    { type: 'end group' },
  ];
  const file = new Blob([await workbook({ choices: STATES, survey })]);
  const { sections, notices } = await manager.api.templateLibrary.previewTable({ params, files: { file } });
  expect(sections).toMatchObject([
    {
      title: { en: 'Cab' },
      points: [
        { type: 'choice', label: { en: 'Wipers' }, hint: { en: 'Run both speeds' }, naAllowed: false },
        { type: 'number', decimals: 0 },
      ],
    },
  ]);
  expect(JSON.stringify(sections)).not.toContain('nok');
  expect(notices).toContainEqual({
    row: 3,
    field: '',
    message: expect.stringContaining('No option counts as NOK yet'),
  });
});

test('each type of question becomes its point, or is listed as left out', async () => {
  const { sections, noted, ignoredColumns } = await bring([
    ask('note', 'a'),
    ask('image', 'b'),
    ask('image', 'c', { appearance: 'signature' }),
    ask('barcode', 'd'),
    ask('acknowledge', 'e'),
    ask('date', 'f', { constraint: '. >= today()', default: 'today()' }),
    ask('range', 'g', { parameters: 'start=0 end=5' }),
    ask('select_multiple state or_other', 'h'),
    ask('select_one_from_file depots.csv', 'i'),
    ask('geopoint', 'j'),
  ]);
  expect(templatePoints(sections)).toMatchObject([
    ...['instruction', 'photo', 'signature', 'scan', 'okNokNa'].map((type) => ({ type })),
    { type: 'date', dateRule: { kind: 'notExpired' } },
    { type: 'number', min: 0, max: 5 },
    { type: 'choice', multiple: true, options: [{}, {}, {}, { id: 'other' }] },
    { type: 'text', condition: { rules: [{ pointId: 'h', optionIds: ['other'] }] } },
    { type: 'text' },
  ]);
  expect(noted('type').join()).toMatch(/depots\.csv.*geopoint/);
  expect(ignoredColumns).toEqual(['default']);
});

test('languages are read by code or by name, and a plain column is in the default one', async () => {
  const texts = {
    'label::French (fr)': 'Klaxon',
    'label::العربية': 'بوق',
    'hint::Swahili': 'Honi',
    'label::Elvish': 'x',
  };
  const { point, ignoredColumns } = await bring([{ ...ask('text', 'Hupe'), ...texts }], {
    settings: [{ default_language: 'Deutsch' }],
  });
  expect(point('Hupe')).toMatchObject({
    label: { de: 'Hupe', fr: 'Klaxon', ar: 'بوق' },
    hint: { sw: 'Honi' },
  });
  expect(ignoredColumns).toEqual(['label::Elvish']);
});

test('groups and repeats become sections that keep their conditions, counts and totals', async () => {
  const { sections, point, noted } = await bring([
    ask('integer', 'n'),
    ask('begin_group', 'Tank', { relevant: '${n} > 0' }),
    ask('begin_repeat', 'Hose', { repeat_count: '${n}' }),
    ask('decimal', 'length'),
    ask('begin_repeat', 'Clamp', { relevant: '${length} >= 2' }),
    ask('text', 'length'),
    { type: 'end_repeat' },
    { type: 'end_repeat' },
    ask('begin_repeat', 'Drum', { repeat_count: '${n} + 1' }),
    ask('decimal', 'kg.net'),
    { type: 'end_repeat' },
    ask('calculate', 'tonnes', { calculation: 'sum(${kg.net}) div 1000' }),
    ask('calculate', 'one', { calculation: '${kg.net} * 2' }),
    ask('calculate', 'verdict', { calculation: "if(${n} > 1, 'a', 'b')" }),
    { type: 'end_group' },
  ]);
  const condition = { rules: [{ pointId: 'n', comparison: 'over', value: 0 }] };
  expect(sections.slice(1)).toMatchObject([
    {
      title: { en: 'Tank › Hose' },
      condition,
      repeat: { countFrom: 'n' },
      points: [{}, { condition: { rules: [{ pointId: 'length' }] } }],
    },
    { title: { en: 'Tank › Drum' }, condition, repeat: { kind: 'manual' } },
    { title: { en: 'Tank' }, condition, points: [{ id: 'tonnes' }] },
  ]);
  expect(point('tonnes')).toMatchObject({ type: 'calculated', formula: 'sum(${kg_net}) / 1000' });
  expect([noted('calculation'), noted('repeat_count'), noted('type')].map(({ length }) => length)).toEqual([
    2, 1, 1,
  ]);
});

test.each([
  ['integer', '. > 0 and . < 10', { min: 1, max: 9 }, ''],
  ['decimal', '1.6 <= .', { min: 1.6 }, ''],
  ['decimal', '. <= 20 or . >= 80', { min: 20, max: 80, outsideLimits: true }, ''],
  ['decimal', '. <= ${n} * 0.97', { maxFormula: '${n} * 0.97' }, ''],
  ['decimal', '. > 0', { min: 0 }, 'limit itself now passes'],
  ['integer', '. >= 1 and . mod 2 = 0', { min: 1 }, '“. mod 2 = 0” was left out'],
  ['text', "regex(., '^(a or b)$')", { type: 'text' }, 'is not checked'],
])('the constraint of a %s, %s, becomes limits or is listed', async (type, constraint, limits, notice) => {
  const { point, noted } = await bring([ask('integer', 'n'), ask(type, 'q', { constraint })]);
  expect(point('q')).toMatchObject(limits);
  expect(noted('constraint')[0]).toContain(notice || 'counts as NOK');
});

test.each([
  "${s} = 'good' and string-length(${t}) > 2",
  "${s} = 'good' or ${t} = 'x'",
  "${s} = 'good' and (${n} > 1 or ${s} = 'worn')",
  "${s} = 'gone'",
  '${later} > 1',
  "${sometimes} != 'good'",
])('a condition that cannot be kept whole, %s, leaves its point showing', async (relevant) => {
  const { point, noted } = await bring([
    ask('select_one state', 's'),
    ask('text', 't'),
    ask('integer', 'n'),
    ask('select_one state', 'sometimes', { relevant: '${n} > 1' }),
    ask('text', 'q', { relevant, required: 'yes' }),
    ask('integer', 'later'),
  ]);
  expect(point('q')).toEqual({ id: 'q', type: 'text', label: { en: 'q' }, critical: false });
  expect(noted('relevant')).toEqual([expect.stringContaining(relevant)]);
});

test('"=" on a multiple choice is read as "includes", and said so, while "!=" is left out', async () => {
  const { point, noted } = await bring([
    ask('select_multiple state', 's'),
    ask('text', 'is', { relevant: "${s} = 'worn'" }),
    ask('text', 'isNot', { relevant: "${s} != 'worn'" }),
  ]);
  expect(point('is').condition?.rules).toEqual([{ kind: 'option', pointId: 's', optionIds: ['worn'] }]);
  expect(point('isNot').condition).toBeUndefined();
  expect(noted('relevant').join()).toMatch(/also holds.*left out/);
});

test('a condition that is kept shows its point exactly when the form would', async () => {
  type Answers = { s: string; n: number };
  type Test = [text: string, holds: (answers: Answers) => boolean];
  const tests: Test[] = [
    ["${s} = 'good'", ({ s }) => s === 'good'],
    ['${s} != "worn"', ({ s }) => s !== 'worn'],
    ['selected(${s}, ‘3’)', ({ s }) => s === '3'],
    ['${s}=3', ({ s }) => s === '3'],
    ["${s} = ''", ({ s }) => s === ''],
    ["${n} != ''", ({ n }) => !Number.isNaN(n)],
    ['string-length(${s}) > 0', ({ s }) => s !== ''],
    ['${n} != 2', ({ n }) => n !== 2],
    ['2 < ${n}', ({ n }) => n > 2],
    ['${n}<=1', ({ n }) => n <= 1],
  ];
  const { logic } = fc.letrec<{ logic: Test }>((tie) => ({
    logic: fc.oneof(
      { maxDepth: 2 },
      fc.constantFrom(...tests),
      tie('logic').map(([text, holds]): Test => [`not(${text})`, (given) => !holds(given)]),
      fc
        .tuple(tie('logic'), tie('logic'), fc.boolean())
        .map(([[a, first], [b, second], all]): Test => [
          `(${a}) ${all ? 'and' : 'or'} (${b})`,
          (given) => (all ? first(given) && second(given) : first(given) || second(given)),
        ]),
    ),
  }));
  const drawn = fc.sample(logic, { seed: 8, numRuns: 300 });
  const { point } = await bring([
    ask('select_one state', 's'),
    ask('integer', 'n'),
    ...drawn.map(([relevant], at) => ask('text', `q${at}`, { relevant })),
  ]);
  const kept = drawn
    .map((each, at) => [...each, point(`q${at}`).condition] as const)
    .filter(([, , kept]) => kept);
  expect(kept.length).toBeGreaterThan(100);
  for (const [text, holds, condition] of kept)
    for (const s of ['good', 'worn', '3', ''])
      for (const n of [1, 2, 3, NaN]) {
        const shown = judgeCondition(condition, {
          judgeAnswerRule(rule) {
            const value = rule.pointId === 's' ? s : n;
            return meetsAnswerRule(rule, value ? { verdict: 'ok', value } : { verdict: 'na', value: 'na' });
          },
        } as Parameters<typeof judgeCondition>[1]);
        expect([text, s, n, shown]).toEqual([text, s, n, holds({ s, n })]);
      }
});

test('a form imported again keeps what the manager marked, by the wording of its choices', async () => {
  const survey = [ask('select_one state', 's')];
  const first = await bring(survey);
  const options = optionsOf(first.point('s')).map((option) => ({
    ...option,
    nok: option.id !== 'good' || undefined,
  }));
  const marked = changePoint(first.sections, 's', { critical: true, options });
  const again = await bring(survey, {}, marked);
  expect([again.sections, again.notices]).toEqual([marked, []]);

  const choices = [
    { list_name: 'state', name: 'worn', label: 'Good' },
    { list_name: 'state', name: 'good', label: 'Broken' },
  ];
  const { point, noted } = await bring(survey, { choices }, marked);
  expect(optionsOf(point('s')).map(({ label, nok }) => [label.en, nok])).toEqual([
    ['Good', undefined],
    ['Broken', true],
  ]);
  expect(noted('type')).toEqual([expect.stringContaining('“Worn” counted as NOK')]);
});

test.each([
  [[ask('begin group', 'g'), ask('text', 't')], 2],
  [[ask('begin group', 'g'), ask('text', 't'), { type: 'end repeat' }], 4],
  [[ask('geopoint', 'where')], 0],
])('a form with an unmatched group or no question is refused', async (survey, row) => {
  expect(await bring(survey)).toMatchObject({ sections: [], problems: [{ row }] });
});

test('a form with no name column is told so', async () => {
  const file = await workbook({ survey: [{ type: 'select_one state', label: 'Tyres' }], choices: STATES });
  const options = { removeUnlisted: false, defaultLanguage: 'en' };
  const { problems } = await previewTemplateTable([], file, options, readerFor('en'));
  expect(problems).toMatchObject([{ message: expect.stringContaining('no “name” column') }]);
});
