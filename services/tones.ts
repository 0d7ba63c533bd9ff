import { SAMPLE_RATE } from '@/constants/audio';
import { TONES } from '@/constants/tones';
import { SprintCapture } from '@/modules/sprint-capture';
import type { ToneName } from '@/types/audio';
import { encodeWav } from '@/utils/encode-wav';

/** A click at either end of a note would pass for a voice. */
const FADE_SAMPLES = 0.005 * SAMPLE_RATE;

const sounds: Partial<Record<ToneName, Uint8Array>> = {};

function synthesise({ hz, durationMs }: (typeof TONES)[ToneName]): Float32Array {
  const noteLength = Math.round((durationMs * SAMPLE_RATE) / 1000 / hz.length);
  return new Float32Array(noteLength * hz.length).map((_, index) => {
    const at = index % noteLength;
    const gain = Math.min(1, at / FADE_SAMPLES, (noteLength - at) / FADE_SAMPLES);
    return gain * Math.sin((2 * Math.PI * hz[Math.floor(index / noteLength)] * at) / SAMPLE_RATE);
  });
}

/**
 * Resolves with the time at which the tone left the speaker. expo-audio's players cannot tell that
 * time, nor be kept on the built-in speaker on Android, so the capture module plays the tones.
 */
export function playTone(name: ToneName): Promise<number> {
  return SprintCapture.playSound((sounds[name] ??= encodeWav(synthesise(TONES[name]))));
}
