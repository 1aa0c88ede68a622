import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type CellGrid, findSlot, getCellCenter, type Point } from '@/lib/puzzle/geometry';

const SNAP_TIMING = { duration: 120 };
const RETURN_TIMING = { duration: 250 };
// Less than the distance at which the surrounding scroll view would take the touch.
const ACTIVATION_DISTANCE = 4;
const NO_OFFSET = { x: 0, y: 0 };

interface PieceDragOptions {
  piece: number;
  /** The piece's centre and side length in the tray. */
  center: Point;
  size: number;
  board: CellGrid;
  /** Receives the slot under the piece during a drag, and null otherwise. */
  hoveredSlot: SharedValue<number | null>;
  onDragStart: () => void;
  /** Not called for a drop outside the board. */
  onDrop: (slot: number) => void;
}

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

interface PieceDrag {
  /** For the view that stays in the tray and receives the touches, with `containerStyle`. */
  gesture: PanGesture;
  containerStyle: AnimatedViewStyle;
  /** For the child of that view that follows the finger. */
  dragStyle: AnimatedViewStyle;
}

/** Drags a piece on the UI thread. It snaps into its own slot and returns from anywhere else. */
export function usePieceDrag({
  piece,
  center,
  size,
  board,
  hoveredSlot,
  onDragStart,
  onDrop,
}: PieceDragOptions): PieceDrag {
  const offset = useSharedValue(NO_OFFSET);
  /** From 0 at the tray's size to 1 at the slot's size. */
  const scaleProgress = useSharedValue(0);

  // A pan's translation omits the movement before its activation, which a fast drag makes large.
  const touchStart = useSharedValue(NO_OFFSET);
  const getTouchOffset = (event: { absoluteX: number; absoluteY: number }): Point => {
    'worklet';
    return { x: event.absoluteX - touchStart.get().x, y: event.absoluteY - touchStart.get().y };
  };

  const gesture = Gesture.Pan()
    .withTestId(`piece-${piece}`)
    .minDistance(ACTIVATION_DISTANCE)
    .onBegin(({ absoluteX, absoluteY }) => touchStart.set({ x: absoluteX, y: absoluteY }))
    .onStart(() => {
      scaleProgress.set(withTiming(1, SNAP_TIMING));
      scheduleOnRN(onDragStart);
    })
    .onUpdate((event) => {
      const { x, y } = getTouchOffset(event);
      offset.set({ x, y });
      hoveredSlot.set(findSlot(board, { x: center.x + x, y: center.y + y }));
    })
    .onEnd((event, isReleased) => {
      const { x, y } = getTouchOffset(event);
      const slot = isReleased ? findSlot(board, { x: center.x + x, y: center.y + y }) : null;
      hoveredSlot.set(null);
      if (slot === piece) {
        const target = getCellCenter(board, slot);
        const targetOffset = { x: target.x - center.x, y: target.y - center.y };
        offset.set(withTiming(targetOffset, SNAP_TIMING, () => scheduleOnRN(onDrop, slot)));
        return;
      }
      offset.set(withTiming(NO_OFFSET, RETURN_TIMING));
      scaleProgress.set(withTiming(0, RETURN_TIMING));
      if (slot !== null) {
        scheduleOnRN(onDrop, slot);
      }
    });

  const containerStyle = useAnimatedStyle<ViewStyle>(() => ({
    zIndex: scaleProgress.get() > 0 ? 1 : 0,
  }));
  const dragStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: interpolate(scaleProgress.get(), [0, 1], [1, board.cellSize / size]) },
    ],
  }));

  return { gesture, containerStyle, dragStyle };
}
