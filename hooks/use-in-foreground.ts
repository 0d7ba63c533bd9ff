import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void) {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

/** iOS reports a call as "inactive", and Android may not know the state yet at launch. */
const isInForeground = () =>
  AppState.currentState !== 'background' && AppState.currentState !== 'inactive';

export const useInForeground = () => useSyncExternalStore(subscribe, isInForeground);
