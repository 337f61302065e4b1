import {useAtomValue} from 'jotai';

import {travelModeAtom} from '@/atoms/settingsAtoms';
import {buildDirectionsUrls} from '@/domain/directions';
import type {Coordinates} from '@/services/LocationService';
import {useServices} from '@/services/ServicesContext';

import {useToast} from './useToast';

/** The returned function tells the user when no maps app answers. */
export function useStartDirections(): (
  destination: Coordinates,
) => Promise<void> {
  const {links} = useServices();
  const travelMode = useAtomValue(travelModeAtom);
  const showToast = useToast();

  return async destination => {
    const urls = buildDirectionsUrls(
      destination,
      travelMode,
      links.mapsProvider,
    );
    for (const url of urls) {
      if (await links.openUrl(url)) {
        return;
      }
    }
    showToast(
      'We couldn’t open a maps app. Install one, or follow the map here.',
      'error',
    );
  };
}
