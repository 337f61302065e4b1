import {vars} from 'nativewind';
import {View, type ViewProps} from 'react-native';

import {type ColorScheme, PALETTES} from './colors';
import {ColorSchemeOverrideContext} from './useTheme';

interface ColorSchemeScopeProps extends Omit<ViewProps, 'style'> {
  colorScheme: ColorScheme;
}

/** A view whose descendants use `colorScheme` whatever the system setting. */
export function ColorSchemeScope({
  colorScheme,
  ...viewProps
}: ColorSchemeScopeProps) {
  const variables = Object.fromEntries(
    Object.entries(PALETTES[colorScheme]).map(([token, color]) => [
      `--color-${token}`,
      color,
    ]),
  );
  return (
    <ColorSchemeOverrideContext value={colorScheme}>
      <View style={vars(variables)} {...viewProps} />
    </ColorSchemeOverrideContext>
  );
}
