import type { Facts, ProductFacts, VehicleFacts } from '../types/facts.types';
import type { Instance } from '../types/inspection.types';

/** Changes what each compartment holds. An empty one stays empty. */
export const mapCompartments = <From, To>(
  held: Readonly<Record<string, From | null>>,
  change: (value: From) => To,
): Record<string, To | null> =>
  Object.fromEntries(
    Object.entries(held).map(([key, value]) => [key, value === null ? null : change(value)]),
  );

/** Null where unknown. A tank with one compartment needs no list. */
function capacityOf(unit: VehicleFacts, number: number): number | null {
  const whole = unit.compartments === 1 && unit.capacityLitres ? unit.capacityLitres : null;
  return unit.compartmentLitres?.[number - 1] ?? whole;
}

/**
 * The compartment that a pass through a section is about. An empty one still gives the main product, so that a
 * quantity entered for it is counted.
 */
export function compartmentOf(facts: Facts, instance: Instance | undefined) {
  if (instance?.kind !== 'compartment' || !instance.unit || !instance.number) return undefined;
  const unit = facts[instance.unit];
  const own = facts.compartmentProducts?.[instance.key];
  const product: ProductFacts | null = own ?? facts.product;
  return { capacityLitres: unit && capacityOf(unit, instance.number), product, empty: own === null };
}

/** Every product of the load, each once, the main one first. */
export function productsOf({ product, compartmentProducts = {} }: Facts): ProductFacts[] {
  const others = new Map(Object.values(compartmentProducts).flatMap((own) => (own ? [[own.id, own]] : [])));
  return [...(product ? [product] : []), ...others.values()];
}
