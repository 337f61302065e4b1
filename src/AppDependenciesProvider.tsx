import {QueryClientProvider} from '@tanstack/react-query';
import {Provider as StoreProvider} from 'jotai';
import type {ReactNode} from 'react';

import type {AppDependencies} from './createAppDependencies';
import {AppDependenciesContext} from './hooks/useAppDependencies';
import {ServicesContext} from './services/ServicesContext';

interface AppDependenciesProviderProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function AppDependenciesProvider({
  dependencies,
  children,
}: AppDependenciesProviderProps) {
  return (
    <AppDependenciesContext value={dependencies}>
      <ServicesContext value={dependencies.services}>
        <StoreProvider store={dependencies.store}>
          <QueryClientProvider client={dependencies.queryClient}>
            {children}
          </QueryClientProvider>
        </StoreProvider>
      </ServicesContext>
    </AppDependenciesContext>
  );
}
