import type {ReactNode} from 'react';

import {AppProviders} from '@/AppProviders';

import {type RenderOptions, launchApp} from './launchApp';

/** Renders `children` inside the app's providers, without screens or background work. */
export function renderWithProviders(
  children: ReactNode,
  options: RenderOptions = {},
) {
  return launchApp(options, dependencies => (
    <AppProviders dependencies={dependencies}>{children}</AppProviders>
  ));
}

/** `result.current` is the hook's latest return value. */
export async function renderHookWithProviders<Result>(
  useHook: () => Result,
  options: RenderOptions = {},
) {
  const result = {} as {current: Result};
  function HookHost() {
    result.current = useHook();
    return null;
  }
  return {...(await renderWithProviders(<HookHost />, options)), result};
}
