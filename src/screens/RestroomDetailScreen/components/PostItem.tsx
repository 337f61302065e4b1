import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import {View} from 'react-native';

import {Divider} from '@/components/Divider';
import {IconButton} from '@/components/IconButton';
import {PostStatusBadges} from '@/components/PostStatusBadges';
import {RankBadge} from '@/components/RankBadge';
import {Text} from '@/components/Text';
import {formatRelativeTime} from '@/domain/relativeTime';
import {useNow} from '@/hooks/useNow';
import {useSession} from '@/hooks/useSession';

import type {Post, PostType} from '../hooks/usePostRows';

interface PostItemProps {
  type: PostType;
  post: Post;
  hasDivider: boolean;
  onFlag: () => void;
  onDelete: () => void;
}

export function PostItem({
  type,
  post,
  hasDivider,
  onFlag,
  onDelete,
}: PostItemProps) {
  const now = useNow();
  const {author} = post;
  const isOwn = author.id === useSession().userId;
  return (
    <View className="gap-1 px-5 pb-4">
      {hasDivider && <Divider className="mb-1" />}
      <View className="flex-row items-center gap-2">
        <RankBadge rankId={author.rank.id} size={32} />
        <View accessible className="flex-1">
          <Text className="font-semibold text-prose">{author.displayName}</Text>
          <Text className="text-caption text-text-secondary">
            {author.rank.name} · {formatRelativeTime(post.createdAt, now)}
          </Text>
        </View>
        <IconButton
          icon={isOwn ? Trash : Flag}
          iconSize={18}
          color="text-secondary"
          label={
            isOwn
              ? `Delete my ${type}`
              : `Flag ${type} by ${author.displayName}`
          }
          className="-mr-3.5"
          onPress={isOwn ? onDelete : onFlag}
        />
      </View>
      <Text className="text-prose">{post.text}</Text>
      <PostStatusBadges post={post} />
    </View>
  );
}
