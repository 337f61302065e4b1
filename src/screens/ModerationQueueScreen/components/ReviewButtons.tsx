import {useNavigation} from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import {View} from 'react-native';

import {describeError} from '@/api/describeError';
import type {ModerationItem} from '@/api/generated';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {type Review, useReviewTarget} from '@/hooks/useReviewTarget';
import {useToast} from '@/hooks/useToast';

const RESULT_MESSAGES = {
  hide: 'Hidden. You can restore it under Hidden.',
  restore: 'It’s visible, and its flags are cleared.',
};

export function ReviewButtons({item}: {item: ModerationItem}) {
  const navigation = useNavigation();
  const showToast = useToast();
  const review = useReviewTarget();
  const {restroomId} = item;

  function getButtonProps(decision: Review['decision']) {
    const isLoading =
      review.isPending && review.variables.decision === decision;
    return {
      size: 'compact',
      className: 'flex-1',
      isLoading,
      isDisabled: review.isPending && !isLoading,
      onPress: () =>
        review.mutateAsync({targetId: item.id, decision}).then(
          () => showToast(RESULT_MESSAGES[decision], 'success'),
          error => showToast(describeError(error), 'error'),
        ),
    } as const;
  }

  return (
    <View className="mt-1 flex-row gap-2">
      <Button
        label="Restore"
        icon={Eye}
        variant="secondary"
        {...getButtonProps('restore')}
      />
      {item.visibility !== 'hidden' && (
        <Button
          label="Hide"
          icon={EyeOff}
          variant="danger"
          {...getButtonProps('hide')}
        />
      )}
      {restroomId !== null && (
        <IconButton
          icon={MapPin}
          iconSize={20}
          label="Open the restroom"
          className="rounded-control bg-surface-muted"
          onPress={() => navigation.navigate('RestroomDetail', {restroomId})}
        />
      )}
    </View>
  );
}
