import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';

import {IconButton} from './IconButton';
import {Text} from './Text';

export interface AppBarProps {
  title: string;
  /** Forms close; other screens go back. */
  leadingAction?: 'back' | 'close';
  trailing?: ReactNode;
  isOnHero?: boolean;
}

export function AppBar({
  title,
  leadingAction = 'back',
  trailing,
  isOnHero = false,
}: AppBarProps) {
  const navigation = useNavigation();
  return (
    <View className="min-h-[52px] flex-row items-center pl-2 pr-5">
      <IconButton
        icon={leadingAction === 'back' ? ArrowLeft : X}
        label={leadingAction === 'back' ? 'Back' : 'Close'}
        color={isOnHero ? 'on-hero' : 'text-primary'}
        onPress={() => navigation.goBack()}
      />
      <Text
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className={mergeClasses(
          'flex-1 pr-2 font-semibold text-section',
          isOnHero && 'text-on-hero',
        )}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}
