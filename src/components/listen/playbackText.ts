import type { PlaybackPhase } from '@/lib/services/audioPlayer';

export const PHASE_LABELS: Record<Exclude<PlaybackPhase, 'finished'>, string> = {
  loading: 'Loading…',
  playing: 'Playing',
  paused: 'Paused',
  failed: 'Could not play',
};
