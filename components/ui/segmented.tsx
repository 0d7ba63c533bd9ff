import { clsx } from 'clsx';
import { View } from 'react-native';

import { Pressable } from './pressable';
import { Typography } from './typography';

type SegmentedProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
};

export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control border border-hairline bg-surface p-[3px]"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-[44px] min-w-[44px] grow items-center justify-center rounded-md px-1',
              chosen && 'bg-ink',
            )}
          >
            <Typography variant="label" tone={chosen ? 'inverse' : 'soft'}>
              {option.label}
            </Typography>
          </Pressable>
        );
      })}
    </View>
  );
}
