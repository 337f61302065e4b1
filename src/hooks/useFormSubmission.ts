import {useEffect, useState} from 'react';

import type {ApiError} from '@/api/generated';
import {sessionAtom} from '@/atoms/sessionAtoms';
import {FormSubmission} from '@/offline/FormSubmission';
import type {Contribution} from '@/offline/PendingAction';
import {QUEUED_MESSAGE} from '@/offline/SubmitResult';

import {useAppDependencies} from './useAppDependencies';
import {useToast} from './useToast';

const SIGNED_OUT_MESSAGE = 'You’ve been signed out, so this can’t be saved.';

interface SubmitOptions {
  /** Shown once sent, for a contribution that has no points toast. */
  successMessage?: string;
  /** Called when the contribution was sent, or queued to be sent later. */
  onAccepted: (recordId: string) => void;
  /** Returns true when it has shown the refusal itself. */
  onRefused?: (error: ApiError) => boolean;
}

export interface SubmissionStatus {
  isSubmitting: boolean;
  errorMessage: string | null;
  canRetry: boolean;
}

export interface FormSubmissionState extends SubmissionStatus {
  /** After a failure, the next call retries the same action, edited or not. */
  submit(contribution: Contribution, options: SubmitOptions): Promise<void>;
  /** Withdraws a failed submission. Without this call it is replayed once the form unmounts. */
  discard(): void;
}

/** Submits a form's contribution. `failedActionId` is the entry of "Not sent" that it edits. */
export function useFormSubmission(
  failedActionId?: string,
): FormSubmissionState {
  const {actionQueue, store} = useAppDependencies();
  const showToast = useToast();
  const [submission] = useState(
    () => new FormSubmission(actionQueue, failedActionId),
  );
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<{
    message: string;
    canRetry: boolean;
  } | null>(null);

  useEffect(() => () => submission.release(), [submission]);

  async function submit(
    contribution: Contribution,
    {successMessage, onAccepted, onRefused}: SubmitOptions,
  ): Promise<void> {
    // A link can open the profile, and so sign-out, on top of a form.
    if (store.get(sessionAtom) === null) {
      setFailure({message: SIGNED_OUT_MESSAGE, canRetry: false});
      return;
    }
    setFailure(null);
    setIsSubmitting(true);
    const result = await submission.submit(contribution);
    setIsSubmitting(false);

    if (result.status === 'sent') {
      if (successMessage) {
        showToast(successMessage, 'success');
      }
      onAccepted(result.recordId);
    } else if (result.status === 'queued') {
      showToast(QUEUED_MESSAGE);
      onAccepted(result.recordId);
    } else if (result.status === 'failed') {
      setFailure({message: result.message, canRetry: true});
    } else if (!onRefused?.(result.error)) {
      setFailure({message: result.message, canRetry: false});
    }
  }

  return {
    isSubmitting,
    errorMessage: failure?.message ?? null,
    canRetry: failure?.canRetry ?? false,
    submit,
    discard: () => {
      setFailure(null);
      submission.discard();
    },
  };
}
