import {useAtomValue} from 'jotai';

import {unitsOverrideAtom} from '@/atoms/settingsAtoms';
import type {DistanceUnits} from '@/services/LocaleService';
import {useServices} from '@/services/ServicesContext';

export function useDistanceUnits(): DistanceUnits {
  const {locale} = useServices();
  return useAtomValue(unitsOverrideAtom) ?? locale.defaultUnits;
}
