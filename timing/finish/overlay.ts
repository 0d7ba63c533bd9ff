import type { Silhouette } from './backdrop';
import type { Grid } from './picture';

/** A silhouette, and the column and row offset at which the runner is in it. */
export type Placed = { silhouette: Silhouette; column: number; lift: number };

/**
 * Silhouettes laid over each other moving with the runner, who faces the higher columns. The torso
 * stays solid while limbs, leaves and shake fade.
 */
export type Overlay = {
  columns: number;
  rows: number;
  /** The column on which the silhouettes were placed. */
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
  const shown = new Uint8Array(columns);
  for (const { silhouette, column, lift } of placed) {
    const { span, contrast: source } = silhouette;
    const origin = Math.round(column);
    const [from, until] = [
      Math.max(span.from, origin - reach),
      Math.min(span.until, origin + reach + 1),
    ];
    const first = reach + direction * (from - origin);
    for (let i = 0; i < until - from; i++) shown[first + direction * i]++;
    for (let row = Math.max(0, -lift); row < Math.min(rows, rows - lift); row++) {
      const start = (row + lift) * grid.columns;
      let cell = row * columns + first;
      for (let at = start + from, end = start + until; at < end; at++, cell += direction) {
        if (source[at] === 0) continue;
        solid[cell]++;
        contrast[cell] += source[at];
      }
    }
  }
  for (let cell = 0; cell < solid.length; cell++) {
    // What only one shot shows cannot be told from a limb.
    const count = Math.max(shown[cell % columns], 2);
    solid[cell] /= count;
    contrast[cell] /= count;
  }
  return { columns, rows, centre: reach, solid, shown, contrast };
}
