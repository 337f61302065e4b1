import {readFile} from 'node:fs/promises';

import postcss from 'postcss';
import tailwindcss from 'tailwindcss';

/** Returns the CSS of the app's classes and fonts. */
export async function buildStylesheet() {
  const fonts = JSON.parse(await readFile('src/theme/fonts.json', 'utf8'));
  const fontFaces = Object.values(fonts).map(
    family =>
      `@font-face {font-family: ${family}; src: url(/preview/fonts/${family}.otf);}`,
  );
  const {css} = await postcss([tailwindcss()]).process(
    await readFile('global.css', 'utf8'),
    {from: 'global.css'},
  );
  return [...fontFaces, css].join('\n');
}
