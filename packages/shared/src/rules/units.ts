import type { Unit } from '../types/answer.types';
import type { Facts, VehicleAttribute, VehicleFacts } from '../types/facts.types';
import type { FactGap } from '../types/gap.types';

export interface PresentUnit {
  unit: Unit;
  facts: VehicleFacts;
}

export function unitsOf({ vehicle, trailer }: Facts): PresentUnit[] {
  const front: PresentUnit = { unit: 'vehicle', facts: vehicle };
  return trailer ? [front, { unit: 'trailer', facts: trailer }] : [front];
}

/** Null where unknown. A tractor carries no load, so nobody is asked for its compartments. */
export function attributeOf(vehicle: VehicleFacts, attribute: VehicleAttribute): number | null {
  return vehicle[attribute] ?? (attribute === 'compartments' && vehicle.type === 'tractor' ? 0 : null);
}

export function attributeGaps(units: PresentUnit[], attribute: VehicleAttribute): FactGap[] {
  return units
    .filter(({ facts }) => attributeOf(facts, attribute) === null)
    .map(({ unit }) => `${unit}.${attribute}` as const);
}
