import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {useEffect, useEffectEvent} from 'react';
import {Keyboard} from 'react-native';

import {openSheetCountAtom} from '@/atoms/openSheetCountAtom';

import {useBackButton} from './useBackButton';

/** While `isOpen`, hides the screen from screen readers and takes Android's back button. */
export function useModalBehavior(isOpen: boolean, onClose: () => void): void {
  const navigation = useNavigation();
  const setOpenSheetCount = useSetAtom(openSheetCountAtom);
  const handleBlur = useEffectEvent(onClose);
  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    setOpenSheetCount(count => count + 1);
    // A notification or a deep link can open another screen under the modal.
    const unsubscribe = navigation.addListener('blur', () => handleBlur());
    return () => {
      setOpenSheetCount(count => count - 1);
      unsubscribe();
    };
  }, [isOpen, navigation, setOpenSheetCount]);
}
