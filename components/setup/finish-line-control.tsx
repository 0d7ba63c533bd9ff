import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { drawnSize, lineToViewX, viewXToLine, type Size } from '@/utils/line-geometry';

const HANDLE_SIZE = 56;
const SCREEN_READER_STEP = 0.01;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];
const ACTION_STEPS: Record<string, number> = {
  increment: SCREEN_READER_STEP,
  decrement: -SCREEN_READER_STEP,
  activate: 0,
};

type FinishLineControlProps = {
  lineX: number;
  frame: Size;
  view: Size;
  onPlace(lineX: number): void;
};

export function FinishLineControl({ lineX, frame, view, onPlace }: FinishLineControlProps) {
  const viewWidth = view.width;
  const pictureWidth = drawnSize(frame, view, 'cover').width;
  const placedX = lineToViewX(lineX, pictureWidth, viewWidth);
  const shownX = useSharedValue(placedX);
  const grabOffset = useSharedValue(0);
  useEffect(() => shownX.set(placedX), [shownX, placedX]);

  const placeAt = (viewX: number) => onPlace(viewXToLine(viewX, pictureWidth, viewWidth));
  const nudge = (fraction: number) => placeAt(placedX + fraction * pictureWidth);

  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ x }) => {
      'worklet';
      // A touch on the line takes hold of it where it is, and a touch elsewhere calls it over.
      grabOffset.set(Math.abs(shownX.get() - x) <= HANDLE_SIZE / 2 ? shownX.get() - x : 0);
      shownX.set(x + grabOffset.get());
    })
    .onUpdate(({ x }) => {
      'worklet';
      shownX.set(Math.min(viewWidth, Math.max(0, x + grabOffset.get())));
    })
    .onFinalize(() => {
      'worklet';
      scheduleOnRN(placeAt, shownX.get());
    });

  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: shownX.get() - HANDLE_SIZE / 2 }],
  }));
  const percent = Math.round(lineX * 100);

  return (
    <>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[{ width: HANDLE_SIZE, height: '100%' }, following]}>
            <View
              accessible
              role="slider"
              aria-label="Finish line"
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              aria-valuetext={`${percent}% from the left`}
              accessibilityActions={ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                nudge(ACTION_STEPS[nativeEvent.actionName])
              }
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
        </View>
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
