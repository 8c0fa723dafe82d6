import { createStore, del, get, set } from 'idb-keyval';
import type { SecretStorage } from '../ports';

// A browser has no secure store: these are as safe as the browser profile that holds them.
const store = createStore('credit-risk-secrets', 'secrets');

export const secrets: SecretStorage = {
  get: async (name) => (await get<string>(name, store)) ?? null,
  set: (name, value) => set(name, value, store),
  remove: (name) => del(name, store),
};
