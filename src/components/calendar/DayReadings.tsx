import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { spacing } from '@/constants/layout';
import { fontFamilies } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { formatReference } from '@/lib/calendar/dayLabels';
import type { ReadingGroup } from '@/lib/calendar/types';

export function DayReadings({ groups }: { groups: ReadingGroup[] }): ReactElement {
  const { isLargeText } = useTheme();

  return (
    <>
      <SectionLabel title="Readings" />
      <SurfaceCard isPadded>
        {groups.map(({ label, references }, groupIndex) => (
          <View accessible key={groupIndex} style={!isLargeText && styles.row}>
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              style={!isLargeText && styles.labelColumn}
            >
              {label}
            </AppText>
            <AppText
              selectable
              variant="serifBody"
              style={[styles.references, !isLargeText && styles.referenceColumn]}
            >
              {references.map(formatReference).join('\n')}
            </AppText>
          </View>
        ))}
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  labelColumn: { flex: 1, minWidth: 104 },
  referenceColumn: { flex: 2.2 },
  references: { fontFamily: fontFamilies.serifBold },
});
