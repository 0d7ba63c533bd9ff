import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { DistancePicker } from '@/components/ui/distance-picker';
import { SelectButton } from '@/components/ui/select-button';
import { sampleSprint } from '@/services/sample/sample-sprint';
import { session, useSession, useSetup } from '@/store/session-store';
import { describeStartChoice } from '@/utils/start-wording';

import { AthleteField, RecentAthletes } from './athlete-field';
import { StartOptionsSheet } from './start-options-sheet';

const changeAthlete = (lastAthlete: string | null) => session.changeSetup({ lastAthlete });

export function SetupChoices() {
  const setup = useSetup();
  const onSample = useSession((state) => state.sample !== null);
  const [choosingStart, setChoosingStart] = useState(false);
  return (
    <>
      <DistancePicker
        value={setup.lastDistance}
        onChange={(lastDistance) => session.changeSetup({ lastDistance })}
      />
      <View className="flex-row flex-wrap gap-2">
        <View className="min-w-[7rem] flex-1">
          <AthleteField value={setup.lastAthlete} onChange={changeAthlete} />
        </View>
        <SelectButton
          label="Start options"
          value={describeStartChoice(setup)}
          onPress={() => setChoosingStart(true)}
          className="min-w-[10.25rem] flex-1"
        />
      </View>
      <RecentAthletes value={setup.lastAthlete} onChange={changeAthlete} />
      {sampleSprint && (
        <Chip
          icon={onSample ? 'videocam' : 'play'}
          label={onSample ? 'Use my camera' : 'Try a sample sprint'}
          onPress={() => session.chooseSample(!onSample)}
        />
      )}
      {choosingStart && <StartOptionsSheet onClose={() => setChoosingStart(false)} />}
    </>
  );
}
