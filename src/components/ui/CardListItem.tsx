import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

import { Divider } from './Divider';

interface CardListItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  dividerInset?: number;
}

/** One row of a virtualized list, drawn so that the rows together look like a `RowGroup`. */
export function CardListItem({
  isFirst,
  isLast,
  dividerInset,
  children,
}: CardListItemProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      {!isFirst && <Divider inset={dividerInset} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
