import { useEffect } from 'react';

import { sampleSprint } from '@/services/sample/sample-sprint';
import { useListeningStore } from '@/store/listening-store';
import { useSessionStore } from '@/store/session-store';
import { useCaptureSource, useSetupStore } from '@/store/setup-store';

/** The sample plays once there is something to hear or see it. */
export function useSamplePlayback() {
  const chosen = useCaptureSource() === 'sample';
  const heard = useListeningStore((state) => state.open);
  const afterGoTone = useSessionStore(({ attempt }) => attempt?.cues[0]?.kind === 'tone');
  const testing = useSetupStore((state) => state.lineTest === 'waiting');
  const playing = chosen && (heard || afterGoTone || testing);

  useEffect(() => {
    if (!playing) return;
    sampleSprint?.play();
    return () => sampleSprint?.rewind();
  }, [playing]);
}
