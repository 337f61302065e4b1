import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {type PendingAction, getRestroomId} from '@/offline/PendingAction';
import {pendingActionsAtom} from '@/offline/actionAtoms';

export interface RestroomActions {
  actions: PendingAction[];
  /** False while the pin's creation is pending, when a read would answer 404. */
  isOnServer: boolean;
}

export function useRestroomActions(restroomId: string): RestroomActions {
  const pendingActions = useAtomValue(pendingActionsAtom);
  return useMemo(() => {
    const actions = pendingActions.filter(
      action => getRestroomId(action) === restroomId,
    );
    const isOnServer = actions.every(({kind}) => kind !== 'createRestroom');
    return {actions, isOnServer};
  }, [pendingActions, restroomId]);
}
