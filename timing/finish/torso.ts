import { clamp, heaviestStretch, mean, median, quantile, range } from '@/utils/statistics';

import type { RegionOfInterest } from './region-of-interest';
import type { Overlay } from './overlay';

/** The front of the chest and the depth of the body behind it, in overlay columns. */
export type Torso = { front: number; depth: number };

// Lengths are in body heights.
/** Below the top of the head: under the chin even in a dip, and above a raised elbow. */
const CHEST = { from: 0.2, until: 0.25 };
/** Rows this close together share a median, which removes a lane line or a strap. */
const SMOOTHING = 0.025;
/** Going down, a chest slopes forward no more than this. An arm that leaves it does. */
const MAX_FLARE = 0.4;
/** The narrowest part of a body, and the widest that motion blur smears its edge. */
const NECK_DEPTH = 0.05;
const EDGE_WIDTH = 0.04;

/** A body that is absent from more than half of the shots has no outline to measure. */
const MIN_SOLID = 0.45;
const HEAD_SOLID_SHARE = 0.55;
/** One arm or the other is before the chest in up to 85% of the shots. */
const RIM = 0.88;

/** A row of the overlay, blended with the rows above and below. */
function readRow(values: Float32Array, columns: number, row: number): number[] {
  return range(row * columns, (row + 1) * columns).map((cell) => {
    const value = values[cell];
    return ((values[cell - columns] ?? value) + 2 * value + (values[cell + columns] ?? value)) / 4;
  });
}

/** The greatest mean of `width` neighbouring values. */
function plateauLevel(values: number[], width: number): number {
  let [total, most] = [0, 0];
  values.forEach((value, i) => {
    total += value - (i < width ? 0 : values[i - width]);
    if (total > most) most = total;
  });
  return most / width;
}

/** Where `values`, read onwards from `from`, first fall to `level`. */
function fallTo(values: number[], from: number, level: number): number {
  let at = from;
  while (values[at + 1] > level) at++;
  const drop = values[at] - (values[at + 1] ?? 0);
  return drop > 0 ? at + clamp((values[at] - level) / drop, 0, 1) : at;
}

function measureRow(overlay: Overlay, row: number, level: number, region: RegionOfInterest): Torso {
  const solid = readRow(overlay.solid, overlay.columns, row);
  // Clothes that hardly stand out come and go, so a low plateau is given a lower rim.
  const rim = RIM * level ** 2.2;
  const { from, until } = heaviestStretch(solid.map((value) => value - rim));
  const width = Math.ceil(EDGE_WIDTH * region.tallColumns);
  const beyond = Math.min(rim, ...solid.slice(until, until + width));
  const outline = fallTo(solid, until - 1, Math.min(rim, (level + beyond) / 2));

  // An outline takes in all of the blur. The true edge is where half of the contrast is left.
  const contrast = readRow(overlay.contrast, overlay.columns, row);
  const at = Math.floor(outline);
  const inner = Math.max(0, at - width + 1);
  const inside = mean(
    contrast
      .slice(inner, at + 1)
      .sort((a, b) => b - a)
      .slice(0, 2),
  );
  const half = (inside + Math.min(inside, ...contrast.slice(at + 1, at + 1 + width))) / 2;
  const lastStrong = range(inner, at + 1).findLast((column) => contrast[column] >= half) ?? at;
  const front = Math.min(fallTo(contrast, lastStrong, half), outline);
  return { front, depth: until - from };
}

/** Null when the overlay is too faint or too short to show a chest. */
export function findTorso(overlay: Overlay, region: RegionOfInterest): Torso | null {
  const { tallColumns, tallRows } = region;
  const levels = range(0, overlay.rows).map((row) =>
    plateauLevel(readRow(overlay.solid, overlay.columns, row), Math.ceil(NECK_DEPTH * tallColumns)),
  );
  const bodyLevel = quantile(levels, 0.7);
  const top = heaviestStretch(levels.map((level) => level - HEAD_SOLID_SHARE * bodyLevel)).from;
  const margin = Math.round(SMOOTHING * tallRows);
  const last = Math.min(Math.round(top + CHEST.until * tallRows), overlay.rows - 1 - margin);
  const first = Math.min(Math.round(top + CHEST.from * tallRows), last);
  if (bodyLevel < MIN_SOLID || first - margin < top) return null;

  const usualLevel = median(levels.slice(top));
  const rows = range(first - margin, last + margin + 1).map((row) =>
    measureRow(overlay, row, Math.min(levels[row], usualLevel), region),
  );
  const flare = (MAX_FLARE * tallColumns) / tallRows;
  let edge = Infinity;
  const edges = range(0, last - first + 1).map((i) => {
    const smoothed = median(rows.slice(i, i + 2 * margin + 1).map(({ front }) => front));
    return (edge = Math.min(smoothed, edge + flare));
  });
  return { front: Math.max(...edges), depth: median(rows.map(({ depth }) => depth)) };
}
