import {
  type AudioMode,
  type AudioPlayer as NativePlayer,
  type AudioStatus as NativeStatus,
  createAudioPlayer as createNativePlayer,
  setAudioModeAsync,
} from 'expo-audio';

import { createEmitter } from '@/lib/createEmitter';
import { logError } from '@/lib/logError';
import type { AudioPlayer, AudioStatus, PlaybackPhase } from '@/lib/services/audioPlayer';

// The lock-screen controls need 'doNotMix', and without them Android ends background playback.
const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};

// This version of expo-audio has no next or previous button for the lock screen.
const LOCK_SCREEN_OPTIONS = { showSeekBackward: true, showSeekForward: true, isLiveStream: false };

export function createAudioPlayer(): AudioPlayer {
  const statuses = createEmitter<AudioStatus>();
  let nativePlayer: NativePlayer | undefined;
  let phase: PlaybackPhase | 'stopped' = 'stopped';
  /** Set while a seek waits for the source to load: AVPlayer cannot seek earlier. */
  let pendingPositionSec: number | null = null;

  /** Created on first use, so that a launch does not pay for a native player. */
  function getPlayer(): NativePlayer {
    if (!nativePlayer) {
      // An audio session that ends with a track cannot start again in the background.
      nativePlayer = createNativePlayer(null, { keepAudioSessionActive: true });
      nativePlayer.addListener('playbackStatusUpdate', handleNativeStatus);
    }
    return nativePlayer;
  }

  function reportPhase(nextPhase: PlaybackPhase): void {
    phase = nextPhase;
    statuses.emit({ phase, positionSec: pendingPositionSec ?? getPlayer().currentTime });
  }

  function reportFailure(error: unknown): void {
    logError('Audio playback', error);
    reportPhase('failed');
  }

  function playIfRequested(): void {
    if (phase === 'loading' && pendingPositionSec === null) {
      getPlayer().play();
    }
  }

  async function seekTo(positionSec: number): Promise<void> {
    if (!getPlayer().isLoaded) {
      pendingPositionSec = positionSec;
      return;
    }
    pendingPositionSec = null;
    // The default tolerance on iOS is unlimited.
    await getPlayer().seekTo(positionSec, 0, 0);
    playIfRequested();
  }

  function handleNativeStatus({ didJustFinish, error }: NativeStatus): void {
    // An event can describe the source before the last `replace`; the player's own status cannot.
    const { playing, isBuffering, isLoaded } = getPlayer().currentStatus;

    if (phase === 'stopped' || phase === 'finished' || phase === 'failed') {
      // When a call ends, the system resumes even a player that was stopped during the call.
      if (playing) {
        getPlayer().pause();
      }
    } else if (error) {
      reportFailure(error);
    } else if (didJustFinish) {
      reportPhase('finished');
    } else if (isLoaded && pendingPositionSec !== null) {
      seekTo(pendingPositionSec).catch(reportFailure);
    } else if (playing && !isBuffering) {
      reportPhase('playing');
    } else if (phase === 'playing') {
      reportPhase(isBuffering ? 'loading' : 'paused');
    }
  }

  async function resume(): Promise<void> {
    reportPhase('loading');
    // Applied on every play, because a video changes the audio session's category on iOS.
    await setAudioModeAsync(AUDIO_MODE);
    playIfRequested();
  }

  return {
    async start({ uri, title, artist, startPositionSec }) {
      const player = getPlayer();
      // Otherwise `replace` plays the new source by itself, before the seek.
      player.pause();
      player.replace({ uri });
      pendingPositionSec = startPositionSec > 0 ? startPositionSec : null;
      // Activating again would release Android's media session between two tracks.
      if (phase === 'stopped') {
        player.setActiveForLockScreen(true, { title, artist }, LOCK_SCREEN_OPTIONS);
      } else {
        player.updateLockScreenMetadata({ title, artist });
      }
      await resume();
    },
    resume,
    pause() {
      if (phase === 'loading' || phase === 'playing') {
        getPlayer().pause();
        reportPhase('paused');
      }
    },
    seekTo,
    stop() {
      phase = 'stopped';
      nativePlayer?.pause();
      nativePlayer?.clearLockScreenControls();
    },
    subscribe: statuses.subscribe,
  };
}
