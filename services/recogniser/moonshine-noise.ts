import FFT from 'fft.js';

import { nearestQuantile, range } from '@/utils/statistics';

const SIZE = 256;
const HOP = SIZE / 2;
const BINS = SIZE / 2 + 1;
/** Neighbouring bins share a gain, which steadies it and saves work. */
const BAND_BINS = 4;
/** The word leaves each band bare for this share of a clip, below the background's mean. */
const BACKGROUND = { quantile: 0.25, toMean: 1.5 };
/** Taking out more than 7 dB leaves warbles that cost as many words as the noise did. */
const MIN_POWER_GAIN = 0.2;
/** A peak that is over within this many frames either way is a footstep, and is cut down. */
const CLICK = { reach: 4, headroom: 3 };

const fft = new FFT(SIZE);
/** Applied both ways, halves that overlap add up to one. */
const WINDOW = Float32Array.from({ length: SIZE }, (_, i) => Math.sin((Math.PI * i) / SIZE));

function transform(samples: Float32Array): number[] {
  const frame = samples.slice(0, SIZE);
  for (let i = 0; i < SIZE; i++) frame[i] *= WINDOW[i];
  const bins: number[] = fft.createComplexArray();
  fft.realTransform(bins, frame);
  return bins;
}

function findGains(powers: number[]): number[] {
  const slide = (values: number[], pick: typeof Math.min) =>
    values.map((_, i) => pick(...values.slice(Math.max(0, i - CLICK.reach), i + CLICK.reach + 1)));
  const lasting = slide(slide(powers, Math.min), Math.max);
  const low = nearestQuantile(Float64Array.from(powers), BACKGROUND.quantile);
  return powers.map((power, i) => {
    const steady = Math.max(MIN_POWER_GAIN, 1 - (low * BACKGROUND.toMean) / power);
    return Math.sqrt(steady * Math.min(1, (CLICK.headroom * lasting[i]) / power)) || 0;
  });
}

/** Turns the steady background and footsteps down, which bares a faint "s" and "t". */
export function reduceNoise(clip: Float32Array): Float32Array {
  const frames = range(0, Math.ceil(clip.length / HOP) + 1);
  const padded = new Float32Array((frames.length + 1) * HOP);
  padded.set(clip, HOP);
  const spectra = frames.map((frame) => transform(padded.subarray(frame * HOP)));

  for (let band = 0; band < BINS; band += BAND_BINS) {
    // Real and imaginary parts alternate.
    const [from, to] = [2 * band, 2 * Math.min(BINS, band + BAND_BINS)];
    const powers = spectra.map((bins) => {
      let power = 0;
      for (let i = from; i < to; i++) power += bins[i] * bins[i];
      return power;
    });
    findGains(powers).forEach((gain, frame) => {
      for (let i = from, bins = spectra[frame]; i < to; i++) bins[i] *= gain;
    });
  }

  padded.fill(0);
  const wave: number[] = fft.createComplexArray();
  spectra.forEach((bins, frame) => {
    fft.completeSpectrum(bins);
    fft.inverseTransform(wave, bins);
    for (let i = 0; i < SIZE; i++) padded[frame * HOP + i] += WINDOW[i] * wave[2 * i];
  });
  return padded.subarray(HOP, HOP + clip.length);
}
