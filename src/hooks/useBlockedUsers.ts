import {type Author, listBlockedUsers} from '@/api/generated';

import {queryKeys} from './queryKeys';
import {type PagedList, usePagedList} from './usePagedList';
import {useSession} from './useSession';

export function useBlockedUsers(): PagedList<Author> {
  const {userId, isSignedIn} = useSession();
  return usePagedList({
    queryKey: queryKeys.blockedUsers(userId),
    // The server returns the whole list at once.
    fetchPage: async ({client, signal}) => {
      const {data} = await listBlockedUsers({
        client,
        signal,
        throwOnError: true,
      });
      return {data: {...data, nextCursor: null}};
    },
    isEnabled: isSignedIn,
  });
}
