import { clear, createStore, delMany, entries, get, set } from 'idb-keyval';
import { type DownloadShelf, MAX_KEPT_DOWNLOADS } from './ports';

interface Kept {
  sealed: string;
  keptAt: number;
}

const store = createStore('credit-risk-documents', 'documents');

export const shelf: DownloadShelf = {
  get: async (name) => (await get<Kept>(name, store))?.sealed ?? null,
  async put(name, sealed) {
    await set(name, { sealed, keptAt: Date.now() } satisfies Kept, store);
    const newestFirst = (await entries<string, Kept>(store)).sort(([, a], [, b]) => b.keptAt - a.keptAt);
    const oldNames = newestFirst.slice(MAX_KEPT_DOWNLOADS).map(([old]) => old);
    await delMany(oldNames, store);
  },
  wipe: () => clear(store),
};
