import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { useGoBack } from '@/hooks/useGoBack';
import type { Photo } from '@/lib/feed/types';

export const TOP_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.xs;

// 85% as a hexadecimal colour suffix: text stays legible over a white photo.
const BAR_OPACITY = 'D9';
const MAX_CAPTION_HEIGHT_RATIO = 0.25;

interface PhotoViewerBarsProps {
  photos: Photo[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

/** Close and the position at the top; the caption between Previous and Next at the bottom. */
export function PhotoViewerBars({
  photos,
  currentIndex,
  onSelect,
}: PhotoViewerBarsProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const goBack = useGoBack();
  const barStyle = {
    backgroundColor: `${colors.background}${BAR_OPACITY}`,
    paddingLeft: insets.left + spacing.xs,
    paddingRight: insets.right + spacing.xs,
  };

  return (
    <>
      <View style={[styles.bar, barStyle, { top: 0, paddingTop: insets.top + spacing.xs }]}>
        <IconButton icon="close" label="Close" onPress={goBack} />
        <AppText
          aria-live="polite"
          variant="label"
          align="center"
          maxScale={maxTextScales.caption}
          style={styles.position}
        >
          {currentIndex + 1} of {photos.length}
        </AppText>
      </View>
      <View
        style={[styles.bar, barStyle, { bottom: 0, paddingBottom: insets.bottom + spacing.md }]}
      >
        <IconButton
          icon="chevron-left"
          label="Previous photo"
          size={28}
          disabled={currentIndex === 0}
          onPress={() => onSelect(currentIndex - 1)}
          style={styles.arrow}
        />
        <ScrollView key={currentIndex} style={{ maxHeight: height * MAX_CAPTION_HEIGHT_RATIO }}>
          <AppText variant="rubric" align="center" maxScale={maxTextScales.caption}>
            {photos[currentIndex]?.caption}
          </AppText>
        </ScrollView>
        <IconButton
          icon="chevron-right"
          label="Next photo"
          size={28}
          disabled={currentIndex === photos.length - 1}
          onPress={() => onSelect(currentIndex + 1)}
          style={styles.arrow}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  position: { flex: 1, marginRight: MIN_TOUCH_SIZE },
  // The arrows stay under the thumb when the caption's height changes.
  arrow: { alignSelf: 'flex-end' },
});
