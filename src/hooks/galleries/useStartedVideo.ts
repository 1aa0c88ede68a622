import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { usePlayback } from '@/hooks/listen/usePlayback';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isActivePhase } from '@/lib/listen/playback';

interface StartedVideo {
  id: string;
  hasFailed: boolean;
}

interface VideoControls {
  startedVideo: StartedVideo | null;
  /** Pauses the audio player. */
  startVideo: (videoId: string) => void;
  markVideoFailed: () => void;
}

/** The video in the inline player. It is closed on blur, when offline and when audio starts. */
export function useStartedVideo(): VideoControls {
  const { audioPlayer } = useServices();
  const isOnline = useIsOnline();
  const isAudioActive = usePlayback(({ phase }) => isActivePhase(phase)) ?? false;
  const [wasAudioActive, setWasAudioActive] = useState(isAudioActive);
  const [startedVideo, setStartedVideo] = useState<StartedVideo | null>(null);

  // The audio player reports its pause after the video has started, so only a change counts.
  const hasAudioStarted = isAudioActive && !wasAudioActive;
  if (isAudioActive !== wasAudioActive) {
    setWasAudioActive(isAudioActive);
  }
  if (startedVideo && (hasAudioStarted || !isOnline)) {
    setStartedVideo(null);
  }
  useFocusEffect(useCallback(() => () => setStartedVideo(null), []));

  return {
    startedVideo,
    startVideo(videoId) {
      audioPlayer.pause();
      setStartedVideo({ id: videoId, hasFailed: false });
    },
    markVideoFailed: () => setStartedVideo((video) => video && { ...video, hasFailed: true }),
  };
}
