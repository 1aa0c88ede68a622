import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { spacing } from '@/constants/layout';

import type { DayMark } from './dayMarks';

interface DayBadgesProps {
  marks: DayMark[];
  style?: StyleProp<ViewStyle>;
}

export function DayBadges({ marks, style }: DayBadgesProps): ReactElement {
  return (
    <View style={[styles.badges, style]}>
      {marks.map((mark) => (
        <Badge key={mark.label} {...mark} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
});
