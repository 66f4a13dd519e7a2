import { sampleAnswer, sampleFacts, samplePoint } from '@loadgate/shared/testing';
import { expect, test } from 'vitest';
import { strandedDefects } from './stranded-defects';

const when = (rule) => ({ condition: { match: 'all', rules: [rule] } });
const section = (point, kind?) => ({
  id: point.id,
  title: { en: point.id },
  points: [point],
  repeat: kind && { kind },
});
const sections = [
  section(samplePoint('lights')),
  section(samplePoint('bulb', when({ kind: 'verdict', pointId: 'lights', verdicts: ['nok'] }))),
  section(samplePoint('earthing', when({ kind: 'hazardClass', classes: ['3'] }))),
  section(samplePoint('seal'), 'compartment'),
  section(samplePoint('tread', { type: 'number', min: 1.6 }), 'unit'),
];
const facts = sampleFacts({ product: { name: 'Water', hazardClass: 'none' } });
const strandedAmong = (...answers) =>
  strandedDefects({ template: { sections }, facts, answers, evaluatedOn: '2027-01-10' });

test.each([
  ['a compartment that is gone', 'seal', 'vehicle.3', 'nok', { unit: 'vehicle', number: 3 }],
  ['a trailer that is gone', 'tread', 'trailer', 0.5, { unit: 'trailer' }],
])('a defect on %s is stranded, and says where it was', (_, pointId, instance, value, place) => {
  expect(strandedAmong(sampleAnswer(pointId, value, { instance }))).toMatchObject([{ instance: place }]);
});

test('a defect on a point for another product is stranded', () => {
  expect(strandedAmong(sampleAnswer('earthing', 'nok'))).toMatchObject([{ point: { id: 'earthing' } }]);
});

test('a defect that applies, an OK that is gone and a follow-up that the inspector closed are not', () => {
  expect(
    strandedAmong(
      sampleAnswer('seal', 'nok', { instance: 'vehicle.2' }),
      sampleAnswer('seal', 'ok', { instance: 'vehicle.3' }),
      sampleAnswer('lights', 'ok'),
      sampleAnswer('bulb', 'nok'),
    ),
  ).toEqual([]);
});
