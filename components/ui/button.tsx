import { clsx } from 'clsx';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Typography } from './typography';

const FILLS = { primary: 'bg-accent', quiet: 'bg-raised', danger: 'bg-danger' };

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof FILLS;
  icon?: IconName;
  disabled?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  className,
}: ButtonProps) {
  // White on the danger red falls short of a 4.5 contrast.
  const darkLabel = variant === 'danger' && !disabled;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      meaning={label}
      className={clsx(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-control px-3 py-2',
        disabled ? 'bg-hairline' : FILLS[variant],
        className,
      )}
    >
      {icon && <Icon name={icon} size={18} color={darkLabel ? 'canvas' : 'ink'} />}
      <Typography
        variant="label"
        tone={disabled ? 'soft' : darkLabel ? 'inverse' : 'ink'}
        className="shrink text-center"
      >
        {label}
      </Typography>
    </Pressable>
  );
}
