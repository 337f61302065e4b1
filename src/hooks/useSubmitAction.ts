import {useEffect, useState} from 'react';

import {FormSubmission} from '@/offline/FormSubmission';
import type {Contribution} from '@/offline/PendingAction';
import type {SubmitResult} from '@/offline/SubmitResult';

import {useAppDependencies} from './useAppDependencies';
import {useToast} from './useToast';

export const QUEUED_MESSAGE = 'Saved on this phone. We’ll send it when we can.';

export interface ActionSubmitter {
  /** After `failed` or `refused`, the next call retries the same action, edited or not. */
  submit(contribution: Contribution): Promise<SubmitResult>;
  /** Withdraws a `failed` submission. Without this call it is replayed once the form unmounts. */
  discard(): void;
  isSubmitting: boolean;
}

/** Submits a form's contribution. `failedActionId` is the entry of "Not sent" that it edits. */
export function useSubmitAction(failedActionId?: string): ActionSubmitter {
  const {actionQueue} = useAppDependencies();
  const showToast = useToast();
  const [submission] = useState(
    () => new FormSubmission(actionQueue, failedActionId),
  );
  const [isSubmitting, setIsSubmitting] = useState(false);

  useEffect(() => () => submission.release(), [submission]);

  async function submit(contribution: Contribution): Promise<SubmitResult> {
    setIsSubmitting(true);
    const result = await submission.submit(contribution);
    setIsSubmitting(false);
    if (result.status === 'queued') {
      showToast(QUEUED_MESSAGE);
    }
    return result;
  }

  return {submit, discard: () => submission.discard(), isSubmitting};
}
