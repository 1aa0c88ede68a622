import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { playLightHaptic } from '@/components/ui/haptics';
import { PillButton } from '@/components/ui/PillButton';
import { radii, spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { type PuzzleLayout, TRAY_HEADER_HEIGHT } from '@/lib/puzzle/layout';

import { Board } from './Board';
import { TrayPiece } from './TrayPiece';

const HINTS = {
  initial: 'Drag a piece, or tap it and then tap a slot.',
  selected: 'Now choose its slot on the board.',
  unselected: 'Choose a piece first.',
  placed: 'That piece is in place.',
  misplaced: 'That piece belongs somewhere else.',
};

interface PlayAreaProps {
  source: number | string;
  layout: PuzzleLayout;
  tray: number[];
  isGuideVisible: boolean;
  onMove: (piece: number, slot: number) => void;
  onSkipPieces: (count: number) => void;
}

/** The board, the tray and the hint. The tray does not scroll, so every drag moves a piece. */
export function PlayArea({
  source,
  layout,
  tray,
  isGuideVisible,
  onMove,
  onSkipPieces,
}: PlayAreaProps): ReactElement {
  const { colors } = useTheme();
  const hoveredSlot = useSharedValue<number | null>(null);
  const [selectedPiece, setSelectedPiece] = useState<number | null>(null);
  const [hint, setHint] = useState(HINTS.initial);

  function showHint(text: string): void {
    setHint(text);
    AccessibilityInfo.announceForAccessibility(text);
  }

  function selectPiece(piece: number): void {
    if (piece !== selectedPiece) {
      setSelectedPiece(piece);
      showHint(HINTS.selected);
    }
  }

  function movePiece(piece: number | null, slot: number): void {
    if (piece === null) {
      return showHint(HINTS.unselected);
    }
    if (piece === slot) {
      playLightHaptic();
      setSelectedPiece(null);
    }
    showHint(piece === slot ? HINTS.placed : HINTS.misplaced);
    onMove(piece, slot);
  }

  function showMorePieces(): void {
    setSelectedPiece(null);
    setHint(HINTS.initial);
    onSkipPieces(layout.trayCapacity);
  }

  return (
    <>
      <View style={{ height: layout.height }}>
        <Board
          source={source}
          board={layout.board}
          emptySlots={tray}
          hoveredSlot={hoveredSlot}
          isGuideVisible={isGuideVisible}
          onSlotPress={(slot) => movePiece(selectedPiece, slot)}
        />
        <View style={styles.trayHeader}>
          <AppText variant="eyebrow" color="onSurfaceVariant" maxScale={maxTextScales.tab}>
            Pieces · {tray.length} left
          </AppText>
          {tray.length > layout.trayCapacity && (
            <PillButton
              variant="text"
              icon="autorenew"
              label="More"
              aria-label="More pieces"
              maxScale={maxTextScales.tab}
              onPress={showMorePieces}
              style={styles.moreButton}
            />
          )}
        </View>
        <View
          style={[
            styles.tray,
            { backgroundColor: colors.surfaceVariant, borderColor: colors.divider },
          ]}
        />
        {tray.slice(0, layout.trayCapacity).map((piece, trayIndex) => (
          <TrayPiece
            key={piece}
            source={source}
            piece={piece}
            trayIndex={trayIndex}
            layout={layout}
            hoveredSlot={hoveredSlot}
            isSelected={piece === selectedPiece}
            onSelect={() => selectPiece(piece)}
            onDrop={(slot) => movePiece(piece, slot)}
          />
        ))}
      </View>
      <AppText
        variant="caption"
        color={hint === HINTS.misplaced ? 'rubric' : 'onSurfaceVariant'}
        align="center"
        maxScale={maxTextScales.caption}
      >
        {hint}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  trayHeader: {
    height: TRAY_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
  },
  moreButton: { paddingVertical: 0 },
  tray: { flex: 1, borderRadius: radii.field, borderWidth: 1 },
});
