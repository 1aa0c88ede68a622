import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { fireEvent, screen, within } from 'expo-router/testing-library';

import { buildSection, findParagraphIndex } from '@/lib/prayers/sections';
import { createServicesWithNames } from '@test/builders/commemoration';
import { createFakeServices } from '@test/fakes/services';
import { expectLoggedErrors } from '@test/loggedErrors';
import { layOutParagraphs, listMountedParagraphIds, scrollToParagraph } from '@test/reader';
import { advanceTime, press, renderApp } from '@test/renderApp';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const MONDAY_MORNING = '2027-02-01T07:05:00';
const BRIGHT_MONDAY_MORNING = '2027-05-03T07:05:00';

const morning = buildSection('morning', '2027-02-01');
const SEVENTH_PRAYER_INDEX = findParagraphIndex(morning, 'prayer-7');
const SEVENTH_PRAYER_PROGRESS = '15 of 26';

async function openAtSeventhPrayer(now = MONDAY_MORNING) {
  const services = await renderApp({ url: '/prayers/morning', now });
  await scrollToParagraph(SEVENTH_PRAYER_INDEX);
  return services;
}

async function restartApp(options) {
  screen.unmount();
  await renderApp(options);
}

describe('position', () => {
  test('the progress follows the first paragraph on screen', async () => {
    await openAtSeventhPrayer();

    expect(screen.getByText(SEVENTH_PRAYER_PROGRESS)).toBeOnTheScreen();
  });

  test('is kept after a restart', async () => {
    const services = await openAtSeventhPrayer();

    await restartApp({ services, url: '/prayers/morning', now: '2027-02-01T07:30:00' });

    expect(listMountedParagraphIds()[0]).toBe('prayer-7.0');
  });

  test('is kept when the text size changes', async () => {
    await openAtSeventhPrayer();

    await press('Text');
    await press('Larger text');
    await press('Close');

    expect(listMountedParagraphIds()[0]).toBe('prayer-7.0');
  });

  test('ignores a scroll event from a view without a size', async () => {
    await openAtSeventhPrayer();

    fireEvent.scroll(screen.getByTestId('prayer-text'), {
      nativeEvent: { contentOffset: { x: 0, y: 0 }, layoutMeasurement: { width: 0, height: 0 } },
    });

    expect(screen.getByText(SEVENTH_PRAYER_PROGRESS)).toBeOnTheScreen();
  });

  test('is kept past midnight', async () => {
    const services = await openAtSeventhPrayer('2027-02-01T23:55:00');

    await restartApp({ services, url: '/prayers/morning', now: '2027-02-02T00:10:00' });

    expect(screen.getByText(SEVENTH_PRAYER_PROGRESS)).toBeOnTheScreen();
  });

  test('is at the start on the next day', async () => {
    const services = await openAtSeventhPrayer();

    await restartApp({ services, url: '/prayers/morning', now: '2027-02-02T07:05:00' });

    expect(screen.getByText('1 of 26')).toBeOnTheScreen();
  });

  test('returns to the start when the reader was left open overnight', async () => {
    await openAtSeventhPrayer();

    jest.setSystemTime(new Date('2027-02-02T07:05:00'));
    await advanceTime(15_000);

    expect(screen.getByText('1 of 26')).toBeOnTheScreen();
  });

  test('is not changed by opening a link to another prayer', async () => {
    const services = await openAtSeventhPrayer();

    await restartApp({ services, url: '/prayers/morning?prayer=creed', now: MONDAY_MORNING });
    await restartApp({ services, url: '/prayers/morning', now: MONDAY_MORNING });

    expect(screen.getByText(SEVENTH_PRAYER_PROGRESS)).toBeOnTheScreen();
  });

  test('is resumed from the card on Home', async () => {
    const services = await openAtSeventhPrayer();
    await restartApp({ services, now: MONDAY_MORNING });

    await press('Continue');

    expect(listMountedParagraphIds()[0]).toBe('prayer-7.0');
  });

  test('Home says "Read today" once the end was on screen', async () => {
    await openAtSeventhPrayer();
    await scrollToParagraph(morning.paragraphs.length - 1);

    await press('Finish');

    expect(screen.getByText('Read today')).toBeOnTheScreen();
  });
});

