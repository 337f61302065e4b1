import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';

import {useTheme} from '@/theme/useTheme';

import {LINKING} from './linking';

export interface AppNavigationContainerProps {
  initialState?: InitialState;
  children: ReactNode;
}

export function AppNavigationContainer({
  initialState,
  children,
}: AppNavigationContainerProps) {
  const {colorScheme, colors} = useTheme();
  const isDark = colorScheme === 'dark';
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {...DefaultTheme.colors, background: colors.background},
  };
  return (
    <NavigationContainer
      theme={theme}
      linking={LINKING}
      initialState={initialState}
      documentTitle={{enabled: false}}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </NavigationContainer>
  );
}
