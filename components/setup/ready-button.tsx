import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Typography } from '@/components/ui/typography';
import { useBeginSprint } from '@/hooks/use-begin-sprint';
import { useCameraBlock } from '@/store/camera-store';
import { useSetupStore } from '@/store/setup-store';

function useWhatIsMissing() {
  const block = useCameraBlock();
  const placed = useSetupStore((state) => state.line === 'placed');
  if (block === 'denied' || block === 'undetermined') return 'Allow the camera first';
  if (block && block !== 'resting') return 'The camera has to work first';
  return placed ? null : 'Drag the red line onto the finish line';
}

export function ReadyButton() {
  const missing = useWhatIsMissing();
  const testing = useSetupStore((state) => state.lineTest === 'waiting');
  const beginSprint = useBeginSprint();
  // The hint always has a line, so that the preview keeps its size as the line is placed.
  const hint = testing
    ? 'Walk through the line to test it'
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
