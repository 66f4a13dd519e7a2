import {
  factGaps,
  hazardClassSchema,
  isTankerWithoutCompartments,
  parseDecimal,
  VEHICLE_ATTRIBUTES,
  vehicleFieldsSchema,
  type FactGap,
  type Facts,
  type Section,
  type Unit,
  type VehicleAttribute,
  type VehicleFacts,
  type VehicleType,
  type FactHolder,
} from '@loadgate/shared';
import type { DraftFields } from './draft';
import { figureQuestions, isFigureAmiss, withSuppliedFigures } from './supplied-figures';
import { withSuppliedValues } from './supplied-values';

type Supplied = DraftFields['supplied'];

/** Anything less is a mass in tonnes, and would hide the checks for heavy vehicles. */
const LEAST_MASS_KG = 100;

/** Null unless it is a whole number that a unit of this type can have. */
function readAttribute(attribute: VehicleAttribute, typed = '', type?: VehicleType): number | null {
  const value = parseDecimal(typed);
  if (value === null || !Number.isInteger(value)) return null;
  if (attribute === 'permittedMassKg' && value < LEAST_MASS_KG) return null;
  if (isTankerWithoutCompartments({ type, [attribute]: value })) return null;
  return vehicleFieldsSchema.shape[attribute].safeParse(value).data ?? null;
}

export const attributeQuestions = (gaps: readonly FactGap[]) =>
  (['vehicle', 'trailer'] as const)
    .flatMap((unit) =>
      VEHICLE_ATTRIBUTES.map((attribute) => ({ unit, attribute, gap: `${unit}.${attribute}` as const })),
    )
    .filter(({ gap }) => gaps.includes(gap));

/** A count cannot stay blank: its section would show once, and clear the truck on its first axle alone. */
export const needsAnswer = (attribute: VehicleAttribute, typed = '', type?: VehicleType) =>
  (typed.trim() !== '' || attribute !== 'permittedMassKg') && readAttribute(attribute, typed, type) === null;

type UnitTypes = Record<Unit, { type: VehicleType } | null | undefined>;

export const hasUnansweredGap = (gaps: readonly FactGap[], supplied: Supplied, units: UnitTypes) =>
  attributeQuestions(gaps).some(({ unit, attribute, gap }) =>
    needsAnswer(attribute, supplied[gap], units[unit]?.type),
  ) || figureQuestions(gaps).some((question) => isFigureAmiss(question, gaps, supplied));

/** The facts with what the inspector said about their gaps. What master data knows is never replaced. */
export function withSupplied(facts: Facts, gaps: readonly FactGap[], supplied: Supplied): Facts {
  const completed = (unit: Unit, known: VehicleFacts) =>
    attributeQuestions(gaps)
      .filter((question) => question.unit === unit)
      .reduce(
        (sum, { attribute, gap }) => ({
          ...sum,
          [attribute]: readAttribute(attribute, supplied[gap], known.type),
        }),
        known,
      );
  const hazardClass = gaps.includes('hazardClass')
    ? hazardClassSchema.safeParse(supplied.hazardClass).data
    : undefined;
  const completedFacts = {
    ...facts,
    vehicle: completed('vehicle', facts.vehicle),
    trailer: facts.trailer && completed('trailer', facts.trailer),
    product: facts.product && hazardClass ? { ...facts.product, hazardClass } : facts.product,
  };
  return withSuppliedValues(withSuppliedFigures(completedFacts, gaps, supplied), gaps, supplied);
}

/** What Step 1 asks. Which capacities are missing is known only once the number of compartments is. */
export function askedGaps(sections: readonly Section[], onRecord: Facts, supplied: Supplied): FactGap[] {
  const gaps = factGaps(sections, onRecord);
  const counts = gaps.filter((gap) => gap.endsWith('.compartments') && supplied[gap]);
  if (counts.length === 0) return gaps;
  const figures = figureQuestions(factGaps(sections, withSupplied(onRecord, counts, supplied)));
  return [...gaps.filter((gap) => figureQuestions([gap]).length === 0), ...figures.map(({ gap }) => gap)];
}

/** Forgets what was said about a record that has been swapped. */
export const withoutSupplied = (supplied: Supplied, about: FactHolder): Supplied =>
  Object.fromEntries(
    Object.entries(supplied).filter(([gap]) => !(gap === 'hazardClass' ? 'product' : gap).startsWith(about)),
  );
