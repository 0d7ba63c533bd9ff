import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLOP = 12;
const TURNS_AFTER = 60;
/** A flick counts for as far as it would glide in this time. */
const GLIDE_S = 0.1;
const ENTERS_FROM = 160;

type SwipeableStepProps = {
  step: number;
  count: number;
  onChange(step: number): void;
  children: ReactNode;
};

/** Follows the finger sideways, and turns to the next or the previous step. */
export function SwipeableStep({ step, count, onChange, children }: SwipeableStepProps) {
  const offset = useSharedValue(0);
  const swipe = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, released) => {
      'worklet';
      const travel = translationX + velocityX * GLIDE_S;
      const next = step - Math.sign(travel);
      if (released && Math.abs(travel) > TURNS_AFTER && next >= 0 && next < count) {
        scheduleOnRN(onChange, next);
        offset.set((next - step) * ENTERS_FROM);
      }
      offset.set(withTiming(0));
    });
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View aria-live="polite" style={[{ flex: 1 }, following]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
