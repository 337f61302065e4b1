import type {Palette} from './palettes';
import {
  type Stylesheet,
  createFill,
  createRule,
  createStroke,
  createText,
} from './stylesheet';

export const MAX_WORLD_ZOOM = 4;

/** The smallest country that is named, in square kilometres, at zoom 0 to 4. */
const MIN_COUNTRY_AREAS = [1e9, 7e6, 9e5, 2e5, 2.5e4];

export function createWorldStylesheet(
  palette: Palette,
  zoom: number,
): Stylesheet {
  const border = createStroke(palette.border, 0.3 + 0.1 * zoom);
  const countryName = createText({
    size: 11.5,
    fill: palette.streetText,
    'halo-fill': palette.land,
    'wrap-width': 70,
    'wrap-before': 'true',
    margin: 6,
  });
  return {
    backgroundColor: palette.water,
    passes: [
      {layer: 'land', rules: [createRule('true', createFill(palette.land))]},
      {layer: 'borders', rules: [createRule('true', border)]},
      {
        layer: 'countryLabels',
        rules: [
          createRule(`[areaKm2] >= ${MIN_COUNTRY_AREAS[zoom]}`, countryName),
        ],
      },
    ],
  };
}
