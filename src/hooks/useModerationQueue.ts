import {
  type FlagTargetType,
  type ListModerationQueueResponse,
  type ModerationItem,
  listModerationQueue,
} from '@/api/generated';

import {queryKeys} from './queryKeys';
import {useMe} from './useMe';
import {type PagedList, usePagedList} from './usePagedList';
import {useSession} from './useSession';

export interface ModerationQueue extends PagedList<ModerationItem> {
  counts: ListModerationQueueResponse['counts'] | undefined;
}

/** Sends no request unless the user is a moderator. */
export function useModerationQueue(
  state: 'open' | 'hidden',
  targetType?: FlagTargetType,
): ModerationQueue {
  const {userId} = useSession();
  const isModerator = useMe().data?.isModerator ?? false;
  const filters = {state, targetType};
  const {firstPage, ...list} = usePagedList({
    queryKey: queryKeys.moderationQueue(userId, filters),
    fetchPage: request =>
      listModerationQueue({...request, query: {...request.query, ...filters}}),
    isEnabled: isModerator,
  });
  return {...list, counts: firstPage?.counts};
}
