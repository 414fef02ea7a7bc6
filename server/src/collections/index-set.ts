/** A set of integers below a fixed limit that is cleared in time proportional to its size, and never allocates. */
export class IndexSet {
  /** The members are the first `size` values, in order of insertion. */
  readonly values: Int32Array;
  size = 0;
  private readonly flags: Uint8Array;

  constructor(limit: number) {
    this.values = new Int32Array(limit);
    this.flags = new Uint8Array(limit);
  }

  has(value: number): boolean {
    return this.flags[value] === 1;
  }

  add(value: number): void {
    if (this.flags[value] === 1) return;
    this.flags[value] = 1;
    this.values[this.size++] = value;
  }

  clear(): void {
    for (let index = 0; index < this.size; index++) this.flags[this.values[index]] = 0;
    this.size = 0;
  }
}
