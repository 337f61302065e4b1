import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

const listeners = new Set<(appState: AppStateStatus) => void>();

// The preset's mock has no way to emit, and keeps no record of removed listeners.
jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
});

export function changeAppState(appState: AppStateStatus): Promise<void> {
  return act(async () => listeners.forEach(listener => listener(appState)));
}
