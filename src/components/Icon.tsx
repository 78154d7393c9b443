import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT_ASSETS = MaterialCommunityIcons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
