import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useTheme } from '@/context/ThemeProvider';

const RING = { cx: 16, cy: 16, r: 14, fill: 'none', strokeWidth: 3 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A ring around a stop sign. Decorative: text beside it states the same progress. */
export function ProgressRing({ percent }: { percent: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={32} height={32} viewBox="0 0 32 32">
      <Circle {...RING} stroke={colors.divider} />
      <Circle
        {...RING}
        stroke={colors.primary}
        strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
        transform="rotate(-90 16 16)"
      />
      <Rect x={11} y={11} width={10} height={10} rx={1.5} fill={colors.primary} />
    </Svg>
  );
}
