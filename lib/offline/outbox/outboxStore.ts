import { StorageError } from '../errors';
import type { Ports } from '../ports';
import type { Cache } from '../store/cache';
import { openRecord, sealRecord } from '../store/envelope';
import { keysUnder, prefixOf, readValues } from '../store/shelves';
import type { Write } from './write';

/** The versions of a record that this device's own writes led to, one after another. */
export interface OwnVersions {
  id: string;
  from: number;
  to: number;
}

export interface OutboxContents {
  /** Oldest first. */
  writes: Write[];
  /** Positions whose value is damaged or of another format. They stay until the user discards them. */
  unreadable: number[];
}

const MAX_OWN_VERSIONS = 200;

/** The outbox on disk: one encrypted value for each write. Use it under the outbox's lock. */
export class OutboxStore {
  private readonly prefix: string;
  private readonly versionsKey: string;
  /** By stored value, so that reading the queue again decrypts only what another tab changed. */
  private opened = new Map<string, Write | null>();

  constructor(
    private readonly ports: Ports,
    private readonly cache: Cache,
  ) {
    this.prefix = prefixOf('outbox', ports.accountId);
    this.versionsKey = `${prefixOf('notes', ports.accountId)}versions`;
  }

  async read(): Promise<OutboxContents> {
    const { storage, cipher } = this.ports;
    const values = await readValues(storage, await keysUnder(storage, this.prefix));
    const opened = new Map<string, Write | null>();
    const writes: Write[] = [];
    const unreadable: number[] = [];
    for (const [key, value] of values) {
      const write = this.opened.get(value) ?? (await openRecord<Write>(cipher, value));
      opened.set(value, write);
      if (write) writes.push(write);
      else unreadable.push(Number(key.slice(this.prefix.length)));
    }
    this.opened = opened;

    const absorbed = new Set(writes.flatMap((write) => write.absorbed));
    await this.remove(writes.filter(({ id }) => absorbed.has(id)).map(({ position }) => position));
    return { writes: writes.filter(({ id }) => !absorbed.has(id)).sort((a, b) => a.position - b.position), unreadable };
  }

  async put(write: Write): Promise<void> {
    this.opened.set(await this.store(this.prefix + write.position, write), write);
  }

  async remove(positions: number[]): Promise<void> {
    if (positions.length > 0) await this.ports.storage.multiRemove(positions.map((position) => this.prefix + position));
  }

  async readOwnVersions(): Promise<OwnVersions[]> {
    const stored = (await readValues(this.ports.storage, [this.versionsKey])).get(this.versionsKey);
    return (stored && (await openRecord<OwnVersions[]>(this.ports.cipher, stored))) || [];
  }

  async noteOwnVersion(id: string, from: number, to: number): Promise<void> {
    const all = await this.readOwnVersions();
    const last = all.find((versions) => versions.id === id);
    const continues = last && from >= last.from && from <= last.to;
    const others = all.filter((versions) => versions !== last).slice(1 - MAX_OWN_VERSIONS);
    await this.store(this.versionsKey, [...others, { id, from: continues ? last.from : from, to }]);
  }

  private async store(key: string, record: unknown): Promise<string> {
    const { storage, cipher, now } = this.ports;
    const value = await sealRecord(cipher, record, now());
    try {
      await this.cache.space.withRoom(() => storage.multiSet([[key, value]]), value.length);
    } catch (error) {
      throw new StorageError('full', error);
    }
    return value;
  }
}
