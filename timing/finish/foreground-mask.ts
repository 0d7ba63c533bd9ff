import { clamp } from '@/utils/statistics';

import type { BackgroundModel } from './background-model';
import { type Grid, type Picture, samplePicture, type Span } from './picture';
import type { Shot } from './shot';

/** How a shot differs from the background: 0 for scenery, and otherwise by how many levels. */
export type ForegroundMask = { time: number; picture: Picture; contrast: Uint8Array; span: Span };

/** The contrast of a cell that someone else takes up, which therefore says nothing. */
export const HIDDEN = 255;

/** The room that someone takes up: for each row of a grid, pixels from the left at the peak. */
export type Footprint = { grid: Grid; speed: number; rows: Span[] };

export function maskForeground(
  shot: Shot,
  background: BackgroundModel,
  span: Span,
): ForegroundMask {
  const { grid, lightSlack, colourSlack } = background;
  const { light: sceneLight, blue: sceneBlue, red: sceneRed } = background;
  const picture = samplePicture(shot, grid, span);
  const { light, blue, red } = picture;
  const contrast = new Uint8Array(light.length);
  const most = HIDDEN - 1;
  for (let row = 0; row < grid.rows; row++) {
    const start = row * grid.columns;
    for (let cell = start + span.from, end = start + span.until; cell < end; cell++) {
      let lighter = light[cell] - sceneLight[cell];
      let bluer = blue[cell] - sceneBlue[cell];
      let redder = red[cell] - sceneRed[cell];
      if (lighter < 0) lighter = -lighter;
      if (bluer < 0) bluer = -bluer;
      if (redder < 0) redder = -redder;
      if (lighter > lightSlack[cell] || bluer + redder > colourSlack[cell]) {
        const total = lighter + bluer + redder;
        contrast[cell] = total < most ? total : most;
      }
    }
  }
  return { time: shot.time, picture, contrast, span };
}

export function withoutFaint(mask: ForegroundMask, least: number): ForegroundMask {
  const contrast = mask.contrast.slice();
  for (let cell = 0, end = contrast.length; cell < end; cell++) {
    if (contrast[cell] < least) contrast[cell] = 0;
  }
  return { ...mask, contrast };
}

/** The pixels that someone takes up in one row of a sketch. */
export function spanAt(
  { grid, speed, rows }: Footprint,
  y: number,
  time: number,
): Span | undefined {
  const span = rows[Math.round((y - grid.top) / grid.stepY)];
  return span && { from: span.from + speed * time, until: span.until + speed * time };
}

/** Marks the cells that other people take up. */
export function hide(mask: ForegroundMask, grid: Grid, others: Footprint[]): ForegroundMask {
  if (others.length === 0) return mask;
  const contrast = mask.contrast.slice();
  const columnAt = (x: number) => clamp(Math.round((x - grid.left) / grid.stepX), 0, grid.columns);
  for (const footprint of others) {
    for (let row = 0; row < grid.rows; row++) {
      const taken = spanAt(footprint, grid.top + row * grid.stepY, mask.time);
      const start = row * grid.columns;
      if (taken) contrast.fill(HIDDEN, start + columnAt(taken.from), start + columnAt(taken.until));
    }
  }
  return { ...mask, contrast };
}
