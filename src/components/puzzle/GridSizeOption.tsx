import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { usePuzzleRecord } from '@/hooks/puzzle/usePuzzleRecords';
import { formatGridSize, type GridSize, listSlots } from '@/lib/puzzle/game';
import type { PuzzleRecord } from '@/lib/puzzle/records';
import { formatCount, formatDuration } from '@/lib/text/format';

import { OptionCard } from './OptionCard';

const ICON_SIZE = 36;

interface GridSizeOptionProps {
  photoId: string;
  gridSize: GridSize;
  isSelected: boolean;
  onSelect: () => void;
}

function describeRecord(record: PuzzleRecord | null | undefined, gridSize: GridSize): string[] {
  if (record) {
    return [`Best ${formatDuration(record.bestTimeSec)}`, formatCount(record.bestMoves, 'move')];
  }
  return [record === null ? 'Not played' : formatCount(gridSize * gridSize, 'piece')];
}

export function GridSizeOption({
  photoId,
  gridSize,
  ...option
}: GridSizeOptionProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const recordLines = describeRecord(usePuzzleRecord(photoId, gridSize), gridSize);
  const align = isLargeText ? 'left' : 'center';
  const cellStyle = {
    width: Math.floor(ICON_SIZE / gridSize) - 2,
    backgroundColor: option.isSelected ? colors.primary : colors.outline,
  };

  return (
    <OptionCard
      {...option}
      label={[formatGridSize(gridSize), ...recordLines].join(', ')}
      style={[styles.card, isLargeText && styles.row]}
    >
      <View style={styles.icon}>
        {listSlots(gridSize).map((slot) => (
          <View key={slot} style={[styles.cell, cellStyle]} />
        ))}
      </View>
      <View style={styles.texts}>
        <AppText variant="label" color={option.isSelected ? 'primary' : 'onSurface'} align={align}>
          {formatGridSize(gridSize)}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" align={align}>
          {recordLines.join('\n')}
        </AppText>
      </View>
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: 10 },
  row: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.lg },
  icon: { width: ICON_SIZE, height: ICON_SIZE, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { aspectRatio: 1, margin: 1, borderRadius: 2 },
  texts: { flexShrink: 1 },
});
