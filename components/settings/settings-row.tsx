import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable, type PressableProps } from '@/components/ui/pressable';
import { Typography } from '@/components/ui/typography';

type SettingsRowProps = Pick<PressableProps, 'role' | 'aria-checked'> & {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: 'ink' | 'danger';
  /** Sits at the right. */
  children?: ReactNode;
};

export function SettingsRow({
  icon,
  label,
  onPress,
  tone = 'ink',
  children,
  ...access
}: SettingsRowProps) {
  return (
    <Pressable
      role="button"
      {...access}
      onPress={() => onPress()}
      className="min-h-[56px] flex-row items-center gap-3 rounded-card bg-surface px-4 py-2"
    >
      <Icon name={icon} size={20} color={tone} />
      <Typography variant="label" tone={tone} className="min-w-0 flex-1">
        {label}
      </Typography>
      {children}
    </Pressable>
  );
}
