import { useState } from 'react';
import { View } from 'react-native';

import { StepDots } from '@/components/tutorial/step-dots';
import { SwipeableStep } from '@/components/tutorial/swipeable-step';
import { TutorialCard } from '@/components/tutorial/tutorial-card';
import { PERMISSIONS_CARD, STEP_CARDS } from '@/components/tutorial/tutorial-cards';
import { Button } from '@/components/ui/button';
import { Pressable } from '@/components/ui/pressable';
import { Screen } from '@/components/ui/screen';
import { Typography } from '@/components/ui/typography';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBackPress } from '@/hooks/use-back-press';
import { session } from '@/store/session-store';
import { finishTutorial } from '@/store/tutorial-store';

export function TutorialScreen() {
  const navigation = useAppNavigation();
  const [step, setStep] = useState(0);
  const [asking, setAsking] = useState(false);
  const stepCard = STEP_CARDS.at(step);

  function openSetup() {
    finishTutorial();
    navigation.popTo('Tabs', { screen: 'Time' });
  }

  const skip = () => (navigation.canGoBack() ? navigation.goBack() : openSetup());
  const back = () => setStep(step - 1);
  useBackPress(step > 0 ? back : skip);

  async function askPermissions() {
    setAsking(true);
    // One prompt at a time. Setup explains a refusal or a failure, so neither stops the way there.
    await session.askForCamera().catch(() => {});
    await session.askForMicrophone().catch(() => {});
    if (navigation.isFocused()) openSetup();
  }

  return (
    <Screen
      title="Tutorial"
      onBack={step > 0 ? back : undefined}
      accessory={
        <Pressable role="button" onPress={skip} className="-mr-2 min-h-[44px] justify-center px-2">
          <Typography variant="label" tone="soft" maxFontSizeMultiplier={1.3}>
            Skip
          </Typography>
        </Pressable>
      }
    >
      <SwipeableStep step={step} count={STEP_CARDS.length + 1} onChange={setStep}>
        <TutorialCard key={step} {...(stepCard ?? PERMISSIONS_CARD)} />
      </SwipeableStep>
      <View className="gap-4 p-4">
        {stepCard && <StepDots current={step} count={STEP_CARDS.length} />}
        <Button
          label={stepCard ? 'Next' : 'Continue'}
          disabled={asking && !stepCard}
          onPress={stepCard ? () => setStep(step + 1) : askPermissions}
        />
      </View>
    </Screen>
  );
}
