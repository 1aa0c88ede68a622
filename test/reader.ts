import { fireEvent, screen, within } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

const ROW_HEIGHT = 80;
const VIEWPORT = { width: 390, height: 750 };

function reportLayout(element, y, height) {
  fireEvent(element, 'layout', {
    nativeEvent: { layout: { x: 0, y, width: VIEWPORT.width, height } },
  });
}

/** Nothing is laid out in Jest, so this reports ROW_HEIGHT for each mounted paragraph. */
export function layOutParagraphs() {
  for (const blockId of ['earlier-paragraphs', 'later-paragraphs']) {
    const block = screen.getByTestId(blockId);
    const rows = within(block).queryAllByTestId(/^paragraph-/);
    rows.forEach((row, index) => reportLayout(row, index * ROW_HEIGHT, ROW_HEIGHT));
    reportLayout(block, 0, rows.length * ROW_HEIGHT);
  }
}

export function listMountedParagraphIds() {
  return screen
    .getAllByTestId(/^paragraph-/)
    .map((row) => row.props.testID.replace('paragraph-', ''));
}

/** Scrolls a reader that opened at the top until `paragraphIndex` is the first on screen. */
export async function scrollToParagraph(paragraphIndex) {
  let reachedIndex;
  do {
    reachedIndex = Math.min(paragraphIndex, listMountedParagraphIds().length - 1);
    layOutParagraphs();
    fireEvent.scroll(screen.getByTestId('prayer-text'), {
      nativeEvent: {
        contentOffset: { x: 0, y: reachedIndex * ROW_HEIGHT },
        layoutMeasurement: VIEWPORT,
      },
    });
    await advanceTime();
  } while (reachedIndex < paragraphIndex);
}
