import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TopBar } from '@/components/ui/TopBar';
import { radii, spacing } from '@/constants/layout';
import { PUZZLE_DRAWINGS } from '@/content/puzzle/drawings';
import { usePuzzlePictures } from '@/hooks/puzzle/usePuzzlePictures';
import { GRID_SIZES, type GridSize } from '@/lib/puzzle/game';

import { GridSizeOption } from './GridSizeOption';
import { PicturePicker } from './PicturePicker';

// The preview takes the height that the other controls leave, so that the sizes stay in view.
const CONTROLS_HEIGHT = 500;
const MIN_PREVIEW_HEIGHT = 140;
const MAX_PREVIEW_HEIGHT = 320;

export function PuzzlePickerScreen(): ReactElement {
  const router = useRouter();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const previewHeight = Math.min(
    MAX_PREVIEW_HEIGHT,
    height - insets.top - insets.bottom - CONTROLS_HEIGHT,
  );
  const pictures = usePuzzlePictures();
  const [selectedId, setSelectedId] = useState<string>();
  const [selectedSize, setSelectedSize] = useState<GridSize>(GRID_SIZES[0]);
  const picture = pictures.find(({ id }) => id === selectedId) ?? pictures[0] ?? PUZZLE_DRAWINGS[0];

  function startGame(): void {
    router.navigate({
      pathname: '/puzzle/[photoId]',
      params: { photoId: picture.id, grid: selectedSize },
    });
  }

  return (
    <Screen>
      <TopBar title="Puzzle" />
      <ScreenScroll>
        <View style={styles.titles}>
          <AppText role="heading" variant="display">
            Rebuild the old church
          </AppText>
          <AppText color="onSurfaceVariant">Choose a picture and a size.</AppText>
        </View>
        {previewHeight >= MIN_PREVIEW_HEIGHT && (
          <Picture
            source={picture.source}
            alt={picture.title}
            contentPosition="top"
            style={[styles.preview, { height: previewHeight }]}
          />
        )}
        <PicturePicker pictures={pictures} selectedId={picture.id} onSelect={setSelectedId} />
        <SectionLabel title="Size" />
        <View role="radiogroup" aria-label="Size">
          <AdaptiveRow>
            {GRID_SIZES.map((gridSize) => (
              <GridSizeOption
                key={gridSize}
                photoId={picture.id}
                gridSize={gridSize}
                isSelected={gridSize === selectedSize}
                onSelect={() => setSelectedSize(gridSize)}
              />
            ))}
          </AdaptiveRow>
        </View>
      </ScreenScroll>
      <ScreenFooter>
        <PillButton icon="puzzle-outline" label="Start" onPress={startGame} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2, paddingHorizontal: spacing.xs },
  preview: { borderRadius: radii.card },
});
