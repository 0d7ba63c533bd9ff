import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Chip } from '@/components/ui/chip';
import { GiantText } from '@/components/ui/giant-text';
import { Screen } from '@/components/ui/screen';
import { Typography } from '@/components/ui/typography';
import { useSprintsStore } from '@/store/sprints-store';
import { otherTimes } from '@/timing/session/rep';
import type { Rep } from '@/types/rep';
import { athleteLabel } from '@/utils/athlete';
import { countOf } from '@/utils/count-of';
import { formatSeconds } from '@/utils/format-time';
import { describeTravel } from '@/utils/start-wording';

import { CorrectionSheet } from './correction-sheet';
import { OtherTimesSheet } from './other-times-sheet';
import { RepPhoto } from './rep-photo';
import { Verdict } from './verdict';

const TIME_SHARE_OF_HEIGHT = 0.11;

type RepScreenProps = {
  rep: Rep;
  /** Stands beside the photo, which is upright and leaves room. */
  aside?: ReactNode;
  onBack?(): void;
  /** The actions, which stay in sight. */
  children: ReactNode;
};

/** One rep with its verdict, its photo and the ways to mend it. */
export function RepScreen({ rep, aside, onBack, children }: RepScreenProps) {
  const { height } = useWindowDimensions();
  const [sheet, setSheet] = useState<'correction' | 'times' | null>(null);
  const written = useSprintsStore(({ unwritten }) => !(rep.id in unwritten));
  const athlete = athleteLabel(rep.athlete);
  const others = otherTimes(rep).length;
  const closeSheet = () => setSheet(null);

  return (
    <Screen
      title={`${rep.distance} m`}
      onBack={onBack}
      accessory={
        <>
          {rep.status === 'saved' && written && (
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
          {formatSeconds(rep.timeMs)}
        </GiantText>
        <Verdict rep={rep} />
        {others > 0 && (
          <Chip
            icon="swap-horizontal"
            label={`See ${countOf(others, 'other time')}`}
            onPress={() => setSheet('times')}
          />
        )}
        <View className="min-h-[120px] grow flex-row gap-2">
          <RepPhoto rep={rep} />
          {aside}
        </View>
        <Typography tone="soft" className="text-center">
          {rep.finishAdjusted && 'Finish adjusted by hand. '}
          {describeTravel(rep)}
        </Typography>
      </ScrollView>
      <View className="gap-2 px-4 pb-4 pt-2">{children}</View>
      {sheet === 'correction' && <CorrectionSheet rep={rep} onClose={closeSheet} />}
      {sheet === 'times' && <OtherTimesSheet rep={rep} onClose={closeSheet} />}
    </Screen>
  );
}
