import { fireEvent, screen } from 'expo-router/testing-library';

import { SECTION_SUMMARIES } from '@/content/prayers/catalog';
import { advanceTime, press, renderApp } from '@test/renderApp';

const MONDAY_MORNING = '2027-02-01T07:05:00';

async function search(query) {
  await renderApp({ url: '/prayers', now: MONDAY_MORNING });
  fireEvent.changeText(screen.getByLabelText('Search the prayer book'), query);
  await advanceTime();
}

async function bookmarkCreed() {
  const services = await renderApp({ url: '/prayers/morning?prayer=creed', now: MONDAY_MORNING });
  await press('Bookmark The Creed');
  screen.unmount();
  await renderApp({ services, url: '/prayers', now: MONDAY_MORNING });
}

test.each([
  ['/prayers', /^Evening/, 'evening'],
  ['/prayers', /^Before communion/, 'before-communion'],
  ['/prayers', /^For the departed/, 'departed'],
  ['/prayers/canons', /^Akathist/, 'akathist-theotokos'],
])('on %s, %s opens the reader', async (url, buttonName, sectionId) => {
  await renderApp({ url, now: MONDAY_MORNING });

  await press(buttonName);

  expect(
    screen.getByRole('heading', { name: SECTION_SUMMARIES[sectionId].title }),
  ).toBeOnTheScreen();
});

test('a search result opens at the matching paragraph', async () => {
  await search('Tartarus');

  await press(/Seventh prayer/);

  expect(screen.getByTestId('paragraph-prayer-7.11')).toHaveTextContent(/Tartarus/);
});

test('a search without matches says so', async () => {
  await search('xylophone');

  expect(screen.getByText('No prayer has these words')).toBeOnTheScreen();
});

test('clearing the search restores the contents', async () => {
  await search('mercy');

  await press('Clear the search');

  expect(screen.getByRole('heading', { name: 'Daily rule' })).toBeOnTheScreen();
});

test('a bookmark is listed after a restart and opens its prayer', async () => {
  await bookmarkCreed();

  await press(/^The Creed/);

  expect(screen.getByText('8 of 26')).toBeOnTheScreen();
});

test('a removed bookmark leaves the list', async () => {
  await bookmarkCreed();
  await press(/^The Creed/);

  await press('Remove bookmark from The Creed');
  await press('Back');

  expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
});

test('"About this translation" says that the text is model-translated and unreviewed', async () => {
  await renderApp({ url: '/prayers', now: MONDAY_MORNING });

  await press('About this translation');

  expect(screen.getByText(/model-translated from Church Slavonic/)).toBeOnTheScreen();
  expect(screen.getByText('Not yet reviewed by clergy')).toBeOnTheScreen();
});
