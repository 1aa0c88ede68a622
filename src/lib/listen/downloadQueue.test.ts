import { buildTracks } from '@test/builders/track';
import {
  createServicesWithTracks,
  flushPromises,
  holdNextDownload,
  listTrackFileNames,
} from '@test/listen';
import { expectLoggedErrors } from '@test/loggedErrors';

import { createDownloadQueue, getDownloadStatus } from './downloadQueue';
import { getTrackPath } from './downloadRepository';
import { getTrackKey } from './tracks';

const TRACKS = buildTracks(3);
const [first, second, third] = TRACKS;
const HALF_SIZE_BYTES = first.sizeBytes / 2;

let services;
let queue;

async function launchQueue() {
  queue = createDownloadQueue(services);
  await queue.restore();
  await flushPromises();
}

async function addTracks(tracks) {
  await queue.add(tracks);
  await flushPromises();
}

/** Queues `tracks` and leaves the first of them half downloaded. */
async function downloadHalf(tracks) {
  const transfer = holdNextDownload(services);
  await addTracks(tracks);
  transfer.writeBytes(HALF_SIZE_BYTES);
  return transfer;
}

function listStatuses() {
  return TRACKS.map((track) => getDownloadStatus(queue.downloads.getState(), track));
}

beforeEach(async () => {
  services = await createServicesWithTracks(TRACKS);
  await launchQueue();
});

test('downloads one track at a time', async () => {
  await downloadHalf(TRACKS);

  expect(listStatuses()).toEqual(['downloading', 'queued', 'queued']);
});

test('reports progress as a percentage of the listed size', async () => {
  await downloadHalf([first]);

  expect(queue.percent.getState()).toBe(50);
});

test('downloads a track once when it is added twice', async () => {
  await Promise.all([addTracks([first]), addTracks([first])]);

  expect(services.fileStore.downloadFile).toHaveBeenCalledTimes(1);
});

describe('a failed download', () => {
  beforeEach(() => expectLoggedErrors('Downloading track'));

  test.each(['Connection reset', 'Response has status: 404', 'No space left on device'])(
    'fails only its own track and leaves no partial file: %s',
    async (message) => {
      const transfer = await downloadHalf(TRACKS);

      transfer.fail(message);
      await flushPromises();

      expect(listStatuses()).toEqual(['failed', 'saved', 'saved']);
      expect(await listTrackFileNames(services)).toEqual([second, third].map(getTrackKey));
    },
  );

  test('includes a response that ends before the listed size', async () => {
    const transfer = await downloadHalf([first]);

    transfer.finish(HALF_SIZE_BYTES);
    await flushPromises();

    expect(listStatuses()[0]).toBe('failed');
    expect(await listTrackFileNames(services)).toEqual([]);
  });

  test('leaves the remaining tracks queued until the connection returns', async () => {
    const transfer = await downloadHalf(TRACKS);
    services.networkMonitor.setOnline(false);
    transfer.fail('Connection reset');
    await flushPromises();
    expect(listStatuses()).toEqual(['failed', 'queued', 'queued']);

    services.networkMonitor.setOnline(true);
    await flushPromises();

    expect(listStatuses()).toEqual(['failed', 'saved', 'saved']);
  });
});

describe('cancelling', () => {
  test('deletes the partial file and continues with the next track', async () => {
    await downloadHalf([first, second]);

    await queue.remove([first]);
    await flushPromises();

    expect(listStatuses()).toEqual(['absent', 'saved', 'absent']);
    expect(await listTrackFileNames(services)).toEqual([getTrackKey(second)]);
  });

  test('deletes a file that was complete when the cancellation arrived', async () => {
    const { moveFile } = services.fileStore;
    jest.spyOn(services.fileStore, 'moveFile').mockImplementationOnce(async (...paths) => {
      await queue.remove([first]);
      await moveFile(...paths);
    });

    await addTracks([first]);

    expect(await listTrackFileNames(services)).toEqual([]);
  });

  test('allows the same track to be added again at once', async () => {
    await downloadHalf([first]);

    await Promise.all([queue.remove([first]), addTracks([first])]);

    expect(listStatuses()[0]).toBe('saved');
    expect(await listTrackFileNames(services)).toEqual([getTrackKey(first)]);
  });
});

describe('a launch', () => {
  test('keeps saved tracks without downloading them again', async () => {
    await addTracks([first]);

    await launchQueue();

    expect(listStatuses()[0]).toBe('saved');
    expect(services.fileStore.downloadFile).toHaveBeenCalledTimes(1);
  });

  test('requeues interrupted downloads in their order', async () => {
    await downloadHalf([third, first, second]);

    await launchQueue();

    expect(await listTrackFileNames(services)).toEqual([third, first, second].map(getTrackKey));
  });

  test('does not requeue cancelled downloads', async () => {
    await downloadHalf(TRACKS);
    await queue.remove(TRACKS);

    await launchQueue();

    expect(listStatuses()).toEqual(['absent', 'absent', 'absent']);
  });

  test('deletes partial files and files without a row', async () => {
    services.fileStore.files.set(`${getTrackPath(first)}.part`, { sizeBytes: 10 });
    services.fileStore.files.set(getTrackPath(second), { sizeBytes: second.sizeBytes });

    await launchQueue();

    expect(await listTrackFileNames(services)).toEqual([]);
  });

  test('forgets saved tracks after a backup restored the rows without the files', async () => {
    await addTracks(TRACKS);
    services.fileStore.files.clear();

    await launchQueue();

    expect(listStatuses()).toEqual(['absent', 'absent', 'absent']);
  });

  test('forgets a saved track whose file is truncated', async () => {
    await addTracks([first]);
    services.fileStore.files.set(getTrackPath(first), { sizeBytes: HALF_SIZE_BYTES });

    await launchQueue();

    expect(listStatuses()[0]).toBe('absent');
  });

  test('deletes no file when the database cannot be read', async () => {
    await addTracks([first]);
    jest.spyOn(services.database, 'getAllAsync').mockRejectedValue(new Error('disk I/O error'));

    await expect(launchQueue()).rejects.toThrow('disk I/O error');

    expect(await listTrackFileNames(services)).toEqual([getTrackKey(first)]);
  });
});
