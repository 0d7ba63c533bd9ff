import { SAMPLE_RATE } from '@/constants/audio';
import { NS_PER_S } from '@/constants/time';
import type { AudioChunk } from '@/types/audio';
import { median, quantile, range } from '@/utils/statistics';

const HOP = SAMPLE_RATE / 1000;
/** Long enough to tell the pitch from its neighbours, and short enough to time its onset. */
const WINDOW_HOPS = 20;
const ABOVE_BACKGROUND = 5;
/** Digital silence has no background to stand above. */
const FAINTEST = 1e-4;
/** Of the tone's length. A shout that passes through the pitch does not last. */
const LASTING_SHARE = 0.7;

/** The amplitude at one pitch, in a window that starts at each hop. */
function levelsAt(hz: number, samples: number[]): number[] {
  const turn = (2 * Math.PI * hz) / SAMPLE_RATE;
  const [cosines, sines] = [[0], [0]];
  samples.forEach((sample, at) => {
    cosines.push(cosines[at] + sample * Math.cos(turn * at));
    sines.push(sines[at] + sample * Math.sin(turn * at));
  });
  const length = WINDOW_HOPS * HOP;
  return range(0, Math.max(0, Math.floor((samples.length - length) / HOP))).map((hop) => {
    const [from, until] = [hop * HOP, hop * HOP + length];
    return (2 * Math.hypot(cosines[until] - cosines[from], sines[until] - sines[from])) / length;
  });
}

function timeOfSample(chunks: AudioChunk[], index: number): number {
  let left = index;
  for (const { timestampNs, samples } of chunks) {
    if (left < samples.length) return timestampNs + (left / SAMPLE_RATE) * NS_PER_S;
    left -= samples.length;
  }
  return NaN;
}

/** When a steady tone began, in a recording of which it fills less than half. Null if it is not there. */
export function findToneOnsetNs(
  chunks: AudioChunk[],
  hz: number,
  durationMs: number,
): number | null {
  const levels = levelsAt(
    hz,
    chunks.flatMap(({ samples }) => Array.from(samples)),
  );
  const lasting = Math.round(LASTING_SHARE * durationMs);
  if (levels.length < 2 * lasting) return null;
  const toneLevel = quantile(levels, 1 - durationMs / 2 / levels.length);
  if (toneLevel < Math.max(FAINTEST, ABOVE_BACKGROUND * median(levels))) return null;
  let held = 0;
  const heldAt = levels.findIndex(
    (level) => (held = level > toneLevel / 2 ? held + 1 : 0) >= lasting,
  );
  if (heldAt < 0) return null;
  // The level is half way up when the tone fills half of the window.
  return timeOfSample(chunks, (heldAt - lasting + 1 + WINDOW_HOPS / 2) * HOP);
}
