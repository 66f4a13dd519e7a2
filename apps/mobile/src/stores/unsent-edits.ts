import { device } from './device';

type Edited = 'template' | 'sheet';

/** Keeps one user's edits of one thing on this device until the server has them. */
export interface UnsentEditsStore<Edits> {
  read(): Promise<Edits | null>;
  keep(edits: Edits): Promise<void>;
  clear(): Promise<void>;
}

const prefixOf = (edited: Edited, userId: string) => `${edited}-edits/${userId}/`;

export function unsentEditsStore<Edits>(edited: Edited, userId: string, id: string): UnsentEditsStore<Edits> {
  const { records } = device();
  const key = prefixOf(edited, userId) + id;
  return {
    // Only `keep` writes under this key.
    read: async () => JSON.parse((await records.get(key)) ?? 'null') as Edits | null,
    keep: (edits) => records.set(key, JSON.stringify(edits)),
    clear: () => records.remove(key),
  };
}

export async function unsentIds(edited: Edited, userId: string): Promise<string[]> {
  const prefix = prefixOf(edited, userId);
  const keys = await device().records.keys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
