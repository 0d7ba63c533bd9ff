import { NS_PER_MS } from '@/constants/time';
import type { FinishLine, Sensitivity } from '@/types/camera';

import type { Band } from './band';

const THRESHOLDS: Record<Sensitivity, number> = { low: 0.35, medium: 0.25, high: 0.15 };
/** Two frames at 120 fps. At 60 fps a sprinter's torso may be on the line in a single frame. */
const CONFIRM_NS = 14 * NS_PER_MS;
/** A hand or a knee comes first, and the body outdoes it within this time. */
const SAME_BODY_NS = 100 * NS_PER_MS;
/** A new peak must rise by this share of the height, so that trailing legs do not make one. */
const MIN_RISE = 0.03;
/** Change on both sides of the line within this time may be someone whom the line did not show. */
const SIDES = { withinNs: 600 * NS_PER_MS, thresholdShare: 0.45 };
/** A sprinter can pass the line and both of its sides in a gap between frames this long. */
const GAP = { minNs: 70 * NS_PER_MS, intervals: 2 };

/** How long after a peak its window is cut, so that the runner is seen leaving the line. */
const TAIL_NS = 245 * NS_PER_MS;
/** Longer while a walker is still on the line, and at an edge, where the approach may be unseen. */
const LONG_TAIL = { ns: 500 * NS_PER_MS, coverShare: 0.6, edgeShare: 0.1 };
/** A window leaves crossings in its last moments to the next, and needs a peak sooner still. */
const UNCLAIMED = { crossingsNs: 80 * NS_PER_MS, peaksNs: 120 * NS_PER_MS };

/** A moment at which someone may have been on the line, and the least cover since. */
type Peak = { timestampNs: number; cover: number; trough: number };

export type Trigger = {
  lastNs: number;
  intervalNs: number;
  /** The last frame in which the line was below the threshold. */
  quietNs: number;
  /** The last frame in which each side was above its own. */
  leftNs: number;
  rightNs: number;
  /** The least cover since the last peak. */
  trough: number;
  /** Oldest first, each waiting for a window. */
  peaks: Peak[];
  /** Crossings up to here have had their window. */
  claimedNs: number;
};

export function createTrigger(timestampNs: number): Trigger {
  'worklet';
  return {
    lastNs: timestampNs,
    intervalNs: 0,
    quietNs: timestampNs,
    leftNs: -Infinity,
    rightNs: -Infinity,
    trough: 0,
    peaks: [],
    claimedNs: timestampNs,
  };
}

function noteChange(trigger: Trigger, timestampNs: number, cover: number) {
  'worklet';
  const { peaks } = trigger;
  const last = peaks[peaks.length - 1];
  const isSameBody = last && timestampNs - last.timestampNs <= SAME_BODY_NS;
  if (cover <= (isSameBody ? last.cover : trigger.trough + MIN_RISE)) return;
  if (isSameBody) peaks.pop();
  peaks.push({ timestampNs, cover, trough: cover });
  trigger.trough = cover;
}

/** Asks for a window around a moment at which the line may have missed someone. */
function noteUnseen({ peaks, claimedNs }: Trigger, timestampNs: number) {
  'worklet';
  const isNear = (peak: Peak) => Math.abs(peak.timestampNs - timestampNs) <= SAME_BODY_NS;
  if (timestampNs <= claimedNs || peaks.some(isNear)) return;
  peaks.push({ timestampNs, cover: 0, trough: 0 });
  peaks.sort((a, b) => a.timestampNs - b.timestampNs);
}

/** A body reaches one side after the other, whereas a flash reaches both in one frame. */
function noteSides(trigger: Trigger, timestampNs: number, isLeft: boolean, isRight: boolean) {
  'worklet';
  const { leftNs, rightNs, lastNs } = trigger;
  const isNewlyLeft = isLeft && leftNs < lastNs;
  const isNewlyRight = isRight && rightNs < lastNs;
  const otherNs = Math.max(isNewlyLeft ? rightNs : -Infinity, isNewlyRight ? leftNs : -Infinity);
  if (timestampNs - otherNs <= SIDES.withinNs) noteUnseen(trigger, (otherNs + timestampNs) / 2);
  if (isLeft) trigger.leftNs = timestampNs;
  if (isRight) trigger.rightNs = timestampNs;
}

/** Takes one frame's reading. True once the tail of the oldest peak has passed. */
export function advanceTrigger(
  trigger: Trigger,
  timestampNs: number,
  { line, left, right }: Band,
  { lineX, sensitivity }: FinishLine,
): boolean {
  'worklet';
  const threshold = THRESHOLDS[sensitivity];
  const intervalNs = timestampNs - trigger.lastNs;
  if (intervalNs > GAP.minNs && intervalNs > GAP.intervals * trigger.intervalNs) {
    noteUnseen(trigger, timestampNs - Math.min(intervalNs / 2, SAME_BODY_NS));
  }
  if (line.fraction < threshold) trigger.quietNs = timestampNs;
  else if (timestampNs - trigger.quietNs >= CONFIRM_NS)
    noteChange(trigger, timestampNs, line.cover);
  const sideThreshold = SIDES.thresholdShare * threshold;
  noteSides(trigger, timestampNs, left.fraction >= sideThreshold, right.fraction >= sideThreshold);
  trigger.trough = Math.min(trigger.trough, line.cover);
  trigger.lastNs = timestampNs;
  trigger.intervalNs = intervalNs;

  const { peaks } = trigger;
  if (peaks.length === 0) return false;
  for (const peak of peaks) peak.trough = Math.min(peak.trough, line.cover);
  const isLingering = peaks[0].trough > LONG_TAIL.coverShare * peaks[0].cover;
  const isAtEdge = Math.min(lineX, 1 - lineX) < LONG_TAIL.edgeShare;
  return timestampNs - peaks[0].timestampNs >= (isLingering || isAtEdge ? LONG_TAIL.ns : TAIL_NS);
}

/** Takes the peaks that a window cut now answers for: all of them if no frame will follow. */
export function claimPeaks(trigger: Trigger, isLast: boolean): Peak[] {
  'worklet';
  const { peaks, lastNs } = trigger;
  const due = peaks.filter((peak) => isLast || peak.timestampNs <= lastNs - UNCLAIMED.peaksNs);
  const claimed = peaks.splice(0, due.length);
  // Windows meet between two peaks, where it is least likely that someone crosses.
  const nextNs = peaks.length > 0 ? peaks[0].timestampNs : Infinity;
  const betweenNs = (claimed[claimed.length - 1].timestampNs + nextNs) / 2;
  trigger.claimedNs = isLast ? lastNs : Math.min(betweenNs, lastNs - UNCLAIMED.crossingsNs);
  return claimed;
}
