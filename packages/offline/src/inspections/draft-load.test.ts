import { sampleFacts, samplePoint } from '@loadgate/shared/testing';
import { expect, test } from 'vitest';
import { withLastReadings } from '../cache/last-readings';
import { EMPTY_FIELDS } from './draft';
import { draftLoad, withCompartmentFilled } from './draft-load';

test('the main product stays in some compartment', () => {
  const keys = ['vehicle.1', 'vehicle.2'];
  const mixed = withCompartmentFilled({ productId: 'diesel' }, keys, 'vehicle.2', 'petrol');
  expect(mixed).toEqual({ productId: 'diesel', compartmentProductIds: { 'vehicle.2': 'petrol' } });
  expect(withCompartmentFilled(mixed, keys, 'vehicle.1', 'petrol')).toEqual({ productId: 'petrol' });
  expect(withCompartmentFilled(mixed, keys, 'vehicle.1', null)).toEqual({
    productId: 'petrol',
    compartmentProductIds: { 'vehicle.1': null },
  });
});

test('a product in a compartment that the truck lacks is named as left out', () => {
  const fields = {
    ...EMPTY_FIELDS,
    productId: 'diesel',
    compartmentProductIds: { 'vehicle.2': 'petrol', 'vehicle.3': 'jet' },
  };
  const load = draftLoad(fields, sampleFacts(), { products: { get: (id) => ({ id }) } });
  expect(load.compartmentProductIds).toEqual({ 'vehicle.2': 'petrol' });
  expect(load.leftOut).toEqual(['jet']);
});

test("the last reading is this tablet's unsent one, unless its report is void", () => {
  const template = { sections: [{ points: [samplePoint('km', { type: 'number', odometer: true })] }] };
  const readings = [{ inspectionId: 'sent', measure: '', value: 100, at: '2027-01-01T08:00:00.000Z' }];
  const history = { get: () => ({ readings }), voidingOf: () => undefined };
  const last = (voided?: object) => {
    const here = {
      id: 'here',
      vehicleId: 'truck',
      submittedAt: '2027-01-02T08:00:00.000Z',
      voided,
      readings: [{ unit: 'vehicle', measure: '', value: 90 }],
    };
    return withLastReadings(
      sampleFacts(),
      template,
      { vehicleId: 'truck', trailerId: null },
      { history, inspections: [here] },
    ).lastReadings;
  };
  expect(last()).toMatchObject([{ value: 90 }]);
  expect(last({ reason: 'Another truck' })).toMatchObject([{ value: 100 }]);
});
