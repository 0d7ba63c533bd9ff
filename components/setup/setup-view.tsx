import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useFreeSprintsLeft } from '@/store/pro-store';
import { useSession, useSetup } from '@/store/session-store';
import { countOf } from '@/utils/count-of';

import { CameraPreview } from './camera-preview';
import { LineTestSheet } from './line-test-sheet';
import { PlacementGuideSheet } from './placement-guide-sheet';
import { ReadyButton } from './ready-button';
import { SceneWarnings } from './scene-warnings';
import { SetupChoices } from './setup-choices';
import { ShoutTestOffer } from './shout-test-offer';
import { ShoutTestSheet } from './shout-test-sheet';
import { useTilt } from './use-tilt';

function HeaderActions() {
  const left = useFreeSprintsLeft();
  const { lastDistance } = useSetup();
  const [guideOpen, setGuideOpen] = useState(false);
  return (
    <>
      {left !== null && <Badge label={`${countOf(left, 'free sprint')} left`} />}
      <IconButton
        icon="help-circle-outline"
        label="Where to stand the phone"
        onPress={() => setGuideOpen(true)}
        className="-mr-2"
      />
      {guideOpen && (
        <PlacementGuideSheet distance={lastDistance} onClose={() => setGuideOpen(false)} />
      )}
    </>
  );
}

/** While a sprint covers it, only the camera stays. */
export function SetupView({ covered }: { covered: boolean }) {
  const { lastLineX } = useSetup();
  const aiming = useSession(({ camera, sample }) => camera.active && !sample);
  const tilt = useTilt(lastLineX, aiming && !covered);
  return (
    <View aria-hidden={covered} className="flex-1">
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <Screen title="Time" aboveTabs accessory={!covered && <HeaderActions />}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-2 px-4"
          >
            {!covered && <ShoutTestOffer />}
            {!covered && <SceneWarnings />}
            <CameraPreview covered={covered} tilt={tilt} />
            {!covered && <SetupChoices />}
          </ScrollView>
          {!covered && <ReadyButton tilt={tilt} />}
          <LineTestSheet />
          <ShoutTestSheet />
        </Screen>
      </KeyboardAvoidingView>
    </View>
  );
}
