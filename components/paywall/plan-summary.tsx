import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Typography } from '@/components/ui/typography';
import { useFreeSprintsLeft, useProStore } from '@/store/pro-store';

import { describeEntitlement, describeQuota } from './plan-wording';

/** Children are its actions. */
export function PlanSummary({ children }: { children?: ReactNode }) {
  const entitlement = useProStore((state) => state.entitlement);
  const sprintsLeft = useFreeSprintsLeft();
  const isPro = sprintsLeft === null;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Icon
          name={isPro ? 'checkmark-circle' : 'flash'}
          color={isPro ? 'good' : 'ink'}
          size={24}
        />
        <View className="flex-1">
          <Typography variant="label">{isPro ? 'Pro is active' : 'Free plan'}</Typography>
          <Typography tone="soft">
            {isPro ? describeEntitlement(entitlement) : describeQuota(sprintsLeft)}
          </Typography>
        </View>
      </View>
      {children}
    </Card>
  );
}
