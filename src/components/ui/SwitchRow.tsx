import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

import { playLightHaptic } from './haptics';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchIndicatorProps {
  isOn: boolean;
  /** On, but without effect for now: drawn in grey. */
  isInactive?: boolean;
}

/** The picture of a switch, for a `Touchable` with the switch role. */
export function SwitchIndicator({ isOn, isInactive }: SwitchIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const accent = isOn && !isInactive ? 'primary' : 'outline';

  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        {
          borderColor: colors[accent],
          backgroundColor: isOn ? colors[accent] : colors.surfaceVariant,
        },
      ]}
    >
      {isOn ? (
        <View style={[styles.thumbOn, { backgroundColor: colors.onPrimary }]}>
          <Icon name="check" size={16} color={accent} />
        </View>
      ) : (
        <View style={[styles.thumbOff, { backgroundColor: colors.outline }]} />
      )}
    </View>
  );
}

interface SwitchRowProps
  extends SwitchIndicatorProps, Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch as a whole. */
export function SwitchRow({
  isOn,
  isInactive,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      titleVariant="label"
      trailing={<SwitchIndicator isOn={isOn} isInactive={isInactive} />}
      onPress={() => {
        playLightHaptic();
        onChange(!isOn);
      }}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  trackOn: { alignItems: 'flex-end' },
  thumbOn: {
    width: 24,
    height: 24,
    marginRight: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  thumbOff: { width: 16, height: 16, marginLeft: 6, borderRadius: radii.pill },
});
