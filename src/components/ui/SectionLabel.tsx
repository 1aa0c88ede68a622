import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { AppText } from './AppText';

interface SectionLabelProps {
  title: string;
  /** A count or a value at the right edge. */
  detail?: string;
  detailColor?: ColorName;
}

export function SectionLabel({
  title,
  detail,
  detailColor = 'onSurfaceVariant',
}: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="eyebrow" color="onSurfaceVariant" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="eyebrow" color={detailColor}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1 },
});
