import { NS_PER_S } from '@/constants/time';
import type { Frame } from '@/types/camera';
import { clamp, leastBy, median, range, sum } from '@/utils/statistics';

import type { CrossingWindow } from './watcher';

/** A sketch, with what it takes to make it look like the one at the peak. */
export type Shot = {
  frame: Frame;
  /** Seconds after the peak. */
  time: number;
  /** Where the scene has moved to, in pixels and in sketch rows. */
  shiftX: number;
  shiftY: number;
  /** Undoes a change of exposure. */
  gain: number;
};

/** The view is compared in upright strips, since a person hides a few and a knock moves them all. */
const STRIPS = 8;
const POINTS_PER_STRIP = 64;
/** The most that a hand-held phone drifts within a window, as a share of the frame. */
const MAX_DRIFT = 0.04;
/** Larger differences count no more, so that the runner does not steer the match. */
const MAX_DIFFERENCE = 24;
/** Pixels across and rows down. The long steps get over the small dips that foliage makes. */
// prettier-ignore
const STEPS = [[1, 0], [-1, 0], [0, 1], [0, -1], [3, 0], [-3, 0]];
const CLEAR_IMPROVEMENT = 0.9;
/** A view is another one when even its best strip matches this much worse than is usual. */
const OTHER_VIEW = { ratio: 2, margin: 1.5 };
/** It is also another from the moment that nearly all strips get worse at once. */
const KNOCK = { ratio: 1.3, margin: 1, strips: 7, afterS: 0.2 };
/** Luma this near white or black says nothing about the exposure. */
const CLIPPED = { white: 232, black: 5 };
/** A greater change of exposure between shots is believed only if little of the view escapes it. */
const GAIN_JUMP = 0.12;
const MIN_UNCHANGED_SHARE = 0.2;
const MAX_GAIN_STEP = 2;

type Probe = { offsets: Int32Array; reference: Uint8Array; marginX: number; marginY: number };

function placeProbe({ width, height, luma }: Frame): Probe {
  const marginX = Math.ceil(MAX_DRIFT * width);
  const marginY = Math.ceil(MAX_DRIFT * height);
  const offsets = Int32Array.from(range(0, STRIPS * POINTS_PER_STRIP), (i) => {
    const strip = Math.floor(i / POINTS_PER_STRIP);
    // Steps of the golden ratio spread points evenly without lining them up.
    const across = (strip + ((i * 0.618034) % 1)) / STRIPS;
    const down = ((i % POINTS_PER_STRIP) + strip / STRIPS) / POINTS_PER_STRIP;
    const x = marginX + Math.floor(across * (width - 2 * marginX));
    const y = marginY + Math.floor(down * (height - 2 * marginY));
    return y * luma.bytesPerRow + x * luma.bytesPerSample;
  });
  return { offsets, reference: Uint8Array.from(offsets, (at) => luma.data[at]), marginX, marginY };
}

export const blackLevel = (frame: Frame) => (frame.fullRange ? 0 : 16);

const shiftOffset = ({ frame: { luma }, shiftX, shiftY }: Shot) =>
  shiftY * luma.bytesPerRow + shiftX * luma.bytesPerSample;

function measureGain({ offsets, reference }: Probe, shot: Shot): number {
  const [{ data }, shift] = [shot.frame.luma, shiftOffset(shot)];
  const black = blackLevel(shot.frame) - 1;
  const ratios: number[] = [];
  for (let i = 0; i < offsets.length; i++) {
    const value = data[offsets[i] + shift];
    const isBurnt = value > CLIPPED.white && reference[i] > CLIPPED.white;
    if (isBurnt || (value < black + CLIPPED.black && reference[i] < black + CLIPPED.black))
      continue;
    ratios.push(Math.max(1, reference[i] - black) / Math.max(1, value - black));
  }
  const enough = MIN_UNCHANGED_SHARE * offsets.length;
  if (ratios.length < enough) return shot.gain;
  // A body that fills most of the view also moves the median, but leaves the rest as it was.
  const gain = median(ratios);
  const isNear = (a: number, b: number, tolerance: number) => Math.abs(a / b - 1) < tolerance;
  const stillHolds = (known: number) =>
    !isNear(gain, known, GAIN_JUMP) &&
    ratios.filter((ratio) => isNear(ratio, known, GAIN_JUMP / 4)).length >= enough;
  return (
    [1, shot.gain].find(stillHolds) ??
    clamp(gain, shot.gain / MAX_GAIN_STEP, shot.gain * MAX_GAIN_STEP)
  );
}

