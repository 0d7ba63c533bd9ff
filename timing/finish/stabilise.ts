import { NS_PER_S } from '@/constants/time';
import type { Frame } from '@/types/camera';
import { leastBy, median, range, sum } from '@/utils/statistics';

import { measureGains, sampleLight } from './lighting';
import { blackLevel, evenGains, gainAt, type Shot } from './shot';
import type { CrossingWindow } from './watcher';

/** Shots closer together add cost and little else. They may be further apart away from the peak. */
const SPACING = { nearS: 0.014, farS: 0.028, reachS: 0.15 };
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

/** Points of the reference shot, by which the others are matched to it. */
type Probe = {
  points: { across: number; down: number }[];
  offsets: Int32Array;
  luma: Uint8Array;
  lattice: Float64Array;
  marginX: number;
  marginY: number;
};

type Aligned = { shot: Shot; errors: number[] };

function placeProbe(frame: Frame): Probe {
  const { width, height, luma } = frame;
  const marginX = Math.ceil(MAX_DRIFT * width);
  const marginY = Math.ceil(MAX_DRIFT * height);
  const points: Probe['points'] = [];
  const offsets = Int32Array.from(range(0, STRIPS * POINTS_PER_STRIP), (i) => {
    const strip = Math.floor(i / POINTS_PER_STRIP);
    // Steps of the golden ratio spread points evenly without lining them up.
    const across = (strip + ((i * 0.618034) % 1)) / STRIPS;
    const down = ((i % POINTS_PER_STRIP) + strip / STRIPS) / POINTS_PER_STRIP;
    const x = marginX + Math.floor(across * (width - 2 * marginX));
    const y = marginY + Math.floor(down * (height - 2 * marginY));
    points.push({ across: x / width, down: y / height });
    return y * luma.bytesPerRow + x * luma.bytesPerSample;
  });
  const values = Uint8Array.from(offsets, (at) => luma.data[at]);
  return { points, offsets, luma: values, lattice: sampleLight(frame, 0, 0), marginX, marginY };
}

/** The probe's luma as it would be in the shot's light. */
function relight({ points, luma }: Probe, { frame, gains: { across, down } }: Shot) {
  const black = blackLevel(frame);
  const isEven = across.length === down.length;
  const expected = new Uint8ClampedArray(luma.length);
  for (let i = 0; i < luma.length; i++) {
    const gain = isEven
      ? across[0]
      : gainAt(across, points[i].across) * gainAt(down, points[i].down);
    expected[i] = black + (luma[i] - black) / gain;
  }
  return expected;
}

function rate({ offsets }: Probe, expected: Uint8ClampedArray, shot: Shot): Aligned {
  const { data, bytesPerRow, bytesPerSample } = shot.frame.luma;
  const shift = shot.shiftY * bytesPerRow + shot.shiftX * bytesPerSample;
  const [errors, most] = [[] as number[], MAX_DIFFERENCE];
  for (let i = 0; i < offsets.length;) {
    let total = 0;
    for (const end = i + POINTS_PER_STRIP; i < end; i++) {
      const signed = data[offsets[i] + shift] - expected[i];
      const difference = signed < 0 ? -signed : signed;
      total += difference < most ? difference : most;
    }
    errors.push(total / POINTS_PER_STRIP);
  }
  return { shot, errors };
}

/** Before a plain wall the best match follows the runner, which helps only a few strips. */
function isBetter({ errors }: Aligned, than: Aligned): boolean {
  const helped = errors.filter((error, i) => error < CLEAR_IMPROVEMENT * than.errors[i]);
  return helped.length >= STRIPS / 2;
}

/** Walks downhill from the neighbour's shift to the one that matches best. */
function align(probe: Probe, guess: Shot): Aligned {
  const start = { ...guess, gains: measureGains(probe.lattice, guess) };
  const expected = relight(probe, start);
  let best = rate(probe, expected, start);
  for (let from; from !== best.shot;) {
    from = best.shot;
    for (const [x, y] of STEPS) {
      const shot = { ...from, shiftX: from.shiftX + x, shiftY: from.shiftY + y };
      if (Math.abs(shot.shiftX) > probe.marginX || Math.abs(shot.shiftY) > probe.marginY) continue;
      const next = rate(probe, expected, shot);
      if (sum(next.errors) < sum(best.errors)) best = next;
    }
  }
  // Each direction must earn its shift: lanes and mown grass match at any shift along them.
  for (const axis of ['shiftX', 'shiftY'] as const) {
    if (best.shot[axis] === 0) continue;
    const simpler = rate(probe, expected, { ...best.shot, [axis]: 0 });
    if (!isBetter(best, simpler)) best = simpler;
  }
  return best;
}

/** Aligns each shot starting from its neighbour. */
function alignOutwards(probe: Probe, reference: Shot, side: Shot[]): Aligned[] {
  const aligned: Aligned[] = [];
  for (const { frame, time } of side) {
    const neighbour = aligned.at(-1)?.shot ?? reference;
    const spacing = Math.abs(time) < SPACING.reachS ? SPACING.nearS : SPACING.farS;
    if (Math.abs(time - neighbour.time) < spacing) continue;
    aligned.push(align(probe, { ...neighbour, frame, time }));
  }
  return aligned;
}

/** Lines the sketches up with the one at the peak, and leaves out those of another view. */
export function stabilise({ sketches, peakNs }: CrossingWindow): Shot[] {
  const shots = sketches.map((frame) => {
    const time = (frame.timestampNs - peakNs) / NS_PER_S;
    return { frame, time, shiftX: 0, shiftY: 0, gains: evenGains(1) };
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
