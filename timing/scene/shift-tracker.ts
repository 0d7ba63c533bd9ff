import type { Frame } from '@/types/camera';

import { correlateAt, SEARCH_RADIUS, selectFeatures, type Feature } from './features';

// Lengths are in frame widths.
/** Between the drift that costs nothing and the 1.5% that must be reported. */
const SHIFTED_FROM = 0.011;
const SEARCH_STEP = 0.005;
/** Features that agree on a shift must span more than one person does. */
const LEAST_SPAN = 0.3;
/** They must also reach below this share of the height, or they may all be clouds. */
const SKY_SHARE = 0.4;
const QUORUM = 3;
const AGREEING_SHARE = 0.25;
/** The camera is where it was while this share of the features is, and two at least. */
const ANCHOR_SHARE = 0.2;
/** A search is dear, and a view that so many cannot find has changed in some other way. */
const MAX_SEARCHES = 30;

type Shift = { x: number; y: number };

/** Measures shifts too small for `detectChange`, by block matching on a few features. */
export type ShiftTracker = { features: Feature[]; shift: Shift; failedSearches: number };

export function createShiftTracker(frame: Frame): ShiftTracker {
  'worklet';
  return { features: selectFeatures(frame), shift: { x: 0, y: 0 }, failedSearches: 0 };
}

function matching(frame: Frame, features: Feature[], shift: Shift) {
  'worklet';
  return features.filter(
    ({ template, x, y, matchesAbove }) =>
      correlateAt(frame, template, x + shift.x, y + shift.y) > matchesAbove,
  );
}

/** The best shift for these features, up to `steps` steps of `step` pixels from `from`. */
function search(frame: Frame, features: Feature[], from: Shift, step: number, steps: number) {
  'worklet';
  let best = from;
  let bestScore = -Infinity;
  for (let y = from.y - steps * step; y <= from.y + steps * step; y += step) {
    for (let x = from.x - steps * step; x <= from.x + steps * step; x += step) {
      let score = 0;
      for (let at = 0; at < features.length; at++) {
        score += correlateAt(frame, features[at].template, features[at].x + x, features[at].y + y);
      }
      if (score <= bestScore) continue;
      bestScore = score;
      best = { x, y };
    }
  }
  return best;
}

function isAgreed(frame: Frame, stable: Feature[], shift: Shift) {
  'worklet';
  const agreeing = matching(frame, stable, shift);
  if (agreeing.length < Math.max(QUORUM, AGREEING_SHARE * stable.length)) return false;
  const columns = agreeing.map(({ x }) => x);
  const isWide = Math.max(...columns) - Math.min(...columns) >= LEAST_SPAN * frame.width;
  return isWide && agreeing.some(({ y }) => y > SKY_SHARE * frame.height);
}

/** Where the view is now, or null if it cannot be found. One feature is searched for at a time. */
function locate(tracker: ShiftTracker, frame: Frame): Shift | null {
  'worklet';
  const stable = tracker.features.filter(({ isStable }) => isStable);
  const origin = { x: 0, y: 0 };
  const anchors = matching(frame, tracker.features, origin).length;
  if (anchors >= Math.max(2, ANCHOR_SHARE * stable.length)) return origin;
  if (stable.length < QUORUM) return null;
  const step = Math.max(1, Math.round(SEARCH_STEP * frame.width));
  const fineStep = Math.max(1, step >> 1);
  const followed = search(frame, stable.slice(0, 6), tracker.shift, fineStep, 1);
  if (isAgreed(frame, stable, followed)) return followed;
  if (tracker.failedSearches >= MAX_SEARCHES) return null;
  const sought = [stable[tracker.failedSearches++ % stable.length]];
  const rough = search(
    frame,
    sought,
    origin,
    step,
    Math.floor((SEARCH_RADIUS * frame.width) / step),
  );
  const found = search(frame, sought, rough, fineStep, 1);
  return isAgreed(frame, stable, found) ? found : null;
}

export function trackShift(tracker: ShiftTracker, frame: Frame) {
  'worklet';
  const shift = locate(tracker, frame);
  const { failedSearches } = tracker;
  if (!shift) return failedSearches > 0 && failedSearches < MAX_SEARCHES ? 'sought' : 'unknown';
  tracker.shift = shift;
  tracker.failedSearches = 0;
  if (Math.hypot(shift.x, shift.y) >= SHIFTED_FROM * frame.width) return 'shifted';
  const seen = matching(frame, tracker.features, shift);
  tracker.features.forEach((feature) => (feature.isStable = seen.includes(feature)));
  return 'still';
}
