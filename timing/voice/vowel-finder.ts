import type { Ring } from './ring';
import { fromDb, STEP_MS, steps, toDb } from './steps';

/** Places are in steps. */
export type Vowel = {
  rise: number;
  /** With a fraction. */
  fall: number;
  /** The loudness at its peak, background included. */
  peak: number;
  /** The peak as a multiple of the background. */
  prominence: number;
  /** How long it sounded, its quieter tail included. */
  bodyMs: number;
};

const MIN_PROMINENCE = fromDb(4.5);
/** The peak is let sag with a drawn-out shout, but more slowly than a hall's echo dies. */
const SAG = { afterMs: 200, dbPerS: 12 };
/**
 * The fall is the mean of the moments at which the vowel drops through each level in this range.
 * Nearer the peak a wobble would count as the fall, and further down an echo delays it.
 */
const FALL_DB = { from: 2, to: 5.5 };
const FALLEN = fromDb(-6.5);
/** A creaky voice dips and comes back sooner than a new syllable could begin. */
const DIP_STEPS = steps(60);
const RECOVERED = fromDb(-4);
/** Some speakers peak early and trail off, so the length is taken well below the peak. */
const BODY = fromDb(-11.5);
const BODY_REACH = { before: steps(30), after: steps(100) };
/** Anything shorter is a click or a footstep, and anything longer is no word. */
const MIN_BODY_MS = 80;
const MAX_STEPS = steps(1300);

/** Follows the loudness step by step, and reports each stretch that stood out and then fell. */
export class VowelFinder {
  private peakStep = 0;
  private lastFall = -Infinity;
  private readonly loudness: Ring;

  constructor(loudness: Ring) {
    this.loudness = loudness;
  }

  /** Call for every step in turn, once the loudness just after it is known too. */
  examine(step: number, background: number): Vowel | null {
    const { loudness } = this;
    const now = loudness.at(step);
    const held = this.heldPeak(step);
    if (now >= held) this.peakStep = step;
    if (now >= held || held <= background) return null;
    if (this.shareOfPeak(step, now, background) > FALLEN) return null;
    const soon = Math.max(...loudness.slice(step, step + DIP_STEPS));
    if (this.shareOfPeak(step, soon, background) > RECOVERED) return null;

    const vowel = this.describe(step, background);
    this.peakStep = step;
    if (vowel) this.lastFall = step;
    return vowel;
  }

  private describe(end: number, background: number): Vowel | null {
    const { loudness, peakStep } = this;
    const top = loudness.at(peakStep);
    if (top < background * MIN_PROMINENCE) return null;
    let rise = peakStep;
    while (loudness.at(rise - 1) - background > (top - background) * FALLEN) {
      // What never rose is the tail of the vowel before it.
      if (--rise <= this.lastFall || end - rise > MAX_STEPS) return null;
    }
    const peak = Math.max(...loudness.slice(rise, end));
    // After a click, a vowel that it interrupted goes on, whereas its own tail drops at once.
    if (top < peak * RECOVERED && end - peakStep < DIP_STEPS) return null;
    const isBody = (step: number) => loudness.at(step) - background > (peak - background) * BODY;
    let [first, last] = [rise, end];
    while (first > rise - BODY_REACH.before && isBody(first - 1)) first--;
    while (last < end + BODY_REACH.after && isBody(last)) last++;
    const bodyMs = (last - first) * STEP_MS;
    if (bodyMs < MIN_BODY_MS) return null;
    const fall = this.findFall(end, background);
    return { rise, fall, peak, prominence: peak / background, bodyMs };
  }

  private findFall(end: number, background: number): number {
    let fall = this.peakStep;
    let later = 0;
    for (let step = end - 1; step >= this.peakStep; step--) {
      const dropDb = -toDb(this.shareOfPeak(step, this.loudness.at(step), background));
      const standing = Math.min(1, (FALL_DB.to - dropDb) / (FALL_DB.to - FALL_DB.from));
      later = Math.max(later, standing);
      // A dip is filled in if the vowel comes back in full, and hardly at all for an echo's bump.
      fall += Math.max(standing, later ** 3);
    }
    return fall;
  }

  /** Both are measured above the background, so that noise does not delay the fall. */
  private shareOfPeak(step: number, loudness: number, background: number): number {
    return Math.max(0, loudness - background) / (this.heldPeak(step) - background);
  }

  private heldPeak(step: number): number {
    const saggedMs = Math.max(0, (step - this.peakStep) * STEP_MS - SAG.afterMs);
    return this.loudness.at(this.peakStep) * fromDb((-SAG.dbPerS * saggedMs) / 1000);
  }
}
