import {PortalProvider} from '@gorhom/portal';
import type {ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';

import {AppDependenciesProvider} from './AppDependenciesProvider';
import {ToastHost} from './components/ToastHost';
import type {AppDependencies} from './createAppDependencies';
import {
  AppNavigationContainer,
  type AppNavigationContainerProps,
} from './navigation/AppNavigationContainer';

export interface AppProvidersProps extends AppNavigationContainerProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function AppProviders({
  dependencies,
  initialState,
  children,
}: AppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppDependenciesProvider dependencies={dependencies}>
          <AppNavigationContainer initialState={initialState}>
            <PortalProvider>{children}</PortalProvider>
            <ToastHost />
          </AppNavigationContainer>
        </AppDependenciesProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
