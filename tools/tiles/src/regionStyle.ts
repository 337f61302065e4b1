import type {AreaKind, LineKind} from './classify';
import {createLabelPasses} from './labelStyle';
import type {Palette} from './palettes';
import {
  type Pass,
  type Stylesheet,
  createFill,
  createRule,
  createStroke,
} from './stylesheet';

export const MIN_REGION_ZOOM = 12;
export const MAX_REGION_ZOOM = 17;

const AREA_KINDS: AreaKind[] = [
  'water',
  'wood',
  'pitch',
  'park',
  'sand',
  'campus',
  'plaza',
];

/** Widths in points at zoom 12 to 17; 0 hides the line. */
const LINE_WIDTHS: Record<LineKind, number[]> = {
  stream: [0.5, 0.7, 1, 1.5, 2, 3],
  rail: [0.4, 0.5, 0.5, 0.6, 0.8, 1.1],
  path: [0, 0, 0, 0.6, 1.1, 1.8],
  service: [0, 0, 0.5, 1.1, 2.2, 4],
  pedestrian: [0, 0.6, 1.4, 3, 5.5, 10],
  minor: [0.5, 1, 2.2, 4.5, 8, 13],
  medium: [0.9, 1.7, 3.2, 6, 10, 16],
  major: [1.4, 2.4, 4.2, 7.5, 12, 19],
  ramp: [0.7, 1.2, 2, 3.5, 6, 10],
  motorway: [1.8, 2.8, 4.4, 7, 11, 18],
};

// In drawing order.
const ROAD_KINDS: LineKind[] = [
  'service',
  'pedestrian',
  'minor',
  'medium',
  'major',
  'ramp',
  'motorway',
];

const EDGE_FADE_WIDTHS = [2, 4, 6, 8, 10, 12, 14, 16];

function createLinePasses(
  kind: LineKind,
  zoom: number,
  color: string,
  extraWidth = 0,
): Pass[] {
  const width = LINE_WIDTHS[kind][zoom - MIN_REGION_ZOOM];
  const stroke = createStroke(color, width + extraWidth);
  return width > 0
    ? [{layer: 'lines', rules: [createRule(`[kind] = '${kind}'`, stroke)]}]
    : [];
}

function createRoadPasses(palette: Palette, zoom: number): Pass[] {
  const isMotorway = (kind: LineKind) => kind === 'motorway' || kind === 'ramp';
  const casingWidth = zoom >= 15 ? 1.2 : 0.6;
  return [
    ...ROAD_KINDS.flatMap(kind =>
      createLinePasses(
        kind,
        zoom,
        isMotorway(kind) ? palette.motorwayCasing : palette.casing,
        kind === 'service' && zoom < 16 ? 0 : casingWidth,
      ),
    ),
    ...ROAD_KINDS.flatMap(kind =>
      createLinePasses(
        kind,
        zoom,
        isMotorway(kind) ? palette.motorway : palette.road,
      ),
    ),
  ];
}

function createBuildingPass(palette: Palette, zoom: number): Pass {
  const outline = createStroke(palette.buildingOutline, zoom >= 16 ? 0.5 : 0);
  return {
    layer: 'buildings',
    rules: [
      createRule(
        `[kind] = 'building' and ${zoom >= 15}`,
        createFill(palette.building),
        outline,
      ),
      createRule(
        `[kind] = 'landmark' and ${zoom >= 14}`,
        createFill(palette.landmark),
        outline,
      ),
    ],
  };
}

function createFillPass(layer: string, color: string): Pass {
  return {layer, rules: [createRule('true', createFill(color))]};
}

/** Erases everything outside the bounds, then fades the edge into the background. */
function createEdgePasses(): Pass[] {
  const fadeStrokes = EDGE_FADE_WIDTHS.map(width =>
    createStroke('black', width, {'stroke-opacity': 0.25}),
  );
  return [
    {...createFillPass('bounds', 'black'), attributes: {'comp-op': 'dst-in'}},
    {
      layer: 'bounds',
      rules: [createRule('true', ...fadeStrokes)],
      attributes: {'comp-op': 'dst-out'},
    },
  ];
}

export function createRegionStylesheet(
  palette: Palette,
  zoom: number,
): Stylesheet {
  return {
    backgroundColor: 'transparent',
    passes: [
      createFillPass('bounds', palette.land),
      createFillPass('seas', palette.water),
      createFillPass('islands', palette.land),
      {
        layer: 'areas',
        rules: AREA_KINDS.map(kind =>
          createRule(`[kind] = '${kind}'`, createFill(palette[kind])),
        ),
      },
      ...createLinePasses('stream', zoom, palette.water),
      ...createLinePasses('path', zoom, palette.path),
      ...createLinePasses('rail', zoom, palette.rail),
      createBuildingPass(palette, zoom),
      ...createRoadPasses(palette, zoom),
      ...createEdgePasses(),
      ...createLabelPasses(palette, zoom),
    ],
  };
}
