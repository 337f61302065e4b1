import {act, render, userEvent} from '@testing-library/react-native';
import type {ReactElement} from 'react';

import {
  type AppDependencies,
  createAppDependencies,
} from '@/createAppDependencies';

import {
  type TestEnvironment,
  type TestEnvironmentOptions,
  createTestEnvironment,
} from './createTestEnvironment';

export interface RenderOptions extends TestEnvironmentOptions {
  /** An environment that the test has prepared; it replaces the other options. */
  environment?: TestEnvironment;
}

/** Renders `createElement`'s result with new app dependencies, as a launch does. */
export async function launchApp(
  options: RenderOptions,
  createElement: (dependencies: AppDependencies) => ReactElement,
) {
  const environment = options.environment ?? createTestEnvironment(options);
  const dependencies = createAppDependencies(environment.services);
  const {queries, mutations} = dependencies.queryClient.getDefaultOptions();
  // Garbage collection timers would keep the process running after the tests.
  dependencies.queryClient.setDefaultOptions({
    queries: {...queries, gcTime: Infinity},
    mutations: {...mutations, gcTime: Infinity},
  });

  const {unmount} = render(createElement(dependencies));
  // Navigation resolves the initial link before it renders a screen.
  await act(async () => {});

  return {
    ...environment,
    environment,
    dependencies,
    unmount,
    user: userEvent.setup(),
    setOnline: (isOnline: boolean) =>
      act(async () => environment.setOnline(isOnline)),
  };
}
