import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition';

import type { Recogniser, VoiceFault } from '@/types/audio';

import { bundledRecogniser, prepareBundled } from './bundled-recogniser';
import { prepareSystem, systemRecogniser } from './system-recogniser';

export const recognisers: Recogniser[] = [bundledRecogniser, systemRecogniser];

/** Gets both recognisers ready, and resolves as soon as one is. */
export async function checkRecogniser(): Promise<VoiceFault | null> {
  try {
    if ((await Speech.getMicrophonePermissionsAsync()).status === 'denied') {
      return 'microphone-denied';
    }
    if ((await Speech.getPermissionsAsync()).status === 'denied') return 'speech-denied';
    await Promise.any([prepareBundled(), prepareSystem()]);
    return null;
  } catch {
    return 'recogniser-failed';
  }
}
