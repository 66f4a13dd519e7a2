import { expect, test } from 'vitest';
import { sampleAnswer, sampleFacts, samplePoint } from '../testing';
import { evaluateInspection } from './evaluate';
import { morePointsMayFollow } from './points-to-come';
import { irregularities } from './receipt/irregularities';
import { checkTemplate } from './templates/publishing-checks';

const DAY = '2027-01-10';
const facts = sampleFacts();
const sectionsWith = (number = {}, countFrom = 'howMany') => [
  { id: 'main', title: { en: 'Main' }, points: [samplePoint('howMany', { type: 'number', ...number })] },
  {
    id: 'items',
    title: { en: 'Extinguishers' },
    repeat: { kind: 'manual' as const, countFrom },
    points: [samplePoint('seal', { critical: true })],
  },
];

function evaluate(value, sections = sectionsWith()) {
  const answers = [sampleAnswer('howMany', value)];
  const { groups, checks } = evaluateInspection({ template: { sections }, facts, answers, evaluatedOn: DAY });
  const items = groups.filter(({ instance }) => instance);
  return {
    items: items.length,
    byHand: items.some(({ counted }) => !counted),
    problems: checks.find(({ key }) => key === 'howMany')?.problems,
    more: morePointsMayFollow(sections, facts, checks),
  };
}

test.each([0, 1, 3, '3', 50])('the number %j gives that many items', (value) => {
  expect(evaluate(value)).toEqual({ items: Number(value), byHand: false, problems: [], more: false });
});

test.each([
  [null, 'unanswered'],
  ['two', 'invalidNumber'],
  [2.5, 'invalidCount'],
  [-1, 'invalidCount'],
  [51, 'invalidCount'],
])('the number %j stops Submit, and more points may follow', (value, problem) => {
  expect(evaluate(value)).toEqual({ items: 1, byHand: false, problems: [problem], more: true });
});

test('a number that is NA or hidden skips nothing: items are added by hand', () => {
  const hidden = sectionsWith({ condition: { match: 'all', rules: [{ kind: 'trailer', present: true }] } });
  expect(evaluate('na')).toMatchObject({ items: 1, byHand: true });
  expect(evaluate(0, hidden)).toMatchObject({ items: 1, byHand: true });
});

test('the server refuses a NOK on an item beyond the number, and ignores an OK', () => {
  const found = (value) => {
    const answers = [sampleAnswer('howMany', 1), sampleAnswer('seal', value, { instance: '2' })];
    return irregularities({ answers, media: [] }, sectionsWith(), facts, DAY);
  };
  expect(found('nok')).toEqual([{ reason: 'noSuchPart', key: 'seal|2' }]);
  expect(found('ok')).toEqual([]);
});

test('publishing needs an earlier Number point, and warns where 0 would clear a truck', () => {
  const kinds = (sections) => checkTemplate(sections).map(({ kind, blocking }) => [kind, blocking]);
  const refused = [['countPoint', true]];
  expect(kinds(sectionsWith({ critical: true, min: 1 }))).toEqual([]);
  expect(kinds(sectionsWith({ min: 1 }))).toEqual([['countMayBeZero', false]]);
  expect(kinds(sectionsWith({}, ''))).toEqual(refused);
  expect(kinds(sectionsWith({ type: 'text' }))).toEqual(refused);
  expect(kinds(sectionsWith().reverse())).toEqual(refused);
});

test('more points may follow only where the truck allows the point that waits for an answer', () => {
  const more = (present: boolean, value) => {
    const rules = [
      { kind: 'verdict', pointId: 'tyres', verdicts: ['nok'] },
      { kind: 'trailer', present },
    ];
    const points = [samplePoint('tyres'), samplePoint('spare', { condition: { match: 'all', rules } })];
    const sections = [{ id: 'main', title: {}, points }];
    const answers = [sampleAnswer('tyres', value)];
    const { checks } = evaluateInspection({ template: { sections }, facts, answers, evaluatedOn: DAY });
    return morePointsMayFollow(sections, facts, checks);
  };
  expect([more(false, null), more(false, 'ok'), more(true, null)]).toEqual([true, false, false]);
});
