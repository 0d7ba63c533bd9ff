import { NS_PER_MS } from '@/constants/time';
import type { FinishLine, Sensitivity } from '@/types/camera';

import type { BandReading } from './band';

const THRESHOLDS: Record<Sensitivity, number> = { low: 0.35, medium: 0.25, high: 0.15 };
/** Two frames at 120 fps. At 60 fps a sprinter's torso may be on the line in a single frame. */
const CONFIRM_NS = 14 * NS_PER_MS;
/** How long after its peak an event is handed on, so that the runner is seen leaving the line. */
const TAIL_NS = 300 * NS_PER_MS;
/** Longer while a walker is still on the line, and at an edge, where the approach may be unseen. */
const LONG_TAIL_NS = 500 * NS_PER_MS;
const EDGE_SHARE = 0.1;
/** An event answers for crossings until this long after its peak; later ones start the next. */
export const CLAIM_NS = 150 * NS_PER_MS;

/** A new event must rise by this share of the height, so that trailing legs do not make one. */
const MIN_RISE = 0.03;

/** A stretch of change in the band. */
export type BandEvent = {
  /** When the changed fraction reached the threshold, interpolated between two frames. */
  onsetNs: number;
  /** When most of the band had changed. */
  peakNs: number;
  cover: number;
};

export type Trigger = {
  lastNs: number;
  lastFraction: number;
  /** The last frame below the threshold, and the moment after it when the threshold was reached. */
  quietNs: number;
  onsetNs: number;
  /** The least cover since the last peak. */
  trough: number;
  /** Oldest first. The second collects what happens during the tail of the first. */
  events: BandEvent[];
};

export function createTrigger(timestampNs: number): Trigger {
  'worklet';
  return {
    lastNs: timestampNs,
    lastFraction: 0,
    quietNs: timestampNs,
    onsetNs: timestampNs,
    trough: 0,
    events: [],
  };
}

function noteChange(trigger: Trigger, peakNs: number, cover: number) {
  'worklet';
  const { events, onsetNs, trough } = trigger;
  // A shadow, a hand or a knee comes first, and the body then outdoes it.
  let at = 0;
  while (at < events.length && cover <= events[at].cover) at++;
  if (at > 1 || (at === 1 && peakNs - events[0].peakNs <= CLAIM_NS)) return;
  if (at === events.length && cover < trough + MIN_RISE) return;
  events.splice(at, 2, { onsetNs, peakNs, cover });
  trigger.trough = cover;
}

/** Takes one frame's reading, and returns an event once its tail has passed. */
export function advanceTrigger(
  trigger: Trigger,
  timestampNs: number,
  { fraction, cover }: BandReading,
  { lineX, sensitivity }: FinishLine,
): BandEvent | null {
  'worklet';
  const threshold = THRESHOLDS[sensitivity];
  const { lastNs, lastFraction, events } = trigger;
  if (fraction < threshold) {
    trigger.quietNs = timestampNs;
  } else {
    if (lastFraction < threshold) {
      const share = (threshold - lastFraction) / (fraction - lastFraction);
      trigger.onsetNs = lastNs + share * (timestampNs - lastNs);
    }
    if (timestampNs - trigger.quietNs >= CONFIRM_NS) noteChange(trigger, timestampNs, cover);
  }
  trigger.trough = Math.min(trigger.trough, cover);
  trigger.lastNs = timestampNs;
  trigger.lastFraction = fraction;
  const isAtEdge = Math.min(lineX, 1 - lineX) < EDGE_SHARE;
  const tailNs = isAtEdge || fraction >= threshold ? LONG_TAIL_NS : TAIL_NS;
  const isOver = events.length > 0 && timestampNs - events[0].peakNs >= tailNs;
  return isOver ? events.splice(0, 1)[0] : null;
}
