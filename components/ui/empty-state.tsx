import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Typography } from './typography';

type EmptyStateProps = { icon: IconName; message: string; children?: ReactNode };

export function EmptyState({ icon, message, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-3 p-4">
      <Icon name={icon} size={40} color="ink-soft" />
      <Typography variant="label" className="max-w-full text-center">
        {message}
      </Typography>
      {children}
    </View>
  );
}
