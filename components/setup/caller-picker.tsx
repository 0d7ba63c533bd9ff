import { View } from 'react-native';

import { Segmented } from '@/components/ui/segmented';
import { Typography } from '@/components/ui/typography';
import type { Caller } from '@/types/start';

const OPTIONS = [
  { value: 'start', label: 'The runner' },
  { value: 'phone', label: 'At the phone' },
] as const;

const EFFECTS = {
  start: 'You shout from the start. The time that your voice takes to reach the phone is added.',
  phone:
    'A coach shouts beside the phone. The time that it takes to reach the runner is taken off.',
};

export function CallerPicker(props: { value: Caller; onChange(caller: Caller): void }) {
  return (
    <View className="gap-1.5">
      <Typography variant="label">Who shouts START</Typography>
      <Segmented label="Who shouts START" options={OPTIONS} {...props} />
      <Typography tone="soft">{EFFECTS[props.value]}</Typography>
    </View>
  );
}
