import { overrideFeed, press, setOnline } from '../support/app';
import { API_URL } from '../support/environment';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('listen', async (page, capture) => {
  await page.goto('/listen');
  await page.getByText('Audio prayer book').waitFor();
  await capture('listen-prayers');

  await page.route(`${API_URL}/media/choir-it-is-truly-meet.mp3`, (route) => route.abort());
  // The request is never answered, so the download stays in progress.
  await page.route(`${API_URL}/media/choir-great-doxology.mp3`, () => undefined);
  await press(page, 'Choir', 'tab');
  await press(page, /^Download all/);
  await page.getByText('2 of 5 saved').waitFor();
  await press(page, 'Play all');
  await capture('listen-choir');

  await press(page, /^Delete O Gladsome Light/);
  await capture('listen-delete');
  await press(page, 'Keep');

  await press(page, /^Open the player/);
  await press(page, 'Forward 15 seconds');
  await press(page, 'Pause');
  await capture('listen-player');

  await press(page, 'Playlist');
  await capture('listen-playlist');
  await press(page, /^Play It Is Truly Meet/);
  await press(page, 'Close');
  await page.getByText('This recording could not play').waitFor();
  await capture('listen-player-failed');

  await press(page, 'Hide the player');
  await setOnline(page, false);
  await capture('listen-offline');

  await press(page, 'Stop listening');
  await page.getByRole('tab', { name: 'Prayers' }).first().click();
  await capture('listen-offline-empty');

  await page.goto('/settings');
  await press(page, 'Clear downloads');
  await capture('listen-clear-downloads');
  await press(page, 'Keep');
  await page.getByText('No account.').scrollIntoViewIfNeeded();
  await capture('listen-storage');
});

defineScreenshots('listen without recordings', async (page, capture) => {
  await page.route(`${API_URL}/feed`, (route) => route.abort());
  await page.goto('/listen');
  await page.getByText('The recordings did not load').waitFor();
  await capture('listen-feed-failure');

  await overrideFeed(page, (feed) => ({ ...feed, tracks: [] }));
  await press(page, 'Retry');
  await page.getByText('No recordings yet').waitFor();
  await capture('listen-empty');

  await page.goto('/player');
  await page.getByText('Nothing is playing').waitFor();
  await capture('listen-player-empty');
});
