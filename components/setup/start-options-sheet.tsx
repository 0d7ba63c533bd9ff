import { useState } from 'react';
import { View } from 'react-native';

import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { Typography } from '@/components/ui/typography';
import { DEFAULT_COUNTDOWN_S, MAX_COUNTDOWN_S } from '@/constants/countdown';
import { MAX_START_METRES, PRESET_START_METRES } from '@/constants/distances';
import { session, useSetup } from '@/store/session-store';
import { roundMetres, typedMetresSchema } from '@/utils/start-metres';
import { describeGo, describeWait } from '@/utils/start-wording';

import { CallerPicker } from './caller-picker';

const METHODS = [
  { value: 'voice', label: 'Voice' },
  { value: 'countdown', label: 'Countdown' },
] as const;

const WALK = 0;
const WAITS = [WALK, DEFAULT_COUNTDOWN_S, 30, 60, 120, MAX_COUNTDOWN_S].map((value) => ({
  value,
  label: value === WALK ? 'Walk' : describeWait(value),
}));

function StartMetresField() {
  const { lastDistance, startMetres } = useSetup();
  const [opening] = useState(roundMetres(startMetres[lastDistance]));
  const [typed, setTyped] = useState(String(opening));

  function change(text: string) {
    setTyped(text);
    // Typing 450 passes through 45, which must not be what stays.
    const metres = typedMetresSchema.safeParse(text).data ?? opening;
    session.changeSetup({ startMetres: { ...startMetres, [lastDistance]: metres } });
  }

  const valid = typedMetresSchema.safeParse(typed).success;
  return (
    <TextField
      inSheet
      label={`Metres from the ${lastDistance} m start to the phone`}
      hint={`In a straight line. It is ${PRESET_START_METRES[lastDistance]} in lane 1 of an outdoor track.`}
      error={
        valid
          ? undefined
          : `Enter a number from 0 to ${MAX_START_METRES}, such as 112.5. Until then it stays ${opening}.`
      }
      inputMode="decimal"
      selectTextOnFocus
      maxLength={10}
      value={typed}
      onChangeText={change}
    />
  );
}

export function StartOptionsSheet({ onClose }: { onClose(): void }) {
  const setup = useSetup();
  return (
    <Sheet title="Start options" onClose={onClose}>
      <Segmented
        label="Start by"
        options={METHODS}
        value={setup.startMethod}
        onChange={(startMethod) => session.changeSetup({ startMethod })}
      />
      {setup.startMethod === 'voice' ? (
        <CallerPicker value={setup.caller} onChange={(caller) => session.changeSetup({ caller })} />
      ) : (
        <View className="gap-1.5">
          <Typography variant="label">Wait after Ready</Typography>
          <Segmented
            label="Wait after Ready"
            options={WAITS}
            value={setup.countdownS ?? WALK}
            onChange={(countdownS) =>
              session.changeSetup({ countdownS: countdownS === WALK ? null : countdownS })
            }
          />
          <Typography tone="soft">
            {describeGo(setup)} A low tone says set and a high one go, so turn the volume up.
          </Typography>
        </View>
      )}
      <StartMetresField />
    </Sheet>
  );
}
