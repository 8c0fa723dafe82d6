import { createStore } from 'zustand/vanilla';
import type { Ports } from '../ports';
import type { Cache } from '../store/cache';
import { mergeChanges } from './merge';
import { OutboxStore, type OutboxContents } from './outboxStore';
import { isConflict, isEdit, sendableOf, type Change, type Refusal, type Write } from './write';

/** Makes a change, given the last queued write of its record and the record's version after this device's writes. */
export type ChangeMaker = (last: Write | undefined, version: number) => Change;

/**
 * One account's unsent writes, in order. Every operation reads the queue from disk under a lock and is on disk
 * before it shows in `state`, so that neither a kill nor another tab can lose one.
 */
export class Outbox {
  readonly state = createStore<OutboxContents>(() => ({ writes: [], unreadable: [] }));
  private readonly store: OutboxStore;

  constructor(
    private readonly ports: Ports,
    cache: Cache,
  ) {
    this.store = new OutboxStore(ports, cache);
  }

  get writes(): Write[] {
    return this.state.getState().writes;
  }

  async reload(): Promise<void> {
    await this.locked(async () => this.show(await this.store.read()));
  }

  /** The version that a record read at `version` has now, if only this device has written to it since. */
  async latestVersion(recordId: string, version: number): Promise<number> {
    const own = (await this.store.readOwnVersions()).find(({ id }) => id === recordId);
    return own && version >= own.from && version <= own.to ? own.to : version;
  }

  add(recordId: string, versionRead: number, makeChange: ChangeMaker): Promise<void> {
    return this.edit(async ({ writes, unreadable }) => {
      const { newId, now } = this.ports;
      const last = writes.findLast((write) => write.record.id === recordId);
      const version = await this.latestVersion(recordId, versionRead);
      const change = makeChange(last, version);
      const merged = last && !last.isSent && mergeChanges(last, change);
      if (merged) {
        // New content may pass where the old was refused, but only the user can settle a conflict.
        const refusal = isConflict(last) ? last.refusal : null;
        return this.store.put({ ...last, ...merged, refusal, idempotencyKey: newId(), savedAt: now() });
      }
      const position = Math.max(writes.at(-1)?.position ?? 0, ...unreadable) + 1;
      const delivery = { id: newId(), position, idempotencyKey: newId(), version, savedAt: now() };
      await this.store.put({ ...change, ...delivery, isSent: false, serverFailures: 0, refusal: null, absorbed: [] });
    });
  }

  /** The next write to send, frozen on disk first: from here on it is only ever resent unchanged. */
  claimNext(): Promise<Write | undefined> {
    return this.edit(async ({ writes }) => {
      const [next] = sendableOf(writes);
      if (next && !next.isSent) await this.store.put({ ...next, isSent: true });
      return next;
    });
  }

  /** The write goes last, so that a kill before then repeats these steps with the server's stored reply. */
  complete(sent: Write, version: number): Promise<void> {
    return this.editWrite(sent.id, async (write, later) => {
      // Settling a conflict moves a write onto someone else's version. An edit from before that must not follow it
      // there, or it would write over their text unasked.
      const following = later.filter((next) => next.version === write.version || !isEdit(next));
      for (const next of following) if (!next.isSent) await this.store.put({ ...next, version });
      await this.store.noteOwnVersion(write.record.id, write.version, version);
      await this.store.remove([write.position]);
    });
  }

  /** A refused write was not applied, so it can change again, and takes in the edits made while it was away. */
  park(sent: Write, refusal: Refusal): Promise<void> {
    return this.editWrite(sent.id, async (write, later) => {
      let parked: Write = { ...write, isSent: false, refusal };
      for (const next of later) {
        const merged = mergeChanges(parked, next);
        if (!merged) break;
        const absorbed = [...parked.absorbed, next.id];
        const stillRefused = refusal.status === 409 ? refusal : null;
        parked = { ...parked, ...merged, absorbed, refusal: stillRefused, idempotencyKey: this.ports.newId() };
      }
      await this.store.put(parked);
    });
  }

  /** Parks it, still frozen, at the `limit`th failure, so that one write cannot stop the whole queue for good. */
  noteServerFailure(sent: Write, failure: Refusal, limit: number): Promise<void> {
    return this.editWrite(sent.id, (write) => {
      const serverFailures = write.serverFailures + 1;
      return this.store.put({ ...write, serverFailures, refusal: serverFailures >= limit ? failure : null });
    });
  }

  retry(id: string): Promise<void> {
    return this.editWrite(id, (write) => this.store.put({ ...write, refusal: null, serverFailures: 0 }));
  }

  /** Puts the user's correction, or their side of a conflict, in the place of a refused write. */
  replace(id: string, change: Change, version: number): Promise<void> {
    return this.editWrite(id, async (write) => {
      if (write.isSent) return;
      await this.store.put({ ...write, ...change, version, refusal: null, idempotencyKey: this.ports.newId() });
    });
  }

  discard(id: string): Promise<void> {
    return this.editWrite(id, ({ position }) => this.store.remove([position]));
  }

  discardUnreadable(): Promise<void> {
    return this.edit(({ unreadable }) => this.store.remove(unreadable));
  }

  private editWrite(id: string, task: (write: Write, laterOfRecord: Write[]) => Promise<void>): Promise<void> {
    return this.edit(async ({ writes }) => {
      const write = writes.find((candidate) => candidate.id === id);
      if (!write) return;
      await task(
        write,
        writes.filter(({ record, position }) => record.id === write.record.id && position > write.position),
      );
    });
  }

  private edit<Result>(task: (contents: OutboxContents) => Promise<Result>): Promise<Result> {
    return this.locked(async () => {
      const result = await task(await this.store.read());
      if (this.show(await this.store.read())) {
        this.ports.tabs.announce({ topic: 'outbox', accountId: this.ports.accountId });
      }
      return result;
    });
  }

  /** Tells whether anything changed. */
  private show(contents: OutboxContents): boolean {
    const { writes, unreadable } = this.state.getState();
    const isSame =
      unreadable.length === contents.unreadable.length &&
      writes.length === contents.writes.length &&
      writes.every((write, index) => write === contents.writes[index]);
    if (!isSame) this.state.setState(contents);
    return !isSame;
  }

  private locked<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.ports.tabs.exclusive(`outbox/${this.ports.accountId}`, task);
  }
}
