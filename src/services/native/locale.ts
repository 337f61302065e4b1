import {uses24HourClock, usesMetricSystem} from 'react-native-localize';

import type {LocaleService} from '../LocaleService';

export function readLocale(): LocaleService {
  return {
    defaultUnits: usesMetricSystem() ? 'metric' : 'imperial',
    uses24HourClock: uses24HourClock(),
  };
}
