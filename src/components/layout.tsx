import type { ReactNode } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';

export interface LayoutProps extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: LayoutProps): ReactNode {
  return (
    <View style={[{ gap, flex, alignItems: align, justifyContent: justify }, style]} {...props} />
  );
}

export function Row({
  gap = 8,
  align = 'center',
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
