import { HISS_STEPS, isolateHiss } from './hiss';
import type { SoundTrack } from './sound-track';
import { fromDb, SAMPLES_PER_STEP, steps } from './steps';
import type { Vowel } from './vowel-finder';

/** Room for the "st" before the vowel and the "t" after it. */
const LEAD_STEPS = steps(300);
export const TRAIL_STEPS = steps(250);
/** The release of the first "t" is kept whatever else sounds there. */
const MIN_LEAD_STEPS = steps(50);
/** A neighbour's edge is left out with it. */
const MARGIN_STEPS = steps(30);
/** A sound before or after is a neighbour from this loudness. An echo, after, stays below it. */
const NEIGHBOUR = { before: fromDb(-10), after: fromDb(-4) };
const FADE_SAMPLES = steps(20) * SAMPLES_PER_STEP;
/** Distance costs the consonants most, so the vowel is turned down beside them. */
const VOWEL_GAIN = 0.7;
const PEAK = 0.9;

/** The first step that is clear of the sound before. */
function firstClearStep(vowel: Vowel, previous: Vowel | null): number {
  const first = Math.max(0, vowel.rise - LEAD_STEPS);
  if (!previous || previous.peak < vowel.peak * NEIGHBOUR.before) return first;
  const clear = Math.ceil(previous.fall) + MARGIN_STEPS;
  return Math.max(first, Math.min(clear, vowel.rise - MIN_LEAD_STEPS));
}

function lastStep({ loudness }: SoundTrack, vowel: Vowel): number {
  const fall = Math.ceil(vowel.fall);
  const after = loudness.slice(fall, fall + TRAIL_STEPS);
  const neighbour = after.findIndex(
    (value, i) => value > vowel.peak * NEIGHBOUR.after && value > after[i - 1] && i > MARGIN_STEPS,
  );
  return fall + (neighbour < 0 ? TRAIL_STEPS : neighbour - MARGIN_STEPS);
}

/**
 * The levelled sound around a vowel. It stops short of the vowels on either side: otherwise a bark
 * beside START would be confirmed and give its own time, and "set" would hide the word after it.
 */
export function cutClip(track: SoundTrack, vowel: Vowel, previous: Vowel | null): Float32Array {
  const clear = firstClearStep(vowel, previous);
  // Hiss near a louder sound is that sound's own, and would turn a bark after START into the word.
  const ownsHiss = !previous || previous.peak < vowel.peak;
  const first = ownsHiss ? Math.min(clear, vowel.rise - HISS_STEPS.from) : clear;
  const from = Math.max(0, first) * SAMPLES_PER_STEP;
  const clip = new Float32Array(
    track.samples.slice(from, lastStep(track, vowel) * SAMPLES_PER_STEP),
  );
  const rise = vowel.rise * SAMPLES_PER_STEP - from;
  const fall = Math.ceil(vowel.fall) * SAMPLES_PER_STEP - from;

  keepOnlyHiss(clip, clear * SAMPLES_PER_STEP - from);
  fade(clip, 0, 0, 1);
  fade(clip, clip.length - FADE_SAMPLES, 1, 0);
  fade(clip, rise - FADE_SAMPLES, 1, VOWEL_GAIN);
  scale(clip.subarray(rise, fall), VOWEL_GAIN);
  fade(clip, fall, VOWEL_GAIN, 1);

  let loudest = 0;
  for (let i = 0, count = clip.length; i < count; i++) {
    const sample = clip[i];
    if (sample > loudest) loudest = sample;
    else if (-sample > loudest) loudest = -sample;
  }
  scale(clip, PEAK / loudest);
  return clip;
}

function keepOnlyHiss(clip: Float32Array, until: number): void {
  if (until <= 0) return;
  const hiss = isolateHiss(clip.subarray(0, until + FADE_SAMPLES));
  fade(hiss, until, 1, 0);
  fade(clip.fill(0, 0, until), until, 0, 1);
  hiss.forEach((sample, i) => (clip[i] += sample));
}

function fade(clip: Float32Array, start: number, fromGain: number, toGain: number): void {
  for (let i = Math.max(0, -start); i < FADE_SAMPLES; i++) {
    clip[start + i] *= fromGain + ((toGain - fromGain) * i) / FADE_SAMPLES;
  }
}

function scale(samples: Float32Array, gain: number): void {
  for (let i = 0, count = samples.length; i < count; i++) samples[i] *= gain;
}
