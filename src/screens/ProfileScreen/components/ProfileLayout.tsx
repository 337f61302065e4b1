import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppBar} from '@/components/AppBar';
import {FocusedStatusBar} from '@/components/FocusedStatusBar';
import {IconButton} from '@/components/IconButton';
import {ScreenScrollView} from '@/components/ScreenScrollView';

interface ProfileLayoutProps {
  canEditName: boolean;
  children: ReactNode;
}

export function ProfileLayout({canEditName, children}: ProfileLayoutProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <FocusedStatusBar barStyle="light-content" />
      <View className="bg-hero" style={{paddingTop: insets.top}}>
        <AppBar
          title="Profile"
          isOnHero
          trailing={
            canEditName && (
              <IconButton
                icon={Pencil}
                iconSize={22}
                color="on-hero"
                label="Edit display name"
                className="-mr-3"
                onPress={() => navigation.navigate('DisplayName')}
              />
            )
          }
        />
      </View>
      <ScreenScrollView>
        {/* Shows when iOS bounces past the top. */}
        <View className="absolute inset-x-0 -top-96 h-96 bg-hero" />
        {children}
      </ScreenScrollView>
    </View>
  );
}
