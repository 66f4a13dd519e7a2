import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 15;
const ITEMS_PER_CLOCK_READ = 64;

/** Call the result between steps of long work, and await it: now and then it lets other requests run. */
export function createPacer() {
  let sliceEnds = performance.now() + SLICE_MS;
  async function pause() {
    await setImmediate();
    sliceEnds = performance.now() + SLICE_MS;
  }
  return () => (performance.now() > sliceEnds ? pause() : undefined);
}

/** Visits a long list, pausing now and then so that other requests can run. */
export async function forEachPaced<Item>(items: Iterable<Item>, visit: (item: Item, index: number) => void) {
  const pace = createPacer();
  let index = 0;
  for (const item of items) {
    visit(item, index++);
    if (index % ITEMS_PER_CLOCK_READ === 0) await pace();
  }
}
