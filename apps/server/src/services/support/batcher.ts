import { isOutage } from '../../database/database-faults';

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface BatchOptions<Item, Result> {
  /** Handles all of the items or none, and returns one result an item, in order. */
  run(items: Item[]): Promise<Result[]>;
  maxItems: number;
  maxRunning: number;
}

/**
 * Group commit: calls that arrive while earlier ones are being written share the next write. A lone call
 * waits for nobody, and under load a round trip and a disk sync serve many.
 */
export function createBatcher<Item, Result>(options: BatchOptions<Item, Result>) {
  const queue: Waiting<Item, Result>[] = [];
  let running = 0;

  async function settle(batch: Waiting<Item, Result>[]) {
    try {
      const results = await options.run(batch.map(({ item }) => item));
      results.forEach((result, index) => batch[index]?.resolve(result));
    } catch (error) {
      // The fault may be one item's, which must not fail the others.
      if (batch.length > 1 && !isOutage(error)) for (const one of batch) await settle([one]);
      else for (const waiting of batch) waiting.reject(error);
    }
  }

  async function drain() {
    do {
      // Lets the requests that have already arrived join in.
      await new Promise(setImmediate);
      if (queue.length > 0) await settle(queue.splice(0, options.maxItems));
    } while (queue.length > 0);
    running -= 1;
  }

  return (item: Item) =>
    new Promise<Result>((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (running >= options.maxRunning) return;
      running += 1;
      void drain();
    });
}
