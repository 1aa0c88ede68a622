import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { materialIcons } from '@/constants/materialIcons';
import { useTheme } from '@/context/ThemeProvider';

/** A Material Design icon, or one of the app's own two. */
export type IconName = keyof typeof materialIcons | 'orthodox-cross' | 'dome';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const CROSS_PATH = 'M11 1h2v22h-2zM8.5 3.6h7v1.8h-7zM5 7.4h14v2H5zM8 15l8 3.2v2L8 17z';
const DOME_PATH =
  'M12 .9v5.3M10 2.7h4M12 6c.6 2.6 6 3.6 6 7.2c0 1.5-.9 2.5-2 3H8c-1.1-.5-2-1.5-2-3C6 9.6 11.4 8.6 12 6zM8 16.3V22M16 16.3V22M4.5 22h15M12 22v-2.6';

function getPathProps(name: IconName, tint: string): PathProps {
  switch (name) {
    case 'orthodox-cross':
      return { d: CROSS_PATH, fill: tint };
    case 'dome':
      return {
        d: DOME_PATH,
        fill: 'none',
        stroke: tint,
        strokeWidth: 1.8,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
      };
    default:
      // The body of each Material icon is a single <path> element.
      return { d: / d="([^"]+)"/.exec(materialIcons[name].body)?.[1], fill: tint };
  }
}

/** Decorative: the control that contains it carries the accessibility label. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  color = 'onSurface',
}: IconProps): ReactElement {
  const tint = useTheme().colors[color];

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
      <Path {...getPathProps(name, tint)} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  icon: { flexShrink: 0, pointerEvents: 'none' },
});
