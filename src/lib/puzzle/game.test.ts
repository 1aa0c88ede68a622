import fc from 'fast-check';

import {
  createGame,
  getElapsedMs,
  GRID_SIZES,
  isGameComplete,
  listSlots,
  movePiece,
  parseGridSize,
  pauseGame,
  resumeGame,
  rotateTray,
} from './game';

function buildGame(tray) {
  return { ...createGame(3, 0), tray };
}

test.each(GRID_SIZES)('deals every piece of grid size %i once', (gridSize) => {
  expect(createGame(gridSize, 0).tray.sort((a, b) => a - b)).toEqual(listSlots(gridSize));
});

test('fills the gap of a placed piece with the last piece of the tray', () => {
  expect(movePiece(buildGame([4, 7, 1, 2]), 7, 7, 0).tray).toEqual([4, 2, 1]);
});

test('ignores a piece that is already on the board', () => {
  const game = buildGame([4, 7]);

  expect(movePiece(game, 3, 3, 0)).toBe(game);
});

test('keeps exactly the unplaced pieces in the tray after any moves', () => {
  const index = fc.integer({ min: 0, max: 8 });
  const property = fc.property(fc.array(fc.tuple(index, index), { size: 'large' }), (moves) => {
    const game = moves.reduce(
      (current, [piece, slot]) => rotateTray(movePiece(current, piece, slot, 0), 5),
      buildGame(listSlots(3)),
    );

    const expected = listSlots(3).filter(
      (piece) => !moves.some((move) => move.every((value) => value === piece)),
    );
    expect([...game.tray].sort()).toEqual(expected);
  });

  fc.assert(property, { seed: 1 });
});

test('stops the timer with the last piece', () => {
  const game = movePiece(buildGame([4]), 4, 4, 5000);

  expect(isGameComplete(game)).toBe(true);
  expect(getElapsedMs(resumeGame(game, 6000), 9000)).toBe(5000);
});

test('excludes the time between a pause and a resume', () => {
  const game = resumeGame(pauseGame(createGame(3, 1000), 3000), 60_000);

  expect(getElapsedMs(game, 61_000)).toBe(3000);
});

test.each([
  ['5', 5],
  ['9', 3],
  [undefined, 3],
])('parses the grid parameter %s as %i', (text, expected) => {
  expect(parseGridSize(text)).toBe(expected);
});
