import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { GiantText } from '@/components/ui/giant-text';
import { Screen } from '@/components/ui/screen';
import { Typography } from '@/components/ui/typography';
import { reviewResult, useResultStore } from '@/store/result-store';
import { dispatch } from '@/store/session-store';
import type { Attempt } from '@/timing/session/attempt';
import type { Outcome } from '@/timing/session/outcome';
import { athleteLabel } from '@/utils/athlete';
import { countOf } from '@/utils/count-of';
import { formatSeconds } from '@/utils/format-time';
import { describeTravel } from '@/utils/start-wording';

import { CandidatesSheet } from './candidates-sheet';
import { CorrectionSheet } from './correction-sheet';
import { CrossingPhoto } from './crossing-photo';
import { ResultActions } from './result-actions';
import { DoubtBanner, StandingBanner } from './verdict';

const TIME_SHARE_OF_HEIGHT = 0.12;

/** Any touch means that the runner is back, so nothing later belongs to this run. */
function settleWithoutTakingTouch() {
  dispatch({ type: 'settle' });
  return false;
}

export function ResultView({ attempt, outcome }: { attempt: Attempt; outcome: Outcome }) {
  const result = useResultStore();
  const { height } = useWindowDimensions();
  const [sheet, setSheet] = useState<'correction' | 'candidates' | null>(null);
  const review = reviewResult(attempt, outcome, result);
  const run = review.draft;
  const doubtful = outcome.doubts.length > 0 && !(result.vouched && review.upToDate);
  const athlete = athleteLabel(run.athlete);
  const others = outcome.candidates.length - 1;

  useEffect(() => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success), []);

  return (
    <View className="flex-1" onStartShouldSetResponderCapture={settleWithoutTakingTouch}>
      <Screen
        title={`${run.distance} m`}
        accessory={
          <>
            {review.upToDate && (
              <View>
                <Badge label="Saved" />
              </View>
            )}
            <Chip
              icon="pencil"
              label={athlete}
              spokenLabel={`${athlete}: correct this run`}
              onPress={() => setSheet('correction')}
            />
          </>
        }
      >
        <ScrollView tabIndex={0} contentContainerClassName="grow gap-2 px-4">
          <GiantText maxSize={height * TIME_SHARE_OF_HEIGHT} testID="result-time">
            {formatSeconds(run.timeMs)}
          </GiantText>
          {doubtful ? <DoubtBanner doubts={outcome.doubts} /> : <StandingBanner run={run} />}
          {others > 0 && (
            <Chip
              icon="swap-horizontal"
              label={`See ${countOf(others, 'other time')}`}
              onPress={() => setSheet('candidates')}
            />
          )}
          <View className="min-h-[140px] grow">
            {outcome.crossing ? (
              <CrossingPhoto crossing={outcome.crossing} lineX={run.lineX} />
            ) : (
              <EmptyState
                icon="stop-circle-outline"
                message="The camera saw no finish, so this run has no photo and cannot be a PB."
              />
            )}
          </View>
          <Typography tone="soft" className="text-center">
            {describeTravel(run)}
          </Typography>
        </ScrollView>
        <ResultActions review={review} doubtful={doubtful} />
      </Screen>
      {sheet === 'correction' && <CorrectionSheet run={run} onClose={() => setSheet(null)} />}
      {sheet === 'candidates' && (
        <CandidatesSheet attempt={attempt} outcome={outcome} onClose={() => setSheet(null)} />
      )}
    </View>
  );
}
