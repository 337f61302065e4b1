import BookOpen from 'lucide-react-native/icons/book-open';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import {View} from 'react-native';

import type {ModerationItem} from '@/api/generated';
import {Badge, type BadgeProps} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {formatCount} from '@/domain/plural';
import {formatRelativeTime} from '@/domain/relativeTime';
import {formatRestroomName} from '@/domain/restroomName';
import {useNow} from '@/hooks/useNow';

import {ReviewButtons} from './ReviewButtons';

const TYPE_BADGES = {
  restroom: {label: 'Pin', icon: MapPin},
  note: {label: 'Note', icon: MessageSquare},
  story: {label: 'Story', icon: BookOpen},
} satisfies Record<string, BadgeProps>;

const VISIBILITY_BADGES = {
  visible: {label: 'Visible', tone: 'success'},
  autoHidden: {label: 'Auto-hidden', tone: 'warning'},
  hidden: {label: 'Hidden', tone: 'danger'},
} satisfies Record<string, BadgeProps>;

const REASON_LABELS = {
  wrong: 'Wrong',
  offensive: 'Offensive',
  spam: 'Spam',
  other: 'Other',
};

function formatFlags({reasonCounts}: ModerationItem): string {
  const flagCount = reasonCounts.reduce((sum, {count}) => sum + count, 0);
  const reasons = reasonCounts.map(
    ({reason, count}) => `${REASON_LABELS[reason]} (${count})`,
  );
  return `${formatCount(flagCount, 'flag')}: ${reasons.join(', ')}`;
}

export function ModerationCard({item}: {item: ModerationItem}) {
  const now = useNow();
  const isRestroom = item.targetType === 'restroom';
  const restroomName =
    item.restroomType &&
    formatRestroomName({name: item.restroomName, type: item.restroomType});
  const authorName = item.author?.displayName ?? 'No owner';
  return (
    <View className="gap-2 px-5 py-4">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Badge {...TYPE_BADGES[item.targetType]} />
        <Badge {...VISIBILITY_BADGES[item.visibility]} />
        <Text className="ml-auto text-meta text-text-secondary">
          {formatRelativeTime(item.flaggedAt, now)}
        </Text>
      </View>
      <View className="gap-0.5">
        <Text className="font-semibold">
          {isRestroom ? restroomName : `“${item.text}”`}
        </Text>
        <Text className="text-meta text-text-secondary">
          {authorName}
          {!isRestroom && restroomName && ` on ${restroomName}`}
        </Text>
      </View>
      {item.reasonCounts.length > 0 && (
        <View className="flex-row items-center gap-2">
          <Icon source={Flag} size={14} color="danger" />
          <Text className="flex-1 font-medium text-label text-danger">
            {formatFlags(item)}
          </Text>
        </View>
      )}
      <ReviewButtons key={item.id} item={item} />
    </View>
  );
}
