import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import type {Restroom} from '@/api/generated';
import {Button} from '@/components/Button';
import {RestroomRow} from '@/components/RestroomRow';
import {useAppDependencies} from '@/hooks/useAppDependencies';
import type {ActionOfKind} from '@/offline/PendingAction';

interface DuplicateChoicesProps {
  action: ActionOfKind<'createRestroom'>;
  existingRestroom: Restroom;
}

export function DuplicateChoices({
  action,
  existingRestroom,
}: DuplicateChoicesProps) {
  const navigation = useNavigation();
  const {actionQueue} = useAppDependencies();
  const restroomId = existingRestroom.id;
  // Users cannot verify their own pin.
  const isOwnPin = existingRestroom.createdBy === action.userId;

  const keepExisting = () =>
    actionQueue.mergeFailedRestroom(action.id, restroomId);
  const verifyExisting = () =>
    actionQueue.resendFailedAction(action.id, {
      kind: 'verifyRestroom',
      payload: {restroomId, outcome: 'present'},
    });
  const addAnyway = () =>
    actionQueue.resendFailedAction(action.id, {
      kind: 'createRestroom',
      payload: {...action.payload, allowDuplicate: true},
    });

  return (
    <>
      <RestroomRow
        isCompact
        restroom={existingRestroom}
        onPress={() => navigation.navigate('RestroomDetail', {restroomId})}
        className="rounded-tile border border-border px-3"
      />
      <View className="flex-row gap-2">
        <Button
          size="compact"
          label={isOwnPin ? 'Keep existing' : 'Verify existing'}
          onPress={isOwnPin ? keepExisting : verifyExisting}
          className="flex-1"
        />
        <Button
          size="compact"
          variant="subtle"
          label="Add anyway"
          onPress={addAnyway}
          className="flex-1"
        />
      </View>
    </>
  );
}
