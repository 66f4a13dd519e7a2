import {
  type Facts,
  type VehicleFacts,
  VEHICLE_ATTRIBUTES,
  type VehicleAttribute,
} from '../../types/facts.types';
import type { Unit } from '../../types/inspection.types';
import { unitsOf } from '../units';
import { compartmentsOf, withZeroAsUnknown } from '../counts';
import { productsOf } from '../loads';
import { ownFactsOf, withOwnFacts, withRecordedValues, type OwnFact } from '../own-fields/fact-values';
import { ownValueOf } from '../own-fields/own-values';
import { withRecordedFigures } from './recorded-figures';

function recordedUnit(shown: VehicleFacts, record: VehicleFacts | null): VehicleFacts {
  if (!record) return shown;
  return {
    ...record,
    permittedMassKg: record.permittedMassKg ?? shown.permittedMassKg,
    axles: record.axles ?? shown.axles,
    compartments: compartmentsOf(record) ?? shown.compartments,
  };
}

function recordedProduct(shown: Facts['product'], record: Facts['product']): Facts['product'] {
  if (!record?.hazardClass) return shown ?? record;
  // The inspector may have said which division of the class it is.
  return shown?.hazardClass?.startsWith(`${record.hazardClass}.`) ? shown : record;
}

/** The facts by the server's records. What the inspector supplied stands wherever the records say nothing. */
export function recordedFacts(shown: Facts, current: Facts): Facts {
  const ownFields = [...(current.ownFields ?? [])];
  // A field may have been deleted since the tablet asked for it.
  for (const field of shown.ownFields ?? [])
    if (!ownFields.some(({ kind, key }) => kind === field.kind && key === field.key)) ownFields.push(field);
  const recorded = withZeroAsUnknown({
    ...current,
    ...(ownFields.length > 0 && { ownFields }),
    vehicle: recordedUnit(shown.vehicle, current.vehicle),
    trailer: shown.trailer && recordedUnit(shown.trailer, current.trailer),
    product: recordedProduct(shown.product, current.product),
  });
  return withRecordedValues(withRecordedFigures(recorded, shown, current), shown, current);
}

/** One of the facts that decide which points apply. */
export type DecidingFact =
  | { name: 'type' | VehicleAttribute; unit: Unit }
  | { name: 'ownFleet' | 'hazardClass'; unit?: undefined }
  | { name: 'own'; own: OwnFact; unit?: undefined };

const classesOf = (facts: Facts) =>
  productsOf(facts)
    .map(({ hazardClass }) => hazardClass)
    .join();

export function differingFacts(shown: Facts, recorded: Facts): DecidingFact[] {
  const differing: DecidingFact[] = unitsOf(shown).flatMap(({ unit, facts }) =>
    (['type', ...VEHICLE_ATTRIBUTES] as const)
      .filter((name) => facts[name] !== recorded[unit]?.[name])
      .map((name) => ({ name, unit })),
  );
  if (shown.carrier.ownFleet !== recorded.carrier.ownFleet) differing.push({ name: 'ownFleet' });
  if (classesOf(shown) !== classesOf(recorded)) differing.push({ name: 'hazardClass' });
  for (const own of ownFactsOf(recorded))
    if (own.value !== ownValueOf(shown[own.holder], own.field.key)) differing.push({ name: 'own', own });
  return differing;
}

/** The recorded facts, with this one as the tablet showed it. */
export function withShownFact(recorded: Facts, shown: Facts, fact: DecidingFact): Facts {
  if (fact.name === 'own') {
    const { holder, field } = fact.own;
    return withOwnFacts(recorded, [{ ...fact.own, value: ownValueOf(shown[holder], field.key) }]);
  }
  const { name, unit } = fact;
  if (unit) return { ...recorded, [unit]: { ...recorded[unit], [name]: shown[unit]?.[name] } };
  return name === 'ownFleet'
    ? { ...recorded, carrier: shown.carrier }
    : { ...recorded, product: shown.product, compartmentProducts: shown.compartmentProducts };
}
