import { WaveFile } from 'wavefile';

import { SAMPLE_RATE } from '@/constants/audio';

import { clamp } from './statistics';

/** Mono, 16-bit, with the plain 44-byte header. */
export function encodeWav(samples: Float32Array): Uint8Array {
  const pcm = Int16Array.from(samples, (sample) => clamp(sample, -1, 1) * 32767);
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '16', pcm);
  return wav.toBuffer();
}
