import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { formatRankLabel, RANKS } from '@/lib/commemoration/ranks';
import type { NameList } from '@/lib/commemoration/types';

interface RankPickerProps {
  list: NameList;
  rank: string;
  onChange: (rank: string) => void;
}

function getOptionLabel(rank: string): string {
  return formatRankLabel(rank) || 'None';
}

export function RankPicker({ list, rank, onChange }: RankPickerProps): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={styles.field}>
      <SectionLabel title="Rank (optional)" />
      <SurfaceCard style={[styles.card, { borderColor: colors.outline }]}>
        <ListRow
          aria-label={`Rank: ${getOptionLabel(rank)}`}
          aria-expanded={isExpanded}
          title={getOptionLabel(rank)}
          titleVariant="body"
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.selectedRank}
        />
        {isExpanded && (
          <View role="radiogroup" aria-label="Rank" style={styles.chips}>
            {['', ...RANKS[list]].map((option) => (
              <Touchable
                key={option}
                role="radio"
                aria-checked={option === rank}
                onPress={() => {
                  onChange(option);
                  setIsExpanded(false);
                }}
                style={[
                  styles.chip,
                  { backgroundColor: colors[option === rank ? 'primary' : 'surfaceVariant'] },
                ]}
              >
                <AppText variant="smallLabel" color={option === rank ? 'onPrimary' : 'onSurface'}>
                  {getOptionLabel(option)}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </SurfaceCard>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  card: { borderRadius: radii.field, borderWidth: 1.5 },
  selectedRank: { minHeight: 48 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
