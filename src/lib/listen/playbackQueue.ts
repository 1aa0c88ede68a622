import type { AudioTrack } from '@/lib/feed/types';
import { logError, logRejection } from '@/lib/logError';
import type { AudioStatus } from '@/lib/services/audioPlayer';
import type { Services } from '@/lib/services/services';

import { createStore, type ReadonlyStore } from './createStore';
import { type Downloads, getDownloadStatus } from './downloadQueue';
import { getTrackPath } from './downloadRepository';
import { canPlayTrack, findAdjacentIndex, isActivePhase, type Playback } from './playback';
import { loadResumePosition, saveResumePosition } from './resumePositions';
import { COLLECTION_LABELS } from './tracks';

const POSITION_SAVE_INTERVAL_SEC = 10;
/** From this position, Previous restarts the track. */
const RESTART_THRESHOLD_SEC = 3;

export interface PlaybackQueue {
  /** Null while the player is closed. */
  playback: ReadonlyStore<Playback | null>;
  /** Plays `tracks` from `index`, and resumes that track if it was left unfinished. */
  playTracks(tracks: readonly AudioTrack[], index: number): void;
  /** Pauses, resumes, or tries a failed track again. */
  togglePlayback(): void;
  playNext(): void;
  playPrevious(): void;
  seekTo(positionSec: number): void;
  seekBy(offsetSec: number): void;
  close(): void;
}

