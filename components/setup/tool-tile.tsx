import { clsx } from 'clsx';
import { Text } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';

type ToolTileProps = {
  icon: IconName;
  label: string;
  onPress(): void;
  look?: 'plain' | 'active' | 'warning';
};

/** Its text grows only a little with the system's, because the picture needs the room. */
export function ToolTile({ icon, label, onPress, look = 'plain' }: ToolTileProps) {
  return (
    <Pressable
      role="button"
      meaning={label}
      onPress={onPress}
      className={clsx(
        'flex-1 items-center justify-center gap-1 rounded-control px-[4px]',
        look === 'active' && 'bg-ink',
      )}
    >
      <Icon
        name={icon}
        color={look === 'active' ? 'canvas' : look === 'warning' ? 'caution' : 'ink'}
      />
      <Text
        maxFontSizeMultiplier={1.2}
        className={clsx(
          'text-center font-strong text-[12px] leading-[16px]',
          look === 'active' ? 'text-canvas' : 'text-ink-soft',
        )}
      >
        {label}
      </Text>
    </Pressable>
  );
}
