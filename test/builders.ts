import {computeDestinationPoint} from 'geolib';

import type {
  Author,
  Me,
  ModerationItem,
  Note,
  Rank,
  Restroom,
  RestroomDetail,
  Story,
} from '@/api/generated';
import type {Coordinates} from '@/services/LocationService';

const EARTH_RADIUS_METERS = 6_378_137;

export const USER_POSITION: Coordinates = {lat: 60.1699, lng: 24.944};

export const RANKS: Rank[] = [
  {id: 1, name: 'Potty Rookie', minPoints: 0},
  {id: 2, name: 'Stall Scout', minPoints: 50},
  {id: 3, name: 'Flush Finder', minPoints: 200},
  {id: 4, name: 'Throne Tracker', minPoints: 500},
  {id: 5, name: 'Porcelain Legend', minPoints: 1000},
];

let idCount = 0;

/** Returns UUIDs in ascending order. */
export function createId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export const USER_ID = createId();

/** Formats a time as the API does, in whole seconds. */
export function formatTimestamp(timeMs = Date.now()): string {
  return new Date(timeMs).toISOString().replace(/\.\d+Z$/, 'Z');
}

/** Returns the position `distanceMeters` from `USER_POSITION`; 0° is north. */
export function getPositionAt(
  distanceMeters: number,
  bearingDegrees = 0,
): Coordinates {
  const {latitude, longitude} = computeDestinationPoint(
    USER_POSITION,
    distanceMeters,
    bearingDegrees,
    EARTH_RADIUS_METERS,
  );
  return {lat: latitude, lng: longitude};
}

export function buildRestroom(overrides: Partial<Restroom> = {}): Restroom {
  return {
    id: createId(),
    source: 'community',
    name: null,
    type: 'permanent',
    ...getPositionAt(100),
    fee: 'unknown',
    wheelchair: 'unknown',
    changingTable: 'unknown',
    accessRestriction: 'unknown',
    hours: null,
    accessNote: null,
    openingSchedule: null,
    status: 'active',
    createdBy: null,
    createdAt: formatTimestamp(),
    lastVerifiedAt: null,
    lockedUntil: null,
    ratingAvg: 0,
    ratingCount: 0,
    highFiveCount: 0,
    goneReports: 0,
    ...overrides,
  };
}

export function buildViewer(
  overrides: Partial<RestroomDetail['viewer']> = {},
): NonNullable<RestroomDetail['viewer']> {
  return {
    stars: null,
    hasHighFived: false,
    attributeReport: {wheelchair: null, changingTable: null, fee: null},
    availablePoints: {rate: 2, verify: 5, note: 2},
    ...overrides,
  };
}

export function buildRestroomDetail(
  overrides: Partial<RestroomDetail> = {},
): RestroomDetail {
  return {
    ...buildRestroom(),
    externalId: null,
    updatedAt: formatTimestamp(),
    sourceCheckedOn: null,
    noteCount: 0,
    storyCount: 0,
    contributor: null,
    visitorReportedAttributes: [],
    viewer: null,
    ...overrides,
  };
}

export function buildAuthor(overrides: Partial<Author> = {}): Author {
  return {
    id: createId(),
    displayName: 'trail_runner',
    rank: RANKS[1],
    ...overrides,
  };
}

export function buildNote(overrides: Partial<Note> = {}): Note {
  return {
    id: createId(),
    restroomId: createId(),
    text: 'Clean, with soap and paper.',
    status: 'visible',
    createdAt: formatTimestamp(),
    author: buildAuthor(),
    ...overrides,
  };
}

export function buildStory(overrides: Partial<Story> = {}): Story {
  return {
    id: createId(),
    restroomId: null,
    restroomName: null,
    text: 'Made it with seconds to spare.',
    status: 'visible',
    createdAt: formatTimestamp(),
    author: buildAuthor(),
    ...overrides,
  };
}

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: USER_ID,
    email: 'user@example.com',
    displayName: 'test_user',
    points: 0,
    rank: RANKS[0],
    nextRank: RANKS[1],
    isModerator: false,
    pushEnabled: true,
    createdAt: formatTimestamp(),
    counts: {restrooms: 0, ratings: 0, verifications: 0, stories: 0},
    availablePoints: {addPin: 10},
    ...overrides,
  };
}

export function buildModerationItem(
  overrides: Partial<ModerationItem> = {},
): ModerationItem {
  return {
    id: createId(),
    targetType: 'note',
    text: 'Buy cheap watches here.',
    restroomId: createId(),
    restroomName: null,
    restroomType: 'permanent',
    author: buildAuthor(),
    visibility: 'visible',
    reasonCounts: [{reason: 'spam', count: 1}],
    flaggedAt: formatTimestamp(),
    ...overrides,
  };
}
