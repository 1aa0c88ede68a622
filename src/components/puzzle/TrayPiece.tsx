import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { Picture } from '@/components/ui/Picture';
import { shadows } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { usePieceDrag } from '@/hooks/puzzle/usePieceDrag';
import { describeSlot, getCellCenter, getCellOrigin } from '@/lib/puzzle/geometry';
import type { PuzzleLayout } from '@/lib/puzzle/layout';

const PIECE_GAP = 6;
const PIECE_RADIUS = 6;

interface TrayPieceProps {
  source: number | string;
  piece: number;
  trayIndex: number;
  layout: PuzzleLayout;
  hoveredSlot: SharedValue<number | null>;
  isSelected: boolean;
  onSelect: () => void;
  onDrop: (slot: number) => void;
}

export function TrayPiece({
  source,
  piece,
  trayIndex,
  layout: { board, tray },
  hoveredSlot,
  isSelected,
  onSelect,
  onDrop,
}: TrayPieceProps): ReactElement {
  const { colors } = useTheme();
  const { columnCount } = board;
  const label = `Piece from ${describeSlot(piece, columnCount)}`;
  const size = tray.cellSize - PIECE_GAP;
  const center = getCellCenter(tray, trayIndex);
  const frame = { left: center.x - size / 2, top: center.y - size / 2, width: size, height: size };
  const crop = getCellOrigin({ origin: { x: 0, y: 0 }, columnCount, cellSize: size }, piece);
  const { gesture, containerStyle, dragStyle } = usePieceDrag({
    piece,
    center,
    size,
    board,
    hoveredSlot,
    onDragStart: onSelect,
    onDrop,
  });

  // Not a Touchable: its pressed state would fade the piece for the length of a drag.
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.container, frame, containerStyle]}>
        <Animated.View style={[styles.piece, isSelected && styles.raised, dragStyle]}>
          <Pressable
            role="button"
            aria-label={isSelected ? `${label}, selected` : label}
            onPress={onSelect}
            style={styles.button}
          >
            {({ pressed }) => (
              <>
                <Picture
                  source={source}
                  contentPosition="top"
                  // Every piece shows the same image, which is then decoded once.
                  cachePolicy="memory"
                  style={[
                    styles.picture,
                    { left: -crop.x, top: -crop.y, width: size * columnCount },
                  ]}
                />
                <View
                  style={[
                    styles.outline,
                    isSelected || pressed
                      ? { borderWidth: 3, borderColor: colors.primary }
                      : { borderWidth: 1.5, borderColor: colors.surface },
                  ]}
                />
              </>
            )}
          </Pressable>
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute' },
  piece: { flex: 1, borderRadius: PIECE_RADIUS, boxShadow: shadows.card },
  raised: { boxShadow: shadows.floating },
  button: { flex: 1, borderRadius: PIECE_RADIUS, overflow: 'hidden' },
  picture: { position: 'absolute', aspectRatio: 1, pointerEvents: 'none' },
  outline: { flex: 1, borderRadius: PIECE_RADIUS },
});
