import {useAtomValue} from 'jotai';
import {useEffect} from 'react';

import {useAppDependencies} from '@/hooks/useAppDependencies';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useSession} from '@/hooks/useSession';
import {useToast} from '@/hooks/useToast';
import {pendingActionsAtom} from '@/offline/actionAtoms';

/** Replays the queue at launch, on reconnect, on foreground and on sign-in. */
export function useActionReplay(): void {
  const {replayWorker} = useAppDependencies();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const {userId, isExpired} = useSession();
  const hasPendingActions = useAtomValue(pendingActionsAtom).length > 0;
  const showToast = useToast();

  useEffect(() => {
    replayWorker.setTimedRetriesEnabled(true);
    return () => replayWorker.setTimedRetriesEnabled(false);
  }, [replayWorker]);

  useEffect(() => {
    if (userId !== null && isOnline && isForeground) {
      replayWorker.replayPendingActions();
    }
  }, [replayWorker, userId, isOnline, isForeground]);

  useEffect(() => {
    if (isExpired && hasPendingActions) {
      showToast('Sign in again to send your saved changes.');
    }
  }, [isExpired, hasPendingActions, showToast]);
}
