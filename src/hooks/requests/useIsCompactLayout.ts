import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';

const REGULAR_MIN_WIDTH = 360;

/** True with large text or in a narrow window, where long labels wrap beside a button. */
export function useIsCompactLayout(): boolean {
  const { isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  return isLargeText || width < REGULAR_MIN_WIDTH;
}
