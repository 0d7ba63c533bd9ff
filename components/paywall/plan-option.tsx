import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Typography } from '@/components/ui/typography';

type PlanOptionProps = {
  name: string;
  cost: string;
  offer?: string;
  chosen: boolean;
  disabled: boolean;
  onPress(): void;
};

export function PlanOption({ name, cost, offer, chosen, disabled, onPress }: PlanOptionProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-[60px] flex-row items-center gap-3 rounded-card border-2 bg-surface px-3 py-2',
        chosen ? 'border-accent-light' : 'border-surface',
      )}
    >
      <Icon
        name={chosen ? 'radio-button-on' : 'radio-button-off'}
        color={chosen ? 'accent-light' : 'ink-soft'}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Typography variant="label">{name}</Typography>
          {!!offer && (
            <Typography variant="caption" tone="good">
              {offer}
            </Typography>
          )}
        </View>
        <Typography variant="label" className="shrink">
          {cost}
        </Typography>
      </View>
    </Pressable>
  );
}
