import Ionicons from '@expo/vector-icons/Ionicons';

import palette from '@/constants/palette.json';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: keyof typeof palette };

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'ink' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
