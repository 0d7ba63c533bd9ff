import { clamp } from '@/utils/statistics';

import { blackLevel, gainAt, leastGain, type Shot } from './shot';

/** Evenly spaced cells over part of a sketch. Across is in pixels and down in sketch rows. */
export type Grid = {
  left: number;
  top: number;
  stepX: number;
  stepY: number;
  columns: number;
  rows: number;
};

/** One value for each cell of a grid, row by row. Black and grey are zero. */
export type Picture = { light: Int16Array; blue: Int16Array; red: Int16Array };

/** The columns from `from` up to, and without, `until`. */
export type Span = { from: number; until: number };

export const blankPicture = (cells: number): Picture => ({
  light: new Int16Array(cells),
  blue: new Int16Array(cells),
  red: new Int16Array(cells),
});

/** Reads a shot at the grid's cells, as the camera would have seen it at the peak. */
export function samplePicture(shot: Shot, grid: Grid, span: Span): Picture {
  const { frame, shiftX, shiftY, gains } = shot;
  const { luma, cb, cr } = frame;
  const picture = blankPicture(grid.columns * grid.rows);
  const { light, blue, red } = picture;
  const [lumaData, cbData, crData] = [luma.data, cb.data, cr.data];
  const black = blackLevel(frame);
  const columnGains = new Float64Array(grid.columns);
  // Luma is the mean of two pixels, one on each side of the cell's centre, to halve the noise.
  const reach = grid.stepX >> 2;
  const side = 2 * reach * luma.bytesPerSample;
  // Whole numbers are much quicker without a JIT, and most shots need no gain.
  const isLit = Math.abs(leastGain(shot) - 1) < 0.002 && gains.across.length === gains.down.length;
  const lumaColumns = new Int32Array(grid.columns);
  const chromaColumns = new Int32Array(grid.columns);
  const { from, until } = span;
  for (let column = from; column < until; column++) {
    const x = clamp(grid.left + column * grid.stepX + shiftX, reach, frame.width - 1 - reach);
    columnGains[column] = gainAt(gains.across, x / frame.width);
    lumaColumns[column] = (x - reach) * luma.bytesPerSample;
    chromaColumns[column] = (x >> 1) * cb.bytesPerSample;
  }
  for (let row = 0; row < grid.rows; row++) {
    const y = clamp(grid.top + row * grid.stepY + shiftY, 0, frame.height - 1);
    const rowGain = gainAt(gains.down, y / frame.height);
    const lumaRow = y * luma.bytesPerRow;
    const cbRow = (y >> 1) * cb.bytesPerRow;
    const crRow = (y >> 1) * cr.bytesPerRow;
    for (let column = from, cell = row * grid.columns + from; column < until; column++, cell++) {
      const at = lumaRow + lumaColumns[column];
      const chroma = chromaColumns[column];
      const value = ((lumaData[at] + lumaData[at + side]) >> 1) - black;
      if (isLit) {
        light[cell] = value;
        blue[cell] = cbData[cbRow + chroma] - 128;
        red[cell] = crData[crRow + chroma] - 128;
        continue;
      }
      const gain = rowGain * columnGains[column];
      light[cell] = value * gain;
      blue[cell] = (cbData[cbRow + chroma] - 128) * gain;
      red[cell] = (crData[crRow + chroma] - 128) * gain;
    }
  }
  return picture;
}
