import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../ports';

// AsyncStorage uses localStorage in a browser. That reaches the disk seconds after a write, and one tab can read a
// stale value even while it holds a lock. IndexedDB has neither fault.
const records = createStore('credit-risk', 'records');

export const storage: KeyValueStorage = {
  getAllKeys: () => keys<string>(records),
  async multiGet(names) {
    const values = await getMany<string | undefined>([...names], records);
    return names.map((name, index) => [name, values[index] ?? null]);
  },
  multiSet: (pairs) => setMany(pairs, records),
  multiRemove: (names) => delMany([...names], records),
};
