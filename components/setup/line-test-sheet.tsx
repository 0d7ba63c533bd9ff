import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FinishPhoto } from '@/components/ui/finish-photo';
import { Sheet } from '@/components/ui/sheet';
import { Typography } from '@/components/ui/typography';
import { session, useSession, useSetup } from '@/store/session-store';

const HEADINGS = { left: 'right to left', right: 'left to right' };

export function LineTestSheet() {
  const lineTest = useSession((state) => state.lineTest);
  const { lastLineX } = useSetup();
  if (lineTest?.phase !== 'crossed') return null;
  return (
    <Sheet title="The clock would stop here" onClose={session.closeLineTest}>
      <View className="h-[300px]">
        {lineTest.photoUri && <FinishPhoto uri={lineTest.photoUri} lineX={lastLineX} />}
      </View>
      <Typography tone="soft">
        Your torso should be on the line. Sprints are expected from {HEADINGS[lineTest.direction]}:
        if you run the other way, test again that way. Nothing was saved or counted.
      </Typography>
      <Button label="Test again" variant="quiet" onPress={session.startLineTest} />
    </Sheet>
  );
}
