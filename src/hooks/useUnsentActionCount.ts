import {useAtomValue} from 'jotai';

import {failedActionsAtom, pendingActionsAtom} from '@/offline/actionAtoms';

/** Counts the entries of "Not sent": those that wait and those that failed. */
export function useUnsentActionCount(): number {
  const pendingActions = useAtomValue(pendingActionsAtom);
  const failedActions = useAtomValue(failedActionsAtom);
  return pendingActions.length + failedActions.length;
}
