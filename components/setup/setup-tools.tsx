import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { sampleSprint } from '@/services/sample/sample-sprint';
import { session, useSession, useSetup } from '@/store/session-store';

import { openSystemSettings } from './camera-notice';
import { testShout } from './shout-test-offer';
import { ToolTile } from './tool-tile';

export function useSampleChoice() {
  const onSample = useSession((state) => state.sample !== null);
  if (!sampleSprint) return null;
  return {
    icon: onSample ? 'videocam-outline' : 'play-outline',
    label: onSample ? 'Use my camera' : 'Try a sample sprint',
    onPress: () => session.chooseSample(!onSample),
  } as const;
}

function VoiceTool() {
  const { startMethod } = useSetup();
  const onSample = useSession((state) => state.sample !== null);
  const refused = useSession(({ microphone }) => microphone.permission === 'denied');
  if (startMethod !== 'voice' || onSample) return null;
  return refused ? (
    <ToolTile
      icon="mic-off"
      label="Allow the microphone"
      look="warning"
      onPress={openSystemSettings}
    />
  ) : (
    <ToolTile icon="mic-outline" label="Test my shout" onPress={testShout} />
  );
}

export function SetupTools({ onNudge }: { onNudge(pixels: number): void }) {
  const testing = useSession((state) => state.lineTest?.phase === 'waiting');
  const sampleChoice = useSampleChoice();
  return (
    <>
      {sampleChoice && <ToolTile {...sampleChoice} />}
      <VoiceTool />
      <ToolTile
        icon="walk-outline"
        label={testing ? 'Stop the test' : 'Test the line'}
        look={testing ? 'active' : 'plain'}
        onPress={testing ? session.closeLineTest : session.startLineTest}
      />
      <View className="flex-row items-center">
        <IconButton
          icon="caret-back"
          label="Move the line one pixel left"
          onPress={() => onNudge(-1)}
          className="grow"
        />
        <IconButton
          icon="caret-forward"
          label="Move the line one pixel right"
          onPress={() => onNudge(1)}
          className="grow"
        />
      </View>
    </>
  );
}
