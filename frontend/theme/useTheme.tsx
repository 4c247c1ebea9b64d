import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const lightTheme: Theme = { colors: lightColors, isDark: false };
export const darkTheme: Theme = { colors: darkColors, isDark: true };

const ThemeOverrideContext = createContext<Theme | null>(null);

/** Gives its children `theme`, whatever the system setting is. */
export function ThemeOverride({ theme, children }: { theme: Theme; children: ReactNode }) {
  return <ThemeOverrideContext value={theme}>{children}</ThemeOverrideContext>;
}

export function useTheme(): Theme {
  const systemTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return useContext(ThemeOverrideContext) ?? systemTheme;
}
