import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect} from 'react';

import {queryKeys} from '@/hooks/queryKeys';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useSession} from '@/hooks/useSession';
import {useServices} from '@/services/ServicesContext';

/** Refetches on reconnect and on foreground, and frees an account's data when it leaves. */
export function useQueryLifecycle(): void {
  const queryClient = useQueryClient();
  const {network} = useServices();
  const isForeground = useIsForeground();
  const {userId} = useSession();

  useEffect(
    () =>
      network.watchConnection(isConnected =>
        onlineManager.setOnline(isConnected),
      ),
    [network],
  );
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(
    () => () =>
      queryClient.removeQueries({queryKey: queryKeys.viewerRoot(userId)}),
    [queryClient, userId],
  );
}
