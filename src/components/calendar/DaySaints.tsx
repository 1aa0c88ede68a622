import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { spacing } from '@/constants/layout';
import { textTokens } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { formatName } from '@/lib/calendar/dayLabels';

export function DaySaints({ saints }: { saints: string[] }): ReactElement {
  const firstLineHeight = textTokens.serifBody.lineHeight * useTheme().textScale;

  return (
    <>
      <SectionLabel title="Saints of the day" />
      <SurfaceCard isPadded>
        {saints.map((saint) => (
          <View key={saint} style={styles.row}>
            <View style={[styles.bullet, { height: firstLineHeight }]}>
              <Icon name="star-four-points" size={11} color="rubric" />
            </View>
            <AppText variant="serifBody" style={styles.name}>
              {formatName(saint)}
            </AppText>
          </View>
        ))}
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  bullet: { justifyContent: 'center' },
  name: { flex: 1 },
});
