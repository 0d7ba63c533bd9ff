import { SAMPLE_RATE } from '@/constants/audio';

import { highPass, lowPass } from './biquad';
import type { SoundTrack } from './sound-track';
import { SAMPLES_PER_STEP, steps } from './steps';
import type { Vowel } from './vowel-finder';

export type Texture = {
  /** How well the sound repeats at a voice's pitch, which may glide. Up to 1. */
  voicing: number;
  /** How well it repeats many periods later, as a beep or a horn does and a throat does not. */
  steadiness: number;
  /** Where its power lies within the band of the low harmonics. */
  centreHz: number;
};

/** The low harmonics keep their shape best while the pitch glides. */
const BAND_HZ = { low: 300, high: 1200 };
/** That band survives dropping samples, which saves most of the work. */
const THINNING = 2;
const RATE = SAMPLE_RATE / THINNING;
const count = (ms: number) => Math.round((RATE * ms) / 1000);

/** The release of the t, before the voice sets in. */
const ATTACK_STEPS = steps(10);
const EXAMINED_STEPS = steps(120);
const FRAME = count(20);
/** From a deep voice at 70 Hz to 400 Hz. A higher one repeats at a multiple of its period. */
const PITCH_LAGS = { from: count(2.5), to: count(14) };
/** How far the period may move from one frame to the next. */
const GLIDE = count(0.5);
const LONG_LAGS = { from: count(36), to: count(39) };

function correlations(sound: Float32Array, start: number, lags: typeof PITCH_LAGS): number[] {
  const dot = (first: number, second: number) => {
    let sum = 0;
    for (let i = 0, frame = FRAME; i < frame; i += 2) sum += sound[first + i] * sound[second + i];
    return sum;
  };
  const energy = dot(start, start);
  return Array.from({ length: lags.to - lags.from }, (_, i) => {
    const later = start + lags.from + i;
    return dot(start, later) / Math.sqrt(energy * dot(later, later)) || 0;
  });
}

/** The best mean correlation over successive frames, with a lag that moves by `glide` at most. */
function bestRepetition(sound: Float32Array, lags: typeof PITCH_LAGS, glide: number): number {
  const frames = Math.floor((sound.length - lags.to) / FRAME);
  let totals = correlations(sound, 0, lags);
  for (let frame = 1; frame < frames; frame++) {
    const before = totals;
    totals = correlations(sound, frame * FRAME, lags).map(
      (value, i) => value + Math.max(...before.slice(Math.max(0, i - glide), i + glide + 1)),
    );
  }
  return Math.max(...totals) / frames;
}

/** The higher a sound, the less each sample resembles the one before it. */
function centreHz(sound: Float32Array): number {
  let [energy, product] = [0, 0];
  for (let i = 1; i < sound.length; i++) {
    energy += sound[i] * sound[i];
    product += sound[i] * sound[i - 1];
  }
  return (Math.acos(product / energy) * RATE) / (2 * Math.PI);
}

export function measureTexture(track: SoundTrack, vowel: Vowel): Texture {
  const from = (vowel.rise + ATTACK_STEPS) * SAMPLES_PER_STEP;
  const band = Float32Array.from(
    track.samples.slice(from, from + EXAMINED_STEPS * SAMPLES_PER_STEP),
  );
  highPass(BAND_HZ.low)(band);
  lowPass(BAND_HZ.high)(band);
  const sound = new Float32Array(band.length / THINNING).map((_, i) => band[i * THINNING]);
  return {
    voicing: bestRepetition(sound, PITCH_LAGS, GLIDE),
    steadiness: bestRepetition(sound, LONG_LAGS, 0),
    centreHz: centreHz(sound),
  };
}
