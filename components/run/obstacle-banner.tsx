import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CAMERA_PROBLEMS } from '@/constants/camera-problems';
import { FREE_REPS_TO_CHECK } from '@/constants/pro';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { SessionState } from '@/session/state';
import { session, useSession } from '@/store/session-store';

/** What stands between the runner and a next rep that counts. */
const obstacleOf = ({ camera, line, limit }: SessionState) =>
  camera.problem ?? (line === 'moved' ? line : limit);

export function ObstacleBanner({
  obstacle,
}: {
  obstacle: NonNullable<ReturnType<typeof obstacleOf>>;
}) {
  const navigation = useAppNavigation();
  switch (obstacle) {
    case 'moved':
      return (
        <Banner title="Camera moved – re-place the line">
          <Button label="Place the line" variant="quiet" onPress={session.end} />
        </Banner>
      );
    case 'no-free-sprints':
      return (
        <Banner title="No free sprints left" detail="The next START will not be timed.">
          <Button label="See Pro" variant="quiet" onPress={() => navigation.navigate('Paywall')} />
        </Banner>
      );
    case 'too-many-to-check':
      return (
        <Banner
          title={`${FREE_REPS_TO_CHECK} reps to check`}
          detail="Save or discard one before you run again."
        />
      );
    default:
      return (
        <Banner title={CAMERA_PROBLEMS[obstacle].title} detail="Do not start yet. Trying again…" />
      );
  }
}

export const useObstacle = () => useSession(obstacleOf);
