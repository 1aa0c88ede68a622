import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { radii, spacing } from '@/constants/layout';
import { useSavedImages } from '@/hooks/feed/useSavedImages';

const INITIAL_ASPECT_RATIO = 4 / 3;

export function ArticleImage({ url, caption }: { url: string; caption: string }): ReactElement {
  const { getImageUri } = useSavedImages();
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);

  return (
    <View style={styles.figure}>
      <Picture
        source={getImageUri(url)}
        alt={caption}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={[styles.picture, { aspectRatio }]}
      />
      {caption ? (
        <AppText aria-hidden variant="serifCaption" color="onSurfaceVariant" align="center">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.sm, paddingVertical: spacing.xs },
  picture: { width: '100%', borderRadius: radii.card },
});
