import palettes from './palettes.json';

export type ColorScheme = keyof typeof palettes;
export type ColorToken = keyof typeof palettes.light;
export type Palette = Record<ColorToken, string>;

export const PALETTES: Record<ColorScheme, Palette> = palettes;
