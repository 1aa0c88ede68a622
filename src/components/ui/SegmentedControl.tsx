import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SurfaceCard } from './SurfaceCard';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  segments: readonly { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, isLargeText } = useTheme();

  return (
    <SurfaceCard role="tablist" style={[styles.container, !isLargeText && styles.row]}>
      {segments.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={[
              styles.segment,
              !isLargeText && styles.column,
              isSelected && {
                backgroundColor: colors.primaryContainer,
                borderColor: colors.primaryOutline,
              },
            ]}
          >
            {icon && <Icon name={icon} size={20} color={color} />}
            <AppText variant="label" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  container: { padding: 3 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.icon,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
