import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/layout';
import { useListenQueues } from '@/context/ListenProvider';
import { useTheme } from '@/context/ThemeProvider';
import { usePlayback } from '@/hooks/listen/usePlayback';
import type { PlaybackPhase } from '@/lib/services/audioPlayer';

const ACTIONS: Record<PlaybackPhase, { icon: IconName; label: string }> = {
  loading: { icon: 'pause', label: 'Pause' },
  playing: { icon: 'pause', label: 'Pause' },
  paused: { icon: 'play', label: 'Play' },
  finished: { icon: 'play', label: 'Play' },
  failed: { icon: 'refresh', label: 'Try again' },
};

export function PlayPauseButton({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const { playbackQueue } = useListenQueues();
  const phase = usePlayback((playback) => playback.phase) ?? 'paused';
  const { icon, label } = ACTIONS[phase];

  return (
    <Touchable
      aria-label={label}
      aria-busy={phase === 'loading'}
      onPress={() => playbackQueue.togglePlayback()}
      style={[styles.button, { width: size, height: size, backgroundColor: colors.primary }]}
    >
      <Icon name={icon} size={size / 2} color="onPrimary" />
      {phase === 'loading' && (
        <ActivityIndicator
          aria-hidden
          size={size * 0.85}
          color={colors.primaryOutline}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
