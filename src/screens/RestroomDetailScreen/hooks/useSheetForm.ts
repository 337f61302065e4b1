import {useState} from 'react';

import {
  type SubmissionStatus,
  useFormSubmission,
} from '@/hooks/useFormSubmission';
import type {Contribution} from '@/offline/PendingAction';

interface SheetForm<Choice> {
  choice: Choice | null;
  setChoice: (choice: Choice) => void;
  submission: SubmissionStatus;
  /** `successMessage` is for a contribution that has no points toast. */
  submitAndClose(contribution: Contribution, successMessage?: string): void;
  cancel(): void;
}

/** The state of a sheet that asks one question. It resets when the sheet closes. */
export function useSheetForm<Choice>(onClose: () => void): SheetForm<Choice> {
  const submission = useFormSubmission();
  const [choice, setChoice] = useState<Choice | null>(null);

  function closeSheet() {
    setChoice(null);
    onClose();
  }

  return {
    choice,
    setChoice,
    submission,
    submitAndClose: (contribution, successMessage) =>
      submission.submit(contribution, {successMessage, onAccepted: closeSheet}),
    cancel: () => {
      submission.discard();
      closeSheet();
    },
  };
}
