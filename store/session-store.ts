import { create } from 'zustand';

import {
  applyToSession,
  IDLE_SESSION,
  type SessionEvent,
  type SessionState,
} from '@/timing/session/session';

export const useSessionStore = create<SessionState>(() => IDLE_SESSION);

/** Returns whether the event changed anything. */
export function dispatch(event: SessionEvent) {
  const before = useSessionStore.getState();
  const after = applyToSession(before, event);
  useSessionStore.setState(after, true);
  return after !== before;
}

export const cancelSession = () => void dispatch({ type: 'cancel' });
