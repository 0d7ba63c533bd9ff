import { useEffect } from 'react';

import { NS_PER_S, TICK_MS } from '@/constants/time';
import { nowNs } from '@/services/clock';
import { playTone } from '@/services/tones';
import { interruptSession } from '@/store/interruptions';
import { dispatch, useSessionStore } from '@/store/session-store';
import { sound } from '@/store/sounds';

const SET_BEFORE_GO_NS = 2 * NS_PER_S;

/** Sounds the set and go tones. The run starts from when go left the speaker. */
export function useCountdown() {
  const endsNs = useSessionStore(({ attempt }) => attempt?.countdownEndsNs ?? null);

  useEffect(() => {
    if (endsNs === null) return;
    let current = true;
    let saidSet = false;
    const timer = setInterval(() => {
      const leftNs = endsNs - nowNs();
      if (leftNs <= 0) {
        clearInterval(timer);
        playTone('go').then(
          (soundedNs) => current && dispatch({ type: 'go-tone', soundedNs }),
          (error: Error) => current && interruptSession(error.message, { audible: false }),
        );
      } else if (leftNs <= SET_BEFORE_GO_NS && !saidSet) {
        saidSet = true;
        sound('set');
      }
    }, TICK_MS);
    return () => {
      current = false;
      clearInterval(timer);
    };
  }, [endsNs]);
}
