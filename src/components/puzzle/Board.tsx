import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Picture } from '@/components/ui/Picture';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { type CellGrid, describeSlot, getCellOrigin } from '@/lib/puzzle/geometry';
import { FRAME_PADDING } from '@/lib/puzzle/layout';

// 65% as a hexadecimal colour suffix: the picture shows through, paler than the placed pieces.
const GUIDE_COVER_OPACITY = 'A6';

interface BoardProps {
  source: number | string;
  board: CellGrid;
  emptySlots: number[];
  hoveredSlot: SharedValue<number | null>;
  isGuideVisible: boolean;
  onSlotPress: (slot: number) => void;
}

/** The whole picture, with a cover over each slot that is still empty. */
export function Board({
  source,
  board,
  emptySlots,
  hoveredSlot,
  isGuideVisible,
  onSlotPress,
}: BoardProps): ReactElement {
  const { colors } = useTheme();
  const { cellSize, columnCount } = board;
  const localGrid = { ...board, origin: { x: 0, y: 0 } };
  const slotSize = { width: cellSize, height: cellSize };
  const coverColor = `${colors.surfaceVariant}${isGuideVisible ? GUIDE_COVER_OPACITY : ''}`;

  const highlightStyle = useAnimatedStyle(() => {
    const slot = hoveredSlot.get();
    const { x, y } = getCellOrigin(localGrid, slot ?? 0);
    return {
      opacity: slot !== null && emptySlots.includes(slot) ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });

  return (
    <SurfaceCard style={styles.frame}>
      <View style={[styles.slots, { width: cellSize * columnCount }]}>
        <Picture source={source} contentPosition="top" style={StyleSheet.absoluteFill} />
        {Array.from({ length: columnCount * columnCount }, (_, slot) => {
          const isEmpty = emptySlots.includes(slot);
          return (
            <View key={slot} style={[slotSize, isEmpty && { backgroundColor: coverColor }]}>
              {isEmpty ? (
                <Touchable
                  aria-label={`Slot in ${describeSlot(slot, columnCount)}`}
                  onPress={() => onSlotPress(slot)}
                  style={styles.fill}
                >
                  <View style={[styles.emptySlot, { borderColor: colors.outline }]} />
                </Touchable>
              ) : (
                <View style={[styles.placedPiece, { borderColor: colors.surface }]} />
              )}
            </View>
          );
        })}
        <Animated.View
          style={[
            styles.highlight,
            slotSize,
            { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
            highlightStyle,
          ]}
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  // The card's border is part of FRAME_PADDING.
  frame: { alignSelf: 'center', padding: FRAME_PADDING - 1 },
  slots: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: spacing.sm, overflow: 'hidden' },
  fill: { flex: 1 },
  emptySlot: { flex: 1, margin: 2, borderRadius: 6, borderWidth: 1, borderStyle: 'dashed' },
  placedPiece: { flex: 1, borderWidth: 0.5 },
  highlight: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: spacing.sm,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
