import { act, renderHook } from '@testing-library/react-native';

import { useTextWindow } from './useTextWindow';

const ANCHOR_INDEX = 50;
const ROW_HEIGHT = 100;
const EARLIER_HEIGHT = ANCHOR_INDEX * ROW_HEIGHT;

function buildLayoutEvent(layout) {
  return { nativeEvent: { layout } };
}

/** A window whose earlier rows are mounted but have not reported their layout. */
function renderPrependedWindow() {
  const onPositionChange = jest.fn();
  const { result } = renderHook(() =>
    useTextWindow(
      { current: null },
      { rowCount: 100, initialIndex: ANCHOR_INDEX, onPositionChange },
    ),
  );
  act(() => result.current.onLaterBlockLayout(buildLayoutEvent({ height: 10_000 })));
  function scrollTo(y) {
    const nativeEvent = { contentOffset: { y }, layoutMeasurement: { height: 750 } };
    act(() => result.current.onScroll({ nativeEvent }));
  }
  return { textWindow: result.current, scrollTo, onPositionChange };
}

test('reports no position before the earlier block is measured', () => {
  const { scrollTo, onPositionChange } = renderPrependedWindow();

  scrollTo(EARLIER_HEIGHT);

  expect(onPositionChange).not.toHaveBeenCalled();
});

test('stays on the anchor while the earlier rows are still being measured', () => {
  const { textWindow, scrollTo, onPositionChange } = renderPrependedWindow();
  textWindow.onEarlierBlockLayout(buildLayoutEvent({ height: EARLIER_HEIGHT }));

  scrollTo(EARLIER_HEIGHT);

  expect(onPositionChange).toHaveBeenLastCalledWith(ANCHOR_INDEX, false);
});

test('reports an earlier row after scrolling back', () => {
  const { textWindow, scrollTo, onPositionChange } = renderPrependedWindow();
  textWindow.onEarlierBlockLayout(buildLayoutEvent({ height: EARLIER_HEIGHT }));
  for (let index = 0; index < ANCHOR_INDEX; index += 1) {
    textWindow.onRowLayout(index, buildLayoutEvent({ y: index * ROW_HEIGHT }));
  }

  scrollTo(20.5 * ROW_HEIGHT);

  expect(onPositionChange).toHaveBeenLastCalledWith(20, false);
});
