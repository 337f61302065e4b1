import {atom} from 'jotai';

import {createPersistedAtom} from '@/atoms/createPersistedAtom';
import {sessionAtom} from '@/atoms/sessionAtoms';

import type {QueueState} from './queueState';

export const queueStateAtom = createPersistedAtom<QueueState>('actions', {
  pending: [],
  failed: [],
});

/** The current account's unsent actions, oldest first. */
export const pendingActionsAtom = atom(get => {
  const userId = get(sessionAtom)?.userId;
  return get(queueStateAtom).pending.filter(action => action.userId === userId);
});

/** The current account's dropped and refused actions, oldest first. */
export const failedActionsAtom = atom(get => {
  const userId = get(sessionAtom)?.userId;
  return get(queueStateAtom).failed.filter(
    ({action}) => action.userId === userId,
  );
});
