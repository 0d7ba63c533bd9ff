import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Typography } from './typography';

type BannerProps = { title: string; detail?: string; children?: ReactNode };

/** A warning that stays until its cause is gone. Children are its actions. */
export function Banner({ title, detail, children }: BannerProps) {
  return (
    <View className="gap-3 rounded-card border border-caution bg-surface p-3">
      <View role="alert" className="flex-row gap-2">
        <Icon name="warning" size={20} color="caution" />
        <View className="flex-1">
          <Typography variant="label" tone="caution">
            {title}
          </Typography>
          {!!detail && <Typography>{detail}</Typography>}
        </View>
      </View>
      {children}
    </View>
  );
}
