import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { parseSchedule } from '@/lib/contacts/schedule';

export function ServiceSchedule({ schedule }: { schedule: string }): ReactElement {
  const { isLargeText } = useTheme();

  return (
    <>
      <SectionLabel title="Services" />
      <SurfaceCard isPadded>
        {parseSchedule(schedule).map((line, index) =>
          line.kind === 'text' ? (
            <AppText key={index} color="onSurfaceVariant">
              {line.text}
            </AppText>
          ) : (
            <View key={index} accessible style={!isLargeText && styles.row}>
              <AppText variant="serifBody" style={!isLargeText && styles.name}>
                {line.name}
              </AppText>
              {line.days !== '' && (
                <AppText
                  variant="caption"
                  color="onSurfaceVariant"
                  style={!isLargeText && styles.days}
                >
                  {line.days}
                </AppText>
              )}
              <AppText variant="label" style={[styles.time, !isLargeText && styles.timeColumn]}>
                {line.time}
              </AppText>
            </View>
          ),
        )}
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  name: { flex: 1, minWidth: '38%' },
  days: { flexShrink: 1, textAlign: 'right' },
  timeColumn: { maxWidth: '26%', textAlign: 'right' },
  time: { fontVariant: ['tabular-nums'] },
});
