import { createApiClient } from '@/lib/api/createApiClient';
import type { Services } from '@/lib/services/services';

import { createAudioPlayer } from './audioPlayer';
import { createConfessionStore } from './confessionStore';
import { createMainDatabase } from './database';
import { createDeviceAuthenticator } from './deviceAuthenticator';
import { createFileStore } from './fileStore';
import { createImageCache } from './imageCache';
import { createLinkOpener } from './linkOpener';
import { createNativeAppearance } from './nativeAppearance';
import { createNetworkMonitor } from './networkMonitor';
import { createNotifier } from './notifier';
import { PhotoPager } from './PhotoPager';
import { createScreenCaptureBlocker } from './screenCaptureBlocker';
import { TimePicker } from './TimePicker';
import { VideoPlayer } from './VideoPlayer';

export function createNativeServices(): Services {
  return {
    apiClient: createApiClient({ baseUrl: process.env.EXPO_PUBLIC_API_URL }),
    audioPlayer: createAudioPlayer(),
    confessionStore: createConfessionStore(),
    database: createMainDatabase(),
    deviceAuthenticator: createDeviceAuthenticator(),
    fileStore: createFileStore(),
    imageCache: createImageCache(),
    linkOpener: createLinkOpener(),
    nativeAppearance: createNativeAppearance(),
    networkMonitor: createNetworkMonitor(),
    notifier: createNotifier(),
    screenCaptureBlocker: createScreenCaptureBlocker(),
    PhotoPager,
    TimePicker,
    VideoPlayer,
  };
}
