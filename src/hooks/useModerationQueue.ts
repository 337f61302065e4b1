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
  /** The sum of `counts`. */
  totalCount: number | undefined;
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
  const counts = firstPage?.counts;
  const totalCount = counts && counts.restroom + counts.note + counts.story;
  return {...list, counts, totalCount};
}
