import { likeness, type Glance, type Grid } from './glance';

const CHANGED_SHARE = 0.6;
const SAME_ABOVE = 0.9;
const CHANGED_BELOW = 0.4;
/** Fewer patches than this prove nothing. */
const QUORUM = 4;
/** With this many tiles as they were in both directions, the camera is where it was. */
const ANCHORS = 2;

/** "covered": most of the view has changed, but a part is exactly as it was. */
export type Verdict = 'unknown' | 'in-place' | 'covered' | 'replaced';

export type Evidence = {
  grid: Grid;
  placed: Glance;
  previous: Glance;
  latest: Glance;
  /**
   * 1 for each patch that has shown the placed view twice. Plain sky, noise and whoever was
   * passing never do, so the share that has changed is a share of the part that can tell.
   */
  witnesses: Uint8Array;
};

/** Drifting clouds and creeping shadows change while hardly moving, and say nothing about the camera. */
function dismissDrifters({ placed, previous, latest, witnesses }: Evidence) {
  'worklet';
  for (let patch = 0; patch < witnesses.length; patch++) {
    if (!witnesses[patch] || likeness(latest, placed, patch) >= CHANGED_BELOW) continue;
    if (likeness(latest, previous, patch) > SAME_ABOVE) witnesses[patch] = 0;
  }
}

function isAnchored({ placed, latest, witnesses }: Evidence) {
  'worklet';
  const tiles = witnesses.length / 2;
  let anchors = 0;
  for (let across = 0, down = tiles; across < tiles && anchors < ANCHORS; across++, down++) {
    if (!witnesses[across] || !witnesses[down]) continue;
    const alike = Math.min(likeness(latest, placed, across), likeness(latest, placed, down));
    if (alike > SAME_ABOVE) anchors++;
  }
  return anchors >= ANCHORS;
}

/** Whether most witnesses from `first` to `end` have changed, or null without a quorum. */
function haveChanged(evidence: Evidence, first: number, end: number) {
  'worklet';
  const { grid, placed, latest, witnesses } = evidence;
  let heard = 0;
  let changed = 0;
  let leftmost = grid.columns;
  let rightmost = 0;
  for (let patch = first; patch < end; patch++) {
    if (!placed.detailed[patch]) continue;
    const alike = likeness(latest, placed, patch);
    if (alike > SAME_ABOVE) witnesses[patch] = 1;
    heard += witnesses[patch];
    if (!witnesses[patch] || alike >= CHANGED_BELOW) continue;
    changed++;
    leftmost = Math.min(leftmost, patch % grid.columns);
    rightmost = Math.max(rightmost, patch % grid.columns);
  }
  if (heard < QUORUM) return null;
  // On a plain field one person may be all the detail there is.
  const isWide = rightmost - leftmost + 1 > CHANGED_SHARE * grid.columns;
  return isWide && changed > CHANGED_SHARE * heard;
}

/** Judges the latest glance against the placed view, and updates who the witnesses are. */
export function hearWitnesses(evidence: Evidence): Verdict {
  'worklet';
  const tiles = evidence.witnesses.length / 2;
  const across = haveChanged(evidence, 0, tiles);
  const down = haveChanged(evidence, tiles, 2 * tiles);
  if (across === null && down === null) return 'unknown';
  const anchored = isAnchored(evidence);
  if (across || down) return anchored ? 'covered' : 'replaced';
  if (anchored) dismissDrifters(evidence);
  return 'in-place';
}
