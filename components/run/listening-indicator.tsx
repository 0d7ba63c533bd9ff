import { clsx } from 'clsx';
import { View } from 'react-native';

import { Typography } from '@/components/ui/typography';
import { useSession } from '@/store/session-store';

const BAR_SHARES = [0.2, 0.45, 0.7, 1, 0.6, 0.85, 0.4, 0.55, 0.2];
const QUIET_HEIGHT = 22;
const LOUD_HEIGHT = 56;
const BAR_WIDTH = 8;

export function ListeningIndicator() {
  const { open, level } = useSession((state) => state.microphone);
  const tallest = QUIET_HEIGHT + level * (LOUD_HEIGHT - QUIET_HEIGHT);
  return (
    <View className="items-center gap-2">
      <View className="flex-row items-center gap-1.5" style={{ height: LOUD_HEIGHT }}>
        {BAR_SHARES.map((share, index) => (
          <View
            key={index}
            className={clsx('rounded-full', open ? 'bg-good' : 'bg-ink-soft')}
            style={{ width: BAR_WIDTH, height: Math.max(BAR_WIDTH, share * tallest) }}
          />
        ))}
      </View>
      <Typography aria-live="polite" variant="subheading">
        {open ? 'Listening' : 'Getting ready…'}
      </Typography>
    </View>
  );
}
