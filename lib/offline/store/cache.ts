import { createStore } from 'zustand/vanilla';
import type { Ports } from '../ports';
import { CacheSpace, MAX_VALUE_BYTES } from './cacheSpace';
import { openRecord, sealRecord } from './envelope';
import { keysUnder, prefixOf, readValues } from './shelves';

export interface CacheEntry<T = unknown> {
  data: T;
  /** When the server said so. */
  asOf: number;
  /** Later than `asOf` once the reply to a write has been folded in. */
  changedAt: number;
}

export interface CacheState {
  /** Goes up whenever what `peek` and `keysOf` give may have changed. */
  revision: number;
  problem: 'full' | 'damaged' | null;
}

interface Options extends Omit<Ports, 'call' | 'newId'> {
  isPinned(key: string): boolean;
}

/** One account's copies of server replies: one encrypted value for each, read into memory on first use. */
export class Cache {
  readonly state = createStore<CacheState>(() => ({ revision: 0, problem: null }));
  readonly space: CacheSpace;
  isOpen = true;
  private readonly prefix: string;
  private readonly memory = new Map<string, CacheEntry>();
  private readonly loading = new Map<string, Promise<void>>();
  private readonly lastWrite = new Map<string, number>();
  private readonly viewed = new Set<string>();
  private keys = new Set<string>();
  private tickets = 0;

  constructor(private readonly options: Options) {
    this.prefix = prefixOf('cache', options.accountId);
    this.space = new CacheSpace({
      storage: options.storage,
      now: options.now,
      isPinned: (stored) => stored.startsWith(this.prefix) && options.isPinned(this.keyOf(stored)),
      onEvicted: (stored) => this.dropped(stored.filter((key) => key.startsWith(this.prefix)).map(this.keyOf)),
    });
  }

  async open(): Promise<void> {
    this.keys = new Set((await keysUnder(this.options.storage, this.prefix)).map(this.keyOf));
  }

  has(key: string): boolean {
    return this.keys.has(key);
  }

  keysOf(prefix: string): string[] {
    return [...this.keys].filter((key) => key.startsWith(prefix));
  }

  /** The entry if it is in memory. One that `has` reports and this does not give needs `load`. */
  peek<T>(key: string): CacheEntry<T> | undefined {
    return this.memory.get(key) as CacheEntry<T> | undefined;
  }

  async get<T>(key: string): Promise<CacheEntry<T> | undefined> {
    await this.load([key]);
    return this.peek(key);
  }

  async load(keys: string[]): Promise<void> {
    const wanted = keys.filter((key) => this.keys.has(key) && !this.memory.has(key) && !this.loading.has(key));
    if (wanted.length > 0) {
      const reading = this.readFromDisk(wanted);
      for (const key of wanted) this.loading.set(key, reading);
    }
    await Promise.all(new Set(keys.map((key) => this.loading.get(key))));
  }

  wasViewed(key: string): boolean {
    return this.viewed.has(key);
  }

  markViewed(key: string): void {
    this.viewed.add(key);
    this.space.touch(this.prefix + key);
  }

  /** Take one before a request and hand it to `put`, so that a slow reply cannot replace something newer. */
  ticket(): number {
    return ++this.tickets;
  }

  /** Shows at once. The promise tells when it is on disk, and never rejects: a cache can be fetched again. */
  async put(entries: [string, CacheEntry][], ticket = this.ticket()): Promise<void> {
    if (!this.isOpen) return;
    const newer = entries.filter(([key]) => (this.lastWrite.get(key) ?? 0) <= ticket);
    for (const [key, entry] of newer) {
      this.memory.set(key, entry);
      this.keys.add(key);
      this.lastWrite.set(key, ticket);
    }
    this.changed();
    await this.onDisk(() => this.writeToDisk(newer));
  }

  async remove(keys: string[], ticket = this.ticket()): Promise<void> {
    const held = keys.filter((key) => this.keys.has(key) && (this.lastWrite.get(key) ?? 0) <= ticket);
    if (held.length === 0) return;
    this.forget(held);
    await this.onDisk(async () => {
      await this.space.remove(held.map((key) => this.prefix + key));
      this.announce(held);
    });
  }

  /** Another tab wrote or removed these. What is on screen stays until its replacement has been read. */
  async refresh(keys: string[]): Promise<void> {
    this.space.remeasure(keys.map((key) => this.prefix + key));
    for (const key of keys) this.lastWrite.set(key, this.ticket());
    await this.readFromDisk(keys);
  }

  async bytesHeld(): Promise<number> {
    await this.space.measure();
    return this.space.bytesUnder(this.prefix);
  }

  close(): void {
    this.isOpen = false;
  }

  async wipe(): Promise<void> {
    this.close();
    this.forget([...this.keys]);
    const { storage, tabs } = this.options;
    await tabs.exclusive('cache', async () => this.space.remove(await keysUnder(storage, this.prefix)));
  }

  private async readFromDisk(keys: string[]): Promise<void> {
    const { storage, cipher } = this.options;
    const ticket = this.ticket();
    const values = await readValues(
      storage,
      keys.map((key) => this.prefix + key),
    );
    const damaged: string[] = [];
    await Promise.all(
      keys.map(async (key) => {
        const stored = values.get(this.prefix + key);
        const entry = stored === undefined ? undefined : await openRecord<CacheEntry>(cipher, stored);
        if ((this.lastWrite.get(key) ?? 0) > ticket) return;
        if (entry === null) {
          damaged.push(key);
        } else if (entry) {
          this.memory.set(key, entry);
          this.keys.add(key);
        } else {
          this.memory.delete(key);
          this.keys.delete(key);
        }
      }),
    );
    for (const key of keys) this.loading.delete(key);
    this.changed();
    if (damaged.length === 0) return;
    this.state.setState({ problem: 'damaged' });
    await this.remove(damaged);
  }

  private async writeToDisk(entries: [string, CacheEntry][]): Promise<void> {
    if (!this.isOpen || entries.length === 0) return;
    const { cipher, now } = this.options;
    const pairs = await Promise.all(
      entries.map(async ([key, entry]): Promise<[string, string]> => [
        this.prefix + key,
        await sealRecord(cipher, entry, now()),
      ]),
    );
    await this.space.write(pairs.filter(([, value]) => value.length <= MAX_VALUE_BYTES));
    if (this.state.getState().problem === 'full') this.state.setState({ problem: null });
    this.announce(entries.map(([key]) => key));
  }

  private async onDisk(task: () => Promise<void>): Promise<void> {
    await this.options.tabs.exclusive('cache', task).catch(() => this.state.setState({ problem: 'full' }));
  }

  private dropped(keys: string[]): void {
    this.forget(keys);
    this.announce(keys);
  }

  private forget(keys: string[]): void {
    for (const key of keys) {
      this.memory.delete(key);
      this.keys.delete(key);
    }
    this.changed();
  }

  private announce(keys: string[]): void {
    this.options.tabs.announce({ topic: 'cache', accountId: this.options.accountId, keys });
  }

  private changed(): void {
    this.state.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  private readonly keyOf = (stored: string): string => stored.slice(this.prefix.length);
}
