import { sampleAnswer, sampleFacts, samplePoint } from '@loadgate/shared/testing';
import { expect, test } from 'vitest';
import { strandedDefects, withoutDefect } from './stranded-defects';

const sections = [
  { id: 'main', title: {}, points: [samplePoint('howMany', { type: 'number' })] },
  {
    id: 'items',
    title: {},
    repeat: { kind: 'manual' as const, countFrom: 'howMany' },
    points: [
      samplePoint('seal'),
      samplePoint('mass', { type: 'number', minFormula: '2 * 3' }),
      samplePoint('twice', { type: 'calculated', formula: '${mass} * 2', max: 20 }),
    ],
  },
];

function stranded(count: number, pointId: string, value: unknown) {
  const answers = [sampleAnswer('howMany', count), sampleAnswer(pointId, value, { instance: '2' })];
  const input = { template: { sections }, facts: sampleFacts(), answers, evaluatedOn: '2027-01-10' };
  return strandedDefects(input).map(({ key, instance }) => [key, instance?.number]);
}

test('lowering the number of items strands their NOKs, those against a calculated limit too', () => {
  expect(stranded(2, 'seal', 'nok')).toEqual([]);
  expect(stranded(1, 'seal', 'ok')).toEqual([]);
  expect(stranded(1, 'seal', 'nok')).toEqual([['seal|2', 2]]);
  expect(stranded(0, 'mass', 5)).toEqual([['mass|2', 2]]);
  expect(stranded(0, 'mass', 6)).toEqual([]);
});

test('a calculated NOK is stranded before it has a comment, and is withdrawn with its inputs', () => {
  const answers = [sampleAnswer('howMany', 1), sampleAnswer('mass', 11, { instance: '2' })];
  const input = { template: { sections }, facts: sampleFacts(), answers, evaluatedOn: '2027-01-10' };
  const defects = strandedDefects(input);
  expect(defects.map(({ key }) => key)).toEqual(['twice|2']);
  expect(strandedDefects({ ...input, answers: defects.reduce(withoutDefect, answers) })).toEqual([]);
});
