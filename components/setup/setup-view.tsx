import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useFreeSprintsLeft } from '@/store/pro-store';
import { useSetup } from '@/store/session-store';
import { countOf } from '@/utils/count-of';

import { CameraPreview } from './camera-preview';
import { LineTestSheet } from './line-test-sheet';
import { PlacementGuideSheet } from './placement-guide-sheet';
import { ReadyButton } from './ready-button';
import { SceneWarnings } from './scene-warnings';
import { SetupChoices } from './setup-choices';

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
  return (
    <View aria-hidden={covered} className="flex-1">
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <Screen title="Time" aboveTabs accessory={!covered && <HeaderActions />}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-2 px-4"
          >
            {!covered && <SceneWarnings />}
            <CameraPreview covered={covered} />
            {!covered && <SetupChoices />}
          </ScrollView>
          {!covered && <ReadyButton />}
          <LineTestSheet />
        </Screen>
      </KeyboardAvoidingView>
    </View>
  );
}
