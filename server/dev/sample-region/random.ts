/** Seeded pseudo-random numbers (a 32-bit linear congruential generator with an output mix). */
export class Random {
  constructor(private state: number) {}

  /** Returns a number in [minimum, maximum). */
  getNumber(minimum: number, maximum: number): number {
    this.state = (Math.imul(this.state, 1664525) + 1013904223) | 0;
    const mixed = Math.imul(this.state ^ (this.state >>> 15), 0x2c1b3c6d);
    return minimum + (((mixed ^ (mixed >>> 13)) >>> 0) / 2 ** 32) * (maximum - minimum);
  }

  getBoolean(probability: number): boolean {
    return this.getNumber(0, 1) < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.getNumber(0, items.length))];
  }
}
