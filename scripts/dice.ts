import { createHash } from 'node:crypto';

/** Every choice of a benchmark, a drill or a simulation comes from here, so that its seed reproduces it. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: number | string) {}

  /** From 0 up to, but not including, `limit`. */
  below(limit: number): number {
    return createHash('md5').update(`${this.seed}/${this.throws++}`).digest().readUInt32BE() % limit;
  }

  /** Both ends are included. */
  between(least: number, most: number): number {
    return least + this.below(most - least + 1);
  }

  chance(percent: number): boolean {
    return this.below(100) < percent;
  }

  pick<Item>(items: readonly Item[]): Item {
    const item = this.pickIfAny(items);
    if (item === undefined) throw new RangeError('There is nothing to pick from');
    return item;
  }

  pickIfAny<Item>(items: readonly Item[]): Item | undefined {
    return items.length > 0 ? items[this.below(items.length)] : undefined;
  }
}
