/**
 * When a truck has an open critical defect, worked out without the shared rules. The simulation has one critical
 * point, `tyres`, and no trailers.
 */

/** What one inspection said of a truck's tyres. */
export interface Said {
  id: string;
  plate: string;
  tyres?: 'ok' | 'nok';
  /** By the tablet's clock and, where that was far ahead, by the server's. */
  times: number[];
  code?: string;
  cleared: boolean;
}

const TEN_MINUTES = 600_000;

/** Reads a submission or a report. */
export function saidIn({ id, facts, answers, rechecks = [], submittedAt, result }, code?: string): Said {
  const values = [
    ...answers
      .filter(({ pointId, carriedFrom }) => pointId === 'tyres' && !carriedFrom)
      .map(({ value }) => value),
    ...rechecks.filter(({ pointId }) => pointId === 'tyres').map(({ repaired }) => (repaired ? 'ok' : 'nok')),
  ];
  const tyres = (['nok', 'ok'] as const).find((value) => values.includes(value));
  const times = [Date.parse(submittedAt)];
  return { id, plate: facts.vehicle.plate, tyres, times, code, cleared: result !== 'fail' };
}

export function noteReceipt({ times }: Said, receivedAt: string) {
  const time = Date.parse(receivedAt);
  if (times[0] - time > TEN_MINUTES && !times.includes(time)) times.push(time);
}

/** The NOKs among `known` that no later OK among `all` answers. Where clocks disagree, the OK counts. */
export const unanswered = (plate: string, known: Said[], all: Said[]) =>
  known.filter(
    (fault) =>
      fault.plate === plate &&
      fault.tyres === 'nok' &&
      !all.some(
        (other) =>
          other.plate === plate &&
          other.tyres === 'ok' &&
          Math.max(...other.times) > Math.min(...fault.times),
      ),
  );
