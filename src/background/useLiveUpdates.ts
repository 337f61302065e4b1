import {useEffect} from 'react';

import {queryKeys} from '@/hooks/queryKeys';
import {useAppDependencies} from '@/hooks/useAppDependencies';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useSession} from '@/hooks/useSession';

import {createRefreshBatcher} from './createRefreshBatcher';

/** Holds the `/events` socket in the foreground and refetches what it reports. */
export function useLiveUpdates(): void {
  const {eventsClient, queryClient} = useAppDependencies();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const {userId} = useSession();

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return;
    }
    const batcher = createRefreshBatcher(queryClient);
    const unsubscribe = eventsClient.onMessage(message => {
      if (message.type === 'restroomChanged') {
        batcher.add(queryKeys.nearbyRoot);
        batcher.add(queryKeys.restroomRoot(userId, message.restroomId));
      } else if (message.type === 'refreshNeeded') {
        batcher.add(queryKeys.nearbyRoot);
        batcher.add(queryKeys.viewerRoot(userId));
      } else if (message.type === 'notification') {
        batcher.add(queryKeys.viewerRoot(userId));
      }
    });
    eventsClient.start(userId);
    return () => {
      eventsClient.stop();
      unsubscribe();
      batcher.cancel();
    };
  }, [eventsClient, queryClient, isOnline, isForeground, userId]);
}
