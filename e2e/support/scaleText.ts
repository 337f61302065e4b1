import type {Page} from '@playwright/test';

import typeScale from '@/theme/typeScale.json';

/**
 * Approximates the system's text size, which react-native-web ignores. Unlike a
 * phone, it also enlarges text that sets `maxFontSizeMultiplier`.
 */
export async function scaleText(page: Page, scale: number): Promise<void> {
  const rules = Object.entries(typeScale).map(
    ([name, [size, lineHeight]]) =>
      `.text-${name}:not([data-testid="map"] *) {font-size: ${size * scale}px; line-height: ${lineHeight * scale}px}`,
  );
  await page.addInitScript(css => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, rules.join('\n'));
}
