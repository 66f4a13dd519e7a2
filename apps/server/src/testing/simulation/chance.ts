import fc from 'fast-check';

export type Chance = ReturnType<typeof chanceFrom>;

export function chanceFrom(seed: number) {
  const [numbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat(999_999))), { seed, numRuns: 1 });
  const below = (limit: number) => numbers.next().value % limit;
  return {
    below,
    happens: (probability: number) => below(1000) < probability * 1000,
    pick: <T>(items: readonly T[]): T => items[below(items.length || 1)],
  };
}
