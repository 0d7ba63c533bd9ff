import { ObstacleBanner, useObstacle } from '@/components/run/obstacle-banner';
import { RecentAthletes } from '@/components/setup/athlete-field';
import { useBackPress } from '@/hooks/use-back-press';
import { useBeginSprint } from '@/hooks/use-begin-sprint';
import { session, useSetup } from '@/store/session-store';
import type { Rep } from '@/types/rep';

import { RepActions } from './rep-actions';
import { RepScreen } from './rep-screen';
import { RestBar } from './rest-bar';
import { TodaysReps } from './todays-reps';

function NextRep() {
  const { lastAthlete } = useSetup();
  const obstacle = useObstacle();
  if (obstacle) return <ObstacleBanner obstacle={obstacle} />;
  return (
    <>
      <RestBar />
      <RecentAthletes
        label="Next"
        value={lastAthlete}
        onChange={(athlete) => session.changeSetup({ lastAthlete: athlete })}
      />
    </>
  );
}

export function ResultView({ rep }: { rep: Rep }) {
  const beginSprint = useBeginSprint();
  useBackPress(session.end);
  return (
    <RepScreen rep={rep} aside={<TodaysReps shownId={rep.id} />} status={<NextRep />}>
      <RepActions rep={rep} onDone={session.end} onNext={beginSprint} />
    </RepScreen>
  );
}
