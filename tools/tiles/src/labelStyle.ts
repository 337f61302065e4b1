import type {Element} from 'xast';

import type {LabelKind, LineKind} from './classify';
import type {Palette} from './palettes';
import {type Pass, createRule, createText} from './stylesheet';

const SEMIBOLD_FACE = 'Pretendard Std SemiBold';

/** The least prominence at which a place is named, by zoom. */
const MIN_PROMINENCE: Record<number, number> = {
  12: 2060,
  13: 2000,
  14: 330,
  15: 150,
  16: 90,
  17: 45,
};

function createPlaceRule(
  kind: LabelKind,
  palette: Palette,
  zoom: number,
  attributes: Record<string, string | number>,
): Element {
  return createRule(
    `[kind] = '${kind}' and [prominence] >= ${MIN_PROMINENCE[zoom]}`,
    createText({
      size: zoom >= 16 ? 12 : 11.5,
      'halo-fill': palette.halo,
      'wrap-width': 84,
      'wrap-before': 'true',
      margin: 8,
      'repeat-distance': 250,
      ...attributes,
    }),
  );
}

function createPlacePass(palette: Palette, zoom: number): Pass {
  const rules = [
    createPlaceRule('station', palette, zoom, {
      fill: palette.stationText,
      'face-name': SEMIBOLD_FACE,
    }),
    createPlaceRule('water', palette, zoom, {
      fill: palette.waterText,
      'character-spacing': 0.4,
    }),
    createPlaceRule('park', palette, zoom, {fill: palette.parkText}),
    createPlaceRule('landmark', palette, zoom, {fill: palette.landmarkText}),
    createPlaceRule('square', palette, zoom, {fill: palette.landmarkText}),
  ];
  const districtRule = createPlaceRule('district', palette, zoom, {
    fill: palette.districtText,
    'face-name': SEMIBOLD_FACE,
    size: 10.5,
    'text-transform': 'uppercase',
    'character-spacing': 0.8,
  });
  return {
    layer: 'placeLabels',
    rules: zoom <= 15 ? [districtRule, ...rules] : rules,
  };
}

// In order of precedence.
const STREET_MIN_ZOOMS: [LineKind, number][] = [
  ['motorway', 14],
  ['major', 14],
  ['medium', 15],
  ['minor', 15],
  ['pedestrian', 16],
];

function createStreetPasses(palette: Palette, zoom: number): Pass[] {
  const text = createText({
    size: zoom >= 17 ? 11.5 : 10.5,
    fill: palette.streetText,
    'halo-fill': palette.halo,
    placement: 'line',
    spacing: 280,
    'repeat-distance': 180,
    'label-position-tolerance': 100,
    'max-char-angle-delta': 16,
    margin: zoom >= 16 ? 3 : 6,
  });
  return STREET_MIN_ZOOMS.filter(([, minZoom]) => zoom >= minZoom).map(
    ([kind]) => ({
      layer: 'streetLabels',
      rules: [createRule(`[kind] = '${kind}'`, text)],
    }),
  );
}

export function createLabelPasses(palette: Palette, zoom: number): Pass[] {
  return [createPlacePass(palette, zoom), ...createStreetPasses(palette, zoom)];
}
