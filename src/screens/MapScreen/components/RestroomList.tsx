import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Divider} from '@/components/Divider';
import {RestroomRow} from '@/components/RestroomRow';
import type {KnownRestroom} from '@/domain/KnownRestroom';
import type {NearbyRestroom} from '@/domain/nearbyRestrooms';

interface RestroomListProps {
  items: NearbyRestroom[];
  header: ReactElement | null;
  emptyState: ReactElement | null;
  onRestroomPress: (restroom: KnownRestroom) => void;
}

function RowSeparator() {
  return <Divider className="mx-5" />;
}

export function RestroomList({
  items,
  header,
  emptyState,
  onRestroomPress,
}: RestroomListProps) {
  return (
    <View className="flex-1 bg-background">
      <FlashList
        data={items}
        keyExtractor={({restroom}) => restroom.id}
        renderItem={({item}) => (
          <RestroomRow
            restroom={item.restroom}
            onPress={onRestroomPress}
            className="px-5"
          />
        )}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        // A nearer restroom must appear at the top, not above the visible rows.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
