import type { Instance, Unit } from '../../types/answer.types';
import type { Facts, ProductFacts, VehicleFacts } from '../../types/facts.types';
import type { FactGap } from '../../types/gap.types';
import { attributeOf, unitsOf } from '../units';
import { compartmentOf } from '../loads';
import { findOwnField, ownValueOf } from '../own-fields/own-values';
import type { Failure } from './calculation.types';
import { exactOf } from './exact';
import type { FieldReference, FormulaSubject } from './formula.types';
import { failed, type Term, valued } from './terms';

const UNIT_FIELDS = ['permittedMassKg', 'capacityLitres', 'axles', 'compartments'] as const;

/** The built-in fields that are numbers. Any other key is one of the organisation's own fields. */
export const FORMULA_FIELDS = {
  vehicle: UNIT_FIELDS,
  trailer: UNIT_FIELDS,
  unit: UNIT_FIELDS,
  compartment: ['capacityLitres'],
  driver: [],
  carrier: [],
  product: ['densityKgPerLitre'],
} as const satisfies Record<FormulaSubject, readonly string[]>;

/** A field's value, or the failure and what Step 1 can ask for to mend it. */
type Reading = number | { failure: Failure; gaps?: FactGap[] };
type Unknown = Extract<Failure, { reason: 'unknown' }>;

function ownReading(
  holder: Unknown['holder'],
  record: Parameters<typeof ownValueOf>[0],
  key: string,
  facts: Facts,
) {
  const value = ownValueOf(record, key);
  if (typeof value === 'number') return value;
  const own = findOwnField(facts.ownFields, holder, key)?.label;
  return { failure: { reason: 'unknown', holder, own }, gaps: [`${holder}.fields.${key}`] } satisfies Reading;
}

function unitReading(holder: Unit, unit: VehicleFacts | null, key: string, facts: Facts): Reading {
  if (!unit) return { failure: { reason: 'noTrailer' } };
  const builtIn = UNIT_FIELDS.find((each) => each === key);
  if (!builtIn) return ownReading(holder, unit, key, facts);
  // A tractor holds nothing, so nobody is asked for its capacity.
  const value =
    builtIn === 'capacityLitres'
      ? (unit.capacityLitres ?? (unit.type === 'tractor' ? 0 : null))
      : attributeOf(unit, builtIn);
  return value ?? { failure: { reason: 'unknown', holder, builtIn }, gaps: [`${holder}.${builtIn}`] };
}

function productReading(
  product: (ProductFacts & { id?: string }) | null,
  key: string,
  facts: Facts,
): Reading {
  if (!product) return { failure: { reason: 'unknown', holder: 'product' }, gaps: ['product'] };
  const isMain = product === facts.product;
  if (key !== 'densityKgPerLitre') {
    const reading = ownReading('product', product, key, facts);
    return typeof reading === 'number' || isMain ? reading : { failure: reading.failure };
  }
  return (
    product.densityKgPerLitre ?? {
      failure: { reason: 'unknown', holder: 'product', builtIn: key },
      gaps: [isMain ? 'product.densityKgPerLitre' : `product.densityKgPerLitre.${product.id}`],
    }
  );
}

/** One reading, or one for each product where the formula does not say which compartment it means. */
function readingsOf(
  { subject, key }: FieldReference,
  instance: Instance | undefined,
  facts: Facts,
): Reading[] {
  const compartment = compartmentOf(facts, instance);
  const unit = instance?.unit ?? 'vehicle';
  switch (subject) {
    case 'vehicle':
    case 'trailer':
      return [unitReading(subject, facts[subject], key, facts)];
    case 'unit':
      return [unitReading(unit, facts[unit], key, facts)];
    case 'driver':
    case 'carrier':
      return [ownReading(subject, facts[subject], key, facts)];
    case 'compartment': {
      const number = instance?.number;
      if (!compartment || !number || key !== 'capacityLitres') return [{ failure: { reason: 'unreadable' } }];
      const failure = { reason: 'unknown', holder: unit, compartment: number } as const;
      // Capacities are kept as a list, so those before it are asked for too.
      const known = facts[unit]?.compartmentLitres?.length ?? 0;
      const gapAt = (_: unknown, index: number) => `${unit}.compartmentLitres.${known + index + 1}` as const;
      return [compartment.capacityLitres ?? { failure, gaps: Array.from({ length: number - known }, gapAt) }];
    }
    case 'product': {
      const others = Object.values(facts.compartmentProducts ?? {}).filter((other) => other !== null);
      const products = compartment ? [compartment.product] : [facts.product, ...others];
      return products.map((product) => productReading(product, key, facts));
    }
  }
}

export function fieldTerm(reference: FieldReference, instance: Instance | undefined, facts: Facts): Term {
  const readings = readingsOf(reference, instance, facts);
  const { failure } = readings.find((reading) => typeof reading !== 'number') ?? {};
  if (failure) return failed(failure, failure.reason === 'noTrailer' ? 'wholly' : undefined);
  return new Set(readings).size > 1
    ? failed({ reason: 'severalProducts' })
    : valued(exactOf(Number(readings[0])));
}

export const fieldGaps = (
  reference: FieldReference,
  instance: Instance | undefined,
  facts: Facts,
): FactGap[] =>
  readingsOf(reference, instance, facts).flatMap((reading) =>
    typeof reading === 'number' ? [] : (reading.gaps ?? []),
  );

/** The vehicle and trailer, or all their compartments. A failure where their number is not known. */
export function partsOfTruck(kind: 'unit' | 'compartment', facts: Facts): Instance[] | Term {
  const parts: Instance[] = [];
  for (const { unit, facts: record } of unitsOf(facts)) {
    const count = attributeOf(record, 'compartments');
    if (kind === 'unit') parts.push({ key: unit, kind, unit });
    else if (count === null) return failed({ reason: 'unknown', holder: unit, builtIn: 'compartments' });
    else
      for (let number = 1; number <= count; number++)
        parts.push({ key: `${unit}.${number}`, kind, unit, number });
  }
  return parts;
}
