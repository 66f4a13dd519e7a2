import { expect, test } from 'vitest';
import { fitsAsWellAsAny, fitsLoad } from './choosing';

const load = (productId, hazardClass) => ({ productId, hazardClass });
const petrol = load('petrol', '3');

test.each([
  [{}, petrol, true],
  [{ hazardClasses: ['3'] }, petrol, true],
  [{ hazardClasses: ['8'] }, petrol, false],
  [{ productIds: ['diesel'] }, petrol, false],
  [{ hazardClasses: ['8'], productIds: ['petrol'] }, petrol, true],
  [{ hazardClasses: ['2'] }, load('propane', '2.1'), true],
  [{ hazardClasses: ['2.3'] }, load('propane', '2.1'), false],
  [{ hazardClasses: ['2.3'] }, load('gas', '2'), true],
  [{ hazardClasses: ['3'] }, load('unclassed', null), true],
  [{ productIds: ['diesel'] }, load(null, null), true],
])('a template limited to %j may be used for %j: %s', (limits, what, fits) =>
  expect(fitsLoad(limits, what)).toBe(fits),
);

test('the last template used is proposed only where no other is meant more closely for the truck or load', () => {
  const templates = {
    general: { vehicleTypes: [] },
    tankers: { vehicleTypes: ['tanker'] },
    flammable: { vehicleTypes: [], hazardClasses: ['3'] },
    petrol: { vehicleTypes: [], productIds: ['petrol'] },
  };
  const proposed = (names, types, what) =>
    names.filter((name) =>
      fitsAsWellAsAny(
        templates[name],
        names.map((other) => templates[other]),
        types,
        what,
      ),
    );
  expect(proposed(['general', 'tankers'], [], petrol)).toEqual(['general', 'tankers']);
  expect(proposed(['general', 'tankers'], ['tanker'], petrol)).toEqual(['tankers']);
  expect(proposed(['general', 'flammable', 'petrol'], ['rigid'], petrol)).toEqual(['petrol']);
  expect(proposed(['general', 'flammable'], ['rigid'], load(null, null))).toEqual(['general']);
  expect(proposed(['tankers', 'flammable'], ['tanker'], petrol)).toEqual([]);
});
