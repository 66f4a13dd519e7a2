import { ApiError } from '@loadgate/shared';
import type { Platform, Tabs } from './platform';

/** Runs `work` one at a time. Calls made meanwhile share one further run, so none reads stale state. */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  let waiting: Promise<void> | undefined;
  const start = () => {
    waiting = undefined;
    return work();
  };
  return () => (last = waiting ??= last.then(start, start));
}

export function singleTab(): Tabs {
  const holders = new Map<string, Promise<unknown>>();
  return {
    exclusively(name, work) {
      const turn = (holders.get(name) ?? Promise.resolve()).then(work, work);
      holders.set(name, turn);
      return turn;
    },
    announce: () => undefined,
    listen: () => () => undefined,
  };
}

function failureCode(error: unknown): string {
  if (error instanceof ApiError) return error.code;
  return error instanceof Error ? error.name : 'unknown';
}

/** Work that no screen waits for. Whatever fails here is tried again by a later sync. */
export function createBackground(platform: Platform) {
  const running = new Set<Promise<void>>();
  const note = (error: unknown) => platform.noteFailure(failureCode(error));

  /** The promise that it returns never rejects. */
  function attempt(work: Promise<unknown>): Promise<void> {
    const tracked: Promise<void> = work.then(() => undefined, note).finally(() => running.delete(tracked));
    running.add(tracked);
    return tracked;
  }

  return {
    note,
    attempt,
    run: (work: Promise<unknown>) => void attempt(work),
    /** Resolves once nothing is running. Timers that have yet to fire don't count. */
    async settled() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}

export interface Context extends Platform {
  background: ReturnType<typeof createBackground>;
}
