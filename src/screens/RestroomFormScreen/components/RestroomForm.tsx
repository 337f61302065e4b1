import {useRef} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';

import {PointsBadge} from '@/components/PointsBadge';
import {FormLayout} from '@/components/form/FormLayout';
import {SubmitButton} from '@/components/form/SubmitButton';
import type {KnownRestroom} from '@/domain/KnownRestroom';
import {useMe} from '@/hooks/useMe';
import {DiscardSheet} from '@/modals/DiscardSheet';
import type {RestroomFields} from '@/offline/PendingAction';

import {useRecentFix} from '../hooks/useRecentFix';
import {useSaveRestroom} from '../hooks/useSaveRestroom';
import {DuplicateSheet} from '../modals/DuplicateSheet';
import {type RestroomFormValues, createFormValues} from '../restroomFormValues';
import {AccessSection} from '../sections/AccessSection';
import {AttributesSection} from '../sections/AttributesSection';
import {HoursSection} from '../sections/HoursSection';
import {LocationSection} from '../sections/LocationSection';
import {NameAndTypeSection} from '../sections/NameAndTypeSection';

export interface RestroomFormProps {
  /** The restroom to edit; without it, the form adds one. */
  savedRestroom?: KnownRestroom;
  /** The contents of the action `failedActionId`. */
  unsentFields?: Partial<RestroomFields>;
  failedActionId?: string;
}

export function RestroomForm({
  savedRestroom,
  unsentFields,
  failedActionId,
}: RestroomFormProps) {
  const fix = useRecentFix();
  const addPinPoints = useMe().data?.availablePoints.addPin;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useForm<RestroomFormValues>({
    defaultValues: createFormValues({
      ...fix,
      ...savedRestroom,
      ...unsentFields,
    }),
  });
  const saving = useSaveRestroom(form, savedRestroom, failedActionId);

  const submitForm = form.handleSubmit(saving.saveRestroom, errors => {
    if (errors.location) {
      scrollRef.current?.scrollTo({y: 0});
    }
  });

  return (
    <FormProvider {...form}>
      <FormLayout
        title={savedRestroom ? 'Edit restroom' : 'Add a restroom'}
        trailing={!savedRestroom && <PointsBadge points={addPinPoints} />}
        scrollRef={scrollRef}
        footer={
          <SubmitButton
            label="Save"
            submission={saving.submission}
            onSubmit={submitForm}
          />
        }>
        <LocationSection />
        <View className="gap-5 px-5 pb-6 pt-4">
          <NameAndTypeSection />
          <AttributesSection />
          <HoursSection />
          <AccessSection />
        </View>
        <DuplicateSheet
          duplicate={saving.duplicate}
          onAddAnyway={saving.addAnyway}
          onUseExisting={saving.chooseExisting}
          onClose={saving.dismissDuplicate}
        />
        <DiscardSheet guard={saving.guard} />
      </FormLayout>
    </FormProvider>
  );
}
