import {Dimensions} from 'react-native';

import typeScale from '@/theme/typeScale.json';

/**
 * Stands in for the system's text size, which react-native-web fixes at 1.
 * Unlike a phone, it also enlarges text that sets `maxFontSizeMultiplier`.
 */
export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = name => Object.assign(getDimensions(name), {fontScale});

  const styleSheet = new CSSStyleSheet();
  for (const [name, [size, lineHeight]] of Object.entries(typeScale)) {
    styleSheet.insertRule(
      `.text-${name}:not([data-testid="map"] *) {
        font-size: ${size * fontScale}px;
        line-height: ${lineHeight * fontScale}px;
      }`,
    );
  }
  document.adoptedStyleSheets = [styleSheet];
}
