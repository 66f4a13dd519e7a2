import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleFacts, sampleId, samplePoint } from '../testing/samples';
import { capacitiesText, splitCapacities } from './capacities';
import { evaluateInspection } from './evaluate';
import { loadKeyOf } from './loads';
import { parseDecimal } from './numbers';
import { fitsLoad } from './templates/choosing';

test.each([
  '5000/7000/7000',
  '5 000 ; 7 000 ; 7 000',
  '5000, 7000, 7000',
  '5000,7000,7000',
  '5000 7000 7000',
  '5 000 7 000 7 000',
  '5000-7000-7000',
  '5000 + 2 x 7000',
  'C1: 5000 | C2: 7000 | C3: 7000',
  '٥٠٠٠/٧٠٠٠/٧٠٠٠',
])('%s is three capacities', (text) =>
  expect(splitCapacities(text).map(parseDecimal)).toEqual([5000, 7000, 7000]),
);

test('any list of capacities reads back as it was written', () => {
  const litres = fc.array(
    fc.integer({ min: 1, max: 100_000_000 }).map((millilitres) => millilitres / 1000),
    { minLength: 1, maxLength: 25 },
  );
  fc.assert(
    fc.property(
      litres,
      (list) => void expect(splitCapacities(capacitiesText(list)).map(parseDecimal)).toEqual(list),
    ),
    { seed: 17 },
  );
});

test('a condition on the class sees every product, and in a compartment only its own', () => {
  const condition = { match: 'all', rules: [{ kind: 'hazardClass', classes: ['3'] }] };
  const sections = [
    { id: 'truck', title: {}, points: [samplePoint('earth', { condition })] },
    {
      id: 'tank',
      title: {},
      repeat: { kind: 'compartment' },
      points: [samplePoint('sensor', { condition })],
    },
  ];
  const asked = (hazardClass: string | null) => {
    const compartmentProducts = {
      'vehicle.2': { id: sampleId(1), name: 'Other', hazardClass },
      'vehicle.3': null,
    };
    const product = { name: 'Water', hazardClass: 'none' };
    const facts = sampleFacts({ vehicle: { compartments: 3 }, product, compartmentProducts });
    return evaluateInspection({
      template: { sections },
      facts,
      answers: [],
      evaluatedOn: '2027-01-10',
    }).checks.map(({ key }) => key);
  };
  expect(asked('3')).toEqual(['earth', 'sensor|vehicle.2']);
  expect(asked(null)).toEqual(['earth', 'sensor|vehicle.2']);
  expect(asked('8')).toEqual([]);
});

test('a template limited by class must suit every dangerous product', () => {
  const [petrol, acid, water] = ['3', '8', 'none'].map((hazardClass) => ({
    productId: hazardClass,
    hazardClass,
  }));
  expect(fitsLoad({ hazardClasses: ['3'] }, water, petrol)).toBe(true);
  expect(fitsLoad({ hazardClasses: ['3'] }, petrol, acid)).toBe(false);
  expect(fitsLoad({ hazardClasses: ['none'] }, water, petrol)).toBe(false);
});

test('two loads are the same only with the same product in each compartment', () => {
  const key = (compartmentProductIds?: Record<string, string | null>) =>
    loadKeyOf({ productId: 'a', compartmentProductIds });
  expect(key()).toBe('a');
  expect(key({ 'vehicle.1': 'a' })).toBe('a');
  expect(
    new Set([key(), key({ 'vehicle.1': 'b' }), key({ 'vehicle.2': 'b' }), key({ 'vehicle.1': null })]).size,
  ).toBe(4);
});
