import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildTrack, buildTracks } from '@test/builders/track';
import { createServicesWithTracks } from '@test/listen';
import { press, renderApp, setOnline } from '@test/renderApp';

let services;

describe('opened from the mini player', () => {
  beforeEach(async () => {
    services = await createServicesWithTracks(buildTracks(3));
    await renderApp({ url: '/listen?collection=choir', services });
    await press('Play all');
    await press(/^Open the player/);
  });

  test('Next plays the following track', async () => {
    await press('Next');

    expect(screen.getByText('Choir · 2 of 3')).toBeVisible();
  });

  test('a skip changes the elapsed and the remaining time', async () => {
    await press('Forward 15 seconds');

    expect(screen.getByText('0:15')).toBeVisible();
    expect(screen.getByText('−2:45')).toBeVisible();
  });

  test('progress does not move the seek bar during a drag', () => {
    fireEvent(screen.getByLabelText('Position'), 'slidingStart', 0);
    fireEvent(screen.getByLabelText('Position'), 'valueChange', 90);

    act(() => services.audioPlayer.emitStatus({ positionSec: 5 }));

    expect(screen.getByText('1:30')).toBeVisible();
  });

  test('the end of a drag seeks', () => {
    fireEvent(screen.getByLabelText('Position'), 'slidingComplete', 90);

    expect(services.audioPlayer.seekTo).toHaveBeenCalledWith(90);
  });

  test('a screen reader seeks without a drag', () => {
    fireEvent(screen.getByLabelText('Position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(services.audioPlayer.seekTo).toHaveBeenCalledWith(9);
  });

  test('the playlist plays the chosen track', async () => {
    await press('Playlist');

    await press(/^Play Track 3/);

    expect(services.audioPlayer.getPlayingSource().title).toBe('Track 3');
  });

  test('Download saves the current track', async () => {
    await press('Download');

    expect(screen.getByText('2.0 MB on this phone')).toBeVisible();
  });

  test('a stream that fails says so', () => {
    act(() => services.audioPlayer.emitStatus({ phase: 'failed' }));

    expect(screen.getByText('This recording could not play')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });

  test('Next is disabled offline when no later track is saved', async () => {
    await setOnline(services, false);

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });
});

describe('opened from the reader', () => {
  beforeEach(async () => {
    const track = buildTrack(2, { collection: 'prayer', prayerSectionId: 'morning' });
    services = await createServicesWithTracks([buildTrack(1), track]);
    await renderApp({ url: '/prayers/morning', services });
  });

  test("Listen plays the section's recording", async () => {
    await press('Listen');

    expect(screen.getByRole('heading', { name: 'Track 2' })).toBeVisible();
    expect(services.audioPlayer.getPlayingSource().title).toBe('Track 2');
  });

  test('a second Listen does not restart the recording', async () => {
    await press('Listen');
    await press('Hide the player');

    await press('Listen');

    expect(services.audioPlayer.start).toHaveBeenCalledTimes(1);
  });

  test('Listen is absent offline when the recording is not saved', async () => {
    await setOnline(services, false);

    expect(screen.queryByRole('button', { name: 'Listen' })).toBeNull();
  });
});

test('Listen restarts a finished section from its first recording', async () => {
  const tracks = [1, 2].map((id) =>
    buildTrack(id, { collection: 'prayer', prayerSectionId: 'morning' }),
  );
  services = await createServicesWithTracks(tracks);
  await renderApp({ url: '/prayers/morning', services });
  await press('Listen');
  await press('Next');
  act(() => services.audioPlayer.emitStatus({ phase: 'finished' }));
  await press('Hide the player');

  await press('Listen');

  expect(services.audioPlayer.getPlayingSource().title).toBe('Track 1');
});

test('a link to the closed player leads to the recordings', async () => {
  await renderApp({ url: '/player' });

  await press('See the recordings');

  expect(screen).toHavePathname('/listen');
});
