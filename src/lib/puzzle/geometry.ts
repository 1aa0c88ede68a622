export interface Point {
  x: number;
  y: number;
}

/** Square cells indexed row by row. Every `Point` is relative to the same ancestor view. */
export interface CellGrid {
  origin: Point;
  columnCount: number;
  /** The distance between the origins of neighbouring cells. */
  cellSize: number;
}

export function getCellOrigin({ origin, columnCount, cellSize }: CellGrid, index: number): Point {
  'worklet';
  return {
    x: origin.x + (index % columnCount) * cellSize,
    y: origin.y + Math.floor(index / columnCount) * cellSize,
  };
}

export function getCellCenter(grid: CellGrid, index: number): Point {
  'worklet';
  const { x, y } = getCellOrigin(grid, index);
  return { x: x + grid.cellSize / 2, y: y + grid.cellSize / 2 };
}

/** The slot of the square `board` that contains `point`, or null outside the board. */
export function findSlot({ origin, columnCount, cellSize }: CellGrid, point: Point): number | null {
  'worklet';
  const column = Math.floor((point.x - origin.x) / cellSize);
  const row = Math.floor((point.y - origin.y) / cellSize);
  const isInside = Math.min(row, column) >= 0 && Math.max(row, column) < columnCount;
  return isInside ? row * columnCount + column : null;
}

/** "row 2, column 3". */
export function describeSlot(slot: number, columnCount: number): string {
  return `row ${Math.floor(slot / columnCount) + 1}, column ${(slot % columnCount) + 1}`;
}
