import {useNavigation} from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import {type LayoutChangeEvent, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FilterChips} from '@/components/FilterChips';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';

import {SearchField} from '../components/SearchField';
import type {ListView} from '../hooks/useListView';

interface MapHeaderSectionProps {
  listView: ListView;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function MapHeaderSection({
  listView: {content, searchText, searchFieldRef, setSearchText, toggleList},
  onLayout,
}: MapHeaderSectionProps) {
  const isListShown = content !== 'map';
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={onLayout}
      className="gap-1 border-b border-border bg-background pb-1"
      style={{paddingTop: insets.top + 4}}>
      <View className="flex-row items-center gap-1 pl-2 pr-3">
        <Touchable
          aria-label={isListShown ? 'Show map' : 'Show list'}
          onPress={toggleList}
          className="items-center justify-center">
          <Icon source={isListShown ? MapIcon : List} size={22} />
          <Text className="font-medium text-caption">
            {isListShown ? 'Map' : 'List'}
          </Text>
        </Touchable>
        <SearchField
          ref={searchFieldRef}
          value={searchText}
          onChangeText={setSearchText}
        />
        <IconButton
          icon={CircleUserRound}
          iconSize={28}
          label="Profile"
          onPress={() => navigation.navigate('Profile')}
        />
      </View>
      <FilterChips />
    </View>
  );
}
