import type { KeyValueStore } from '../platform';

// Only this package writes these texts, each from a value of the type that it is read back as.
export const parseStored = <T>(text: string) => JSON.parse(text) as T;

export async function readJson<T>(store: KeyValueStore, key: string): Promise<T | null> {
  const text = await store.get(key);
  return text === null ? null : parseStored<T>(text);
}

/** The rest of each key that starts with `folder/`. */
export function idsIn(folder: string, keys: readonly string[]): string[] {
  return keys.filter((key) => key.startsWith(`${folder}/`)).map((key) => key.slice(folder.length + 1));
}
