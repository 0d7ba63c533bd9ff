import { useEffect } from 'react';

import { TICK_MS } from '@/constants/time';
import { nowNs } from '@/services/clock';
import { interruptSession } from '@/store/interruptions';
import { notify } from '@/store/notice-store';
import { autoSaveResult, useResultStore } from '@/store/result-store';
import { dispatch, useSessionStore } from '@/store/session-store';
import { sound } from '@/store/sounds';

import { useInForeground } from './use-in-foreground';
import { useInterval } from './use-interval';

function tick() {
  const changed = dispatch({ type: 'tick', nowNs: nowNs() });
  if (changed && useSessionStore.getState().state === 'idle') {
    sound('warning');
    notify('No START was heard for 5 minutes: disarmed.', 'lasting');
  }
  if (nowNs() >= (useResultStore.getState().autoSaveNs ?? Infinity)) autoSaveResult();
}

/** Disarming, the timeout, the auto-save, and what leaving the app cuts short. */
export function useSessionDeadlines() {
  const inForeground = useInForeground();
  const idle = useSessionStore((session) => session.state === 'idle');
  useInterval(tick, idle ? null : TICK_MS);
  useEffect(() => {
    if (!inForeground) interruptSession('A call or another app took over.', { audible: false });
  }, [inForeground]);
}
