import {type Author, listBlockedUsers} from '@/api/generated';

import {queryKeys} from './queryKeys';
import {type PagedList, usePagedList} from './usePagedList';
import {useSession} from './useSession';

export function useBlockedUsers(): PagedList<Author> {
  const {userId, isSignedIn} = useSession();
  return usePagedList({
    queryKey: queryKeys.blockedUsers(userId),
    fetchPage: request => listBlockedUsers(request),
    isEnabled: isSignedIn,
  });
}
