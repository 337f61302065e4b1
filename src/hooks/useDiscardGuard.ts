import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef, useState} from 'react';

export interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
  /** Runs `navigate` without the question, once the form is the top screen. */
  leaveForm(navigate: () => void): void;
}

/** Holds back the close button, Android's back button and swipe-back while a form is edited. */
export function useDiscardGuard(
  isEdited: boolean,
  onDiscard?: () => void,
): DiscardGuard {
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isEdited, ({data: {action}}) => {
    if (isLeaving.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return {
    isConfirming: blockedAction !== null,
    cancelDiscard: () => setBlockedAction(null),
    confirmDiscard: () => {
      setBlockedAction(null);
      onDiscard?.();
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    leaveForm: navigate => {
      isLeaving.current = true;
      if (navigation.isFocused()) {
        navigate();
        return;
      }
      // Left open under a notification's screen, the form would invite a second save.
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        navigate();
      });
    },
  };
}
