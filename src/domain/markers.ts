import type {MapMarker} from '@/services/MapView';

import type {KnownRestroom} from './KnownRestroom';
import {selectPinName} from './pinName';
import {formatRestroomName} from './restroomName';

/** The marker omits the distance, so that a location update leaves it unchanged. */
export function createRestroomMarker(
  restroom: KnownRestroom,
  now: number,
  isSelected = false,
): MapMarker {
  const labelParts = [
    formatRestroomName(restroom),
    restroom.status === 'reportedGone' && 'reported gone',
    restroom.isPending && 'pending',
  ];
  return {
    id: restroom.id,
    lat: restroom.lat,
    lng: restroom.lng,
    appearance: {kind: 'pin', name: selectPinName(restroom, now, isSelected)},
    accessibilityLabel: labelParts.filter(Boolean).join(', '),
  };
}

export function createPendingLabelMarker({
  id,
  lat,
  lng,
}: KnownRestroom): MapMarker {
  return {
    id: `pending:${id}`,
    lat,
    lng,
    appearance: {kind: 'label', text: 'Pending', tone: 'neutral'},
    accessibilityLabel: 'Pending',
  };
}
