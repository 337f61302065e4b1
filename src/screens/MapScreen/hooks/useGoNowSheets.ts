import {useState} from 'react';

import type {KnownRestroom} from '@/domain/KnownRestroom';
import {getDistanceMeters} from '@/domain/geometry';
import type {GoNowOffer} from '@/domain/goNow';
import {useUserLocation} from '@/hooks/useUserLocation';
import type {LocationFailure, LocationFix} from '@/services/LocationService';

import type {GoNowState} from './useGoNowState';

/** Farther from its origin than this, an offer no longer names the nearest restroom. */
const MAX_OFFER_DRIFT_METERS = 1000;

type OpenSheet =
  | {
      kind: 'confirmation';
      origin: LocationFix;
      offer: GoNowOffer;
      destination: KnownRestroom;
    }
  | {kind: 'locationNeeded'};

interface GoNowSheets {
  confirmation: {
    offer: GoNowOffer;
    destination: KnownRestroom;
    fix: LocationFix;
    onChoose: (restroom: KnownRestroom) => void;
  } | null;
  locationFailure: LocationFailure | null;
  openSheet: () => void;
  closeSheet: () => void;
}

/** The offer is fixed when the sheet opens, so it cannot change under the user's thumb. */
export function useGoNowSheets(state: GoNowState): GoNowSheets {
  const {fix} = useUserLocation();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const confirmation =
    sheet?.kind === 'confirmation' &&
    fix !== null &&
    getDistanceMeters(sheet.origin, fix) <= MAX_OFFER_DRIFT_METERS
      ? {
          offer: sheet.offer,
          destination: sheet.destination,
          fix,
          onChoose: (destination: KnownRestroom) =>
            setSheet({...sheet, destination}),
        }
      : null;
  const locationFailure =
    sheet?.kind === 'locationNeeded' && state.kind === 'locationNeeded'
      ? state.failure
      : null;

  // A sheet that lost its subject must not return with the next location change.
  if (sheet !== null && confirmation === null && locationFailure === null) {
    setSheet(null);
  }

  return {
    confirmation,
    locationFailure,
    openSheet: () =>
      setSheet(
        state.kind === 'found' && fix !== null
          ? {
              kind: 'confirmation',
              origin: fix,
              offer: state,
              destination: state.nearest.restroom,
            }
          : {kind: 'locationNeeded'},
      ),
    closeSheet: () => setSheet(null),
  };
}
