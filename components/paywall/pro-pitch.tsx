import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Typography } from '@/components/ui/typography';

import { describeQuota } from './plan-wording';

const BENEFITS = ['Unlimited sprints', 'CSV export for your coach'];

export function ProPitch({ sprintsLeft }: { sprintsLeft: number }) {
  return (
    <View className="gap-1.5">
      {BENEFITS.map((benefit) => (
        <View key={benefit} className="flex-row items-center gap-2">
          <Icon name="checkmark-circle" color="good" />
          <Typography variant="subheading" className="flex-1">
            {benefit}
          </Typography>
        </View>
      ))}
      <Typography tone="soft">{describeQuota(sprintsLeft)}</Typography>
    </View>
  );
}
