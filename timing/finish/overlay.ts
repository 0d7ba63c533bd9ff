import { type ForegroundMask, HIDDEN } from './foreground-mask';
import type { Grid } from './picture';

/** A mask, and the column and row offset at which the runner is in it. */
export type Placed = { mask: ForegroundMask; column: number; lift: number };

/**
 * ForegroundMasks laid over each other moving with the runner, who faces the higher columns. The torso
 * stays solid while limbs, leaves and shake fade.
 */
export type Overlay = {
  columns: number;
  rows: number;
  /** The column on which the masks were placed. */
  centre: number;
  /** In what share of the shots that show a cell it was not scenery. */
  solid: Float32Array;
  /** How many shots show each column. */
  shown: Uint8Array;
  contrast: Float32Array;
};

export function layOver(placed: Placed[], grid: Grid, direction: number, reach: number): Overlay {
  const { rows } = grid;
  const columns = 2 * reach + 1;
  const solid = new Float32Array(columns * rows);
  const contrast = new Float32Array(columns * rows);
  const hidden = new Uint8Array(columns * rows);
  const shown = new Uint8Array(columns);
  const covered = HIDDEN;
  for (const { mask, column, lift } of placed) {
    const { span, contrast: source } = mask;
    const origin = Math.round(column);
    const [from, until] = [
      Math.max(span.from, origin - reach),
      Math.min(span.until, origin + reach + 1),
    ];
    const first = reach + direction * (from - origin);
    for (let i = 0; i < until - from; i++) shown[first + direction * i]++;
    for (let row = Math.max(0, -lift); row < Math.min(rows, rows - lift); row++) {
      const start = (row + lift) * grid.columns;
      const base = row * columns + first - direction * (start + from);
      for (let at = start + from, end = start + until; at < end; at++) {
        const value = source[at];
        if (value === 0) continue;
        const cell = base + direction * at;
        if (value === covered) {
          hidden[cell]++;
        } else {
          solid[cell]++;
          contrast[cell] += value;
        }
      }
    }
  }
  for (let cell = 0; cell < columns * rows; cell++) {
    if (solid[cell] === 0) continue;
    // What only a few shots show cannot be told from a limb.
    const all = shown[cell % columns];
    const count = Math.max(all - hidden[cell], all / 2, 2);
    solid[cell] /= count;
    contrast[cell] /= count;
  }
  return { columns, rows, centre: reach, solid, shown, contrast };
}
