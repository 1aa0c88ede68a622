import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { radii } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

interface OptionCardProps extends PropsWithChildren {
  /** Read by screen readers. */
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  style: StyleProp<ViewStyle>;
}

/** A card that is one radio button. */
export function OptionCard({
  label,
  isSelected,
  onSelect,
  style,
  children,
}: OptionCardProps): ReactElement {
  const { colors } = useTheme();

  return (
    <SurfaceCard
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.card,
        isSelected && { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
        style,
      ]}
    >
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.field, borderWidth: 1.5 },
});
