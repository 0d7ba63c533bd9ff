import { fitLine, range } from '@/utils/statistics';

import { type ForegroundMask, HIDDEN } from './foreground-mask';
import { layOver, type Overlay, type Placed } from './overlay';
import type { Grid } from './picture';
import type { Trajectory } from './trajectory';

/** How far a mask may be moved in each round, in body heights. */
const SEARCH = [
  { across: 0.12, down: 0.04 },
  { across: 0.04, down: 0.03 },
];
/** Neighbouring rows say much the same. */
const ROW_STEP = 2;
/** What nearly every shot shows counts double, so that the torso leads and not the limbs. */
const SOLID = { mostly: 0.55, fully: 0.8 };

/** Which way someone is heading, how many columns around them count, and their height in cells. */
export type Body = { direction: number; reach: number; tallColumns: number; tallRows: number };

/** The rows, columns and weights at which the overlay's level changes. */
type Edges = { rows: number[]; columns: number[]; weights: number[] };

/** Correlating with the overlay is the same as weighting a row's running totals at its edges. */
function findEdges({ solid, columns, rows, centre }: Overlay, direction: number): Edges {
  const edges: Edges = { rows: [], columns: [], weights: [] };
  const { mostly, fully } = SOLID;
  for (let row = 0; row < rows; row += ROW_STEP) {
    let last = 0;
    for (let column = 0; column <= columns; column++) {
      const value = column < columns ? solid[row * columns + column] : 0;
      const level = value > fully ? 2 : value > mostly ? 1 : 0;
      if (level === last) continue;
      edges.rows.push(row);
      edges.columns.push(direction > 0 ? column - centre : centre - column + 1);
      edges.weights.push((last - level) * direction);
      last = level;
    }
  }
  return edges;
}

/** Along a row: one up for each cell of the mask, and one down for each of scenery. */
function runningTotals({ contrast, span }: ForegroundMask, row: number, columns: number) {
  const totals = new Int16Array(columns + 1);
  const [{ from, until }, hidden] = [span, HIDDEN];
  let total = 0;
  for (let column = from, cell = row * columns + from; column < until; cell++) {
    const value = contrast[cell];
    totals[++column] = value === 0 ? --total : value === hidden ? total : ++total;
  }
  return totals.fill(total, until);
}

/** The middle one of the options that rate highest. */
function best(options: number[], rate: (option: number) => number): number {
  const scores = options.map(rate);
  const top = Math.max(...scores);
  const ties = options.filter((_, i) => scores[i] === top);
  return ties[ties.length >> 1];
}

/** Moves each mask to where it best covers the others: runners bob, surge and slow. */
export function register(guesses: Placed[], grid: Grid, body: Body): Placed[] {
  const { direction, reach, tallColumns, tallRows } = body;
  const { columns, rows } = grid;
  const totals = guesses.map((): Int16Array[] => []);
  let placed = guesses;
  for (const { across, down } of SEARCH) {
    const edges = findEdges(layOver(placed, grid, direction, reach), direction);
    const { rows: edgeRows, columns: edgeColumns, weights } = edges;
    const [maxX, maxY] = [Math.ceil(across * tallColumns), Math.ceil(down * tallRows)];
    placed = placed.map((one, i) => {
      const known = totals[i];
      const score = (x: number, lift: number) => {
        let value = 0;
        for (let e = 0, count = weights.length, last = columns, end = rows; e < count; e++) {
          const row = edgeRows[e] + lift;
          if (row < 0 || row >= end) continue;
          const total = (known[row] ??= runningTotals(one.mask, row, last));
          const at = x + edgeColumns[e];
          value += weights[e] * total[at < 0 ? 0 : at > last ? last : at];
        }
        return value;
      };
      const start = Math.round(one.column);
      let x = best(range(start - maxX, start + maxX + 1), (at) => score(at, one.lift));
      const lift = best(range(one.lift - maxY, one.lift + maxY + 1), (at) => score(x, at));
      if (lift !== one.lift) x = best(range(x - 2, x + 3), (at) => score(at, lift));
      return { ...one, column: x, lift };
    });
  }
  return placed;
}

/** The straight line through the places of the shots. */
export function fitTrajectory(placed: Placed[], grid: Grid): Trajectory {
  const points = placed.map(({ mask, column }) => ({
    x: mask.time,
    y: grid.left + 0.5 + column * grid.stepX,
  }));
  const { slope, intercept } = fitLine(points, 2 * grid.stepX);
  return { x: intercept, speed: slope };
}
