import { setImmediate } from 'node:timers/promises';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';
import { isOutage } from '../../database/database-faults';

interface BatchOptions<Item, Result> {
  /** Handles all of the items or none, and returns one result an item, in order. */
  run(items: Item[]): Promise<Result[]>;
  maxItems: number;
  maxRunning: number;
}

/**
 * Calls that arrive while earlier ones are running share the next query or commit. A lone call waits for nobody,
 * and under load one round trip and one disk sync serve many.
 */
export function createBatcher<Item, Result>(options: BatchOptions<Item, Result>) {
  const limit = pLimit(options.maxRunning);

  async function runBatch(items: readonly Item[]): Promise<(Result | Error)[]> {
    try {
      return await options.run([...items]);
    } catch (error) {
      if (items.length === 1 || isOutage(error)) throw error;
      // The fault may be one item's, which must not fail the others.
      const results: (Result | Error)[] = [];
      for (const item of items) results.push(...(await runBatch([item]).catch((fault: Error) => [fault])));
      return results;
    }
  }

  const loader = new DataLoader((items: readonly Item[]) => limit(runBatch, items), {
    cache: false,
    maxBatchSize: options.maxItems,
    // A batch takes more items until there is room to run it and the requests already received have been read.
    batchScheduleFn: (dispatch) => void limit(() => setImmediate()).then(dispatch),
  });
  return (item: Item) => loader.load(item);
}
