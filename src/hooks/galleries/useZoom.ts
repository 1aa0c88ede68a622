import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampOffset, getZoomedOffset, type Size } from '@/lib/galleries/zoom';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_DURATION_MS = 250;
// Without a limit, a quick swipe would also count as a tap.
const MAX_TAP_DISTANCE = 12;
const NO_ZOOM = { scale: 1, x: 0, y: 0 };

export interface ZoomOptions {
  viewport: Size;
  /** Owned by the caller, which disables paging with it. Setting it to false resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onSingleTap: () => void;
}

interface Zoom {
  /** For the view that has the size of `viewport`. */
  gesture: ComposedGesture;
  /** For the content, centred in that view. */
  contentStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Pinch, double-tap and pan on the UI thread, for content of the unzoomed size `content`. */
export function useZoom(
  content: Size,
  { viewport, isZoomed, onZoomChange, onSingleTap }: ZoomOptions,
): Zoom {
  const transform = useSharedValue(NO_ZOOM);

  useEffect(() => {
    if (!isZoomed) {
      transform.set(withTiming(NO_ZOOM, { duration: DOUBLE_TAP_DURATION_MS }));
    }
  }, [isZoomed, transform]);

  const clampTransform = (scale: number, x: number, y: number) => {
    'worklet';
    return {
      scale,
      x: clampOffset(x, content.width * scale, viewport.width),
      y: clampOffset(y, content.height * scale, viewport.height),
    };
  };

  const getZoomedTransform = (targetScale: number, focalX: number, focalY: number) => {
    'worklet';
    const { scale, x, y } = transform.get();
    return clampTransform(
      targetScale,
      getZoomedOffset(x, focalX - viewport.width / 2, targetScale / scale),
      getZoomedOffset(y, focalY - viewport.height / 2, targetScale / scale),
    );
  };

  const reportZoom = () => {
    'worklet';
    scheduleOnRN(onZoomChange, transform.get().scale > 1);
  };

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onTouchesDown(({ numberOfTouches }) => {
      // Paging must stop before the pinch is recognized, or the pager takes the two touches.
      if (numberOfTouches > 1) {
        scheduleOnRN(onZoomChange, true);
      }
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      const targetScale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(getZoomedTransform(targetScale, focalX, focalY));
    })
    .onFinalize(reportZoom)
    // iOS does not finalize a pinch that it never recognized, such as a two-finger tap.
    .onTouchesUp(reportZoom)
    .onTouchesCancelled(reportZoom);

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform(scale, x + changeX, y + changeY));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const isZoomingIn = transform.get().scale === 1;
      const target = isZoomingIn ? getZoomedTransform(DOUBLE_TAP_SCALE, x, y) : NO_ZOOM;
      transform.set(withTiming(target, { duration: DOUBLE_TAP_DURATION_MS }, reportZoom));
    });

  const singleTap = Gesture.Tap()
    .withTestId('photo-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => scheduleOnRN(onSingleTap));

  const contentStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, Gesture.Exclusive(doubleTap, singleTap)),
    contentStyle,
  };
}
