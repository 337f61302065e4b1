import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {PostStatusBadges} from '@/components/PostStatusBadges';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {formatRelativeTime} from '@/domain/relativeTime';
import {useNow} from '@/hooks/useNow';
import type {KnownStory} from '@/offline/applyPendingPosts';

interface StoryRowProps {
  story: KnownStory;
  onDelete: () => void;
}

export function StoryRow({story, onDelete}: StoryRowProps) {
  const navigation = useNavigation();
  const {restroomId, restroomName, createdAt} = story;
  const postedAt = formatRelativeTime(createdAt, useNow());
  const timeText = (
    <Text className="text-meta text-text-secondary">Posted {postedAt}</Text>
  );
  return (
    <View className="gap-1 px-5 pb-4 pt-2">
      <View className="flex-row items-center">
        {restroomId === null ? (
          <View className="flex-1">{timeText}</View>
        ) : (
          <Touchable
            role="link"
            className="flex-1 justify-center"
            onPress={() => navigation.navigate('RestroomDetail', {restroomId})}>
            <Text
              numberOfLines={2}
              className="font-semibold text-prose text-primary">
              {restroomName ?? 'Restroom'}
            </Text>
            {timeText}
          </Touchable>
        )}
        <IconButton
          icon={Trash}
          iconSize={20}
          color="text-secondary"
          label={`Delete story posted ${postedAt}`}
          className="-mr-3"
          onPress={onDelete}
        />
      </View>
      <Text className="text-prose">{story.text}</Text>
      <PostStatusBadges post={story} />
    </View>
  );
}
