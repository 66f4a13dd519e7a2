import type { ImportProgress } from '@loadgate/shared';
import pLimit from 'p-limit';
import { perServer, type Resources } from '../../../context';

// Each holds a whole table in memory, so the rest wait their turn.
const AT_ONCE = 2;

const stateOf = perServer(() => ({
  inTurn: pLimit(AT_ONCE),
  running: new Map<string | symbol, ImportProgress>(),
}));

/** Runs an import or export, which reports how far it is by changing `progress`. */
export async function takeTurn<Result>(
  ctx: Resources,
  progressId: string | undefined,
  work: (progress: ImportProgress) => Promise<Result>,
): Promise<Result> {
  const { inTurn, running } = stateOf(ctx);
  const progress: ImportProgress = { stage: 'reading', fraction: 0 };
  const key = progressId ?? Symbol();
  running.set(key, progress);
  return inTurn(work, progress).finally(() => running.delete(key));
}

export const progressOf = (ctx: Resources, progressId: string): ImportProgress =>
  stateOf(ctx).running.get(progressId) ?? { stage: null, fraction: 0 };
