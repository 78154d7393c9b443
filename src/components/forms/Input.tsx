import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '../Text';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { fonts } from '../theme/typography';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Uses the signage font, for times, amounts and codes. */
  isFigure?: boolean;
}

export function Input({ isFigure, style, ...props }: InputProps): ReactNode {
  const { colors, isDark } = useTheme();
  // A placeholder in the signage font would pass for a value.
  const font = isFigure && props.value ? styles.figure : styles.text;
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, font, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, minWidth: 0, padding: 0 },
  text: { fontFamily: fonts.regular, fontSize: 16 },
  figure: { fontFamily: fonts.signage, fontSize: 22 },
});
