import type { Facts, VehicleFacts, VehicleAttribute } from '../types/facts.types';
import type { Answer, Instance, Unit } from '../types/inspection.types';
import { LIMITS } from '../types/limits';
import type { Section } from '../types/template.types';
import { emptyAnswer } from './answers';
import { attributeOf, unitsOf } from './units';

export const REPEAT_ATTRIBUTES = { axle: 'axles', compartment: 'compartments' } as const satisfies Record<
  string,
  VehicleAttribute
>;

const countUpTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
const pointIdsOf = (section: Section) => new Set(section.points.map(({ id }) => id));

/** Where no record gives the count, the answers do, so that none of them is left out. At least one. */
function answeredCount(section: Section, answers: readonly Answer[], keyPrefix = ''): number {
  const pointIds = pointIdsOf(section);
  const highest = answers.reduce((most, { pointId, instance }) => {
    if (!pointIds.has(pointId) || !instance.startsWith(keyPrefix)) return most;
    const number = instance.slice(keyPrefix.length);
    return /^\d+$/.test(number) ? Math.max(most, Number(number)) : most;
  }, 1);
  return Math.min(highest, LIMITS.sectionRepeats);
}

const numberedParts = (kind: 'axle' | 'compartment', counted: { unit: Unit; count: number }[]): Instance[] =>
  counted.flatMap(({ unit, count }) =>
    countUpTo(count).map((number) => ({
      key: `${unit}.${number}`,
      kind,
      unit,
      number,
      namesUnit: counted.length > 1,
    })),
  );

/** The passes through a section, in order: a single `undefined` where it does not repeat. */
export function instancesOf(
  section: Section,
  facts: Facts,
  answers: readonly Answer[],
  /** The number of items, where an earlier point gave it. */
  itemCount?: number,
): (Instance | undefined)[] {
  if (!section.repeat) return [undefined];
  const { kind, itemLabel } = section.repeat;
  if (kind === 'manual')
    return countUpTo(itemCount ?? answeredCount(section, answers)).map((number) => ({
      key: String(number),
      kind,
      number,
      itemLabel,
    }));
  if (kind === 'unit') return unitsOf(facts).map(({ unit }) => ({ key: unit, kind, unit }));

  const counted = unitsOf(facts)
    .map(({ unit, facts: unitFacts }) => ({
      unit,
      count: attributeOf(unitFacts, REPEAT_ATTRIBUTES[kind]) ?? answeredCount(section, answers, `${unit}.`),
    }))
    .filter(({ count }) => count > 0);
  return numberedParts(kind, counted);
}

type Counted = Pick<VehicleFacts, 'compartments'> | null | undefined;

/** Every compartment of a truck and its trailer. Where a count is unknown, the highest of the `named` keys gives it. */
export function compartmentsOfTruck(units: Record<Unit, Counted>, named: readonly string[] = []): Instance[] {
  const highest = (unit: Unit) =>
    Math.max(0, ...named.map((key) => (key.startsWith(unit) ? Number(key.slice(unit.length + 1)) : 0)));
  const counted = (['vehicle', 'trailer'] as const)
    .map((unit) => ({ unit, count: units[unit] ? (units[unit].compartments ?? highest(unit)) : 0 }))
    .filter(({ count }) => count > 0);
  return numberedParts('compartment', counted);
}

/** Adds one item to a section that the inspector repeats by hand. */
export function addRepeat(section: Section, answers: readonly Answer[]): Answer[] {
  const next = answeredCount(section, answers) + 1;
  const added =
    next > LIMITS.sectionRepeats ? [] : section.points.map(({ id }) => emptyAnswer(id, String(next)));
  return [...answers, ...added];
}

/** Drops that item's answers and closes the gap in the numbering. */
export function removeRepeat(section: Section, answers: readonly Answer[], number: number): Answer[] {
  const pointIds = pointIdsOf(section);
  return answers.flatMap((answer) => {
    const position = Number(answer.instance);
    if (!pointIds.has(answer.pointId) || !(position >= number)) return [answer];
    if (position === number) return [];
    // A carried answer stands only under the number that it was given for.
    const instance = String(position - 1);
    return [answer.carriedFrom ? emptyAnswer(answer.pointId, instance) : { ...answer, instance }];
  });
}
