export type TravelMode = 'walk' | 'bike' | 'drive';

const METERS_PER_MINUTE: Record<TravelMode, number> = {
  walk: 80,
  bike: 250,
  drive: 500,
};

const TRIP_NOUNS: Record<TravelMode, string> = {
  walk: 'walk',
  bike: 'ride',
  drive: 'drive',
};

/** Estimates from the straight-line distance: "2 min", "1 h 5 min". */
export function formatTravelTime(
  distanceMeters: number,
  travelMode: TravelMode,
): string {
  const totalMinutes = Math.max(
    1,
    Math.round(distanceMeters / METERS_PER_MINUTE[travelMode]),
  );
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Adds the kind of trip: "2 min walk". */
export function formatTrip(
  distanceMeters: number,
  travelMode: TravelMode,
): string {
  return `${formatTravelTime(distanceMeters, travelMode)} ${TRIP_NOUNS[travelMode]}`;
}
