import { useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { sliderAccess } from '@/components/ui/slider-access';
import { drawnSize, lineToViewX, viewXToLine, type Size } from '@/utils/line-geometry';

const GRIP_WIDTH = 56;
/** Sideways travel that tells a drag from a tap. As much up or down first is a scroll. */
const DRAG_SLOP = 10;
const KEY_STEP = 0.01;

type FinishLineControlProps = {
  lineX: number;
  frame: Size;
  view: Size;
  onPlace(lineX: number): void;
};

/** Only a sideways drag that begins on the line moves it. A tap or a scroll changes nothing. */
export function FinishLineControl({ lineX, frame, view, onPlace }: FinishLineControlProps) {
  const viewWidth = view.width;
  const pictureWidth = drawnSize(frame, view, 'cover').width;
  const placedX = lineToViewX(lineX, pictureWidth, viewWidth);
  const shownX = useSharedValue(placedX);
  const grabbedAtX = useSharedValue(0);
  useEffect(() => shownX.set(placedX), [shownX, placedX]);

  const placeAt = (viewX: number) => onPlace(viewXToLine(viewX, pictureWidth, viewWidth));
  const nudge = (fraction: number) => placeAt(placedX + fraction * pictureWidth);

  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onBegin(({ absoluteX }) => {
      'worklet';
      grabbedAtX.set(absoluteX);
    })
    .onUpdate(({ absoluteX }) => {
      'worklet';
      shownX.set(Math.min(viewWidth, Math.max(0, placedX + absoluteX - grabbedAtX.get())));
    })
    .onEnd((_, released) => {
      'worklet';
      if (released) scheduleOnRN(placeAt, shownX.get());
      else shownX.set(placedX);
    });

  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: shownX.get() - GRIP_WIDTH / 2 }],
  }));
  const percent = Math.round(lineX * 100);

  return (
    <>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <Animated.View
          style={[{ position: 'absolute', width: GRIP_WIDTH, height: '100%' }, following]}
        >
          <View
            {...sliderAccess((step) => nudge(step * KEY_STEP))}
            aria-label="Finish line"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            aria-valuetext={`${percent}% from the left`}
            className="flex-1 items-center justify-end pb-[56px]"
          >
            <View
              testID="preview-line"
              className="absolute inset-y-0 w-[5px] border-x border-canvas/60 bg-danger"
            />
            <View className="h-[56px] w-[56px] items-center justify-center rounded-full border-2 border-ink bg-danger">
              <Icon name="code" size={26} />
            </View>
          </View>
        </Animated.View>
      </GestureDetector>
      <IconButton
        icon="caret-back"
        label="Move the line one pixel left"
        onPress={() => nudge(-1 / frame.width)}
        className="absolute bottom-2 left-2 bg-raised"
      />
      <IconButton
        icon="caret-forward"
        label="Move the line one pixel right"
        onPress={() => nudge(1 / frame.width)}
        className="absolute bottom-2 right-2 bg-raised"
      />
    </>
  );
}
