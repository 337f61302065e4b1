import type {ApiClient} from '@/api/createApiClient';

import {useAppDependencies} from './useAppDependencies';

export function useApiClient(): ApiClient {
  return useAppDependencies().apiClient;
}
