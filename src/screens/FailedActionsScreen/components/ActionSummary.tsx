import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {Text} from '@/components/Text';
import {formatRelativeTime} from '@/domain/relativeTime';
import {formatRestroomName} from '@/domain/restroomName';
import {useKnownRestroom} from '@/hooks/useKnownRestroom';
import {useNow} from '@/hooks/useNow';
import type {PendingAction} from '@/offline/PendingAction';

import {
  ACTION_BADGES,
  describeAction,
  listTypedFields,
} from '../describeAction';

export function ActionSummary({action}: {action: PendingAction}) {
  const now = useNow();
  const restroom = useKnownRestroom(
    action.kind === 'createRestroom'
      ? undefined
      : (action.payload.restroomId ?? undefined),
  );
  const details = [
    ...(restroom ? [`On ${formatRestroomName(restroom)}`] : []),
    ...listTypedFields(action),
  ];

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge {...ACTION_BADGES[action.kind]} />
        <Text className="text-meta text-text-secondary">
          {formatRelativeTime(action.createdAt, now)}
        </Text>
      </View>
      <View className="gap-0.5">
        <Text selectable className="font-semibold">
          {describeAction(action)}
        </Text>
        {details.length > 0 && (
          <Text selectable className="text-meta text-text-secondary">
            {details.join(' · ')}
          </Text>
        )}
      </View>
    </View>
  );
}
