import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { useTextStyle } from '@/hooks/useTextStyle';

import { AppText } from './AppText';
import { SectionLabel } from './SectionLabel';

interface AppTextInputProps extends TextInputProps {
  /** Read by screen readers. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A borderless input with the theme's colours and font scale. */
export function AppTextInput({
  label,
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, isNight } = useTheme();
  const scaledText = useTextStyle(variant);
  const { fontFamily, fontSize } = scaledText.style;

  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={isNight ? 'dark' : 'light'}
      maxFontSizeMultiplier={scaledText.maxFontSizeMultiplier}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      style={[styles.input, { fontFamily, fontSize, color: colors.onSurface }, style]}
      {...inputProps}
    />
  );
}

interface TextFieldProps extends AppTextInputProps {
  /** Such as "4 / 40". */
  counter?: string;
  hint?: string;
  error?: string;
}

/** An outlined input with its label above, and its error or hint below. */
export function TextField({
  counter,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.outline;
  const helperText = error ?? hint;

  return (
    <View style={styles.field}>
      <SectionLabel
        title={inputProps.label}
        detail={counter}
        detailColor={error ? 'rubric' : undefined}
      />
      <AppTextInput
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.outlined,
          inputProps.multiline && styles.multiline,
          { backgroundColor: colors.surface, borderColor: error ? colors.rubric : idleBorderColor },
          style,
        ]}
      />
      {helperText ? (
        <AppText
          aria-live="polite"
          variant="caption"
          color={error ? 'rubric' : 'onSurfaceVariant'}
          style={styles.helper}
        >
          {helperText}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
  field: { gap: spacing.sm },
  outlined: {
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1.5,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  helper: { paddingHorizontal: spacing.xs },
});
