import { impactAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PUZZLE_DRAWINGS } from '@/content/puzzle/drawings';
import { getCellCenter } from '@/lib/puzzle/geometry';
import { computeLayout } from '@/lib/puzzle/layout';
import { changeAppState } from '@test/appState';
import { createFakeServices } from '@test/fakes/services';
import { placeNextPiece, solvePuzzle } from '@test/puzzle';
import { advanceTime, press, renderApp } from '@test/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const GAME_URL = '/puzzle/drawing-whole-view?grid=3';
const FIRST_PIECE = /^Piece from row 1, column 1/;
// The play area of the 390 x 844 test window.
const { board, tray } = computeLayout(3, 358, 594);

/** Drags piece 0 from the tray to `target`, a point of the play area. */
async function dragFirstPiece(target, finalState = State.END) {
  const trayIndex = screen
    .getAllByRole('button', { name: /^Piece from/ })
    .indexOf(screen.getByRole('button', { name: FIRST_PIECE }));
  const start = getCellCenter(tray, trayIndex);
  const startEvent = { absoluteX: start.x, absoluteY: start.y };
  const targetEvent = { absoluteX: target.x, absoluteY: target.y };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('piece-0'), [
      { state: State.BEGAN, ...startEvent },
      { state: State.ACTIVE, ...startEvent },
      { state: State.ACTIVE, ...targetEvent },
      { state: finalState, ...targetEvent },
    ]),
  );
  await advanceTime(300);
}

describe('dragging', () => {
  test('places a piece that is dropped on its slot', async () => {
    await renderApp({ url: GAME_URL });

    await dragFirstPiece(getCellCenter(board, 0));

    expect(screen.getByText('Pieces · 8 left')).toBeOnTheScreen();
  });

  test('plays a haptic when a piece snaps', async () => {
    await renderApp({ url: GAME_URL });
    jest.mocked(impactAsync).mockClear();

    await dragFirstPiece(getCellCenter(board, 0));

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('counts a move and keeps a piece that is dropped on another slot', async () => {
    await renderApp({ url: GAME_URL });

    await dragFirstPiece(getCellCenter(board, 4));

    expect(screen.getByLabelText('Moves 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: FIRST_PIECE })).toBeOnTheScreen();
  });

  test('counts no move for a drop outside the board', async () => {
    await renderApp({ url: GAME_URL });

    await dragFirstPiece(tray.origin);

    expect(screen.getByLabelText('Moves 0')).toBeOnTheScreen();
  });

  test('counts no move for a drag that the system cancels', async () => {
    await renderApp({ url: GAME_URL });

    await dragFirstPiece(getCellCenter(board, 0), State.CANCELLED);

    expect(screen.getByLabelText('Moves 0')).toBeOnTheScreen();
  });
});

describe('tapping', () => {
  test('asks for a piece when a slot is tapped first', async () => {
    await renderApp({ url: GAME_URL });

    await press('Slot in row 1, column 1');

    expect(screen.getByText('Choose a piece first.')).toBeOnTheScreen();
  });

  test('says so when the selected piece belongs in another slot', async () => {
    await renderApp({ url: GAME_URL });
    await press(FIRST_PIECE);

    await press('Slot in row 2, column 2');

    expect(screen.getByText('That piece belongs somewhere else.')).toBeOnTheScreen();
  });

  test('reaches all 25 pieces through More', async () => {
    await renderApp({ url: '/puzzle/drawing-whole-view?grid=5' });
    const labels = new Set();

    for (let pageIndex = 0; pageIndex < 3; pageIndex += 1) {
      const pieces = screen.getAllByRole('button', { name: /^Piece from/ });
      pieces.forEach((piece) => labels.add(piece.props.accessibilityLabel));
      await press('More pieces');
    }

    expect(labels.size).toBe(25);
  });
});

describe('the timer', () => {
  test('excludes the time spent in the background', async () => {
    await renderApp({ url: GAME_URL });
    await advanceTime(3000);

    await changeAppState('background');
    await advanceTime(10_000);
    await changeAppState('active');
    await press('Continue');
    await advanceTime(2300);

    expect(screen.getByLabelText('Time 0:05')).toBeOnTheScreen();
  });

  test('stops while another screen covers the game', async () => {
    await renderApp({ url: GAME_URL });
    await advanceTime(3000);

    await act(async () => router.push('/galleries'));
    await advanceTime(10_000);
    await press('Back');

    expect(screen.getByLabelText('Time 0:03')).toBeOnTheScreen();
  });

  test('ignores a change of the system clock', async () => {
    await renderApp({ url: GAME_URL });

    jest.setSystemTime(Date.now() + 3_600_000);
    await advanceTime(2300);

    expect(screen.getByLabelText('Time 0:02')).toBeOnTheScreen();
  });
});

describe('leaving a game with placed pieces', () => {
  test('keeps the pieces after Back and Stay', async () => {
    await renderApp({ url: '/puzzle' });
    await press('Start');
    await placeNextPiece();

    await press('Back');
    await press('Stay');

    expect(screen.getByText('Pieces · 8 left')).toBeOnTheScreen();
  });

  test('returns to the picker after Back and Leave', async () => {
    await renderApp({ url: '/puzzle' });
    await press('Start');
    await placeNextPiece();

    await press('Back');
    await press('Leave');

    expect(screen).toHavePathname('/puzzle');
  });

  test('empties the board after a confirmed restart', async () => {
    await renderApp({ url: GAME_URL });
    await placeNextPiece();

    await press('Start again');
    await press('Restart');

    expect(screen.getByText('Pieces · 9 left')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  test('keeps the earlier record after a slower game', async () => {
    await renderApp({ url: GAME_URL });
    await advanceTime(2000);
    await solvePuzzle();
    await press('Play again');
    await advanceTime(5000);

    await solvePuzzle();

    expect(screen.getByLabelText('Best 0:02')).toBeOnTheScreen();
    expect(screen.queryByText(/^New best/)).not.toBeOnTheScreen();
  });

  test('starts the following picture at the same size', async () => {
    await renderApp({ url: GAME_URL });
    await solvePuzzle();

    await press('Next picture');

    expect(screen.getByRole('heading', { name: /^Bell tower · 3\s×\s3/ })).toBeOnTheScreen();
  });

  test('limits the caption to 150% of its size', async () => {
    await renderApp({ url: GAME_URL });

    await solvePuzzle();

    expect(screen.getByText(PUZZLE_DRAWINGS[0].caption)).toHaveProp('maxFontSizeMultiplier', 1.5);
  });

  test('reports a record that could not be saved', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = await renderApp({ url: GAME_URL });
    jest.spyOn(services.database, 'runAsync').mockRejectedValue(new Error('disk is full'));

    await solvePuzzle();

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});

test('does not offer a feed photo whose download failed', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await createFakeServices();
  services.fileStore.downloadFile.mockRejectedValue(new Error('status 404'));

  await renderApp({ url: '/puzzle', services });

  expect(screen.getByRole('radio', { name: 'Whole view' })).toBeChecked();
  consoleError.mockRestore();
});

test('shows a message for an unknown picture', async () => {
  await renderApp({ url: '/puzzle/removed?grid=3' });

  expect(screen.getByText('This picture is not here')).toBeOnTheScreen();
});
