import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PillButton } from '@/components/ui/PillButton';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { NIGHT_IMAGE_OPACITY } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeProvider';
import { useZoom, type ZoomOptions } from '@/hooks/galleries/useZoom';
import type { Photo } from '@/lib/feed/types';
import { fitSize } from '@/lib/galleries/zoom';

import { TOP_BAR_HEIGHT } from './PhotoViewerBars';

const FADE_DURATION_MS = 150;

interface ZoomablePhotoProps extends ZoomOptions {
  photo: Photo;
  label: string;
}

export function ZoomablePhoto({ photo, label, ...zoomOptions }: ZoomablePhotoProps): ReactElement {
  const { apiClient } = useServices();
  const { isNight } = useTheme();
  const insets = useSafeAreaInsets();
  const [hasFailed, setHasFailed] = useState(false);
  const { width, height } = zoomOptions.viewport;
  // In portrait, a tall photo starts below the top bar, which would cover the cross on a dome.
  const margin = height > width ? insets.top + TOP_BAR_HEIGHT : 0;
  const size = fitSize(photo, { width, height: height - 2 * margin });
  const { gesture, contentStyle } = useZoom(size, zoomOptions);

  if (hasFailed) {
    return (
      <View style={[styles.page, styles.failure]}>
        <PlaceholderCard
          icon="image-off-outline"
          title="The photo did not load"
          message="Check your connection."
        >
          <PillButton icon="refresh" label="Retry" onPress={() => setHasFailed(false)} />
        </PlaceholderCard>
      </View>
    );
  }
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false} style={styles.page}>
        <Animated.View style={[styles.content, size, contentStyle]}>
          <Image
            testID="full-photo"
            source={apiClient.resolveMediaUrl(photo.url)}
            alt=""
            accessibilityLabel=""
            placeholder={apiClient.resolveMediaUrl(photo.thumbUrl)}
            placeholderContentFit="cover"
            contentFit="contain"
            // An image decoded at the size of the view would be blurred when zoomed.
            allowDownscaling={false}
            transition={FADE_DURATION_MS}
            onError={() => setHasFailed(true)}
            style={[StyleSheet.absoluteFill, isNight && styles.dimmed]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  failure: { padding: spacing.lg },
  content: { pointerEvents: 'none' },
  dimmed: { opacity: NIGHT_IMAGE_OPACITY },
});
