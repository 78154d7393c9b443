import { createContext, useContext } from 'react';

import { type Colors, darkColors, inverseColors, lightColors } from './colors';

interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };
export const inverseTheme: Theme = { isDark: true, colors: inverseColors };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
