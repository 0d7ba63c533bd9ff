import type { Frame } from '@/types/camera';

// Lengths are in frame widths.
const SIDE = 6;
const SPACING = 0.012;
export const SEARCH_RADIUS = 0.05;
const CANDIDATE_EVERY = 0.11;
const MAX_FEATURES = 40;
/** A good feature still matches when it is NEAR off, and no longer when it is FAR off. */
const NEAR = 0.003;
const FAR = 0.012;
const LEAST_CONTRAST = 0.08;
const LEAST_CORRELATION = 0.6;

export type Feature = {
  /** Its top left sample, in pixels. */
  x: number;
  y: number;
  /** Mean 0 and length 1. */
  template: Float32Array;
  matchesAbove: number;
  /** Whether it matched when the camera was last in place. Clouds and bystanders soon do not. */
  isStable: boolean;
};

/** The correlation of a template with the frame at a place. It can keep the samples that it read. */
export function correlateAt(
  { luma, width }: Frame,
  template: Float32Array,
  x: number,
  y: number,
  samples?: Float32Array,
) {
  'worklet';
  const { data, bytesPerRow, bytesPerSample } = luma;
  const step = Math.max(1, Math.round(SPACING * width));
  const across = step * bytesPerSample;
  let sum = 0;
  let squares = 0;
  let product = 0;
  for (let row = 0, index = 0; row < SIDE; row++) {
    let at = (y + row * step) * bytesPerRow + x * bytesPerSample;
    for (const end = index + SIDE; index < end; index++, at += across) {
      const level = data[at];
      sum += level;
      squares += level * level;
      product += level * template[index];
      if (samples) samples[index] = level;
    }
  }
  // The 1 keeps a plain patch from dividing by zero. Outside the frame it all comes to NaN, or 0.
  return product / Math.sqrt(1 + squares - (sum * sum) / template.length) || 0;
}

function cutTemplate(frame: Frame, x: number, y: number) {
  'worklet';
  const template = new Float32Array(SIDE * SIDE);
  correlateAt(frame, template, x, y, template);
  let sum = 0;
  let squares = 0;
  for (let at = 0; at < template.length; at++) {
    sum += template[at];
    squares += template[at] * template[at];
  }
  const mean = sum / template.length;
  const length = Math.sqrt(1 + squares - sum * mean);
  for (let at = 0; at < template.length; at++) template[at] = (template[at] - mean) / length;
  return template;
}

/** The patches that best show a small shift in any direction, as in Moravec's corner detector. */
export function selectFeatures(frame: Frame): Feature[] {
  'worklet';
  const { width, height } = frame;
  const near = Math.max(1, Math.round(NEAR * width));
  const far = Math.max(2, Math.round(FAR * width));
  const margin = Math.ceil(SEARCH_RADIUS * width);
  const reach = margin + SIDE * SPACING * width;
  const every = Math.ceil(CANDIDATE_EVERY * Math.min(width, height));
  const found: { feature: Feature; contrast: number }[] = [];
  for (let y = margin; y < height - reach; y += every) {
    for (let x = margin; x < width - reach; x += every) {
      const template = cutTemplate(frame, x, y);
      const whenNear = correlateAt(frame, template, x + near, y + near);
      if (whenNear < LEAST_CORRELATION) continue;
      const whenFar = Math.max(
        correlateAt(frame, template, x + far, y),
        correlateAt(frame, template, x - far, y),
        correlateAt(frame, template, x, y + far),
        correlateAt(frame, template, x, y - far),
        correlateAt(frame, template, x + far, y + far),
        correlateAt(frame, template, x + far, y - far),
      );
      const contrast = whenNear - whenFar;
      if (contrast < LEAST_CONTRAST) continue;
      const matchesAbove = Math.max(LEAST_CORRELATION, whenNear - contrast / 2);
      found.push({ feature: { x, y, template, matchesAbove, isStable: true }, contrast });
    }
  }
  found.sort((one, other) => other.contrast - one.contrast);
  return found.slice(0, MAX_FEATURES).map(({ feature }) => feature);
}
