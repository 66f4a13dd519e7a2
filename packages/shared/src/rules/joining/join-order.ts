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
 * goes between the same two of them as the side that moved or added it chose. `winner` places one that both moved apart.
 */
export function joinOrder(lists: Versions<readonly string[]>, winner: Side): string[] {
  const inBase = new Set(lists.base);
  const read = (keys: readonly string[]) => ({
    positions: new Map(keys.map((key, position) => [key, position])),
    moved: movedKeys(lists.base, keys),
  });
  const [mine, theirs] = [read(lists.mine), read(lists.theirs)];

  const unmoved = lists.mine.filter(
    (key) => inBase.has(key) && theirs.positions.has(key) && !mine.moved.has(key) && !theirs.moved.has(key),
  );
  const anchors = new Set(unmoved);

  /** For each key, how many unmoved keys come before it. */
  function gapNumbers(keys: readonly string[]) {
    let gap = 0;
    return new Map(keys.map((key) => [key, anchors.has(key) ? gap++ : gap]));
  }
  const gaps = { mine: gapNumbers(lists.mine), theirs: gapNumbers(lists.theirs) };

  function placedBy(key: string): Side {
    if (!theirs.positions.has(key)) return 'mine';
    if (!mine.moved.has(key)) return 'theirs';
    if (!theirs.moved.has(key)) return 'mine';
    return gaps.mine.get(key) === gaps.theirs.get(key) ? 'theirs' : winner;
  }

  /** What a side placed before the first unmoved key, after it, after the second, and so on. */
  function runsOf(side: Side) {
    const runs: string[][] = [[], ...unmoved.map(() => [])];
    for (const [key, gap] of gaps[side])
      if (!anchors.has(key) && placedBy(key) === side) runs[gap]?.push(key);
    return runs;
  }

  const bothPutFirst = (one = '', other = '') =>
    [mine, theirs].every(({ positions }) => (positions.get(one) ?? Infinity) < (positions.get(other) ?? -1));

  const theirRuns = runsOf('theirs');
  return runsOf('mine').flatMap((own, index) => {
    const other = theirRuns[index] ?? [];
    const placed = bothPutFirst(own[0], other[0]) ? [...own, ...other] : [...other, ...own];
    return [...placed, ...unmoved.slice(index, index + 1)];
  });
}
