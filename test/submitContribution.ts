import {act} from '@testing-library/react-native';

import type {AppDependencies} from '@/createAppDependencies';
import {FormSubmission} from '@/offline/FormSubmission';
import type {Contribution} from '@/offline/PendingAction';

/** Submits as a form does, without rendering one. */
export async function submitContribution(
  {actionQueue}: AppDependencies,
  contribution: Contribution,
): Promise<void> {
  await act(() => new FormSubmission(actionQueue).submit(contribution));
}
