import {useEffect, useState} from 'react';

import {useServices} from '@/services/ServicesContext';

/** The device's own view of its connection; the server may still be unreachable. */
export function useIsConnected(): boolean {
  const {network} = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => network.watchConnection(setIsConnected), [network]);
  return isConnected;
}
