import type {Contribution} from '@/offline/PendingAction';

import {useAppDependencies} from './useAppDependencies';
import {QUEUED_MESSAGE} from './useSubmitAction';
import {useToast} from './useToast';

/**
 * Submits a one-tap contribution and resolves to whether it was sent or queued.
 * With no form to offer Retry, a server error is left to the queue.
 */
export function useSendAction(): (
  contribution: Contribution,
) => Promise<boolean> {
  const {actionQueue} = useAppDependencies();
  const showToast = useToast();

  return async contribution => {
    const action = actionQueue.createAction(contribution);
    const result = await actionQueue.submit(action, {canRetry: false});
    if (result.status === 'failed' || result.status === 'refused') {
      showToast(result.message, 'error');
      return false;
    }
    if (result.status === 'queued') {
      showToast(QUEUED_MESSAGE);
    }
    return true;
  };
}
