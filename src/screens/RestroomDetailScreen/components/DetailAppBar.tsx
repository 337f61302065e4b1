import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Flag from 'lucide-react-native/icons/flag';
import {View} from 'react-native';

import {AppBar} from '@/components/AppBar';
import {IconButton} from '@/components/IconButton';

interface DetailAppBarProps {
  title: string;
  isScrolled: boolean;
  onFlag?: () => void;
}

/** Round buttons over the map, which become a bar once the map scrolls away. */
export function DetailAppBar({title, isScrolled, onFlag}: DetailAppBarProps) {
  const navigation = useNavigation();
  const flagButton = onFlag && (
    <IconButton
      icon={Flag}
      iconSize={22}
      label="Flag this restroom"
      isFloating={!isScrolled}
      className={isScrolled ? '-mr-3' : 'absolute right-5 top-2 z-10'}
      onPress={onFlag}
    />
  );

  if (isScrolled) {
    return (
      <View className="absolute inset-x-0 top-0 z-10 border-b border-border bg-background">
        <AppBar title={title} trailing={flagButton} />
      </View>
    );
  }
  return (
    <>
      <IconButton
        isFloating
        icon={ArrowLeft}
        label="Back"
        className="absolute left-5 top-2 z-10"
        onPress={() => navigation.goBack()}
      />
      {flagButton}
    </>
  );
}
