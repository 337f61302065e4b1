import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {listMyRestrooms} from '@/api/generated';
import type {KnownRestroom} from '@/domain/KnownRestroom';
import {pendingActionsAtom} from '@/offline/actionAtoms';
import {applyPendingActions} from '@/offline/applyPendingActions';

import {queryKeys} from './queryKeys';
import {type PagedList, usePagedList} from './usePagedList';
import {useSession} from './useSession';

/** Newest first, including pending pins. */
export function useMyRestrooms(): PagedList<KnownRestroom> {
  const {userId, isSignedIn} = useSession();
  const actions = useAtomValue(pendingActionsAtom);
  const list = usePagedList({
    queryKey: queryKeys.myRestrooms(userId),
    fetchPage: request => listMyRestrooms(request),
    isEnabled: isSignedIn,
  });
  const items = useMemo(
    () =>
      applyPendingActions(list.items, actions).sort(
        (first, second) =>
          Date.parse(second.createdAt) - Date.parse(first.createdAt),
      ),
    [list.items, actions],
  );
  return {...list, items};
}
