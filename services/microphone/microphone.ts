import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition';

import { SAMPLE_RATE } from '@/constants/audio';
import { SprintCapture, type NativeChunk } from '@/modules/sprint-capture';
import { nowNs } from '@/services/clock';
import { createStampCheck } from '@/services/stamp-check';
import type { AudioChunk } from '@/types/audio';
import type { OpenMicrophone, Permission } from '@/types/capture';

const FIRST_CHUNK_TIMEOUT_MS = 5000;

/** A cancelled arming may close its microphone after the next one has opened. */
let openCount = 0;
let askedSinceLaunch = false;

export const getMicrophonePermission = async (): Promise<Permission> =>
  (await Speech.getMicrophonePermissionsAsync()).status;

/** Also asks for speech recognition, which iOS keeps as a permission of its own. */
export async function requestMicrophonePermission(): Promise<Permission> {
  let microphone = await Speech.getMicrophonePermissionsAsync();
  // Android reports an "Only this time" that has run out as denied, and is willing to ask again.
  if (!microphone.granted && microphone.canAskAgain && !askedSinceLaunch) {
    askedSinceLaunch = true;
    microphone = await Speech.requestMicrophonePermissionsAsync();
  }
  if (microphone.granted && (await Speech.getPermissionsAsync()).status === 'undetermined') {
    await Speech.requestPermissionsAsync();
  }
  return microphone.status;
}

function toChunk({ timestampNs, pcm }: NativeChunk): AudioChunk {
  const values = new Int16Array(pcm.buffer, pcm.byteOffset, pcm.byteLength / 2);
  const samples = new Float32Array(values.length);
  for (let index = 0; index < values.length; index++) samples[index] = values[index] / 32768;
  return { timestampNs, samples };
}

/** Resolves once samples arrive with timestamps that can be right. */
export const openMicrophone: OpenMicrophone = (_source, listener) =>
  new Promise((resolve, reject) => {
    const checkStamp = createStampCheck();
    let state: 'opening' | 'open' | 'closed' = 'opening';

    function close() {
      if (state === 'closed') return;
      state = 'closed';
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.remove());
      if (--openCount === 0) void SprintCapture.stopMicrophone();
    }

    function fail(reason: string, cause?: unknown) {
      const wasOpen = state === 'open';
      close();
      if (wasOpen) listener.onLost();
      else reject(new Error(reason, { cause }));
    }

    function hear(chunk: NativeChunk) {
      const verdict = checkStamp(chunk.timestampNs, nowNs());
      if (verdict === 'wrong') return fail("The microphone's timestamps cannot be right.");
      if (verdict === 'fits' && state === 'opening') {
        state = 'open';
        clearTimeout(timer);
        resolve({ close });
      }
      if (state === 'open') listener.onChunk(toChunk(chunk));
    }

    openCount++;
    const timer = setTimeout(() => fail('The microphone gave no sound.'), FIRST_CHUNK_TIMEOUT_MS);
    const subscriptions = [
      SprintCapture.addListener('onMicrophoneChunk', hear),
      SprintCapture.addListener('onMicrophoneLost', () => fail('The microphone is in use.')),
    ];
    SprintCapture.startMicrophone(SAMPLE_RATE).catch((cause) =>
      fail('The microphone could not be opened. A call or another app may be using it.', cause),
    );
  });
