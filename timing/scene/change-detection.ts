import { correlation, type Descriptor, type Grid } from './descriptor';

const CHANGED_SHARE = 0.6;
const SAME_ABOVE = 0.9;
const CHANGED_BELOW = 0.4;
/** Fewer patches than this prove nothing. */
const QUORUM = 4;
/** With this many tiles as they were in both directions, the camera is where it was. */
const ANCHORS = 2;

/** "covered": most of the view has changed, but a part is exactly as it was. */
export type Verdict = 'unknown' | 'in-place' | 'covered' | 'replaced';

export type Comparison = {
  grid: Grid;
  reference: Descriptor;
  previous: Descriptor;
  latest: Descriptor;
  /**
   * 1 for each patch that has shown the reference view twice. Plain sky, noise and whoever was
   * passing never do, so the share that has changed is a share of the part that can tell.
   */
  stable: Uint8Array;
};

/** Drifting clouds and creeping shadows change while hardly moving, and say nothing about the camera. */
function dismissDrifters({ reference, previous, latest, stable }: Comparison) {
  'worklet';
  for (let patch = 0; patch < stable.length; patch++) {
    if (!stable[patch] || correlation(latest, reference, patch) >= CHANGED_BELOW) continue;
    if (correlation(latest, previous, patch) > SAME_ABOVE) stable[patch] = 0;
  }
}

function isAnchored({ reference, latest, stable }: Comparison) {
  'worklet';
  const tiles = stable.length / 2;
  let anchors = 0;
  for (let across = 0, down = tiles; across < tiles && anchors < ANCHORS; across++, down++) {
    if (!stable[across] || !stable[down]) continue;
    const alike = Math.min(
      correlation(latest, reference, across),
      correlation(latest, reference, down),
    );
    if (alike > SAME_ABOVE) anchors++;
  }
  return anchors >= ANCHORS;
}

/** Whether most stable patches from `first` to `end` have changed, or null without a quorum. */
function haveChanged(comparison: Comparison, first: number, end: number) {
  'worklet';
  const { grid, reference, latest, stable } = comparison;
  let counted = 0;
  let changed = 0;
  let leftmost = grid.columns;
  let rightmost = 0;
  for (let patch = first; patch < end; patch++) {
    if (!reference.detailed[patch]) continue;
    const alike = correlation(latest, reference, patch);
    if (alike > SAME_ABOVE) stable[patch] = 1;
    counted += stable[patch];
    if (!stable[patch] || alike >= CHANGED_BELOW) continue;
    changed++;
    leftmost = Math.min(leftmost, patch % grid.columns);
    rightmost = Math.max(rightmost, patch % grid.columns);
  }
  if (counted < QUORUM) return null;
  // On a plain field one person may be all the detail there is.
  const isWide = rightmost - leftmost + 1 > CHANGED_SHARE * grid.columns;
  return isWide && changed > CHANGED_SHARE * counted;
}

/** Judges the latest descriptor against the reference view, and updates which patches are stable. */
export function detectChange(comparison: Comparison): Verdict {
  'worklet';
  const tiles = comparison.stable.length / 2;
  const across = haveChanged(comparison, 0, tiles);
  const down = haveChanged(comparison, tiles, 2 * tiles);
  if (across === null && down === null) return 'unknown';
  const anchored = isAnchored(comparison);
  if (across || down) return anchored ? 'covered' : 'replaced';
  if (anchored) dismissDrifters(comparison);
  return 'in-place';
}
