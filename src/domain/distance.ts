import type {DistanceUnits} from '@/services/LocaleService';

const METERS_PER_FOOT = 0.3048;

const UNIT_SYSTEMS = {
  metric: {
    short: {symbol: 'm', meters: 1},
    long: {symbol: 'km', meters: 1000},
  },
  imperial: {
    short: {symbol: 'ft', meters: METERS_PER_FOOT},
    long: {symbol: 'mi', meters: 5280 * METERS_PER_FOOT},
  },
};

/** Rounds to what a phone's fix supports: "180 m", "1.3 km", "42 km". */
export function formatDistance(
  distanceMeters: number,
  units: DistanceUnits,
): string {
  const {short, long} = UNIT_SYSTEMS[units];
  const shortValue = Math.round(distanceMeters / short.meters / 10) * 10;
  if (shortValue < 1000) {
    return `${Math.max(10, shortValue)} ${short.symbol}`;
  }
  const longValue = distanceMeters / long.meters;
  const roundedValue =
    longValue < 10 ? Math.round(longValue * 10) / 10 : Math.round(longValue);
  return `${roundedValue} ${long.symbol}`;
}

/** Keeps one unit and one decimal, so that a column of values lines up. */
export function formatTrackDistance(
  distanceMeters: number,
  units: DistanceUnits,
): string {
  const {long} = UNIT_SYSTEMS[units];
  return `${(distanceMeters / long.meters).toFixed(1)} ${long.symbol}`;
}

/** Returns the next distance that reads as 1, 2 or 5 times a power of ten. */
export function roundUpDistance(
  distanceMeters: number,
  units: DistanceUnits,
): number {
  const {short, long} = UNIT_SYSTEMS[units];
  const unitMeters =
    distanceMeters <= 500 * short.meters ? short.meters : long.meters;
  const value = distanceMeters / unitMeters;
  const magnitude = 10 ** Math.floor(Math.log10(value));
  const step = [1, 2, 5].find(factor => factor * magnitude >= value) ?? 10;
  return step * magnitude * unitMeters;
}
