import {WebView} from 'react-native-webview';

import type {SignInWebViewProps} from '../SignInWebView';

// The library opens a URL outside its whitelist in the browser, and matches by
// prefix only. So every URL passes it, and `hasSameOrigin` decides.
const ORIGIN_WHITELIST = ['*'];

const STYLE = {backgroundColor: 'transparent'};

function getOrigin(url: string): string | undefined {
  return /^https?:\/\/[^/?#]+/.exec(url)?.[0];
}

export function NativeSignInWebView({
  url,
  onMessage,
  onLoad,
  onError,
}: SignInWebViewProps) {
  const hasSameOrigin = (candidate: string) =>
    getOrigin(candidate) === getOrigin(url);

  return (
    <WebView
      source={{uri: url}}
      style={STYLE}
      incognito
      originWhitelist={ORIGIN_WHITELIST}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      keyboardDisplayRequiresUserAction={false}
      onShouldStartLoadWithRequest={request => hasSameOrigin(request.url)}
      onMessage={({nativeEvent}) => {
        if (hasSameOrigin(nativeEvent.url)) {
          onMessage(nativeEvent.data);
        }
      }}
      onLoad={() => onLoad()}
      onError={() => onError()}
      onHttpError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
