import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

/** Places the first piece of the tray by tapping it and then its slot. */
export async function placeNextPiece() {
  const [piece] = screen.getAllByLabelText(/^Piece from/);
  const slotLabel = piece.props.accessibilityLabel.replace('Piece from', 'Slot in');
  fireEvent.press(piece);
  fireEvent.press(screen.getByLabelText(slotLabel));
  await advanceTime();
}

export async function solvePuzzle() {
  while (screen.queryAllByLabelText(/^Piece from/).length > 0) {
    await placeNextPiece();
  }
}
