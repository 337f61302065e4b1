import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import {formatRestroomName} from '@/domain/restroomName';
import type {TextRule} from '@/domain/textRules';
import {useFailedAction} from '@/hooks/useFailedAction';
import {useFormSubmission} from '@/hooks/useFormSubmission';
import {useKnownRestroom} from '@/hooks/useKnownRestroom';
import {useSubmissionGuard} from '@/hooks/useSubmissionGuard';
import {DiscardSheet} from '@/modals/DiscardSheet';
import type {Contribution} from '@/offline/PendingAction';

import {PointsBadge} from '../PointsBadge';
import {Text} from '../Text';
import {FormLayout} from './FormLayout';
import {FormTextField} from './FormTextField';
import {SubmitButton} from './SubmitButton';

interface PostFormProps {
  title: string;
  prompt: string;
  fieldLabel: string;
  placeholder: string;
  submitLabel: string;
  /** For a post that earns no points, and so has no points toast. */
  successMessage?: string;
  rule: TextRule;
  restroomId?: string;
  failedActionId?: string;
  points?: number;
  createContribution: (text: string) => Contribution;
  children?: ReactNode;
}

/** The form for a note or a story. */
export function PostForm(props: PostFormProps) {
  const navigation = useNavigation();
  const restroom = useKnownRestroom(props.restroomId);
  const payload = useFailedAction(props.failedActionId)?.payload;
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {text: payload && 'text' in payload ? payload.text : ''},
  });
  const submission = useFormSubmission(props.failedActionId);
  const guard = useSubmissionGuard(formState.isDirty, submission);

  const submitPost = handleSubmit(({text}) =>
    submission.submit(props.createContribution(text.trim()), {
      successMessage: props.successMessage,
      onAccepted: () => guard.leaveForm(navigation.goBack),
    }),
  );

  return (
    <FormLayout
      title={props.title}
      trailing={<PointsBadge points={props.points} />}
      footer={
        <SubmitButton
          label={props.submitLabel}
          submission={submission}
          onSubmit={submitPost}
        />
      }>
      <View className="gap-4 px-5 pb-6 pt-3">
        <View className="gap-1">
          {restroom && (
            <Text
              numberOfLines={2}
              className="font-semibold text-label text-primary">
              {formatRestroomName(restroom)}
            </Text>
          )}
          <Text className="font-bold text-title">{props.prompt}</Text>
        </View>
        <FormTextField
          control={control}
          name="text"
          rule={props.rule}
          label={props.fieldLabel}
          placeholder={props.placeholder}
          hasCounter
          multiline
          autoFocus
          className="min-h-40"
        />
        {props.children}
      </View>
      <DiscardSheet guard={guard} />
    </FormLayout>
  );
}
