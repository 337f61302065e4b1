import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** iOS reports `inactive` under a permission prompt, which still counts as foreground. */
export function useIsForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}
