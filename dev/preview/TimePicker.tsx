import type { ReactElement } from 'react';

import { lightColors, nightColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { fontFamilies } from '@/constants/typography';
import type { TimePickerProps } from '@/lib/services/timePicker';

export function PreviewTimePicker({ time, isNight, onChange }: TimePickerProps): ReactElement {
  const colors = isNight ? nightColors : lightColors;

  return (
    <input
      aria-label="Time"
      type="time"
      defaultValue={time}
      // The value is empty while the input is incomplete.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        alignSelf: 'center',
        margin: spacing.md,
        padding: spacing.lg,
        border: `1px solid ${colors.outline}`,
        borderRadius: radii.field,
        background: colors.surface,
        color: colors.onSurface,
        colorScheme: isNight ? 'dark' : 'light',
        font: `32px ${fontFamilies.sansBold}`,
      }}
    />
  );
}
