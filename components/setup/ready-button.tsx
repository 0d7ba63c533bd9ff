import { useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Typography } from '@/components/ui/typography';
import { useBeginSprint } from '@/hooks/use-begin-sprint';
import { useSession, useSetup } from '@/store/session-store';
import { formatSeconds } from '@/utils/format-time';
import { leanCostMs, type Tilt } from '@/utils/tilt';

import { canGetReady, readyHint, tiltAdvice } from './ready-hint';

/** Less would read as 0.00, and more is no longer a matter of arithmetic. */
const NAMED_COST_MS = { from: 5, until: 100 };

function describeCost({ leanDegrees }: Tilt) {
  const costMs = leanCostMs(leanDegrees);
  return costMs >= NAMED_COST_MS.from && costMs < NAMED_COST_MS.until
    ? `Times could be ${formatSeconds(costMs)} s out.`
    : 'Times could be wrong.';
}

export function ReadyButton({ tilt }: { tilt: Tilt | null }) {
  const setup = useSetup();
  const possible = useSession(canGetReady);
  const hint = useSession(useShallow((state) => readyHint(state, setup, tilt)));
  const beginSprint = useBeginSprint();
  const [asking, setAsking] = useState(false);
  const leaning = tilt?.remedy ? tilt : null;
  if (asking && !leaning) setAsking(false);

  function beginTilted() {
    setAsking(false);
    beginSprint();
  }

  return (
    <View className="gap-2 px-4 pb-3 pt-2">
      <Typography aria-live="polite" tone={hint.tone} className="text-center">
        {hint.text}
      </Typography>
      <Button
        label="Ready"
        disabled={!possible}
        onPress={leaning ? () => setAsking(true) : beginSprint}
      />
      {asking && leaning && (
        <Dialog
          title="The phone is not level"
          message={`${describeCost(leaning)} ${tiltAdvice(leaning)}, then check the line.`}
          onCancel={() => setAsking(false)}
        >
          <Button label="Time it tilted" variant="quiet" onPress={beginTilted} />
        </Dialog>
      )}
    </View>
  );
}
