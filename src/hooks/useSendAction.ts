import type {Contribution} from '@/offline/PendingAction';
import {QUEUED_MESSAGE} from '@/offline/SubmitResult';

import {useAppDependencies} from './useAppDependencies';
import {useToast} from './useToast';

/**
 * Submits a one-tap contribution. With no form to offer Retry, a server error
 * is left to the queue.
 */
export function useSendAction(): (contribution: Contribution) => Promise<void> {
  const {actionQueue} = useAppDependencies();
  const showToast = useToast();

  return async contribution => {
    const action = actionQueue.createAction(contribution);
    const result = await actionQueue.submit(action, {canRetry: false});
    if (result.status === 'failed' || result.status === 'refused') {
      showToast(result.message, 'error');
    } else if (result.status === 'queued') {
      showToast(QUEUED_MESSAGE);
    }
  };
}
