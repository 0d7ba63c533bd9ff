/** The latest values of an endless series, read by their place in the whole series. */
export class Ring {
  /** The place of the next value. */
  length: number;
  private readonly values: Float64Array;

  constructor(capacity: number, firstPlace = 0) {
    this.values = new Float64Array(capacity);
    this.length = firstPlace;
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

  max(from: number, to: number): number {
    return Math.max(0, ...this.slice(from, to));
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
