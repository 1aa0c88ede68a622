import { useListenQueues } from '@/context/ListenProvider';
import type { Playback } from '@/lib/listen/playback';

import { useStoreValue } from './useStoreValue';

/** One value of the playback, or undefined while the player is closed. */
export function usePlayback<Value>(select: (playback: Playback) => Value): Value | undefined {
  const { playbackQueue } = useListenQueues();
  return useStoreValue(playbackQueue.playback, (playback) =>
    playback ? select(playback) : undefined,
  );
}

export function usePositionSec(): number {
  return usePlayback(({ positionSec }) => Math.floor(positionSec)) ?? 0;
}
