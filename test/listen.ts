import { buildFeed } from './builders/feed';
import { createFakeAudioPlayer } from './fakes/audioPlayer';
import { createFakeServices } from './fakes/services';

export function createServicesWithTracks(tracks) {
  return createFakeServices({ feed: buildFeed({ tracks }) });
}

/** The services of a new process on the same phone: the storage remains, the queues do not. */
export function restartServices(services) {
  return { ...services, audioPlayer: createFakeAudioPlayer() };
}

/** Lets every pending promise chain finish, without running a timer. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export async function listTrackFileNames({ fileStore }) {
  return (await fileStore.listFiles('tracks')).map((file) => file.name);
}

/** Keeps the next download open, so that the test decides how it proceeds. */
export function holdNextDownload({ fileStore }) {
  let request;
  fileStore.downloadFile.mockImplementationOnce(
    (_url, path, { signal, onProgress }) =>
      new Promise((resolve, reject) => {
        request = { path, onProgress, resolve, reject };
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
      }),
  );

  function writeBytes(sizeBytes) {
    fileStore.files.set(request.path, { sizeBytes });
    request.onProgress(sizeBytes);
  }

  return {
    writeBytes,
    finish(sizeBytes) {
      writeBytes(sizeBytes);
      request.resolve(sizeBytes);
    },
    fail: (message) => request.reject(new Error(message)),
  };
}
