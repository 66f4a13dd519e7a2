import { ApiError } from '@loadgate/shared';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Platform, Tabs } from './platform';

/** Runs `work` one at a time. Calls made meanwhile share one further run, so none reads stale state. */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  const limit = pLimit(1);
  let waiting: Promise<void> | undefined;
  return () =>
    (waiting ??= limit(() => {
      waiting = undefined;
      return work();
    }));
}

/** `Tabs` for a phone, where there are no other tabs to tell. */
export function singleTab(): Tabs {
  const locks = new Map<string, LimitFunction>();
  return {
    exclusively(name, work) {
      const lock = locks.get(name) ?? pLimit(1);
      locks.set(name, lock);
      return lock(work);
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
