import { leastBy, range } from '@/utils/statistics';

/** A contact sheet of the frames around a crossing, and the run time of each. */
export type Film = { uri: string; timesMs: number[] };

export const nearestFrame = ({ timesMs }: Film, timeMs: number) =>
  leastBy(range(0, timesMs.length), (index) => Math.abs(timesMs[index] - timeMs));

/** Thousandths, because two frames can share a hundredth. */
export const formatFrameTime = (timeMs: number) => (Math.round(timeMs) / 1000).toFixed(3);
