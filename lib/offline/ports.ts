// What the offline core needs from a device. Tests and the simulation supply their own.

import type { ApiClient } from '../api/client';

/** The part of AsyncStorage that is used. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface SecretStorage {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** Authenticated encryption under one account's key. Sealed values are base64. */
export interface Cipher {
  seal(bytes: Uint8Array): Promise<string>;
  open(sealed: string): Promise<Uint8Array>;
}

export type TabMessage =
  { topic: 'session' } | { topic: 'outbox'; accountId: string } | { topic: 'cache'; accountId: string; keys: string[] };

/** Coordination between everything that shares one storage: the tabs of a browser, or the one process of a phone. */
export interface Tabs {
  exclusive<T>(lock: string, task: () => Promise<T>): Promise<T>;
  announce(message: TabMessage): void;
  listen(listener: (message: TabMessage) => void): () => void;
}

/** One account on one device. */
export interface Ports {
  accountId: string;
  storage: KeyValueStorage;
  cipher: Cipher;
  tabs: Tabs;
  call: ApiClient['call'];
  /** By the server's clock, as far as it is known. */
  now(): number;
  newId(): string;
}
