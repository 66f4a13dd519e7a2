import type { InspectionFlag } from '../types/report.types';
import { metresBetween, positionOf } from './geography';

const FLAG_LIMITS = {
  /** Wider than a large terminal, and than the error of a poor position. */
  metres: 1000,
  secondsPerAnswer: 2,
  /** A shorter checklist can honestly be filled in at a glance. */
  leastAnswers: 10,
};

type Place = Parameters<typeof positionOf>[0];

interface Timing {
  startedAt: string;
  submittedAt: string;
  receivedAt: string;
  wrongDeviceTime?: string | null;
}

export interface FlagInput extends Place, Timing {
  depot: Place;
  turnedAway: boolean;
  /** See `countFreshAnswers`. */
  freshAnswers: number;
}

/** Answers that were carried over from an earlier inspection took no time. */
export const countFreshAnswers = (answers: readonly { carriedFrom?: unknown }[]) =>
  answers.filter(({ carriedFrom }) => !carriedFrom).length;

/** Null where either position is unknown. */
export function metresFromDepot(place: Place, depot: Place): number | null {
  const [here, there] = [positionOf(place), positionOf(depot)];
  return here && there && metresBetween(here, there);
}

/** Null where the times cannot be believed. */
export function secondsTaken({ startedAt, submittedAt, receivedAt, wrongDeviceTime }: Timing): number | null {
  // A wrong clock may have been changed midway. Its times were corrected to the server's, so receipt is a safe end.
  const seconds = (Date.parse(wrongDeviceTime ? receivedAt : submittedAt) - Date.parse(startedAt)) / 1000;
  // Nobody is that quick: the clock stood still or was turned back, or a program sent one time for both.
  return seconds >= 1 ? seconds : null;
}

/** What a supervisor may want to ask about. A flag never changes a result, and what is not known raises none. */
export function flagInspection(input: FlagInput): Record<InspectionFlag, boolean> {
  const { depot, turnedAway, freshAnswers } = input;
  const isTimed = !turnedAway && freshAnswers >= FLAG_LIMITS.leastAnswers;
  return {
    far: (metresFromDepot(input, depot) ?? 0) > FLAG_LIMITS.metres,
    fast: isTimed && (secondsTaken(input) ?? Infinity) < freshAnswers * FLAG_LIMITS.secondsPerAnswer,
  };
}
