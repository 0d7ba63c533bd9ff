import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Typography } from '@/components/ui/typography';
import type { Sprint } from '@/types/sprint';
import { formatShortDate } from '@/utils/format-date';
import { formatGap, formatSeconds, toHundredths } from '@/utils/format-time';

const FASTER = { icon: 'trending-down', tone: 'good', word: 'faster' } as const;
const SLOWER = { icon: 'trending-up', tone: 'caution', word: 'slower' } as const;
const LEVEL = { icon: 'remove', tone: 'ink', word: 'level' } as const;

/** The best of the latest training day against the best of the one before. */
export function ChangeCard({ latest, before }: { latest: Sprint; before: Sprint }) {
  const difference = toHundredths(latest.timeMs) - toHundredths(before.timeMs);
  const { icon, tone, word } = difference === 0 ? LEVEL : difference < 0 ? FASTER : SLOWER;
  const gap = `${formatGap(latest.timeMs, before.timeMs)} s`;
  const since = `Since ${formatShortDate(before.startedAt)}`;
  const bests = `${formatSeconds(before.timeMs)} to ${formatSeconds(latest.timeMs)}`;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${since}: ${gap}, ${word}, ${bests}`}
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <Typography tone="soft">
        {since}: {bests}
      </Typography>
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={18} color={tone} />
        <Typography variant="label" tone={tone} style={{ fontVariant: ['tabular-nums'] }}>
          {gap}
        </Typography>
      </View>
    </Card>
  );
}
