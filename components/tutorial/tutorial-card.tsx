import { ScrollView, View } from 'react-native';
import Svg from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { Typography } from '@/components/ui/typography';

import { DRAWING_BOX } from './drawings';
import type { STEP_CARDS } from './tutorial-cards';

export function TutorialCard({ title, text, Drawing }: (typeof STEP_CARDS)[number]) {
  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow px-4">
      <Card className="grow justify-center gap-3 pb-6">
        <View aria-hidden className="max-h-[300px] min-h-[120px] grow">
          <Svg viewBox={DRAWING_BOX} width="100%" height="100%" style={{ position: 'absolute' }}>
            <Drawing />
          </Svg>
        </View>
        <Typography role="heading" variant="heading" className="text-center">
          {title}
        </Typography>
        <Typography tone="soft" className="min-h-[5rem] text-center">
          {text}
        </Typography>
      </Card>
    </ScrollView>
  );
}
