import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useGoBack } from '@/hooks/useGoBack';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TopBarProps extends PropsWithChildren {
  title: string;
}

/** The bar of a pushed screen: Back, the title, and `children` as its actions. */
export function TopBar({ title, children }: TopBarProps): ReactElement {
  const goBack = useGoBack();

  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-left" label="Back" onPress={goBack} />
      <AppText
        role="heading"
        variant="barTitle"
        maxScale={maxTextScales.tab}
        style={styles.barTitle}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** The large title of a tab's first screen, with `children` as its actions. */
export function ScreenTitle({ title, children }: TopBarProps): ReactElement {
  return (
    <View style={styles.titleRow}>
      <AppText role="heading" variant="screenTitle" style={styles.screenTitle}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  barTitle: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: 56,
  },
  screenTitle: { flexGrow: 1 },
});
