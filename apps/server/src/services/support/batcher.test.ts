import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createBatcher } from './batcher';

test('calls that arrive one by one while a batch runs share the next batch', async () => {
  const batches: number[][] = [];
  let finishFirst;
  const firstFinished = new Promise((resolve) => (finishFirst = resolve));
  async function run(items: number[]) {
    batches.push(items);
    await firstFinished;
    return items.map((item) => 2 * item);
  }
  const double = createBatcher({ run, maxItems: 3, maxRunning: 1 });

  const results = [double(1)];
  await vi.waitFor(() => expect(batches).toHaveLength(1), { interval: 1 });
  for (const item of [2, 3, 4, 5]) {
    results.push(double(item));
    await setImmediate();
  }
  finishFirst();
  expect(await Promise.all(results)).toEqual([2, 4, 6, 8, 10]);
  expect(batches).toEqual([[1], [2, 3, 4], [5]]);
});
