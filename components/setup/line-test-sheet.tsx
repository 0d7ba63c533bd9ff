import { View } from 'react-native';

import { CrossingPhoto } from '@/components/result/crossing-photo';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Typography } from '@/components/ui/typography';
import { releasePhotos } from '@/store/crossing-photos';
import { setLineTest, useSetup, useSetupStore } from '@/store/setup-store';

function close(next: 'waiting' | null) {
  setLineTest(next);
  releasePhotos();
}

export function LineTestSheet() {
  const lineTest = useSetupStore((state) => state.lineTest);
  const { lastLineX } = useSetup();
  if (lineTest === null || lineTest === 'waiting') return null;
  return (
    <Sheet title="The clock would stop here" onClose={() => close(null)}>
      <View className="h-[300px]">
        <CrossingPhoto crossing={lineTest} lineX={lastLineX} />
      </View>
      <Typography tone="soft">
        Your torso should be on the line. Nothing was saved or counted.
      </Typography>
      <Button label="Test again" variant="quiet" onPress={() => close('waiting')} />
    </Sheet>
  );
}
