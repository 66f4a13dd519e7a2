import { factsSchema, type Facts, type VehicleAttribute } from '../../types/facts.types';
import { LIMITS } from '../../types/limits';
import type { HazardClass, VehicleType } from '../../types/master-data.types';
import type { FactHolder, OwnFieldFact, OwnValues } from '../../types/own-field.types';

export type SampleUnit = { type: VehicleType } & Record<VehicleAttribute, number | null>;

/** Everything that a condition, a repeat or a formula can read about a truck. */
export interface SampleTruck {
  vehicle: SampleUnit;
  trailer: SampleUnit | null;
  hazardClass: HazardClass;
  ownFleet: boolean;
  /** The same for every compartment. */
  compartmentLitres: number | null;
  densityKgPerLitre: number | null;
  /** The values of the organisation's own fields. */
  fields?: Partial<Record<FactHolder, OwnValues>>;
}

export const SAMPLE_UNITS: Record<VehicleType, SampleUnit> = {
  tractor: { type: 'tractor', permittedMassKg: 18_000, axles: 2, compartments: 0 },
  trailer: { type: 'trailer', permittedMassKg: 26_000, axles: 3, compartments: 1 },
  rigid: { type: 'rigid', permittedMassKg: 18_000, axles: 2, compartments: 1 },
  tanker: { type: 'tanker', permittedMassKg: 26_000, axles: 3, compartments: 2 },
};

export const SAMPLE_TRUCK: SampleTruck = {
  vehicle: SAMPLE_UNITS.tanker,
  trailer: null,
  hazardClass: '3',
  ownFleet: false,
  compartmentLitres: 10_000,
  densityKgPerLitre: 0.84,
};

// The publishing checks try trucks with whatever number a condition names.
const capacitiesOf = ({ compartments }: SampleUnit, litres: number | null) =>
  compartments && litres
    ? {
        capacityLitres: compartments * litres,
        compartmentLitres: Array.from(
          { length: Math.min(compartments, LIMITS.sectionRepeats) },
          () => litres,
        ),
      }
    : undefined;

let blankFacts: Facts | undefined;

/** Facts with nothing against the truck, so that only the template decides the result. */
export function truckFacts(
  { vehicle, trailer, hazardClass, ownFleet, compartmentLitres, densityKgPerLitre, fields = {} }: SampleTruck,
  ownFields?: OwnFieldFact[],
): Facts {
  const blank = (blankFacts ??= factsSchema.parse({
    vehicle: { plate: 'AB-123-CD', type: 'rigid' },
    carrier: { name: '-' },
    driver: { fullName: '-', licenceNo: '0', licenceExpiry: '9999-12-31' },
    depot: { name: '-', lat: 0, lng: 0 },
    product: { name: '-' },
  }));
  return {
    ...blank,
    vehicle: {
      ...blank.vehicle,
      ...vehicle,
      ...capacitiesOf(vehicle, compartmentLitres),
      fields: fields.vehicle,
    },
    trailer: trailer && {
      ...blank.vehicle,
      ...trailer,
      ...capacitiesOf(trailer, compartmentLitres),
      fields: fields.trailer,
    },
    carrier: { ...blank.carrier, ownFleet, fields: fields.carrier },
    driver: { ...blank.driver, fields: fields.driver },
    product: blank.product && {
      ...blank.product,
      hazardClass,
      ...(densityKgPerLitre && { densityKgPerLitre }),
      fields: fields.product,
    },
    ownFields,
  };
}
