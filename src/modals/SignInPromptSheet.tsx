import {useNavigation} from '@react-navigation/native';
import {useAtom, useSetAtom} from 'jotai';

import {
  deferredActionAtom,
  isSignInPromptVisibleAtom,
} from '@/atoms/signInPromptAtoms';
import {ContributorBenefits} from '@/components/ContributorBenefits';

import {ConfirmSheet} from './ConfirmSheet';

export function SignInPromptSheet() {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useAtom(isSignInPromptVisibleAtom);
  const setDeferredAction = useSetAtom(deferredActionAtom);
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Sign in to contribute"
      description="All it takes is your email and a six-digit code. Finding a restroom never needs an account."
      confirmLabel="Sign in"
      cancelLabel="Not now"
      onConfirm={() => {
        setIsVisible(false);
        navigation.navigate('SignIn');
      }}
      onClose={() => {
        setIsVisible(false);
        setDeferredAction(null);
      }}>
      <ContributorBenefits />
    </ConfirmSheet>
  );
}
