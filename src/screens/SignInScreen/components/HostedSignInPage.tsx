import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useEffect, useState} from 'react';
import {View} from 'react-native';

import type {TokenPair} from '@/api/generated';
import {Spinner} from '@/components/Spinner';
import {StateMessage} from '@/components/StateMessage';
import {useServices} from '@/services/ServicesContext';
import {useTheme} from '@/theme/useTheme';

import {parseSignInMessage} from '../parseSignInMessage';

const LOAD_TIMEOUT_MS = 15_000;

export function HostedSignInPage({
  onSignedIn,
}: {
  onSignedIn: (tokens: TokenPair) => void;
}) {
  const {SignInWebView, apiUrl} = useServices();
  // A new URL would reload the page and lose the form, so the theme is read once.
  const [colorScheme] = useState(useTheme().colorScheme);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  useEffect(() => {
    if (status !== 'loading') {
      return;
    }
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  if (status === 'failed') {
    return (
      <StateMessage
        icon={CloudOff}
        tone="neutral"
        title="We couldn’t open sign-in"
        description="Signing in needs a connection. The map and Go Now work without one."
        action={{label: 'Try again', onPress: () => setStatus('loading')}}
      />
    );
  }
  return (
    <View className="flex-1">
      <SignInWebView
        url={`${apiUrl}/auth/sign-in?theme=${colorScheme}`}
        // Android reports an HTTP error first, and then the load of its page.
        onLoad={() =>
          setStatus(current => (current === 'loading' ? 'loaded' : current))
        }
        onError={() => setStatus('failed')}
        onMessage={data => {
          const tokens = parseSignInMessage(data);
          if (tokens) {
            onSignedIn(tokens);
          }
        }}
      />
      {status === 'loading' && (
        <View className="absolute inset-0 items-center justify-center bg-background">
          <Spinner size="large" />
        </View>
      )}
    </View>
  );
}
