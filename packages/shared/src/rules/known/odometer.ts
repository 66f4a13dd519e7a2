import type { Instance, Unit } from '../../types/answer.types';
import { MOST_READINGS, type Facts, type LastReading, type Reading } from '../../types/facts.types';
import type { AnyPoint, Section } from '../../types/template.types';
import type { Check } from '../check.types';
import { foldText } from '../text';

const isOdometer = (point: AnyPoint) => point.type === 'number' && point.odometer === true;

export const hasOdometer = (sections: readonly Section[]) =>
  sections.some(({ points }) => points.some(isOdometer));

/** Whose meter a point reads, and in what. Readings in different measures, such as km and hours, are never compared. */
function meterOf(point: AnyPoint, instance: Instance | undefined): Omit<Reading, 'value'> {
  const unit: Unit = instance?.unit ?? (point.about === 'trailer' ? 'trailer' : 'vehicle');
  return { unit, measure: foldText(point.unit ?? '').slice(0, 20) };
}

export function lastReadingOf(point: AnyPoint, { lastReadings }: Facts, instance: Instance | undefined) {
  if (!lastReadings || !isOdometer(point)) return undefined;
  const { unit, measure } = meterOf(point, instance);
  return lastReadings.find((reading) => reading.unit === unit && reading.measure === measure);
}

/** A carried answer is no new reading. */
const readValue = ({ point, answer }: Pick<Check, 'point' | 'answer'>) =>
  isOdometer(point) && !answer.carriedFrom && typeof answer.value === 'number' ? answer.value : undefined;

export const readingsIn = (checks: readonly Check[]): Reading[] =>
  checks.flatMap((check) => {
    const value = readValue(check);
    return value === undefined ? [] : { ...meterOf(check.point, check.instance), value };
  });

export const runsBackwards = (check: Pick<Check, 'point' | 'answer' | 'lastReading'>) =>
  check.lastReading !== undefined && (readValue(check) ?? Infinity) < check.lastReading.value;

/** The latest reading of each meter, not the highest: a mistyped one is then forgotten after the next visit. */
export function latestReadings(readings: readonly LastReading[]): LastReading[] {
  const oldestFirst = [...readings].sort((one, other) => Date.parse(one.at) - Date.parse(other.at));
  return [
    ...new Map(
      oldestFirst.map(({ unit, measure, value, at }) => [`${unit} ${measure}`, { unit, measure, value, at }]),
    ).values(),
  ].slice(0, MOST_READINGS);
}
