import { MIN_TOUCH_SIZE } from '@/constants/layout';

import type { GridSize } from './game';
import type { CellGrid } from './geometry';

/** Between the edge of the board's or the tray's card and its cells. */
export const FRAME_PADDING = 6;
/** The row between the board and the tray. */
export const TRAY_HEADER_HEIGHT = MIN_TOUCH_SIZE;

const MAX_TRAY_CELL_SIZE = 70;
const MIN_TRAY_COLUMN_COUNT = 5;

/** Positions in the play area, which has the board at its top and the tray at its bottom. */
export interface PuzzleLayout {
  board: CellGrid;
  tray: CellGrid;
  /** The number of pieces that the tray shows at once. */
  trayCapacity: number;
  height: number;
}

/**
 * Fits the play area in `width` and `maxHeight`. The board has priority over a second tray row,
 * and the result is taller than `maxHeight` when slots would otherwise be too small to tap.
 */
export function computeLayout(gridSize: GridSize, width: number, maxHeight: number): PuzzleLayout {
  const innerWidth = width - 2 * FRAME_PADDING;
  const trayColumnCount = Math.max(
    MIN_TRAY_COLUMN_COUNT,
    Math.ceil(innerWidth / MAX_TRAY_CELL_SIZE),
  );
  const trayCellSize = innerWidth / trayColumnCount;
  const cellsHeight = maxHeight - TRAY_HEADER_HEIGHT - 4 * FRAME_PADDING;

  const maxBoardSize = Math.min(innerWidth, cellsHeight - trayCellSize);
  const slotSize = Math.max(MIN_TOUCH_SIZE, Math.floor(maxBoardSize / gridSize));
  const boardSize = slotSize * gridSize;
  const trayRowCount = cellsHeight - boardSize >= 2 * trayCellSize ? 2 : 1;
  const trayY = boardSize + 3 * FRAME_PADDING + TRAY_HEADER_HEIGHT;

  return {
    board: {
      origin: { x: (width - boardSize) / 2, y: FRAME_PADDING },
      columnCount: gridSize,
      cellSize: slotSize,
    },
    tray: {
      origin: { x: FRAME_PADDING, y: trayY },
      columnCount: trayColumnCount,
      cellSize: trayCellSize,
    },
    trayCapacity: trayColumnCount * trayRowCount,
    height: trayY + trayRowCount * trayCellSize + FRAME_PADDING,
  };
}
