import type {PinName} from '@/assets/pins/PinArtwork';

import type {KnownRestroom} from './KnownRestroom';
import {isStale} from './verification';

function getPinState(
  restroom: KnownRestroom,
  now: number,
): 'pending' | 'gone' | 'stale' | null {
  if (restroom.isPending) {
    return 'pending';
  }
  if (restroom.status === 'reportedGone') {
    return 'gone';
  }
  return isStale(restroom, now) ? 'stale' : null;
}

/** A pending or gone pin keeps its artwork when selected, so its state stays visible. */
export function selectPinName(
  restroom: KnownRestroom,
  now: number,
  isSelected = false,
): PinName {
  const state = getPinState(restroom, now);
  const variant =
    isSelected && (state === null || state === 'stale') ? 'selected' : state;
  if (variant === null) {
    return restroom.type;
  }
  return restroom.type === 'portable' ? `${variant}_portable` : variant;
}
