import { create } from 'zustand';

import { nowNs } from '@/services/clock';
import { openMicrophone, requestMicrophonePermission } from '@/services/microphone/microphone';
import { checkRecogniser, recogniser } from '@/services/recogniser/recogniser';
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

async function findFault(source: CaptureSource): Promise<VoiceFault | null> {
  const allowed = source === 'sample' || (await requestMicrophonePermission()) === 'granted';
  return allowed ? checkRecogniser() : 'microphone-denied';
}

/** Feeds the microphone to the session until the returned function is called. */
export function listen(source: CaptureSource) {
  let stopped = false;
  let microphone: { close(): void } | undefined;
  const voice = createVoiceStart(recogniser, {
    onWord: (_word, endNs) => handleWord(endNs),
    onBurst: (burst) => dispatch({ type: 'burst', burst }),
    onLevel: (level) => useListeningStore.setState({ level }),
    onError: () => useListeningStore.setState({ fault: 'recogniser-failed' }),
  });
  const stopHidingTones = hideTonesFrom(voice);

  async function open() {
    const fault = await findFault(source);
    if (fault || stopped) return fault;
    voice.arm();
    microphone = await openMicrophone(source, {
      onChunk: (chunk) => voice.hear(chunk),
      onLost: handleLoss,
    });
    if (stopped) microphone.close();
    return null;
  }

  void open()
    .catch(() => 'microphone-unavailable' as const)
    .then((fault) => stopped || useListeningStore.setState({ open: !fault, fault }));

  return () => {
    stopped = true;
    voice.stop();
    microphone?.close();
    stopHidingTones();
    useListeningStore.setState({ open: false, level: 0 });
  };
}
