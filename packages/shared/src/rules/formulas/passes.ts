import type { Homes, Repeating } from './calculation.types';
import type { Formula, FormulaFunction, FormulaReference } from './formula.types';
import { partsOf } from './read-formula';

// Which passes of a repeat a reference stands for. Publishing, Step 1 and the evaluator all go by these rules.

export type Call = Extract<Formula, { kind: 'call' }>;

const AGGREGATES: FormulaFunction[] = ['sum', 'count', 'min', 'max'];
export const isAggregate = (formula: Formula) => formula.kind === 'call' && AGGREGATES.includes(formula.name);

/** Those inside an aggregate are left out, since it finds its own passes. */
export function directReferences(formula: Formula): FormulaReference[] {
  if (formula.kind === 'point' || formula.kind === 'field') return [formula];
  return isAggregate(formula) ? [] : partsOf(formula).flatMap(directReferences);
}

export function repeatingOf(reference: FormulaReference, homes: Homes): Repeating | undefined {
  if (reference.kind === 'point') {
    const section = homes.get(reference.pointId)?.section;
    return section?.repeat && section;
  }
  const { subject } = reference;
  return subject === 'unit' || subject === 'compartment' ? { repeat: { kind: subject } } : undefined;
}

/** Whether one pass of `here` has a single value of something that repeats as `source` does. */
export function hasOneValue(source: Repeating | undefined, here: Repeating): boolean {
  if (!source?.repeat || (source.id !== undefined && source.id === here.id)) return true;
  const [kind, hereKind] = [source.repeat.kind, here.repeat?.kind];
  // Outside a repeat, a unit's field is the vehicle's, as it is in a condition.
  if (kind === 'unit' && source.id === undefined) return true;
  const isPart = hereKind === 'unit' || hereKind === 'compartment' || hereKind === 'axle';
  return isPart && (kind === hereKind || kind === 'unit');
}

/**
 * The repeat whose passes an argument of an aggregate is worked out for, if any. A lone argument goes over all passes.
 * One of several stays in this pass where it can, so that `max(${excess}, 0)` is about this compartment.
 */
export function spreadOf(
  call: Call,
  argument: Formula,
  here: Repeating,
  homes: Homes,
): Repeating | undefined {
  const repeats = directReferences(argument).flatMap((reference) => repeatingOf(reference, homes) ?? []);
  if (call.args.length > 1 && repeats.every((source) => hasOneValue(source, here))) return undefined;
  return repeats.find((finest) => repeats.every((source) => hasOneValue(source, finest))) ?? repeats[0];
}

/** Every reference of a formula, with the repeat that it is read in. */
export function placedReferences(
  formula: Formula,
  here: Repeating,
  homes: Homes,
  place = { here, spread: false, counted: false },
): ({ reference: FormulaReference } & typeof place)[] {
  if (formula.kind === 'point' || formula.kind === 'field') return [{ reference: formula, ...place }];
  return partsOf(formula).flatMap((part) => {
    if (formula.kind !== 'call') return placedReferences(part, here, homes, { ...place, counted: false });
    const spread = isAggregate(formula) ? spreadOf(formula, part, here, homes) : undefined;
    const counted = formula.name === 'count';
    return placedReferences(part, spread ?? here, homes, {
      here: spread ?? here,
      spread: place.spread || spread !== undefined,
      counted,
    });
  });
}

interface SectionOfPoints extends Repeating {
  points: readonly { id: string; label: Record<string, string> }[];
}

const knownHomes = new WeakMap<object, Homes>();

export function homesOf(sections: readonly SectionOfPoints[]): Homes {
  const homes =
    knownHomes.get(sections) ??
    new Map(sections.flatMap((section) => section.points.map((point) => [point.id, { section, point }])));
  knownHomes.set(sections, homes);
  return homes;
}
