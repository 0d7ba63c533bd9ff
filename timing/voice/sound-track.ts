import { NS_PER_MS } from '@/constants/time';
import { nearestQuantile } from '@/utils/statistics';

import { highPass, lowPass } from './biquad';
import { Ring } from './ring';
import { fromDb, SAMPLES_PER_STEP, STEP_MS, steps } from './steps';

/** The two formants of "ar", which carry furthest. Wind lies below them and birds above. */
const VOWEL_BAND_HZ = { low: 550, high: 1800 };
/** The longest vowel with the rest of its word, and room to spare. */
const KEPT_STEPS = steps(3000);
/** Wide enough to even out the pulses of a low voice. */
const SMOOTHING_REACH = steps(25);
const SMOOTHING = Array.from(
  { length: 2 * SMOOTHING_REACH + 1 },
  (_, i) => Math.sin((Math.PI * (i + 1)) / (2 * SMOOTHING_REACH + 2)) ** 2 / (SMOOTHING_REACH + 1),
);
/** Even steady talk leaves the background bare for this share of the time. */
const BACKGROUND_QUANTILE = 0.25;
const BACKGROUND_STEPS = steps(2000);
/** The hiss of 16-bit samples, so that digital silence has a background too. */
const QUIETEST_BACKGROUND = fromDb(-100);
const JITTER_REACH = steps(250);
const NS_PER_STEP = STEP_MS * NS_PER_MS;

/** The last seconds of sound: its samples, its loudness where the vowel lies, and its times. */
export class SoundTrack {
  readonly samples = new Ring(KEPT_STEPS * SAMPLES_PER_STEP);
  /** Smoothed power in the vowel's band, one value a step. It trails the samples a little. */
  readonly loudness = new Ring(KEPT_STEPS);
  private readonly power = new Ring(KEPT_STEPS);
  /** When step 0 was, by each step's own timestamp. Jitter shakes it and a gap shifts it. */
  private readonly originsNs = new Ring(KEPT_STEPS);
  private readonly band = new Float32Array(SAMPLES_PER_STEP);
  private readonly filters = [
    highPass(VOWEL_BAND_HZ.low),
    lowPass(VOWEL_BAND_HZ.high),
    lowPass(VOWEL_BAND_HZ.high),
  ];

  addStep(samples: Float32Array, timestampNs: number): void {
    const { band, power } = this;
    this.originsNs.push(timestampNs - power.length * NS_PER_STEP);
    this.samples.pushBlock(samples);

    band.set(samples);
    for (const filter of this.filters) filter(band);
    let energy = 0;
    for (let i = 0, count = band.length; i < count; i++) energy += band[i] * band[i];
    power.push(energy / band.length || 0);

    if (power.length <= SMOOTHING_REACH) return;
    const first = power.length - SMOOTHING.length;
    this.loudness.push(SMOOTHING.reduce((sum, weight, i) => sum + weight * power.at(first + i), 0));
  }

  measureBackground(): number {
    const { loudness } = this;
    const recent = loudness.slice(loudness.length - BACKGROUND_STEPS, loudness.length);
    return Math.max(nearestQuantile(recent, BACKGROUND_QUANTILE), QUIETEST_BACKGROUND);
  }

  /** `step` may have a fraction. The median evens out jitter and still follows a gap. */
  timeNs(step: number): number {
    const whole = Math.round(step);
    const nearby = this.originsNs.slice(whole - JITTER_REACH, whole + JITTER_REACH);
    return nearestQuantile(nearby, 0.5) + step * NS_PER_STEP;
  }
}
