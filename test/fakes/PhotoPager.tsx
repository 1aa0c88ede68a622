import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Renders the current page. `fireEvent(pager, 'swipe', index)` moves to another one. */
export function FakePhotoPager({ ref, initialIndex, isSwipeEnabled, renderPage, onPageChange }) {
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  function showPage(index) {
    setCurrentIndex(index);
    onPageChange(index);
  }
  useImperativeHandle(ref, () => ({ showPage }));

  return (
    <View testID="photo-pager" onSwipe={(index) => isSwipeEnabled && showPage(index)}>
      {renderPage(currentIndex)}
    </View>
  );
}
