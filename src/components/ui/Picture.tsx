import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { NIGHT_IMAGE_OPACITY } from '@/constants/colors';
import { useTheme } from '@/context/ThemeProvider';
import { useOnForeground } from '@/context/useOnAppState';
import { useOnReconnect } from '@/hooks/useOnReconnect';

import { Icon } from './Icon';

interface PictureProps extends Omit<ImageProps, 'source' | 'style' | 'onError'> {
  /** A bundled image or an absolute URI. */
  source: number | string;
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
}

function FailedPicture({ onRetry }: { onRetry: () => void }): ReactElement {
  useOnReconnect(onRetry);
  useOnForeground(onRetry);

  return (
    <View accessible role="img" aria-label="The picture did not load">
      <Icon name="image-off-outline" color="onSurfaceVariant" />
    </View>
  );
}

/** An image that is dimmed at night and shows a placeholder when it cannot load. */
export function Picture({ source, style, alt = '', ...imageProps }: PictureProps): ReactElement {
  const { colors, isNight } = useTheme();
  const [failedSource, setFailedSource] = useState<PictureProps['source']>();

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}>
      {failedSource === source ? (
        <FailedPicture onRetry={() => setFailedSource(undefined)} />
      ) : (
        <Image
          source={source}
          alt={alt}
          accessibilityLabel={alt}
          accessible={alt !== ''}
          recyclingKey={String(source)}
          onError={() => setFailedSource(source)}
          style={[StyleSheet.absoluteFill, isNight && styles.dimmed]}
          {...imageProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  dimmed: { opacity: NIGHT_IMAGE_OPACITY },
});
