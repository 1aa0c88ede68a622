import { createEmitter } from '@/lib/createEmitter';
import type { AudioPlayer, AudioStatus, PlaybackPhase } from '@/lib/services/audioPlayer';

/** Plays through an HTML audio element. */
export function createPreviewAudioPlayer(): AudioPlayer {
  const statuses = createEmitter<AudioStatus>();
  const audio = new Audio();
  let isActive = false;

  function getPhase(): PlaybackPhase {
    if (audio.error) {
      return 'failed';
    }
    if (audio.ended) {
      return 'finished';
    }
    if (audio.paused) {
      return 'paused';
    }
    return audio.readyState < audio.HAVE_FUTURE_DATA && !audio.seeking ? 'loading' : 'playing';
  }

  function reportStatus(): void {
    if (isActive) {
      const phase = getPhase();
      isActive = phase !== 'finished' && phase !== 'failed';
      statuses.emit({ phase, positionSec: audio.currentTime });
    }
  }

  async function resume(): Promise<void> {
    // A rejection means a pause, a new source or a load error, and the status reports each.
    await audio.play().catch(reportStatus);
  }

  for (const type of ['play', 'playing', 'waiting', 'pause', 'timeupdate', 'ended', 'error']) {
    audio.addEventListener(type, reportStatus);
  }

  return {
    start({ uri, startPositionSec }) {
      isActive = true;
      audio.src = uri;
      audio.currentTime = startPositionSec;
      return resume();
    },
    resume,
    pause: () => audio.pause(),
    async seekTo(positionSec) {
      audio.currentTime = positionSec;
    },
    stop() {
      isActive = false;
      audio.pause();
    },
    subscribe: statuses.subscribe,
  };
}
