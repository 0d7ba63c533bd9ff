import { SAMPLE_RATE } from '@/constants/audio';

/** The listener measures sound in steps of 5 ms, numbered from the moment it was armed. */
export const STEP_MS = 5;
export const SAMPLES_PER_STEP = (SAMPLE_RATE * STEP_MS) / 1000;

export function steps(ms: number): number {
  return Math.round(ms / STEP_MS);
}

/** A ratio of powers. */
export function fromDb(db: number): number {
  return 10 ** (db / 10);
}

export function toDb(ratio: number): number {
  return 10 * Math.log10(ratio);
}
