import { View } from 'react-native';

import { SceneWarnings } from '@/components/setup/scene-warnings';
import { Button } from '@/components/ui/button';
import { GiantText } from '@/components/ui/giant-text';
import { Screen } from '@/components/ui/screen';
import type { Distance } from '@/constants/distances';
import { NS_PER_MS } from '@/constants/time';
import { useBackPress } from '@/hooks/use-back-press';
import { useNowNs } from '@/hooks/use-now-ns';
import { nowNs } from '@/services/clock';
import { cancelSession, dispatch } from '@/store/session-store';
import { formatClock } from '@/utils/format-time';

function RunningClock({ startNs }: { startNs: number }) {
  const elapsedMs = (useNowNs() - startNs) / NS_PER_MS;
  return (
    <View role="timer" className="grow justify-center">
      <GiantText maxSize={120} testID="running-clock">
        {formatClock(elapsedMs)}
      </GiantText>
    </View>
  );
}

export function RunningView({ distance, startNs }: { distance: Distance; startNs: number }) {
  useBackPress(cancelSession);
  return (
    <Screen title={`${distance} m`}>
      <View className="flex-1 gap-2 px-4">
        <SceneWarnings />
        <RunningClock startNs={startNs} />
      </View>
      <View className="flex-row gap-2 p-4">
        <Button label="Cancel" variant="quiet" onPress={cancelSession} className="flex-1" />
        <Button
          label="Stop"
          onPress={() => dispatch({ type: 'stop', nowNs: nowNs() })}
          className="flex-1"
        />
      </View>
    </Screen>
  );
}
