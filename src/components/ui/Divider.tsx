import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';

/** The left inset that aligns a divider with the title of a `ListRow` that has an icon. */
export const ICON_ROW_INSET = 70;

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginLeft: inset, backgroundColor: colors.divider }} />;
}
