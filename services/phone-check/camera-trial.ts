import type { CameraFeedProps } from '@/services/camera/feed-props';
import { nowNs } from '@/services/clock';
import type { CameraStatus } from '@/types/camera';
import type { Arrival, CameraTrial } from '@/types/phone-check';

/** A status comes twice a second. The first two see the camera settle. */
const SETTLING = 2;
const MEASURED = 8;
const TIMEOUT_MS = 20_000;

export type FeedListener = Pick<CameraFeedProps, 'onEvent' | 'onFault'>;

/** Has `runFeed` run the camera for a listener, until it is given null. */
export async function tryCamera(runFeed: (listener: FeedListener | null) => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const trial = await new Promise<CameraTrial>((resolve) => {
    const statuses: Arrival<CameraStatus>[] = [];
    timer = setTimeout(() => resolve({ problem: 'stalled' }), TIMEOUT_MS);
    runFeed({
      onFault: (problem) => resolve({ problem }),
      onEvent(event) {
        if (event.kind !== 'status') return;
        statuses.push({ value: event.status, arrivedNs: nowNs() });
        if (statuses.length === SETTLING + MEASURED)
          resolve({ statuses: statuses.slice(SETTLING) });
      },
    });
  });
  clearTimeout(timer);
  runFeed(null);
  return trial;
}
