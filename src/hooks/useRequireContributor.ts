import {useNavigation, useRoute} from '@react-navigation/native';
import {useStore} from 'jotai';
import {useEffect, useEffectEvent} from 'react';

import {
  deferredActionAtom,
  isSignInPromptVisibleAtom,
} from '@/atoms/signInPromptAtoms';

import {useMe} from './useMe';
import {useSession} from './useSession';

/**
 * Returns a function that runs an action at once for a contributor. Anyone else
 * is led through sign-in and the display name, and the action runs on return.
 */
export function useRequireContributor(): (action: () => void) => void {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const store = useStore();
  const {isSignedIn} = useSession();
  const isDisplayNameMissing = useMe().data?.displayName === null;
  const isContributor = isSignedIn && !isDisplayNameMissing;

  const resumeDeferredAction = useEffectEvent(() => {
    const deferredAction = store.get(deferredActionAtom);
    if (deferredAction?.routeKey !== routeKey) {
      return;
    }
    store.set(deferredActionAtom, null);
    if (isContributor) {
      deferredAction.run();
    }
  });
  useEffect(
    () => navigation.addListener('focus', () => resumeDeferredAction()),
    [navigation],
  );

  return action => {
    if (isContributor) {
      action();
      return;
    }
    store.set(deferredActionAtom, {routeKey, run: action});
    if (isSignedIn) {
      navigation.navigate('DisplayName');
    } else {
      store.set(isSignInPromptVisibleAtom, true);
    }
  };
}
