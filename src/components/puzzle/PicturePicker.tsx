import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import type { PuzzlePicture } from '@/hooks/puzzle/usePuzzlePictures';

import { OptionCard } from './OptionCard';

// On a phone, part of a fourth card shows that the row scrolls.
const CARD_WIDTH = 106;

interface PicturePickerProps {
  pictures: PuzzlePicture[];
  selectedId: string;
  onSelect: (id: string) => void;
}

export function PicturePicker({
  pictures,
  selectedId,
  onSelect,
}: PicturePickerProps): ReactElement {
  const { textScale } = useTheme();
  const cardWidth = CARD_WIDTH * Math.max(1, Math.min(textScale, maxTextScales.caption));

  return (
    <ScrollView
      role="radiogroup"
      aria-label="Picture"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.cards}
    >
      {pictures.map(({ id, source, title }) => (
        <OptionCard
          key={id}
          label={title}
          isSelected={id === selectedId}
          onSelect={() => onSelect(id)}
          style={[styles.card, { width: cardWidth }]}
        >
          <Picture source={source} contentPosition="top" style={styles.thumbnail} />
          <View style={styles.titleRow}>
            {id === selectedId && <Icon name="check-circle" size={14} color="primary" />}
            <AppText
              variant="badge"
              color={id === selectedId ? 'primary' : 'onSurface'}
              align="center"
              maxScale={maxTextScales.caption}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
          </View>
        </OptionCard>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg },
  cards: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { flexGrow: 1, padding: spacing.xs },
  thumbnail: { aspectRatio: 3 / 2, borderRadius: spacing.sm },
  titleRow: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: spacing.xs,
  },
  title: { flexShrink: 1 },
});
