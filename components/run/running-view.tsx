import { View } from 'react-native';

import { SceneWarnings } from '@/components/setup/scene-warnings';
import { Button } from '@/components/ui/button';
import { GiantText } from '@/components/ui/giant-text';
import { Screen } from '@/components/ui/screen';
import { NS_PER_MS } from '@/constants/time';
import { useBackPress } from '@/hooks/use-back-press';
import { useNowNs } from '@/hooks/use-now-ns';
import { session, useSetup } from '@/store/session-store';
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

export function RunningView({ startNs }: { startNs: number }) {
  const { lastDistance } = useSetup();
  useBackPress(session.end);
  return (
    <Screen title={`${lastDistance} m`}>
      <View className="flex-1 gap-2 px-4">
        <SceneWarnings />
        <RunningClock startNs={startNs} />
      </View>
      <View className="flex-row gap-2 p-4">
        <Button label="Cancel" variant="quiet" onPress={session.end} className="flex-1" />
        <Button label="Stop" onPress={session.stop} className="flex-1" />
      </View>
    </Screen>
  );
}
