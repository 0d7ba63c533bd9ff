import { View } from 'react-native';

import { SprintView } from '@/components/run/sprint-view';
import { SetupView } from '@/components/setup/setup-view';
import { useCountdown } from '@/hooks/use-countdown';
import { useElapsed } from '@/hooks/use-elapsed';
import { useSamplePlayback } from '@/hooks/use-sample-playback';
import { useSessionDeadlines } from '@/hooks/use-session-deadlines';
import { useVoiceStart } from '@/hooks/use-voice-start';
import { postponeCameraRest } from '@/store/camera-store';
import { useSessionStore } from '@/store/session-store';

const DOUBLE_TAP_MS = 350;

function noteTouch() {
  postponeCameraRest();
  return false;
}

export function TimeScreen() {
  const state = useSessionStore((session) => session.state);
  const steady = useElapsed(DOUBLE_TAP_MS, state);
  useSessionDeadlines();
  useVoiceStart();
  useCountdown();
  useSamplePlayback();

  return (
    <View className="flex-1" onStartShouldSetResponderCapture={noteTouch}>
      <SetupView covered={state !== 'idle'} />
      <SprintView />
      {/* The second half of a double tap must not land on the button that has just appeared. */}
      {!steady && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}
