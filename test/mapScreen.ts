import {act, fireEvent, screen} from '@testing-library/react-native';

import type {Coordinates} from '@/services/LocationService';
import type {MapCamera, MapViewProps} from '@/services/MapView';

export function findGoNowButton(subject: string) {
  return screen.findByRole('button', {name: new RegExp(`^Go Now, ${subject}`)});
}

/** Returns the props of the map on the focused screen. */
export function getMapProps(): MapViewProps & {camera: MapCamera} {
  return screen.getByTestId('map').props as ReturnType<typeof getMapProps>;
}

export function getMarker(id: string) {
  return getMapProps().markers.find(marker => marker.id === id);
}

export async function panMap(center: Coordinates, zoom = 15): Promise<void> {
  await act(async () => {
    const map = screen.getByTestId('map');
    fireEvent(map, 'pan');
    fireEvent(map, 'cameraChange', {center, zoom});
  });
}
