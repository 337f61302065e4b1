import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect} from 'react';

import {queryKeys} from '@/hooks/queryKeys';
import {useIsConnected} from '@/hooks/useIsConnected';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useSession} from '@/hooks/useSession';

/** Refetches on reconnect and on foreground, and frees an account's data when it leaves. */
export function useQueryLifecycle(): void {
  const queryClient = useQueryClient();
  const isConnected = useIsConnected();
  const isForeground = useIsForeground();
  const {userId} = useSession();

  useEffect(() => onlineManager.setOnline(isConnected), [isConnected]);
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(
    () => () =>
      queryClient.removeQueries({queryKey: queryKeys.viewerRoot(userId)}),
    [queryClient, userId],
  );
}
