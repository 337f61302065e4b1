import type {Restroom} from '@/api/generated';
import {formatOpenState, getOpenState} from '@/domain/openState';
import {useServices} from '@/services/ServicesContext';

import {useNow} from './useNow';

export interface OpenStateLabel {
  text: string;
  isOpen: boolean;
}

/** Returns null when the hours are unknown, or a gone report makes them moot. */
export function useOpenStateLabel({
  openingSchedule,
  status,
}: Restroom): OpenStateLabel | null {
  const {locale} = useServices();
  const now = useNow();
  const text = formatOpenState(openingSchedule, now, locale.uses24HourClock);
  if (text === null || status === 'reportedGone') {
    return null;
  }
  return {text, isOpen: getOpenState(openingSchedule, now).kind === 'open'};
}
