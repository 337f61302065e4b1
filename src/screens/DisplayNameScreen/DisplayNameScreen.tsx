import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import {describeError} from '@/api/describeError';
import {getApiError} from '@/api/requestFailure';
import {Text} from '@/components/Text';
import {FormLayout} from '@/components/form/FormLayout';
import {FormTextField} from '@/components/form/FormTextField';
import {SubmitButton} from '@/components/form/SubmitButton';
import {TEXT_RULES} from '@/domain/textRules';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useMe} from '@/hooks/useMe';
import {useUpdateMe} from '@/hooks/useUpdateMe';
import {DiscardSheet} from '@/modals/DiscardSheet';
import type {ScreenProps} from '@/navigation/routes';

function isNameRefused(error: Error): boolean {
  return getApiError(error)?.fieldErrors?.displayName !== undefined;
}

export function DisplayNameScreen({navigation}: ScreenProps<'DisplayName'>) {
  const [savedName] = useState(useMe().data?.displayName ?? '');
  const update = useUpdateMe();
  const {control, handleSubmit, setError, formState} = useForm({
    defaultValues: {displayName: savedName},
  });
  const guard = useDiscardGuard(formState.isDirty);

  const saveName = handleSubmit(({displayName}) =>
    update.mutate(
      {displayName: displayName.trim()},
      {
        onSuccess: () => guard.leaveForm(navigation.goBack),
        onError: error => {
          if (isNameRefused(error)) {
            setError('displayName', {message: describeError(error)});
          }
        },
      },
    ),
  );
  const errorMessage =
    update.error && !isNameRefused(update.error)
      ? describeError(update.error)
      : null;

  return (
    <FormLayout
      title="Display name"
      footer={
        <SubmitButton
          label={savedName ? 'Save' : 'Continue'}
          submission={{
            isSubmitting: update.isPending,
            errorMessage,
            canRetry: errorMessage !== null,
          }}
          onSubmit={saveName}
        />
      }>
      <View className="gap-5 px-5 pb-6 pt-3">
        <View className="gap-1">
          <Text className="font-bold text-headline">
            What should we call you?
          </Text>
          <Text className="text-prose text-text-secondary">
            This name appears on your pins, notes and stories. Your email never
            does.
          </Text>
        </View>
        <FormTextField
          control={control}
          name="displayName"
          rule={TEXT_RULES.displayName}
          label="Display name"
          hint="You can change it later."
          hasCounter
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          textContentType="nickname"
          returnKeyType="done"
          onSubmitEditing={saveName}
        />
      </View>
      <DiscardSheet guard={guard} />
    </FormLayout>
  );
}
