import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { usePlayback } from '@/hooks/listen/usePlayback';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isActivePhase } from '@/lib/listen/playback';

interface StartedVideo {
  startedVideoId: string | null;
  /** Pauses the audio player. */
  startVideo: (videoId: string) => void;
}

/** The video in the inline player. It is closed on blur, when offline and when audio starts. */
export function useStartedVideo(): StartedVideo {
  const { audioPlayer } = useServices();
  const isOnline = useIsOnline();
  const isAudioActive = usePlayback(({ phase }) => isActivePhase(phase)) ?? false;
  const [wasAudioActive, setWasAudioActive] = useState(isAudioActive);
  const [startedVideoId, setStartedVideoId] = useState<string | null>(null);

  // The audio player reports its pause after the video has started, so only a change counts.
  const hasAudioStarted = isAudioActive && !wasAudioActive;
  if (isAudioActive !== wasAudioActive) {
    setWasAudioActive(isAudioActive);
  }
  if (startedVideoId !== null && (hasAudioStarted || !isOnline)) {
    setStartedVideoId(null);
  }
  useFocusEffect(useCallback(() => () => setStartedVideoId(null), []));

  return {
    startedVideoId,
    startVideo(videoId) {
      audioPlayer.pause();
      setStartedVideoId(videoId);
    },
  };
}
