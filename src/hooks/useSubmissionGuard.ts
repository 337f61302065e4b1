import {type DiscardGuard, useDiscardGuard} from './useDiscardGuard';
import type {FormSubmissionState} from './useFormSubmission';

/**
 * Asks before a form loses its edits or a failed save. A request in flight
 * cannot be recalled, so that form closes freely and the queue takes over.
 */
export function useSubmissionGuard(
  isEdited: boolean,
  {isSubmitting, canRetry, discard}: FormSubmissionState,
): DiscardGuard {
  return useDiscardGuard(!isSubmitting && (isEdited || canRetry), discard);
}
