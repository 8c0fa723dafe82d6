import type { KeyValueStorage } from '../ports';
import { writtenAtOf } from './envelope';
import { keysUnder, prefixOf, readValues } from './shelves';

/** Android gives AsyncStorage 6 MB in all. What the cache leaves is for the outbox and SQLite's own overhead. */
export const CACHE_BUDGET_BYTES = 4_000_000;
/** Android cannot read back a value of about 2 MB. */
export const MAX_VALUE_BYTES = 1_500_000;
/** Charged for each entry, which also bounds their number. */
const ENTRY_OVERHEAD_BYTES = 400;

interface Usage {
  bytes: number;
  usedAt: number;
}

interface Options {
  storage: KeyValueStorage;
  now(): number;
  /** Pinned entries go only after all others. */
  isPinned(key: string): boolean;
  onEvicted(keys: string[]): void;
}

/** Keeps the caches of all the device's users within one budget, least recently used out first. */
export class CacheSpace {
  private readonly usage = new Map<string, Usage>();
  private isMeasured = false;

  constructor(private readonly options: Options) {}

  async write(pairs: [string, string][]): Promise<void> {
    await this.measure();
    const incoming = pairs.reduce((sum, [, value]) => sum + value.length + ENTRY_OVERHEAD_BYTES, 0);
    const replaced = pairs.reduce((sum, [key]) => sum + (this.usage.get(key)?.bytes ?? 0), 0);
    const rewritten = new Set(pairs.map(([key]) => key));
    await this.free(this.bytesUnder('') + incoming - replaced - CACHE_BUDGET_BYTES, rewritten);
    await this.withRoom(
      () => this.options.storage.multiSet(pairs),
      incoming,
      (key) => !this.options.isPinned(key),
    );
    for (const [key, value] of pairs) this.note(key, value, this.options.now());
  }

  /** Runs a write, and while the disk refuses it, gives up more and more cache. */
  async withRoom(write: () => Promise<void>, bytes: number, mayGo = (_key: string): boolean => true): Promise<void> {
    for (let wanted = bytes; ; wanted *= 4) {
      try {
        return await write();
      } catch (error) {
        await this.measure();
        const spared = new Set([...this.usage.keys()].filter((key) => !mayGo(key)));
        if ((await this.free(wanted, spared)) === 0) throw error;
      }
    }
  }

  async remove(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.options.storage.multiRemove(keys);
    for (const key of keys) this.usage.delete(key);
  }

  touch(key: string): void {
    const usage = this.usage.get(key);
    if (usage) usage.usedAt = this.options.now();
  }

  /** Another tab wrote or removed these. */
  remeasure(keys: string[]): void {
    for (const key of keys) this.usage.delete(key);
    this.isMeasured = false;
  }

  bytesUnder(prefix: string): number {
    let total = 0;
    for (const [key, { bytes }] of this.usage) if (key.startsWith(prefix)) total += bytes;
    return total;
  }

  /** Put off until the first write, so that a launch reads only what it shows. */
  async measure(): Promise<void> {
    if (this.isMeasured) return;
    const { storage } = this.options;
    const unknown = (await keysUnder(storage, prefixOf('cache'))).filter((key) => !this.usage.has(key));
    for (const [key, value] of await readValues(storage, unknown)) this.note(key, value, writtenAtOf(value));
    this.isMeasured = true;
  }

  private note(key: string, value: string, usedAt: number): void {
    this.usage.set(key, { bytes: value.length + ENTRY_OVERHEAD_BYTES, usedAt });
  }

  private async free(bytes: number, spared: ReadonlySet<string>): Promise<number> {
    if (bytes <= 0) return 0;
    const candidates = [...this.usage]
      .filter(([key]) => !spared.has(key))
      .map(([key, usage]) => ({ key, ...usage, pinned: Number(this.options.isPinned(key)) }))
      .sort((a, b) => a.pinned - b.pinned || a.usedAt - b.usedAt);
    const evicted: string[] = [];
    let freed = 0;
    for (const candidate of candidates) {
      if (freed >= bytes) break;
      evicted.push(candidate.key);
      freed += candidate.bytes;
    }
    await this.remove(evicted);
    if (evicted.length > 0) this.options.onEvicted(evicted);
    return freed;
  }
}
