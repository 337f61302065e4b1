import {render, screen} from '@testing-library/react-native';

import {NativeSignInWebView} from './NativeSignInWebView';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const FOREIGN_URLS = [
  'https://other.example/',
  'https://api.example.com.other.example/',
  'https://api.example.com@other.example/',
  'https://api.example.com:8443/',
  'http://api.example.com/',
  'loopin://profile',
];

function renderWebView() {
  const handlers = {
    onMessage: jest.fn(),
    onLoad: jest.fn(),
    onError: jest.fn(),
  };
  render(
    <NativeSignInWebView
      url="https://api.example.com/auth/sign-in?theme=dark"
      {...handlers}
    />,
  );
  return {...handlers, webView: screen.root.props};
}

test("loads a page on the API's origin", () => {
  const {webView} = renderWebView();
  const url = 'https://api.example.com/auth/sign-in';

  expect(webView.onShouldStartLoadWithRequest({url})).toBe(true);
});

test.each(FOREIGN_URLS)('does not load %s', url => {
  const {webView} = renderWebView();

  expect(webView.onShouldStartLoadWithRequest({url})).toBe(false);
});

// Android reports a message's origin, and iOS its page.
test.each(['https://api.example.com', 'https://api.example.com/auth/sign-in'])(
  'passes on a message from %s',
  url => {
    const {webView, onMessage} = renderWebView();

    webView.onMessage({nativeEvent: {url, data: '{}'}});

    expect(onMessage).toHaveBeenCalledWith('{}');
  },
);

test.each(FOREIGN_URLS)('drops a message from %s', url => {
  const {webView, onMessage} = renderWebView();

  webView.onMessage({nativeEvent: {url, data: '{}'}});

  expect(onMessage).not.toHaveBeenCalled();
});

test.each([
  'onError',
  'onHttpError',
  'onContentProcessDidTerminate',
  'onRenderProcessGone',
])('reports %s as an error', eventName => {
  const {webView, onError} = renderWebView();

  webView[eventName]();

  expect(onError).toHaveBeenCalledTimes(1);
});
