import {createContext, useContext} from 'react';

import type {AppDependencies} from '@/createAppDependencies';

export const AppDependenciesContext = createContext<AppDependencies | null>(
  null,
);

export function useAppDependencies(): AppDependencies {
  const dependencies = useContext(AppDependenciesContext);
  if (dependencies === null) {
    throw new Error('useAppDependencies requires an AppDependenciesProvider');
  }
  return dependencies;
}
