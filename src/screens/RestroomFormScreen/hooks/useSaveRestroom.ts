import {StackActions, useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';

import type {Restroom} from '@/api/generated';
import type {KnownRestroom} from '@/domain/KnownRestroom';
import {useAppDependencies} from '@/hooks/useAppDependencies';
import type {DiscardGuard} from '@/hooks/useDiscardGuard';
import {
  type SubmissionStatus,
  useFormSubmission,
} from '@/hooks/useFormSubmission';
import {useSendAction} from '@/hooks/useSendAction';
import {useSession} from '@/hooks/useSession';
import {useSubmissionGuard} from '@/hooks/useSubmissionGuard';
import type {Contribution, RestroomFields} from '@/offline/PendingAction';

import {
  type RestroomFormValues,
  convertToFields,
  selectChangedFields,
} from '../restroomFormValues';

interface RestroomSaving {
  submission: SubmissionStatus;
  guard: DiscardGuard;
  /** The pin that the server found too close to the new one. */
  duplicate: Restroom | null;
  saveRestroom(values: RestroomFormValues): Promise<void>;
  addAnyway(): void;
  chooseExisting(existing: Restroom): void;
  dismissDuplicate(): void;
}

export function useSaveRestroom(
  form: UseFormReturn<RestroomFormValues>,
  savedRestroom: KnownRestroom | undefined,
  failedActionId: string | undefined,
): RestroomSaving {
  const navigation = useNavigation();
  const {userId} = useSession();
  const {actionQueue} = useAppDependencies();
  const sendAction = useSendAction();
  const submission = useFormSubmission(failedActionId);
  const guard = useSubmissionGuard(form.formState.isDirty, submission);
  const [duplicate, setDuplicate] = useState<Restroom | null>(null);
  const wasDuplicateAllowed = useRef(false);
  const submittedChanges = useRef<Partial<RestroomFields>>({});

  function createContribution(
    values: RestroomFormValues,
    allowDuplicate: boolean,
  ): Contribution {
    const fields = convertToFields(values);
    if (savedRestroom === undefined) {
      return {kind: 'createRestroom', payload: {fields, allowDuplicate}};
    }
    submittedChanges.current = selectChangedFields(
      fields,
      savedRestroom,
      submittedChanges.current,
    );
    return {
      kind: 'updateRestroom',
      payload: {restroomId: savedRestroom.id, fields: submittedChanges.current},
    };
  }

  function submitValues(values: RestroomFormValues, allowDuplicate: boolean) {
    wasDuplicateAllowed.current = allowDuplicate;
    return submission.submit(createContribution(values, allowDuplicate), {
      onAccepted: recordId =>
        guard.leaveForm(() =>
          navigation.navigate(
            'Map',
            {selectedRestroomId: savedRestroom?.id ?? recordId},
            {pop: true},
          ),
        ),
      onRefused: ({existingRestroom}) => {
        setDuplicate(existingRestroom ?? null);
        return Boolean(existingRestroom);
      },
    });
  }

  return {
    submission,
    guard,
    duplicate,
    saveRestroom: values =>
      submitValues(values, submission.canRetry && wasDuplicateAllowed.current),
    dismissDuplicate: () => setDuplicate(null),
    addAnyway: () => {
      setDuplicate(null);
      submitValues(form.getValues(), true);
    },
    chooseExisting: ({id: restroomId, createdBy}) => {
      setDuplicate(null);
      submission.discard();
      if (failedActionId !== undefined) {
        actionQueue.mergeFailedRestroom(failedActionId, restroomId);
      }
      if (createdBy !== userId) {
        sendAction({
          kind: 'verifyRestroom',
          payload: {restroomId, outcome: 'present'},
        });
      }
      guard.leaveForm(() =>
        navigation.dispatch(
          StackActions.replace('RestroomDetail', {restroomId}),
        ),
      );
    },
  };
}
