import type { Overlay, Placed } from './overlay';
import type { Grid } from './picture';
import { median, spreadEvenly } from './statistics';

const SHOTS = 7;
/** Shots are compared in pairs this far apart, so that even a walker has moved between them. */
const PAIR_DISTANCE = 3;

/**
 * The share of a figure's place that is scenery again once the track has moved off it, and was
 * scenery before the track came. It is high for anything that travels, and low for the marks that a
 * knock or a change of light leaves on the scenery, since those stay where they are.
 */
export function vacatedShare(
  placed: Placed[],
  grid: Grid,
  overlay: Overlay,
  core: number[],
  direction: number,
): number {
  const { columns, centre } = overlay;
  const inCore = new Set(core);
  const leftEmpty = (own: Placed, other: Placed) => {
    const origin = Math.round(own.column);
    const moved = direction * (origin - Math.round(other.column));
    let [places, empty] = [0, 0];
    for (const cell of core) {
      const column = origin + direction * ((cell % columns) - centre);
      const at = Math.floor(cell / columns) * grid.columns + column;
      const isStillCovered = Math.abs(moved) < centre && inCore.has(cell + moved);
      if (isStillCovered || column < 0 || column >= grid.columns) continue;
      places += overlay.solid[cell];
      if (own.silhouette.contrast[at] && !other.silhouette.contrast[at]) empty++;
    }
    return places > 0 ? [empty / places] : [];
  };
  const shots = spreadEvenly(placed, SHOTS, ({ column }) => column);
  const distance = Math.min(PAIR_DISTANCE, shots.length >> 1);
  const shares = shots.slice(distance).map((later, i) => {
    const both = [...leftEmpty(shots[i], later), ...leftEmpty(later, shots[i])];
    return both.length > 0 ? Math.min(...both) : 0;
  });
  return median(shares);
}
