import { highPass } from './biquad';
import type { SoundTrack } from './sound-track';
import { SAMPLES_PER_STEP, steps } from './steps';
import type { Vowel } from './vowel-finder';

/** Where the "s" of START lies, counted back from its vowel. */
export const HISS_STEPS = { from: steps(230), to: steps(30) };
/** Above a vowel and below an "s". */
const HISS_HZ = 3000;
const BLOCK = steps(40) * SAMPLES_PER_STEP;

export function isolateHiss(samples: ArrayLike<number>): Float32Array {
  const hiss = new Float32Array(samples);
  for (const filter of [highPass(HISS_HZ), highPass(HISS_HZ)]) filter(hiss);
  return hiss;
}

/** The power of the loudest hiss just before a vowel, as a share of the vowel's. */
export function measureHiss({ samples }: SoundTrack, { rise, peak }: Vowel): number {
  const [from, to] = [rise - HISS_STEPS.from, rise - HISS_STEPS.to];
  const hiss = isolateHiss(samples.slice(from * SAMPLES_PER_STEP, to * SAMPLES_PER_STEP));
  let loudest = 0;
  for (let at = 0; at < hiss.length; at += BLOCK) {
    const energy = hiss.subarray(at, at + BLOCK).reduce((sum, value) => sum + value * value, 0);
    loudest = Math.max(loudest, energy / BLOCK);
  }
  return loudest / peak;
}
