/** The latest values of an endless series, read by their place in the whole series. */
export class Ring {
  /** How many values were ever added. */
  length = 0;
  private readonly values: Float64Array;

  constructor(capacity: number) {
    this.values = new Float64Array(capacity);
  }

  push(value: number): void {
    this.values[this.length++ % this.values.length] = value;
  }

  /** The capacity must be a multiple of the block's length. */
  pushBlock(block: Float32Array): void {
    this.values.set(block, this.length % this.values.length);
    this.length += block.length;
  }

  /** Zero for a value that is not kept. */
  at(index: number): number {
    const isKept = index >= 0 && index < this.length && index >= this.length - this.values.length;
    return isKept ? this.values[index % this.values.length] : 0;
  }

  /** A copy of as much of the range as is kept. */
  slice(from: number, to: number): Float64Array {
    const capacity = this.values.length;
    const first = Math.max(from, 0, this.length - capacity);
    const copy = new Float64Array(Math.max(0, Math.min(to, this.length) - first));
    const head = this.values.subarray(first % capacity, (first % capacity) + copy.length);
    copy.set(head);
    copy.set(this.values.subarray(0, copy.length - head.length), head.length);
    return copy;
  }
}
