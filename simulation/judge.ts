import type { Write } from '@/lib/offline/outbox/write';

/** Every save carries a marker in its text, such as `<A7>`: the device, and the step of the schedule. */
export const markerOf = (device: string, step: number): string => `<${device}${step}>`;
export const markersIn = (value: unknown): string[] => [...new Set(JSON.stringify(value).match(/<[AB]\d+>/g))];

const deviceOf = (marker: string): string => marker.charAt(1);
const stepOf = (marker: string): number => Number(marker.slice(2, -1));

/** A draft or an action as the server's database has it. */
export interface ServerRecord {
  id: string;
  version: number;
  text: string;
  executedAt: string | null;
}

/** Follows the server's records, and knows nothing of how the outbox works but what the Sync screen would show. */
export class Judge {
  readonly faults: string[] = [];
  readonly saved = new Set<string>();
  private records: Map<string, ServerRecord>;
  private readonly applied = new Set<string>();
  private readonly givenUp = new Set<string>();
  /** Saves that were parked, or held behind a parked one, and so may arrive after later ones. */
  private readonly delayed = new Set<string>();
  private readonly lastApplied = new Map<string, number>();
  private readonly writers = new Map<string, Set<string>>();
  private readonly trueTimes = new Map<string, string>();

  constructor(initial: ServerRecord[]) {
    this.records = new Map(initial.map((record) => [record.id, record]));
  }

  noteOutcome(marker: string, trueTime: Date): void {
    this.trueTimes.set(marker, trueTime.toISOString());
  }

  noteGivenUp(markers: string[]): void {
    for (const marker of markers) this.givenUp.add(marker);
  }

  noteDelayed(writes: { body: unknown }[]): void {
    for (const marker of markersIn(writes.map(({ body }) => body))) this.delayed.add(marker);
  }

  /** A conflict is true only if the other device has written to the record, or the user dropped a write under it. */
  noteConflict(device: string, recordId: string): void {
    const others = [...(this.writers.get(recordId) ?? [])].filter((writer) => writer !== device);
    if (others.length === 0) this.faults.push(`false conflict: ${device} got a 409 on a record that only it wrote`);
  }

  noteWriter(writer: string, recordId: string): void {
    this.writers.set(recordId, new Set(this.writers.get(recordId)).add(writer));
  }

  /** Takes the server's records after one request. */
  observe(device: string, records: ServerRecord[]): void {
    const changed = records.filter(({ id, version }) => this.records.get(id)?.version !== version);
    this.records = new Map(records.map((record) => [record.id, record]));
    if (changed.length === 0) return;
    for (const { id } of changed) this.noteWriter(device, id);

    const fresh = markersIn(changed.map(({ text }) => text)).filter((marker) => !this.applied.has(marker));
    if (fresh.length === 0) this.faults.push(`doubled: a request from ${device} changed a record with nothing new`);
    for (const marker of fresh) this.applied.add(marker);
    if (fresh.some((marker) => this.delayed.has(marker))) return;
    // Merged saves travel in the place of the first of them.
    const first = Math.min(...fresh.filter((marker) => deviceOf(marker) === device).map(stepOf));
    if (first < (this.lastApplied.get(device) ?? 0)) this.faults.push(`out of order: ${markerOf(device, first)}`);
    this.lastApplied.set(device, first);
  }

  /** Once every queue has drained as far as it can. `shown` is what is left on the Sync screens. */
  conclude(shown: Write[]): { applied: number; parked: number; givenUp: number } {
    const parked = markersIn(shown.map(({ body }) => body));
    const totals = { applied: 0, parked: 0, givenUp: 0 };
    for (const marker of this.saved) {
      const holders = [...this.records.values()].filter(({ text }) => text.includes(marker));
      if (holders.length > 1) this.faults.push(`doubled: ${marker} is in ${holders.length} records`);
      if (holders.length > 0) totals.applied++;
      else if (parked.includes(marker)) totals.parked++;
      else if (this.givenUp.has(marker)) totals.givenUp++;
      else this.faults.push(`lost: ${marker}`);

      const trueTime = this.trueTimes.get(marker);
      if (trueTime && holders[0] && holders[0].executedAt !== trueTime) {
        this.faults.push(`wrong time: ${marker} is at ${holders[0].executedAt}, not ${trueTime}`);
      }
    }
    return totals;
  }
}
