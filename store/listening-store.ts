import { create } from 'zustand';

import { nowNs } from '@/services/clock';
import { openMicrophone, requestMicrophonePermission } from '@/services/microphone/microphone';
import { checkRecogniser, recognisers } from '@/services/recogniser/recogniser';
import { createVoiceStart } from '@/timing/voice/voice-start';
import type { VoiceFault } from '@/types/audio';
import type { CaptureSource } from '@/types/capture';

import { interruptSession } from './interruptions';
import { dispatch, useSessionStore } from './session-store';
import { useSettingsStore } from './settings-store';
import { hideTonesFrom, sound } from './sounds';

type ListeningState = {
  open: boolean;
  level: number;
  fault: VoiceFault | null;
  /** Raised to close the microphone and open it afresh. */
  tries: number;
};

export const useListeningStore = create<ListeningState>(() => ({
  open: false,
  level: 0,
  fault: null,
  tries: 0,
}));

export const retryListening = () =>
  useListeningStore.setState(({ tries }) => ({ tries: tries + 1 }));

function handleWord(endNs: number) {
  const taken = dispatch({ type: 'word', endNs, nowNs: nowNs() });
  if (taken && useSettingsStore.getState().settings.beep) sound('beep');
}

function handleLoss() {
  useListeningStore.setState({ open: false, fault: 'microphone-unavailable' });
  // Result has its time already, and the camera may still see a later crossing.
  if (useSessionStore.getState().state === 'result') return;
  interruptSession('The microphone was taken away.', { audible: true });
}

/** Feeds the microphone to the session until the returned function is called. */
export function listen(source: CaptureSource) {
  let stopped = false;
  let microphone: { close(): void } | undefined;
  const voice = createVoiceStart({
    recognisers: recognisers,
    voiceprints: () => [],
    events: {
      onWord: (_word, endNs) => handleWord(endNs),
      onBurst: (burst) => dispatch({ type: 'burst', burst }),
      onLevel: (level) => useListeningStore.setState({ level }),
      onError: () => useListeningStore.setState({ fault: 'recogniser-failed' }),
    },
  });
  const stopHidingTones = hideTonesFrom(voice);

  function close() {
    voice.stop();
    microphone?.close();
    microphone = undefined;
  }

  async function open(): Promise<VoiceFault | null> {
    const allowed = source === 'sample' || (await requestMicrophonePermission()) === 'granted';
    if (!allowed) return 'microphone-denied';
    if (stopped) return null;
    // The microphone opens first, so that a word said while the recogniser loads is not missed.
    voice.arm();
    microphone = await openMicrophone(source, {
      onChunk: (chunk) => voice.hear(chunk),
      onLost: () => {
        stopped = true;
        handleLoss();
      },
    });
    return stopped ? null : checkRecogniser();
  }

  void open()
    .catch(() => 'microphone-unavailable' as const)
    .then((fault) => {
      if (stopped || fault) close();
      if (!stopped) useListeningStore.setState({ open: !fault, fault });
    });

  return () => {
    stopped = true;
    close();
    stopHidingTones();
    useListeningStore.setState({ open: false, level: 0 });
  };
}
