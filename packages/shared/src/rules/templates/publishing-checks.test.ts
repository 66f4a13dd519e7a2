import { expect, test } from 'vitest';
import { samplePoint } from '../../testing/samples';
import { sampleSection } from '../../testing/template-arbitraries';
import { conditionSentence } from '../../wording/condition-wording';
import { readerFor } from '../../wording/inspection-wording';
import { pointsById } from './outline';
import { checkTemplate } from './publishing-checks';

const EARLIER = [
  samplePoint('tyres', { naAllowed: false }),
  samplePoint('tread', { type: 'number', unit: 'mm' }),
  samplePoint('load', {
    type: 'choice',
    options: ['Dry', { id: 'wet', label: { en: 'Wet', fr: 'Humide' } }],
  }),
];
const all = (...rules: object[]) => ({ condition: { match: 'all', rules } });
const mass = (comparison: string, value: number) => ({
  kind: 'attribute',
  subject: 'vehicle',
  attribute: 'permittedMassKg',
  comparison,
  value,
});
const hazard = (...classes: string[]) => ({ kind: 'hazardClass', classes });

function problemsWith(settings: object, sectionSettings = {}) {
  const sections = [
    sampleSection('one', EARLIER),
    sampleSection('two', [samplePoint('x', settings), samplePoint('later')], sectionSettings),
  ];
  return checkTemplate(sections).map(
    ({ kind, point, section, blocking }) => `${blocking ? '' : 'warning '}${kind} ${(point ?? section)?.id}`,
  );
}

test.each([
  ['emptyLabel x', { label: { en: '  ', fr: '' } }],
  ['duplicateId tyres', { id: 'tyres' }],
  ['minAboveMax x', { type: 'number', min: 0, max: -1 }],
  ['outsideNeedsRange x', { type: 'number', min: 20, outsideLimits: true }],
  ['noOptions x', { type: 'choice' }],
  ['emptyOption x', { type: 'choice', options: [{ id: 'a', label: {} }] }],
  ['duplicateOption x', { type: 'choice', options: ['a', { id: 'a', label: { en: 'A' } }] }],
  ['emptyRule x', all(hazard())],
  ['deletedPoint x', all({ kind: 'verdict', pointId: 'gone', verdicts: ['ok'] })],
  ['laterPoint x', all({ kind: 'verdict', pointId: 'later', verdicts: ['ok'] })],
  ['laterPoint x', all({ kind: 'verdict', pointId: 'x', verdicts: ['ok'] })],
  ['wrongPointType x', all({ kind: 'number', pointId: 'load', comparison: 'over', value: 1 })],
  ['wrongPointType x', all({ kind: 'option', pointId: 'tread', optionIds: ['wet'] })],
  ['deletedOption x', all({ kind: 'option', pointId: 'load', optionIds: ['Dry', 'frozen'] })],
  ['impossibleVerdict x', all({ kind: 'verdict', pointId: 'tyres', verdicts: ['na'] })],
  ['impossibleVerdict x', all({ kind: 'verdict', pointId: 'tread', verdicts: ['nok'] })],
  ['neverApplies x', all(hazard('3'), hazard('8'))],
  ['neverApplies x', all(mass('over', 7500), mass('atMost', 3500))],
  [
    'neverApplies x',
    all({ kind: 'trailer', present: false }, { kind: 'vehicleType', subject: 'trailer', types: ['tanker'] }),
  ],
  ['warning criticalNeverFails x', { type: 'date', critical: true }],
  ['warning alwaysFails x', { type: 'choice', options: [{ id: 'a', label: { en: 'A' }, nok: true }] }],
])('finds %s', (expected, settings) => {
  expect(problemsWith(settings)).toEqual([expected]);
});

test.each([
  { type: 'number', min: 0, max: 0 },
  { type: 'text', min: 5, max: 1, options: [] },
  all(mass('over', 3500), mass('atMost', 7500), hazard('2'), hazard('2.3')),
  all(
    ...['tractor', 'tanker'].map((type) => ({ kind: 'vehicleType', subject: 'combination', types: [type] })),
  ),
  { condition: { match: 'any', rules: [hazard('3'), hazard('8')] } },
])('accepts a sound point: %j', (settings) => {
  expect(problemsWith(settings)).toEqual([]);
});

test("a section's condition cannot read its own points, nor shut out one of them", () => {
  expect(problemsWith({}, all({ kind: 'verdict', pointId: 'x', verdicts: ['ok'] }))).toEqual([
    'laterPoint two',
  ]);
  expect(
    problemsWith(all({ kind: 'fleet', ownFleet: true }), all({ kind: 'fleet', ownFleet: false })),
  ).toEqual(['neverApplies x']);
});

test('a template without points would pass every truck, so it is refused', () => {
  expect(checkTemplate([])).toEqual([{ kind: 'noPoints', blocking: true }]);
});

test('a condition reads back as a sentence', () => {
  const points = pointsById([sampleSection('one', EARLIER)]);
  const { condition } = samplePoint(
    'x',
    all(
      mass('over', 7500),
      { kind: 'option', pointId: 'load', optionIds: ['wet'], not: true },
      { kind: 'number', pointId: 'tread', comparison: 'under', value: 1.6 },
    ),
  );
  expect(conditionSentence(condition, points, readerFor('en'))).toBe(
    'Shown when the vehicle has a permitted mass of over 7,500 kg, and “load” is not “Wet”, and “tread” is under 1.6 mm.',
  );
  expect(conditionSentence(condition, points, readerFor('fr', 'en'))).toMatch(
    /ne vaut pas «.Humide.».*moins de 1,6 mm/,
  );
});
