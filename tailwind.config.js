const palettes = require('./src/theme/palettes.json');
const fonts = require('./src/theme/fonts.json');
const typeScale = require('./src/theme/typeScale.json');

function mapEntries(object, transform) {
  return Object.fromEntries(Object.entries(object).map(transform));
}

function createColorVariables(palette) {
  return mapEntries(palette, ([token, color]) => [`--color-${token}`, color]);
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // Each weight is its own font family, so `font-bold` selects a family.
  corePlugins: {fontWeight: false},
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(palettes.light, ([token]) => [
        token,
        `var(--color-${token})`,
      ]),
    },
    fontSize: mapEntries(typeScale, ([name, [size, lineHeight]]) => [
      name,
      [
        `${size}px`,
        {
          lineHeight: `${lineHeight}px`,
          letterSpacing: `${(size * (size >= 24 ? -2 : -1)) / 100}px`,
        },
      ],
    ]),
    extend: {
      fontFamily: fonts,
      borderRadius: {
        badge: '6px',
        control: '8px',
        banner: '12px',
        tile: '14px',
        card: '20px',
      },
    },
  },
  plugins: [
    ({addBase}) =>
      addBase({
        ':root': createColorVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': createColorVariables(palettes.dark),
        },
      }),
  ],
};
