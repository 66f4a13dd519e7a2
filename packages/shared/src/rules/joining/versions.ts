export type Side = 'mine' | 'theirs';

/** Two people's edits of one thing. `base` is what both started from. */
export type Versions<Value> = Record<'base' | Side, Value>;

export const mapVersions = <From, To>(
  { base, mine, theirs }: Versions<From>,
  read: (value: From) => To,
): Versions<To> => ({ base: read(base), mine: read(mine), theirs: read(theirs) });

function partsOf(value: unknown): Record<string, unknown> | undefined {
  if (typeof value === 'object' && value !== null) return value as Record<string, unknown>;
  return value === undefined || value === null || value === '' ? {} : undefined;
}

const trimmed = (value: unknown) => (typeof value === 'string' ? value.trim() : value);

/**
 * Deep equality that ignores what forms and the server write differently: spaces around a text, and absent, null or empty.
 * An object that holds a null is not empty: `sameAs: { checkId: null }` is a manager's answer.
 */
export function sameValue(one: unknown, other: unknown): boolean {
  if (trimmed(one) === trimmed(other)) return true;
  const [a, b] = [partsOf(trimmed(one)), partsOf(trimmed(other))];
  if (!a || !b) return false;
  const parts = { ...a, ...b };
  if ((!one || !other) && Object.values(parts).includes(null)) return false;
  return Object.keys(parts).every((key) => sameValue(a[key], b[key]));
}
