import type {LocationFix} from '@/services/LocationService';

const MAX_FIX_AGE_MS = 5 * 60 * 1000;

/** The last fix outlasts lost signal and time in the background. */
export function isFixOld(fix: LocationFix, now: number): boolean {
  return now - fix.timestamp > MAX_FIX_AGE_MS;
}
