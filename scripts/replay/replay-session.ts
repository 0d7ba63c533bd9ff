import { randomUUID } from 'node:crypto';

import { createMemoryBackend } from '@/services/storage/memory-backend';
import { createStore } from '@/services/storage/sprint-storage';
import { createSession } from '@/session/controller';
import { createLogbook } from '@/session/logbook';
import { findCrossings } from '@/timing/finish/refine';
import { createVoiceStart } from '@/timing/voice/voice-start';
import type { Recogniser, Voiceprint, VoiceStart } from '@/types/audio';
import type { Frame } from '@/types/camera';
import type { Rep } from '@/types/rep';
import type { Settings } from '@/types/settings';

type Given = {
  settings: Settings;
  recogniser: Recogniser;
  voiceprints: Voiceprint[];
  keepPhotos?: boolean;
  nowNs(): number;
  /** When the countdown's go tone sounds. */
  goNs: number;
};

const granted = async () => 'granted' as const;
const permissions = { getPermission: granted, requestPermission: granted };

/** The app's own controller for a Pro user with no earlier runs, on devices that a file feeds. */
export function createReplaySession(given: Given) {
  const { settings, recogniser, voiceprints, keepPhotos, nowNs, goNs } = given;
  const photoUris = new Map<string, string>();
  const frames = new Map<string, Frame>();
  const logbook = createLogbook(createStore(createMemoryBackend(new Map(), photoUris)));
  const listening: { voice?: VoiceStart; error?: Error } = {};

  const session = createSession({
    clock: { nowNs, epochMs: () => 0 },
    newId: randomUUID,
    camera: { ...permissions, findCrossings },
    microphone: {
      ...permissions,
      open: async () => ({ close() {} }),
      checkRecogniser: async () => null,
      createVoiceStart: (events) =>
        (listening.voice = createVoiceStart({
          recognisers: [recogniser],
          voiceprints: () => voiceprints,
          events: { ...events, onError: (error) => (listening.error = error) },
        })),
    },
    speaker: {
      // The other tones are not in the recording, so there is nothing to filter out of it.
      playTone: async (name) => (name === 'go' ? goNs : Promise.reject(new Error('Not played.'))),
      say: async () => {},
      stopSpeaking() {},
    },
    vibrate() {},
    pictures: {
      async encodePhoto(frame) {
        const uri = randomUUID();
        if (keepPhotos) frames.set(uri, frame);
        return uri;
      },
      encodeFilm: async () => 'unseen',
      releasePhoto() {},
    },
    logbook,
    settings: { get: () => settings, change() {} },
    isPro: () => true,
    notices: { show() {}, dismiss() {} },
    sample: null,
  });

  const photoOf = (rep?: Rep) => frames.get(photoUris.get(rep?.photoPath ?? '') ?? '');
  return { session, logbook, listening, photoOf };
}
