import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/context/ThemeProvider';

const SCROLL_PATH = 'M16 12c8-10 18-8 18-2c0 5-7 5-7 1M16 12c8 10 18 8 18 2M34 12h62';
const LEAF_PATH =
  'M38 12q7-7 14 0q-7 7-14 0zM56 12l3-3 3 3-3 3zM96.5 12a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0';
const STAR_PATH = 'M0 2q2 8 10 10q-8 2-10 10q-2-8-10-10q8-2 10-10z';

export function OrnamentDivider({ color = 'primary' }: { color?: ColorName }): ReactElement {
  const tint = useTheme().colors[color];

  return (
    <Svg aria-hidden width={170} height={20} viewBox="-102 0 204 24" style={styles.ornament}>
      {['scale(1 1)', 'scale(-1 1)'].map((transform) => (
        <G key={transform} transform={transform}>
          <Path d={SCROLL_PATH} fill="none" stroke={tint} strokeWidth={1.1} strokeLinecap="round" />
          <Path d={LEAF_PATH} fill={tint} />
        </G>
      ))}
      <Path d={STAR_PATH} fill={tint} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ornament: { alignSelf: 'center', flexShrink: 0 },
});
