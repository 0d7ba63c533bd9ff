import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/typography';

export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <Typography role="heading" variant="label" tone="soft">
        {title}
      </Typography>
      {children}
    </View>
  );
}
