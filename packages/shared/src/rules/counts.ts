import type { Facts, VehicleFacts } from '../types/facts.types';
import type { Instance, Unit } from '../types/inspection.types';
import { attributeOf } from './units';
import type { CheckGroup } from './evaluate';
import { isTankerWithoutCompartments } from './records';
import { REPEAT_ATTRIBUTES } from './repeats';

/**
 * A tank has at least one compartment, so a tanker's 0 means that nobody has counted. This is applied as facts are
 * made, not as they are evaluated, so that a stored report keeps showing the points that were asked.
 * Where nobody has, a list of capacities gives the count.
 */
export const compartmentsOf = ({
  type,
  compartments,
  compartmentLitres,
}: Pick<VehicleFacts, 'type' | 'compartments' | 'compartmentLitres'>) =>
  (isTankerWithoutCompartments({ type, compartments }) ? null : compartments) ??
  compartmentLitres?.length ??
  null;

export function withZeroAsUnknown(facts: Facts): Facts {
  const read = (unit: VehicleFacts) => ({ ...unit, compartments: compartmentsOf(unit) });
  return { ...facts, vehicle: read(facts.vehicle), trailer: facts.trailer && read(facts.trailer) };
}

export interface Count {
  unit: Unit;
  attribute: 'axles' | 'compartments';
}

/** The number that this pass through a section depends on, if the facts lack it. */
export function unknownCountOf(instance: Instance | undefined, facts: Facts): Count | undefined {
  if (!instance?.unit || (instance.kind !== 'axle' && instance.kind !== 'compartment')) return undefined;
  const count = { unit: instance.unit, attribute: REPEAT_ATTRIBUTES[instance.kind] };
  const unit = facts[count.unit];
  return unit && attributeOf(unit, count.attribute) === null ? count : undefined;
}

/** The numbers that the sections which apply repeat by, and that the facts lack. */
export const unknownCounts = (groups: readonly CheckGroup[], facts: Facts): Count[] => [
  ...new Map(
    groups
      .flatMap(({ instance }) => unknownCountOf(instance, facts) ?? [])
      .map((count) => [`${count.unit}.${count.attribute}`, count]),
  ).values(),
];
