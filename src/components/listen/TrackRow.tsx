import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, TextSpan } from '@/components/ui/AppText';
import { CardListItem } from '@/components/ui/CardListItem';
import { ICON_ROW_INSET } from '@/components/ui/Divider';
import { IconSquare } from '@/components/ui/IconSquare';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { useListenQueues } from '@/context/ListenProvider';
import { useTheme } from '@/context/ThemeProvider';
import { useDownloadPercent, useDownloadStatus } from '@/hooks/listen/useDownloads';
import { usePlayback } from '@/hooks/listen/usePlayback';
import type { AudioTrack } from '@/lib/feed/types';
import { getTrackPhase, isActivePhase } from '@/lib/listen/playback';
import { formatDuration } from '@/lib/text/format';

import { DownloadButton } from './DownloadButton';
import { DOWNLOAD_FAILURE_ADVICE, formatDownloadStatus } from './downloadText';
import { PHASE_LABELS } from './playbackText';

interface TrackRowProps {
  track: AudioTrack;
  /** The list that the row belongs to. A press plays it from `index`. */
  tracks: readonly AudioTrack[];
  index: number;
  onRequestDelete: (track: AudioTrack) => void;
}

/** Subscribes to its own track's playback and download, so that other rows do not re-render. */
export const TrackRow = memo(function TrackRow({
  track,
  tracks,
  index,
  onRequestDelete,
}: TrackRowProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { playbackQueue } = useListenQueues();
  const phase = usePlayback((playback) => getTrackPhase(playback, track));
  const downloadStatus = useDownloadStatus(track);
  const downloadText = formatDownloadStatus(track, downloadStatus, useDownloadPercent(track));

  const isActive = isActivePhase(phase);
  const isDownloadSettled = downloadStatus === 'absent' || downloadStatus === 'saved';
  const phaseText = phase && phase !== 'finished' && isDownloadSettled ? PHASE_LABELS[phase] : null;
  const hasFailed = phaseText ? phase === 'failed' : downloadStatus === 'failed';
  const statusText = phaseText ?? downloadText;
  const duration = formatDuration(track.durationSec);

  return (
    <CardListItem
      isFirst={index === 0}
      isLast={index === tracks.length - 1}
      dividerInset={isLargeText ? 0 : ICON_ROW_INSET}
    >
      <View style={[styles.row, phase && { backgroundColor: colors.primaryContainer }]}>
        <Touchable
          aria-label={`${isActive ? 'Pause' : 'Play'} ${track.title}, ${duration}, ${statusText}`}
          onPress={() =>
            phase ? playbackQueue.togglePlayback() : playbackQueue.playTracks(tracks, index)
          }
          style={styles.playArea}
        >
          {!isLargeText && (
            <IconSquare
              icon={isActive ? 'equalizer' : 'play'}
              tone={phase ? 'primaryFilled' : 'primary'}
            />
          )}
          <View style={styles.texts}>
            <AppText variant="itemTitle">{track.title}</AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {duration} ·{' '}
              <TextSpan style={hasFailed && { color: colors.rubric }}>{statusText}</TextSpan>
            </AppText>
            {downloadStatus === 'failed' && (
              <AppText variant="caption" color="onSurfaceVariant">
                {DOWNLOAD_FAILURE_ADVICE}
              </AppText>
            )}
          </View>
        </Touchable>
        <DownloadButton track={track} onRequestDelete={onRequestDelete} />
      </View>
    </CardListItem>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  playArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.card,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
