import { dequal } from 'dequal';

import type { Versions } from './joining/versions';

/** Whichever side changed it; where both did, `winner`. */
export function settleEdit<Value>({ base, mine, theirs }: Versions<Value>, winner: 'mine' | 'theirs'): Value {
  if (dequal(mine, base)) return theirs;
  return dequal(theirs, base) || winner === 'mine' ? mine : theirs;
}

/** Each item is settled alone, so that two people can change different ones. */
export function settleItems<Item>(
  lists: Versions<readonly Item[] | undefined>,
  keyOf: (item: Item) => string,
  winner: 'mine' | 'theirs',
): Item[] {
  const byKey = (items: readonly Item[] = []) => new Map(items.map((item) => [keyOf(item), item]));
  const [base, mine, theirs] = [byKey(lists.base), byKey(lists.mine), byKey(lists.theirs)];
  return [...new Set([...theirs.keys(), ...mine.keys()])].flatMap(
    (key) => settleEdit({ base: base.get(key), mine: mine.get(key), theirs: theirs.get(key) }, winner) ?? [],
  );
}
