import {useState} from 'react';

import type {ApiError} from '@/api/generated';
import type {Contribution} from '@/offline/PendingAction';

import {useSubmitAction} from './useSubmitAction';

interface SubmitHandlers {
  /** Called when the contribution was sent, or queued to be sent later. */
  onAccepted: (recordId: string, isSent: boolean) => void;
  /** Returns true when it has shown the refusal itself. */
  onRefused?: (error: ApiError) => boolean;
}

export interface SubmissionStatus {
  isSubmitting: boolean;
  errorMessage: string | null;
  canRetry: boolean;
}

export interface FormSubmissionState extends SubmissionStatus {
  submit(contribution: Contribution, handlers: SubmitHandlers): Promise<void>;
  discard(): void;
}

/** Adds the failure that a form or sheet shows to `useSubmitAction`. */
export function useFormSubmission(
  failedActionId?: string,
): FormSubmissionState {
  const {submit, discard, isSubmitting} = useSubmitAction(failedActionId);
  const [failure, setFailure] = useState<{
    message: string;
    canRetry: boolean;
  } | null>(null);

  return {
    isSubmitting,
    errorMessage: failure?.message ?? null,
    canRetry: failure?.canRetry ?? false,
    discard: () => {
      setFailure(null);
      discard();
    },
    submit: async (contribution, {onAccepted, onRefused}) => {
      setFailure(null);
      const result = await submit(contribution);
      if (result.status === 'sent' || result.status === 'queued') {
        onAccepted(result.recordId, result.status === 'sent');
      } else if (result.status === 'failed') {
        setFailure({message: result.message, canRetry: true});
      } else if (!onRefused?.(result.error)) {
        setFailure({message: result.message, canRetry: false});
      }
    },
  };
}
