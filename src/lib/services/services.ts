import type { ComponentType } from 'react';

import type { ApiClient } from './apiClient';
import type { AudioPlayer } from './audioPlayer';
import type { ConfessionStore } from './confessionStore';
import type { Database } from './database';
import type { DeviceAuthenticator } from './deviceAuthenticator';
import type { FileStore } from './fileStore';
import type { ImageCache } from './imageCache';
import type { LinkOpener } from './linkOpener';
import type { NativeAppearance } from './nativeAppearance';
import type { NetworkMonitor } from './networkMonitor';
import type { Notifier } from './notifier';
import type { PhotoPagerProps } from './photoPager';
import type { ScreenCaptureBlocker } from './screenCaptureBlocker';
import type { TimePickerProps } from './timePicker';
import type { VideoPlayerProps } from './videoPlayer';

/** Everything that an entry point supplies to the app. */
export interface Services {
  apiClient: ApiClient;
  audioPlayer: AudioPlayer;
  confessionStore: ConfessionStore;
  database: Database;
  deviceAuthenticator: DeviceAuthenticator;
  fileStore: FileStore;
  imageCache: ImageCache;
  linkOpener: LinkOpener;
  nativeAppearance: NativeAppearance;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  screenCaptureBlocker: ScreenCaptureBlocker;
  PhotoPager: ComponentType<PhotoPagerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
