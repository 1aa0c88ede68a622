export const GRID_SIZES = [3, 4, 5] as const;
export type GridSize = (typeof GRID_SIZES)[number];

/** Slots are indexed row by row, and a piece has the index of the slot that it belongs in. */
export interface Game {
  /** The pieces that are not on the board, in display order. */
  tray: number[];
  moveCount: number;
  /** The playing time before `resumedAtMs`. */
  elapsedMs: number;
  /** Null while the game is paused or complete. */
  resumedAtMs: number | null;
}

export function parseGridSize(text: string | undefined): GridSize {
  return GRID_SIZES.find((gridSize) => String(gridSize) === text) ?? GRID_SIZES[0];
}

export function formatGridSize(gridSize: GridSize): string {
  return `${gridSize} × ${gridSize}`;
}

export function listSlots(gridSize: GridSize): number[] {
  return Array.from({ length: gridSize * gridSize }, (_, index) => index);
}

export function createGame(gridSize: GridSize, nowMs: number): Game {
  const tray = listSlots(gridSize)
    .map((piece) => ({ piece, sortKey: Math.random() }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ piece }) => piece);
  return { tray, moveCount: 0, elapsedMs: 0, resumedAtMs: nowMs };
}

export function isGameComplete(game: Game): boolean {
  return game.tray.length === 0;
}

export function getElapsedMs({ elapsedMs, resumedAtMs }: Game, nowMs: number): number {
  return elapsedMs + (resumedAtMs === null ? 0 : Math.max(0, nowMs - resumedAtMs));
}

export function pauseGame(game: Game, nowMs: number): Game {
  return { ...game, elapsedMs: getElapsedMs(game, nowMs), resumedAtMs: null };
}

export function resumeGame(game: Game, nowMs: number): Game {
  return isGameComplete(game) ? game : { ...game, resumedAtMs: game.resumedAtMs ?? nowMs };
}

/** Counts a move. The piece leaves the tray only when `slot` is its own. */
export function movePiece(game: Game, piece: number, slot: number, nowMs: number): Game {
  const lastPiece = game.tray.at(-1);
  if (lastPiece === undefined || !game.tray.includes(piece)) {
    return game;
  }
  const moveCount = game.moveCount + 1;
  if (piece !== slot) {
    return { ...game, moveCount };
  }
  // The last piece fills the gap, so that the others stay where the player saw them.
  const tray = game.tray.slice(0, -1).map((other) => (other === piece ? lastPiece : other));
  const nextGame = { ...game, tray, moveCount };
  return isGameComplete(nextGame) ? pauseGame(nextGame, nowMs) : nextGame;
}

/** Moves the first `count` pieces to the end of the tray. */
export function rotateTray(game: Game, count: number): Game {
  return { ...game, tray: [...game.tray.slice(count), ...game.tray.slice(0, count)] };
}
