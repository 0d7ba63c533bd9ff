import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Typography } from '@/components/ui/typography';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Sprint } from '@/types/sprint';
import { formatTimeOfDay } from '@/utils/format-date';
import { formatSeconds } from '@/utils/format-time';

import { runRemark } from './run-remark';

type RunRowProps = {
  run: Sprint;
  isBest: boolean;
  title: string;
  detail?: string;
  onOpen?(): void;
};

export function RunRow({ run, isBest, title, detail, onOpen }: RunRowProps) {
  const navigation = useAppNavigation();
  const time = formatSeconds(run.timeMs);
  const timeOfDay = formatTimeOfDay(run.startedAt);
  const remark = runRemark(run);
  const spoken = [`${time} seconds`, isBest && 'personal best', remark, title, detail];
  return (
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      accessibilityHint={`Run at ${timeOfDay}`}
      onPress={() => {
        onOpen?.();
        navigation.navigate('RunDetail', { id: run.id });
      }}
      className="mb-2 min-h-[52px] flex-row items-center gap-3 rounded-card bg-surface px-4 py-2.5"
    >
      <Typography tone="soft" style={{ fontVariant: ['tabular-nums'] }}>
        {timeOfDay}
      </Typography>
      <View className="max-w-[50%]">
        <View className="flex-row items-center gap-1.5">
          <Typography variant="heading" style={{ fontVariant: ['tabular-nums'] }}>
            {time}
          </Typography>
          {isBest && <Icon name="star" size={16} color="good" />}
        </View>
        {remark && (
          <Typography variant="caption" tone="caution">
            {remark}
          </Typography>
        )}
      </View>
      <View className="flex-1">
        <Typography
          variant={detail ? 'label' : 'body'}
          tone={detail ? 'ink' : 'soft'}
          className="text-right"
        >
          {title}
        </Typography>
        {!!detail && (
          <Typography tone="soft" numberOfLines={1} className="text-right">
            {detail}
          </Typography>
        )}
      </View>
    </Pressable>
  );
}
