import type { Instance } from '../types/answer.types';
import type { Facts, ProductFacts, VehicleFacts } from '../types/facts.types';

/** The products that an inspection or a draft names. */
export interface CitedLoad {
  productId: string | null;
  compartmentProductIds?: Record<string, string | null> | null;
}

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

/** The ids of the products beside the main one, each once. */
export const otherProductIdsOf = ({ productId, compartmentProductIds }: CitedLoad): string[] => [
  ...new Set(Object.values(compartmentProductIds ?? {}).flatMap((id) => (id && id !== productId ? id : []))),
];

/** The same for two loads that have the same product in every compartment. */
export const loadKeyOf = ({ productId, compartmentProductIds }: CitedLoad): string | null =>
  productId &&
  [
    productId,
    ...Object.entries(compartmentProductIds ?? {})
      .flatMap(([key, id]) => (id === productId ? [] : `${key}=${id}`))
      .sort(),
  ].join(' ');

/** The records behind a load's ids, for `factsFrom`. */
export const compartmentRecords = <Found>(
  { compartmentProductIds }: CitedLoad,
  find: (id: string) => Found,
) => (compartmentProductIds ? mapCompartments(compartmentProductIds, find) : undefined);

/** "Diesel + Petrol". */
export const productNamesOf = (facts: Facts): string | null =>
  productsOf(facts)
    .map(({ name }) => name)
    .join(' + ') || null;

/** The keys under which a submission's load contradicts itself or its truck. No release of the app sends one. */
export function unsoundCompartments(load: CitedLoad, facts: Facts, hasOwnFacts: boolean): string[] {
  const { productId, compartmentProductIds: ids } = load;
  const shown = mapCompartments(facts.compartmentProducts ?? {}, ({ id }) => id);
  return Object.keys({ ...ids, ...shown }).filter((key) => {
    const [name, number] = key.split('.');
    const unit = name === 'trailer' ? facts.trailer : facts.vehicle;
    const exists = unit && Number(number) <= (unit.compartments ?? Infinity);
    return !productId || !exists || (hasOwnFacts && ids?.[key] !== shown[key]);
  });
}
