import { RecentAthletes } from '@/components/setup/athlete-field';
import { useBackPress } from '@/hooks/use-back-press';
import { useBeginSprint } from '@/hooks/use-begin-sprint';
import { session, useSetup } from '@/store/session-store';
import type { Rep } from '@/types/rep';

import { RepActions } from './rep-actions';
import { RepScreen } from './rep-screen';
import { RestBar } from './rest-bar';
import { TodaysReps } from './todays-reps';

export function ResultView({ rep }: { rep: Rep }) {
  const { lastAthlete } = useSetup();
  const beginSprint = useBeginSprint();
  useBackPress(session.end);
  return (
    <RepScreen rep={rep} aside={<TodaysReps shownId={rep.id} />}>
      <RestBar />
      <RecentAthletes
        label="Next"
        value={lastAthlete}
        onChange={(athlete) => session.changeSetup({ lastAthlete: athlete })}
      />
      <RepActions rep={rep} onDone={session.end} onNext={beginSprint} />
    </RepScreen>
  );
}
