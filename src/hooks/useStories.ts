import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {listStories} from '@/api/generated';
import {savedProfileAtom} from '@/atoms/sessionAtoms';
import {
  type KnownStory,
  applyPendingStories,
} from '@/offline/applyPendingPosts';

import {queryKeys} from './queryKeys';
import {type PagedList, usePagedList} from './usePagedList';
import {useRestroomActions} from './useRestroomActions';
import {useSession} from './useSession';

export function useStories(restroomId: string): PagedList<KnownStory> {
  const {userId} = useSession();
  const me = useAtomValue(savedProfileAtom);
  const {actions, isOnServer} = useRestroomActions(restroomId);
  const list = usePagedList({
    queryKey: queryKeys.stories(userId, restroomId),
    fetchPage: request => listStories({...request, path: {id: restroomId}}),
    isEnabled: isOnServer,
  });
  const items = useMemo(
    () => applyPendingStories(list.items, actions, me),
    [list.items, actions, me],
  );
  return {...list, items};
}
