import {NavigationContainerRefContext} from '@react-navigation/native';
import {useAtom, useAtomValue} from 'jotai';
import {useContext, useEffect} from 'react';

import {openSheetCountAtom} from '@/atoms/openSheetCountAtom';
import {promotedRankAtom} from '@/atoms/promotedRankAtom';

/** A form would be interrupted, and would close the celebration when it closes itself. */
const INTERRUPTIBLE_ROUTE_NAMES = [
  'Map',
  'RestroomDetail',
  'Profile',
  'FailedActions',
];

/** Celebrates a promotion as soon as no form or sheet is open. */
export function usePromotionNavigation(): void {
  const navigation = useContext(NavigationContainerRefContext);
  const [rank, setRank] = useAtom(promotedRankAtom);
  const isSheetOpen = useAtomValue(openSheetCountAtom) > 0;

  useEffect(() => {
    if (navigation === undefined || rank === null || isSheetOpen) {
      return;
    }
    const navigateIfInterruptible = () => {
      const routeName = navigation.getCurrentRoute()?.name ?? '';
      if (INTERRUPTIBLE_ROUTE_NAMES.includes(routeName)) {
        setRank(null);
        navigation.navigate('Promotion', {rank});
      }
    };
    navigateIfInterruptible();
    return navigation.addListener('state', navigateIfInterruptible);
  }, [navigation, rank, setRank, isSheetOpen]);
}
