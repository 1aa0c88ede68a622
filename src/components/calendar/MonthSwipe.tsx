import type { PropsWithChildren, ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 56;
/** The share of the finger's travel by which the content follows it. */
const DRAG_RATIO = 0.4;
const RETURN_DURATION_MS = 150;

interface MonthSwipeProps extends PropsWithChildren {
  /** Receives 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (monthCount: number) => void;
}

export function MonthSwipe({ onSwipe, children }: MonthSwipeProps): ReactElement {
  const translateX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  const pan = Gesture.Pan()
    .withTestId('month-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => translateX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX }, isCompleted) => {
      translateX.set(withTiming(0, { duration: RETURN_DURATION_MS }));
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={dragStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
