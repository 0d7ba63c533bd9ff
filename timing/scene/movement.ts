import { NS_PER_S } from '@/constants/time';
import type { Frame } from '@/types/camera';

import {
  copyGlance,
  createGlance,
  createGrid,
  describeLayout,
  likeness,
  takeGlance,
  type Glance,
  type Grid,
} from './glance';
import { hearWitnesses } from './witnesses';

const GLANCE_EVERY_NS = 0.195 * NS_PER_S;
/** A longer wait for a frame means that the camera was off, which is no evidence of anything. */
const MAX_GAP_NS = NS_PER_S;
/** A wholly new view that keeps still is a move: someone that near the lens would sway. */
const FROZEN = { likeness: 0.9, forNs: 0.95 * NS_PER_S };
const STILL = { likeness: 0.7, forNs: 1.95 * NS_PER_S };
/** Any other change may be someone at the lens, until it has lasted this long. */
const CHANGED_FOR_NS = 6 * NS_PER_S;
/** A shirt or a hand at the lens has less than this share of the detail that the view had. */
const DETAIL_OF_A_VIEW = 0.4;
/** The rest may be a runner, or trees in the wind. */
const RESTING_SHARE = 0.6;

type Views = {
  grid: Grid;
  placed: Glance;
  previous: Glance;
  latest: Glance;
  /** The view when it last came to rest. */
  resting: Glance;
  witnesses: Uint8Array;
};

export type MovementMonitor = {
  placement: number | null;
  reported: boolean;
  views: Views | null;
  glancedNs: number;
  /** The last glance that still showed the placed view. */
  inPlaceNs: number;
  changedSinceNs: number;
  stillSinceNs: number;
  /** Whether it has not stirred at all since then. */
  frozen: boolean;
};

export function createMovementMonitor(): MovementMonitor {
  'worklet';
  return {
    placement: null,
    reported: false,
    views: null,
    glancedNs: 0,
    inPlaceNs: 0,
    changedSinceNs: Infinity,
    stillSinceNs: Infinity,
    frozen: false,
  };
}

function createViews(grid: Grid): Views {
  'worklet';
  return {
    grid,
    placed: createGlance(grid),
    previous: createGlance(grid),
    latest: createGlance(grid),
    resting: createGlance(grid),
    witnesses: new Uint8Array(2 * grid.columns * grid.rows),
  };
}

function isAtRest({ placed, latest, resting }: Views, alikeAbove: number) {
  'worklet';
  let alike = 0;
  let detail = 0;
  let placedDetail = 0;
  for (let patch = 0; patch < placed.detailed.length; patch++) {
    placedDetail += placed.detailed[patch];
    detail += latest.detailed[patch];
    if (latest.detailed[patch] && likeness(latest, resting, patch) > alikeAbove) alike++;
  }
  return alike > RESTING_SHARE * detail && alike > DETAIL_OF_A_VIEW * placedDetail;
}

function hasLasted(monitor: MovementMonitor, views: Views, isPlacing: boolean) {
  'worklet';
  const nowNs = monitor.glancedNs;
  const verdict = isPlacing ? 'unknown' : hearWitnesses(views);
  if (verdict === 'unknown') {
    // Nothing has held still yet, as when the phone is still in the hand.
    copyGlance(views.latest, views.placed);
    views.witnesses.fill(0);
  }
  if (verdict === 'unknown' || verdict === 'in-place') {
    monitor.inPlaceNs = nowNs;
    monitor.changedSinceNs = monitor.stillSinceNs = Infinity;
    return false;
  }
  monitor.changedSinceNs = Math.min(monitor.changedSinceNs, nowNs);
  const mayBeResting = verdict === 'replaced' && monitor.stillSinceNs !== Infinity;
  if (mayBeResting && isAtRest(views, STILL.likeness)) {
    monitor.frozen = monitor.frozen && isAtRest(views, FROZEN.likeness);
  } else {
    copyGlance(views.latest, views.resting);
    monitor.stillSinceNs = nowNs;
    monitor.frozen = true;
  }
  const { forNs } = monitor.frozen ? FROZEN : STILL;
  return nowNs - monitor.stillSinceNs >= forNs || nowNs - monitor.changedSinceNs >= CHANGED_FOR_NS;
}

/** Call on every frame. Returns when a lasting move began, at most once for each placement. */
export function watchForMove(monitor: MovementMonitor, frame: Frame, placement: number) {
  'worklet';
  const isPlacing = placement !== monitor.placement;
  const waitedNs = frame.timestampNs - monitor.glancedNs;
  if (!isPlacing && (monitor.reported || Math.abs(waitedNs) < GLANCE_EVERY_NS)) return null;
  if (Math.abs(waitedNs) > MAX_GAP_NS) monitor.changedSinceNs = monitor.stillSinceNs = Infinity;
  monitor.placement = placement;
  monitor.glancedNs = frame.timestampNs;

  let { views } = monitor;
  let hasTurned = false;
  if (views?.grid.layout !== describeLayout(frame)) {
    const grid = createGrid(frame);
    hasTurned = views?.grid.columns !== grid.columns;
    views = monitor.views = views && !hasTurned ? { ...views, grid } : createViews(grid);
  }
  copyGlance(views.latest, views.previous);
  takeGlance(views.grid, frame, views.latest);
  monitor.reported = (hasTurned && !isPlacing) || hasLasted(monitor, views, isPlacing);
  return monitor.reported ? monitor.inPlaceNs : null;
}
