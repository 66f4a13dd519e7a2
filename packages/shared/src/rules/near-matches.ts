/** Characters that are misread for one another on a dirty plate, each under the digit that it resembles. */
const MISREAD: Record<string, string> = {
  O: '0',
  Q: '0',
  D: '0',
  I: '1',
  L: '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
};
/** In a shorter text, one character off is a different text. */
const SHORTEST_WITH_SLIP = 4;

/** The nearest first. A `slip` is one character wrong, missing or extra. */
export const LIKENESSES = ['lookAlike', 'swapped', 'slip'] as const;
export type Likeness = (typeof LIKENESSES)[number];

const looksLike = (one = '', other = '') => (MISREAD[one] ?? one) === (MISREAD[other] ?? other);

/**
 * How one plate could be a misreading of another: any number of look-alikes, and at most one swap or slip.
 * Takes `searchKey`s, which have no accents. It stops at the first differences, so a whole fleet can be compared.
 */
export function likeness(one: string, other: string): Likeness | undefined {
  if (Math.abs(one.length - other.length) > 1) return undefined;
  const shorter = Math.min(one.length, other.length);
  const longer = Math.max(one.length, other.length);
  let head = 0;
  while (head < shorter && looksLike(one[head], other[head])) head++;
  if (head === longer) return 'lookAlike';
  if (longer < SHORTEST_WITH_SLIP) return undefined;

  let tail = 0;
  while (head + tail < shorter && looksLike(one[one.length - 1 - tail], other[other.length - 1 - tail]))
    tail++;
  const differing = longer - head - tail;
  if (differing === 1) return 'slip';
  const isSwap =
    differing === 2 &&
    shorter === longer &&
    looksLike(one[head], other[head + 1]) &&
    looksLike(one[head + 1], other[head]);
  return isSwap ? 'swapped' : undefined;
}
