import { fitLine, quantile } from '@/utils/statistics';

import { takeCloseUp } from './close-up';
import type { Figure } from './figure';
import { follow } from './follow';
import { layOver } from './overlay';
import { isShadow } from './shadow';
import type { Shot } from './steady';
import { findTorso } from './torso';
import type { Track } from './track';

/** A figure's way past the line, measured closely. Lengths are in pixels. */
export type Passage = {
  /** The middle of the upper body. */
  track: Track;
  /** How far the front of the torso is ahead of the track, and how deep; null if not made out. */
  torso: { ahead: number; depth: number } | null;
  height: number;
  /** Where the track was last seen. */
  lastX: number;
  /** How far the shots stray from the track, in body heights. */
  scatter: number;
};

/** Null for a shadow, and for a figure that is in view too briefly to have a speed. */
export function measurePassage(
  shots: Shot[],
  figure: Figure,
  line: number,
  rowStep: number,
): Passage | null {
  const closeUp = takeCloseUp(shots, figure, line, rowStep);
  if (!closeUp) return null;
  const { backdrop, direction, reach } = closeUp;
  const silhouettes = closeUp.placed.map(({ silhouette }) => silhouette);
  if (isShadow(silhouettes, backdrop, figure.isShaded)) return null;

  const { grid } = backdrop;
  const placed = follow(closeUp);
  const points = placed.map(({ silhouette, column }) => ({
    x: silhouette.time,
    y: grid.left + 0.5 + column * grid.stepX,
  }));
  const { slope, intercept } = fitLine(points, 2 * grid.stepX);
  const strays = points.map(({ x, y }) => Math.abs(y - intercept - slope * x));
  const height = figure.height * rowStep;
  const overlay = layOver(placed, grid, direction, reach);
  const torso = findTorso(overlay, closeUp);
  return {
    track: { x: intercept, speed: slope },
    torso: torso && {
      ahead: (torso.front - overlay.centre) * grid.stepX,
      depth: torso.depth * grid.stepX,
    },
    height,
    lastX: points[points.length - 1].y,
    scatter: quantile(strays, 0.75) / height,
  };
}
