import type {PushService} from '@/services/PushService';

import {useAppDependencies} from './useAppDependencies';

export function usePushService(): PushService {
  return useAppDependencies().push;
}
