import type { Frame } from '@/types/camera';

/** What undoes a change of light. Each list is spread evenly over the frame, and the two multiply. */
export type Gains = { across: number[]; down: number[] };

/** A sketch, with what it takes to make it look like the one at the peak. */
export type Shot = {
  frame: Frame;
  /** Seconds after the peak. */
  time: number;
  /** Where the scene has moved to, in pixels and in sketch rows. */
  shiftX: number;
  shiftY: number;
  gains: Gains;
};

export const blackLevel = (frame: Frame) => (frame.fullRange ? 0 : 16);

export const evenGains = (gain: number): Gains => ({ across: [gain], down: [1] });

export const leastGain = ({ gains }: Shot) => Math.min(...gains.across) * Math.min(...gains.down);

/** The gain at a share of the frame's width or height. */
export function gainAt(gains: number[], share: number): number {
  const last = gains.length - 1;
  if (last === 0) return gains[0];
  const at = share * last;
  const below = Math.min(last - 1, Math.floor(at));
  return gains[below] + (at - below) * (gains[below + 1] - gains[below]);
}
