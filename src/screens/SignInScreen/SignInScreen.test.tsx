import {fireEvent, screen} from '@testing-library/react-native';

import {USER_ID} from '@test/builders';
import {pressButton} from '@test/controls';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {buildTokenPair} from '@test/fakeServer';
import {renderApp} from '@test/renderApp';

const WEB_VIEW_ID = 'sign-in-web-view';
const SIGNED_IN_MESSAGE = JSON.stringify({
  type: 'signedIn',
  ...buildTokenPair(USER_ID),
});

function renderSignIn(me = {}) {
  return renderApp({
    me,
    isSignedIn: false,
    route: [{name: 'Profile'}, {name: 'SignIn'}],
  });
}

async function emitWebViewEvent(eventName, data?) {
  fireEvent(await screen.findByTestId(WEB_VIEW_ID), eventName, data);
}

test('returns to the previous screen, signed in', async () => {
  await renderSignIn({displayName: 'trail_runner'});

  await emitWebViewEvent('message', SIGNED_IN_MESSAGE);

  expect(await screen.findByText('trail_runner')).toBeOnTheScreen();
});

test('asks for a display name after the first sign-in', async () => {
  await renderSignIn({displayName: null});

  await emitWebViewEvent('message', SIGNED_IN_MESSAGE);

  expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
});

test.each(['not JSON', '{"type":"signedIn"}'])(
  'ignores the message %s',
  async data => {
    await renderSignIn();

    await emitWebViewEvent('message', data);

    expect(screen.getByTestId(WEB_VIEW_ID)).toBeOnTheScreen();
  },
);

test('loads the page again after it fails to load', async () => {
  await renderSignIn();
  await emitWebViewEvent('error');

  await pressButton('Try again');

  expect(screen.getByTestId(WEB_VIEW_ID)).toBeOnTheScreen();
});

test('finishes without a new code when the profile request failed', async () => {
  const {server} = await renderSignIn({displayName: 'trail_runner'});
  server.fail('getMe', {times: 1});
  await emitWebViewEvent('message', SIGNED_IN_MESSAGE);

  await pressButton('Try again');

  expect(await screen.findByText('trail_runner')).toBeOnTheScreen();
});

test('labels every control', async () => {
  await renderSignIn();
  await emitWebViewEvent('error');

  expectAccessibleControls();
});
