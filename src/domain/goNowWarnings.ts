import type {DistanceUnits} from '@/services/LocaleService';
import type {LocationFix} from '@/services/LocationService';

import type {KnownRestroom} from './KnownRestroom';
import {formatDistance} from './distance';
import {type RestroomFilters, matchesFilters} from './filters';
import {isFixOld} from './fixAge';
import {formatRelativeTime} from './relativeTime';
import {isReportedLocked} from './verification';

const MAX_FIX_ERROR_METERS = 200;

export interface GoNowContext {
  filters: RestroomFilters;
  areFiltersIgnored: boolean;
  fix: LocationFix;
  units: DistanceUnits;
  now: number;
}

/** Returns what the user should know before setting off for `restroom`. */
export function listGoNowWarnings(
  restroom: KnownRestroom,
  {filters, areFiltersIgnored, fix, units, now}: GoNowContext,
): string[] {
  const warnings = [];
  if (areFiltersIgnored) {
    warnings.push('Filters ignored: nothing nearby matches them.');
  } else if (!matchesFilters(restroom, filters)) {
    warnings.push('This one doesn’t match your filters.');
  }
  if (isReportedLocked(restroom, now)) {
    warnings.push('Someone found it locked in the past week.');
  }
  if (restroom.accessRestriction === 'customers') {
    warnings.push('For customers only.');
  }
  if (restroom.accessRestriction === 'key') {
    warnings.push('You’ll need a key or a code to get in.');
  }
  if (restroom.goneReports > 0) {
    const reporters =
      restroom.goneReports === 1
        ? '1 person says'
        : `${restroom.goneReports} people say`;
    warnings.push(`${reporters} it’s gone.`);
  }
  if (isFixOld(fix, now)) {
    warnings.push(
      `Your location is from ${formatRelativeTime(fix.timestamp, now)}.`,
    );
  }
  if (fix.accuracyMeters > MAX_FIX_ERROR_METERS) {
    warnings.push(
      `Your location is approximate, to about ${formatDistance(fix.accuracyMeters, units)}.`,
    );
  }
  return warnings;
}
