import {
  mapCompartments,
  parseDecimal,
  productFieldsSchema,
  vehicleFieldsSchema,
  type FactGap,
  type Facts,
  type ProductFacts,
  type Unit,
  type VehicleFacts,
} from '@loadgate/shared';
import type { DraftFields } from './draft';

// The capacities and densities that formulas read and master data does not have.

type Supplied = DraftFields['supplied'];

export type FigureQuestion = { gap: FactGap } & (
  | { builtIn: 'capacityLitres'; unit: Unit; compartment?: number }
  /** The id is that of a product besides the main one. */
  | { builtIn: 'densityKgPerLitre'; productId?: string }
);

export const figureQuestions = (gaps: readonly FactGap[]) =>
  gaps.flatMap((gap): FigureQuestion[] => {
    const [holder, name, which] = gap.split('.');
    if (name === 'densityKgPerLitre') return [{ gap, builtIn: name, productId: which }];
    if (holder !== 'vehicle' && holder !== 'trailer') return [];
    if (name === 'capacityLitres') return [{ gap, builtIn: name, unit: holder }];
    return name === 'compartmentLitres'
      ? [{ gap, builtIn: 'capacityLitres', unit: holder, compartment: Number(which) }]
      : [];
  });

/** Undefined unless a record could hold it. */
function readFigure(question: FigureQuestion, supplied: Supplied): number | undefined {
  const value = parseDecimal(supplied[question.gap] ?? '');
  if (!value) return undefined;
  if (question.builtIn === 'densityKgPerLitre')
    return productFieldsSchema.shape.densityKgPerLitre.safeParse(value).data ?? undefined;
  const { compartmentLitres, capacityLitres } = vehicleFieldsSchema.shape;
  return question.compartment
    ? compartmentLitres.safeParse([value]).data?.[0]
    : (capacityLitres.safeParse(value).data ?? undefined);
}

const compartmentsAsked = (gaps: readonly FactGap[], unit: Unit) =>
  figureQuestions(gaps).flatMap((question) =>
    'compartment' in question && question.compartment && question.unit === unit
      ? [{ ...question, compartment: question.compartment }]
      : [],
  );

/** A blank leaves the value unknown. Capacities are kept as a list, so none may be blank before one that is given. */
export function isFigureAmiss(
  question: FigureQuestion,
  gaps: readonly FactGap[],
  supplied: Supplied,
): boolean {
  if (supplied[question.gap]?.trim()) return readFigure(question, supplied) === undefined;
  if (question.builtIn !== 'capacityLitres') return false;
  const { unit, compartment = Infinity } = question;
  return compartmentsAsked(gaps, unit).some(
    (later) => later.compartment > compartment && supplied[later.gap]?.trim(),
  );
}

export function withSuppliedFigures(facts: Facts, gaps: readonly FactGap[], supplied: Supplied): Facts {
  const figures = new Map<string, number | undefined>(
    figureQuestions(gaps).map((question) => [question.gap, readFigure(question, supplied)]),
  );
  if (figures.size === 0) return facts;

  function completedUnit(unit: Unit, known: VehicleFacts): VehicleFacts {
    const litres = [...(known.compartmentLitres ?? [])];
    const next = () => figures.get(`${unit}.compartmentLitres.${litres.length + 1}`);
    for (let capacity = next(); capacity !== undefined; capacity = next()) litres.push(capacity);
    return {
      ...known,
      capacityLitres: known.capacityLitres ?? figures.get(`${unit}.capacityLitres`) ?? null,
      ...(litres.length > 0 && { compartmentLitres: litres }),
    };
  }
  function completedProduct<Product extends ProductFacts>(known: Product, which = ''): Product {
    const densityKgPerLitre = figures.get(`product.densityKgPerLitre${which}`);
    return densityKgPerLitre === undefined ? known : { ...known, densityKgPerLitre };
  }

  const { vehicle, trailer, product, compartmentProducts } = facts;
  return {
    ...facts,
    vehicle: completedUnit('vehicle', vehicle),
    trailer: trailer && completedUnit('trailer', trailer),
    product: product && completedProduct(product),
    ...(compartmentProducts && {
      compartmentProducts: mapCompartments(compartmentProducts, (other) =>
        completedProduct(other, `.${other.id}`),
      ),
    }),
  };
}
