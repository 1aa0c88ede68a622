import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useListenQueues } from '@/context/ListenProvider';
import { useCanPlay } from '@/hooks/listen/useCanPlay';
import { usePlayback } from '@/hooks/listen/usePlayback';
import { findAdjacentIndex } from '@/lib/listen/playback';

import { PlayPauseButton } from './PlayPauseButton';

const SKIP_DURATION_SEC = 15;

export function TransportControls(): ReactElement {
  const { playbackQueue } = useListenQueues();
  const canPlay = useCanPlay();
  const hasNext = usePlayback((playback) => findAdjacentIndex(playback, 1, canPlay) !== null);

  return (
    <View style={styles.row}>
      <IconButton
        icon="rewind-15"
        size={30}
        color="onSurfaceVariant"
        label={`Back ${SKIP_DURATION_SEC} seconds`}
        onPress={() => playbackQueue.seekBy(-SKIP_DURATION_SEC)}
      />
      <IconButton
        icon="skip-previous"
        size={38}
        label="Previous"
        onPress={() => playbackQueue.playPrevious()}
      />
      <PlayPauseButton size={76} />
      <IconButton
        icon="skip-next"
        size={38}
        label="Next"
        disabled={!hasNext}
        onPress={() => playbackQueue.playNext()}
      />
      <IconButton
        icon="fast-forward-15"
        size={30}
        color="onSurfaceVariant"
        label={`Forward ${SKIP_DURATION_SEC} seconds`}
        onPress={() => playbackQueue.seekBy(SKIP_DURATION_SEC)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
