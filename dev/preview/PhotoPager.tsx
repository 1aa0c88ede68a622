import { type ReactElement, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { PhotoPagerProps } from '@/lib/services/photoPager';

const ACTIVATION_DISTANCE = 15;
const PAGE_CHANGE_DISTANCE = 60;

/** Pages by dragging with a mouse or a finger. */
export function PreviewPhotoPager({
  ref,
  pageCount,
  initialIndex,
  isSwipeEnabled,
  renderPage,
  onPageChange,
}: PhotoPagerProps): ReactElement {
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [dragOffset, setDragOffset] = useState(0);
  const indexes = [currentIndex - 1, currentIndex, currentIndex + 1].filter(
    (index) => index >= 0 && index < pageCount,
  );

  function showPage(index: number): void {
    if (indexes.includes(index)) {
      setCurrentIndex(index);
      onPageChange(index);
    }
  }
  useImperativeHandle(ref, () => ({ showPage }));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(isSwipeEnabled)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => setDragOffset(translationX))
    .onEnd(({ translationX }) => {
      setDragOffset(0);
      if (Math.abs(translationX) > PAGE_CHANGE_DISTANCE) {
        showPage(currentIndex - Math.sign(translationX));
      }
    });

  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.pager}>
        {indexes.map((index) => (
          <View
            key={index}
            style={[
              styles.page,
              { left: `${(index - currentIndex) * 100}%`, transform: [{ translateX: dragOffset }] },
            ]}
          >
            {renderPage(index)}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', width: '100%', height: '100%' },
});
