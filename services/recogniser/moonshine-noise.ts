import FFT from 'fft.js';

import { nearestQuantile } from '@/utils/statistics';

const SIZE = 512;
const HOP = SIZE / 2;
const BINS = SIZE / 2 + 1;
/** The word leaves each frequency bare for this share of a clip, below the background's mean. */
const BACKGROUND = { quantile: 0.25, toMean: 1.5 };
/** Taking out more than 7 dB leaves warbles that cost as many words as the noise did. */
const MIN_GAIN = 0.45;

const fft = new FFT(SIZE);
/** Applied both ways, halves that overlap add up to one. */
const WINDOW = Float32Array.from({ length: SIZE }, (_, i) => Math.sin((Math.PI * i) / SIZE));

function spectrumAt(clip: Float32Array, start: number): number[] {
  const bins: number[] = fft.createComplexArray();
  fft.realTransform(
    bins,
    WINDOW.map((weight, i) => weight * (clip[start + i] ?? 0)),
  );
  return bins;
}

/** Averaged with the neighbours in time and frequency, which steadies the gain. */
function powerAround(spectra: number[][], frame: number, bin: number): number {
  let [sum, count] = [0, 0];
  for (const bins of spectra.slice(Math.max(0, frame - 1), frame + 2)) {
    for (let k = Math.max(0, bin - 1); k < Math.min(BINS, bin + 2); k++, count++) {
      sum += bins[2 * k] ** 2 + bins[2 * k + 1] ** 2;
    }
  }
  return sum / count;
}

/** Turns the steady background down by spectral subtraction, which bares a faint "s" and "t". */
export function reduceNoise(clip: Float32Array): Float32Array {
  const starts = Array.from({ length: Math.ceil(clip.length / HOP) + 1 }, (_, i) => (i - 1) * HOP);
  const spectra = starts.map((start) => spectrumAt(clip, start));
  const gains = Array.from({ length: BINS }, (_, bin) => {
    const powers = Float64Array.from(spectra, (_, frame) => powerAround(spectra, frame, bin));
    const low = nearestQuantile(powers.slice(), BACKGROUND.quantile);
    return powers.map((power) =>
      Math.sqrt(Math.max(MIN_GAIN ** 2, 1 - (low * BACKGROUND.toMean) / power || 0)),
    );
  });

  const cleaned = new Float32Array(clip.length);
  const wave: number[] = fft.createComplexArray();
  spectra.forEach((bins, frame) => {
    for (let i = 0; i < 2 * BINS; i++) bins[i] *= gains[i >> 1][frame];
    fft.completeSpectrum(bins);
    fft.inverseTransform(wave, bins);
    WINDOW.forEach((weight, i) => (cleaned[starts[frame] + i] += weight * wave[2 * i]));
  });
  return cleaned;
}
