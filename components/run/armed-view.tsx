import { ScrollView, View } from 'react-native';

import { SceneWarnings } from '@/components/setup/scene-warnings';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { GiantText } from '@/components/ui/giant-text';
import { Screen } from '@/components/ui/screen';
import { Typography } from '@/components/ui/typography';
import { CAMERA_PROBLEMS } from '@/constants/camera-problems';
import { useBackPress } from '@/hooks/use-back-press';
import { useSecondsUntil } from '@/hooks/use-now-ns';
import { useCameraStore } from '@/store/camera-store';
import { useListeningStore } from '@/store/listening-store';
import { cancelSession } from '@/store/session-store';
import { useSetup } from '@/store/setup-store';
import type { Attempt } from '@/timing/session/attempt';
import { DISARM_AFTER_NS } from '@/timing/session/session';
import { formatWait } from '@/utils/format-time';
import { describeStartChoice } from '@/utils/start-wording';

import { CountdownOffer } from './countdown-offer';
import { ListeningIndicator } from './listening-indicator';
import { OfferCard } from './offer-card';

function DisarmBadge({ armedNs }: { armedNs: number }) {
  return <Badge label={`Disarms in ${formatWait(useSecondsUntil(armedNs + DISARM_AFTER_NS))}`} />;
}

function Countdown({ endsNs }: { endsNs: number }) {
  const seconds = useSecondsUntil(endsNs);
  return (
    <View role="timer" className="gap-3">
      <GiantText maxSize={160}>{seconds < 60 ? String(seconds) : formatWait(seconds)}</GiantText>
      <Typography variant="subheading" className="text-center">
        Set on the low tone, go on the high one
      </Typography>
    </View>
  );
}

function StartPrompt({ attempt }: { attempt: Attempt }) {
  const setup = useSetup();
  const voiceFault = useListeningStore((state) => state.fault);
  const cameraProblem = useCameraStore((state) => state.problem);

  if (cameraProblem) {
    return (
      <Banner
        title={CAMERA_PROBLEMS[cameraProblem].title}
        detail="Do not start yet. Trying again…"
      />
    );
  }
  if (attempt.countdownEndsNs === null && (voiceFault || setup.startMethod === 'countdown')) {
    return <CountdownOffer fault={voiceFault} startMetres={attempt.setup.startMetres} />;
  }
  return (
    <>
      {attempt.countdownEndsNs === null ? (
        <>
          <GiantText maxSize={88}>Say START</GiantText>
          <ListeningIndicator />
          <Typography className="text-center">
            Shout it towards the phone, and go as the word ends, not on the beep.
          </Typography>
        </>
      ) : (
        <Countdown endsNs={attempt.countdownEndsNs} />
      )}
      {!voiceFault && (
        <Typography tone="soft" className="text-center">
          {describeStartChoice(setup)}
        </Typography>
      )}
    </>
  );
}

export function ArmedView({ attempt }: { attempt: Attempt }) {
  useBackPress(cancelSession);
  return (
    <Screen
      title={`${attempt.setup.distance} m`}
      accessory={attempt.countdownEndsNs === null && <DisarmBadge armedNs={attempt.armedNs} />}
    >
      <ScrollView tabIndex={0} contentContainerClassName="grow gap-2 px-4">
        <OfferCard />
        <SceneWarnings />
        <View className="grow justify-center gap-3">
          <StartPrompt attempt={attempt} />
        </View>
      </ScrollView>
      <Button label="Cancel" variant="quiet" onPress={cancelSession} className="m-4" />
    </Screen>
  );
}
