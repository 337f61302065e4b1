import {useStore} from 'jotai';
import {useMemo} from 'react';

import type {PendingAction} from '@/offline/PendingAction';
import {failedActionsAtom} from '@/offline/actionAtoms';

/** Returns the action that a form was opened to edit, even after it has been resent. */
export function useFailedAction(
  actionId: string | undefined,
): PendingAction | undefined {
  const store = useStore();
  return useMemo(
    () =>
      store.get(failedActionsAtom).find(({action}) => action.id === actionId)
        ?.action,
    [store, actionId],
  );
}