function stripErrors({ offsets, reference }: Probe, shot: Shot): number[] {
  const [{ data }, shift, { gain }] = [shot.frame.luma, shiftOffset(shot), shot];
  const lift = blackLevel(shot.frame) * (1 - gain);
  return range(0, STRIPS).map((strip) => {
    let total = 0;
    for (let i = strip * POINTS_PER_STRIP, end = i + POINTS_PER_STRIP; i < end; i++) {
      const signed = data[offsets[i] + shift] * gain + lift - reference[i];
      const difference = signed < 0 ? -signed : signed;
      total += difference < MAX_DIFFERENCE ? difference : MAX_DIFFERENCE;
    }
    return total / POINTS_PER_STRIP;
  });
}

/** Walks downhill from `start` to the shift that matches best. */
function descend(probe: Probe, start: Shot): Shot {
  let best = start;
  let least = sum(stripErrors(probe, start));
  for (let from; from !== best;) {
    from = best;
    for (const [x, y] of STEPS) {
      const shot = { ...from, shiftX: from.shiftX + x, shiftY: from.shiftY + y };
      if (Math.abs(shot.shiftX) > probe.marginX || Math.abs(shot.shiftY) > probe.marginY) continue;
      const error = sum(stripErrors(probe, shot));
      if (error < least) [best, least] = [shot, error];
    }
  }
  return best;
}

type Aligned = { shot: Shot; errors: number[] };

/** Before a plain wall the best match follows the runner, which helps only a few strips. */
function isBetter({ errors }: Aligned, than: Aligned): boolean {
  const helped = errors.filter((error, i) => error < CLEAR_IMPROVEMENT * than.errors[i]);
  return helped.length >= STRIPS / 2;
}

function align(probe: Probe, guess: Shot): Aligned {
  const rate = (shot: Shot) => ({ shot, errors: stripErrors(probe, shot) });
  let best = rate(descend(probe, { ...guess, gain: measureGain(probe, guess) }));
  // Each direction must earn its shift: lanes and mown grass match at any shift along them.
  for (const undone of [{ shiftX: 0 }, { shiftY: 0 }]) {
    const simpler = rate({ ...best.shot, ...undone });
    if (!isBetter(best, simpler)) best = simpler;
  }
  return best;
}

/** Aligns each shot starting from its neighbour, until the view suddenly becomes another. */
function alignOutwards(probe: Probe, reference: Shot, side: Shot[]): Aligned[] {
  const aligned: Aligned[] = [];
  for (const { frame, time } of side) {
    const last = aligned.at(-1);
    const next = align(probe, { ...(last?.shot ?? reference), frame, time });
    const worse = next.errors.filter(
      (error, i) => last && error > KNOCK.ratio * last.errors[i] + KNOCK.margin,
    );
    if (worse.length >= KNOCK.strips && Math.abs(time) > KNOCK.afterS) break;
    aligned.push(next);
  }
  return aligned;
}

/** Lines the sketches up with the one at the peak, and leaves out those of another view. */
export function steadyShots({ sketches, peakNs }: CrossingWindow): Shot[] {
  const shots = sketches.map((frame) => {
    const time = (frame.timestampNs - peakNs) / NS_PER_S;
    return { frame, time, shiftX: 0, shiftY: 0, gain: 1 };
  });
  const reference = leastBy(shots, ({ time }) => Math.abs(time));
  const probe = placeProbe(reference.frame);
  const at = shots.indexOf(reference);
  const aligned = [
    ...alignOutwards(probe, reference, shots.slice(0, at).reverse()).reverse(),
    { shot: reference, errors: [0] },
    ...alignOutwards(probe, reference, shots.slice(at + 1)),
  ];
  const leastErrors = aligned.map(({ errors }) => Math.min(...errors));
  const limit = OTHER_VIEW.ratio * median(leastErrors) + OTHER_VIEW.margin;
  return aligned.filter((_, i) => leastErrors[i] <= limit).map(({ shot }) => shot);
}
