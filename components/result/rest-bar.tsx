import { clsx } from 'clsx';
import { View } from 'react-native';

import { Typography } from '@/components/ui/typography';
import { NS_PER_S } from '@/constants/time';
import { useNowNs } from '@/hooks/use-now-ns';
import { useSession, useSetup } from '@/store/session-store';
import { formatWait } from '@/utils/format-time';

function RestClock({ sinceNs }: { sinceNs: number }) {
  const seconds = Math.max(0, Math.floor((useNowNs() - sinceNs) / NS_PER_S));
  return (
    <Typography role="timer" variant="label" style={{ fontVariant: ['tabular-nums'] }}>
      Rest {formatWait(seconds)}
    </Typography>
  );
}

/** Says whether the next START will be heard, and how long the rest has been. */
export function RestBar() {
  const { startMethod } = useSetup();
  const fault = useSession(({ microphone }) => microphone.fault);
  const listening = useSession(({ microphone }) => microphone.open) && !fault;
  const sinceNs = useSession((state) => state.endMonotonicNs);
  const waiting =
    startMethod === 'voice' && !fault ? 'Getting ready…' : 'Tap Next Sprint to go again';

  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <View className={clsx('size-2.5 rounded-full', listening ? 'bg-good' : 'bg-ink-soft')} />
      <Typography aria-live="polite" variant="label" className="min-w-[9rem] flex-1">
        {listening ? 'Listening for START' : waiting}
      </Typography>
      {sinceNs !== null && <RestClock sinceNs={sinceNs} />}
    </View>
  );
}