test('the contents sheet jumps to a prayer', async () => {
  await renderApp({ url: '/prayers/morning', now: MONDAY_MORNING });

  await press('Contents');
  await press(/^The Creed/);

  expect(listMountedParagraphIds()[0]).toBe('creed.0');
});

test('mounts only the first screens of the longest section', async () => {
  await renderApp({ url: '/prayers/before-communion', now: MONDAY_MORNING });

  expect(listMountedParagraphIds().length).toBeLessThan(30);
});

test('mounts the earlier text after the text that a link opens', async () => {
  await renderApp({ url: '/prayers/evening?prayer=before-sleep', now: MONDAY_MORNING });

  layOutParagraphs();

  expect(listMountedParagraphIds()[0]).toBe('opening.0');
});

test('holds a wake lock while the reader is open', async () => {
  jest.clearAllMocks();

  await renderApp({ url: '/prayers/evening', now: MONDAY_MORNING });

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('releases the wake lock on leaving the reader', async () => {
  await renderApp({ url: '/prayers/evening', now: MONDAY_MORNING });
  const [tag] = activateKeepAwakeAsync.mock.lastCall;

  await press('Back');

  expect(deactivateKeepAwake).toHaveBeenLastCalledWith(tag);
});

test('shows "(names)" while the commemoration list is empty', async () => {
  await renderApp({ url: '/prayers/morning?prayer=for-the-living', now: MONDAY_MORNING });

  expect(screen.getByTestId('paragraph-for-the-living.1')).toHaveTextContent(/\(names\)/);
});

test.each([
  ['for-the-living', 'Anna', 'Peter'],
  ['commemoration-of-the-living', 'Anna', 'Peter'],
  ['for-the-departed', 'Peter', 'Anna'],
  ['commemoration-of-the-departed', 'Peter', 'Anna'],
])('%s names %s and not %s', async (prayerId, expectedName, otherName) => {
  const services = await createServicesWithNames([
    { list: 'living', name: 'Anna' },
    { list: 'departed', name: 'Peter' },
  ]);

  await renderApp({ services, url: `/prayers/morning?prayer=${prayerId}`, now: MONDAY_MORNING });

  const rows = screen.getAllByTestId(new RegExp(`^paragraph-${prayerId}\\.`));
  expect(rows.some((row) => within(row).queryByText(expectedName))).toBe(true);
  expect(rows.some((row) => within(row).queryByText(otherName))).toBe(false);
});

test('the prayers open when the saved positions cannot be read', async () => {
  expectLoggedErrors('Query readingPositions');
  const services = await createFakeServices();
  await services.database.runAsync('DROP TABLE reading_positions', []);

  await renderApp({ services, url: '/prayers/morning', now: MONDAY_MORNING });

  expect(screen.getByRole('heading', { name: 'Opening prayers' })).toBeOnTheScreen();
});

describe('during Bright Week', () => {
  test('the morning prayers are the Paschal Hours, with a notice', async () => {
    await renderApp({ url: '/prayers/morning', now: BRIGHT_MONDAY_MORNING });

    expect(screen.getByRole('heading', { name: 'Paschal Hours' })).toBeOnTheScreen();
    expect(screen.getByText(/In Bright Week the Paschal Hours/)).toBeOnTheScreen();
  });

  test('the notice leads to the usual text', async () => {
    await renderApp({ url: '/prayers/morning', now: BRIGHT_MONDAY_MORNING });

    await press('Read the usual text instead');

    expect(screen.getByRole('heading', { name: 'Morning prayers' })).toBeOnTheScreen();
  });

  test('a link to a prayer opens that prayer', async () => {
    await renderApp({ url: '/prayers/morning?prayer=creed', now: BRIGHT_MONDAY_MORNING });

    expect(screen.getByRole('heading', { name: 'The Creed' })).toBeOnTheScreen();
  });
});

test.each(['/prayers/matins', '/prayers/constructor', '/prayers/morning?prayer=prayer-99'])(
  '%s shows the not-found screen',
  async (url) => {
    await renderApp({ url, now: MONDAY_MORNING });

    expect(screen.getByText('This prayer is not in the prayer book')).toBeOnTheScreen();
  },
);

test('the not-found screen leads back to Home', async () => {
  await renderApp({ url: '/prayers/matins', now: MONDAY_MORNING });

  await press('Go back');

  expect(screen).toHavePathname('/');
});
