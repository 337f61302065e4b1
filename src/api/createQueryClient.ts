import {QueryClient} from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  // The default network mode pauses requests while offline, which leaves a
  // spinner where a screen should show saved data and a Retry button.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: {networkMode: 'always'},
    },
  });
}
