import {formatCount} from '@/domain/plural';
import type {SubmissionStatus} from '@/hooks/useFormSubmission';

import {Button} from '../Button';
import {Notice} from '../Notice';

export interface SubmitButtonProps {
  label: string;
  submission: SubmissionStatus;
  onSubmit: () => void;
  points?: number;
  isDisabled?: boolean;
}

/** After a failure it shows the reason above itself, and reads "Retry" if that can help. */
export function SubmitButton({
  label,
  submission: {errorMessage, canRetry, isSubmitting},
  onSubmit,
  points,
  isDisabled,
}: SubmitButtonProps) {
  const labelWithPoints = points
    ? `${label} · +${formatCount(points, 'point')}`
    : label;
  return (
    <>
      {errorMessage && <Notice isAlert tone="danger" message={errorMessage} />}
      <Button
        label={canRetry ? 'Retry' : labelWithPoints}
        isLoading={isSubmitting}
        isDisabled={isDisabled}
        onPress={onSubmit}
      />
    </>
  );
}
