import type {Tags} from './types';

/** For each kind, the tag values that select it. The first kind that matches wins. */
type Rules<Kind extends string> = Record<Kind, Record<string, string[]>>;

const AREA_RULES = {
  water: {
    natural: ['water'],
    waterway: ['riverbank', 'dock'],
    landuse: ['reservoir', 'basin'],
  },
  wood: {natural: ['wood', 'scrub'], landuse: ['forest']},
  pitch: {leisure: ['pitch', 'playground', 'track']},
  park: {
    leisure: ['park', 'garden', 'golf_course', 'dog_park', 'common'],
    landuse: ['grass', 'meadow', 'cemetery', 'recreation_ground', 'allotments'],
    natural: ['grassland', 'heath', 'wetland'],
  },
  sand: {natural: ['sand', 'beach']},
  campus: {amenity: ['university', 'college', 'school', 'hospital']},
  plaza: {place: ['square'], man_made: ['pier'], railway: ['platform']},
};

const LINE_RULES = {
  motorway: {highway: ['motorway', 'trunk']},
  ramp: {highway: ['motorway_link', 'trunk_link']},
  major: {highway: ['primary', 'secondary']},
  medium: {highway: ['tertiary', 'primary_link', 'secondary_link']},
  minor: {
    highway: ['residential', 'unclassified', 'living_street', 'tertiary_link'],
  },
  pedestrian: {highway: ['pedestrian']},
  service: {highway: ['service']},
  path: {highway: ['footway', 'path', 'cycleway', 'steps', 'track']},
  rail: {railway: ['rail', 'light_rail', 'subway']},
  stream: {waterway: ['river', 'canal', 'stream']},
};

const LANDMARK_RULES = {
  landmark: {
    tourism: ['attraction', 'museum', 'zoo'],
    amenity: ['place_of_worship', 'townhall', 'theatre', 'library'],
    historic: ['monument', 'castle'],
    building: ['cathedral', 'government', 'train_station', 'stadium'],
    shop: ['mall', 'department_store'],
  },
};

const LABEL_RULES = {
  district: {place: ['suburb', 'quarter', 'town', 'village']},
  station: {railway: ['station']},
  water: {natural: ['water', 'bay']},
  park: {leisure: ['park', 'garden'], landuse: ['cemetery', 'forest']},
  ...LANDMARK_RULES,
  square: {place: ['square']},
};

// At street scale these only repeat the road beside them.
const CLUTTER_RULES = {
  clutter: {
    footway: ['sidewalk', 'crossing'],
    cycleway: ['sidewalk', 'crossing'],
    service: ['driveway', 'parking_aisle', 'drive-through'],
  },
};

export type AreaKind = keyof typeof AREA_RULES;
export type LineKind = keyof typeof LINE_RULES;
export type LabelKind = keyof typeof LABEL_RULES;

function findKind<Kind extends string>(
  rules: Rules<Kind>,
  tags: Tags,
): Kind | undefined {
  return (Object.keys(rules) as Kind[]).find(kind =>
    Object.entries(rules[kind]).some(([key, values]) =>
      values.includes(tags[key] ?? ''),
    ),
  );
}

function hasTag(tags: Tags, key: string): boolean {
  return (tags[key] ?? 'no') !== 'no';
}

function isInvisible(tags: Tags): boolean {
  return (
    (hasTag(tags, 'tunnel') && tags.tunnel !== 'building_passage') ||
    hasTag(tags, 'indoor') ||
    tags.location === 'underground' ||
    Number(tags.level) < 0
  );
}

function isPavedArea(tags: Tags): boolean {
  return (
    ['pedestrian', 'footway'].includes(tags.highway ?? '') &&
    tags.area === 'yes'
  );
}

export function classifyArea(tags: Tags): AreaKind | undefined {
  if (isInvisible(tags)) {
    return undefined;
  }
  return isPavedArea(tags) ? 'plaza' : findKind(AREA_RULES, tags);
}

export function classifyBuilding(
  tags: Tags,
): 'landmark' | 'building' | undefined {
  if (!hasTag(tags, 'building') || isInvisible(tags)) {
    return undefined;
  }
  return findKind(LANDMARK_RULES, tags) ?? 'building';
}

export function classifyLine(tags: Tags): LineKind | undefined {
  const isOmitted =
    isInvisible(tags) || tags.area === 'yes' || findKind(CLUTTER_RULES, tags);
  return isOmitted ? undefined : findKind(LINE_RULES, tags);
}

export function classifyLabel(tags: Tags): LabelKind | undefined {
  return tags.name ? findKind(LABEL_RULES, tags) : undefined;
}
