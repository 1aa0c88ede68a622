import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Picture } from '@/components/ui/Picture';
import { PillButton } from '@/components/ui/PillButton';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { ScreenScroll } from '@/components/ui/Screen';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/constants/layout';
import type { PuzzleGame } from '@/hooks/puzzle/usePuzzleGame';
import type { GridSize } from '@/lib/puzzle/game';
import { computeLayout } from '@/lib/puzzle/layout';

import { PlayArea } from './PlayArea';

// The top bar, the statistics, the hint and the buttons, at the default text size.
const SURROUNDING_HEIGHT = 250;
// On a short screen the hint and the buttons scroll out of view before the board shrinks further.
const MIN_PLAY_AREA_HEIGHT = 380;
// On a narrower screen, an icon would wrap the label of its button.
const MIN_WIDTH_FOR_ICONS = 375;

interface GameInProgressProps extends PropsWithChildren {
  source: number | string;
  gridSize: GridSize;
  puzzleGame: PuzzleGame;
}

/** The play area and its buttons, below `children`. */
export function GameInProgress({
  source,
  gridSize,
  puzzleGame: { game, pause, resume, move, skipPieces },
  children,
}: GameInProgressProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isGuideVisible, setIsGuideVisible] = useState(false);
  const guideIcon = isGuideVisible ? 'eye-off-outline' : 'eye-outline';
  const hasButtonIcons = width >= MIN_WIDTH_FOR_ICONS;
  const layout = computeLayout(
    gridSize,
    Math.min(width, MAX_CONTENT_WIDTH) - insets.left - insets.right - 2 * spacing.lg,
    Math.max(MIN_PLAY_AREA_HEIGHT, height - insets.top - insets.bottom - SURROUNDING_HEIGHT),
  );

  return (
    <ScreenScroll alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {children}
      {game.resumedAtMs === null ? (
        <PlaceholderCard
          illustration={<Picture source={source} contentPosition="top" style={styles.picture} />}
          title="Paused"
          message="The timer has stopped, and your pieces are where you left them."
        >
          <PillButton icon="play" label="Continue" onPress={resume} />
        </PlaceholderCard>
      ) : (
        <>
          <PlayArea
            source={source}
            layout={layout}
            tray={game.tray}
            isGuideVisible={isGuideVisible}
            onMove={move}
            onSkipPieces={skipPieces}
          />
          <View style={styles.actions}>
            <AdaptiveRow>
              <PillButton
                variant={isGuideVisible ? 'tonal' : 'outline'}
                icon={hasButtonIcons ? guideIcon : undefined}
                label={isGuideVisible ? 'Hide picture' : 'Show picture'}
                onPress={() => setIsGuideVisible(!isGuideVisible)}
              />
              <PillButton
                variant="outline"
                icon={hasButtonIcons ? 'pause' : undefined}
                label="Pause"
                onPress={pause}
              />
            </AdaptiveRow>
          </View>
        </>
      )}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.md },
  picture: { width: '50%', aspectRatio: 1, borderRadius: radii.card },
  actions: { marginTop: 'auto' },
});
