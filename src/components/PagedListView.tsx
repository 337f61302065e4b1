import {FlashList} from '@shopify/flash-list';
import type {ComponentType, ReactElement} from 'react';
import {View} from 'react-native';

import {useBottomPadding} from '@/hooks/useBottomPadding';
import type {PagedList} from '@/hooks/usePagedList';

import {Divider} from './Divider';
import {ErrorState} from './ErrorState';
import {ScreenScrollView} from './ScreenScrollView';
import {SkeletonList} from './SkeletonList';
import {Spinner} from './Spinner';

interface PagedListViewProps<Item> {
  list: PagedList<Item>;
  renderItem: (item: Item) => ReactElement;
  errorTitle: string;
  emptyState: ReactElement;
  Separator?: ComponentType;
}

function InsetDivider() {
  return <Divider className="mx-5" />;
}

/** Fills a screen with a list that loads as it scrolls, or with its loading, empty or error state. */
export function PagedListView<Item extends {id: string}>({
  list,
  renderItem,
  errorTitle,
  emptyState,
  Separator = InsetDivider,
}: PagedListViewProps<Item>) {
  const paddingBottom = useBottomPadding();
  const errorState = list.error && (
    <ErrorState title={errorTitle} error={list.error} onRetry={list.refetch} />
  );

  if (list.items.length === 0) {
    return (
      <ScreenScrollView>
        {list.isLoading ? <SkeletonList /> : (errorState ?? emptyState)}
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      data={list.items}
      keyExtractor={item => item.id}
      renderItem={({item}) => renderItem(item)}
      ItemSeparatorComponent={Separator}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{paddingBottom}}
      onEndReached={list.loadMore}
      ListFooterComponent={
        list.isFetchingNextPage ? (
          <View className="py-4">
            <Spinner />
          </View>
        ) : (
          errorState
        )
      }
    />
  );
}
