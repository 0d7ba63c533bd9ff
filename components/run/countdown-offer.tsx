import { View } from 'react-native';

import { VoiceFaultBanner } from '@/components/setup/voice-fault-banner';
import { Button } from '@/components/ui/button';
import { Typography } from '@/components/ui/typography';
import { DEFAULT_COUNTDOWN_S } from '@/constants/countdown';
import { session } from '@/store/session-store';
import type { VoiceFault } from '@/types/audio';
import { describeWait, walkingWaitS } from '@/utils/start-wording';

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
      {fault && <VoiceFaultBanner fault={fault} />}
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
