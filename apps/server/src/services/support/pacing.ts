import { setImmediate } from 'node:timers/promises';

const TURN_MS = 15;
const ITEMS_PER_CLOCK_READ = 64;

/** Call the result between steps of long work, and await it: now and then it lets other requests run. */
export function createPacer() {
  let turnEnds = performance.now() + TURN_MS;
  async function pause() {
    await setImmediate();
    turnEnds = performance.now() + TURN_MS;
  }
  return () => (performance.now() > turnEnds ? pause() : undefined);
}

/** Visits a long list in turns, letting other requests run in between. */
export async function forEachPaced<Item>(items: Iterable<Item>, visit: (item: Item, index: number) => void) {
  const pace = createPacer();
  let index = 0;
  for (const item of items) {
    visit(item, index++);
    if (index % ITEMS_PER_CLOCK_READ === 0) await pace();
  }
}
