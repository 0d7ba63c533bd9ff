import { clamp } from '@/utils/statistics';

import { fromDb, hops, toDb } from './hops';
import type { Sound } from './sound';
import { meanPeriodicity, type Vowel } from './vowel-finder';

/** Places are in hops. */
export type VowelEnd = {
  /** With a fraction. */
  end: number;
  /** It died away too slowly, or too much ran into it, to be sure of `end`. */
  isUnsure: boolean;
};

/**
 * The fall is the mean of the moments at which the vowel drops through each level in this range.
 * Nearer the peak a wobble would count as the fall, and further down an echo delays it.
 */
const FALL_DB = { from: 2, to: 6 };
/** The tail lasts until it stays this far below the peak, or close to the background. */
const TAIL = { share: fromDb(-18), overBackground: 4, gap: hops(30) };
/** The voice is held while it is pitched, until it drops as sharply as a closing t makes it. */
const HELD = { periodicity: 0.6, cliff: fromDb(-8), cliffHops: hops(40) };
/** An ordinary START is silent this soon after its fall. */
const USUAL_TAIL = hops(60);
/** From here to there, the end moves over to where a held voice stops. Noise hides a brief hold. */
const DRAWN_OUT = { from: hops(150), to: hops(230) };
/** A tail this long leaves the end in doubt. The less it sounds like a voice, the longer. */
const FADING = [
  { periodicity: 0.6, hops: hops(90) },
  { periodicity: 0.45, hops: hops(160) },
  { periodicity: 0, hops: hops(235) },
];
/** In a rough vowel, what comes back after a dip may as well be a footstep. */
const BROKEN = { periodicity: 0.5, share: fromDb(-5.5), rebound: fromDb(1.5), hops: hops(120) };

function findMeanFall({ loudness }: Sound, { top, fall, peak, background }: Vowel): number {
  let [moment, later] = [top, 0];
  for (let hop = fall - 1; hop >= top; hop--) {
    const dropDb = -toDb(Math.max(0, loudness.at(hop) - background) / (peak - background));
    const standing = clamp((FALL_DB.to - dropDb) / (FALL_DB.to - FALL_DB.from), 0, 1);
    later = Math.max(later, standing);
    // A dip is filled in if the vowel comes back in full, and hardly at all for an echo's bump.
    moment += Math.max(standing, later ** 3);
  }
  return moment;
}

function isBroken(sound: Sound, vowel: Vowel): boolean {
  const { top, fall, peak } = vowel;
  if (meanPeriodicity(sound, vowel) > BROKEN.periodicity) return false;
  const after = sound.loudness.slice(top, fall + BROKEN.hops);
  let dip = peak;
  return after.some((value) => {
    dip = Math.min(dip, value);
    return value > peak * BROKEN.share && value > dip * BROKEN.rebound;
  });
}

export function findVowelEnd(sound: Sound, vowel: Vowel): VowelEnd {
  const { loudness, periodicity } = sound;
  const meanFall = findMeanFall(sound, vowel);
  const floor = Math.max(vowel.peak * TAIL.share, vowel.background * TAIL.overBackground);
  let silence = vowel.fall;
  while (loudness.max(silence, silence + TAIL.gap) > floor) silence++;

  const isHeld = (hop: number) =>
    periodicity.max(hop, hop + TAIL.gap) > HELD.periodicity &&
    loudness.at(hop) > loudness.at(hop - HELD.cliffHops) * HELD.cliff;
  let held = vowel.fall;
  while (held < silence && isHeld(held)) held++;

  const tail = periodicity.slice(Math.ceil(meanFall), silence);
  const fades = FADING.some(
    (least) => tail.filter((value) => value >= least.periodicity).length > least.hops,
  );
  const isUnsure = fades || isBroken(sound, vowel);
  const drawnOut = clamp(
    (held - meanFall - DRAWN_OUT.from) / (DRAWN_OUT.to - DRAWN_OUT.from),
    0,
    1,
  );
  return { end: meanFall + drawnOut * (held - USUAL_TAIL - meanFall), isUnsure };
}
