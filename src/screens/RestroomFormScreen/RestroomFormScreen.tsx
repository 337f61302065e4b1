import {useState} from 'react';

import type {RestroomDetail} from '@/api/generated';
import {RestroomPlaceholder} from '@/components/RestroomPlaceholder';
import {ScreenLayout} from '@/components/ScreenLayout';
import {SkeletonList} from '@/components/SkeletonList';
import type {KnownRestroom} from '@/domain/KnownRestroom';
import {useFailedAction} from '@/hooks/useFailedAction';
import {useRestroomDetail} from '@/hooks/useRestroomDetail';
import type {ScreenProps} from '@/navigation/routes';

import {RestroomForm, type RestroomFormProps} from './components/RestroomForm';

/** The owner edits their own answers, not the ones that visitors filled in. */
function omitVisitorReports(
  restroom: KnownRestroom,
  detail: RestroomDetail | undefined,
): KnownRestroom {
  const names = detail?.visitorReportedAttributes ?? [];
  return {
    ...restroom,
    ...Object.fromEntries(names.map(name => [name, 'unknown'])),
  };
}

function EditRestroomForm({
  restroomId,
  ...formProps
}: RestroomFormProps & {restroomId: string}) {
  const state = useRestroomDetail(restroomId);
  const {restroom, detail} = state;
  // Fixed when the form opens: edits are compared with it, and typed text
  // must outlive a restroom that is removed meanwhile.
  const [savedRestroom, setSavedRestroom] = useState<KnownRestroom>();
  if (savedRestroom === undefined && restroom !== undefined) {
    setSavedRestroom(omitVisitorReports(restroom, detail));
  }

  if (savedRestroom === undefined) {
    return (
      <ScreenLayout title="Edit restroom" leadingAction="close">
        <RestroomPlaceholder state={state} skeleton={<SkeletonList />} />
      </ScreenLayout>
    );
  }
  return <RestroomForm savedRestroom={savedRestroom} {...formProps} />;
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
