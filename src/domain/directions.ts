import type {LinkService} from '@/services/LinkService';
import type {Coordinates} from '@/services/LocationService';

import type {TravelMode} from './travelTime';

const MODE_PARAMETERS = {
  walk: {apple: 'w', googleIos: 'walking', googleAndroid: 'w'},
  bike: {apple: 'c', googleIos: 'bicycling', googleAndroid: 'b'},
  drive: {apple: 'd', googleIos: 'driving', googleAndroid: 'd'},
};

/**
 * Returns links in order of preference, because the platform's own maps app
 * can be uninstalled. They carry the destination only, never the user's fix.
 */
export function buildDirectionsUrls(
  {lat, lng}: Coordinates,
  travelMode: TravelMode,
  mapsProvider: LinkService['mapsProvider'],
): string[] {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const mode = MODE_PARAMETERS[travelMode];
  return mapsProvider === 'apple'
    ? [
        `maps://?daddr=${destination}&dirflg=${mode.apple}`,
        `comgooglemaps://?daddr=${destination}&directionsmode=${mode.googleIos}`,
      ]
    : [
        `google.navigation:q=${destination}&mode=${mode.googleAndroid}`,
        `geo:${destination}?q=${destination}`,
      ];
}
