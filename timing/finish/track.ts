import { clamp, range } from '@/utils/statistics';

import { type Backdrop, cutSilhouette, findBackdrop, type Silhouette } from './backdrop';
import type { Grid } from './picture';
import type { Shot } from './steady';

/** Steady motion across the frame: `x` pixels from the left at the peak, `speed` pixels a second. */
export type Track = { x: number; speed: number };

export type Survey = { backdrop: Backdrop; silhouettes: Silhouette[] };

const ROWS = 80;
/** How far to look on each side of the line, in frame heights. */
const REACH = 0.55;
/** In frame heights a second: from a distant walker to a sprinter who fills the frame. */
const SPEEDS = { slowest: 0.1, fastest: 9, ratio: 1.06 };
/** Seconds before the peak that are followed. Earlier shots only give the backdrop. */
const FOLLOWED_S = 0.65;
/** Change shorter than this many rows is a leaf, a lane line or someone far away. */
const MIN_UPRIGHT_ROWS = 3;
const RIDGE_COLUMNS = 12;
/** Makes one shot of the torso outweigh several of a limb. */
const TORSO_EMPHASIS = 1.5;
/** A track is the middle of a body, which comes up to this many frame heights after its front. */
const LAG = { distance: 0.15, minS: 0.1, maxS: 0.6 };

/** A coarse look at everything that moves near the line. */
export function surveyShots(shots: Shot[], line: number, rowStep: number): Survey {
  const { width, height } = shots[0].frame;
  const stepY = Math.max(1, Math.round(height / ROWS));
  const stepX = stepY * rowStep;
  const reach = REACH * height * rowStep;
  const left = Math.round(clamp(line - reach, 0, width)) + (stepX >> 1);
  const columns = Math.ceil((Math.min(width, line + reach) - left) / stepX);
  const grid = { left, top: stepY >> 1, stepX, stepY, columns, rows: Math.floor(height / stepY) };
  const backdrop = findBackdrop(shots, grid);
  const silhouettes = shots
    .filter(({ time }) => time >= -FOLLOWED_S)
    .map((shot) => cutSilhouette(shot, backdrop, { from: 0, until: columns }));
  return { backdrop, silhouettes };
}

/** For each column, how many rows belong to upright stretches of change, beyond the usual. */
function uprightMass({ contrast }: Silhouette, { columns }: Grid): Float32Array {
  const mass = new Float32Array(columns);
  for (let column = 0; column < columns; column++) {
    for (let cell = column, run = 0; cell < contrast.length; cell += columns) {
      run = contrast[cell] ? run + 1 : 0;
      if (run >= MIN_UPRIGHT_ROWS) mass[column]++;
    }
  }
  const usual = mass.slice().sort()[columns >> 2];
  // Blending in the neighbours gives even a wide, flat block a ridge along its middle.
  return mass.map((rows, column) => {
    let blended = 0;
    for (let away = -RIDGE_COLUMNS; away <= RIDGE_COLUMNS; away++) {
      blended += ((mass[column + away] ?? usual) - usual) * (1 - Math.abs(away) / RIDGE_COLUMNS);
    }
    return Math.max(0, rows - usual + blended / RIDGE_COLUMNS) ** TORSO_EMPHASIS;
  });
}

/**
 * The straight path through space and time that meets the most upright change, among those that
 * reach the line between `from` and `until` seconds.
 */
export function findTrack(
  { backdrop: { grid }, silhouettes }: Survey,
  line: number,
  from: number,
  until: number,
): Track | null {
  const masses = silhouettes.map((silhouette) => uprightMass(silhouette, grid));
  const times = silhouettes.map(({ time }) => time);
  const lineColumn = (line - grid.left) / grid.stepX;
  const count = Math.log(SPEEDS.fastest / SPEEDS.slowest) / Math.log(SPEEDS.ratio);
  const speeds = range(0, Math.ceil(count))
    .map((i) => SPEEDS.slowest * SPEEDS.ratio ** i * grid.rows)
    .flatMap((speed) => [speed, -speed]);
  let best = null;
  let most = 0;
  for (const speed of speeds) {
    const latest = until + clamp((LAG.distance * grid.rows) / Math.abs(speed), LAG.minS, LAG.maxS);
    const first = Math.floor(lineColumn - Math.max(speed * from, speed * latest));
    const totals = new Float32Array(Math.ceil(Math.abs(speed) * (latest - from)) + 1);
    masses.forEach((mass, i) => {
      const offset = first + Math.round(speed * times[i]);
      const end = Math.min(mass.length, totals.length + offset);
      for (let at = Math.max(0, offset); at < end; at++) totals[at - offset] += mass[at];
    });
    const total = Math.max(...totals);
    if (total > most) {
      most = total;
      const x = grid.left + (first + totals.indexOf(total)) * grid.stepX;
      best = { x, speed: speed * grid.stepX };
    }
  }
  return best;
}
