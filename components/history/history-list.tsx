import { isSameDay } from 'date-fns/isSameDay';
import { FlatList } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Typography } from '@/components/ui/typography';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { athleteLabel } from '@/utils/athlete';
import { formatDay } from '@/utils/format-date';
import { personalBestIds } from '@/utils/records';

import { RunRow } from './run-row';
import { UnreadableBanner } from './unreadable-banner';
import { useListedSprints } from './use-listed-sprints';

export function HistoryList() {
  const navigation = useAppNavigation();
  const sprints = useListedSprints();
  const bests = personalBestIds(sprints);

  return (
    <FlatList
      data={sprints}
      keyExtractor={(run) => run.id}
      windowSize={5}
      contentContainerClassName="grow px-4 pb-2"
      ListHeaderComponent={UnreadableBanner}
      ListEmptyComponent={
        <EmptyState icon="list-outline" message="No sprints yet – time your first one.">
          <Button
            label="Time a sprint"
            className="px-6"
            onPress={() => navigation.navigate('Tabs', { screen: 'Time' })}
          />
        </EmptyState>
      }
      renderItem={({ item: run, index }) => (
        <>
          {(index === 0 || !isSameDay(run.startedAt, sprints[index - 1].startedAt)) && (
            <Typography role="heading" variant="label" tone="soft" className="py-2">
              {formatDay(run.startedAt)}
            </Typography>
          )}
          <RunRow
            run={run}
            isBest={bests.has(run.id)}
            title={`${run.distance} m`}
            detail={athleteLabel(run.athlete)}
          />
        </>
      )}
    />
  );
}
