import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {listMyStories} from '@/api/generated';
import {savedProfileAtom} from '@/atoms/sessionAtoms';
import {pendingActionsAtom} from '@/offline/actionAtoms';
import {
  type KnownStory,
  applyPendingStories,
} from '@/offline/applyPendingPosts';

import {queryKeys} from './queryKeys';
import {type PagedList, usePagedList} from './usePagedList';
import {useSession} from './useSession';

export function useMyStories(): PagedList<KnownStory> {
  const {userId, isSignedIn} = useSession();
  const me = useAtomValue(savedProfileAtom);
  const actions = useAtomValue(pendingActionsAtom);
  const list = usePagedList({
    queryKey: queryKeys.myStories(userId),
    fetchPage: request => listMyStories(request),
    isEnabled: isSignedIn,
  });
  const items = useMemo(
    () => applyPendingStories(list.items, actions, me),
    [list.items, actions, me],
  );
  return {...list, items};
}
