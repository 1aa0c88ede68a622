import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

interface ThemedSliderProps extends Pick<SliderProps, 'step' | 'onSlidingStart' | 'onValueChange'> {
  label: string;
  value: number;
  /** The value as a screen reader speaks it. */
  valueText: string;
  minimumValue: number;
  maximumValue: number;
  /** Called on release, and for each adjustment by a screen reader. */
  onSlidingComplete: (value: number) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** The number of adjustments that cover the range of a slider without `step`. */
const DEFAULT_STEP_COUNT = 20;

export function ThemedSlider({
  label,
  valueText,
  ...sliderProps
}: ThemedSliderProps): ReactElement {
  const { colors } = useTheme();
  const { value, minimumValue, maximumValue, onSlidingComplete } = sliderProps;
  const step = sliderProps.step ?? (maximumValue - minimumValue) / DEFAULT_STEP_COUNT;

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const adjustedValue = nativeEvent.actionName === 'increment' ? value + step : value - step;
    onSlidingComplete(Math.min(maximumValue, Math.max(minimumValue, adjustedValue)));
  }

  // Screen readers use the wrapper: the native slider ignores aria-* props and VoiceOver's
  // adjustments, and does not call onSlidingComplete for TalkBack's.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustValue}
      aria-label={label}
      aria-valuemin={minimumValue}
      aria-valuemax={Math.round(maximumValue)}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
    >
      <View aria-hidden>
        <Slider
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={{ height: MIN_TOUCH_SIZE }}
          {...sliderProps}
        />
      </View>
    </View>
  );
}
