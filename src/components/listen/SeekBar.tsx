import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ThemedSlider } from '@/components/ui/ThemedSlider';
import { spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useListenQueues } from '@/context/ListenProvider';
import { usePositionSec } from '@/hooks/listen/usePlayback';
import { formatDuration } from '@/lib/text/format';

export function SeekBar({ durationSec }: { durationSec: number }): ReactElement {
  const { playbackQueue } = useListenQueues();
  const playedSec = usePositionSec();
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const positionSec = draggedSec ?? playedSec;
  const elapsed = formatDuration(positionSec);
  const remaining = `−${formatDuration(durationSec - positionSec)}`;

  return (
    <View>
      <ThemedSlider
        label="Position"
        valueText={`${elapsed} of ${formatDuration(durationSec)}`}
        minimumValue={0}
        maximumValue={durationSec}
        value={positionSec}
        onSlidingStart={setDraggedSec}
        onValueChange={setDraggedSec}
        onSlidingComplete={(value) => {
          playbackQueue.seekTo(value);
          setDraggedSec(null);
        }}
      />
      <View style={styles.times}>
        {[elapsed, remaining].map((time, index) => (
          <AppText
            key={index}
            variant="caption"
            color="onSurfaceVariant"
            maxScale={maxTextScales.caption}
            style={styles.time}
          >
            {time}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -spacing.xs },
  time: { fontVariant: ['tabular-nums'] },
});
