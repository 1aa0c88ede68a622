import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

// The sizes that test/setup.ts gives to FlashList.
const ROW_HEIGHT = 80;
const VIEWPORT = { width: 390, height: 844 };

// Longer than the reader's minimumViewTime and FlashList's initial scroll.
const SETTLE_DURATION_MS = 300;

export async function scrollToParagraph(paragraphIndex) {
  await advanceTime(SETTLE_DURATION_MS);
  fireEvent.scroll(screen.getByTestId('prayer-text'), {
    nativeEvent: {
      contentOffset: { x: 0, y: paragraphIndex * ROW_HEIGHT },
      contentSize: { width: VIEWPORT.width, height: 100_000 },
      layoutMeasurement: VIEWPORT,
    },
  });
  await advanceTime(SETTLE_DURATION_MS);
}

export function listMountedParagraphIds() {
  return screen
    .getAllByTestId(/^paragraph-/)
    .map((row) => row.props.testID.replace('paragraph-', ''));
}
