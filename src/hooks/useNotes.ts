import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {listNotes} from '@/api/generated';
import {savedProfileAtom} from '@/atoms/sessionAtoms';
import {type KnownNote, applyPendingNotes} from '@/offline/applyPendingPosts';

import {queryKeys} from './queryKeys';
import {type PagedList, usePagedList} from './usePagedList';
import {useRestroomActions} from './useRestroomActions';
import {useSession} from './useSession';

export function useNotes(restroomId: string): PagedList<KnownNote> {
  const {userId} = useSession();
  const me = useAtomValue(savedProfileAtom);
  const {actions, isOnServer} = useRestroomActions(restroomId);
  const list = usePagedList({
    queryKey: queryKeys.notes(userId, restroomId),
    fetchPage: request => listNotes({...request, path: {id: restroomId}}),
    isEnabled: isOnServer,
  });
  const items = useMemo(
    () => applyPendingNotes(list.items, actions, me),
    [list.items, actions, me],
  );
  return {...list, items};
}
