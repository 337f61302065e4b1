import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import {type RestroomDetail, getRestroom} from '@/api/generated';
import {getApiError} from '@/api/requestFailure';
import type {KnownRestroom} from '@/domain/KnownRestroom';
import {applyPendingActions} from '@/offline/applyPendingActions';
import {
  type RestroomViewer,
  applyPendingViewerActions,
} from '@/offline/applyPendingViewerActions';
import {evictKnownRestroom, upsertKnownRestroom} from '@/offline/restroomCache';

import {queryKeys} from './queryKeys';
import {useAppDependencies} from './useAppDependencies';
import {useKnownRestroom} from './useKnownRestroom';
import {useRestroomActions} from './useRestroomActions';
import {useSession} from './useSession';

export interface RestroomDetailState {
  /** From the server, else from the cache, with pending edits applied. */
  restroom: KnownRestroom | undefined;
  /** The server's last answer, without pending actions. */
  detail: RestroomDetail | undefined;
  viewer: RestroomViewer;
  isLoading: boolean;
  isRemoved: boolean;
  error: Error | null;
  refetch(): void;
}

export function useRestroomDetail(restroomId: string): RestroomDetailState {
  const {apiClient: client, store} = useAppDependencies();
  const {userId} = useSession();
  const knownRestroom = useKnownRestroom(restroomId);
  const {actions, isOnServer} = useRestroomActions(restroomId);

  const query = useQuery({
    queryKey: queryKeys.restroomDetail(userId, restroomId),
    // Null means removed. As data, it outlasts a later failed refetch.
    queryFn: async ({signal}): Promise<RestroomDetail | null> => {
      try {
        const path = {id: restroomId};
        const {data} = await getRestroom({
          client,
          path,
          signal,
          throwOnError: true,
        });
        upsertKnownRestroom(store, data);
        return data;
      } catch (error) {
        if (getApiError(error)?.code !== 'not_found') {
          throw error;
        }
        evictKnownRestroom(store, restroomId);
        return null;
      }
    },
    enabled: isOnServer,
    staleTime: 0,
  });

  const detail = query.data ?? undefined;
  const merged = useMemo(
    () => ({
      restroom: detail && applyPendingActions([detail], actions)[0],
      viewer: applyPendingViewerActions(detail?.viewer ?? null, actions),
    }),
    [detail, actions],
  );

  return {
    restroom: merged.restroom ?? knownRestroom,
    detail,
    viewer: merged.viewer,
    isLoading: query.isLoading,
    isRemoved: isOnServer && query.data === null,
    error: query.error,
    refetch: () => query.refetch(),
  };
}
