import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Typography } from '@/components/ui/typography';
import type { Sprint } from '@/types/sprint';
import { countOf } from '@/utils/count-of';
import { formatShortDate } from '@/utils/format-date';
import { AVERAGED_RUNS, recentAverage } from '@/utils/records';
import { trendOf } from '@/utils/trend';

import { ChangeCard } from './change-card';
import { StatCard } from './stat-card';
import { TrendChart } from './trend-chart';

export function ProgressSummary({ runs, best }: { runs: Sprint[]; best: Sprint | null }) {
  const average = recentAverage(runs);
  const trend = trendOf(runs);

  if (!best || !average || !trend) {
    return (
      <Card>
        <Typography tone="soft">
          None of these runs counts for a PB or an average. Sprint through the line and let the
          camera stop the clock.
        </Typography>
      </Card>
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <StatCard
          label="Personal best"
          timeMs={best.timeMs}
          detail={formatShortDate(best.startedAt)}
        />
        <StatCard
          label={`Last ${AVERAGED_RUNS} average`}
          timeMs={average.timeMs}
          detail={countOf(average.count, 'run')}
        />
      </View>
      {trend.change && <ChangeCard {...trend.change} />}
      <TrendChart trend={trend} bestId={best.id} />
    </>
  );
}
