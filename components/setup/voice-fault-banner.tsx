import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { session } from '@/store/session-store';
import type { VoiceFault } from '@/types/audio';

import { openSystemSettings } from './camera-notice';

const REASONS: Record<VoiceFault, string> = {
  'microphone-denied': 'The microphone is not allowed.',
  'microphone-unavailable': 'The microphone is missing or in use.',
  'speech-denied': 'Speech recognition is not allowed.',
  'recogniser-failed': 'Speech recognition failed.',
};

export function VoiceFaultBanner({ fault }: { fault: VoiceFault }) {
  return (
    <Banner title="Voice start is not available" detail={REASONS[fault]}>
      {fault === 'recogniser-failed' && (
        <Button label="Try voice again" variant="quiet" onPress={session.retryListening} />
      )}
      {(fault === 'microphone-denied' || fault === 'speech-denied') && (
        <Button label="Open Settings" variant="quiet" onPress={openSystemSettings} />
      )}
    </Banner>
  );
}
