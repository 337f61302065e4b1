import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppBar, type AppBarProps} from './AppBar';

interface ScreenLayoutProps extends AppBarProps {
  children: ReactNode;
}

/** A screen under an app bar. Its content handles the bottom inset. */
export function ScreenLayout({children, ...appBarProps}: ScreenLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{paddingTop: insets.top}}>
      <AppBar {...appBarProps} />
      {children}
    </View>
  );
}
