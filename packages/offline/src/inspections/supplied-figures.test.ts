import { sampleFacts, samplePoint } from '@loadgate/shared/testing';
import { expect, test } from 'vitest';
import { askedGaps, hasUnansweredGap, withSupplied } from './supplied-facts';

const litres = samplePoint('litres', {
  type: 'number',
  maxFormula: '${compartment.capacityLitres} * ${product.densityKgPerLitre}',
});
const sections = [{ id: 'each', title: {}, repeat: { kind: 'compartment' }, points: [litres] }];
const onRecord = sampleFacts({ vehicle: { compartments: null }, product: { name: 'Oil' } });
const given = {
  'vehicle.compartments': '2',
  'vehicle.compartmentLitres.1': '9000',
  'vehicle.compartmentLitres.2': '7 500',
  'product.densityKgPerLitre': '0,835',
};
const gaps = askedGaps(sections, onRecord, given);

test('asks for the capacity of each compartment that the inspector counted, and for the density', () => {
  expect(hasUnansweredGap(gaps, given, onRecord)).toBe(false);
  expect(withSupplied(onRecord, gaps, given)).toMatchObject({
    vehicle: { compartments: 2, compartmentLitres: [9000, 7500] },
    product: { densityKgPerLitre: 0.835 },
  });
});

test.each([
  ['product.densityKgPerLitre', '835', true],
  ['product.densityKgPerLitre', '', false],
  ['vehicle.compartmentLitres.1', '', true],
  ['vehicle.compartmentLitres.2', '', false],
  ['vehicle.compartmentLitres.2', '-1', true],
])('%s typed as “%s” holds Step 1: %s', (gap, typed, holds) => {
  expect(hasUnansweredGap(gaps, { ...given, [gap]: typed }, onRecord)).toBe(holds);
});
