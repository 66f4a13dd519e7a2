import { setImmediate } from 'node:timers/promises';

const TURN_MS = 15;
const ITEMS_PER_CLOCK_READ = 64;

/** Visits a long list in turns, letting other requests run in between. */
export async function forEachPaced<Item>(items: Iterable<Item>, visit: (item: Item, index: number) => void) {
  let turnEnds = performance.now() + TURN_MS;
  let index = 0;
  for (const item of items) {
    visit(item, index++);
    if (index % ITEMS_PER_CLOCK_READ === 0 && performance.now() > turnEnds) {
      await setImmediate();
      turnEnds = performance.now() + TURN_MS;
    }
  }
}
