import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

/** Children side by side in equal columns, or stacked when the text is large. */
export function AdaptiveRow({ children }: PropsWithChildren): ReactElement {
  const { isLargeText } = useTheme();

  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!isLargeText && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'center' },
});