/** Reacts only to events, never to timers: Android suspends timers in the background. */
export function createPlaybackQueue(
  { apiClient, audioPlayer, database, fileStore, networkMonitor }: Services,
  downloads: ReadonlyStore<Downloads>,
): PlaybackQueue {
  const playback = createStore<Playback | null>(null);
  /** What `audioPlayer` holds for the current track. */
  let loadedSource: 'file' | 'stream' | null = null;
  /** Identifies the latest load, so that a superseded one does not start. */
  let loadId = 0;
  let savedPositionSec = 0;

  const isSaved = (track: AudioTrack) => getDownloadStatus(downloads.getState(), track) === 'saved';
  const canPlay = (track: AudioTrack) =>
    canPlayTrack(track, downloads.getState(), networkMonitor.isOnline());

  /** Wraps `action` so that it receives the playback, and does nothing while there is none. */
  function withPlayback<Args extends unknown[]>(
    action: (current: Playback, ...args: Args) => void,
  ): (...args: Args) => void {
    return (...args) => {
      const current = playback.getState();
      if (current) {
        action(current, ...args);
      }
    };
  }

  const updateStatus = withPlayback((current, status: Partial<AudioStatus>) =>
    playback.setState({ ...current, ...status }),
  );

  const savePosition = withPlayback(({ track, positionSec }) => {
    if (loadedSource) {
      savedPositionSec = positionSec;
      logRejection('Saving the position', saveResumePosition(database, track, positionSec));
    }
  });

  function releaseSource(): void {
    savePosition();
    loadedSource = null;
    loadId += 1;
  }

  function stopPlayer(status: Partial<AudioStatus>): void {
    releaseSource();
    audioPlayer.stop();
    updateStatus(status);
  }

  function handleFailure(error: unknown): void {
    logError('Controlling the audio player', error);
    stopPlayer({ phase: 'failed' });
  }

  async function startSource(track: AudioTrack, positionSec: number | undefined): Promise<void> {
    const ownLoadId = loadId;
    const source = isSaved(track) ? 'file' : 'stream';
    const uri =
      source === 'file'
        ? await fileStore.getFileUri(getTrackPath(track))
        : apiClient.resolveMediaUrl(track.url);
    const startPositionSec = positionSec ?? (await loadResumePosition(database, track));
    if (ownLoadId === loadId) {
      loadedSource = source;
      const artist = COLLECTION_LABELS[track.collection].title;
      await audioPlayer.start({ uri, title: track.title, artist, startPositionSec });
    }
  }

  function loadTrack(tracks: readonly AudioTrack[], index: number, positionSec?: number): void {
    const track = tracks[index];
    if (!track) {
      throw new RangeError(`index ${index} is outside a queue of ${tracks.length} tracks.`);
    }
    releaseSource();
    playback.setState({ tracks, index, track, phase: 'loading', positionSec: positionSec ?? 0 });
    if (canPlay(track)) {
      startSource(track, positionSec).catch(handleFailure);
    } else {
      stopPlayer({ phase: 'failed' });
    }
  }

  function reloadTrack({ tracks, index, positionSec }: Playback): void {
    loadTrack(tracks, index, positionSec);
  }

  /** Returns whether a track in that direction can play. */
  function loadAdjacentTrack(current: Playback, step: 1 | -1): boolean {
    const index = findAdjacentIndex(current, step, canPlay);
    if (index !== null) {
      loadTrack(current.tracks, index, 0);
    }
    return index !== null;
  }

  function seekTo({ track }: Playback, requestedPositionSec: number): void {
    const positionSec = Math.min(Math.max(requestedPositionSec, 0), track.durationSec);
    updateStatus({ positionSec });
    if (loadedSource) {
      audioPlayer.seekTo(positionSec).catch(handleFailure);
    }
  }

  function togglePlayback(current: Playback): void {
    const isActive = isActivePhase(current.phase);
    if (loadedSource && isActive) {
      audioPlayer.pause();
    } else if (loadedSource) {
      audioPlayer.resume().catch(handleFailure);
    } else if (isActive) {
      stopPlayer({ phase: 'paused' });
    } else {
      reloadTrack(current);
    }
  }

  function close(): void {
    stopPlayer({ phase: 'paused' });
    playback.setState(null);
  }

  /** Offline, iOS waits for a stream without an error. A reload fails it, or finds its file. */
  const reloadStalledStream = withPlayback((current) => {
    if (loadedSource === 'stream' && current.phase === 'loading' && !networkMonitor.isOnline()) {
      reloadTrack(current);
    }
  });

  /** The player stays open, because iOS cannot dismiss its playlist below a closing dialog. */
  const replaceDeletedFile = withPlayback((current) => {
    if (loadedSource !== 'file' || isSaved(current.track)) {
      return;
    }
    if (isActivePhase(current.phase) && canPlay(current.track)) {
      reloadTrack(current);
    } else {
      stopPlayer({ phase: 'paused' });
    }
  });

  const handleStatus = withPlayback((current, { phase, positionSec }: AudioStatus) => {
    if (!loadedSource) {
      return;
    }
    if (phase === 'failed') {
      // A failed source can report position 0, so the last position is kept for the retry.
      stopPlayer({ phase });
    } else if (phase === 'finished') {
      updateStatus({ positionSec: 0 });
      if (!loadAdjacentTrack(current, 1)) {
        stopPlayer({ phase });
      }
    } else {
      updateStatus({ phase, positionSec });
      const unsavedSec = Math.abs(positionSec - savedPositionSec);
      if (phase === 'paused' || unsavedSec >= POSITION_SAVE_INTERVAL_SEC) {
        savePosition();
      }
      reloadStalledStream();
    }
  });

  audioPlayer.subscribe(handleStatus);
  networkMonitor.subscribe(reloadStalledStream);
  downloads.subscribe(replaceDeletedFile);

  return {
    playback,
    playTracks: (tracks, index) => loadTrack(tracks, index),
    togglePlayback: withPlayback(togglePlayback),
    playNext: withPlayback((current) => loadAdjacentTrack(current, 1)),
    playPrevious: withPlayback((current) => {
      if (current.positionSec >= RESTART_THRESHOLD_SEC || !loadAdjacentTrack(current, -1)) {
        seekTo(current, 0);
      }
    }),
    seekTo: withPlayback(seekTo),
    seekBy: withPlayback((current, offsetSec: number) =>
      seekTo(current, current.positionSec + offsetSec),
    ),
    close,
  };
}
