import { isSameDay } from 'date-fns/isSameDay';
import { FlatList } from 'react-native';

import { useExport } from '@/components/progress/use-export';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSprintsStore } from '@/store/sprints-store';
import { athleteLabel } from '@/utils/athlete';
import { personalBestIds } from '@/utils/records';

import { DayHeading } from './day-heading';
import { RepsToCheck } from './reps-to-check';
import { RunRow } from './run-row';
import { UnreadableBanner } from './unreadable-banner';
import { useListedSprints } from './use-listed-sprints';

export function HistoryList() {
  const navigation = useAppNavigation();
  const sprints = useListedSprints();
  const noneToCheck = useSprintsStore(({ toCheck }) => toCheck.length === 0);
  const bests = personalBestIds(sprints);
  const exportRuns = useExport();
  const exportDay = (day: string) =>
    exportRuns(
      sprints.filter((run) => isSameDay(run.startedAt, day)),
      new Date(day),
    );

  return (
    <FlatList
      data={sprints}
      keyExtractor={(run) => run.id}
      windowSize={5}
      contentContainerClassName="grow px-4 pb-2"
      ListHeaderComponent={
        <>
          <UnreadableBanner />
          <RepsToCheck />
        </>
      }
      ListEmptyComponent={
        noneToCheck ? (
          <EmptyState icon="list-outline" message="No sprints yet – time your first one.">
            <Button
              label="Time a sprint"
              className="px-6"
              onPress={() => navigation.navigate('Tabs', { screen: 'Time' })}
            />
          </EmptyState>
        ) : null
      }
      renderItem={({ item: run, index }) => (
        <>
          {(index === 0 || !isSameDay(run.startedAt, sprints[index - 1].startedAt)) && (
            <DayHeading day={run.startedAt} onExport={() => exportDay(run.startedAt)} />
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
