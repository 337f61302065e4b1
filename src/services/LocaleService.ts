export type DistanceUnits = 'metric' | 'imperial';

export interface LocaleService {
  defaultUnits: DistanceUnits;
  uses24HourClock: boolean;
}
