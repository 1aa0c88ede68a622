import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildAlbum } from '@test/builders/album';
import { buildEmptyFeed, buildFeed } from '@test/builders/feed';
import { TEST_API_URL } from '@test/fakes/apiClient';
import { createFakeServices } from '@test/fakes/services';
import { advanceTime, press, renderApp, setOnline } from '@test/renderApp';

const ALBUMS = [buildAlbum({ id: 'old', year: 2023 }), buildAlbum({ id: 'new', year: 2026 })];
const MAX_MOUNTED_ITEM_COUNT = 100;

async function renderGalleries({ feed = buildFeed({ albums: ALBUMS }), url = '/galleries' } = {}) {
  return renderApp({ url, services: await createFakeServices({ feed }) });
}

function listButtonLabels(name) {
  return screen.queryAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
}

describe('albums', () => {
  test('lists the newest year first', async () => {
    await renderGalleries();

    expect(listButtonLabels(/^Album/)).toEqual(['Album new, 3 photos', 'Album old, 3 photos']);
  });

  test('lists only the chosen year', async () => {
    await renderGalleries();

    await press('2023', 'radio');

    expect(listButtonLabels(/^Album/)).toEqual(['Album old, 3 photos']);
  });

  test('shows the empty state when no album has a photo', async () => {
    await renderGalleries({ feed: buildFeed({ albums: [buildAlbum({ photoCount: 0 })] }) });

    expect(screen.getByText('No albums yet')).toBeOnTheScreen();
  });

  test('offers Retry when there is no feed', async () => {
    await renderApp({ url: '/galleries', services: await createFakeServices({ isOnline: false }) });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('loads thumbnails, not full images, in the grid', async () => {
    await renderGalleries();

    await press(/^Album old/);

    const thumbnail = screen.getByRole('button', { name: 'Caption old-1' });
    expect(
      thumbnail.findAllByProps({ source: `${TEST_API_URL}/media/old-1-thumb.jpg` }),
    ).not.toEqual([]);
  });

  test('shows a message for an album that is not in the feed', async () => {
    await renderGalleries({ url: '/galleries/removed' });

    expect(screen.getByText('This album is not here')).toBeOnTheScreen();
  });
});

describe('a feed of 20,000 photos', () => {
  test('mounts only the visible albums of 500', async () => {
    const albums = Array.from({ length: 500 }, (_, index) =>
      buildAlbum({ id: String(index), year: 2023 + (index % 4), photoCount: 40 }),
    );

    await renderGalleries({ feed: buildFeed({ albums }) });

    expect(listButtonLabels(/^Album/).length).toBeGreaterThan(0);
    expect(listButtonLabels(/^Album/).length).toBeLessThan(MAX_MOUNTED_ITEM_COUNT);
  });

  test('mounts only the visible thumbnails of one album', async () => {
    const albums = [buildAlbum({ photoCount: 20_000 })];

    await renderGalleries({ feed: buildFeed({ albums }), url: '/galleries/pascha' });

    expect(listButtonLabels(/^Caption/).length).toBeGreaterThan(0);
    expect(listButtonLabels(/^Caption/).length).toBeLessThan(MAX_MOUNTED_ITEM_COUNT);
  });
});

describe('offline', () => {
  async function renderOffline(cachedFileNames) {
    const services = await renderGalleries();
    cachedFileNames.forEach((name) =>
      services.imageCache.cachedUris.add(`${TEST_API_URL}/media/${name}`),
    );
    await setOnline(services, false);
    await advanceTime();
    return services;
  }

  test('shows the offline notice', async () => {
    await renderOffline([]);

    expect(screen.getByText('Offline — showing saved items')).toBeOnTheScreen();
  });

  test('lists only the albums that have a cached photo', async () => {
    await renderOffline(['old-1.jpg']);

    expect(listButtonLabels(/^Album/)).toEqual(['Album old, 1 photo']);
    expect(screen.getByText(/^5 more photos will appear/)).toBeOnTheScreen();
  });

  test('lists only the cached photos of an album', async () => {
    await renderOffline(['old-0.jpg', 'old-2.jpg']);

    await press(/^Album old/);

    expect(listButtonLabels(/^Caption/)).toEqual(['Caption old-0', 'Caption old-2']);
  });

  test('does not list a photo of which only the thumbnail is cached', async () => {
    await renderOffline(['old-0-thumb.jpg']);

    expect(screen.getByText('No saved photos')).toBeOnTheScreen();
  });

  test('lists every album again after reconnecting', async () => {
    const services = await renderOffline([]);

    await setOnline(services, true);

    expect(listButtonLabels(/^Album/)).toHaveLength(2);
  });

  test('checks the cache again the next time the phone goes offline', async () => {
    const services = await renderOffline([]);
    await setOnline(services, true);
    services.imageCache.cachedUris.add(`${TEST_API_URL}/media/new-0.jpg`);

    await setOnline(services, false);

    expect(await screen.findByRole('button', { name: 'Album new, 1 photo' })).toBeOnTheScreen();
  });
});

describe('videos', () => {
  async function startVideo() {
    const services = await renderGalleries();
    await press('Videos', 'tab');
    await press(/^A festal peal/);
    return services;
  }

  test('plays nothing until a video is chosen', async () => {
    await renderGalleries();

    await press('Videos', 'tab');

    expect(screen.queryByTestId('video-player')).not.toBeOnTheScreen();
  });

  test('plays the chosen video inline', async () => {
    await startVideo();

    expect(screen.getByTestId('video-player')).toHaveProp(
      'uri',
      `${TEST_API_URL}/media/video-winter-morning.mp4`,
    );
  });

  test('pauses the audio player when a video is chosen', async () => {
    const { audioPlayer } = await startVideo();

    expect(audioPlayer.pause).toHaveBeenCalledTimes(1);
  });

  test('pauses the audio player when the video resumes', async () => {
    const { audioPlayer } = await startVideo();
    audioPlayer.pause.mockClear();

    fireEvent(screen.getByTestId('video-player'), 'play');

    expect(audioPlayer.pause).toHaveBeenCalledTimes(1);
  });

  test('stops when audio is resumed from the mini player', async () => {
    await renderGalleries({ url: '/listen?collection=choir' });
    await press('Play all');
    await act(async () => router.push('/galleries'));
    await press('Videos', 'tab');
    await press(/^A festal peal/);
    expect(screen.getByTestId('video-player')).toBeOnTheScreen();

    await press('Play');

    expect(screen.queryByTestId('video-player')).not.toBeOnTheScreen();
  });

  test('plays again on Retry after an error', async () => {
    await startVideo();
    fireEvent(screen.getByTestId('video-player'), 'error');

    await press('Retry');

    expect(screen.getByTestId('video-player')).toBeOnTheScreen();
  });

  test('plays again when the row of a failed video is pressed', async () => {
    await startVideo();
    fireEvent(screen.getByTestId('video-player'), 'error');

    await press(/^A festal peal/);

    expect(screen.getByTestId('video-player')).toBeOnTheScreen();
  });

  test('stops when another screen covers the list', async () => {
    await startVideo();

    await act(async () => router.push('/puzzle'));
    await advanceTime();

    expect(screen.queryByTestId('video-player', { includeHiddenElements: true })).toBeNull();
  });

  test('lists no video offline', async () => {
    const services = await startVideo();

    await setOnline(services, false);

    expect(screen.getByText('Videos need a connection')).toBeOnTheScreen();
    expect(listButtonLabels(/^A festal peal/)).toEqual([]);
  });

  test('does not start again when the connection returns', async () => {
    const services = await startVideo();
    await setOnline(services, false);

    await setOnline(services, true);

    expect(screen.queryByTestId('video-player')).not.toBeOnTheScreen();
  });

  test('shows the empty state for a feed without videos', async () => {
    await renderGalleries({ feed: buildEmptyFeed() });

    await press('Videos', 'tab');

    expect(screen.getByText('No videos yet')).toBeOnTheScreen();
  });
});
