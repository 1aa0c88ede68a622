import type { Services } from '@/lib/services/services';

import { createDownloadQueue, type DownloadQueue } from './downloadQueue';
import { createPlaybackQueue, type PlaybackQueue } from './playbackQueue';

export interface ListenQueues {
  downloadQueue: DownloadQueue;
  playbackQueue: PlaybackQueue;
}

const queuesByServices = new WeakMap<Services, ListenQueues>();

/**
 * The queues live as long as `services`, not as long as a component: Android can destroy the
 * activity, and the React tree with it, while the audio continues.
 */
export function getListenQueues(services: Services): ListenQueues {
  let queues = queuesByServices.get(services);
  if (!queues) {
    const downloadQueue = createDownloadQueue(services);
    const playbackQueue = createPlaybackQueue(services, downloadQueue.downloads);
    queues = { downloadQueue, playbackQueue };
    queuesByServices.set(services, queues);
  }
  return queues;
}
