import {atomWithLazy} from 'jotai/utils';
import {AppState} from 'react-native';

const TICK_INTERVAL_MS = 30_000;

/** One clock for every row and marker whose text depends on the time. */
export const nowAtom = atomWithLazy(() => Date.now());

nowAtom.onMount = setNow => {
  const updateNow = (): void => setNow(Date.now());
  const timer = setInterval(updateNow, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', updateNow);
  updateNow();
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
};
