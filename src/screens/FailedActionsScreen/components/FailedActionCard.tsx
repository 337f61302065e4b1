import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {View} from 'react-native';

import {describeError} from '@/api/describeError';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {useAppDependencies} from '@/hooks/useAppDependencies';
import type {FailedAction} from '@/offline/PendingAction';
import {MAX_ATTEMPT_COUNT} from '@/offline/ReplayWorker';

import {ACTION_BADGES, describeAction} from '../describeAction';
import {useEditAction} from '../hooks/useEditAction';
import {ActionSummary} from './ActionSummary';
import {DuplicateChoices} from './DuplicateChoices';

interface FailedActionCardProps {
  failedAction: FailedAction;
  onDiscard: (failedAction: FailedAction) => void;
}

function describeFailure({refusal}: FailedAction): string {
  if (refusal === null) {
    return `We tried ${MAX_ATTEMPT_COUNT} times and couldn’t save it.`;
  }
  return refusal.code === 'not_found'
    ? 'What it was about has been removed.'
    : describeError(refusal);
}

export function FailedActionCard({
  failedAction,
  onDiscard,
}: FailedActionCardProps) {
  const {action, refusal, dependents} = failedAction;
  const {actionQueue} = useAppDependencies();
  const editAction = useEditAction(failedAction);
  const existingRestroom = refusal?.existingRestroom;
  const description = describeAction(action);

  return (
    <View className="gap-3 px-5 py-4">
      <ActionSummary action={action} />
      {dependents.length > 0 && (
        <View className="gap-1 border-l-2 border-border pl-3">
          {dependents.map(dependent => (
            <Text
              key={dependent.id}
              selectable
              className="text-label text-text-secondary">
              {ACTION_BADGES[dependent.kind].label}: {describeAction(dependent)}
            </Text>
          ))}
        </View>
      )}
      <View className="flex-row items-center gap-1.5">
        <Icon source={CircleAlert} size={16} color="danger" />
        <Text className="flex-1 font-medium text-label text-danger">
          {describeFailure(failedAction)}
        </Text>
      </View>
      <View className="gap-2">
        {existingRestroom && action.kind === 'createRestroom' ? (
          <DuplicateChoices
            action={action}
            existingRestroom={existingRestroom}
          />
        ) : (
          <Button
            size="compact"
            label="Resend"
            accessibilityHint={description}
            onPress={() => actionQueue.resendFailedAction(action.id)}
          />
        )}
        <View className="flex-row gap-2">
          {editAction && (
            <Button
              size="compact"
              variant="secondary"
              label="Edit"
              accessibilityHint={description}
              onPress={editAction}
              className="flex-1"
            />
          )}
          <Button
            size="compact"
            variant="danger"
            label="Discard"
            accessibilityHint={description}
            onPress={() => onDiscard(failedAction)}
            className="flex-1"
          />
        </View>
      </View>
    </View>
  );
}
