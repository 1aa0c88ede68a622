import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Picture } from '@/components/ui/Picture';
import { radii } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeProvider';
import type { Video } from '@/lib/feed/types';
import { formatDuration } from '@/lib/text/format';

interface VideoRowProps {
  video: Video;
  isInPlayer: boolean;
  onPress: () => void;
}

export function VideoRow({ video, isInPlayer, onPress }: VideoRowProps): ReactElement {
  const { apiClient } = useServices();
  const { isLargeText } = useTheme();
  const duration = formatDuration(video.durationSec);
  const subtitle = isInPlayer ? `${duration} · Now showing` : duration;

  return (
    <ListRow
      aria-label={`${video.title}, ${subtitle}`}
      title={video.title}
      titleVariant="label"
      subtitle={subtitle}
      isHighlighted={isInPlayer}
      leading={
        !isLargeText && (
          <Picture
            source={apiClient.resolveMediaUrl(video.thumbUrl)}
            contentPosition="top"
            style={styles.thumbnail}
          />
        )
      }
      trailing={
        <Icon name={isInPlayer ? 'equalizer' : 'play-circle-outline'} size={28} color="primary" />
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 88, height: 56, borderRadius: radii.icon },
});
