import { MIN_TOUCH_SIZE } from '@/constants/layout';

import { GRID_SIZES, listSlots } from './game';
import { findSlot, getCellCenter } from './geometry';
import { computeLayout } from './layout';

describe.each([
  { width: 288, maxHeight: 380 },
  { width: 358, maxHeight: 513 },
  { width: 688, maxHeight: 380 },
  { width: 688, maxHeight: 900 },
])('a play area of $width x $maxHeight', ({ width, maxHeight }) => {
  test.each(GRID_SIZES)('has slots large enough to tap at grid size %i', (gridSize) => {
    const { board } = computeLayout(gridSize, width, maxHeight);

    expect(board.cellSize).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE);
  });

  test.each(GRID_SIZES)('fits the board and the tray at grid size %i', (gridSize) => {
    expect(computeLayout(gridSize, width, maxHeight).height).toBeLessThanOrEqual(maxHeight);
  });
});

test('finds each slot at its own centre', () => {
  const { board } = computeLayout(4, 358, 600);

  const slots = listSlots(4).map((slot) => findSlot(board, getCellCenter(board, slot)));

  expect(slots).toEqual(listSlots(4));
});

test.each([
  { x: 9, y: 50 },
  { x: 310, y: 50 },
  { x: 50, y: 9 },
  { x: 50, y: 310 },
])('finds no slot at ($x, $y), outside the board', (point) => {
  const board = { origin: { x: 10, y: 10 }, columnCount: 3, cellSize: 100 };

  expect(findSlot(board, point)).toBeNull();
});
