/** Away from the ground, in the screen's axes: x to its right, y to its top, z out of it. */
export type Up = { x: number; y: number; z: number };

const LEVEL_WITHIN_DEGREES = 2;
/** The picture's width over its distance: a phone's main camera, upright at 9:16, sees about 40°. */
const VIEW_WIDTH = 0.73;
const CHEST_HEIGHT_M = 1.4;
const SPRINT_M_PER_S = 9;
/** Any further back or forward, and the runner is out of the picture. */
const UPRIGHT_WITHIN_DEGREES = 45;

export type Tilt = {
  /** How far a true vertical at the line leans from it. Positive is to the right. */
  leanDegrees: number;
  /** What would put it right, or null if it is level. */
  remedy: 'tip-left' | 'tip-right' | 'stand-upright' | null;
};

const degrees = (opposite: number, adjacent: number) =>
  (Math.atan2(opposite, adjacent) * 180) / Math.PI;

/**
 * The line is placed at the feet and crossed by the chest, so what costs time is the angle between
 * it and a true vertical. Roll adds to that in full. Leaning back or forward makes verticals
 * converge, which costs nothing in the middle of the picture and more towards its sides.
 */
export function tiltAtLine({ x, y, z }: Up, lineX: number): Tilt {
  const leanDegrees = degrees(x + (lineX - 0.5) * VIEW_WIDTH * z, y);
  const isUpright = degrees(Math.hypot(x, z), y) <= UPRIGHT_WITHIN_DEGREES;
  if (isUpright && Math.abs(leanDegrees) <= LEVEL_WITHIN_DEGREES) {
    return { leanDegrees, remedy: null };
  }
  const isRolled = Math.abs(degrees(x, y)) > LEVEL_WITHIN_DEGREES;
  if (!isUpright || !isRolled) return { leanDegrees, remedy: 'stand-upright' };
  return { leanDegrees, remedy: leanDegrees > 0 ? 'tip-right' : 'tip-left' };
}

/** Rounded up, so that a phone that is not level never reads 2°. */
export const wholeDegrees = ({ leanDegrees }: Tilt) => Math.ceil(Math.abs(leanDegrees));

/** How far out a sprinter's time is, if the line was placed at the feet. */
export const leanCostMs = (leanDegrees: number) =>
  (1000 * CHEST_HEIGHT_M * Math.abs(Math.tan((leanDegrees * Math.PI) / 180))) / SPRINT_M_PER_S;
