import type { AnyPoint, Section } from '../../types/template.types';
import { takesAnswer } from '../answers';
import { rulesOf } from '../points/registry';

/** A signature, a seal and a photo belong to the inspection that they were given for. A calculation is done again. */
export function isAlwaysAsked(point: Pick<AnyPoint, 'type' | 'photoRequired'>): boolean {
  const { valueMedia, computesValue, alwaysAsked } = rulesOf(point);
  return [valueMedia, computesValue, alwaysAsked, point.photoRequired].some(Boolean);
}

/** Why a point that is marked good for the day cannot be. */
export function goodForDayProblem(
  point: AnyPoint,
  section: Section,
): 'typeNotForDay' | 'loadForDay' | undefined {
  if (!point.goodForDay || !takesAnswer(point)) return undefined;
  if (isAlwaysAsked(point)) return 'typeNotForDay';
  return point.about === 'load' || section.repeat?.kind === 'compartment' ? 'loadForDay' : undefined;
}
