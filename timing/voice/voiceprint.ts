import { fromByteArray, toByteArray } from 'base64-js';

import type { Voiceprint } from '@/types/audio';

/** Only the direction of the features counts, so a byte for each is enough. */
export function toVoiceprint(features: Float32Array): Voiceprint {
  const largest = features.reduce((most, value) => Math.max(most, Math.abs(value)), 0);
  const bytes = Int8Array.from(features, (value) => Math.round((127 * value) / largest));
  return fromByteArray(new Uint8Array(bytes.buffer));
}

/** The cosine of the angle between two voiceprints. */
export function similarity(first: Voiceprint, second: Voiceprint): number {
  if (first.length !== second.length) return 0;
  const [a, b] = [first, second].map((print) => new Int8Array(toByteArray(print)));
  let [ab, aa, bb] = [0, 0, 0];
  for (let i = 0; i < a.length; i++) {
    ab += a[i] * b[i];
    aa += a[i] * a[i];
    bb += b[i] * b[i];
  }
  return ab / Math.sqrt(aa * bb) || 0;
}
