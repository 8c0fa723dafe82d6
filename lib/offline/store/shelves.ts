import type { KeyValueStorage } from '../ports';

export type Shelf = 'cache' | 'outbox' | 'notes';

const ROOT = 'credit-risk';

/** Storage keys are `credit-risk/<shelf>/<account>/<name>`. Without an account, the prefix covers every user. */
export function prefixOf(shelf: Shelf, accountId?: string): string {
  return accountId ? `${ROOT}/${shelf}/${accountId}/` : `${ROOT}/${shelf}/`;
}

export async function keysUnder(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** The values that exist. One unreadable row fails a whole batch on Android, so it is then read as ''. */
export async function readValues(storage: KeyValueStorage, keys: readonly string[]): Promise<Map<string, string>> {
  if (keys.length === 0) return new Map();
  try {
    const pairs = await storage.multiGet(keys);
    return new Map(pairs.filter((pair): pair is [string, string] => pair[1] !== null));
  } catch {
    if (keys.length === 1) return new Map(keys.map((key) => [key, '']));
    const singles = await Promise.all(keys.map((key) => readValues(storage, [key])));
    return new Map(singles.flatMap((single) => [...single]));
  }
}
