import {View} from 'react-native';

import {Button} from '@/components/Button';
import {SkeletonList} from '@/components/SkeletonList';
import {Text} from '@/components/Text';
import type {PagedList} from '@/hooks/usePagedList';

import type {Post, PostType} from '../hooks/usePostRows';

const WORDING = {
  note: {
    plural: 'notes',
    invitation: 'Been here? Leave the first note for the next person.',
  },
  story: {
    plural: 'stories',
    invitation: 'Did this one save your day? Tell the first story.',
  },
};

interface PostListFooterProps {
  type: PostType;
  list: PagedList<Post>;
}

export function PostListFooter({type, list}: PostListFooterProps) {
  const {plural, invitation} = WORDING[type];
  if (list.isLoading) {
    return <SkeletonList rowCount={1} />;
  }
  if (list.error) {
    return (
      <View className="flex-row items-center gap-3 px-5 pb-2">
        <Text className="flex-1 text-prose text-text-secondary">
          We couldn’t load the {plural}.
        </Text>
        <Button
          label="Try again"
          accessibilityLabel={`Load the ${plural} again`}
          variant="link"
          onPress={list.refetch}
        />
      </View>
    );
  }
  if (list.items.length === 0) {
    return (
      <View className="mx-5 mb-5 mt-1 gap-0.5 rounded-tile bg-surface-muted p-4">
        <Text className="font-semibold text-prose">No {plural} yet</Text>
        <Text className="text-label text-text-secondary">{invitation}</Text>
      </View>
    );
  }
  return (
    <View className="px-5 pb-1">
      {list.hasNextPage && (
        <Button
          label={`Show more ${plural}`}
          variant="secondary"
          size="compact"
          className="mb-4"
          isLoading={list.isFetchingNextPage}
          onPress={list.loadMore}
        />
      )}
    </View>
  );
}
