import type { KeyValueStorage } from '../ports';

const ANDROID_DATABASE_BYTES = 6 * 1024 * 1024;
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

/** AsyncStorage with Android's limits: a write past 6 MB fails whole, and so does a read that meets a 2 MB value. */
export class FakeStorage implements KeyValueStorage {
  values = new Map<string, string>();
  capacity = ANDROID_DATABASE_BYTES;

  get bytes(): number {
    return sizeOf(this.values);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => {
      const value = this.values.get(key) ?? null;
      if (value && value.length >= ANDROID_ROW_BYTES) throw new Error('Row too big to fit into CursorWindow');
      return [key, value];
    });
  }

  async multiSet(pairs: [string, string][]): Promise<void> {
    const after = new Map([...this.values, ...pairs]);
    if (sizeOf(after) > this.capacity) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    this.values = after;
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.values.delete(key);
  }
}

function sizeOf(values: Map<string, string>): number {
  let bytes = 0;
  for (const [key, value] of values) bytes += key.length + value.length;
  return bytes;
}
