import {type SyntheticEvent, useEffect, useEffectEvent, useState} from 'react';

import type {SignInWebViewProps} from '@/services/SignInWebView';

import {getDeviceState} from '../deviceStore';

function getResponseStatus(frameWindow: Window): number {
  const [navigation] = frameWindow.performance.getEntriesByType('navigation');
  return (navigation as PerformanceNavigationTiming).responseStatus;
}

export function IframeSignInWebView({
  url,
  onMessage,
  onLoad,
  onError,
}: SignInWebViewProps) {
  const [isOffline] = useState(() => getDeviceState().isAirplaneMode);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (isOffline) {
      reportError();
    }
  }, [isOffline]);

  function handleLoad(event: SyntheticEvent<HTMLIFrameElement>) {
    const frameWindow = event.currentTarget.contentWindow!;
    if (getResponseStatus(frameWindow) >= 400) {
      onError();
      return;
    }
    Object.assign(frameWindow, {ReactNativeWebView: {postMessage: onMessage}});
    onLoad();
  }

  return isOffline ? null : (
    <iframe
      className="sign-in-frame"
      title="Sign in"
      src={url}
      onLoad={handleLoad}
    />
  );
}
