import {PALETTES} from './colors';

const SURFACES = ['background', 'surface', 'surface-muted'];
const TONES = ['primary', 'success', 'warning', 'danger'];
const TINTS = TONES.map(tone => `${tone}-subtle`);

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...listPairs(
    ['text-primary', 'text-secondary', 'primary'],
    [...SURFACES, ...TINTS],
  ),
  ...listPairs(['success', 'warning', 'danger'], SURFACES),
  ...TONES.map(tone => [tone, `${tone}-subtle`]),
  ...listPairs(['background'], ['text-primary', 'warning']),
  ['on-primary', 'primary'],
  ['on-hero', 'hero'],
];

const GRAPHIC_PAIRS = [
  ...listPairs(['on-pin'], ['pin-permanent', 'pin-portable', 'pin-stale']),
  ...listPairs(['border-strong', 'pin-portable'], ['background', 'surface']),
  ['on-hero', 'hero-track'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  test.each(TEXT_PAIRS)(
    'has a contrast of 4.5 for %s text on %s',
    (foreground, background) => {
      expect(
        getContrastRatio(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(GRAPHIC_PAIRS)(
    'has a contrast of 3 for %s shapes on %s',
    (foreground, background) => {
      expect(
        getContrastRatio(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
