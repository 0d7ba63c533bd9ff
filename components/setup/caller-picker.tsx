import { View } from 'react-native';

import { Segmented } from '@/components/ui/segmented';
import { Typography } from '@/components/ui/typography';
import type { Caller } from '@/types/start';

const OPTIONS = [
  { value: 'start', label: 'The runner' },
  { value: 'phone', label: 'At the phone' },
] as const;

const EFFECTS = {
  start: 'The phone hears the runner late, so the sound’s travel is added to the time.',
  phone: 'The runner hears the call late, so the sound’s travel is taken off the time.',
};

export function CallerPicker(props: { value: Caller; onChange(caller: Caller): void }) {
  return (
    <View className="gap-1.5">
      <Typography variant="label">Who calls START</Typography>
      <Segmented label="Who calls START" options={OPTIONS} {...props} />
      <Typography tone="soft">{EFFECTS[props.value]}</Typography>
    </View>
  );
}
