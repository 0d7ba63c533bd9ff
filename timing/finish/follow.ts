import { range } from '@/utils/statistics';

import type { CloseUp } from './close-up';
import { layOver, type Overlay, type Placed } from './overlay';

/** How far a silhouette may be moved in each round, in body heights. */
const SEARCH = [
  { across: 0.12, down: 0.04 },
  { across: 0.04, down: 0.03 },
];
/** What nearly every shot shows counts double, so that the torso leads and not the limbs. */
const SOLID = { mostly: 0.55, fully: 0.8 };

type Edge = { row: number; column: number; weight: number };

/** Correlating with the overlay is the same as weighting a row's running totals at its edges. */
function findEdges({ solid, columns, rows, centre }: Overlay, direction: number): Edge[] {
  const edges = [];
  for (let row = 0; row < rows; row++) {
    let last = 0;
    for (let column = 0; column <= columns; column++) {
      const value = column < columns ? solid[row * columns + column] : 0;
      const level = value > SOLID.fully ? 2 : value > SOLID.mostly ? 1 : 0;
      if (level === last) continue;
      const boundary = direction > 0 ? column - centre : centre - column + 1;
      edges.push({ row, column: boundary, weight: (last - level) * direction });
      last = level;
    }
  }
  return edges;
}

/** Along each row: one up for each cell of the silhouette, and one down for each of scenery. */
function runningTotals({ silhouette: { contrast, span } }: Placed, columns: number, rows: number) {
  const totals = new Int16Array((columns + 1) * rows);
  for (let row = 0; row < rows; row++) {
    let total = 0;
    const start = row * (columns + 1) + 1;
    for (let column = span.from, cell = row * columns + column; column < span.until; column++) {
      totals[start + column] = total += contrast[cell++] ? 1 : -1;
    }
    totals.fill(total, start + span.until, start + columns);
  }
  return totals;
}

/** The middle one of the options that rate highest. */
function best(options: number[], rate: (option: number) => number): number {
  const scores = options.map(rate);
  const top = Math.max(...scores);
  const ties = options.filter((_, i) => scores[i] === top);
  return ties[ties.length >> 1];
}

/** Moves each silhouette to where it best covers the others: runners bob, surge and slow. */
export function follow({
  placed: guesses,
  backdrop: { grid },
  direction,
  reach,
  tallColumns,
  tallRows,
}: CloseUp): Placed[] {
  const { columns, rows } = grid;
  const totals = guesses.map((one) => runningTotals(one, columns, rows));
  let placed = guesses;
  for (const { across, down } of SEARCH) {
    const edges = findEdges(layOver(placed, grid, direction, reach), direction);
    const [maxX, maxY] = [Math.ceil(across * tallColumns), Math.ceil(down * tallRows)];
    placed = placed.map((one, i) => {
      const total = totals[i];
      const score = (x: number, lift: number) => {
        let value = 0;
        for (let e = 0; e < edges.length; e++) {
          const edge = edges[e];
          const row = edge.row + lift;
          if (row < 0 || row >= rows) continue;
          const at = x + edge.column;
          value +=
            edge.weight * total[row * (columns + 1) + (at < 0 ? 0 : at > columns ? columns : at)];
        }
        return value;
      };
      const start = Math.round(one.column);
      let x = best(range(start - maxX, start + maxX + 1), (at) => score(at, one.lift));
      const lift = best(range(one.lift - maxY, one.lift + maxY + 1), (at) => score(x, at));
      x = best(range(x - 2, x + 3), (at) => score(at, lift));
      return { ...one, column: x, lift };
    });
  }
  return placed;
}
