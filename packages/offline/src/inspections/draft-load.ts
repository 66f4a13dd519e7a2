import {
  compartmentsOf,
  compartmentsOfTruck,
  parseDecimal,
  vehicleFieldsSchema,
  type CitedLoad,
  type Facts,
  type Unit,
  type VehicleFacts,
} from '@loadgate/shared';
import type { MasterData } from '../cache/master-data';
import type { DraftFields } from './draft';

type Units = Record<
  Unit,
  Pick<VehicleFacts, 'type' | 'compartments' | 'compartmentLitres'> | null | undefined
>;
type CompartmentProduct = NonNullable<Facts['compartmentProducts']>[string];

/** The compartments that can each be given a product: by the records, or else by the inspector's count. */
function compartmentsToFill(units: Units, { supplied }: DraftFields) {
  const counted = (name: Unit) => {
    const unit = units[name];
    const typed = vehicleFieldsSchema.shape.compartments.safeParse(
      parseDecimal(supplied[`${name}.compartments`] ?? ''),
    );
    return unit && { compartments: compartmentsOf(unit) ?? typed.data ?? 0 };
  };
  return compartmentsOfTruck({ vehicle: counted('vehicle'), trailer: counted('trailer') });
}

/**
 * A draft's products by compartment, as far as its truck and the records still bear them out. `leftOut` are the ids
 * of the products that they no longer do.
 */
export function draftLoad(fields: DraftFields, units: Units, { products }: Pick<MasterData, 'products'>) {
  const compartments = compartmentsToFill(units, fields);
  const named = fields.productId ? (fields.compartmentProductIds ?? {}) : {};
  const held = compartments.flatMap(({ key }): [string, CompartmentProduct][] => {
    const id = named[key];
    if (id === null) return [[key, null]];
    if (id === undefined || id === fields.productId) return [];
    // A product that has been deleted since stays as the draft last saw it.
    const seen = fields.facts?.compartmentProducts?.[key];
    const product = products.get(id) ?? (seen?.id === id ? seen : undefined);
    return product ? [[key, product]] : [];
  });
  const ids = held.map(([key, product]) => [key, product?.id ?? null] as const);
  const kept = new Set([null, fields.productId, ...ids.map(([, id]) => id)]);
  return {
    compartments,
    compartmentProducts: held.length > 0 ? Object.fromEntries(held) : undefined,
    compartmentProductIds: held.length > 0 ? Object.fromEntries(ids) : undefined,
    leftOut: [...new Set(Object.values(named))].filter((id) => !kept.has(id)),
  };
}

/** The load after one compartment is given a product, or none. The main product is always in some compartment. */
export function withCompartmentFilled(
  load: CitedLoad,
  keys: readonly string[],
  key: string,
  id: string | null,
) {
  const named: Record<string, string | null> = { ...load.compartmentProductIds, [key]: id };
  const held = keys.map((each) => [each, named[each] === undefined ? load.productId : named[each]] as const);
  const ids = held.flatMap(([, product]) => product ?? []);
  const productId = ids.find((product) => product === load.productId) ?? ids[0] ?? null;
  const others = productId ? held.filter(([, product]) => product !== productId) : [];
  return { productId, compartmentProductIds: others.length > 0 ? Object.fromEntries(others) : undefined };
}
