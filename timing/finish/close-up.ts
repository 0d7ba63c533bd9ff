import { clamp } from '@/utils/statistics';

import { type Backdrop, cutSilhouette, findBackdrop } from './backdrop';
import type { Figure } from './figure';
import type { Placed } from './overlay';
import type { Shot } from './steady';

/** The upper body in the shots nearest the line, sampled to the runner's own scale. */
export type CloseUp = {
  backdrop: Backdrop;
  placed: Placed[];
  direction: number;
  columnsPerSecond: number;
  /** The runner's height in columns and in rows. */
  tallColumns: number;
  tallRows: number;
  /** Columns on each side of the runner that were sampled. */
  reach: number;
};

/** Cells to a body height. Across, that is under 2 cm, which a sprinter covers in 2 ms. */
const CELLS = { across: 100, down: 64 };
/** The part of the picture that is sampled, in body heights from the top of the head. */
const BOX = { above: 0.15, below: 0.62, side: 0.42 };
/** The runner is followed this far to each side of the line, in body heights. */
const FOLLOWED = { heights: 1, minShots: 4 };
/** A torso nearer the frame's edge than this is cut by it, and is used only for want of others. */
const WHOLE_MARGIN = 0.1;
/** The backdrop comes from as short a time as lets the runner move this many heights each way. */
const BACKDROP = { heights: 1.5, minSeconds: 0.35 };

export function takeCloseUp(
  shots: Shot[],
  figure: Figure,
  line: number,
  rowStep: number,
): CloseUp | null {
  const { width, height } = shots[0].frame;
  const { x, speed } = figure.track;
  const tall = figure.height * rowStep;
  const secondsPerHeight = tall / Math.abs(speed);
  const lineTime = Math.min(shots[shots.length - 1].time, (line - x) / speed);
  const away = (shot: Shot) => Math.abs(shot.time - lineTime);
  const xAt = (shot: Shot) => x + speed * shot.time;
  const followedS = Math.min(figure.followedS, FOLLOWED.heights * secondsPerHeight);
  const within = (margin: number) =>
    shots.filter((shot) => xAt(shot) > margin && xAt(shot) < width - margin);
  const whole = within(WHOLE_MARGIN * tall);
  const followed = (whole.length >= FOLLOWED.minShots ? whole : within(0))
    .sort((a, b) => away(a) - away(b))
    .filter((shot, i) => i < FOLLOWED.minShots || away(shot) <= followedS)
    .sort((a, b) => a.time - b.time);
  if (followed.length < 2) return null;

  const stepX = Math.max(1, Math.round(tall / CELLS.across));
  const stepY = Math.max(1, Math.round(figure.height / CELLS.down));
  const side = BOX.side * tall;
  const left = Math.round(clamp(Math.min(...followed.map(xAt)) - side, 0, width - 1));
  const right = clamp(Math.max(...followed.map(xAt)) + side, left + 1, width);
  const top = Math.round(Math.max(0, figure.top - BOX.above * figure.height));
  const bottom = Math.min(height, figure.top + BOX.below * figure.height);
  const [columns, rows] = [Math.ceil((right - left) / stepX), Math.ceil((bottom - top) / stepY)];
  const backdropS = Math.max(BACKDROP.minSeconds, BACKDROP.heights * secondsPerHeight);
  const around = shots.filter((shot) => shot.time >= shots[shots.length - 1].time - 2 * backdropS);
  const backdrop = findBackdrop(around, { left, top, stepX, stepY, columns, rows });

  const reach = Math.ceil(side / stepX);
  const placed = followed.map((shot) => {
    const column = Math.round((xAt(shot) - left) / stepX);
    const span = {
      from: Math.max(0, column - reach),
      until: Math.min(columns, column + reach + 1),
    };
    return { silhouette: cutSilhouette(shot, backdrop, span), column, lift: 0 };
  });
  const [tallColumns, tallRows] = [tall / stepX, figure.height / stepY];
  return {
    backdrop,
    placed,
    direction: Math.sign(speed),
    columnsPerSecond: Math.abs(speed) / stepX,
    tallColumns,
    tallRows,
    reach,
  };
}
