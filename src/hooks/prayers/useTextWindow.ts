import { startTransition, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  useWindowDimensions,
} from 'react-native';

const ROWS_PER_BATCH = 10;
const SCREENS_MOUNTED_AHEAD = 3;

/** A row that shows less than this at the top of the screen is not the first visible row. */
const MIN_VISIBLE_HEIGHT = 16;

export interface TextWindowOptions {
  rowCount: number;
  /** The row to show at the top. Read on mount only. */
  initialIndex: number;
  onPositionChange: (firstVisibleIndex: number, isLastRowVisible: boolean) => void;
  /** The width changed, which invalidates every offset: the caller must remount. */
  onWidthChange: () => void;
}

interface TextWindow {
  /** The earlier block holds rows [startIndex, anchorIndex); the later, [anchorIndex, endIndex). */
  startIndex: number;
  anchorIndex: number;
  endIndex: number;
  onRowLayout: (index: number, event: LayoutChangeEvent) => void;
  onEarlierBlockLayout: (event: LayoutChangeEvent) => void;
  onLaterBlockLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/**
 * Mounts a long text progressively: the rows from `initialIndex` first, then the earlier ones, then
 * more as the user scrolls. A virtualized list cannot open at a given row, because it estimates the
 * heights of unmounted rows and paragraphs vary too much; here every offset is measured. The
 * offsets are valid for one layout, so the caller remounts when the text reflows. The ScrollView
 * needs `maintainVisibleContentPosition`.
 */
export function useTextWindow({
  rowCount,
  initialIndex,
  onPositionChange,
  onWidthChange,
}: TextWindowOptions): TextWindow {
  const windowHeight = useWindowDimensions().height;
  const [anchorIndex] = useState(initialIndex);
  const [startIndex, setStartIndex] = useState(anchorIndex);
  const [endIndex, setEndIndex] = useState(Math.min(rowCount, anchorIndex + ROWS_PER_BATCH));
  /** Each mounted row's offset within its block. */
  const rowOffsets = useRef(new Map<number, number>());
  const earlierHeight = useRef(0);
  const laterHeight = useRef(0);
  const scrollOffset = useRef(0);
  const measuredWidth = useRef(0);

  function isMeasuredWidth(width: number): boolean {
    // Layout and scroll events round a width differently.
    return Math.abs(width - measuredWidth.current) <= 1;
  }

  function isRowAbove(index: number, offset: number): boolean {
    const blockOffset = index < anchorIndex ? 0 : earlierHeight.current;
    return blockOffset + (rowOffsets.current.get(index) ?? Infinity) <= offset;
  }

  function findRowAt(offset: number): number {
    // Only the block at `offset` is scanned: rows just prepended may not be measured yet.
    let index = offset < earlierHeight.current ? 0 : anchorIndex;
    while (isRowAbove(index + 1, offset)) index += 1;
    return index;
  }

  function mountMoreRows(): void {
    const heightAhead = earlierHeight.current + laterHeight.current - scrollOffset.current;
    if (endIndex < rowCount && heightAhead < windowHeight * SCREENS_MOUNTED_AHEAD) {
      startTransition(() => setEndIndex(Math.min(rowCount, endIndex + ROWS_PER_BATCH)));
    } else if (startIndex > 0) {
      startTransition(() => setStartIndex(0));
    }
  }

  return {
    startIndex,
    anchorIndex,
    endIndex,
    onRowLayout(index, { nativeEvent }) {
      rowOffsets.current.set(index, nativeEvent.layout.y);
    },
    onEarlierBlockLayout({ nativeEvent }) {
      earlierHeight.current = nativeEvent.layout.height;
    },
    onLaterBlockLayout({ nativeEvent: { layout } }) {
      measuredWidth.current ||= layout.width;
      laterHeight.current = layout.height;
      if (isMeasuredWidth(layout.width)) mountMoreRows();
      else onWidthChange();
    },
    onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
      // On rotation the native view reflows and scrolls before the caller can remount it.
      if (!isMeasuredWidth(layoutMeasurement.width)) return;
      // iOS reports a negative offset while it bounces at the top.
      const offset = Math.max(0, contentOffset.y);
      scrollOffset.current = offset;
      // The scroll event that prepending causes can arrive before the block's layout event.
      if (startIndex < anchorIndex && earlierHeight.current === 0) return;
      onPositionChange(
        findRowAt(offset + MIN_VISIBLE_HEIGHT),
        isRowAbove(rowCount - 1, offset + layoutMeasurement.height),
      );
      mountMoreRows();
    },
  };
}
