import {useState} from 'react';

import {ErrorState} from '@/components/ErrorState';
import {RestroomRemovedMessage} from '@/components/RestroomRemovedMessage';
import {ScreenLayout} from '@/components/ScreenLayout';
import {SkeletonList} from '@/components/SkeletonList';
import {useFailedAction} from '@/hooks/useFailedAction';
import {useRestroomDetail} from '@/hooks/useRestroomDetail';
import type {ScreenProps} from '@/navigation/routes';

import {RestroomForm, type RestroomFormProps} from './components/RestroomForm';

function EditRestroomForm({
  restroomId,
  ...formProps
}: RestroomFormProps & {restroomId: string}) {
  const {restroom, detail, isRemoved, error, refetch} =
    useRestroomDetail(restroomId);
  // An open form outlives its restroom, so that typed text is not lost.
  const [savedRestroom, setSavedRestroom] = useState(restroom);
  if (savedRestroom === undefined && restroom !== undefined) {
    setSavedRestroom(restroom);
  }

  if (savedRestroom === undefined) {
    return (
      <ScreenLayout title="Edit restroom" leadingAction="close">
        {isRemoved && <RestroomRemovedMessage />}
        {error && (
          <ErrorState
            title="We couldn’t load this restroom"
            error={error}
            onRetry={refetch}
          />
        )}
        {!isRemoved && !error && <SkeletonList />}
      </ScreenLayout>
    );
  }
  // The owner edits their own answers, not the ones that visitors filled in.
  const ownAnswers = Object.fromEntries(
    (detail?.visitorReportedAttributes ?? []).map(name => [name, 'unknown']),
  );
  return (
    <RestroomForm
      savedRestroom={{...savedRestroom, ...ownAnswers}}
      {...formProps}
    />
  );
}

export function RestroomFormScreen({route}: ScreenProps<'RestroomForm'>) {
  const {restroomId, failedActionId} = route.params ?? {};
  const payload = useFailedAction(failedActionId)?.payload;
  const formProps = {
    failedActionId,
    unsentFields: payload && 'fields' in payload ? payload.fields : undefined,
  };
  return restroomId === undefined ? (
    <RestroomForm {...formProps} />
  ) : (
    <EditRestroomForm restroomId={restroomId} {...formProps} />
  );
}
