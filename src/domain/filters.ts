import type {Restroom} from '@/api/generated';

export interface RestroomFilters {
  wheelchair: boolean;
  changingTable: boolean;
  free: boolean;
}

export const NO_FILTERS: RestroomFilters = {
  wheelchair: false,
  changingTable: false,
  free: false,
};

export function hasActiveFilter(filters: RestroomFilters): boolean {
  return Object.values(filters).includes(true);
}

export function matchesFilters(
  restroom: Restroom,
  filters: RestroomFilters,
): boolean {
  return (
    (!filters.wheelchair || restroom.wheelchair === 'yes') &&
    (!filters.changingTable || restroom.changingTable === 'yes') &&
    (!filters.free || restroom.fee === 'free')
  );
}
