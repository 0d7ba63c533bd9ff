import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Typography } from '@/components/ui/typography';
import { session, useSession, useSetup } from '@/store/session-store';
import { dropShoutTestOffer, useTutorialStore } from '@/store/tutorial-store';

export function testShout() {
  dropShoutTestOffer();
  session.startShoutTest();
}

/** It follows the tutorial without standing in the way, as the phone may not be at a track yet. */
export function ShoutTestOffer() {
  const offered = useTutorialStore((state) => state.offersShoutTest);
  const canHear = useSession(
    ({ microphone, sample }) => microphone.permission !== 'denied' && !sample,
  );
  const { startMethod } = useSetup();
  if (!offered || !canHear || startMethod !== 'voice') return null;
  return (
    <View className="flex-row flex-wrap items-center justify-end rounded-card border border-accent-light bg-surface p-1 pl-3">
      <Typography className="min-w-[9rem] flex-1 pr-2">
        Will it hear your shout from the start?
      </Typography>
      <Chip label="Find out" onPress={testShout} />
      <IconButton icon="close" label="Not now" onPress={dropShoutTestOffer} />
    </View>
  );
}
