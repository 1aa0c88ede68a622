import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildAlbum } from '@test/builders/album';
import { buildFeed } from '@test/builders/feed';
import { createFakeServices } from '@test/fakes/services';
import { advanceTime, press, renderApp, setOnline } from '@test/renderApp';

async function renderViewer(photoId = 'pascha-1') {
  const services = await createFakeServices({ feed: buildFeed({ albums: [buildAlbum()] }) });
  return renderApp({ url: `/galleries/pascha/${photoId}`, services });
}

async function fireGesture(testId, events = []) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(300);
}

function pinchTo(scale) {
  return fireGesture('photo-pinch', [
    { state: State.BEGAN },
    { state: State.ACTIVE, scale: 1 },
    { state: State.ACTIVE, scale },
    { state: State.END, scale },
  ]);
}

function swipeTo(index) {
  fireEvent(screen.getByTestId('photo-pager'), 'swipe', index);
}

test('opens at the chosen photo with its caption', async () => {
  await renderViewer();

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Caption pascha-1')).toBeOnTheScreen();
});

test('limits the caption to 150% of its size', async () => {
  await renderViewer();

  expect(screen.getByText('Caption pascha-1')).toHaveProp('maxFontSizeMultiplier', 1.5);
});

test('shows the caption of the photo that a swipe reaches', async () => {
  await renderViewer();

  swipeTo(0);

  expect(screen.getByText('Caption pascha-0')).toBeOnTheScreen();
});

test('disables Next on the last photo', async () => {
  await renderViewer();

  await press('Next photo');

  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test.each([
  ['a pinch', () => pinchTo(2)],
  ['a double tap', () => fireGesture('photo-double-tap')],
])('does not page while zoomed by %s', async (_description, zoomIn) => {
  await renderViewer();
  await zoomIn();

  swipeTo(2);

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('pages again after a double tap on a zoomed photo', async () => {
  await renderViewer();
  await pinchTo(2);
  await fireGesture('photo-double-tap');

  swipeTo(2);

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test.each(['onTouchesUp', 'onTouchesCancelled'])(
  'pages again after two touches that end in %s without a pinch',
  async (callbackName) => {
    await renderViewer();
    const { handlers } = getByGestureTestId('photo-pinch');
    await act(async () => handlers.onTouchesDown({ numberOfTouches: 2 }));
    await act(async () => handlers[callbackName]({ numberOfTouches: 0 }));

    swipeTo(2);

    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  },
);

test('pages again after Previous leaves a zoomed photo', async () => {
  await renderViewer();
  await pinchTo(2);
  await press('Previous photo');

  swipeTo(1);

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('hides the bars on a single tap', async () => {
  await renderViewer();

  await fireGesture('photo-tap');

  expect(screen.queryByText('2 of 3')).not.toBeOnTheScreen();
});

test('loads a failed photo again on Retry', async () => {
  await renderViewer();
  fireEvent(screen.getByTestId('full-photo'), 'error', { nativeEvent: { error: 'status 404' } });

  await press('Retry');

  expect(screen.getByTestId('full-photo')).toBeOnTheScreen();
});

test('keeps its pages when the connection drops', async () => {
  const services = await renderViewer();

  await setOnline(services, false);

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('shows a message for a photo that is not in the album', async () => {
  await renderViewer('removed');

  expect(screen.getByText('This photo is not here')).toBeOnTheScreen();
});
