import FFT from 'fft.js';

import { SAMPLE_RATE } from '@/constants/audio';

/** Longer than any clip with its echo. */
const SIZE = 32_768;
/** A stand or a wall 10 to 40 m off the direct path. Shorter delays could be the voice's pitch. */
const DELAYS = { from: 0.06 * SAMPLE_RATE, to: 0.225 * SAMPLE_RATE };
/** Keeps the empty parts of the spectrum, which say nothing of the echo, from counting. */
const SPECTRUM_FLOOR = 0.1;
/** In standard deviations of the cepstrum, whose chance peaks stay well below this. */
const MIN_CLARITY = 8;
/** The cepstrum of a noisy clip understates an echo, and one that shows at all is about this. */
const ECHO_GAIN = 0.38;

const fft = new FFT(SIZE);

function cepstrum(clip: Float32Array): number[] {
  const padded = new Float32Array(SIZE);
  padded.set(clip.subarray(0, SIZE));
  const bins: number[] = fft.createComplexArray();
  fft.realTransform(bins, padded);
  fft.completeSpectrum(bins);
  const floor = SPECTRUM_FLOOR * clip.reduce((sum, sample) => sum + sample * sample, 0);
  const logPower = padded.map((_, k) => Math.log(bins[2 * k] ** 2 + bins[2 * k + 1] ** 2 + floor));
  fft.realTransform(bins, logPower);
  return fft.fromComplexArray(bins, undefined);
}

/** Cancels one distinct echo, if there is one. With it, Moonshine hears "starter" or "star". */
export function cancelEcho(clip: Float32Array): Float32Array {
  const ripples = cepstrum(clip).slice(DELAYS.from, DELAYS.to);
  const strongest = ripples.reduce((best, value) =>
    Math.abs(value) > Math.abs(best) ? value : best,
  );
  const spread = Math.hypot(...ripples) / Math.sqrt(ripples.length);
  if (!(Math.abs(strongest) > MIN_CLARITY * spread)) return clip;

  const delay = DELAYS.from + ripples.indexOf(strongest);
  const gain = ECHO_GAIN * Math.sign(strongest);
  const direct = clip.slice();
  for (let i = delay; i < direct.length; i++) direct[i] -= gain * direct[i - delay];
  return direct;
}
