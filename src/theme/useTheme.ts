import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';

import {type ColorScheme, PALETTES, type Palette} from './colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
}

export const ColorSchemeOverrideContext = createContext<ColorScheme | null>(
  null,
);

/** For SVG and library props; views take their colours from classes. */
export function useTheme(): Theme {
  const override = useContext(ColorSchemeOverrideContext);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = override ?? systemScheme;
  return {colorScheme, colors: PALETTES[colorScheme]};
}
