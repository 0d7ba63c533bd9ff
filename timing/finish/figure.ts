import { clamp, leastBy, mean, quantile, range, sum } from '@/utils/statistics';

import type { Grid } from './picture';
import { vacatedShare } from './motion';
import { layOver, type Overlay, type Placed } from './overlay';
import { withoutShade } from './shadow';
import type { Survey, Track } from './track';

/** Something upright that keeps its shape along a track. Down is in sketch rows. */
export type Figure = {
  track: Track;
  top: number;
  height: number;
  /** How many seconds it is followed on each side of the line. */
  followedS: number;
  /** Whether all of it has the colour of shaded ground. */
  isShaded: boolean;
};

/** Overlay columns on each side of the track. */
const REACH = 28;
/** Long enough to move this share of the frame's height, and short enough for a steady speed. */
const FOLLOWED = { travel: 0.25, minS: 0.3, maxS: 0.6 };
/** In what share of the shots a cell must show to belong to the core. */
const SOLID = 0.4;
/** Rows in which a runner may vanish against a background of the same colour. */
const MAX_GAP_ROWS = 2;
/** Runners leave 0.7 and more. */
const MIN_VACATED = 0.5;
/** Swinging legs leave at least this many cells in a row, for each row of the core. */
const LEG_MASS = 0.05;
/** Head to hips is about half of a person, and always in the core. */
const MAX_HEIGHT_PER_CORE = 2.1;
const MIN_LIT_SHARE = 0.25;
/** Someone so near that the frame cuts off their legs is measured by the depth of their body. */
const HEIGHT_PER_DEPTH = 6.5;
/** People are upright, unlike a car, a dog or a ball. */
const MAX_DEPTH_PER_HEIGHT = 0.75;
const BODY_SOLID = 0.7;

/** An overlay without what is spread along whole rows: a shaking edge or a change of light. */
function layOverLevelled(placed: Placed[], grid: Grid, direction: number): Overlay {
  const overlay = layOver(placed, grid, direction, REACH);
  const { solid, columns, rows, shown } = overlay;
  const shownColumns = range(0, columns).filter((column) => shown[column] >= 2);
  for (let row = 0; row < rows; row++) {
    const cells = solid.subarray(row * columns, (row + 1) * columns);
    const usual = quantile(
      shownColumns.map((column) => cells[column]),
      0.25,
    );
    if (usual > 0) cells.set(cells.map((value) => Math.max(0, value - usual)));
  }
  return overlay;
}

/** The cells of the largest solid patch on the track. */
function findCore({ solid, columns, rows, centre }: Overlay): number[] {
  // A streak of one row, such as a lane line, must not join the runner to anything else.
  const isFree = solid.map((value, cell) =>
    Number(value >= SOLID && (solid[cell - columns] >= SOLID || solid[cell + columns] >= SOLID)),
  );
  const steps = range(-MAX_GAP_ROWS - 1, MAX_GAP_ROWS + 2).flatMap((down) =>
    [-1, 0, 1].map((across) => down * columns + across),
  );
  const patches = range(0, rows).map((row) => {
    const patch: number[] = [];
    const take = (cell: number) => {
      if (!isFree[cell]) return;
      isFree[cell] = 0;
      patch.push(cell);
    };
    take(row * columns + centre);
    for (const cell of patch) for (const step of steps) take(cell + step);
    return patch;
  });
  const isOnTrack = (cell: number) => Math.abs((cell % columns) - centre) <= 2;
  return leastBy(patches, (patch) => -patch.filter(isOnTrack).length);
}

/** Rows from the head to the feet, which is where the rows, less a toll each, have gathered most. */
function measureHeight({ solid, columns, rows, centre }: Overlay, top: number, coreRows: number) {
  const stride = Math.min(centre, Math.ceil(0.6 * coreRows));
  const toll = LEG_MASS * coreRows;
  let gathered = 0;
  const totals = range(top, Math.min(rows, top + MAX_HEIGHT_PER_CORE * coreRows)).map((row) => {
    const middle = row * columns + centre;
    const mass = sum([...solid.subarray(middle - stride, middle + stride + 1)]);
    return (gathered += Math.min(mass, 3 * toll) - toll);
  });
  return totals.indexOf(Math.max(...totals)) + 1;
}

function measureDepth({ solid, columns, rows }: Overlay, core: number[]): number {
  const widths = range(0, rows).fill(0);
  for (const cell of core) if (solid[cell] >= BODY_SOLID) widths[Math.floor(cell / columns)]++;
  return (
    quantile(
      widths.filter((width) => width > 0),
      0.65,
    ) || 0
  );
}

/** Null when nothing travels along the track. */
export function findFigure(survey: Survey, track: Track, line: number): Figure | null {
  const { backdrop, silhouettes } = survey;
  const { grid } = backdrop;
  const direction = Math.sign(track.speed);
  const lastTime = silhouettes[silhouettes.length - 1].time;
  const lineTime = Math.min(lastTime, (line - track.x) / track.speed);
  const travel = FOLLOWED.travel * grid.rows * grid.stepX;
  const followedS = clamp(travel / Math.abs(track.speed), FOLLOWED.minS, FOLLOWED.maxS);
  const placed = silhouettes
    .filter(({ time }) => Math.abs(time - lineTime) <= followedS)
    .map((silhouette) => {
      const column = (track.x + track.speed * silhouette.time - grid.left) / grid.stepX;
      return { silhouette, column, lift: 0 };
    })
    .filter(({ column }) => column > -1 && column < grid.columns);
  if (placed.length < 2) return null;

  const overlay = layOverLevelled(placed, grid, direction);
  const core = findCore(overlay);
  if (core.length === 0) return null;
  if (!(vacatedShare(placed, grid, overlay, core, direction) >= MIN_VACATED)) return null;

  const top = Math.floor(Math.min(...core) / overlay.columns);
  const coreRows = Math.floor(Math.max(...core) / overlay.columns) + 1 - top;
  // A shadow joins the runner at the feet, and would pass for longer legs.
  const unshaded = placed.map((one) => ({
    ...one,
    silhouette: withoutShade(one.silhouette, backdrop),
  }));
  const lit = layOverLevelled(unshaded, grid, direction);
  const inCore = ({ solid }: Overlay) => sum(core.map((cell) => solid[cell]));
  const isShaded = inCore(lit) < MIN_LIT_SHARE * inCore(overlay);
  const rows = isShaded ? coreRows : measureHeight(lit, top, coreRows);

  const isCutOff = top + rows >= grid.rows - 1;
  const depth = measureDepth(overlay, core);
  if (!isCutOff && depth > MAX_DEPTH_PER_HEIGHT * rows) return null;
  const tall = isCutOff ? Math.max(rows, HEIGHT_PER_DEPTH * depth) : rows;
  const upperBody = core.filter((cell) => cell < (top + rows / 2) * overlay.columns);
  const ahead = mean(upperBody.map((cell) => (cell % overlay.columns) - overlay.centre));
  return {
    track: { ...track, x: track.x + direction * ahead * grid.stepX },
    top: grid.top + (top - 0.5) * grid.stepY,
    height: tall * grid.stepY,
    followedS,
    isShaded,
  };
}
