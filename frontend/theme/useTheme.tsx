import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const lightTheme: Theme = { colors: lightColors, isDark: false };
export const darkTheme: Theme = { colors: darkColors, isDark: true };

const ThemeContext = createContext(lightTheme);

/** Gives its children `theme`, whatever the system setting is. */
export function ThemeOverride({ theme, children }: { theme: Theme; children: ReactNode }) {
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** The one subscription to the system setting, so that every view changes in the same render. */
export function SystemTheme({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
