import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Typography } from '@/components/ui/typography';
import { useBeginSprint } from '@/hooks/use-begin-sprint';
import { cameraBlock } from '@/session/state';
import { useSession } from '@/store/session-store';

function useWhatIsMissing() {
  const block = useSession(cameraBlock);
  const placed = useSession((state) => state.line === 'placed');
  if (block === 'denied' || block === 'undetermined') return 'Allow the camera first';
  if (block && block !== 'resting') return 'The camera has to work first';
  return placed ? null : 'Drag the red line onto the finish line';
}

export function ReadyButton() {
  const missing = useWhatIsMissing();
  const testing = useSession((state) => state.lineTest?.phase === 'waiting');
  const beginSprint = useBeginSprint();
  // The hint always has a line, so that the preview keeps its size as the line is placed.
  const hint = testing
    ? 'Walk through the line the way that you will run'
    : (missing ?? 'Rest first: Ready lasts 5 minutes');
  return (
    <View className="gap-1.5 px-4 pb-3 pt-1.5">
      <Typography
        aria-live="polite"
        tone={testing || missing ? 'ink' : 'soft'}
        className="text-center"
      >
        {hint}
      </Typography>
      <Button label="Ready" disabled={!!missing} onPress={beginSprint} />
    </View>
  );
}
