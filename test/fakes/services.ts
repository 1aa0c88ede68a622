import { buildFeed } from '../builders/feed';
import { createFakeApiClient } from './apiClient';
import { createFakeAudioPlayer } from './audioPlayer';
import { createFakeConfessionStore } from './confessionStore';
import { createTestDatabase } from './database';
import { createFakeDeviceAuthenticator } from './deviceAuthenticator';
import { createFakeFileStore } from './fileStore';
import { createFakeImageCache } from './imageCache';
import { createFakeNetworkMonitor } from './networkMonitor';
import { createFakeNotifier } from './notifier';
import { FakePhotoPager } from './PhotoPager';
import { createFakeScreenCaptureBlocker } from './screenCaptureBlocker';
import { FakeTimePicker } from './TimePicker';
import { FakeVideoPlayer } from './VideoPlayer';

/** The services of a fresh install whose server has `feed`. */
export async function createFakeServices({ feed = buildFeed(), isOnline = true } = {}) {
  const networkMonitor = createFakeNetworkMonitor();
  networkMonitor.setOnline(isOnline);

  return {
    apiClient: createFakeApiClient(networkMonitor, feed),
    audioPlayer: createFakeAudioPlayer(),
    confessionStore: await createFakeConfessionStore(),
    database: await createTestDatabase(),
    deviceAuthenticator: createFakeDeviceAuthenticator(),
    fileStore: createFakeFileStore(networkMonitor, feed),
    imageCache: createFakeImageCache(),
    linkOpener: {
      openExternally: jest.fn(async () => {}),
      openInApp: jest.fn(async () => {}),
      openMap: jest.fn(async () => {}),
    },
    nativeAppearance: { setTheme: jest.fn() },
    networkMonitor,
    notifier: createFakeNotifier(),
    screenCaptureBlocker: createFakeScreenCaptureBlocker(),
    PhotoPager: FakePhotoPager,
    TimePicker: FakeTimePicker,
    VideoPlayer: FakeVideoPlayer,
  };
}
