import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { colorsByScheme, type Colors, type ColorScheme } from '@/design/tokens';

/** Overrides the system colour scheme for a subtree, such as the camera or a share card. */
export const ColorSchemeContext = createContext<ColorScheme | null>(null);

export function useTheme(): { colorScheme: ColorScheme; colors: Colors } {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = use(ColorSchemeContext) ?? systemScheme;
  return { colorScheme, colors: colorsByScheme[colorScheme] };
}
