import { heaviestStretch, mean, quantile, range, sum } from '@/utils/statistics';

import type { Overlay } from './overlay';
import type { RegionOfInterest } from './region-of-interest';
import type { Torso } from './torso';

/** Lengths are in overlay columns. */
export type Posture = {
  /** As if standing. */
  height: number;
  /** How wide all that is solid is, at the height of an upright trunk. */
  girth: number;
  /** Whether it is wider than tall and yet no level trunk, like two people abreast. */
  isSquat: boolean;
  /** Given when the head is before the shoulders and not above them. */
  levelTorso: Torso | null;
};

/** A cell is the body's when it shows in this share of the shots that the trunk does. */
const BODY_SOLID = 0.6;
/** The head and the trunk lie within this share of the height, from the top. */
const UPPER_SHARE = 0.4;
const NECK = 0.07;
const MAX_NECK_SHARE = 0.8;
/** How many times as long as wide a shape must be to have a clear lean, or any. */
const ELONGATION = { clear: 1.6, some: 1.3 };
/** From this lean on, in radians, the head hangs level with the chest. */
const LEVEL_LEAN = 0.9;
/** Crown to seat as a share of the height, and head and neck as a share of that. */
const PROPORTIONS = { upperBody: 0.55, headAndNeck: 0.3, depth: 0.14 };

type Point = { x: number; y: number };

/** The widest stretch of the body in each row of the head and the trunk, and all its cells. */
function findUpperBody({ solid, columns, rows }: Overlay, region: RegionOfInterest) {
  const lines = range(0, rows).map((row) => [
    ...solid.subarray(row * columns, (row + 1) * columns),
  ]);
  const level = quantile(
    lines.map((line) => Math.max(...line)),
    0.7,
  );
  const stretches = lines.map((line) => {
    const excess = line.map((value) => value - BODY_SOLID * level);
    const { from, until } = heaviestStretch(excess);
    return excess[from] > 0 ? range(from, until) : [];
  });
  const top = heaviestStretch(stretches.map(({ length }) => (length > 2 ? 1 : -1))).from;
  const aspect = region.tallColumns / region.tallRows;
  const points = stretches
    .slice(top, top + Math.ceil(UPPER_SHARE * region.tallRows))
    .flatMap((stretch, row) => stretch.map((x) => ({ x, y: row * aspect })));
  // A lane line or an outstretched arm is thinner than a neck.
  const excess = range(0, columns).fill(-NECK * region.tallRows);
  for (const { x } of points) excess[x]++;
  const { from, until } = heaviestStretch(excess);
  const widths = lines
    .slice(top, top + Math.ceil(UPPER_SHARE * region.tallRows))
    .map((line) => line.filter((value) => value > BODY_SOLID * level).length);
  return { points: points.filter(({ x }) => x >= from && x < until), widths };
}

/** The longest axis, with its lean forward of upright in radians. */
function measureAxis(points: Point[]) {
  const [x, y] = [mean(points.map((one) => one.x)), mean(points.map((one) => one.y))];
  const across = sum(points.map((one) => (one.x - x) ** 2));
  const down = sum(points.map((one) => (one.y - y) ** 2));
  const forward = sum(points.map((one) => (one.x - x) * (y - one.y)));
  const difference = Math.hypot(down - across, 2 * forward);
  const elongation = Math.sqrt((across + down + difference) / (across + down - difference));
  return { lean: Math.atan2(2 * forward, down - across) / 2, elongation };
}

export function measurePosture(overlay: Overlay, region: RegionOfInterest): Posture {
  const { points, widths } = findUpperBody(overlay, region);
  const trunk = quantile(widths.slice(widths.length / 3), 0.3);
  // A plain block is as wide as two people, but has no neck.
  const girth = Math.min(...widths.slice(2)) < MAX_NECK_SHARE * trunk ? trunk : 0;
  const axis = measureAxis(points);
  const lean = axis.elongation > ELONGATION.clear ? axis.lean : 0;
  const isSquat = Math.abs(axis.lean) > LEVEL_LEAN && axis.elongation > ELONGATION.some;
  const { upperBody, headAndNeck, depth } = PROPORTIONS;
  if (lean < LEVEL_LEAN) {
    return {
      girth,
      isSquat,
      height: (2 * region.tallColumns) / (1 + Math.cos(Math.max(0, lean))),
      levelTorso: null,
    };
  }
  const across = points.map(({ x }) => x);
  const [seat, crown] = [Math.min(...across), Math.max(...across)];
  const height = (crown - seat) / Math.sin(lean) / upperBody;
  // The torso begins at the base of the neck.
  const front = crown - headAndNeck * (crown - seat);
  return { girth: 0, isSquat: false, height, levelTorso: { front, depth: depth * height } };
}
