import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

interface ThemedSliderProps extends Omit<SliderProps, 'ref' | 'style'> {
  label: string;
  /** The value as a screen reader speaks it. */
  valueText: string;
}

export function ThemedSlider({
  label,
  valueText,
  ...sliderProps
}: ThemedSliderProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Slider
      aria-label={label}
      aria-valuemin={sliderProps.minimumValue}
      aria-valuemax={sliderProps.maximumValue}
      aria-valuenow={Math.round(sliderProps.value ?? 0)}
      aria-valuetext={valueText}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.primary}
      style={{ height: MIN_TOUCH_SIZE }}
      {...sliderProps}
    />
  );
}
