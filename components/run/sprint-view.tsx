import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';

import { ResultView } from '@/components/result/result-view';
import { useInForeground } from '@/hooks/use-in-foreground';
import { useSessionStore } from '@/store/session-store';

import { ArmedView } from './armed-view';
import { RunningView } from './running-view';

function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Covers Setup from Ready until the Result is closed. */
export function SprintView() {
  const { attempt, outcome, startMonotonicNs } = useSessionStore();
  // A browser drops its wake lock whenever the page is hidden, so it is taken again on return.
  const inForeground = useInForeground();
  if (!attempt) return null;
  return (
    <View className="absolute inset-0">
      {inForeground && <StayAwake />}
      {outcome ? (
        <ResultView attempt={attempt} outcome={outcome} />
      ) : startMonotonicNs === null ? (
        <ArmedView attempt={attempt} />
      ) : (
        <RunningView distance={attempt.setup.distance} startNs={startMonotonicNs} />
      )}
    </View>
  );
}
