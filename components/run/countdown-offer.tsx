import { View } from 'react-native';

import { openSystemSettings } from '@/components/setup/camera-notice';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Typography } from '@/components/ui/typography';
import { DEFAULT_COUNTDOWN_S } from '@/constants/countdown';
import { session } from '@/store/session-store';
import type { VoiceFault } from '@/types/audio';
import { describeWait, walkingWaitS } from '@/utils/start-wording';

const REASONS: Record<VoiceFault, string> = {
  'microphone-denied': 'The microphone is not allowed.',
  'microphone-unavailable': 'The microphone is missing or in use.',
  'speech-denied': 'Speech recognition is not allowed.',
  'recogniser-failed': 'Speech recognition failed.',
};

function Remedy({ fault }: { fault: VoiceFault }) {
  if (fault === 'recogniser-failed')
    return <Button label="Try voice again" variant="quiet" onPress={session.retryListening} />;
  if (fault !== 'microphone-denied' && fault !== 'speech-denied') return null;
  return <Button label="Open Settings" variant="quiet" onPress={openSystemSettings} />;
}

/** Never counts down by itself: the runner may not be at the start. */
export function CountdownOffer({
  fault,
  startMetres,
}: {
  fault: VoiceFault | null;
  startMetres: number;
}) {
  const walkS = walkingWaitS(startMetres);
  return (
    <View className="gap-3">
      {fault && (
        <Banner title="Voice start is not available" detail={REASONS[fault]}>
          <Remedy fault={fault} />
        </Banner>
      )}
      <Typography className="text-center">
        A low tone says set and a high one go. Turn the volume up.
      </Typography>
      <Button
        label={`Start ${describeWait(DEFAULT_COUNTDOWN_S)} countdown`}
        onPress={() => session.startCountdown(DEFAULT_COUNTDOWN_S)}
      />
      <Button
        label={`Walk to the start: go in ${describeWait(walkS)}`}
        onPress={() => session.startCountdown(walkS)}
      />
    </View>
  );
}
