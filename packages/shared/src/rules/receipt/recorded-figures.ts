import type { Facts, ProductFacts, VehicleFacts } from '../../types/facts.types';

function unitFigures(shown: VehicleFacts, record: VehicleFacts) {
  const onRecord = record.compartmentLitres ?? [];
  // A tank of one compartment has its capacity on record without a list.
  const isWhole = record.compartments === 1 && !!record.capacityLitres;
  const litres = [...onRecord, ...(isWhole ? [] : (shown.compartmentLitres ?? []).slice(onRecord.length))];
  return {
    capacityLitres: record.capacityLitres ?? shown.capacityLitres,
    ...(litres.length > 0 && { compartmentLitres: litres }),
  };
}

function density(shown: ProductFacts | null | undefined, record: ProductFacts | null | undefined) {
  const densityKgPerLitre = record?.densityKgPerLitre ?? shown?.densityKgPerLitre;
  return densityKgPerLitre == null ? {} : { densityKgPerLitre };
}

/** Gives `facts` the capacities and densities on record, or those that the inspector gave where there are none. */
export function withRecordedFigures(facts: Facts, shown: Facts, current: Facts): Facts {
  const { vehicle, trailer, product, compartmentProducts } = facts;
  const others = Object.entries(compartmentProducts ?? {}).map(
    ([key, other]) =>
      [key, other && { ...other, ...density(shown.compartmentProducts?.[key], other) }] as const,
  );
  return {
    ...facts,
    vehicle: { ...vehicle, ...unitFigures(shown.vehicle, current.vehicle) },
    trailer: trailer && { ...trailer, ...unitFigures(shown.trailer ?? trailer, current.trailer ?? trailer) },
    product: product && { ...product, ...density(shown.product, current.product) },
    ...(compartmentProducts && { compartmentProducts: Object.fromEntries(others) }),
  };
}
