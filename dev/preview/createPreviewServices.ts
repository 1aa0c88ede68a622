import { createApiClient } from '@/lib/api/createApiClient';
import type { Services } from '@/lib/services/services';
import { createMainDatabase } from '@/platform/database';

import { createPreviewAudioPlayer } from './audioPlayer';
import { createPreviewConfessionStore } from './confessionStore';
import { createPreviewDeviceAuthenticator } from './deviceAuthenticator';
import { createPreviewFileStore } from './fileStore';
import { createPreviewImageCache } from './imageCache';
import { createPreviewLinkOpener } from './linkOpener';
import { createPreviewNativeAppearance } from './nativeAppearance';
import { createPreviewNetworkMonitor } from './networkMonitor';
import { createPreviewNotifier } from './notifier';
import { PreviewPhotoPager } from './PhotoPager';
import { createPreviewScreenCaptureBlocker } from './screenCaptureBlocker';
import { PreviewTimePicker } from './TimePicker';
import { PreviewVideoPlayer } from './VideoPlayer';

export function createPreviewServices(): Services {
  return {
    apiClient: createApiClient({ baseUrl: process.env.EXPO_PUBLIC_API_URL }),
    audioPlayer: createPreviewAudioPlayer(),
    confessionStore: createPreviewConfessionStore(),
    database: createMainDatabase(),
    deviceAuthenticator: createPreviewDeviceAuthenticator(),
    fileStore: createPreviewFileStore(),
    imageCache: createPreviewImageCache(),
    linkOpener: createPreviewLinkOpener(),
    nativeAppearance: createPreviewNativeAppearance(),
    networkMonitor: createPreviewNetworkMonitor(),
    notifier: createPreviewNotifier(),
    screenCaptureBlocker: createPreviewScreenCaptureBlocker(),
    PhotoPager: PreviewPhotoPager,
    TimePicker: PreviewTimePicker,
    VideoPlayer: PreviewVideoPlayer,
  };
}
