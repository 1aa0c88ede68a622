import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PhotoPagerProps } from '@/lib/services/photoPager';

// PagerView creates a native view for every child, so it receives only this many pages on each
// side of the centre index. It is remounted around a new centre when it stops on the last of them.
const WINDOW_RADIUS = 50;

export function PhotoPager({
  ref,
  pageCount,
  initialIndex,
  isSwipeEnabled,
  renderPage,
  onPageChange,
}: PhotoPagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [centerIndex, setCenterIndex] = useState(initialIndex);
  const [isIdle, setIsIdle] = useState(true);

  if (isIdle && Math.abs(currentIndex - centerIndex) >= WINDOW_RADIUS) {
    setCenterIndex(currentIndex);
  }
  const firstIndex = Math.max(0, centerIndex - WINDOW_RADIUS);
  const endIndex = Math.min(pageCount, centerIndex + WINDOW_RADIUS + 1);
  const indexes = Array.from({ length: endIndex - firstIndex }, (_, offset) => firstIndex + offset);

  useImperativeHandle(ref, () => ({
    showPage: (index) => pagerRef.current?.setPageWithoutAnimation(index - firstIndex),
  }));

  return (
    <PagerView
      key={centerIndex}
      ref={pagerRef}
      initialPage={centerIndex - firstIndex}
      scrollEnabled={isSwipeEnabled}
      overdrag
      onPageScrollStateChanged={(event) => setIsIdle(event.nativeEvent.pageScrollState === 'idle')}
      onPageSelected={(event) => {
        const index = firstIndex + event.nativeEvent.position;
        setCurrentIndex(index);
        onPageChange(index);
      }}
      style={styles.pager}
    >
      {indexes.map((index) => (
        <View key={index} collapsable={false}>
          {Math.abs(index - currentIndex) <= 1 && renderPage(index)}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
