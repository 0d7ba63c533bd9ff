import { View } from 'react-native';

import { Typography } from './typography';

export function Badge({ label }: { label: string }) {
  return (
    <View className="shrink rounded-control bg-raised px-2.5 py-1.5">
      <Typography variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {label}
      </Typography>
    </View>
  );
}
