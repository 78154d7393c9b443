import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/theme';
import { textStyles, type TextVariant } from './theme/typography';

export const MAX_FONT_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for captions and section labels, otherwise to `text`. */
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const defaultColor =
    variant === 'caption' || variant === 'sectionLabel' ? 'textSecondary' : 'text';
  const isLarge = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? 1.1 : MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color ?? defaultColor], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
