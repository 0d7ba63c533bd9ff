import { useEffect } from 'react';

import { useCameraStore } from '@/store/camera-store';
import { listen, retryListening, useListeningStore } from '@/store/listening-store';
import { useSessionStore } from '@/store/session-store';
import { useCaptureSource, useSetup } from '@/store/setup-store';
import { isListening } from '@/timing/session/attempt';

import { useInterval } from './use-interval';

const RETRY_MS = 2000;

/** Listens only while the camera delivers: a beep must never send a runner off untimed. */
export function useVoiceStart() {
  const source = useCaptureSource();
  const byVoice = useSetup().startMethod === 'voice';
  const armedAt = useSessionStore((session) => session.armedAt);
  const awaitingWords = useSessionStore(({ attempt }) => !!attempt && isListening(attempt));
  const delivering = useCameraStore((camera) => camera.deliveredNs !== null);
  const tries = useListeningStore((state) => state.tries);
  const lost = useListeningStore((state) => state.fault === 'microphone-unavailable');
  const wanted = byVoice && awaitingWords && delivering;

  useEffect(() => (wanted ? listen(source) : undefined), [wanted, source, armedAt, tries]);
  useInterval(retryListening, wanted && lost ? RETRY_MS : null);
}
