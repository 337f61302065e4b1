import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {TokenPair} from '@/api/generated';
import {ErrorState} from '@/components/ErrorState';
import {ScreenLayout} from '@/components/ScreenLayout';
import {Spinner} from '@/components/Spinner';
import {useCompleteSignIn} from '@/hooks/useCompleteSignIn';
import type {ScreenProps} from '@/navigation/routes';

import {HostedSignInPage} from './components/HostedSignInPage';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const insets = useSafeAreaInsets();
  const signIn = useCompleteSignIn();

  function completeSignIn(tokens: TokenPair) {
    signIn.mutate(tokens, {
      onSuccess: me =>
        me.displayName === null
          ? navigation.replace('DisplayName')
          : navigation.goBack(),
    });
  }

  return (
    <ScreenLayout title="Sign in">
      {signIn.isIdle && (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.page}>
          <View className="flex-1" style={{paddingBottom: insets.bottom}}>
            <HostedSignInPage onSignedIn={completeSignIn} />
          </View>
        </KeyboardAvoidingView>
      )}
      {(signIn.isPending || signIn.isSuccess) && (
        <View className="flex-1 items-center justify-center">
          <Spinner size="large" />
        </View>
      )}
      {signIn.isError && (
        <ErrorState
          title="We couldn’t finish signing you in"
          error={signIn.error}
          onRetry={() => completeSignIn(signIn.variables)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({page: {flex: 1}});
