import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Typography } from '@/components/ui/typography';
import { formatDay } from '@/utils/format-date';

export function DayHeading({ day, onExport }: { day: string; onExport(): void }) {
  return (
    <View className="flex-row items-center">
      <Typography role="heading" variant="label" tone="soft" className="flex-1">
        {formatDay(day)}
      </Typography>
      <IconButton
        icon="share-outline"
        label={`Export ${formatDay(day)}`}
        onPress={onExport}
        className="-mr-2"
      />
    </View>
  );
}
