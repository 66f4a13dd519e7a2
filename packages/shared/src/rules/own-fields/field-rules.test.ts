import { expect, test } from 'vitest';
import { conditionSentence } from '../../wording/condition-wording';
import { readerFor } from '../../wording/inspection-wording';
import { judgeCondition } from '../conditions';
import { contradict } from '../templates/contradictions';
import { SAMPLE_TRUCK, truckFacts } from '../templates/sample-truck';

const when = (...tests) => ({
  match: 'all',
  rules: tests.map((each) => ({ kind: 'field', subject: 'product', key: 'x', test: each })),
});
const factsWith = (x) => truckFacts({ ...SAMPLE_TRUCK, fields: { product: { x } } });
const judge = (each, facts) =>
  judgeCondition(when(each), { facts, unit: undefined, judgeAnswerRule: () => true });
const number = (comparison, value) => ({ type: 'number', comparison, value });

test.each([
  [number('over', 7500), 7500.5, 7500],
  [{ type: 'text', text: 'Rhône' }, 'RHONE', 'Seine'],
  [{ type: 'choice', values: ['FL'], not: true }, 'AT', 'FL'],
  [{ type: 'yesNo', is: false }, false, true],
  [{ type: 'date', comparison: 'under', day: '2020-01-01' }, '2019-12-31', '2020-01-01'],
])('%j is decided only by a value of its own type', (each, meeting, failing) => {
  expect([judge(each, factsWith(meeting)), judge(each, factsWith(failing))]).toEqual([true, false]);
  for (const unknown of [null, typeof meeting === 'number' ? 'text' : 1])
    expect(judge(each, factsWith(unknown))).toEqual(['product.fields.x']);
  expect(contradict([when(each)])).toBe(false);
});

test('a rule on the product sees the product of every compartment', () => {
  const facts = factsWith(1);
  const withSecond = (x) => ({
    ...facts,
    compartmentProducts: { 'vehicle.2': { ...facts.product, id: 'other', fields: { x } } },
  });
  expect([9, 2, null].map((x) => judge(number('over', 5), withSecond(x)))).toEqual([
    true,
    false,
    ['product.fields.x'],
  ]);
});

test('rules on one field contradict each other only if no value meets both', () => {
  expect(contradict([when(number('over', 0.7), number('under', 0.8))])).toBe(false);
  expect(contradict([when(number('over', 0.8), number('under', 0.7))])).toBe(true);
});

test("a rule is read back with its field's label and unit", () => {
  const field = {
    kind: 'products',
    key: 'x',
    label: { en: 'Flash point' },
    type: 'number',
    unit: '°C',
    choices: [],
  };
  expect(conditionSentence(when(number('under', 23)), new Map(), readerFor('en'), [field])).toMatch(
    /Flash point.* is .*23 °C/,
  );
});
