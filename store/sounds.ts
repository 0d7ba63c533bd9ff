import { NS_PER_MS } from '@/constants/time';
import { TONES } from '@/constants/tones';
import { playTone } from '@/services/tones';
import type { ToneName, VoiceStart } from '@/types/audio';

const listeners = new Set<VoiceStart>();

/** Keeps the app's own tones from being taken for a voice, until the returned function is called. */
export function hideTonesFrom(voice: VoiceStart) {
  listeners.add(voice);
  return () => listeners.delete(voice);
}

/** For tones that no time depends on. The screen says the same, so a failure is let pass. */
export function sound(name: Exclude<ToneName, 'go'>) {
  playTone(name).then(
    (fromNs) =>
      listeners.forEach((voice) =>
        voice.ignore(fromNs, fromNs + TONES[name].durationMs * NS_PER_MS),
      ),
    () => {},
  );
}
