import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { formatCount } from '@/lib/text/format';

import { AppText } from './AppText';
import { OrnamentDivider } from './OrnamentDivider';

interface OfflineFooterProps {
  hiddenCount: number;
  /** In the singular, such as "photo". */
  itemName: string;
}

/** Ends a list that omits items while the phone is offline. */
export function OfflineFooter({ hiddenCount, itemName }: OfflineFooterProps): ReactElement {
  return (
    <View style={styles.footer}>
      <OrnamentDivider />
      <AppText color="onSurfaceVariant" align="center">
        {formatCount(hiddenCount, `more ${itemName}`)} will appear when you are back online.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
});
