import { act, renderHook } from '@testing-library/react-native';

import { useTextWindow } from './useTextWindow';

const ANCHOR_INDEX = 50;
const ROW_HEIGHT = 100;
const EARLIER_HEIGHT = ANCHOR_INDEX * ROW_HEIGHT;
const PORTRAIT_WIDTH = 390;
const LANDSCAPE_WIDTH = 640;

function buildLayoutEvent(layout) {
  return { nativeEvent: { layout } };
}

/** A window whose earlier rows are not mounted yet. */
function renderWindow() {
  const callbacks = { onPositionChange: jest.fn(), onWidthChange: jest.fn() };
  const { result } = renderHook(() =>
    useTextWindow({ rowCount: 100, initialIndex: ANCHOR_INDEX, ...callbacks }),
  );
  function layOutLaterBlock(layout) {
    act(() => result.current.onLaterBlockLayout(buildLayoutEvent(layout)));
  }
  function scrollTo(y, width = PORTRAIT_WIDTH) {
    const nativeEvent = { contentOffset: { y }, layoutMeasurement: { width, height: 750 } };
    act(() => result.current.onScroll({ nativeEvent }));
  }
  layOutLaterBlock({ width: PORTRAIT_WIDTH, height: 1000 });
  return { textWindow: result.current, layOutLaterBlock, scrollTo, ...callbacks };
}

/** A window whose earlier rows are mounted but have not reported their layout. */
function renderPrependedWindow() {
  const rendered = renderWindow();
  rendered.layOutLaterBlock({ width: PORTRAIT_WIDTH, height: 10_000 });
  return rendered;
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

test('stays on the anchor during a bounce at the top', () => {
  const { scrollTo, onPositionChange } = renderWindow();

  scrollTo(-60);

  expect(onPositionChange).toHaveBeenLastCalledWith(ANCHOR_INDEX, false);
});

test('reports no position for a scroll event at another width', () => {
  const { scrollTo, onPositionChange } = renderWindow();

  scrollTo(500, LANDSCAPE_WIDTH);

  expect(onPositionChange).not.toHaveBeenCalled();
});

test('requests a remount when the width changes', () => {
  const { layOutLaterBlock, onWidthChange } = renderWindow();

  layOutLaterBlock({ width: LANDSCAPE_WIDTH, height: 500 });

  expect(onWidthChange).toHaveBeenCalledTimes(1);
});
