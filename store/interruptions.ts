import { notify } from './notice-store';
import { autoSaveResult } from './result-store';
import { cancelSession, dispatch, useSessionStore } from './session-store';
import { sound } from './sounds';

/** The app, camera or microphone was taken away. The cause is a whole sentence. */
export function interruptSession(cause: string, { audible }: { audible: boolean }) {
  const { state, attempt } = useSessionStore.getState();
  if (audible && (state === 'armed' || state === 'running')) sound('warning');

  if (state === 'running') {
    cancelSession();
    notify(`The sprint was stopped and not saved. ${cause}`, 'lasting');
  } else if (state === 'result') {
    dispatch({ type: 'settle' });
    autoSaveResult();
  } else if (attempt?.countdownEndsNs) {
    dispatch({ type: 'countdown', endsNs: null });
    notify(`The countdown was stopped. ${cause}`, 'lasting');
  }
}
