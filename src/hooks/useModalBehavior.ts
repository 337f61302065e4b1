import {useSetAtom} from 'jotai';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Keyboard, Platform} from 'react-native';

import {openSheetCountAtom} from '@/atoms/openSheetCountAtom';

/** While `isOpen`, hides the screen from screen readers and takes Android's back button. */
export function useModalBehavior(isOpen: boolean, onClose: () => void): void {
  const setOpenSheetCount = useSetAtom(openSheetCountAtom);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    setOpenSheetCount(count => count + 1);
    const subscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () =>
            handleBackPress(),
          )
        : null;
    return () => {
      setOpenSheetCount(count => count - 1);
      subscription?.remove();
    };
  }, [isOpen, setOpenSheetCount]);
}
