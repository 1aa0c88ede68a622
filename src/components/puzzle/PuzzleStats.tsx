import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { useElapsedSec } from '@/hooks/puzzle/usePuzzleGame';
import type { Game } from '@/lib/puzzle/game';
import { formatDuration } from '@/lib/text/format';

interface PuzzleStatsProps {
  game: Game;
  bestTimeSec: number | undefined;
}

export function PuzzleStats({ game, bestTimeSec }: PuzzleStatsProps): ReactElement {
  const { colors } = useTheme();
  const elapsedSec = useElapsedSec(game);
  const bestTime = bestTimeSec === undefined ? '—' : formatDuration(bestTimeSec);
  const stats = [
    { label: 'Time', value: formatDuration(elapsedSec), color: 'onSurface' },
    { label: 'Moves', value: String(game.moveCount), color: 'onSurface' },
    { label: 'Best', value: bestTime, color: 'primary' },
  ] as const;

  return (
    <SurfaceCard style={styles.card}>
      {stats.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={[styles.stat, index > 0 && { borderLeftWidth: 1, borderColor: colors.divider }]}
        >
          <AppText variant="eyebrow" color="onSurfaceVariant" maxScale={maxTextScales.caption}>
            {label}
          </AppText>
          <AppText
            variant="barTitle"
            color={color}
            maxScale={maxTextScales.caption}
            style={styles.value}
          >
            {value}
          </AppText>
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: spacing.sm },
  stat: { flex: 1, alignItems: 'center' },
  value: { fontVariant: ['tabular-nums'] },
});
