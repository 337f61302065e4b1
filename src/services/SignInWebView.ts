export interface SignInWebViewProps {
  /** The hosted page. Navigation and messages are limited to its origin. */
  url: string;
  /** Receives what the page passes to `ReactNativeWebView.postMessage`. */
  onMessage: (data: string) => void;
  onLoad: () => void;
  /** Called for a network failure and for an HTTP error status. */
  onError: () => void;
}
