import { createHash } from 'node:crypto';

/** Every choice of a schedule comes from here, so that its seed reproduces it. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: number) {}

  /** From 0 up to, but not including, `limit`. */
  below(limit: number): number {
    return createHash('md5').update(`${this.seed}/${this.throws++}`).digest().readUInt32BE() % limit;
  }

  chance(percent: number): boolean {
    return this.below(100) < percent;
  }

  pick<Item>(items: readonly Item[]): Item | undefined {
    return items.length > 0 ? items[this.below(items.length)] : undefined;
  }
}
