import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { spacing } from '@/constants/layout';

interface ScrollToBlock {
  scrollProps: { ref: RefObject<ScrollView | null>; onLayout: (event: LayoutChangeEvent) => void };
  /** For the block, which must be a direct child of the scroll view. */
  onBlockLayout: (event: LayoutChangeEvent) => void;
  /** Aligns the block's bottom edge with the viewport's, now and after the block's next layout. */
  scrollToBlock: () => void;
}

export function useScrollToBlock(): ScrollToBlock {
  const scrollRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);
  const blockBottomRef = useRef(0);
  const isScrollPendingRef = useRef(false);

  function alignBlock(): void {
    const y = blockBottomRef.current + spacing.md - viewportHeightRef.current;
    scrollRef.current?.scrollTo({ y: Math.max(0, y) });
  }

  return {
    scrollProps: {
      ref: scrollRef,
      onLayout({ nativeEvent }) {
        viewportHeightRef.current = nativeEvent.layout.height;
      },
    },
    onBlockLayout({ nativeEvent: { layout } }) {
      blockBottomRef.current = layout.y + layout.height;
      if (isScrollPendingRef.current) {
        isScrollPendingRef.current = false;
        alignBlock();
      }
    },
    scrollToBlock() {
      isScrollPendingRef.current = true;
      alignBlock();
    },
  };
}
