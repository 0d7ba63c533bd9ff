import { clsx } from 'clsx';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';

type IconButtonProps = { icon: IconName; label: string; onPress(): void; className?: string };

export function IconButton({ icon, label, onPress, className }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={clsx('h-[44px] w-[44px] items-center justify-center rounded-control', className)}
    >
      <Icon name={icon} />
    </Pressable>
  );
}
