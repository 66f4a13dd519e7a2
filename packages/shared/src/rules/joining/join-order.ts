import type { Side, Versions } from './versions';

/** The fewest keys whose moving turns `before` into `after`: all but the longest run still in its old order. */
export function movedKeys(before: readonly string[], after: readonly string[]): Set<string> {
  interface Run {
    key: string;
    position: number;
    previous: Run | undefined;
  }
  const positions = new Map(before.map((key, position) => [key, position]));
  const moved = new Set<string>();
  const runs: Run[] = [];
  for (const key of after) {
    const position = positions.get(key);
    if (position === undefined) continue;
    moved.add(key);
    let length = runs.length;
    while ((runs[length - 1]?.position ?? -1) > position) length -= 1;
    runs[length] = { key, position, previous: runs[length - 1] };
  }
  for (let run = runs.at(-1); run; run = run.previous) moved.delete(run.key);
  return moved;
}

/**
 * Every key that either side has, with both sides' moves. Keys that nobody moved stay in order, and each other key
 * goes between the same two of them as the side that moved or added it chose. `winner` places one that both moved.
 */
export function joinOrder(lists: Versions<readonly string[]>, winner: Side): string[] {
  const inBase = new Set(lists.base);
  const read = (keys: readonly string[]) => ({
    positions: new Map(keys.map((key, position) => [key, position])),
    moved: movedKeys(lists.base, keys),
  });
  const [mine, theirs] = [read(lists.mine), read(lists.theirs)];

  function placedBy(key: string): Side | undefined {
    if (!theirs.positions.has(key)) return 'mine';
    if (!mine.positions.has(key) || !inBase.has(key)) return 'theirs';
    if (mine.moved.has(key)) return theirs.moved.has(key) ? winner : 'mine';
    return theirs.moved.has(key) ? 'theirs' : undefined;
  }

  /** What a side placed before the first unmoved key, after it, after the second, and so on. */
  function gapsOf(side: Side) {
    const gaps: string[][] = [[]];
    for (const key of lists[side]) {
      const placer = placedBy(key);
      if (!placer) gaps.push([]);
      else if (placer === side) gaps.at(-1)?.push(key);
    }
    return gaps;
  }

  const bothPutFirst = (one = '', other = '') =>
    [mine, theirs].every(({ positions }) => (positions.get(one) ?? Infinity) < (positions.get(other) ?? -1));

  const unmoved = lists.mine.filter((key) => !placedBy(key));
  const theirGaps = gapsOf('theirs');
  return gapsOf('mine').flatMap((own, index) => {
    const other = theirGaps[index] ?? [];
    const placed = bothPutFirst(own[0], other[0]) ? [...own, ...other] : [...other, ...own];
    return [...placed, ...unmoved.slice(index, index + 1)];
  });
}
