import { SAMPLE_RATE } from '@/constants/audio';
import { NS_PER_S } from '@/constants/time';
import type { AudioChunk } from '@/types/audio';

/** The filter's reach each way, in periods of the slower rate. */
const REACH = 8;
/** Cuts a little below half the slower rate, so that little folds back. */
const PASSBAND = 0.9;
const KERNEL_STEPS = 2048;

/** A sinc under a Hann window, from its centre to its end. */
const KERNEL = Float32Array.from({ length: KERNEL_STEPS + 1 }, (_, step) => {
  const angle = (Math.PI * step) / KERNEL_STEPS;
  const phase = angle * REACH * PASSBAND;
  return (step ? Math.sin(phase) / phase : 1) * (1 + Math.cos(angle));
});

/**
 * Returns a converter of a stream at `inputRate` to `SAMPLE_RATE`. The browser's own resampler
 * loses the timestamps. This one is symmetric, so a sound keeps its time.
 */
export function createResampler(inputRate: number) {
  const step = inputRate / SAMPLE_RATE;
  const reach = REACH * Math.max(1, step);
  let held = new Float32Array(Math.ceil(reach));
  /** Where the next output sample falls in `held`. */
  let position = held.length;

  return (block: Float32Array, blockNs: number): AudioChunk => {
    const timestampNs = blockNs + ((position - held.length) / inputRate) * NS_PER_S;
    const input = new Float32Array(held.length + block.length);
    input.set(held);
    input.set(block, held.length);
    const count = Math.max(0, Math.floor((input.length - 1 - reach - position) / step) + 1);
    const samples = new Float32Array(count);
    for (let out = 0; out < count; out++, position += step) {
      let sum = 0;
      let weights = 0;
      for (let at = Math.ceil(position - reach); at <= position + reach; at++) {
        const weight = KERNEL[Math.round((Math.abs(at - position) / reach) * KERNEL_STEPS)];
        sum += weight * input[at];
        weights += weight;
      }
      samples[out] = sum / weights;
    }
    const used = Math.floor(position - reach);
    held = input.subarray(used);
    position -= used;
    return { timestampNs, samples };
  };
}
