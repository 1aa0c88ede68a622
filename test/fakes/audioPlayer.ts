import { createEmitter } from '@/lib/createEmitter';
import type { AudioSource, AudioStatus } from '@/lib/services/audioPlayer';

/** Plays every source at once. A test moves the position or ends a track with `emitStatus`. */
export function createFakeAudioPlayer() {
  const statuses = createEmitter<AudioStatus>();
  let source: AudioSource | null = null;
  let status: AudioStatus = { phase: 'paused', positionSec: 0 };

  function emitStatus(changes: Partial<AudioStatus>) {
    if (!source) {
      return;
    }
    status = { ...status, ...changes };
    if (status.phase === 'finished' || status.phase === 'failed') {
      source = null;
    }
    statuses.emit(status);
  }

  return {
    start: jest.fn(async (nextSource: AudioSource) => {
      source = nextSource;
      emitStatus({ phase: 'playing', positionSec: source.startPositionSec });
    }),
    resume: jest.fn(async () => emitStatus({ phase: 'playing' })),
    pause: jest.fn(() => emitStatus({ phase: 'paused' })),
    seekTo: jest.fn(async (positionSec: number) => emitStatus({ positionSec })),
    stop: jest.fn(() => {
      source = null;
    }),
    subscribe: statuses.subscribe,
    emitStatus,
    /** The source that is audible now, or null. */
    getPlayingSource: () => (status.phase === 'playing' ? source : null),
  };
}
