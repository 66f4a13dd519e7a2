import type { RecordStore } from '@loadgate/offline';
import { createStore, del, get, keys, set } from 'idb-keyval';

// AsyncStorage would use localStorage, which is full at five million characters.
function inIndexedDb(name: string): RecordStore {
  const store = createStore(name, 'values');
  return {
    get: async (key) => (await get<string>(key, store)) ?? null,
    set: (key, value) => set(key, value, store),
    remove: (key) => del(key, store),
    keys: () => keys<string>(store),
  };
}

export const records = inIndexedDb('loadgate-records');
export const secrets = inIndexedDb('loadgate-secrets');
