import type { Unsubscribe } from '@/lib/createEmitter';

export interface AudioSource {
  uri: string;
  /** Shown on the lock screen, with `artist` below it. */
  title: string;
  artist: string;
  startPositionSec: number;
}

/** `loading` means that playback was requested and waits for data. */
export type PlaybackPhase = 'loading' | 'playing' | 'paused' | 'finished' | 'failed';

export interface AudioStatus {
  phase: PlaybackPhase;
  positionSec: number;
}

/** The app's one audio player. It keeps playing in the background. */
export interface AudioPlayer {
  /** Replaces the current source, shows the lock-screen controls and plays. */
  start(source: AudioSource): Promise<void>;
  resume(): Promise<void>;
  /** Does nothing unless a source is loading or playing. */
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  /** Ends playback and removes the lock-screen controls. */
  stop(): void;
  /**
   * Reports progress and every change of phase, including those that the system makes. After
   * `finished`, `failed` or `stop`, nothing is reported until the next `start`.
   */
  subscribe(listener: (status: AudioStatus) => void): Unsubscribe;
}
